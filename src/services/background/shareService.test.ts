import { shareService } from './shareService';

const label = (title) => ({ title, text: '' });

function setUp(overrides = {}) {
  const log = [];
  const keepRunning = shareService({
    start: async ({ title }) => void log.push(`start ${title}`),
    relabel: async ({ title }) => void log.push(`show ${title}`),
    stop: async () => void log.push('stop'),
    ...overrides,
  });
  return { log, keepRunning };
}

test('overlapping work shares one service, which outlives a failure of either', async () => {
  const { log, keepRunning } = setUp();
  await keepRunning(label('queue'), () =>
    expect(keepRunning(label('export'), () => Promise.reject(new Error('full')))).rejects.toThrow('full'),
  );
  expect(log).toEqual(['start queue', 'show export', 'show queue', 'stop']);
});

test('work goes on without a service that may not start yet, and gets it when it may', async () => {
  let becomeStartable;
  const start = jest.fn().mockResolvedValueOnce(false);
  const { log, keepRunning } = setUp({ start, onStartable: (listener) => (becomeStartable = listener) });
  const result = await keepRunning(label('queue'), async () => {
    becomeStartable();
    await new Promise(setImmediate);
    return 7;
  });
  expect([result, start.mock.calls.length, log]).toEqual([7, 2, ['stop']]);
});
