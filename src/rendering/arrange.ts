import { animationOf } from '@/captions/animations';
import type { Look, Segment, Size } from '@/captions/model';
import type { Shown, ShownLook } from '@/captions/shown';
import { emphasesOf } from '@/captions/styles/emphasis';
import { paletteOf } from '@/captions/styles/inks';
import { isSyllabic } from '@/captions/units';
import { clamp, sum } from '@/utils/numbers';
import { fitLines, lineHeight, lineWidth } from './fitLines';
import { centred, grown, union } from './geometry';
import { measureLines, type WordPiece } from './pieces';
import { heightAllowed, placeIn } from './place';
import { sweepOf } from './reach';
import type { Shaper } from './shaper';
import { BACKGROUND, BASELINE, bleedOf, LINE_HEIGHT, wordGap } from './spacing';
import type { Arrangement, PlacedWord, Rect } from './types';

const REFERENCE_SIDE = 1080;
/** The most of the frame's width that a fitted caption's text takes. */
const FIT_SHARE = 0.86;
const SMALLEST_BOX_SHARE = 0.03;
const SOLO_SCALE = 1.5;
/** A word is cut only if it would have to shrink below this to fit on a line. */
const LEAST_WORD_SCALE = 0.45;
/** How much wider a word may grow as it moves: as a share of the text size, and at most of its own width. */
const GROWTH = { em: 0.4, most: 0.2 };

/** The height of a caption's lines and the depth of their baseline, as shares of the text size. */
export function lineMetricsOf({ words }: Segment, { style }: Look) {
  const outline = style.outline?.widthEm ?? 0;
  if (words.some((word) => isSyllabic(word.text))) {
    return { height: LINE_HEIGHT.sinhala + outline, baseline: BASELINE.sinhala };
  }
  return {
    height: LINE_HEIGHT.latin + outline,
    baseline: style.uppercase ? BASELINE.capitals : BASELINE.latin,
  };
}

export function arrange(shaper: Shaper, segment: Shown, look: ShownLook, frame: Size): Arrangement {
  const { style } = look;
  const animation = animationOf(style.animation);
  const palette = paletteOf(style);
  const gap = wordGap(palette);
  const bleed = bleedOf(palette);
  const metrics = lineMetricsOf(segment, look);
  const pointSize = Math.min(frame.width, frame.height) / REFERENCE_SIDE;
  const fullEm = style.sizePt * pointSize * (animation?.solo ? SOLO_SCALE : 1);

  const tallest = heightAllowed(look, frame, fullEm);
  const fixed = look.box.mode === 'fixed' && {
    width: Math.max(look.box.width, SMALLEST_BOX_SHARE) * frame.width,
    height: Math.min(
      Math.max(look.box.height, SMALLEST_BOX_SHARE) * frame.height,
      look.side ? tallest : Infinity,
    ),
  };
  const shape = fixed || (style.backgroundShape === 'block' && !animation?.solo) ? 'block' : 'lines';
  const padding = style.background !== null ? BACKGROUND[shape] : { x: 0.3, y: 0.12 };
  // Padding shrinks with the text, so it never takes more than part of a small box.
  const inside = (length: number, pad: number) => Math.max(length * 0.7, length - 2 * pad * fullEm) / fullEm;
  const widthShare = Math.max(SMALLEST_BOX_SHARE, (look.box.mode === 'fit' && look.box.maxWidth) || 1);
  const room = fixed
    ? { width: inside(fixed.width, padding.x), height: inside(fixed.height, padding.y) }
    : {
        width: Math.min(
          (FIT_SHARE * frame.width) / fullEm,
          inside(widthShare * frame.width, padding.x),
          inside(frame.width, padding.x + bleed.side + 0.3),
        ),
        height: tallest / fullEm,
      };

  const preferred = measureLines(segment.words, {
    shaper,
    style,
    emphases: emphasesOf(segment, style),
    lineHeight: metrics.height,
    widest: room.width,
    longest: Math.max(room.width / LEAST_WORD_SCALE, 12),
  });
  const groups = animation?.solo ? byWord(preferred.flat()) : [preferred];

  const spacing = style.lineSpacing ?? 1;
  const words: PlacedWord[] = [];
  let text: Rect | undefined;
  let em = 0;
  let lineCount = 0;
  for (const group of groups) {
    const { lines, scale } = fitLines(group, gap, { ...room, height: room.height / Math.max(1, spacing) });
    const groupEm = fullEm * scale;
    em = Math.max(em, groupEm);
    const heights = lines.map(lineHeight);
    const leads = heights.slice(1).map((height, row) => ((spacing - 1) * (height + heights[row]!)) / 2);
    let top = -(sum(heights) + sum(leads)) / 2;
    for (const [row, line] of lines.entries()) {
      const height = heights[row]!;
      const baseline = top + height / 2 + (metrics.baseline * height) / metrics.height;
      let left = -lineWidth(line, gap) / 2;
      for (const piece of line) {
        const word = place(piece, left, baseline, groupEm);
        words.push(word);
        text = union(text, centred(word, word.x, word.y));
        left += piece.width + gap;
      }
      top += height + (leads[row] ?? 0);
      lineCount++;
    }
  }

  function place(piece: WordPiece, left: number, baseline: number, unit: number): PlacedWord {
    const { scale = 1, lean = 0, turn = 0 } = piece.emphasis;
    const size = unit * scale;
    const width = piece.width * unit;
    const above = Math.max(piece.measure.above + bleed.above - metrics.baseline, metrics.height / 2 + 0.02);
    const below = Math.max(piece.measure.below + bleed.below + metrics.baseline, metrics.height / 2 + 0.15);
    const side = width / 2 + (piece.measure.overhang + bleed.side) * size;
    return {
      text: piece.text,
      index: piece.index,
      line: lineCount,
      x: left * unit + width / 2,
      y: baseline * unit - metrics.baseline * size,
      width,
      height: piece.height * unit,
      em: size,
      lean,
      turn: turn * clamp((4 * size) / width, 0, 1),
      room: Math.min(GROWTH.most, (GROWTH.em * size) / width),
      ink: { x: -side, y: -above * size, width: 2 * side, height: (above + below) * size },
    };
  }

  const pad = { x: padding.x * em, y: padding.y * em };
  const box = fixed ? centred(fixed) : grown(text ?? centred({ width: 0, height: 0 }), pad.x, pad.y);
  const panel = style.background === null ? undefined : grown(box, 1, 1);
  const reach = words.reduce((all, word) => union(all, sweepOf(word, style.animation)), panel) ?? box;
  return {
    frame: { width: frame.width, height: frame.height },
    ...placeIn(frame, look, look.side ? union(reach, box) : fixed ? box : reach),
    box: { width: box.width, height: box.height },
    reach,
    em,
    words,
    background: style.background === null ? null : { shape, padding: pad },
  };
}

/** Each word alone, with its parts (if it was cut) one under another. */
function byWord(pieces: WordPiece[]): WordPiece[][][] {
  const groups: WordPiece[][][] = [];
  for (const piece of pieces) (groups[piece.index] ??= []).push([piece]);
  return groups;
}
