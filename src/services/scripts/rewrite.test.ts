import { USUAL_PACE } from '@/captions/speaking/pace';
import { tasksOf } from '../tasks';
import { fitOf, partMs, spokenText } from './draft';
import { addBeat, changePart, deleteBeat } from './edits';
import { google, library, reasons, requests, studio, workspace, write } from './testing/studio';
import { languageFault } from './writing/language';
import { rewriteTask } from './studio';

const MINE = 'මේක මගේම වචන ටිකක්.';

async function written() {
  const made = await write();
  const [first, second] = made.draft.beats;
  const type = (beat) => made.session.edit((draft) => changePart(draft, beat.id, { spoken: MINE }));
  return { ...made, first, second, type, now: () => made.session.get().draft };
}

/** Starts a rewrite, does something while Google holds it, then lets it through. */
async function meanwhile(session, partId, act) {
  await google.fail({ fault: 'hold', times: 1 });
  const rewriting = studio.rewrite(session, partId, { kind: 'funnier' });
  await google.received(2);
  act();
  return (await Promise.all([rewriting, google.release()]))[0];
}

test.each([
  ['shorter', 0.7],
  ['longer', 1.4],
])('%s changes one beat and nothing else', async (kind, factor) => {
  const { session, draft, first, now } = await written();
  await studio.rewrite(session, first.id, { kind });
  const ratio = partMs(now().beats[0], 'mixed', USUAL_PACE) / partMs(first, 'mixed', USUAL_PACE);
  expect(Math.abs(ratio - factor)).toBeLessThan(0.2);
  expect({ ...now(), beats: now().beats.slice(1) }).toEqual({ ...draft, beats: draft.beats.slice(1) });
});

test('a shorter script takes its target with it', async () => {
  const { session, now } = await written();
  await studio.rewrite(session, null, { kind: 'shorter' });
  expect(now().seconds).toBeLessThan(48);
  expect(fitOf(now(), USUAL_PACE).fits).toBe(true);
});

test('another language changes the script’s language, and undo changes it back', async () => {
  const { session, draft, now } = await written();
  await studio.rewrite(session, null, { kind: 'language', language: 'english' });
  expect([now().language, languageFault(spokenText(now()), 'english')]).toEqual(['english', null]);
  session.undo();
  expect(now()).toBe(draft);
});

test('the user’s edits, blanks and instruction are sent as data, and the edits are kept as a version', async () => {
  const { id, session, first } = await written();
  session.edit((draft) => changePart(draft, first.id, { spoken: 'මිල [මිල] යි.' }));
  await studio.rewrite(session, null, { kind: 'own', instruction: 'Rhyme it' });
  const sent = JSON.parse((await google.generations()).at(-1).prompt.split('\n').at(-1));
  expect([sent.instruction, sent.script.beats[0].spoken]).toEqual(['Rhyme it', 'මිල [[මිල]] යි.']);
  const kept = (await library.readVersions(id)).at(-1);
  expect([kept.reason, kept.draft.beats[0].spoken]).toEqual(['beforeRewrite', 'මිල [මිල] යි.']);
});

test.each([{ kind: 'funnier' }, { kind: 'fit' }, { kind: 'language', language: 'english' }])(
  'the user’s title and hashtags stay through %j',
  async (change) => {
    const { session, draft, now } = await written();
    session.edit((each) => ({ ...each, title: 'Mine', hashtags: '#Sri-Lanka #mine' }));
    await studio.rewrite(session, null, change);
    expect(now()).toMatchObject({ title: 'Mine', hashtags: '#Sri-Lanka #mine' });
    expect(now().description === draft.description).toBe(change.kind !== 'language');
  },
);

const IN_ENGLISH = JSON.stringify({
  hooks: ['Want a tip?'],
  beats: ['Film beside a window.'],
  ending: 'Follow me.',
});

test.each([
  { kind: 'simpler' },
  { kind: 'own', instruction: 'Rhyme it' },
  { kind: 'language', language: 'formal' },
])('a whole script in the wrong language is not applied after %j', async (change) => {
  const { session, draft, now } = await written();
  await google.fail({ fault: 'say', text: IN_ENGLISH });
  await expect(studio.rewrite(session, null, change)).rejects.toThrow('scripts.errors.wrongLanguage');
  expect(now()).toBe(draft);
});

