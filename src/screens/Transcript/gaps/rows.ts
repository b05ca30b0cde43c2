import { type Gap, openGaps } from '@/captions/gaps';
import type { Captions, Segment } from '@/captions/model';
import { byStart } from '@/captions/spans';

export interface ListedGap extends Gap {
  id: string;
}

/** The gaps that still need the user. One that is cut from the video does not. */
export const listedGaps = (captions: Captions): ListedGap[] =>
  openGaps(captions)
    .filter((gap) => !captions.cuts?.some((cut) => cut.startMs <= gap.startMs && cut.endMs >= gap.endMs))
    .map((gap) => ({ ...gap, id: `gap-${gap.startMs}` }));

const known = new WeakMap<Captions, (Segment | ListedGap)[]>();

/** What review lists: the captions, with each gap in its place among them. */
export function rowsOf(captions: Captions): (Segment | ListedGap)[] {
  if (!captions.gaps) return captions.segments;
  if (!known.has(captions))
    known.set(captions, [...listedGaps(captions), ...captions.segments].sort(byStart));
  return known.get(captions)!;
}
