import { readdirSync } from 'node:fs';
import { device, entriesOf, zipOf } from './testing/devices';
import { withProject } from '../projects/testing/projects';
import { snapshot } from '../../../tests/storage/disks';
import { projectsOf } from '../projects/projects';
import { MANIFEST } from './manifest';

let good, id, video;
beforeAll(async () => {
  const made = await withProject();
  [good, id, video] = [await device(made.workspace).backUp(), made.id, made.project.videoPath];
});

async function changed(change) {
  const entries = await entriesOf(good);
  const edit = (name, how) => entries.set(name, JSON.stringify(how(JSON.parse(entries.get(name)))));
  change(entries, edit);
  return zipOf(entries);
}

const replaced = (bytes, from, to) => Buffer.from(bytes.toString('latin1').replaceAll(from, to), 'latin1');

/** Both headers of the video say that it unpacks to 10 bytes. */
async function understated() {
  const zip = await changed((entries) => entries.set(video, Buffer.alloc(3_000_000)));
  zip.writeUInt32LE(10, zip.indexOf(video) - 8);
  zip.writeUInt32LE(10, zip.lastIndexOf(video) - 22);
  return zip;
}

const newer = (stored) => ({ ...stored, version: 99 });

test.each([
  ['cutShort', 'half a file', () => good.subarray(0, good.length / 2)],
  ['cutShort', 'a file that lacks its last bytes', () => good.subarray(0, -10)],
  ['foreign', 'an empty file', () => Buffer.alloc(0)],
  ['foreign', 'a text file', () => Buffer.from('1\n00:00:00,000 --> 00:00:01,000\nHello\n')],
  ['foreign', "another program's ZIP", () => zipOf([['word/document.xml', '<xml/>']])],
  ['newer', 'a newer file', () => changed((_, edit) => edit(MANIFEST, newer))],
  ['newer', 'newer captions', () => changed((_, edit) => edit(`projects/${id}/captions.json`, newer))],
  ['damaged', 'lost captions', () => changed((entries) => entries.delete(`projects/${id}/captions.json`))],
  ['damaged', 'a changed video', () => replaced(good, 'the video talk', 'the video walk')],
  [
    'outsidePath',
    'a name that climbs',
    async () => replaced(await changed((all) => all.set('aa/evil', 'x')), 'aa/evil', '../evil'),
  ],
  [
    'outsidePath',
    'a name from the root',
    async () => replaced(await changed((all) => all.set('aa/evil', 'x')), 'aa/evil', '/a/evil'),
  ],
  [
    'outsidePath',
    'an id that climbs',
    () =>
      changed((_, edit) =>
        edit(`records/projects/${id}.json`, (s) => ({ ...s, data: { ...s.data, id: '../x' } })),
      ),
  ],
  ['oversize', 'a file that unpacks past its size', understated],
])('%s: %s is refused and changes nothing', async (why, _, make) => {
  const here = device();
  const before = snapshot(here.disk);
  await expect(here.restore(await make())).rejects.toMatchObject({ code: `backup.errors.${why}` });
  expect([here.disk.records, here.disk.files, readdirSync(here.scratch)]).toEqual([
    before.records,
    before.files,
    [],
  ]);
});

test("a project's source never points outside its own folder, whatever its record says", async () => {
  const here = device();
  const point = (stored) => ({ ...stored, data: { ...stored.data, videoPath: '../../other/video.mp4' } });
  await here.restore(await changed((_, edit) => edit(`records/projects/${id}.json`, point)));
  expect((await projectsOf(here.workspace).read(id)).project.videoPath).toBe(`projects/${id}/video.mp4`);
});

test('one that another program has packed again, compressed, opens', async () => {
  expect((await device().restore(await changed(() => {}))).added).toEqual({ projects: 1 });
});

test('one that cannot fit is refused before it is unpacked, and a cancel leaves nothing', async () => {
  const here = device();
  const stop = new AbortController();
  await expect(
    here.restore(good, { signal: stop.signal, onProgress: () => stop.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  here.disk.full = true;
  await expect(here.restore(good)).rejects.toMatchObject({ code: 'backup.errors.noRoom' });
  expect([here.disk.records.size, readdirSync(here.scratch)]).toEqual([0, []]);
});
