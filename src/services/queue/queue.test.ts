import { createCaptions } from '@/captions/create';
import { describeError, messageFor } from '@/i18n/i18n';
import { makeSpeech } from '../../../tests/support/speech';
import { withStandIn } from '../../../tests/support/standIn';
import { textsOf } from '../transcription/testing/recordings';
import { captionSessionsOf } from '../projects/captionSession';
import { PlanRefusal } from './limits';
import { describeResult, onResult } from './results';
import { stayAwake } from './stayAwake';
import { openApp, until } from './testing/app';

const newKey = withStandIn();
let speech;

beforeAll(async () => {
  speech = makeSpeech({ seconds: 4 });
  await newKey().addClip(speech.wavPath, speech.words);
});

async function setUp(rules = [], options?) {
  const google = newKey();
  await google.fail(...rules);
  return {
    google,
    sent: async () => (await google.generations()).length,
    ...(await openApp(google, options)),
  };
}

describe('running jobs', () => {
  test('a job goes through its stages, saves captions, counts once and is announced once', async () => {
    const app = await setUp();
    const id = await app.addProject('a', speech);
    const [statuses, shares, results] = [['empty'], [], []];
    app.queue.jobs.subscribe(() => statuses.at(-1) === app.status(id) || statuses.push(app.status(id)));
    app.queue.jobs.subscribe(() => shares.push(app.job(id)?.progress ?? 0));
    onResult(app.queue.jobs, (job) => results.push(job.state));
    await Promise.all([app.queue.enqueue(id), app.queue.enqueue(id)]);
    await app.queue.drain();

    expect(statuses).toEqual(['empty', 'queued', 'uploading', 'transcribing', 'ready']);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(app.queue.jobs.get()).toMatchObject([{ state: 'done', progress: 1 }]);
    expect(await app.captionWords(id)).toEqual(textsOf(speech.words));
    expect([await app.sent(), app.used(), app.announced, results]).toEqual([1, 1, ['a done'], ['done']]);
    expect((await app.workspace.files.list(`projects/${id}`)).sort()).toEqual([
      'captions.json',
      'captions.json.spare',
      'video.mp4',
    ]);
  });

  test('one runs at a time, in the order that the user gave', async () => {
    const app = await setUp([{ fault: 'hold', times: 1 }]);
    const ids = [];
    for (const name of 'abcd') ids.push(await app.add(name, speech));
    await app.google.received(1);
    await app.queue.reorder([ids[3], ids[1]].map((id) => app.job(id).id));
    expect(app.queue.jobs.get().map(({ state }) => state)).toEqual([
      'running',
      'waiting',
      'waiting',
      'waiting',
    ]);
    await app.google.release();
    await app.queue.drain();
    expect(app.announced).toEqual(['a done', 'd done', 'b done', 'c done']);
  });

  test('cancelling hangs up, counts nothing and lets the next job run; a retry works', async () => {
    const app = await setUp([{ fault: 'hold', times: 1 }]);
    const id = await app.add('a', speech);
    await app.add('b', speech);
    await app.google.received(1);
    await app.queue.cancel(app.job(id).id);
    await app.queue.drain();
    expect((await app.google.generations())[0].abandoned).toBe(true);
    expect([app.job(id).state, await app.captionWords(id), app.used()]).toEqual(['cancelled', [], 1]);

    await app.queue.retry(app.job(id).id);
    await app.queue.drain();
    expect(app.announced).toEqual(['b done', 'a done']);
  });

  test('a reply that has already come never revives a cancelled job', async () => {
    const app = await setUp();
    const id = await app.add('a', speech);
    await until(app.queue.jobs, ([job]) => job.stage === 'aligning');
    await app.queue.cancel(app.job(id).id);
    await app.queue.drain();
    expect([app.job(id).state, await app.captionWords(id), app.announced]).toEqual(['cancelled', [], []]);
  });

  test('deleting a project stops its job and leaves nothing behind', async () => {
    const app = await setUp([{ fault: 'hold' }]);
    const id = await app.add('a', speech);
    await app.google.received(1);
    await app.projects.remove(id);
    await app.queue.drain();
    expect([app.queue.jobs.get(), await app.workspace.files.list('projects')]).toEqual([[], []]);
  });

  test('captions made while the job waited are kept until Retry, which sends nothing again', async () => {
    const app = await setUp([{ fault: 'hold', times: 1 }]);
    const id = await app.add('a', speech);
    await app.google.received(1);
    const typed = createCaptions([{ text: 'mine', startMs: 0, endMs: 900 }], { durationMs: 4000 });
    const look = { ...typed.look, position: { x: 0.5, y: 0.1 } };
    await app.projects.changeCaptions(id, () => ({ ...typed, look }));
    await app.google.release();
    await app.queue.drain();
    expect(app.job(id).failure.code).toBe('queue.errors.editedMeanwhile');
    expect([await app.captionWords(id), app.status(id)]).toEqual([['mine'], 'ready']);

    await app.queue.retry(app.job(id).id);
    await app.queue.drain();
    expect([await app.captionWords(id), await app.sent()]).toEqual([textsOf(speech.words), 1]);
    expect((await app.projects.readCaptions(id)).look).toEqual(look);
    const earlier = app.projects.earlier(id);
    expect((await earlier.read((await earlier.list())[0])).segments).toEqual(typed.segments);
  });

  test('captions arrive in a style that was chosen while the job ran, under the new name', async () => {
    const app = await setUp([{ fault: 'hold', times: 1 }]);
    const id = await app.add('a', speech);
    await app.google.received(1);
    const session = await captionSessionsOf(app.workspace).open(id);
    const look = { ...session.get().captions.look, position: { x: 0.5, y: 0.1 } };
    session.edit((captions) => ({ ...captions, look }));
    await app.projects.update(id, { name: 'renamed' });
    await app.google.release();
    await app.queue.drain();
    expect([app.status(id), app.announced]).toEqual(['ready', ['renamed done']]);
    expect(session.get()).toMatchObject({ canUndo: false, captions: { look } });
    expect(await app.captionWords(id)).toEqual(textsOf(speech.words));
  });

  test('the result says when a lighter model was used', async () => {
    const app = await setUp([{ fault: 'overloaded', times: 3 }]);
    const id = await app.add('a', speech);
    await app.queue.drain();
    expect(describeResult(app.job(id), 'a').body).toContain('lighter');
  });
});