test('an instruction that names a language gets it', async () => {
  const { session, now } = await written();
  await google.fail({ fault: 'say', text: IN_ENGLISH });
  await studio.rewrite(session, null, { kind: 'own', instruction: 'Say it in English' });
  expect(now().ending.spoken).toBe('Follow me.');
});

test('an empty beat is written from an instruction', async () => {
  const { session, now } = await written();
  session.edit((draft) => addBeat(draft, 'new'));
  await studio.rewrite(session, 'new', { kind: 'own', instruction: 'Talk about sound' });
  expect(now().beats.at(-1).spoken.split(' ').length).toBeGreaterThan(10);
});

test.each(['beat', 'script'])(
  'a late reply for a %s never replaces newer text, and can be taken up',
  async (scope) => {
    const { id, session, first, type, now } = await written();
    const outcome = await meanwhile(session, scope === 'beat' ? first.id : null, () => type(first));
    expect([outcome.late, now().beats[0].spoken, await reasons(id)]).toEqual([
      true,
      MINE,
      ['first', 'lateReply'],
    ]);

    await outcome.use();
    expect(now().beats[0].spoken).not.toBe(MINE);
    expect((await library.readVersions(id)).at(-1).draft.beats[0].spoken).toBe(MINE);
  },
);

test('a reply for one beat merges with edits to another', async () => {
  const { session, first, second, type, now } = await written();
  expect(await meanwhile(session, first.id, () => type(second))).toEqual({ late: false });
  expect(now().beats[0].spoken).not.toBe(first.spoken);
  expect(now().beats[1].spoken).toBe(MINE);
});

test('a reply does not bring back a deleted beat', async () => {
  const { session, draft, first, now } = await written();
  await meanwhile(session, first.id, () => session.edit((each) => deleteBeat(each, first.id)));
  expect(now().beats).toEqual(draft.beats.slice(1));
});

test('cancelling changes nothing', async () => {
  const { id, session, draft, now } = await written();
  const cancelled = meanwhile(session, null, () => tasksOf(workspace).cancel(rewriteTask(id)));
  await expect(cancelled).rejects.toMatchObject({ name: 'AbortError' });
  expect([now(), await reasons(id), tasksOf(workspace).get().get(rewriteTask(id))]).toEqual([
    draft,
    ['first'],
    undefined,
  ]);
});

test.each([
  ['scriptWrongLanguage', 'scripts.errors.wrongLanguage'],
  ['scriptProse', 'scripts.errors.malformed'],
  ['safety', 'google.errors.refused'],
  ['perMinute', 'google.errors.rateLimited'],
  ['drop', 'google.errors.unreachable'],
])('after %s the beat is as it was', async (fault, code) => {
  const { session, draft, first, now } = await written();
  await google.fail({ fault });
  await expect(studio.rewrite(session, first.id, { kind: 'simpler' })).rejects.toMatchObject({ code });
  expect(now()).toBe(draft);
});

test('a beat that is cut off mid-sentence is never used', async () => {
  const { session, first } = await written();
  await google.fail({ fault: 'say', text: '{"spoken": "මම අද ගෙදර', finishReason: 'MAX_TOKENS' });
  await expect(studio.rewrite(session, first.id, { kind: 'longer' })).rejects.toThrow(
    'scripts.errors.truncated',
  );
});

test('text past a limit is refused before it is sent', async () => {
  const { session, first } = await written();
  const own = { kind: 'own', instruction: 'a'.repeat(1001) };
  await expect(studio.rewrite(session, null, own)).rejects.toThrow('scripts.errors.tooLong');
  session.edit((draft) => changePart(draft, first.id, { spoken: 'word '.repeat(4001) }));
  await expect(studio.rewrite(session, null, { kind: 'fit' })).rejects.toThrow('scripts.errors.tooLong');
  expect(await requests()).toBe(1);
});
