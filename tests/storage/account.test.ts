import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import './withoutDevice';
import { captionsOf } from '@/captions/testing/captions';
import { captionSessionsOf } from '@/services/projects/captionSession';
import { restoreVideo } from '@/services/projects/importVideo';
import { projectsOf } from '@/services/projects/projects';
import { guardedDocuments } from '@/services/storage/documents';
import { memoryDisk, memoryWorkspace } from '../support/memoryWorkspace';
import { launch } from './device';
import { fromFixture, snapshot, toFixture } from './disks';
import { fillAccount } from './fillAccount';
import { openAccount } from './openAccount';

// Each fixture is an account as one release stored it. Never edit one: when a format changes, add the next with
//   SAVE_ACCOUNT=tests/fixtures/account-3.json npx jest tests/storage
const FIXTURES = join(__dirname, '../fixtures');
const fixtures = readdirSync(FIXTURES).filter((name) => name.startsWith('account-'));
const stored = (name, scope) => fromFixture(JSON.parse(readFileSync(join(FIXTURES, name), 'utf8'))[scope]);

const FIRST = {
  projects: ['Episode', 'ගාල්ල'],
  captions: ['', '0 ශ්‍රී ලංකාව pop fit | 1500 phone pop fixed'],
  jobs: ['waiting හරි'],
  exports: ['ගාල්ල captioned.mp4', 'ගාල්ල.srt'],
  styles: ['Mine'],
  fonts: ['Courier Prime Italic'],
  scripts: ['Hungry?\n\nWash the rice.\n\nBoil it for ten minutes.\n\nEnjoy.'],
  scriptNotes: ['Rice 1'],
  invoices: ['INV-0001 Example Café (Pvt) Ltd 1500.00'],
  assets: ['image', 'parallax', 'voiceover'],
  take: 24_000,
  key: 'a key',
  glossary: ['Dialog'],
  unsentEvents: 4,
  topic: 'Rice',
  channel: 'Kandy Eats',
  mirror: true,
  voice: 'Puck',
  prompt: 'A cat',
  translating: [],
  ...{
    parts: [],
    burns: [],
    recordings: [],
    earlier: [],
    pictures: [],
    nextWordsAtOnce: null,
    lastBackupMs: undefined,
    paceSinceMs: 0,
  },
};
const WHOLE = {
  ...FIRST,
  projects: ['Clip', ...FIRST.projects],
  captions: [...FIRST.captions, '1000 හරි null fit'],
  parts: ['backdrop cuts gaps logo shape show sound titles tracks'],
  burns: ['whatsapp'],
  recordings: ['a take'],
  earlier: ['typed'],
  pictures: ['a logo'],
  nextWordsAtOnce: 2,
  translating: ['ta'],
  lastBackupMs: 1,
  paceSinceMs: 2,
};
const HELD_BY = { 'account-1.json': FIRST, 'account-2.json': WHOLE };

const kindOf = (key) => key.replace(/[\da-f]{8}-[\da-f-]{27}|\d{13}/g, 'ID');
const kindsIn = ({ records, files }) => [...records.keys(), ...files.keys()].map(kindOf);
const keyLike = (map, pattern) => [...map.keys()].find((key) => pattern.test(key));

let today, warnings;
const kills = [];

beforeAll(async () => {
  const workspace = memoryWorkspace();
  for (const [store, methods] of [
    [workspace.records, ['set', 'remove']],
    [workspace.files, ['write', 'adopt', 'remove']],
  ]) {
    for (const method of methods) {
      const write = store[method];
      store[method] = async (...args) => (await write(...args), void kills.push(snapshot(workspace.disk)));
    }
  }
  await fillAccount(workspace);
  today = workspace.disk;
  if (!process.env.SAVE_ACCOUNT) return;
  const [device, account] = [memoryDisk(), snapshot(today)];
  await (await launch(device, memoryWorkspace(account))).signIn();
  writeFileSync(
    process.env.SAVE_ACCOUNT,
    JSON.stringify({ device: toFixture(device), account: toFixture(account) }),
  );
});
beforeEach(() => (warnings = jest.spyOn(console, 'warn').mockImplementation(() => undefined)));
afterEach(() => warnings.mockRestore());

test.each(fixtures)('%s opens whole', async (name) => {
  const workspace = memoryWorkspace(stored(name, 'account'));
  const unread = new Set(
    [...workspace.disk.files.keys()].filter((path) => !/\.spare$|source\.txt$/.test(path)),
  );
  for (const method of ['readText', 'readBytes', 'open']) {
    const read = workspace.files[method];
    workspace.files[method] = (path) => (unread.delete(path), read(path));
  }
  const accounts = await launch(stored(name, 'device'), workspace);
  expect(await openAccount(accounts.get().workspace)).toEqual(HELD_BY[name]);
  expect(accounts.get()).toMatchObject({ account: { email: 'creator@example.com' }, sessionExpired: false });
  expect([warnings.mock.calls, [...unread]]).toEqual([[], []]);
});

test('the fixtures hold every kind of record and file that is written today', () => {
  const held = new Set(fixtures.map((name) => stored(name, 'account')).flatMap(kindsIn));
  expect(kindsIn(today).filter((kind) => !held.has(kind))).toEqual([]);
});