describe('setbacks', () => {
  test.each([
    ['drop', 'google.errors.unreachable'],
    ['overloaded', 'google.errors.overloaded'],
    ['internal', 'google.errors.outage'],
    ['empty', 'google.errors.emptyReply'],
  ])('%s is retried after 10, 60 and 300 s, and then fails', async (fault, code) => {
    const app = await setUp([{ fault }]);
    const id = await app.add('a', speech);
    await app.queue.drain();
    for (const delayMs of [10_000, 60_000, 300_000]) {
      const before = await app.sent();
      await app.after(delayMs - 1);
      expect([app.job(id).pause.reason, await app.sent()]).toEqual(['backoff', before]);
      await app.after(1);
      expect(await app.sent()).toBeGreaterThan(before);
    }
    expect(app.job(id)).toMatchObject({ state: 'failed', attempts: 3, failure: { code } });
    expect([app.status(id), app.used(), app.announced]).toEqual(['failed', 0, ['a failed']]);
  });

  test('a per-minute 429 pauses the whole queue for 60 s, spends no attempt, and ends by itself', async () => {
    const app = await setUp([{ fault: 'perMinute', times: 5 }]);
    const id = await app.add('a', speech);
    await app.add('b', speech);
    await app.queue.drain();
    await app.after(59_999);
    expect(await app.sent()).toBe(1);
    for (const ms of [1, 60_000, 60_000, 60_000]) await app.after(ms);
    expect(app.job(id)).toMatchObject({ attempts: 0, pause: { reason: 'rateLimited' } });
    app.clock.advance(60_000);
    await until(app.queue.jobs, (jobs) => jobs.every(({ state }) => state === 'done'));
  });

  test("a daily 429 on every model waits for Google's reset", async () => {
    const app = await setUp([{ fault: 'dailyQuota', times: 4 }]);
    const id = await app.add('a', speech);
    await app.queue.drain();
    const untilMs = Date.parse('2027-01-07T08:00:00Z');
    expect(app.job(id)).toMatchObject({ attempts: 0, pause: { reason: 'dailyQuota', untilMs } });
    await app.after(untilMs - app.clock.now() - 1);
    expect(await app.sent()).toBe(4);
    await app.after(1);
    expect(app.job(id)).toMatchObject({ state: 'done', lighter: false });
  });

  test('another key ends the wait for the reset, with all its models fresh', async () => {
    const app = await setUp([{ fault: 'dailyQuota' }]);
    await app.add('a', speech);
    await app.queue.drain();
    const other = newKey();
    await app.aiKey.save(other.key, { remember: true });
    await until(app.queue.jobs, ([job]) => job.state === 'done');
    expect(await other.generations()).toMatchObject([{ model: 'gemini-4-hydrogen' }]);
  });

  test.each([
    ['zeroQuota', /needs billing/],
    ['region', /VPN/],
    ['serviceDisabled', /turned off/],
    ['safety', /declined/],
  ])('%s fails at once in its own words, and is never retried', async (fault, words) => {
    const app = await setUp([{ fault }]);
    const id = await app.add('a', speech);
    await app.queue.drain();
    const before = await app.sent();
    await app.after(86_400_000);
    expect(app.job(id)).toMatchObject({ state: 'failed', attempts: 0, failure: { keyInvalid: false } });
    expect(messageFor(app.job(id).failure.code)).toMatch(words);
    expect(await app.sent()).toBe(before);
  });

  test('jobs marked "Key invalid" resume in their order once the key is fixed', async () => {
    const app = await setUp([{ fault: 'keyExpired' }]);
    await app.add('a', speech);
    await app.add('b', speech);
    await app.queue.drain();
    expect(app.queue.jobs.get().map(({ failure }) => failure.keyInvalid)).toEqual([true, true]);
    await app.aiKey.save(newKey().key, { remember: true });
    await until(app.queue.jobs, (jobs) => jobs.every(({ state }) => state === 'done'));
    await app.queue.drain();
    expect(app.announced.slice(2)).toEqual(['a done', 'b done']);
  });

  test('a request rides out a short gap in the network, and is given up in a long one', async () => {
    const app = await setUp([{ fault: 'hold', times: 1 }]);
    const id = await app.add('a', speech);
    await app.google.received(1);
    app.online.set(false);
    app.clock.advance(5000);
    app.online.set(true);
    app.clock.advance(60_000);
    await new Promise(setImmediate);
    expect([app.job(id).state, await app.sent()]).toEqual(['running', 1]);

    app.online.set(false);
    await app.after(10_000);
    expect([app.queue.hold.get(), app.job(id)]).toMatchObject(['network', { state: 'waiting', attempts: 0 }]);
    app.online.set(true);
    await until(app.queue.jobs, ([job]) => job.state === 'done');
    expect(await app.sent()).toBe(2);
  });

  test('offline, a job waits for the network and spends no attempt', async () => {
    const app = await setUp([{ fault: 'drop' }]);
    const id = await app.add('a', speech);
    await until(app.queue.jobs, ([job]) => job.state === 'running');
    app.online.set(false);
    await app.after(3_600_000);
    expect([app.queue.hold.get(), app.job(id)]).toMatchObject(['network', { state: 'waiting', attempts: 0 }]);
    await app.google.fail();
    app.online.set(true);
    await until(app.queue.jobs, ([job]) => job.state === 'done');
  });

  test.each([
    ['consent', (app) => app.setConsent(false), (app) => app.setConsent(true)],
    ['key', (app) => app.aiKey.remove(), (app) => app.aiKey.save(app.google.key, { remember: true })],
  ])('without %s nothing is sent until it is given', async (hold, take, give) => {
    const app = await setUp();
    await take(app);
    await app.add('a', speech);
    await app.queue.drain();
    expect([app.queue.hold.get(), await app.google.requests()]).toEqual([hold, []]);
    await give(app);
    await until(app.queue.jobs, ([job]) => job.state === 'done');
  });

  test('revoking consent aborts the upload under way', async () => {
    const app = await setUp([{ fault: 'hold' }]);
    const id = await app.add('a', speech);
    await app.google.received(1);
    await app.setConsent(false);
    await app.queue.drain();
    expect(app.job(id)).toMatchObject({ state: 'waiting', attempts: 0 });
    while (!(await app.google.generations())[0].abandoned);
    expect(await app.sent()).toBe(1);
  });

  test('a full disk holds the queue, which goes on once there is room', async () => {
    const app = await setUp([{ fault: 'hold', times: 1 }]);
    const id = await app.add('a', speech);
    await app.google.received(1);
    jest.spyOn(console, 'warn').mockImplementation();
    app.workspace.disk.full = true;
    await app.google.release();
    await app.queue.drain();
    expect(app.queue.hold.get()).toBe('storage');
    app.workspace.disk.full = false;
    await app.after(30_000);
    expect(app.job(id).state).toBe('done');
  });
});

