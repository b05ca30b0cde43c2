import { newTitle } from '@/captions/branding';
import { layersOf } from '@/captions/layers';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { caption, differing, lookWith, preview } from './testing/pictures';
import { findUndrawable } from './undrawable';

const captionsOf = (...texts) => ({
  look: lookWith('impact'),
  wordsPerCaption: null,
  segments: texts.map((text, index) => caption(text, index * 9000)),
});

async function undrawable(captions) {
  const found = findUndrawable(await loadNodeRenderer(captions), layersOf(captions));
  return found.map(({ startMs, characters }) => [startMs, ...characters]);
}

test('draws notes, stars, shapes and brackets, each as itself', async () => {
  const symbols = [...'♪♫♬♩★☆►◄●✔♡『』【】░═₨'];
  const captions = captionsOf(...symbols, 'வணக்கம் 👍🏽 café අැය');
  expect(await undrawable(captions)).toEqual([]);
  const renderer = await loadNodeRenderer(captions);
  const rect = { x: 220, y: 640, width: 100, height: 100 };
  const pictures = [...symbols, '日'].map((symbol) =>
    preview(renderer, caption(symbol), captions.look, 0, { rect }),
  );
  expect(pictures.filter((one, at) => pictures.slice(0, at).some((other) => !differing(one, other)))).toEqual(
    [],
  );
});

test('names the captions and titles that would show boxes or dotted circles', async () => {
  const titles = [newTitle({ text: 'hello 你好', startMs: 100 }, 60_000)];
  expect(await undrawable({ ...captionsOf('fine', 'say سلام', 'ෙකා'), titles })).toEqual([
    [100, '你好'],
    [9000, 'سلام'],
    [18_000, 'ෙ'],
  ]);
});
