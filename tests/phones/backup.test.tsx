import './support/native';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { captionsOf } from '@/captions/testing/captions';
import { backupsOf } from '@/services/backup';
import { sourcePath } from '@/services/projects/paths';
import { projectsOf } from '@/services/projects/projects';
import { openStorage } from '@/services/storage/device';
import { disk } from './support/disk';

const VIDEO = { durationMs: 4000, width: 360, height: 640, frameRate: 30, hasAudio: true };

const phone = () => ({
  ...openStorage(randomUUID()),
  newId: randomUUID,
  closed: new AbortController().signal,
});

test("a project file passes between phones through their own files and FFmpeg's checksum", async () => {
  const [here, there] = [phone(), phone()];
  const [id, bytes] = [randomUUID(), randomBytes(5 * 2 ** 20)];
  const fields = { name: 'ගාල්ල', languageMode: 'si', videoPath: sourcePath(id, 'a.mov'), video: VIDEO };
  const project = await projectsOf(here).add(id, fields, captionsOf([['ශ්‍රී', 0, 900]]), () =>
    here.files.write(fields.videoPath, bytes),
  );

  const received = join(disk.documents, 'received.zip');
  let sentName;
  async function deliver({ uri }) {
    sentName = decodeURIComponent(uri.split('/').at(-1));
    writeFileSync(received, readFileSync(fileURLToPath(uri)));
    return true;
  }
  await backupsOf(here).sendProject(project, { name: 'ගාල්ල.zip', withVideos: true, deliver });
  const file = { uri: pathToFileURL(received).href, sizeBytes: readFileSync(received).length };

  disk.full = true;
  await expect(backupsOf(there).restore(file)).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  disk.full = false;
  await backupsOf(there).restore(file);

  expect([sentName, await projectsOf(there).read(id)]).toEqual(['ගාල්ල.zip', await projectsOf(here).read(id)]);
  expect(bytes.equals(await there.files.readBytes(fields.videoPath))).toBe(true);
  expect(disk.filesUnder(disk.cache).filter((name) => readFileSync(join(disk.cache, name)).length)).toEqual(
    [],
  );
});
