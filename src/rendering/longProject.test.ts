import { layersOf } from '@/captions/layers';
import { hourOfCaptions } from '@/captions/testing/captions';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { createLayoutCache } from './layoutCache';
import { captionWindow } from './previewWindow';
import { measureCaptions, planSprites } from './sprites';
import { caption, lookWith, PORTRAIT } from './testing/pictures';

let renderer;
beforeAll(async () => (renderer = await loadNodeRenderer()));

const captions = layersOf(hourOfCaptions(600));
const living = (layouts) => layouts.filter(({ faces }) => !faces[0].resting.front.ref.isDeleted()).length;
const picturesOf = (layouts) => [
  ...new Set(layouts.flatMap(({ pictures }) => pictures.map(([, picture]) => picture))),
];
function watched() {
  const made = [];
  return { made, spy: { ...renderer, layout: (...args) => made[made.push(renderer.layout(...args)) - 1] } };
}

it('measuring lets timers run, can be cancelled, and finds the same rectangle', async () => {
  const hour = layersOf(hourOfCaptions());
  const stop = new AbortController();
  setTimeout(() => stop.abort(), 0);
  await expect(measureCaptions(renderer, hour, PORTRAIT, stop.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });

  const reaches = await measureCaptions(renderer, captions, PORTRAIT);
  const plans = [
    planSprites(renderer, captions, PORTRAIT, reaches),
    planSprites(renderer, captions, PORTRAIT),
  ];
  expect(plans[0].rect).toEqual(plans[1].rect);
  plans.forEach((plan) => plan.dispose());
});

it('an export holds one layout at a time', () => {
  const { made, spy } = watched();
  const plan = planSprites(spy, captions, PORTRAIT);
  for (const { startMs } of captions.segments) plan.render(startMs);
  expect([made.length, living(made)]).toEqual([captions.segments.length, 1]);
  plan.dispose();
  expect(living(made)).toBe(0);
});

it('the preview lays out each caption once, before it shows, and frees it afterwards', () => {
  const { made, spy } = watched();
  const cache = createLayoutCache();
  for (let timeMs = 0; timeMs < Infinity;) {
    const { requests, steady } = captionWindow(captions, PORTRAIT, timeMs);
    const before = made.length;
    const { layouts, retired } = cache.keep(spy, requests);
    retired.forEach((picture) => picture.dispose());
    if (timeMs > 0) expect(made.slice(before)).not.toContain(layouts[0]);
    expect(layouts.length).toBeLessThanOrEqual(3);
    expect(picturesOf(made).filter((picture) => !picture.ref.isDeleted()).length).toBe(
      picturesOf(layouts).length,
    );
    timeMs = steady.endMs;
  }
  expect([made.length, living(made)]).toEqual([captions.segments.length, 0]);
});

test('an edit records only the pictures that it changes', () => {
  const cache = createLayoutCache();
  const segment = caption('ශ්‍රී ලංකා today');
  const retiredBy = (changed, style = {}) =>
    cache.keep(renderer, [{ segment: changed, look: lookWith('classic', style), frame: PORTRAIT }]).retired;
  retiredBy(segment);
  const [first, ...rest] = segment.words;
  expect(retiredBy({ ...segment, words: [{ ...first, endMs: first.endMs - 20 }, ...rest] })).toHaveLength(0);
  expect(retiredBy(segment, { color: '#FF0000' })).toHaveLength(3);
  cache.clear().forEach((picture) => picture.dispose());
});