describe('plans', () => {
  const video = (seconds, hasAudio = true) => ({ durationMs: seconds * 1000, hasAudio });
  const refusalOf = async (app, videos) => {
    try {
      await app.queue.check(videos);
    } catch (error) {
      return error instanceof PlanRefusal ? error.code : describeError(error);
    }
  };

  test.each([
    [{}, [video(180), video(180.8)], undefined],
    [{}, [video(181)], 'queue.limits.length'],
    [{}, [video(5), video(5), video(5)], 'queue.limits.queue'],
    [{ transcriptionsToday: 3 }, [video(5)], 'queue.limits.daily'],
    [{ transcriptionsToday: 2 }, [video(5), video(5)], 'queue.limits.daily'],
    [{ isPro: true, transcriptionsToday: 90 }, Array(20).fill(video(3600)), undefined],
    [
      { isPro: true },
      Array(21).fill(video(5)),
      'The queue holds 20 videos. Add more when some have finished.',
    ],
    [{}, [video(5, false)], 'This video has no sound. You can type its captions instead.'],
  ])('case %#: %j', async (plan, videos, refusal) => {
    expect(await refusalOf(await setUp([], { plan }), videos)).toBe(refusal);
  });

  test('waiting jobs and unsent events count, and cancelled jobs do not', async () => {
    const app = await setUp([], { plan: { transcriptionsToday: 1 } });
    await app.add('a', speech);
    await app.queue.drain();
    app.online.set(false);
    const waiting = await app.add('b', speech);
    await expect(app.add('c', speech)).rejects.toMatchObject({ code: 'queue.limits.daily' });
    await app.queue.cancel(app.job(waiting).id);
    await app.add('d', speech);
    await expect(app.queue.retry(app.job(waiting).id)).rejects.toBeInstanceOf(PlanRefusal);
  });
});

