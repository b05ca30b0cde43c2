import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { device, entriesOf, onDisk } from './testing/devices';
import { picked, textsOf, threeCaptions, withProject } from '../projects/testing/projects';
import { captionsOf } from '@/captions/testing/captions';
import { snapshot } from '../../../tests/storage/disks';
import { fillAccount } from '../../../tests/storage/fillAccount';
import { openAccount } from '../../../tests/storage/openAccount';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { invoicesOf } from '../invoices/invoices';
import { importVideo } from '../projects/importVideo';
import { projectsOf } from '../projects/projects';
import { libraryOf } from '../scripts/library';
import { settingsOf } from '../settings/settings';
import { isBackupDue } from './reminder';
import { spaceUse } from './space';

const OWN_WORK = [
  'projects',
  'captions',
  'parts',
  'pictures',
  'recordings',
  'styles',
  'fonts',
  'scripts',
  'scriptNotes',
  'invoices',
  'assets',
  'glossary',
  'channel',
];
const workIn = async (disk) =>
  Object.entries(await openAccount(memoryWorkspace(snapshot(disk)))).filter(([part]) =>
    OWN_WORK.includes(part),
  );
const projectNames = ({ workspace }) =>
  [...projectsOf(workspace).records.get().items.values()].map(({ name }) => name).sort();
const videosOn = ({ disk }) => [...disk.files].filter(([path]) => path.includes('/video.'));
const later = () => new Promise((resolve) => setTimeout(resolve, 3));

let full, backup;
beforeAll(async () => {
  full = device();
  await fillAccount(full.workspace);
  backup = await full.backUp();
});

test('a backup brings all the work to another device, and never the key, consent or plan', async () => {
  const other = device();
  await other.restore(backup);
  expect(await workIn(other.disk)).toEqual(await workIn(full.disk));
  expect(['a key', 'entitlement', 'agreed'].filter((secret) => backup.includes(secret))).toEqual([]);
  expect([other.disk.secrets.size, settingsOf(other.workspace).get().consentAt]).toEqual([0, null]);
  expect([readdirSync(full.scratch), readdirSync(other.scratch)]).toEqual([[], []]);

  const invoices = invoicesOf(other.workspace);
  expect(invoices.summaries.get().items.size).toBe(1);
  const next = await invoices.create();
  expect(invoices.summaries.get().items.get(next).number).toBe('INV-0002');
});

test('restoring twice, or on the device that made it, adds nothing', async () => {
  const other = device();
  await other.restore(backup);
  for (const each of [other, device(memoryWorkspace(snapshot(full.disk)))]) {
    const files = new Map(each.disk.files);
    expect((await each.restore(backup)).added).toEqual({});
    expect(each.disk.files).toEqual(files);
  }
});

test('newer work stays, and an older version is joined by the later one, once', async () => {
  const [stale, ahead] = [1, 2].map(() => device(memoryWorkspace(snapshot(full.disk))));
  const [projects, library] = [projectsOf(ahead.workspace), libraryOf(ahead.workspace)];
  await Promise.all([projects.records.ready, library.summaries.ready]);
  const { id } = [...projects.records.get().items.values()].find(({ name }) => name === 'ගාල්ල');
  const [script] = library.summaries.get().items.values();
  await later();
  await projects.changeCaptions(id, () => captionsOf([['newer', 0, 900]]));
  await library.save(script.id, { ...(await library.readDraft(script.id)), title: 'Newer' }, script.revision);

  expect((await ahead.restore(backup)).added).toEqual({});
  expect(textsOf(await projects.readCaptions(id))).toEqual(['newer']);

  const newer = await ahead.backUp();
  const videos = videosOn(stale).length;
  expect([(await stale.restore(newer)).added, (await stale.restore(newer)).added]).toEqual([
    { projects: 1, scripts: 1 },
    {},
  ]);
  expect(projectNames(stale)).toEqual(expect.arrayContaining(['ගාල්ල', 'ගාල්ල (restored)']));
  expect([textsOf(await projectsOf(stale.workspace).readCaptions(id))[1], videosOn(stale).length]).toEqual([
    'phone',
    videos,
  ]);
});

