import type { Layers } from '@/captions/layers';
import { lookOf, type Span, textOf } from '@/captions/model';
import { shownText } from '@/captions/styles/emphasis';
import { isUnusual, textsIn } from './fontNeeds';
import type { CaptionRenderer } from './types';

export interface Undrawable extends Span {
  /** The caption's or the title's. */
  id: string;
  text: string;
  /** What in it would come out as boxes or dotted circles. */
  characters: string[];
}

/** A Sinhala sign with no letter before it, as text typed in visual order has. */
const STRAY_SIGN = /(?:^|[^\u0D80-\u0DFF\u200C\u200D])([\u0DCA-\u0DDF\u0DF2\u0DF3])/;

/** The captions and titles that hold something no font can draw, in time order. The renderer has their fonts. */
export function findUndrawable(renderer: CaptionRenderer, layers: Layers): Undrawable[] {
  return textsIn(layers)
    .flatMap((segment) => {
      const found = segment.words.flatMap((word) => [
        ...(isUnusual(word) ? renderer.missingFrom(shownText(word), lookOf(layers, segment).style) : []),
        ...(STRAY_SIGN.exec(word.text)?.slice(1) ?? []),
      ]);
      if (found.length === 0) return [];
      const { id, startMs, endMs } = segment;
      return { id, startMs, endMs, text: textOf(segment), characters: [...new Set(found)] };
    })
    .sort((a, b) => a.startMs - b.startMs);
}
