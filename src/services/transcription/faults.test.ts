import { sum } from '@/utils/numbers';
import { makeSpeech } from '../../../tests/support/speech';
import { withStandIn } from '../../../tests/support/standIn';
import { compareWords } from '@/services/deviceCheck/compare';
import { textsOf, transcribeSamples } from './testing/recordings';

const newKey = withStandIn();
const SECONDS = 22;
let speech;

beforeAll(async () => {
  speech = makeSpeech({ seconds: SECONDS });
  await newKey().addClip(speech.wavPath, speech.words);
});

async function run(...rules) {
  const google = newKey();
  await google.fail(...rules);
  const result = await transcribeSamples(google, speech.samples).catch((error) => error);
  return { result, calls: await google.generations() };
}

function expectTrue({ words, gaps }) {
  expect(textsOf(words)).toEqual(textsOf(speech.words));
  expect(compareWords(words, speech.words).onTime / words.length).toBeGreaterThan(0.85);
  expect(gaps.filter(({ dropped }) => !dropped)).toEqual([]);
}

test.each([
  ...['drift', 'beyondEnd', 'offsetTimes', 'timesOutOfOrder', 'linesOutOfOrder', 'noTimes'],
  ...[
    'mixedNotation',
    'colonMilliseconds',
    'colonHundredths',
    'wholeHours',
    'plainSeconds',
    'plainMilliseconds',
  ],
  ...['wordLoop', 'doubleLine', 'invent', 'inventAtEnd', 'soundTags', 'fenced'],
])('%s is repaired on the device', async (fault) => {
  const { result, calls } = await run({ fault });
  expectTrue(result);
  expect(calls).toHaveLength(1);
});

test.each(['loop', 'passageLoop', 'truncate', 'stopEarly', 'skip', 'loseFirstLine', 'wrongScript'])(
  'after %s, only that stretch is asked for again',
  async (fault) => {
    const { result, calls } = await run({ fault, times: 1 });
    expectTrue(result);
    expect(calls).toHaveLength(2);
    expect(calls[1].audio.durationMs).toBeLessThan(SECONDS * 1000 * 0.85);
  },
);

test.each(['empty', 'malformed', 'prose', 'nothingHeard', 'romanised'])(
  'a reply that is %s is asked for again',
  async (fault) => {
    const { result, calls } = await run({ fault, times: 1 });
    expectTrue(result);
    expect(calls).toHaveLength(2);
  },
);

test.each(['blocked', 'safety', 'recitation', 'thoughtsOnly'])(
  'after %s, the audio is sent in halves',
  async (fault) => {
    const { result, calls } = await run({ fault, times: 1 });
    expectTrue(result);
    expect(calls).toHaveLength(3);
    expect(sum(calls.slice(1).map(({ audio }) => audio.words.length))).toBe(speech.words.length);
  },
);

test('a stretch that Google keeps refusing is named, and the rest is kept on time', async () => {
  const { result, calls } = await run({ fault: 'recitation', times: 1 }, { fault: 'recitation', after: 2 });
  const given = calls[1].audio.words;
  expect(textsOf(result.words)).toEqual(given);
  expect(compareWords(result.words, speech.words).onTime / given.length).toBeGreaterThan(0.85);
  expect(result.gaps).toHaveLength(1);
  expect(Math.abs(result.gaps[0].startMs - speech.words[given.length].startMs)).toBeLessThan(300);
});

test.each([
  ['safety', 'google.errors.refused', 5],
  ['recitation', 'google.errors.recitation', 5],
  ['empty', 'google.errors.emptyReply', 2],
  ['nothingHeard', 'transcription.errors.noSpeech', 2],
])('%s every time fails with its cause', async (fault, code, requests) => {
  const { result, calls } = await run({ fault });
  expect(result.code).toBe(code);
  expect(calls).toHaveLength(requests);
});

test('a model that always loops costs a bounded number of requests, and none of the loop is kept', async () => {
  const { result, calls } = await run({ fault: 'loop' });
  expect(calls.length).toBeLessThanOrEqual(5);
  const { added, found } = compareWords(result.words, speech.words);
  expect(added).toBe(0);
  expect(found).toBeGreaterThan(speech.words.length * 0.75);
});

test('Tamil gibberish never reaches the captions', async () => {
  const { result } = await run({ fault: 'wrongScript' });
  expect(textsOf(result.words).join(' ')).not.toMatch(/[\u0b80-\u0bff]/);
  expect(result.gaps).not.toEqual([]);
});
