import { inspect } from 'node:util';
import { describeError } from '@/i18n/i18n';
import { withStandIn } from '../../../tests/support/standIn';
import { createGoogleClient } from './client';
import { nextQuotaReset } from './quotaReset';

const newKey = withStandIn();
const [HYDROGEN, FLASH, OLDER, LITE] = [
  'gemini-4-hydrogen',
  'gemini-3.8-flash',
  'gemini-3.6-flash',
  'gemini-3.5-flash-lite',
];
const HELLO = { contents: [{ parts: [{ text: 'Hello' }] }] };
const NOON = Date.parse('2027-01-06T20:00:00Z');
const RESET = Date.parse('2027-01-07T08:00:00Z');

async function setUp(...rules) {
  const google = newKey();
  await google.fail(...rules);
  const clock = { nowMs: NOON };
  const client = createGoogleClient({ baseUrl: google.url, key: google.key, now: () => clock.nowMs });
  return {
    google,
    clock,
    client,
    ask: (options?, use = 'text') => client.generate(use, HELLO, options).catch((error) => error),
    asked: async () => (await google.generations()).map(({ model }) => model),
  };
}

describe('choosing a model', () => {
  test('takes the best one, and reads every page of the list once', async () => {
    const { google, ask } = await setUp();
    expect(await ask()).toMatchObject({ model: HYDROGEN, lighter: false, finishReason: 'STOP' });
    await ask({}, 'image');
    const calls = (await google.requests()).map(({ call, model }) => model ?? call);
    expect(calls).toEqual(['listModels', 'listModels', HYDROGEN, 'gemini-nano-banana-2.1']);
  });

  test('spends no request on models that are not listed', async () => {
    const { google, ask, asked } = await setUp();
    await google.offerModels(['gemini-4-neon', OLDER]);
    await ask();
    expect((await ask({}, 'speech')).kind).toBe('noModel');
    expect(await asked()).toEqual([OLDER]);
  });

  test("uses Google's alias once every preferred model has been retired", async () => {
    const { google, ask } = await setUp();
    await google.offerModels(['gemini-9-flash', 'gemini-flash-latest']);
    expect((await ask()).model).toBe('gemini-flash-latest');
  });

  test.each(['modelGone', 'dailyQuota', 'zeroQuota', 'overloaded', 'internal'])(
    'moves down the list on %s, and starts there next time',
    async (fault) => {
      const { ask, asked } = await setUp({ fault, model: HYDROGEN });
      await ask();
      await ask();
      expect(await asked()).toEqual([HYDROGEN, FLASH, FLASH]);
    },
  );

  test('says when a lighter model answered', async () => {
    const { ask } = await setUp({ fault: 'dailyQuota', times: 3 });
    expect(await ask()).toMatchObject({ model: LITE, lighter: true });
  });

  test('goes back to a spent model at Pacific midnight, whatever delay Google advised', async () => {
    const { ask, clock } = await setUp({ fault: 'dailyQuota', times: 1 });
    await ask();
    clock.nowMs = RESET - 1;
    expect((await ask()).model).toBe(FLASH);
    clock.nowMs = RESET;
    expect((await ask()).model).toBe(HYDROGEN);
  });

  test('with every model spent, tries one, in case billing has been turned on', async () => {
    const { ask, asked } = await setUp({ fault: 'dailyQuota', times: 5 });
    expect(await ask()).toMatchObject({ kind: 'dailyQuota', retryAtMs: RESET });
    expect((await ask()).kind).toBe('dailyQuota');
    expect((await ask()).model).toBe(HYDROGEN);
    expect(await asked()).toEqual([HYDROGEN, FLASH, OLDER, LITE, HYDROGEN, HYDROGEN]);
  });

  test('a free key spends one request on learning that images need billing', async () => {
    const { google, ask, asked } = await setUp({ fault: 'zeroQuota' });
    await google.offerModels(['gemini-nano-banana-2.1', 'gemini-nano-banana-3']);
    expect((await ask({}, 'image')).kind).toBe('needsBilling');
    expect(await asked()).toHaveLength(1);
  });

  test('reports the failure that passes soonest', async () => {
    const { ask } = await setUp({ fault: 'overloaded', model: OLDER }, { fault: 'dailyQuota' });
    expect((await ask()).kind).toBe('overloaded');
  });

  test('pauses for 60 s on a per-minute limit, without trying another model', async () => {
    const { ask, asked } = await setUp({ fault: 'perMinute' });
    expect(await ask()).toMatchObject({ kind: 'rateLimited', retryAtMs: NOON + 60_000 });
    expect(await asked()).toHaveLength(1);
  });

  test('waits longer where Google says so, and reads an envelope inside an array', async () => {
    const body = [{ error: { message: 'Slow down', details: [{ retryDelay: '95.5s' }] } }];
    const { ask } = await setUp({ fault: 'replay', status: 429, body });
    expect((await ask()).retryAtMs).toBe(NOON + 95_500);
  });
});