test('killed after any write, the account opens with nothing damaged and no stray video', async () => {
  expect(kills.length).toBeGreaterThan(40);
  for (const disk of kills) {
    const { projects } = await openAccount(memoryWorkspace(disk));
    expect([...disk.files.keys()].filter((path) => path.endsWith('/video.mp4'))).toHaveLength(
      projects.filter((name) => name !== 'Clip').length,
    );
  }
  expect(warnings.mock.calls).toEqual([]);
});

test('a disk that fills at any write says so, and leaves nothing damaged', async () => {
  const causes = new Set();
  for (let room = 0; room < kills.length; room++) {
    const workspace = memoryWorkspace();
    let writes = 0;
    Object.defineProperty(workspace.disk, 'full', { get: () => ++writes > room });
    await fillAccount(workspace).catch(({ code }) => causes.add(code));
    workspace.close();
    warnings.mockClear();
    await openAccount(memoryWorkspace(snapshot(workspace.disk)));
    expect(warnings.mock.calls.filter(([text]) => !text.includes('storageFull'))).toEqual([]);
  }
  expect([...causes].sort()).toEqual(['common.errors.storageFull', 'home.errors.noSpace']);
});

test("any one damaged record or document costs nothing else, and never the user's text", async () => {
  const cut = (content) => content.slice(0, content.length / 2);
  const entries = [
    ...[...today.records.keys()].map((key) => ['records', key]),
    ...[...today.files.keys()].map((path) => ['files', path]),
  ];
  for (const [store, key] of entries) {
    const disk = snapshot(today);
    disk[store].set(key, cut(disk[store].get(key)));
    const opened = await openAccount(memoryWorkspace(disk));
    const changed = Object.keys(WHOLE).filter((part) => !isEqual(opened[part], WHOLE[part]));
    expect([kindOf(key), changed.slice(1)]).toEqual([kindOf(key), []]);
    expect([
      kindOf(key),
      changed.filter((part) => ['captions', 'scripts', 'invoices'].includes(part)),
    ]).toEqual([kindOf(key), []]);
  }
});

test('a long document is copied once a minute, and a copy that does not fit fails no save', async () => {
  const { files, disk } = memoryWorkspace();
  const documents = guardedDocuments(files, { schema: z.string() });
  const now = jest.spyOn(Date, 'now').mockReturnValue(1e12);
  const spares = [];
  for (const [letter, afterMs] of [
    ['a', 0],
    ['b', 59_000],
    ['c', 60_000],
  ]) {
    now.mockReturnValue(1e12 + afterMs);
    await documents.write('long', letter.repeat(200_000));
    spares.push((await documents.recover('long'))[0]);
  }
  now.mockRestore();
  expect(spares).toEqual(['a', 'a', 'c']);

  Object.defineProperty(disk, 'full', { get: () => disk.files.has('short') });
  await documents.write('short', 'text');
  expect(await files.list('')).not.toContain('short.spare');
});

describe('captions', () => {
  function reopened(change) {
    const disk = snapshot(today);
    const path = keyLike(disk.files, /captions\.json$/);
    const id = path.split('/')[1];
    change(disk, path, id);
    const workspace = memoryWorkspace(disk);
    return { disk, path, id, workspace, open: () => captionSessionsOf(workspace).open(id) };
  }

  test('that are lost come back from the spare copy, and the user is told once', async () => {
    const { open, disk, path } = reopened(({ files }, path) => files.delete(path));
    const session = await open();
    expect([session.get().recovered, JSON.parse(disk.files.get(path))]).toEqual([
      'copy',
      JSON.parse(today.files.get(path)),
    ]);
    session.dismissRecovery();
    expect(session.get().recovered).toBeUndefined();
  });

  test('with no whole copy start empty, and the damaged file is kept', async () => {
    const { open, disk, path } = reopened(({ files }, path) =>
      files.set(path, Buffer.from('{"ver')).set(`${path}.spare`, Buffer.from('')),
    );
    expect((await open()).get()).toMatchObject({ recovered: 'nothing', captions: { segments: [] } });
    expect(disk.files.get(`${path}.damaged`).toString()).toBe('{"ver');
  });

  test('from a newer version are refused and left as they are', async () => {
    const newer = Buffer.from('{"version":99,"data":{}}');
    const { open, disk, path } = reopened(({ files }, path) => files.set(path, newer));
    await expect(open()).rejects.toMatchObject({ code: 'common.errors.newerFormat' });
    expect(disk.files.get(path)).toBe(newer);
  });

  test('outlive both their record and their video', async () => {
    const { open, workspace, id } = reopened(({ records, files }, _, id) => {
      records.set(`projects/${id}`, '');
      files.delete(`projects/${id}/video.mp4`);
    });
    await expect(openAccount(workspace)).rejects.toMatchObject({ code: 'common.errors.videoMissing' });
    await restoreVideo(workspace, id, { name: 'again.mov', uri: 'a video', sizeBytes: 7 });
    expect((await openAccount(workspace)).captions).toEqual(WHOLE.captions);
    expect((await open()).get().recovered).toBeUndefined();
  });

  test('from a first transcription cannot be undone, while a later one can', async () => {
    const workspace = memoryWorkspace(snapshot(today));
    const id = keyLike(today.files, /\/transcription\//).split('/')[1];
    const canUndo = [];
    await captionSessionsOf(workspace).open(id);
    for (const text of ['first', 'second']) {
      await projectsOf(workspace).changeCaptions(id, () => captionsOf([[text, 0, 900]]));
      canUndo.push((await captionSessionsOf(workspace).open(id)).get().canUndo);
    }
    expect(canUndo).toEqual([false, true]);
  });
});
