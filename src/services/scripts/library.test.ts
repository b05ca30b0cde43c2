import { USUAL_PACE } from '@/captions/speaking/pace';
import { memoryDisk, memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { cuesOf } from './cues';
import { fitOf, spokenText } from './draft';
import { addBeat, changePart, deleteBeat, fillBlank, moveBeat, restoreBeat } from './edits';
import { libraryOf, MOST_VERSIONS } from './library';
import { FIRST_BRIEF } from './model';
import { searchOf } from './search';
import { scriptSessionsOf } from './session';
import { draftWith, part, until } from './testing/drafts';
import { scriptSheet } from './wording';

const say = (spoken) => (draft) => changePart(draft, 'b1', { spoken });
const beatIds = (draft) => draft.beats.map((beat) => beat.id);

async function opened(disk = memoryDisk()) {
  const workspace = memoryWorkspace(disk);
  const library = libraryOf(workspace);
  const id = await library.create(FIRST_BRIEF, draftWith(), [{ reason: 'first', draft: draftWith() }]);
  return { workspace, library, id, disk, session: await scriptSessionsOf(workspace).open(id) };
}

test('beats are added, moved and deleted, and an impossible move changes nothing', () => {
  const draft = draftWith();
  expect(beatIds(addBeat(draft, 'new', 'b1'))).toEqual(['b1', 'new', 'b2']);
  expect(beatIds(moveBeat(draft, 'b2', -1))).toEqual(['b2', 'b1']);
  expect(beatIds(deleteBeat(draft, 'b1'))).toEqual(['b2']);
  expect(moveBeat(draft, 'b1', -1)).toBe(draft);
  expect(deleteBeat(draft, 'gone')).toBe(draft);
});

test('a deleted beat comes back in its place, and what was typed since stays', () => {
  const before = addBeat(draftWith(), 'b3');
  const typed = say('Rinse it.')(deleteBeat(before, 'b2'));
  expect(restoreBeat(typed, before, 'b2')).toEqual(say('Rinse it.')(before));
  expect(beatIds(restoreBeat(deleteBeat(typed, 'b1'), before, 'b2'))).toEqual(['b2', 'b3']);
  expect(restoreBeat(before, before, 'b2')).toBe(before);
});

test('a script is found by its topic', async () => {
  const { workspace, library } = await opened();
  const id = await library.create({ ...FIRST_BRIEF, topic: 'Avurudu breakfast' }, draftWith());
  const found = await searchOf(workspace)([...library.summaries.get().items.values()], 'avurudu');
  expect(found.map((script) => script.id)).toEqual([id]);
});

test('a blank is filled everywhere, with the text taken literally', () => {
  const draft = draftWith({
    beats: [part('b', '[price] or [price] at [shop]')],
    description: 'Only [price]',
  });
  const filled = fillBlank(draft, '[price]', '$& 5');
  expect([filled.beats[0].spoken, filled.description]).toEqual(['$& 5 or $& 5 at [shop]', 'Only $& 5']);
});

test('only the chosen hook is spoken and timed', () => {
  const second = draftWith({ chosenHook: 1 });
  expect(spokenText(second)).toBe('Rice is easy.\n\nWash the rice.\n\nBoil it for ten minutes.\n\nEnjoy.');
  expect(fitOf(second, USUAL_PACE).totalMs).toBeGreaterThan(fitOf(draftWith(), USUAL_PACE).totalMs);
});

test('cues are sentences, which together last as long as the script', () => {
  const draft = draftWith({ beats: [part('b', 'It is Rs. 500 now. මිල රු. 4.50 යි!\nGo and look')] });
  const cues = cuesOf(draft, USUAL_PACE);
  expect(cues.map((cue) => cue.text)).toEqual([
    'Hungry?',
    'It is Rs. 500 now.',
    'මිල රු. 4.50 යි!',
    'Go and look',
    'Enjoy.',
  ]);
  expect(Math.abs(cues.at(-1).endMs - fitOf(draft, USUAL_PACE).totalMs)).toBeLessThan(5);
});

test('the text file holds times, shots and the post', () => {
  expect(scriptSheet(draftWith({ beats: [part('b', 'Wash the rice.', 'A sink')] }), USUAL_PACE)).toBe(
    'Rice\n\nHook (0:00–0:01)\nHungry?\n\nBeat 1 (0:01–0:02)\nWash the rice.\nShot: A sink\n\nEnding (0:02–0:02)\nEnjoy.\n\nHow to cook it\n\n#rice\n',
  );
});

test('edits save by themselves and survive a restart', async () => {
  const { library, id, disk, session } = await opened();
  session.edit(say('ශ්‍රී'));
  await until(library.summaries, ({ items }) => items.get(id).revision === 2);
  expect((await libraryOf(memoryWorkspace(disk)).readDraft(id)).beats[0].spoken).toBe('ශ්‍රී');
});

test('an undo during a save is saved too', async () => {
  const { workspace, library, id, session } = await opened();
  const { write } = workspace.files;
  workspace.files.write = (...args) => (session.undo(), write(...args));
  session.edit(say('typed'));
  await until(library.summaries, ({ items }) => items.get(id).revision === 3);
  expect(await library.readDraft(id)).toEqual(draftWith());
});

test('a full disk is reported, and the text is saved once there is room', async () => {
  const { library, id, disk, session } = await opened();
  disk.full = true;
  session.edit(say('kept'));
  await session.flush();
  expect(session.get().saveError.code).toBe('common.errors.storageFull');
  disk.full = false;
  await session.flush();
  expect(session.get().saveError).toBeUndefined();
  expect((await library.readDraft(id)).beats[0].spoken).toBe('kept');
});

test('another tab’s edit arrives, and one that is overwritten becomes a version', async () => {
  const { library, id, disk, session } = await opened();
  const other = await scriptSessionsOf(memoryWorkspace(disk)).open(id);
  other.edit(say('theirs'));
  await other.flush();
  await until(session, ({ draft }) => draft.beats[0].spoken === 'theirs');

  other.edit(say('theirs again'));
  session.edit(say('mine'));
  await Promise.all([other.flush(), session.flush()]);
  expect((await library.readDraft(id)).beats[0].spoken).toBe('mine');
  expect((await library.readVersions(id)).at(-1)).toMatchObject({
    reason: 'otherTab',
    draft: say('theirs again')(draftWith()),
  });
});

test('restoring keeps the present text, and the first version is never pushed out', async () => {
  const { library, id, session } = await opened();
  for (let n = 0; n < MOST_VERSIONS + 5; n++) {
    session.edit(say(`edit ${n}`));
    await session.restore(draftWith());
  }
  await session.flush();
  const versions = await library.readVersions(id);
  expect(versions).toHaveLength(MOST_VERSIONS);
  expect([versions[0].reason, versions.at(-1).draft.beats[0].spoken]).toEqual([
    'first',
    `edit ${MOST_VERSIONS + 4}`,
  ]);
});

test('deleting frees everything, and a late save does not bring the script back', async () => {
  const { library, id, disk, session } = await opened();
  session.edit(say('late'));
  await library.remove(id);
  await session.flush();
  expect([disk.files.size, disk.records.size]).toEqual([0, 0]);
});

test('search reads each of 500 scripts once, and finds words anywhere, with or without joiners', async () => {
  const workspace = memoryWorkspace();
  const library = libraryOf(workspace);
  const filler = part('long', 'මම ගෙදර යනවා. '.repeat(400));
  for (let n = 0; n < 498; n++)
    await library.create(FIRST_BRIEF, draftWith({ title: `No ${n}`, beats: [filler] }));
  await library.create(FIRST_BRIEF, draftWith({ title: 'Tea', ending: part('e', 'ශ්‍රී පාදය Kandy') }));
  const id = await library.create(FIRST_BRIEF, draftWith({ title: 'Kandy' }));
  const reads = jest.spyOn(workspace.files, 'readText');
  const titles = async (query) =>
    (await searchOf(workspace)([...library.summaries.get().items.values()], query)).map(({ title }) => title);

  expect(await titles('kandy')).toEqual(['Kandy', 'Tea']);
  expect(await titles('පාදය ශ්රී')).toEqual(['Tea']);
  expect(await titles('(.*')).toEqual([]);
  expect(reads).toHaveBeenCalledTimes(2 * 500);

  await library.save(id, draftWith({ title: 'Galle' }), 1);
  expect(await titles('galle')).toEqual(['Galle']);
  expect(Math.max(...[...workspace.disk.records.values()].map((record) => record.length))).toBeLessThan(600);
});
