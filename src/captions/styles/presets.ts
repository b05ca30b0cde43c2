import type { Look } from '../model';
import type { CaptionStyle } from './schema';

const INK = '#0A0A0F';
const SOFT_SHADOW = { color: '#000000B3', blurEm: 0.09, xEm: 0, yEm: 0.05 };
const HARD_SHADOW = { color: INK, blurEm: 0, xEm: 0, yEm: 0.07 };

const PLAIN = {
  sinhalaFontId: 'noto-sans-sinhala',
  englishFontId: 'poppins',
  sizePt: 68,
  color: '#FFFFFF',
  outline: null,
  background: null,
  highlight: null,
  smart: null,
  animation: null,
} satisfies Partial<CaptionStyle>;

const preset = <Id extends string>(id: Id, name: string, style: Partial<Omit<CaptionStyle, 'id'>>) => {
  const whole: CaptionStyle & { id: Id } = { ...PLAIN, ...style, id, name };
  return whole;
};

const CLASSIC = preset('classic', 'Classic', {
  outline: { color: INK, widthEm: 0.1 },
  shadow: { ...HARD_SHADOW, yEm: 0.05 },
  highlight: '#FFE11A',
});

/** Eight free styles, then the six smart ones. */
export const STYLE_PRESETS = [
  CLASSIC,
  preset('impact', 'Impact', {
    sinhalaFontId: 'gemunu-libre',
    englishFontId: 'anton',
    sizePt: 92,
    uppercase: true,
    outline: { color: INK, widthEm: 0.08 },
    shadow: { ...HARD_SHADOW, xEm: 0.05 },
    highlight: '#3DFF6E',
  }),
  preset('pill', 'Pill', {
    englishFontId: 'montserrat',
    outline: { color: '#1B0B45', widthEm: 0.07 },
    shadow: SOFT_SHADOW,
    highlight: '#7C3AED',
    highlightShape: 'pill',
  }),
  preset('paper', 'Paper', {
    sinhalaFontId: 'yaldevi',
    englishFontId: 'montserrat',
    sizePt: 62,
    color: '#14141A',
    background: '#FFFFFF',
    highlight: '#E5153B',
  }),
  preset('neon', 'Neon', {
    sinhalaFontId: 'yaldevi',
    englishFontId: 'fredoka',
    sizePt: 76,
    outline: { color: '#6B0057', widthEm: 0.075 },
    shadow: { color: '#FF2BD1', blurEm: 0.115, xEm: 0, yEm: 0 },
    highlight: '#6BFFF5',
  }),
  preset('comic', 'Comic', {
    englishFontId: 'bangers',
    sizePt: 80,
    color: '#FFD60A',
    outline: { color: INK, widthEm: 0.08 },
    shadow: { color: '#F0262D', blurEm: 0, xEm: 0.07, yEm: 0.08 },
    highlight: '#FFFFFF',
  }),
  preset('cinema', 'Cinema', {
    sinhalaFontId: 'abhaya-libre',
    englishFontId: 'dm-serif-display',
    sizePt: 72,
    color: '#FFF6E3',
    outline: { color: '#1F1505', widthEm: 0.055 },
    shadow: { ...SOFT_SHADOW, blurEm: 0.1, yEm: 0.03 },
    highlight: '#F5B83D',
    highlightShape: 'underline',
  }),
  preset('subtitle', 'Subtitle', {
    englishFontId: 'inter',
    sizePt: 50,
    background: '#000000BF',
    backgroundShape: 'block',
  }),
  preset('keywords', 'Key words', {
    englishFontId: 'montserrat',
    sizePt: 64,
    uppercase: true,
    outline: { color: INK, widthEm: 0.1 },
    shadow: HARD_SHADOW,
    smart: 'keywords',
  }),
  preset('numbers', 'Numbers', {
    englishFontId: 'inter',
    sizePt: 62,
    background: '#0B1F3AF0',
    backgroundShape: 'block',
    smart: 'numbers',
  }),
  preset('loudness', 'Loudness', {
    sinhalaFontId: 'gemunu-libre',
    englishFontId: 'anton',
    sizePt: 80,
    uppercase: true,
    outline: { color: '#2B0500', widthEm: 0.08 },
    shadow: { ...HARD_SHADOW, color: '#2B0500' },
    smart: 'loudness',
  }),
  preset('script', 'Two tongues', {
    englishFontId: 'fredoka',
    sizePt: 72,
    outline: { color: '#10123B', widthEm: 0.1 },
    shadow: { ...HARD_SHADOW, color: '#10123B' },
    smart: 'script',
  }),
  preset('pace', 'Pace', {
    sinhalaFontId: 'gemunu-libre',
    englishFontId: 'montserrat',
    sizePt: 64,
    background: '#0A0A0FF2',
    smart: 'pace',
  }),
  preset('questions', 'Questions', {
    sinhalaFontId: 'yaldevi',
    sizePt: 66,
    color: '#16205C',
    outline: { color: '#FFFFFF', widthEm: 0.15 },
    shadow: { color: '#16205C', blurEm: 0, xEm: 0, yEm: 0.07 },
    smart: 'questions',
  }),
];

/** Low in the frame, yet above the buttons and text that short-video apps lay over it. */
export const DEFAULT_LOOK: Look = { style: CLASSIC, position: { x: 0.5, y: 0.72 }, box: { mode: 'fit' } };
