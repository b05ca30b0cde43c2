import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { libraryOf } from '../scripts/library';
import { createTakes } from './takes';

const part = (uri) => ({ uri, sizeBytes: 1, extension: 'mp4' });
const nextTurn = () => new Promise(setImmediate);
const stopped = (stop) =>
  new Promise((resolve) => (stop.aborted ? resolve() : stop.addEventListener('abort', resolve)));

let workspace, takes, leftover, user;
const stored = () =>
  [...workspace.disk.files].filter(([path]) => path.endsWith('.mp4')).map(([, bytes]) => `${bytes}`);
const restart = () => createTakes(workspace, () => leftover);

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  [workspace, leftover, user] = [memoryWorkspace(), undefined, new AbortController()];
  takes = restart();
});

test('a take is listed once it ends, under its own script, and goes with that script', async () => {
  const recorded = await takes.record(
    'a',
    async ({ onPart }) => {
      onPart(part('one'));
      await nextTurn();
      expect(await takes.list('a')).toEqual([]);
      user.abort();
      onPart(part('two'));
    },
    user.signal,
  );
  expect([recorded.cutShort, stored()]).toEqual([undefined, ['one', 'two']]);
  expect([await restart().list('a'), await takes.list('b')]).toEqual([[recorded.take], []]);
  await libraryOf(workspace).remove('a');
  expect(workspace.disk.files.size).toBe(0);
});

test('a full disk stops the camera and keeps the start, with no hole in it', async () => {
  const recorded = await takes.record(
    'a',
    async ({ stop, onPart }) => {
      onPart(part('one'));
      await nextTurn();
      workspace.disk.full = true;
      onPart(part('two'));
      await stopped(stop);
      workspace.disk.full = false;
      onPart(part('three'));
    },
    user.signal,
  );
  expect([recorded.cutShort, stored()]).toEqual(['storageFull', ['one']]);
});

test('without room, the camera is not started', async () => {
  const recorder = jest.fn();
  workspace.files.freeBytes = async () => 50 * 2 ** 20;
  await expect(takes.record('a', recorder, user.signal)).rejects.toThrow('noSpace');
  expect(recorder).not.toHaveBeenCalled();
});

test('a camera that fails gives what it had written, or else its failure', async () => {
  const failing = () => Promise.reject(new Error('A call came'));
  await expect(takes.record('a', failing, user.signal)).rejects.toThrow('cameraFailed');
  expect(workspace.disk.files.size).toBe(0);
  leftover = part('so far');
  expect((await takes.record('a', failing, user.signal)).cutShort).toBe('interrupted');
  expect(stored()).toEqual(['so far']);
});

test('a take that the app was killed in is found at the next start', async () => {
  void takes.record('a', () => new Promise(() => {}), user.signal);
  await nextTurn();
  leftover = part('until the kill');
  expect(await restart().list('b')).toEqual([]);
  expect([(await restart().list('a')).length, stored()]).toEqual([1, ['until the kill']]);
});

test('stopping before the first frame leaves nothing, and is no failure', async () => {
  user.abort();
  expect(await takes.record('a', jest.fn(), user.signal)).toBeUndefined();
  expect(workspace.disk.files.size).toBe(0);
});
