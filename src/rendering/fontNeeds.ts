import type { Captions, Segment } from '@/captions/model';
import { EMOJI_FONT_ID, FALLBACK_FONT_IDS } from '@/captions/styles/fonts';
import type { CaptionStyle } from '@/captions/styles/schema';
import { hasEmoji } from './runs';

const emojiBySegment = new WeakMap<Segment, boolean>();

function showsEmoji(segment: Segment): boolean {
  const shows = emojiBySegment.get(segment) ?? segment.words.some((word) => hasEmoji(word.text));
  emojiBySegment.set(segment, shows);
  return shows;
}

/** The fonts that drawing these captions takes, sorted. An edit costs only a look at the segments it changed. */
export function fontsNeededBy(...all: Pick<Captions, 'look' | 'segments'>[]): string[] {
  const ids = new Set<string>(Object.values(FALLBACK_FONT_IDS));
  const add = (style?: CaptionStyle) => style && ids.add(style.sinhalaFontId).add(style.englishFontId);
  for (const { look, segments } of all) {
    add(look.style);
    for (const segment of segments) {
      add(segment.look?.style);
      if (showsEmoji(segment)) ids.add(EMOJI_FONT_ID);
    }
  }
  return [...ids].sort();
}
