import { createPacer } from './pacer';

test('on a phone, work rarely waits for a display frame, yet lets timers run', async () => {
  let now = 1000;
  const framesAt = [];
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  delete globalThis.MessageChannel;
  globalThis.requestIdleCallback = queueMicrotask;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((resume) => {
    framesAt.push((now += 16));
    queueMicrotask(resume);
  });

  const pacer = createPacer();
  for (let workedMs = 0; workedMs < 10_000; workedMs++, now++) await pacer.breathe();
  jest.restoreAllMocks();

  expect(now - 1000).toBeLessThan(11_000);
  expect(Math.max(...framesAt.slice(1).map((at, i) => at - framesAt[i]))).toBeLessThan(300);
});
