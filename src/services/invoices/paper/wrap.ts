import { splitUnits, splitWords } from '@/captions/units';
import type { Run, Style } from './page';
import type { Typesetter } from './typesetter';

export interface Line {
  runs: Run[];
  height: number;
}

/** Tall enough for Sinhala's vowel signs. */
export const LINE_EM = 1.5;

export const widthOf = (runs: Run[]): number => runs.reduce((sum, run) => sum + run.width, 0);

/** Keeps the typed line breaks, and breaks between words. Only a word wider than a line is cut, between its units. */
export function wrap(setter: Typesetter, text: string, style: Style, width: number): Line[] {
  const measure = (piece: string) => widthOf(setter.runsOf(piece, style));
  const space = measure(' ');

  function wrapParagraph(paragraph: string): string[] {
    const lines = [''];
    let used = 0;
    function add(piece: string, pieceWidth: number, spaced: boolean) {
      const gap = spaced && used ? space : 0;
      if (used && used + gap + pieceWidth > width) {
        lines.push(piece);
        used = pieceWidth;
      } else {
        lines[lines.length - 1] += gap ? ` ${piece}` : piece;
        used += gap + pieceWidth;
      }
    }
    for (const word of splitWords(paragraph)) {
      const wordWidth = measure(word);
      if (wordWidth <= width) add(word, wordWidth, true);
      else splitUnits(word).forEach((unit, index) => add(unit, measure(unit), index === 0));
    }
    return lines;
  }

  const paragraphs = text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  return (paragraphs ? paragraphs.split('\n') : [])
    .flatMap(wrapParagraph)
    .map((line) => ({ runs: setter.runsOf(line, style), height: style.size * LINE_EM }));
}

/** One line, set smaller where it would be wider than `width`. A figure is never broken. */
export function fit(setter: Typesetter, text: string, style: Style, width: number): Line {
  const size = style.size * Math.min(1, width / widthOf(setter.runsOf(text, style)));
  return { runs: setter.runsOf(text, { ...style, size }), height: style.size * LINE_EM };
}
