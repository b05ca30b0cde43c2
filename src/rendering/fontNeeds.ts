import type { Layers } from '@/captions/layers';
import type { Segment } from '@/captions/model';
import { FALLBACK_FONT_IDS, SPARE_FONTS, type SpareKind } from '@/captions/styles/fonts';
import type { CaptionStyle } from '@/captions/styles/schema';
import { spareKindsIn } from './runs';

/** Anything but ASCII and Sinhala. Few words have any, and this is far quicker than looking for emoji. */
const UNUSUAL = /[^ -~\u0D80-\u0DFF\u200D]/;

const sparesBySegment = new WeakMap<Segment, SpareKind[]>();

function sparesOf(segment: Segment): SpareKind[] {
  const kinds =
    sparesBySegment.get(segment) ??
    segment.words.flatMap(({ text }) => (UNUSUAL.test(text) ? spareKindsIn(text) : []));
  sparesBySegment.set(segment, kinds);
  return kinds;
}

/** The fonts that drawing these captions takes, sorted. An edit costs only a look at the segments it changed. */
export function fontsNeededBy(...all: (Pick<Layers, 'look' | 'segments'> & Partial<Layers>)[]): string[] {
  const ids = new Set<string>(Object.values(FALLBACK_FONT_IDS));
  const add = (style?: CaptionStyle) => style && ids.add(style.sinhalaFontId).add(style.englishFontId);
  for (const { look, segments } of all) {
    add(look.style);
    for (const segment of segments) {
      add(segment.look?.style);
      for (const kind of sparesOf(segment)) ids.add(SPARE_FONTS[kind].id);
    }
  }
  return [...ids].sort();
}
