import fc from 'fast-check';
import { captionsOf } from '@/captions/testing/captions';
import { cutsOf, shapeOf } from '../../../../tests/conformance/documents';
import { exportFingerprint, findGainDb, planExport, planPieces, planSound } from '.';

const VIDEO = { width: 1920, height: 1080, frameRate: 30000 / 1001, durationMs: 60_060, hasAudio: true };
const timesUs = Array.from({ length: 1800 }, (_, index) => Math.round((index * 1_001_000) / 30));
const FRAMES = { timesUs, keyTimesUs: timesUs.filter((_, index) => index % 30 === 0) };
const spoken = (texts = {}) =>
  captionsOf(
    ...Array.from({ length: 30 }, (_, at) => [[texts[at] ?? 'වචනය', at * 2000 + 100, at * 2000 + 1500]]),
  );

const planOf = (parts = {}, request = {}) =>
  planExport({ captions: { ...spoken(), ...parts }, video: VIDEO, ...request });
const fingerprintsOf = (plan) => planPieces(plan, FRAMES, 1).map(({ fingerprint }) => fingerprint);
const newPieces = (plan) =>
  fingerprintsOf(plan).filter((it) => !fingerprintsOf(planOf()).includes(it)).length;

const LOGO = { imageId: 'a', aspect: 1, corner: 'topLeft', size: 0.1, opacity: 1 };
const TITLE = {
  id: 't',
  text: 'Hi',
  preset: 'name',
  position: { x: 0.5, y: 0.2 },
  scale: 1,
  startMs: 0,
  endMs: 3000,
};

test.each([
  ['another word', { segments: spoken({ 13: 'ward' }).segments }, {}, 1],
  ['an emoji, which needs another font', { segments: spoken({ 13: '🔥' }).segments }, {}, 1],
  ['an early cut', { cuts: cutsOf([[1617, 1950]]) }, {}, 1],
  ['a title', { titles: [TITLE] }, {}, 1],
  ['even sound', { sound: { level: true } }, {}, 0],
  ['a logo', { logo: LOGO }, {}, 8],
  ['a shape', { shape: shapeOf('1:1') }, {}, 8],
  ['a smaller size', {}, { shrink: { shortSide: 720, bitsPerSecond: 2e6 } }, 8],
  ['a font that has gone', {}, { has: (id) => id !== 'inter' }, 8],
  ['another edition of a font', {}, { has: () => 'second' }, 8],
  ['another source', {}, { sourceId: 'other' }, 8],
])('%s puts an export out of date, and changes only the pieces that show it', (_, parts, request, count) => {
  expect(exportFingerprint(planOf(parts, request))).not.toBe(exportFingerprint(planOf()));
  expect(newPieces(planOf(parts, request))).toBe(count);
});

test('moving the crop of one stretch changes one piece', () => {
  const reframes = [{ startMs: 20_100, endMs: 21_500, centre: { x: 0.1, y: 0.5 } }];
  const [before, after] = [{}, { reframes }].map((more) => planOf({ shape: shapeOf('9:16', more) }));
  expect(fingerprintsOf(after).filter((it) => !fingerprintsOf(before).includes(it))).toHaveLength(1);
  expect(exportFingerprint(after)).not.toBe(exportFingerprint(before));
});

test('what does not show leaves an export up to date', () => {
  const cuts = cutsOf([[4000, 6000]]);
  const hidden = {
    cuts: cutsOf([
      [4000, 5000],
      [4500, 6000],
    ]),
    segments: spoken({ 2: 'cut' }).segments,
    sound: {},
  };
  expect(exportFingerprint(planOf(hidden))).toBe(exportFingerprint(planOf({ cuts })));
});

test('frames rise, keep their distance from the sound, and leave no caption out, whatever is cut or held', () => {
  const span = (longest) =>
    fc.tuple(fc.nat(60_000), fc.integer({ min: 1, max: longest })).map(([at, ms]) => [at, at + ms]);
  fc.assert(
    fc.property(
      fc.array(span(1500)),
      fc.array(span(9000), { maxLength: 4 }),
      fc.integer({ min: 1, max: 4 }),
      (cuts, held, lanes) => {
        const moves = (us) => !held.some(([from, to]) => us > from * 1000 && us < to * 1000);
        const source = { timesUs: timesUs.filter(moves), keyTimesUs: FRAMES.keyTimesUs.filter(moves) };
        const plan = planOf({ cuts: cutsOf(cuts) });
        const pieces = planPieces(plan, source, lanes);
        const frames = pieces.flatMap((piece) => piece.frames);
        const strays = frames.filter(({ outputUs, sourceUs }, index) => {
          const range = plan.ranges.findLast(({ outputMs }) => outputMs * 1000 <= outputUs);
          const aheadUs = sourceUs - outputUs - (range.startMs - range.outputMs) * 1000;
          const before = frames[index - 1] ?? { outputUs: -1, sourceUs: -1 };
          const isKept = sourceUs < range.endMs * 1000;
          return !(
            isKept &&
            aheadUs >= 0 &&
            aheadUs < 17_000 &&
            outputUs > before.outputUs &&
            sourceUs > before.sourceUs
          );
        });
        const late = plan.layers.segments.filter(
          ({ startMs, endMs }) =>
            endMs - startMs > 150 &&
            !frames.some(({ layerMs }) => layerMs >= startMs && layerMs <= startMs + 120),
        );
        expect([strays, late]).toEqual([[], []]);
        expect([0, ...pieces.map(({ endUs }) => endUs)]).toEqual([
          ...pieces.map(({ startUs }) => startUs),
          plan.durationMs * 1000,
        ]);
      },
    ),
    { numRuns: 60 },
  );
});

const AAC = { copyable: true, sampleRate: 48_000, channels: 2, bitsPerSecond: 256_000 };

test.each([
  ['untouched AAC is copied', planOf(), [AAC], { kind: 'copy', track: 0 }],
  ['a chosen track is copied', planOf({ sound: { track: 1 } }), [AAC, AAC], { kind: 'copy', track: 1 }],
  ['a track that is gone gives the mix', planOf({ sound: { track: 2 } }), [AAC, AAC], { tracks: [0, 1] }],
  ['cut sound is encoded', planOf({ cuts: cutsOf([[1, 900]]) }), [AAC], { bitsPerSecond: 192_000 }],
  [
    'a small export has small sound',
    planOf({}, { shrink: { shortSide: 480, bitsPerSecond: 8e5 } }),
    [AAC],
    { bitsPerSecond: 128_000 },
  ],
  ['captions alone have none', planOf({}, { overlay: 'green' }), [AAC], { kind: 'none' }],
])('%s', (_, plan, tracks, sound) => expect(planSound(plan, tracks)).toMatchObject(sound));

test('the gain makes up for what the limiter takes, and leaves silence alone', async () => {
  const limited = async (gainDb) => -34 + Math.min(gainDb, 12 + (gainDb - 12) * 0.6);
  expect(await limited(await findGainDb(limited))).toBeCloseTo(-14, 0);
  expect(await findGainDb(async () => -70)).toBe(0);
});
