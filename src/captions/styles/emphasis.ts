import type { Word } from '../model';
import type { Shown } from '../shown';
import type { CaptionStyle } from './schema';
import { type Emphasis, smartStyleOf } from './smart';

const LARGE_SCALE = 1.45;
/** In a stacked style, how many times the size of the rest its key word is. */
const STACKED_SCALE = 2.1;

/** The word with the emoji that the user gave it. */
export const shownText = ({ text, emphasis }: Word): string =>
  emphasis?.emoji ? `${text}\u00A0${emphasis.emoji}` : text;

/** The colours in which a style's smart rule marks words, the main one first. None without a smart rule. */
export const smartColorsOf = ({ smart, smartColors }: CaptionStyle): string[] =>
  smartStyleOf(smart)?.colors.map((color, index) => smartColors?.[index] ?? color) ?? [];

/** The style with one of its smart rule's colours changed. */
export const withSmartColor = (style: CaptionStyle, index: number, color: string): CaptionStyle => ({
  ...style,
  smartColors: smartColorsOf(style).map((held, at) => (at === index ? color : held)),
});

/** How the style's smart rule sets each word apart, where the user has not overruled it. */
function smartEmphases({ words, whole }: Shown, style: CaptionStyle): Emphasis[] {
  const smart = smartStyleOf(style.smart);
  if (!smart) return words.map(() => ({}));
  const colors = smartColorsOf(style);
  const context = smart.readsSentences && whole ? whole : { words, from: 0 };
  const marks = smart.rule(context.words);
  return words.map((word, index) => {
    const marked = word.emphasis?.marked;
    const found = marks[context.from + index] ?? null;
    const mark = marked === undefined ? found : marked ? smart.main : null;
    if (!mark) return {};
    const { slot, sticker, ...pose } = mark;
    const color = slot === undefined ? undefined : colors[slot];
    const ink = sticker ? { badge: color } : color && { color, exact: style.smartColors !== undefined };
    return { ...pose, ...ink, ...(mark === smart.main && { key: true }) };
  });
}

/** How each word of a caption is set apart: by its smart style, and then as the user asks. */
export function emphasesOf(shown: Shown, style: CaptionStyle): Emphasis[] {
  if (shown.emphases) return shown.emphases;
  return smartEmphases(shown, style).map((smart, index) => {
    const { color, large } = shown.words[index]!.emphasis ?? {};
    const emphasis = { ...smart };
    if (color) Object.assign(emphasis, smart.badge ? { badge: color } : { color, exact: true, held: true });
    if (large) emphasis.scale = Math.max(LARGE_SCALE, 1.2 * (smart.scale ?? 1));
    if (style.stacked && (smart.key || large)) Object.assign(emphasis, { scale: STACKED_SCALE, alone: true });
    return emphasis;
  });
}
