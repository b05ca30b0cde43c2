import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { GoogleError } from '@/api/google/errors';
import { readFailure } from '@/api/google/readFailure';
import { readReply } from '@/api/google/readReply';
import { formatClock, parseClock } from '@/captions/clock';
import { captionsSchema } from '@/captions/model';
import { captionsOf } from '@/captions/testing/captions';
import { holdsEveryBox, readEditList } from '@/services/media/web/reading/mp4Boxes';
import { draftSchema } from '@/services/scripts/model';
import { readDraft } from '@/services/scripts/writing/reply';
import { decodeStored, encodeStored } from '@/services/storage/format';
import { readTranscript, replySchema } from '@/services/transcription/replies/reply';
import { readTimes, repairTimes } from '@/services/transcription/replies/times';
import { readSpeech, readWav, writeWav } from '@/services/voiceover/wav';
import { AppError } from '@/utils/errors';
import { makeVideo } from './support/videos';

// Subtitle files, fonts and SVG are fuzzed beside their readers.

const RUNS = { numRuns: 500 };

const junk = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 3 }),
  fc.constantFrom(...'{}[]":,\\.*()-', '```', 'null', '1e999', '99999999999', '[[', 'ms', 'ශ්‍රී', '\n'),
);

/** A good text with a few stretches replaced by junk. */
const spoilt = (whole) =>
  fc
    .array(fc.tuple(fc.nat(whole.length), fc.nat(6), junk), { minLength: 1, maxLength: 4 })
    .map((changes) =>
      changes.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), whole),
    );

/** A good file with a few of its first bytes changed, and sometimes cut short. */
const spoiltBytes = (whole, reach) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(reach), fc.constantFrom(0, 1, 8, 9, 127, 255))),
      fc.option(fc.nat(reach), { freq: 2 }),
    )
    .map(([changes, length]) => {
      const bytes = Uint8Array.from(whole);
      for (const [at, value] of changes) bytes[at] = value;
      return bytes.slice(0, length ?? undefined);
    });

/** A good JSON value with one of its parts replaced by any other. */
function spoiltValue(whole) {
  const paths = (value) => [
    [],
    ...(typeof value === 'object' ? Object.keys(value) : []).flatMap((key) =>
      paths(value[key]).map((path) => [key, ...path]),
    ),
  ];
  const replace = (value, [key, ...deeper], put) =>
    key === undefined
      ? put
      : Object.assign(structuredClone(value), { [key]: replace(value[key], deeper, put) });
  return fc
    .tuple(fc.constantFrom(...paths(whole)), fc.oneof(fc.jsonValue(), junk))
    .map(([path, put]) => replace(whole, path, put));
}

/** Each input is either refused with a cause, or read into something that passes the check. Both must happen. */
async function expectReadOrRefused(inputs, read, check) {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      let value;
      try {
        value = await read(input);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        return void outcomes.add('refused');
      }
      check(value);
      outcomes.add('read');
    }),
    RUNS,
  );
  expect([...outcomes].sort()).toEqual(['read', 'refused']);
}

test('a stored document', () => {
  const format = { schema: captionsSchema };
  const whole = encodeStored(
    format,
    captionsOf([
      ['ශ්‍රී', 0, 400],
      ['phone', 400, 900],
    ]),
  );
  return expectReadOrRefused(spoilt(whole), (text) => decodeStored(format, text), captionsSchema.parse);
});

test('a typed time', () => {
  fc.assert(
    fc.property(spoilt('1:02.500'), (text) => {
      const timeMs = parseClock(text);
      return (
        timeMs === null || (Number.isInteger(timeMs) && timeMs >= 0 && !formatClock(timeMs).includes('NaN'))
      );
    }),
    RUNS,
  );
});

test("Google's reply", () => {
  const body = {
    candidates: [{ finishReason: 'STOP', content: { parts: [{ text: 'a' }, { text: 'b', thought: true }] } }],
  };
  return expectReadOrRefused(spoiltValue(body), readReply, ({ text }) => expect(typeof text).toBe('string'));
});

test("Google's failure", () => {
  const details = [
    { reason: 'API_KEY_INVALID' },
    { retryDelay: '31s' },
    { violations: [{ quotaId: 'PerMinute' }] },
  ];
  const body = { error: { message: 'Quota exceeded', status: 'RESOURCE_EXHAUSTED', details } };
  const delays = spoilt('31s').map((retryDelay) => ({ error: { ...body.error, details: [{ retryDelay }] } }));
  fc.assert(
    fc.property(
      fc.constantFrom(400, 403, 429, 429, 500),
      fc.oneof(spoiltValue(body), delays),
      (status, value) => {
        const error = readFailure(status, value, 0);
        expect(error).toBeInstanceOf(GoogleError);
        // The queue stores this time and waits for it.
        expect(error.retryAtMs ?? 0).toBeLessThanOrEqual(25 * 3_600_000);
      },
    ),
    RUNS,
  );
});

test('a transcript and its times', () => {
  const whole = JSON.stringify([
    { text: 'ආයුබෝවන් phone', start: '00:00.5', end: '00:02.1' },
    { text: 'හොඳයි', start: '2s500ms', end: 4.5 },
    { text: 'bye', start: '00:00:05', end: '00:07,250' },
  ]);
  fc.assert(
    fc.property(spoilt(whole), (text) => {
      const { lines } = replySchema.parse(readTranscript({ text, parts: [], finishReason: 'STOP' }));
      const phrases = repairTimes(readTimes(lines, 8000), 8000);
      expect(phrases.map((phrase) => phrase.text)).toEqual(lines.map((line) => line.text));
      const times = [0, ...phrases.flatMap(({ startMs, endMs }) => [startMs, endMs]), 8000];
      expect(times.every((time, i) => time >= (times[i - 1] ?? 0))).toBe(true);
    }),
    RUNS,
  );
});

test('a script', () => {
  const part = (spoken) => ({ spoken, shot: '**Close-up**' });
  const whole = JSON.stringify({
    hooks: [part('Host: (smiles) රු. 2,500 යි!'), 'Hungry?'],
    beats: [part('[0:05] Call [[phone number]] *now*.')],
    ending: part('Follow කරන්න.'),
    title: '# Rice',
    hashtags: ['#rice'],
  });
  const tools = { given: 'rice (5:55) - 3*4', newId: () => 'id' };
  const read = (text) => readDraft(text, { language: 'mixed', seconds: 30 }, tools);
  return expectReadOrRefused(spoilt(whole), read, draftSchema.parse);
});

test("a voiceover's WAV", () => {
  const whole = writeWav([{ sampleRate: 24_000, pcm: new Uint8Array(64).fill(7) }]);
  return expectReadOrRefused(
    spoiltBytes(whole, 50),
    (bytes) => readSpeech(bytes, 'audio/wav'),
    (sound) => expect(readWav(writeWav([sound]))).toEqual(sound),
  );
});

test("an MP4's boxes", async () => {
  const whole = readFileSync(
    makeVideo({ width: 16, height: 16, seconds: 0.2, args: ['-movflags', 'faststart'] }),
  );
  expect((await readEditList(new Blob([whole]), 1)).end).toBeCloseTo(0.2);
  await fc.assert(
    fc.asyncProperty(spoiltBytes(whole, whole.indexOf('minf')), async (bytes) => {
      const blob = new Blob([bytes]);
      expect(typeof (await holdsEveryBox(blob))).toBe('boolean');
      expect((await readEditList(blob, 1))?.end ?? 0).toBeLessThan(Infinity);
    }),
    RUNS,
  );
});
