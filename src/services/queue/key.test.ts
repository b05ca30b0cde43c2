import { buildSegments } from '@/captions/lines';
import { makeSpeech } from '../../../tests/support/speech';
import { withStandIn } from '../../../tests/support/standIn';
import { planOf } from '../plan/plan';
import { describeResult, onResult } from './results';
import { openApp, until } from './testing/app';

const newKey = withStandIn();
let speech;

beforeAll(async () => {
  speech = makeSpeech({ seconds: 4 });
  await newKey().addClip(speech.wavPath, speech.words);
});

/** Each of the named projects meets the fault in turn. */
async function failing(fault, names, options?) {
  const google = newKey();
  await google.fail({ fault });
  const app = await openApp(google, options);
  const ids = [];
  for (const name of names) {
    ids.push(await app.add(name, speech));
    await app.queue.drain();
  }
  const states = () => ids.map((id) => app.job(id).state);
  const settled = (...wanted) => until(app.queue.jobs, () => states().join() === wanted.join());
  return { ...app, google, ids, states, settled };
}

test('a third Free job carries on with a new key, and a fourth says why it cannot', async () => {
  const app = await failing('keyExpired', 'abcd', { plan: {} });
  await app.aiKey.save(newKey().key, { remember: true });
  await app.settled('done', 'done', 'done', 'failed');
  expect(app.job(app.ids[3]).failure).toMatchObject({ code: 'queue.limits.daily', keyInvalid: false });
});

test.each(['keyRestricted', 'serviceDisabled', 'zeroQuota'])(
  'after %s, the same key carries on once it is put right and saved',
  async (fault) => {
    const app = await failing(fault, 'ab');
    expect(app.states()).toEqual(['failed', 'failed']);
    await app.google.fail();
    await app.aiKey.save(app.google.key, { remember: true });
    await app.settled('done', 'done');
  },
);

test('a new key leaves alone a project that has been captioned by hand since', async () => {
  const app = await failing('keyExpired', 'ab');
  const segments = buildSegments([{ text: 'mine', startMs: 0, endMs: 900 }]);
  await app.projects.changeCaptions(app.ids[0], (captions) => ({ ...captions, segments }));
  await app.aiKey.save(newKey().key, { remember: true });
  await app.settled('failed', 'done');
  expect(await app.captionWords(app.ids[0])).toEqual(['mine']);
});

test.each(['dailyQuota', 'keyRestricted'])('after %s, one success frees the other jobs', async (fault) => {
  const app = await failing(fault, 'abc');
  await app.google.fail();
  await app.queue.retry(app.job(app.ids[1]).id);
  await app.settled('done', 'done', 'done');
});

test('a spent day is announced once, however many jobs wait for it', async () => {
  const app = await failing('dailyQuota', '');
  const titles = [];
  onResult(app.queue.jobs, (job) => titles.push(describeResult(job, 'a').title));
  for (const name of 'abc') await app.add(name, speech);
  await app.queue.drain();
  expect([app.announced, titles]).toEqual([['a waiting'], ["Your key has used today's free requests"]]);
});

test("the day's count is asked for before queueing", async () => {
  const app = await failing('keyExpired', '', { plan: {} });
  const plan = planOf(app.workspace);
  jest.spyOn(plan, 'current').mockResolvedValue({ ...plan.get(), transcriptionsToday: 3 });
  await expect(app.queue.check([{ durationMs: 5000, hasAudio: true }])).rejects.toMatchObject({
    code: 'queue.limits.daily',
  });
});
