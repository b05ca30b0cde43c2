import './support/native';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { excludeFromBackup } from '@modules/ffmpeg';
import { openStorage } from '@/services/storage/device';
import { cacheFolder } from '@/services/storage/phoneCache';
import { disk } from './support/disk';

const PATH = 'projects/one/captions.json';
const [OLD, NEW] = ['පරණ captions', 'අලුත් captions, and longer'];

afterEach(() => Object.assign(disk, { stepsLeft: Infinity, full: false }));

function outsideFile() {
  const path = join(disk.cache, randomUUID());
  writeFileSync(path, NEW);
  return { uri: pathToFileURL(path).href, sizeBytes: Buffer.byteLength(NEW) };
}

/** Whether the work ended before the kill. What follows stands for the next launch. */
async function survives(steps, work) {
  disk.stepsLeft = steps;
  const ended = await work().then(
    () => true,
    () => false,
  );
  disk.stepsLeft = Infinity;
  return ended;
}

const WRITES = {
  write: (files) => files.write(PATH, NEW),
  copy: (files) => files.adopt(PATH, outsideFile(), 'copy'),
  move: (files) => files.adopt(PATH, outsideFile(), 'move'),
};

describe.each(Object.entries(WRITES))('a %s killed at each step', (_name, write) => {
  test.each([null, OLD])(
    'leaves %s or the new content, whole, even if the next launch is killed too',
    async (before) => {
      const seen = new Set();
      for (let steps = 0, ended = false; !ended; steps++) {
        for (const laterSteps of [0, 1, 2]) {
          const scope = randomUUID();
          const relaunched = () => openStorage(scope).files;
          if (before) await relaunched().write(PATH, before);
          ended = await survives(steps, () => write(relaunched()));
          const listed = await relaunched().list('projects/one');
          await survives(laterSteps, () => relaunched().readText(PATH));

          const text = await relaunched().readText(PATH);
          expect(ended ? [NEW] : [before, NEW]).toContain(text);
          expect(listed).toEqual(text === null ? [] : ['captions.json']);
          seen.add(text);

          await relaunched().write(PATH, 'later');
          expect(await relaunched().readText(PATH)).toBe('later');
          expect(await relaunched().usedBytes()).toBe('later'.length);
        }
      }
      expect([...seen]).toEqual([before, NEW]);
    },
  );
});

test('a file that is removed after a killed write stays removed', async () => {
  for (let steps = 0, ended = false; !ended; steps++) {
    const { files } = openStorage(randomUUID());
    await files.write(PATH, OLD);
    ended = await survives(steps, () => files.write(PATH, NEW));
    await files.remove(PATH);
    expect([await files.readText(PATH), await files.usedBytes()]).toEqual([null, 0]);
  }
});

test('a full disk is named, and keeps the old content and no part of the new', async () => {
  const { files } = openStorage(randomUUID());
  await files.write(PATH, OLD);
  disk.full = true;
  await expect(files.write(PATH, NEW)).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  expect([await files.readText(PATH), await files.usedBytes()]).toEqual([OLD, Buffer.byteLength(OLD)]);
});

test('accounts are kept apart, and out of backups even after a kill', async () => {
  const [scope, other] = [randomUUID(), openStorage(randomUUID())];
  excludeFromBackup.mockImplementationOnce(() => {
    throw new Error('Killed');
  });
  await openStorage(scope)
    .files.write(PATH, OLD)
    .catch(() => {});
  excludeFromBackup.mockClear();

  const own = openStorage(scope);
  await Promise.all([
    own.files.write(PATH, OLD),
    own.records.set('a/1', OLD),
    own.secrets.set('key', OLD, {}),
  ]);
  expect(excludeFromBackup).toHaveBeenCalledWith(expect.stringContaining(scope));
  await other.files.remove('');
  const held = ({ files, records, secrets }) =>
    Promise.all([files.readText(PATH), records.entries(''), secrets.get('key')]);
  expect(await held(other)).toEqual([null, [], null]);
  expect(await held(own)).toEqual([OLD, [['a/1', OLD]], OLD]);
});

test('a cache folder loses what an earlier launch left, and keeps what this one puts there', () => {
  const folder = join(disk.cache, 'incoming');
  mkdirSync(folder);
  writeFileSync(join(folder, 'left.mp4'), OLD);
  cacheFolder('incoming');
  writeFileSync(join(folder, 'picked.mp4'), NEW);
  cacheFolder('incoming');
  expect(disk.filesUnder(folder)).toEqual(['picked.mp4']);
});
