import fc from 'fast-check';
import { en } from '@/locales/en';
import { ANIMATION_IDS, animationOf } from '../animations';
import { captionsOf } from '../testing/captions';
import { readsOn } from './colours';
import { emphasesOf as emphasesIn } from './emphasis';
import { bundledFont } from './fonts';
import { paletteOf, restingInk, spokenInk } from './inks';
import { DEFAULT_LOOK, STYLE_PRESETS } from './presets';
import { isProStyle, usesPro, withoutPro } from './pro';
import { sampleFor, sampleSegment } from './samples';
import { captionStyleSchema } from './schema';
import { SMART_IDS } from './smart';

const emphasesOf = (smart, words) => emphasesIn({ words }, { smart });
const presetOf = (id) => STYLE_PRESETS.find((style) => style.id === id);

describe('presets', () => {
  it('are eight free and six smart styles, with ten animations, all named', () => {
    expect(STYLE_PRESETS.filter((style) => !isProStyle(style))).toHaveLength(8);
    expect(STYLE_PRESETS.filter(isProStyle).map(({ smart }) => smart)).toEqual(SMART_IDS);
    expect([SMART_IDS.length, ANIMATION_IDS.length]).toEqual([6, 10]);
    expect(Object.keys(en.styles.presets)).toEqual(STYLE_PRESETS.map(({ id }) => id));
    expect(Object.keys(en.styles.animations)).toEqual(ANIMATION_IDS);
  });

  it.each(STYLE_PRESETS)('$id can be stored, and reads on any footage in any animation', (style) => {
    expect(captionStyleSchema.parse(style)).toEqual(style);
    expect([style.sinhalaFontId, style.englishFontId].map((id) => bundledFont(id).script)).toEqual([
      'sinhala',
      'latin',
    ]);
    const emphases = SMART_IDS.flatMap((smart) =>
      emphasesOf(smart, sampleSegment('Why 3 ක්‍රීඩා extraordinary now?').words),
    );
    for (const animation of [null, ...ANIMATION_IDS]) {
      const palette = paletteOf({ ...style, animation });
      const travelling = palette.highlightShape === 'travellingPill' ? palette.highlight : undefined;
      const unreadable = emphases
        .flatMap((emphasis) => [[restingInk(palette, emphasis)], [spokenInk(palette, emphasis), travelling]])
        .filter(
          ([ink, pill]) =>
            ink &&
            !readsOn(
              ink.color,
              ink.outline?.color ?? ink.pill ?? pill ?? style.background ?? ink.shadow.color,
            ),
        );
      expect(unreadable).toEqual([]);
    }
  });

  it('gives letters with no outline or background a halo that they read on', () => {
    const anyColour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(fc.constantFrom(...STYLE_PRESETS), anyColour, anyColour, (style, color, highlight) => {
        const palette = paletteOf({ ...style, color, highlight, outline: null, background: null });
        for (const ink of [restingInk(palette, {}), spokenInk(palette, {})]) {
          expect(readsOn(ink.color, ink.pill ?? ink.shadow.color)).toBe(true);
        }
      }),
    );
  });
});

describe('smart styles', () => {
  const marked = (smart, words) =>
    words.filter((_, at) => Object.keys(emphasesOf(smart, words)[at]).length > 0).map(({ text }) => text);
  const said = (text, change = {}) =>
    sampleSegment(text).words.map((word) => ({ ...word, loudnessDb: undefined, ...change }));

  it.each([
    ['keywords', 'because this is something about elephants', ['elephants']],
    ['keywords', 'ඉතින් අපි සීගිරිය ගැන කියන්නේ', ['සීගිරිය']],
    ['keywords', 'it is what it is', []],
    ['numbers', 'someone paid Rs.2,500 for twenty-five of them', ['Rs.2,500', 'twenty-five']],
    ['numbers', 'මේ phone එක දවස් තුනක් පහසු ලක්ෂ දෙකයි', ['තුනක්', 'ලක්ෂ', 'දෙකයි']],
    ['questions', 'It works. Really? Yes.', ['Really?']],
    ['questions', 'I know what you mean', []],
    ['questions', 'හරි. ඔයා කොහොමද මේක', ['ඔයා', 'කොහොමද', 'මේක']],
    ['loudness', 'that is great!', ['great!']],
  ])('%s reads "%s"', (smart, text, expected) => {
    expect(marked(smart, said(text))).toEqual(expected);
  });

  it('sizes words by their loudness', () => {
    const scales = [-8, 0, 3, 9].map(
      (loudnessDb) => emphasesOf('loudness', said('hey', { loudnessDb }))[0].scale ?? 1,
    );
    expect(scales).toEqual([...new Set(scales)].sort((a, b) => a - b));
    expect(scales[1]).toBe(1);
  });

  it('judges pace by the syllable', () => {
    const paceOf = (text) => emphasesOf('pace', said(text, { startMs: 0, endMs: 500 }))[0];
    expect(paceOf('no').scale).toBeGreaterThan(1);
    expect(paceOf('අධ්‍යාපනය').lean).toBeGreaterThan(0);
    expect(paceOf('camera')).toEqual({});
  });

  it.each(SMART_IDS)('%s shows a difference between the words of its preview', (smart) => {
    const emphases = emphasesOf(smart, sampleFor(presetOf(smart), 'a').words);
    expect(new Set(emphases.map((emphasis) => JSON.stringify(emphasis))).size).toBeGreaterThan(1);
  });
});

it.each(ANIMATION_IDS)('%s shows a word from its first frame and leaves it at full size', (id) => {
  const poseAt = (progress) => ({
    alpha: 1,
    scaleY: 1,
    y: 0,
    ...animationOf(id).pose({ started: true, current: true, progress, room: 0.1 }),
  });
  expect(poseAt(0).alpha * poseAt(0).scaleY).toBeGreaterThan(0.3);
  expect(poseAt(1).alpha).toBe(1);
  expect(poseAt(1).scaleY).toBeGreaterThanOrEqual(1);
  expect(poseAt(1).y).toBeCloseTo(0);
});

describe('Pro', () => {
  const free = captionsOf([['a', 0, 900]], [['b', 1000, 1900]]);
  const styled = (segment, style) => ({ ...segment, look: { style } });

  it('counts only the styles that a caption is drawn in', () => {
    const proLook = { ...DEFAULT_LOOK, style: presetOf('numbers') };
    expect(usesPro(free)).toBe(false);
    expect(usesPro({ ...free, look: proLook })).toBe(true);
    expect(
      usesPro({
        ...free,
        look: proLook,
        segments: free.segments.map((each) => styled(each, presetOf('neon'))),
      }),
    ).toBe(false);
  });

  it('switches off only what needs Pro', () => {
    const captions = {
      ...free,
      segments: [free.segments[0], styled(free.segments[1], { ...presetOf('neon'), animation: 'pop' })],
    };
    expect(usesPro(captions)).toBe(true);
    expect(withoutPro(captions).segments).toEqual([
      free.segments[0],
      styled(free.segments[1], presetOf('neon')),
    ]);
  });
});