describe('in the background', () => {
  function watch(app) {
    const log = app.announced;
    const keepRunning = async (_, work) => {
      log.push('awake');
      await work();
      log.push('asleep');
    };
    stayAwake(app.queue, keepRunning, app.clock);
    return async () => (await app.queue.drain(), await new Promise(setImmediate), log);
  }

  test('the app stays awake between jobs, through a pause, and until the last notification', async () => {
    const app = await setUp([{ fault: 'perMinute', times: 1 }]);
    const log = watch(app);
    await app.add('a', speech);
    await app.add('b', speech);
    expect(await log()).toEqual(['awake']);
    app.clock.advance(60_000);
    expect(await log()).toEqual(['awake', 'a done', 'b done', 'asleep']);
  });

  test("it sleeps through the wait for Google's reset", async () => {
    const app = await setUp([{ fault: 'dailyQuota' }]);
    const log = watch(app);
    await app.add('a', speech);
    expect(await log()).toEqual(['awake', 'a waiting', 'asleep']);
  });

  test('it gives up after ten minutes offline', async () => {
    const app = await setUp();
    const log = watch(app);
    app.online.set(false);
    await app.add('a', speech);
    expect(await log()).toEqual(['awake']);
    app.clock.advance(600_000);
    expect(await log()).toEqual(['awake', 'asleep']);
  });
});
