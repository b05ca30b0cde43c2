import { wrapLines } from '@/captions/lines';
import type { Word } from '@/captions/model';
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
export function measureLines(words: Word[], { shaper, style, emphases, lineHeight, longest }: Setting) {
  let index = -1;
  const piecesOf = (word: Word): WordPiece[] => {
    index++;
    const emphasis = emphases[index] ?? {};
    const scale = emphasis.scale ?? 1;
    // A stray line break or control character would make the shaper start a line of its own.
    const plain = word.text.replace(/[\p{Cc}\u2028\u2029]/gu, ' ');
    const whole = style.uppercase ? plain.toUpperCase() : plain;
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
        breakAfter: part < texts.length - 1 || word.breakAfter === true,
      };
    });
  };
  return wrapLines(words).map((line) => line.flatMap(piecesOf));
}
