import { ANIMATION_IDS } from '@/captions/animations';
import { newTitle, TITLE_PRESET_IDS } from '@/captions/branding';
import { lookOf } from '@/captions/model';
import { stacked } from '@/captions/secondLine';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { boxInShares, captionBox, centreOf, moved, overlaps } from './geometry';
import { captionWindow, stillWindow } from './previewWindow';
import { planSprites } from './sprites';
import { drawStills } from './stills';
import { caption, differing, inkOf, lookWith, paint, PORTRAIT, preview } from './testing/pictures';
import { drawCaption } from './draw';

const LANDSCAPE = { width: 960, height: 540 };
const LONG = 'ඇයි ශ්‍රී ලංකාවේ ක්‍රීඩා 3ක් මෙච්චර පුදුම විදිහට popular වෙලා තියෙන්නේ?';
const SECONDS = [
  'Why are three sports so amazingly popular in Sri Lanka, of all places?',
  'இலங்கையில் மூன்று விளையாட்டுகள் ஏன் இவ்வளவு பிரபலமாக உள்ளன?',
];

let renderer;
beforeAll(async () => (renderer = await loadNodeRenderer()));

const layersWith = (look, segments, lines = [], titles = []) => ({
  ...stacked(look, segments, lines),
  segments,
  titles,
  logo: null,
});
const arranged = (layers, segment, frame = PORTRAIT) =>
  renderer.arrange(segment, lookOf(layers, segment), frame);
const reachOf = (...args) => moved(arranged(...args).reach, centreOf(arranged(...args)));

/** What the editor's overlay draws. */
const shown = (window, timeMs, rect) =>
  paint(renderer, atOrigin(rect), (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    for (const { segment, look, frame } of window.requests.slice(0, window.showing)) {
      drawCaption(renderer.Skia, canvas, renderer.layout(segment, look, frame), timeMs);
    }
  });
const atOrigin = (rect) => ({ width: rect.width, height: rect.height });

describe('a second line', () => {
  test.each(STYLE_PRESETS)('keeps under $id in every animation and place, inside the frame', ({ id }) => {
    const faults = [];
    for (const animation of [null, ...ANIMATION_IDS]) {
      for (const frame of [PORTRAIT, LANDSCAPE]) {
        for (const [at, y] of [0, 0.72, 1].entries()) {
          const look = lookWith(id, { animation }, { position: { x: 0.5, y } });
          const layers = layersWith(look, [caption(LONG)], [caption(SECONDS[at % 2])]);
          const [main, second] = [...layers.segments, ...layers.second].map((each) =>
            reachOf(layers, each, frame),
          );
          if (main.y + main.height > second.y) faults.push(['collides', animation, frame.width, y]);
          if (main.y < 0 || second.y + second.height > frame.height)
            faults.push(['leaves', animation, frame.width, y]);
        }
      }
    }
    expect(faults).toEqual([]);
  });

  test('stays still while the pages above it change, and is exported as previewed', () => {
    const pages = [caption('එක'), caption(LONG, 1020)];
    const layers = layersWith(lookWith('comic', { animation: 'bounce' }), pages, [caption(SECONDS[0])]);
    const plan = planSprites(renderer, layers, PORTRAIT);
    const seam = (arranged(layers, pages[0]).seam - plan.rect.y) * plan.rect.width * 4;
    const under = [100, 1100, 1500, 2300].map((timeMs) => {
      const pixels = plan.render(timeMs);
      expect(
        differing({ pixels }, shown(captionWindow(layers, PORTRAIT, timeMs), timeMs, plan.rect), 64),
      ).toBeLessThan(5);
      return { pixels: pixels.slice(seam), width: plan.rect.width };
    });
    expect(inkOf(under[0]).count).toBeGreaterThan(1000);
    expect(under.map((each) => differing(each, under[0], 8))).toEqual([0, 0, 0, 0]);
    plan.dispose();
  });

  test('goes along with a caption that has a place of its own', () => {
    const own = { ...caption('up here', 1020), look: { position: { x: 0.5, y: 0.2 } } };
    const layers = layersWith(lookWith('classic'), [caption('down'), own], [caption(SECONDS[0])]);
    expect(layers.second.map(({ startMs, look }) => [startMs, look.position.y])).toEqual([
      [0, 0.72],
      [own.startMs, 0.2],
      [own.endMs, 0.72],
    ]);
  });

  test('is dragged with its caption, by the position that is stored', () => {
    const layers = layersWith(lookWith('classic'), [caption(LONG)], [caption('Why?')]);
    const box = captionBox([...layers.second, ...layers.segments].map((each) => arranged(layers, each)));
    expect(box.y + box.height / 2).toBeCloseTo(0.72, 2);
  });
});

