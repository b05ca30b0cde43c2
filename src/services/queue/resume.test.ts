import { snapshot } from '../../../tests/storage/disks';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { makeSpeech } from '../../../tests/support/speech';
import { withStandIn } from '../../../tests/support/standIn';
import { textsOf } from '../transcription/testing/recordings';
import { openApp, until } from './testing/app';

const newKey = withStandIn();
let short;
let twoChunks;

beforeAll(async () => {
  short = makeSpeech({ seconds: 12 });
  twoChunks = makeSpeech({ seconds: 225, silences: [{ startMs: 3000, endMs: 222_000 }] });
  for (const { wavPath, words } of [short, twoChunks]) await newKey().addClip(wavPath, words);
});

test('killed after any write, a job resumes with nothing lost, sent twice or counted twice', async () => {
  const first = newKey();
  const workspace = memoryWorkspace();
  const app = await openApp(first, { workspace });
  const id = await app.addProject('a', twoChunks);
  const kills = [];
  for (const [store, method] of [
    [workspace.records, 'set'],
    [workspace.files, 'write'],
    [workspace.files, 'remove'],
  ]) {
    const write = store[method];
    store[method] = async (...args) => (await write(...args), void kills.push(snapshot(workspace.disk)));
  }
  await app.queue.enqueue(id);
  await app.queue.drain();
  expect(await first.generations()).toHaveLength(2);

  const resent = [];
  for (const disk of kills) {
    const saved = [...disk.files.keys()].filter((path) => path.includes('/transcription/')).length;
    const isSaved = disk.files.has(`projects/${id}/captions.json`);
    const google = newKey();
    disk.secrets.set('ai-key', google.key);
    const next = await openApp(google, { disk });
    await next.queue.drain();
    expect([next.job(id).state, next.status(id), next.used()]).toEqual(['done', 'ready', 1]);
    expect(await next.captionWords(id)).toEqual(textsOf(twoChunks.words));
    resent.push((await google.generations()).length);
    expect(resent.at(-1)).toBe(isSaved ? 0 : 2 - saved);
  }
  expect(new Set(resent)).toEqual(new Set([2, 1, 0]));
});

test('a damaged job is counted as lost, and its project can be queued again', async () => {
  const google = newKey();
  const app = await openApp(google);
  app.online.set(false);
  const [damaged, whole] = [await app.add('a', short), await app.add('b', short)];
  const disk = snapshot(app.workspace.disk);
  disk.records.set(`jobs/${app.job(damaged).id}`, '{"vers');
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  const next = await openApp(google, { disk });
  await next.queue.drain();
  expect([next.status(damaged), next.queue.lost.get()]).toEqual(['empty', 1]);
  expect(next.job(whole).state).toBe('done');
  await next.queue.enqueue(damaged);
  await next.queue.drain();
  expect(await next.captionWords(damaged)).toEqual(textsOf(short.words));
});

test('a pause in the middle of a repair does not cost the first reply', async () => {
  const google = newKey();
  await google.fail({ fault: 'truncate', times: 1 }, { fault: 'perMinute', times: 1 });
  const app = await openApp(google);
  const id = await app.add('a', short);
  await app.queue.drain();
  await app.after(60_000);
  expect(await app.captionWords(id)).toEqual(textsOf(short.words));
  const calls = await google.generations();
  expect(calls.map(({ status }) => status)).toEqual([200, 429, 200]);
  expect(calls[2].audio.durationMs).toBeLessThan(calls[0].audio.durationMs);
});

test('a retry after a failure starts from the chunk that failed', async () => {
  const google = newKey();
  await google.fail({ fault: 'keyExpired', after: 1, times: 1 });
  const app = await openApp(google);
  const id = await app.add('a', twoChunks);
  await app.queue.drain();
  await app.queue.retry(app.job(id).id);
  await app.queue.drain();
  expect((await google.generations()).flatMap(({ audio }) => audio?.words ?? [])).toEqual(
    textsOf(twoChunks.words),
  );
});

test('a restart remembers a pause, and the models that have used up their day', async () => {
  const google = newKey();
  await google.fail({ fault: 'dailyQuota', times: 1 }, { fault: 'perMinute', times: 1 });
  const app = await openApp(google);
  const id = await app.add('a', short);
  await app.queue.drain();
  const next = await openApp(google, { disk: snapshot(app.workspace.disk) });
  await next.after(59_000);
  expect(await google.generations()).toHaveLength(2);
  await next.after(1000);
  expect(next.job(id).state).toBe('done');
  expect((await google.generations())[2].model).toBe('gemini-3.8-flash');
});

describe('two tabs', () => {
  async function twoTabs(...rules) {
    const google = newKey();
    await google.fail(...rules);
    const one = await openApp(google);
    return { google, one, two: await openApp(google, { disk: one.workspace.disk }) };
  }

  test('never run one job twice', async () => {
    const { google, one, two } = await twoTabs();
    await Promise.all([one.add('a', short), two.add('b', short), one.add('c', short)]);
    await Promise.all([one.queue.drain(), two.queue.drain()]);
    expect([...one.announced, ...two.announced].sort()).toEqual(['a done', 'b done', 'c done']);
    expect([(await google.generations()).length, one.used()]).toEqual([3, 3]);
  });

  test('a cancel in one stops the upload in the other', async () => {
    const { google, one, two } = await twoTabs({ fault: 'hold' });
    two.online.set(false);
    const id = await one.add('a', short);
    await google.received(1);
    await two.queue.cancel(two.job(id).id);
    await one.queue.drain();
    expect(one.job(id).state).toBe('cancelled');
  });

  test('one takes over when the other closes', async () => {
    const { google, one, two } = await twoTabs({ fault: 'hold', times: 1 });
    two.online.set(false);
    await one.add('a', short);
    await google.received(1);
    two.online.set(true);
    one.workspace.close();
    await until(two.queue.jobs, ([job]) => job.state === 'done');
    expect(one.announced).toEqual([]);
  });
});
