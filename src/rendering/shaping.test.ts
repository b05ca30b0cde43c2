import { createHash } from 'node:crypto';
import { BUNDLED_FONTS, tamilFontBeside } from '@/captions/styles/fonts';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { fontsNeededBy } from './fontNeeds';
import { caption, differing, inkOf, lookWith, PORTRAIT, preview } from './testing/pictures';
import { shapingFaults, SINHALA_FONT_IDS } from './testing/shaping';

const WORDS = [
  'ශ්‍රී',
  'ක්‍රෝධය',
  'සෞඛ්‍යය',
  'කෞතුකාගාරය',
  'දූෂණය',
  'ඖෂධ',
  'ප්‍රේක්ෂක',
  'ළූණු',
  'ඓතිහාසික',
  'කෝපි',
  'ව්‍යේ',
];
const BARE = { outline: null, shadow: undefined, highlight: null };

let renderer;
beforeAll(async () => (renderer = await loadNodeRenderer()));

const widthOf = (text, style = {}) => {
  const [word] = renderer.arrange(caption(text), lookWith('classic', style), PORTRAIT).words;
  return word.width / word.em;
};

it('bundles at least five families for each script', () => {
  expect(SINHALA_FONT_IDS.length).toBeGreaterThanOrEqual(5);
  expect(BUNDLED_FONTS.length - SINHALA_FONT_IDS.length).toBeGreaterThanOrEqual(5);
});

it.each(SINHALA_FONT_IDS)('%s draws hard words as HarfBuzz does, with no sign clipped', async (fontId) => {
  expect(await shapingFaults(fontId, WORDS)).toEqual([]);
});

it.each(['poppins', 'anton', 'fredoka', 'courier-prime'])(
  'draws Tamil beside %s as HarfBuzz does',
  async (beside) => {
    const words = ['யாழ்ப்பாணம்', 'கொழும்பு', 'ஸ்ரீ', 'வணக்கம்', 'ஜூன்'];
    expect(await shapingFaults(tamilFontBeside(beside), words, { beside })).toEqual([]);
  },
);

it('loads a Tamil font only for captions that need it', () => {
  const needs = (text) => fontsNeededBy({ look: lookWith('classic'), segments: [caption(text)] });
  expect(needs('යාපනය யாழ்ப்பாணம்')).toContain('noto-sans-tamil');
  expect(needs('යාපනය Jaffna')).not.toContain('noto-sans-tamil');
});

it('would notice a lost joiner or a wrong vowel sign', async () => {
  expect(await shapingFaults('yaldevi', ['ශ්‍රී', 'දූෂණය'], { drawn: ['ශ්රී', 'දුෂණය'] })).toEqual(
    expect.arrayContaining(['ශ්‍රී: differs from HarfBuzz', 'දූෂණය: differs from HarfBuzz']),
  );
});

it.each(['👨‍👩‍👧', '👩🏽‍💻', '🇱🇰', '❤️', '❤️‍🔥', '🏃‍♀️', '1️⃣'])(
  'draws %s as one picture between Sinhala and English',
  (emoji) => {
    expect(widthOf(`ශ්‍රී${emoji}ok`) - widthOf('ශ්‍රීok')).toBeCloseTo(widthOf('😀'), 1);
    const picture = preview(renderer, caption(emoji), lookWith('classic', BARE), 0);
    const colourful = inkOf(
      picture,
      (r, g, b, alpha) => alpha > 200 && Math.max(r, g, b) - Math.min(r, g, b) > 60,
    );
    expect(colourful.count).toBeGreaterThan(50);
  },
);

it('draws an emoji once, with no outline or shadow copy', () => {
  const edges = (look) => {
    const { left, right, top, bottom } = inkOf(preview(renderer, caption('🔥'), look, 0));
    return [right - left, bottom - top];
  };
  expect(edges(lookWith('comic'))).toEqual(edges(lookWith('comic', BARE)));
});

it('gives each script of one word its own font', () => {
  const fonts = { sinhalaFontId: 'abhaya-libre', englishFontId: 'anton' };
  expect(widthOf('videoඑක', fonts)).toBeCloseTo(widthOf('video', fonts) + widthOf('එක', fonts), 1);
  expect(widthOf('video', fonts)).toBe(widthOf('video', { ...fonts, sinhalaFontId: 'yaldevi' }));
  expect(widthOf('එක', fonts)).toBe(widthOf('එක', { ...fonts, englishFontId: 'bangers' }));
});

it('takes letters that a font lacks from the fallback', () => {
  expect(widthOf('Привет', { englishFontId: 'bangers' })).toBe(widthOf('Привет', { englishFontId: 'inter' }));
});

it.each(BUNDLED_FONTS.filter(({ script }) => script === 'latin'))(
  '$id clips no tall or deep letter',
  async ({ id }) => {
    expect(await shapingFaults(id, ['jÅgQy', '(Éf)'])).toEqual([]);
  },
);

it('draws every bundled font differently, and a missing one as the fallback', () => {
  const drawn = (style) => preview(renderer, caption('Hello ලංකා'), lookWith('classic', style), 0);
  const pictures = BUNDLED_FONTS.map(({ id, script }) => {
    const other = { sinhalaFontId: 'yaldevi', englishFontId: 'anton' };
    const { pixels } = drawn({ ...other, [script === 'latin' ? 'englishFontId' : 'sinhalaFontId']: id });
    return script + createHash('md5').update(pixels).digest('hex');
  });
  expect(new Set(pictures).size).toBe(BUNDLED_FONTS.length);
  const fallback = drawn({ sinhalaFontId: 'noto-sans-sinhala', englishFontId: 'inter' });
  expect(differing(drawn({ sinhalaFontId: 'gone', englishFontId: 'gone' }), fallback)).toBe(0);
});
