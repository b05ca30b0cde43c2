import { wrapLines } from '@/captions/lines';
import type { Word } from '@/captions/model';
import { shownText } from '@/captions/styles/emphasis';
import type { CaptionStyle } from '@/captions/styles/schema';
import type { Emphasis } from '@/captions/styles/smart';
import { splitUnits } from '@/captions/units';
import type { Piece } from './fitLines';
import type { Measure, Shaper } from './shaper';
import { stickerPadding } from './spacing';

/** Sizes are shares of the caption's text size. */
export interface WordPiece extends Piece {
  text: string;
  index: number;
  emphasis: Emphasis;
  measure: Measure;
}

interface Setting {
  shaper: Shaper;
  style: CaptionStyle;
  emphases: Emphasis[];
  lineHeight: number;
  /** The width that a line may take. */
  widest: number;
  /** A word wider than this is cut, between units. */
  longest: number;
}

function cut(text: string, parts: number): string[] {
  if (parts <= 1) return [text];
  const units = splitUnits(text);
  const each = Math.ceil(units.length / parts);
  return Array.from({ length: Math.ceil(units.length / each) }, (_, part) =>
    units.slice(part * each, (part + 1) * each).join(''),
  );
}

/** The words as they will be drawn, measured, on the lines that subtitle files would give them. */
export function measureLines(
  words: Word[],
  { shaper, style, emphases, lineHeight, widest, longest }: Setting,
) {
  let index = -1;
  const piecesOf = (word: Word): WordPiece[] => {
    index++;
    // A stray line break or control character would make the shaper start a line of its own.
    const plain = shownText(word).replace(/[\p{Cc}\u2028\u2029]/gu, ' ');
    const whole = style.uppercase ? plain.toUpperCase() : plain;
    const asked = emphases[index] ?? {};
    // An enlarged word gives up its extra size before it makes the others shrink.
    const scale = Math.min(asked.scale ?? 1, Math.max(1, widest / shaper.measure(whole, style).width));
    const emphasis = { ...asked, scale };
    const texts = cut(whole, Math.ceil((shaper.measure(whole, style).width * scale) / longest));
    return texts.map((text, part) => {
      const measure = shaper.measure(text, style);
      return {
        text,
        index,
        emphasis,
        measure,
        width: (measure.width + 2 * stickerPadding(emphasis)) * scale,
        height: lineHeight * scale,
        breakAfter:
          part < texts.length - 1 ||
          word.breakAfter === true ||
          !!(asked.alone ?? emphases[index + 1]?.alone),
      };
    });
  };
  const lines = wrapLines(words).map((line) => line.flatMap(piecesOf));
  if (!emphases.some(({ alone }) => alone)) return lines;
  const stack: WordPiece[][] = [[]];
  for (const piece of lines.flat()) {
    stack.at(-1)!.push(piece);
    if (piece.breakAfter) stack.push([]);
  }
  return stack.filter((line) => line.length > 0);
}
