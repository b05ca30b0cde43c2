import { createTasks } from '.';
import { timeLeftEstimator } from './timeLeft';

const CANCELLED = { name: 'AbortError' };

function start(tasks, key) {
  const task = {};
  task.result = tasks.run(key, (controls) => {
    Object.assign(task, controls);
    return new Promise((resolve, reject) => Object.assign(task, { resolve, reject }));
  });
  return task;
}
const open = (account = new AbortController()) => createTasks(account.signal);

test('a task shows its progress and stage until it ends', async () => {
  const tasks = open();
  const task = start(tasks, 'burn');
  task.onProgress(0.4);
  task.onStage('joining');
  expect(tasks.get().get('burn')).toEqual({ share: 0.4, stage: 'joining' });
  task.resolve('video');
  expect([await task.result, tasks.get().size]).toEqual(['video', 0]);
});

test('a replaced task is stopped, and its late reports and end leave the new one alone', async () => {
  const tasks = open();
  const [old, fresh] = [start(tasks, 'burn'), start(tasks, 'burn')];
  expect([old.signal.aborted, fresh.signal.aborted]).toEqual([true, false]);
  old.onProgress(0.9);
  old.reject(new Error('The pipe was closed'));
  await expect(old.result).rejects.toMatchObject(CANCELLED);
  expect(tasks.get().get('burn')).toEqual({ share: 0 });
});

test('a failure reaches the caller, and frees the key', async () => {
  const tasks = open();
  const task = start(tasks, 'burn');
  task.reject(new Error('No room'));
  await expect(task.result).rejects.toThrow('No room');
  expect(tasks.get().size).toBe(0);
});

test('sign-out stops every task, and none starts after it', async () => {
  const account = new AbortController();
  const tasks = open(account);
  const started = [start(tasks, 'one'), start(tasks, 'two')];
  account.abort();
  expect([...started.map(({ signal }) => signal.aborted), tasks.get().size]).toEqual([true, true, 0]);
  const work = jest.fn();
  await expect(tasks.run('three', work)).rejects.toMatchObject(CANCELLED);
  expect(work).not.toHaveBeenCalled();
});

test('time left follows the pace, and starts afresh with another encoder', () => {
  let nowMs = 0;
  const estimate = timeLeftEstimator(() => nowMs);
  const at = (ms, share) => ((nowMs = ms), estimate(share));
  expect([at(5000, 0), at(5500, 0.05)]).toEqual([undefined, undefined]);
  expect(at(7500, 0.25)).toBe(7500);
  expect(at(8000, 0)).toBeUndefined();
  expect(at(28_000, 0.5)).toBe(20_000);
});
