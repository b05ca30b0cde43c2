import { ANIMATION_IDS } from '@/captions/animations';
import { lookOf } from '@/captions/model';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { splitUnits } from '@/captions/units';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { createSkiaRaster } from './skiaRaster';
import { planSprites } from './sprites';
import { caption, differing, inkOf, lookWith, PORTRAIT, preview } from './testing/pictures';

const TEXT = 'Why 3 ක්‍රීඩා ද්‍රෝහී wonderful දෙකක් 🔥?';
const STYLE_IDS = STYLE_PRESETS.map(({ id }) => id);

let renderer;
beforeAll(async () => (renderer = await loadNodeRenderer()));

const captionsWith = (look, segments = [caption(TEXT), caption('ශ්‍රී ලංකා', 4000)]) => ({
  look,
  segments,
  second: [],
});

/** The times at which a sprite, repainted bit by bit, is not the preview's picture. */
function mismatches(captions, times, exporter = renderer) {
  const plan = planSprites(exporter, captions, PORTRAIT);
  const wrong = times.filter((timeMs) => {
    const sprite = { ...plan.rect, pixels: plan.render(timeMs) };
    const segment = captions.segments.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    if (!segment) return inkOf(sprite).count > 0;
    const expected = preview(renderer, segment, lookOf(captions, segment), timeMs, { rect: plan.rect });
    // Skia smooths a curve a little differently, in a pixel or two, where a clip cuts it.
    return inkOf(sprite).count === 0 || differing(sprite, expected, 64) > 4;
  });
  plan.dispose();
  return wrong;
}

const TIMES = [0, 60, 430, 500, 670, 720, 790, 900, 1370, 1450, 2210, 2300, 3300, 3900, 4000, 4450, 700];

it.each(STYLE_IDS)("%s exports the preview's picture", (id) => {
  expect(mismatches(captionsWith(lookWith(id)), [0, 700, 1400, 3900, 4000])).toEqual([]);
});

it.each(ANIMATION_IDS)("%s exports the preview's picture at every moment, over any backing", (animation) => {
  expect(mismatches(captionsWith(lookWith('pill', { animation, smart: 'questions' })), TIMES)).toEqual([]);
  expect(mismatches(captionsWith(lookWith('pace', { animation })), TIMES)).toEqual([]);
});

it("gives the same sprites from the phone's raster", () => {
  const phone = { ...renderer, createRaster: (size) => createSkiaRaster(renderer.Skia, size) };
  expect(mismatches(captionsWith(lookWith('classic', { animation: 'pop' })), TIMES, phone)).toEqual([]);
});

it('leaves nothing behind a tower of accents', () => {
  const tower = caption(`a b o${'\u0301\u0308'.repeat(30)} c`);
  expect(mismatches(captionsWith(lookWith('subtitle', { animation: 'bounce' }), [tower]), TIMES)).toEqual([]);
});

it.each(ANIMATION_IDS)("%s stays inside the sprite's rectangle", (animation) => {
  const captions = captionsWith(lookWith('neon', { animation, smart: 'loudness' }));
  const plan = planSprites(renderer, captions, PORTRAIT);
  for (const timeMs of [0, 100, 660, 700, 770, 800, 2200, 2310]) {
    const whole = preview(renderer, captions.segments[0], captions.look, timeMs);
    const cropped = preview(renderer, captions.segments[0], captions.look, timeMs, { rect: plan.rect });
    expect(inkOf(cropped).count / inkOf(whole).count).toBeCloseTo(1, 3);
  }
  expect(Object.values(plan.rect).map((value) => value % 2)).toEqual([0, 0, 0, 0]);
  expect(plan.rect.height).toBeLessThan(0.3 * PORTRAIT.height);
  plan.dispose();
});

it.each([null, ...ANIMATION_IDS])(
  'with %s, equal keys are equal pixels and no change is missed',
  (animation) => {
    const plan = planSprites(renderer, captionsWith(lookWith('classic', { animation })), PORTRAIT);
    let repeats = 0;
    for (let timeMs = 1; timeMs < 5400; timeMs++) {
      const same = plan.keyAt(timeMs) === plan.keyAt(timeMs - 1);
      if (!same) expect(plan.nextChangeMs(timeMs - 1)).toBe(timeMs);
      if (timeMs % 70 !== 0 || plan.keyAt(timeMs) !== plan.keyAt(timeMs - 30)) continue;
      plan.render(timeMs - 30);
      plan.render(timeMs);
      expect(plan.changed()).toEqual([]);
      repeats++;
    }
    expect(repeats).toBeGreaterThan(10);
    expect([plan.keyAt(3900), plan.nextChangeMs(3900), plan.nextChangeMs(9000)]).toEqual([
      null,
      4000,
      Infinity,
    ]);
    plan.dispose();
  },
);

it('draws every style and every animation differently from the others', () => {
  const alike = (looks, times) => {
    const films = looks.map((look) =>
      times.map((timeMs) =>
        preview(renderer, caption(TEXT), look, timeMs, { rect: { x: 0, y: 590, width: 540, height: 200 } }),
      ),
    );
    return films.flatMap((film, a) =>
      films
        .slice(0, a)
        .flatMap((other, b) =>
          film.some((shot, at) => differing(shot, other[at], 64) > 500) ? [] : [[a, b]],
        ),
    );
  };
  expect(
    alike(
      STYLE_IDS.map((id) => lookWith(id)),
      [700],
    ),
  ).toEqual([]);
  expect(
    alike(
      [null, ...ANIMATION_IDS].map((animation) => lookWith('classic', { animation })),
      [700, 780],
    ),
  ).toEqual([]);
});

it('marks the word being spoken, in exactly the highlight colour', () => {
  const look = lookWith('classic', { highlight: '#12AB34' });
  const lit = (timeMs) =>
    inkOf(
      preview(renderer, caption('one two three'), look, timeMs),
      (...rgba) => `${rgba}` === '18,171,52,255',
    );
  expect(lit(419).right).toBeLessThan(lit(420).left);
  expect(lit(659).right).toBeLessThan(lit(660).left);
  expect(lit(660).count).toBeGreaterThan(100);
});

it('types a whole unit at a time', () => {
  const word = 'ප්‍රේක්‍ෂක';
  const plan = planSprites(
    renderer,
    captionsWith(lookWith('classic', { animation: 'typewriter' }), [caption(word)]),
    PORTRAIT,
  );
  const keys = new Set(Array.from({ length: 1000 }, (_, timeMs) => plan.keyAt(timeMs)));
  expect(keys.size).toBe(splitUnits(word).length);
  plan.dispose();
});

it('gives one caption its own style and place', () => {
  const own = { ...caption('top', 4000), look: lookWith('paper', {}, { position: { x: 0.3, y: 0.1 } }) };
  const captions = captionsWith(lookWith('classic'), [caption('bottom'), own]);
  expect(mismatches(captions, [0, 4000, 0])).toEqual([]);
  const plan = planSprites(renderer, captions, PORTRAIT);
  const { top, bottom } = inkOf({ ...plan.rect, pixels: plan.render(4000) });
  expect(Math.abs(plan.rect.y + (top + bottom) / 2 - 96)).toBeLessThanOrEqual(1);
  plan.dispose();
});

it('plans a blank sprite for no captions', () => {
  const plan = planSprites(renderer, captionsWith(lookWith('classic'), []), PORTRAIT);
  expect([plan.keyAt(0), [...plan.render(0)]]).toEqual([null, Array(16).fill(0)]);
  plan.dispose();
});