describe('failures', () => {
  const KINDS = {
    keyInvalid: 'keyRejected',
    keyExpired: 'keyRejected',
    keyWrongType: 'keyRejected',
    keyLeaked: 'keyLeaked',
    keyRestricted: 'keyRestricted',
    projectDenied: 'projectDenied',
    serviceDisabled: 'serviceDisabled',
    region: 'region',
    modelGone: 'noModel',
    zeroQuota: 'needsBilling',
    dailyQuota: 'dailyQuota',
    perMinute: 'rateLimited',
    internal: 'outage',
    overloaded: 'overloaded',
    drop: 'unreachable',
    captivePortal: 'unreachable',
    empty: 'emptyReply',
    blocked: 'refused',
    safety: 'refused',
    recitation: 'recitation',
    accountRestricted: 'accountRestricted',
    malformed: 'badReply',
  };

  test.each(Object.entries(KINDS))('%s is told as %s, without the key', async (fault, kind) => {
    const { google, ask } = await setUp({ fault });
    const error = await ask();
    expect(error.kind).toBe(kind);
    expect(describeError(error) === 'Key rejected by Google').toBe(kind === 'keyRejected');
    expect(describeError(error)).not.toBe(describeError(new Error()));
    expect(inspect(error, { depth: 10, showHidden: true })).not.toContain(google.key);
  });

  test.each(['empty', 'malformed'])('a reply that is %s is asked for once more', async (fault) => {
    const { ask, asked } = await setUp({ fault, times: 3 });
    expect(await ask()).toBeInstanceOf(Error);
    expect((await ask()).text).toBeTruthy();
    expect(await asked()).toHaveLength(4);
  });

  test('thoughts are not part of a reply that was cut short', async () => {
    const { ask } = await setUp({ fault: 'thoughtsOnly' });
    expect(await ask()).toMatchObject({ text: '', finishReason: 'MAX_TOKENS' });
  });

  test('a reply that never comes times out', async () => {
    const { ask } = await setUp({ fault: 'hold' });
    expect((await ask({ timeoutMs: 50 })).kind).toBe('timedOut');
  });

  test('cancelling is not a failure of Google', async () => {
    const { google, ask } = await setUp({ fault: 'hold' });
    const run = new AbortController();
    const result = ask({ signal: run.signal });
    await google.received(1);
    run.abort();
    expect((await result).name).toBe('AbortError');
  });
});

describe('testing a key', () => {
  test('spends one request of the light model, and forgives pasted white space', async () => {
    const { google, asked } = await setUp();
    await createGoogleClient({ baseUrl: google.url, key: ` ${google.key}\n` }).testKey();
    expect(await asked()).toEqual([LITE]);
  });

  test.each([
    ['an-invalid-key', 'keyRejected'],
    ['two words', 'keyMalformed'],
    ['යතුර', 'keyMalformed'],
  ])('%s is refused', async (key, kind) => {
    await expect(createGoogleClient({ baseUrl: newKey().url, key }).testKey()).rejects.toMatchObject({
      kind,
    });
  });

  test("a network's sign-in page does not pass for Google", async () => {
    const { client } = await setUp({ fault: 'replay', status: 200, body: '<html>Welcome</html>' });
    await expect(client.testKey()).rejects.toMatchObject({ kind: 'badReply' });
  });
});

test.each([
  ['2027-01-06T07:59:59Z', '2027-01-06T08:00:00Z'],
  ['2027-01-06T08:00:00Z', '2027-01-07T08:00:00Z'],
  ['2027-07-01T12:00:00Z', '2027-07-02T07:00:00Z'],
  ['2027-03-14T09:00:00Z', '2027-03-15T07:00:00Z'],
  ['2027-11-07T07:30:00Z', '2027-11-08T08:00:00Z'],
])('at %s the quota resets at %s', (now, reset) => {
  expect(nextQuotaReset(Date.parse(now))).toBe(Date.parse(reset));
});
