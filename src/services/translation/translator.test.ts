import { google, workspace } from '../../../tests/support/keyedAccount';
import { setSegmentText } from '@/captions/edits';
import { createCaptions } from '@/captions/create';
import { captionsOf, spoken } from '@/captions/testing/captions';
import { keyOf, passagesOf, putTrack, wordPassage } from '@/captions/tracks';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { planOf } from '../plan/plan';
import { captionSessionsOf } from '../projects/captionSession';
import { projectsOf } from '../projects/projects';
import { tasksOf } from '../tasks';
import { createTranslator, translationTask } from '.';

const timed = (text, fromMs) =>
  text.split(' ').map((word, n) => [word, fromMs + n * 400, fromMs + n * 400 + 400]);
const TALK = captionsOf(timed('මම හෙට එනවා.', 0), timed('ඔයා එනවද?', 2000), timed('අපි යමු.', 4000));
const say = (...items) => ({
  fault: 'say',
  times: 1,
  text: JSON.stringify(items.map(([id, begins, text]) => ({ id, begins, text }))),
});
const FIRST = say(
  [0, 'මම හෙට එනවා', 'I come tomorrow.'],
  [1, 'ඔයා එනවද', 'Are you coming?'],
  [2, 'අපි යමු', "Let's go."],
);

const talkOf = (minutes) =>
  createCaptions(
    spoken(Array.from({ length: minutes * 170 }, (_, n) => [n % 10 === 9 ? `අංක${n}.` : 'වචනයක්', 350])),
    {},
  );

async function open(captions = TALK, wait?) {
  const id = workspace.newId();
  const video = { durationMs: 3_600_000, width: 360, height: 640, frameRate: 30, hasAudio: true, startMs: 0 };
  const fields = { name: 'Talk', languageMode: 'mixed', video, videoPath: `projects/${id}/video.mp4` };
  await projectsOf(workspace).add(id, fields, putTrack(captions, { id: 'en', agreed: true, entries: [] }));
  const session = await captionSessionsOf(workspace).open(id);
  const passages = () => passagesOf(session.get().captions, session.get().captions.tracks[0]);
  return {
    session,
    passages,
    run: { projectId: id, language: 'en' },
    translator: createTranslator(workspace, wait),
    texts: () => passages().map(({ entry }) => entry?.text),
    retype: (at, text) => session.edit((now) => setSegmentText(now, now.segments[at].id, text)),
    word: (at, text) => session.edit((now) => wordPassage(now, 'en', keyOf(passages()[at]), text)),
  };
}
const askedIn = ({ prompt }) => [...prompt.matchAll(/\{"id":(\d+)/g)].map(([, id]) => Number(id));
const DONE = { missing: 0, stale: 0, staleEdited: 0 };

test("a refresh sends only what changed, and leaves the user's wording until asked", async () => {
  const { translator, run, texts, retype, word, passages } = await open();
  const usage = jest.spyOn(planOf(workspace), 'recordUsage').mockResolvedValue();
  await google.fail(FIRST);
  expect(await translator.start(run)).toEqual(DONE);
  expect(usage.mock.calls).toEqual([['script', 3]]);

  word(2, 'Off we go!');
  retype(0, 'මම අද එනවා.');
  retype(2, 'අපි දුවමු.');
  await google.fail(say([0, 'මම අද එනවා', 'I come today.']));
  expect(await translator.start(run)).toEqual({ ...DONE, staleEdited: 1 });
  expect(texts()).toEqual(['I come today.', 'Are you coming?', 'Off we go!']);

  await google.fail(say([2, 'අපි දුවමු', "Let's run."]));
  expect(await translator.translateAgain(run, keyOf(passages()[2]))).toEqual(DONE);
  expect((await google.generations()).map(askedIn)).toEqual([[0, 1, 2], [0], [2]]);
});

test('a reply gives way to what was typed or corrected while it was on its way', async () => {
  const { translator, run, texts, retype, word } = await open();
  await google.fail({ fault: 'hold' });
  const work = translator.start(run);
  await google.received(1);
  word(0, 'Mine.');
  retype(1, 'ඔයා යනවද?');
  await google.release();
  expect(await work).toEqual({ ...DONE, missing: 1 });
  expect(texts()).toEqual(['Mine.', undefined, expect.any(String)]);
});

test.each([
  ['perMinute', 'rateLimited'],
  ['drop', 'offline'],
])('it waits out %s, and says so', async (fault, stage) => {
  const stages = [];
  const { translator, run } = await open(TALK, async () => {
    stages.push(tasksOf(workspace).get().get(translationTask(run.projectId, 'en')).stage);
    await google.fail(FIRST);
  });
  await google.fail({ fault });
  expect(await translator.start(run)).toEqual(DONE);
  expect(stages).toEqual([stage]);
});

test('a spent day keeps what is done, names its cause, and leaves the rest missing', async () => {
  const { translator, run, texts } = await open(talkOf(30));
  await google.fail({ fault: 'dailyQuota', after: 1 });
  await expect(translator.start(run)).rejects.toMatchObject({ kind: 'dailyQuota' });
  expect([texts()[0], texts().at(-1)]).toEqual([expect.any(String), undefined]);
  expect(await translator.interrupted()).toEqual([]);
});

test('nothing is sent without agreement', async () => {
  const { translator, run, session } = await open();
  session.edit((now) => putTrack(now, { id: 'en', entries: [] }));
  await expect(translator.start(run)).rejects.toMatchObject({ name: 'AbortError' });
  expect(await google.generations()).toEqual([]);
});

test('an hour carries on after a kill, and no line that was answered is sent again', async () => {
  const { translator, run } = await open(talkOf(60));
  await google.fail({ fault: 'hold', after: 2 });
  void translator.start(run).catch(() => undefined);
  await google.received(3);
  const { disk } = memoryWorkspace();
  for (const part of ['records', 'files', 'secrets']) disk[part] = new Map(workspace.disk[part]);
  workspace.close();

  await google.fail();
  const restarted = memoryWorkspace(disk);
  const again = createTranslator(restarted);
  expect(await again.interrupted()).toEqual([run]);
  expect(await again.start(run)).toEqual(DONE);
  expect(await again.interrupted()).toEqual([]);
  restarted.close();

  const answered = (await google.generations()).filter(({ fault }) => !fault);
  expect(answered.length).toBeLessThanOrEqual(4);
  expect(answered.flatMap(askedIn)).toEqual(Array.from({ length: 1020 }, (_, id) => id));
});
