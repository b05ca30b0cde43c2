import fc from 'fast-check';
import { inLanes } from './lanes';
import { planStretches } from './stretches';

const turn = () => new Promise(setImmediate);

test('results come in task order, whatever the lanes and their pace', async () => {
  const anyTasks = fc.array(fc.array(fc.nat(3), { maxLength: 5 }));
  await fc.assert(
    fc.asyncProperty(anyTasks, fc.integer({ min: 1, max: 4 }), async (delays, laneCount) => {
      const tasks = delays.map((task, i) => task.map((delay, j) => ({ delay, id: `${i}.${j}` })));
      const results = [];
      const lanes = inLanes(tasks, { laneCount, buffer: 2 }, async function* (task) {
        for (const item of task) {
          for (let n = 0; n < item.delay; n++) await turn();
          yield item;
        }
      });
      for await (const item of lanes) results.push(item);
      expect(results).toEqual(tasks.flat());
    }),
  );
});

test('a lane runs ahead only as far as its buffer, and a failure stops them all', async () => {
  let made = 0;
  let stopped = false;
  const lanes = inLanes(['slow', 'endless'], { laneCount: 2, buffer: 5 }, async function* (task) {
    if (task === 'slow') await turn().then(() => Promise.reject(new Error('broken')));
    try {
      for (;;) yield ++made;
    } finally {
      stopped = true;
    }
  });
  await expect(lanes.next()).rejects.toThrow('broken');
  expect({ made, stopped }).toEqual({ made: 5, stopped: true });
});

test('stretches start at key frames and share the video evenly', () => {
  const starts = (keys, to, lanes) => planStretches(keys, { from: 0, to }, lanes).map(({ from }) => from);
  const everySecond = Array.from({ length: 60 }, (_, n) => n);
  expect(starts(everySecond, 30, 3)).toEqual([0, 10, 20]);
  expect(starts(everySecond, 36, 3)).toEqual([0, 6, 12, 18, 24, 30]);
  expect(starts([-0.5, 8], 30, 3)).toEqual([0, 8]);
  expect(planStretches(everySecond, { from: 0, to: 60 }, 1)).toEqual([{ from: 0, to: Infinity }]);
});
