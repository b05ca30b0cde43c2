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
    sinhalaFontId: 'yaldevi',
    englishFontId: 'anton',
    sizePt: 96,
    uppercase: true,
    outline: { color: INK, widthEm: 0.075 },
    shadow: { ...HARD_SHADOW, xEm: 0.04, yEm: 0.06 },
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
    englishFontId: 'montserrat',
    sizePt: 64,
    color: '#14141A',
    background: '#FFFFFF',
    highlight: '#E5153B',
  }),
  preset('neon', 'Neon', {
    sinhalaFontId: 'yaldevi',
    englishFontId: 'fredoka',
    sizePt: 80,
    outline: { color: '#B8007A', widthEm: 0.05 },
    shadow: { color: '#FF1FB8', blurEm: 0.115, xEm: 0, yEm: 0 },
    highlight: '#B5FFFC',
  }),
  preset('comic', 'Comic', {
    englishFontId: 'bangers',
    sizePt: 98,
    lineSpacing: 0.92,
    color: '#FFF23D',
    gradient: '#FF8A00',
    outline: { color: INK, widthEm: 0.085 },
    shadow: { color: INK, blurEm: 0, xEm: 0.06, yEm: 0.09 },
    highlight: '#FFFFFF',
  }),
  preset('cinema', 'Cinema', {
    sinhalaFontId: 'noto-serif-sinhala',
    englishFontId: 'dm-serif-display',
    sizePt: 78,
    color: '#FFF6E3',
    outline: { color: '#1F1505', widthEm: 0.045 },
    shadow: { color: '#000000CC', blurEm: 0.12, xEm: 0, yEm: 0.03 },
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
    stacked: true,
    lineSpacing: 0.88,
    outline: { color: INK, widthEm: 0.075 },
    shadow: { ...HARD_SHADOW, yEm: 0.05 },
    smart: 'keywords',
    smartColors: ['#FFE11A', '#3DFF6E'],
  }),
  preset('numbers', 'Numbers', {
    englishFontId: 'inter',
    sizePt: 62,
    background: '#0B1F3AF0',
    backgroundShape: 'block',
    smart: 'numbers',
  }),
  preset('loudness', 'Loudness', {
    sinhalaFontId: 'yaldevi',
    englishFontId: 'anton',
    sizePt: 82,
    uppercase: true,
    outline: { color: '#2B0500', widthEm: 0.075 },
    shadow: { ...HARD_SHADOW, color: '#2B0500' },
    smart: 'loudness',
  }),
  preset('script', 'Two tongues', {
    englishFontId: 'montserrat',
    sizePt: 84,
    lineSpacing: 0.92,
    gradient: '#D9DEFF',
    outline: { color: '#0B0B24', widthEm: 0.085 },
    shadow: { color: '#0B0B24', blurEm: 0, xEm: 0, yEm: 0.1 },
    smart: 'script',
    smartColors: ['#FFB000', '#19D3FF'],
  }),
  preset('pace', 'Pace', {
    englishFontId: 'inter',
    sizePt: 74,
    lineSpacing: 0.94,
    shadow: { color: '#000000E6', blurEm: 0.13, xEm: 0, yEm: 0.04 },
    smart: 'pace',
    smartColors: ['#FFD966', '#C9F2FF'],
  }),
  preset('questions', 'Questions', {
    sizePt: 70,
    background: '#4A22E0',
    backgroundShape: 'block',
    smart: 'questions',
    smartColors: ['#FFE11A', '#FFFFFF'],
  }),
];

/** Low in the frame, yet above the buttons and text that short-video apps lay over it. */
export const DEFAULT_LOOK: Look = { style: CLASSIC, position: { x: 0.5, y: 0.72 }, box: { mode: 'fit' } };