describe('titles', () => {
  const titled = (text, presets = TITLE_PRESET_IDS) =>
    layersWith(
      lookWith('classic'),
      [caption('අලුත් phone එක')],
      [],
      presets.map((preset) => newTitle({ preset, text }, 9000)),
    );

  test('are each a small still that is the preview’s picture, clear of the others and the captions', () => {
    const layers = titled('Rs. 2,500 අද');
    const stills = drawStills(renderer, layers, PORTRAIT);
    const window = stillWindow(layers, PORTRAIT, 0);
    const inks = stills.map(({ rect, pixels }, at) => {
      const alone = { requests: [window.requests[at]], showing: 1 };
      expect(differing({ pixels }, shown(alone, 0, rect), 64)).toBeLessThan(5);
      expect(rect.width * rect.height).toBeLessThan(0.1 * PORTRAIT.width * PORTRAIT.height);
      const { left, top, right, bottom } = inkOf({ ...atOrigin(rect), pixels });
      return { x: rect.x + left, y: rect.y + top, width: right - left, height: bottom - top };
    });
    const all = [...inks, reachOf(layers, layers.segments[0])];
    expect(all.filter((one, at) => all.slice(0, at).some((other) => overlaps(one, other)))).toEqual([]);
    expect([window.steady, stillWindow(layers, PORTRAIT, 3000).showing]).toEqual([
      { startMs: 0, endMs: 3000 },
      0,
    ]);
  });

  test.each([PORTRAIT, LANDSCAPE])(
    'stay inside a $width×$height frame at their longest and largest',
    (frame) => {
      for (const text of [LONG.repeat(3), 'W'.repeat(200), 'a\n'.repeat(100), 'Rs. 12,500,000/=']) {
        const layers = titled(text);
        const titles = layers.titles.map((title) => ({ ...title, scale: 3, position: { x: 1, y: 0 } }));
        for (const { segment } of stillWindow({ ...layers, titles }, frame, 0).requests) {
          const { x, y, width, height } = boxInShares(arranged(layers, segment, frame));
          expect([Math.min(x, y) >= 0, Math.max(x + width, y + height) <= 1]).toEqual([true, true]);
        }
      }
    },
  );

  test('draw markup as the text that it is, and nothing for blank text', () => {
    const layers = titled("<b>{\\an8}%{pts}'</b>", ['headline']);
    const [{ segment }] = stillWindow(layers, PORTRAIT, 0).requests;
    expect(arranged(layers, segment).words.map(({ text }) => text)).toEqual(["<b>{\\an8}%{pts}'</b>"]);
    expect(drawStills(renderer, titled(' \n '), PORTRAIT)).toEqual([]);
  });
});

describe('emphasis', () => {
  const withEmphasis = (emphasis) => {
    const segment = caption('so very good');
    return { ...segment, words: segment.words.map((word, at) => (at === 1 ? { ...word, emphasis } : word)) };
  };

  test('a coloured word has exactly its colour, also while it is spoken', () => {
    for (const timeMs of [0, 500]) {
      const picture = preview(renderer, withEmphasis({ color: '#102080' }), lookWith('classic'), timeMs);
      expect(inkOf(picture, (...rgba) => `${rgba}` === '16,32,128,255').count).toBeGreaterThan(200);
    }
  });

  test('a word is enlarged, or followed by its emoji', () => {
    const { words } = renderer.arrange(
      withEmphasis({ large: true, emoji: '🔥' }),
      lookWith('classic'),
      PORTRAIT,
    );
    expect([words[1].text, words[1].em / words[0].em]).toEqual(['very\u00A0🔥', expect.closeTo(1.45)]);
  });

  test('a stacked style gives its key word a line of its own, at twice the size', () => {
    const { words } = renderer.arrange(caption('it is magic for me'), lookWith('keywords'), PORTRAIT);
    expect(words.map(({ line }) => line)).toEqual([0, 0, 1, 2, 2]);
    expect(words[2].em / words[0].em).toBeGreaterThan(2);
  });
});

test.each(['pop', 'rise'])('%s keeps the words that have appeared in the centre', (animation) => {
  for (const timeMs of [400, 650, 1300]) {
    const { left, right } = inkOf(
      preview(renderer, caption('one more word'), lookWith('classic', { animation }), timeMs),
    );
    expect(Math.abs((left + right) / 2 - PORTRAIT.width / 2)).toBeLessThan(3);
  }
});

test('a gradient runs down the letters, and line spacing moves the lines apart', () => {
  const look = lookWith('classic', { color: '#FF0000', gradient: '#0000FF', highlight: null });
  const picture = preview(renderer, caption('HELLO'), look, 0);
  expect(inkOf(picture, (red) => red > 200).bottom).toBeLessThan(
    inkOf(picture, (_r, _g, blue) => blue > 200).top,
  );
  const pitch = (lineSpacing) => {
    const { words } = renderer.arrange(caption(SECONDS[0]), lookWith('subtitle', { lineSpacing }), LANDSCAPE);
    return words.at(-1).y - words[0].y;
  };
  expect(pitch(1.5) / pitch(1)).toBeCloseTo(1.5);
});

test('a fitted box keeps within the width that it is given', () => {
  const look = lookWith('paper', {}, { box: { mode: 'fit', maxWidth: 0.6 } });
  expect(renderer.arrange(caption(LONG), look, PORTRAIT).box.width).toBeLessThanOrEqual(
    0.6 * PORTRAIT.width + 0.01,
  );
});