test('a kill or a full disk after any write loses nothing, and the same file then adds the rest', async () => {
  const { workspace } = await withProject();
  const kills = [];
  for (const [store, method] of [
    [workspace.records, 'set'],
    [workspace.files, 'write'],
    [workspace.files, 'adopt'],
  ]) {
    const write = store[method];
    store[method] = async (...args) => (await write(...args), void kills.push(snapshot(workspace.disk)));
  }
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const start = snapshot(workspace.disk);
  await device(workspace).restore(backup);
  const whole = await workIn(workspace.disk);
  expect(kills.length).toBeGreaterThan(15);

  for (const [room, killed] of kills.entries()) {
    const filled = device(memoryWorkspace(snapshot(start)));
    let writes = 0;
    Object.defineProperty(filled.disk, 'full', { get: () => ++writes > room + 1 });
    const outcome = await filled.restore(backup).catch(({ code }) => code);
    if (typeof outcome === 'string') expect(outcome).toBe('common.errors.storageFull');

    for (const disk of [killed, snapshot(filled.disk)]) {
      expect((await openAccount(memoryWorkspace(disk))).projects).toContain('talk');
      await device(memoryWorkspace(disk)).restore(backup);
      expect(await workIn(disk)).toEqual(whole);
    }
  }
});

describe('a project file', () => {
  test('holds only its own project and the fonts that it uses', async () => {
    const projects = [...projectsOf(full.workspace).records.get().items.values()];
    const kindsFor = async (name) => {
      const entries = await entriesOf(await full.projectFile(projects.find((each) => each.name === name).id));
      return [...entries.keys()].flatMap((path) => /^records\/(\w+)/.exec(path)?.[1] ?? []);
    };
    expect(await kindsFor('ගාල්ල')).toEqual(expect.arrayContaining(['fonts', 'projects']));
    expect(await kindsFor('Episode')).toEqual(['projects']);
  });

  test('carries a large video whole, as another program reads it, and notices one changed byte', async () => {
    const [here, there] = [device(), device()];
    const bytes = randomBytes(5 * 2 ** 20);
    const file = { ...onDisk(bytes), name: 'big.mov' };
    const { id } = await importVideo(here.workspace, file, { languageMode: 'si', prepare: threeCaptions });
    const zip = await here.projectFile(id);
    expect(execFileSync('python3', ['-m', 'zipfile', '-t', onDisk(zip).path]).toString()).toBe(
      'Done testing\n',
    );

    const changed = Buffer.from(zip);
    changed[2 ** 21] ^= 1;
    await expect(there.restore(changed)).rejects.toMatchObject({ code: 'backup.errors.damaged' });
    expect((await there.restore(zip)).projectId).toBe(id);
    const [ours, theirs] = await Promise.all(
      [here, there].map((each) => projectsOf(each.workspace).read(id)),
    );
    expect(theirs).toEqual(ours);
    expect(videosOn(there)[0][1].equals(bytes)).toBe(true);
  });

  test('without its video asks for it, and a later file with it fills it in', async () => {
    const { workspace, id } = await withProject();
    const [here, there] = [device(workspace), device()];
    const projects = projectsOf(there.workspace);
    const open = async () => projects.openVideo((await projects.read(id)).project);
    await there.restore(await here.projectFile(id, false));
    await expect(open()).rejects.toMatchObject({ code: 'common.errors.videoMissing' });
    expect((await there.restore(await here.projectFile(id))).added).toEqual({ videos: 1 });
    expect((await open()).sizeBytes).toBe(picked('talk').uri.length);
  });

  test('opens as it was, beside a project that has been edited since', async () => {
    const { workspace, id, projects } = await withProject();
    const here = device(workspace);
    const zip = await here.projectFile(id, false);
    await projects.changeCaptions(id, () => captionsOf([['since', 0, 900]]));
    const { project, captions } = await projects.read((await here.restore(zip)).projectId);
    expect([textsOf(captions)[1], textsOf(await projects.readCaptions(id))]).toEqual(['phone', ['since']]);
    expect(await projects.openVideo(project)).toBeTruthy();
  });
});

test('a source that clips share is packed once, and shared again', async () => {
  const { workspace, id, projects } = await withProject();
  await projects.addFrom(id, { name: 'clip' }, threeCaptions());
  await projects.addFrom(id, { name: 'copy' }, threeCaptions());
  await projects.remove(id);
  const other = device();
  await other.restore(await device(workspace).backUp());
  expect([(await openAccount(other.workspace)).projects, videosOn(other).length]).toEqual([
    ['clip', 'copy'],
    1,
  ]);
  expect((await spaceUse(other.workspace)).parts.videos).toBe(picked('talk').uri.length);
});

test('a backup counts only once it has been handed over, and the reminder rests for a week', async () => {
  const { workspace, project } = await withProject();
  const { backups, backUp } = device(workspace);
  const isDue = (days, each = project) =>
    isBackupDue(backups.history.get(), [each], Date.now() + days * 86_400_000);
  await backups.sendBackup({ name: 'a.zip', withVideos: false, deliver: async () => false });
  expect([isDue(0), isDue(0, { ...project, sample: true })]).toEqual([true, false]);
  await backUp();
  const edited = { ...project, updatedAt: new Date(Date.now() + 1000).toISOString() };
  expect([isDue(8), isDue(6, edited), isDue(8, edited)]).toEqual([false, false, true]);
});
