import type { Placement } from './decoder';
import type { Scores } from './scores';
import type { Pronunciation } from '../spelling/pronounce';

export interface Fitted extends Placement {
  /** From 0, where its sounds are the best for their frames, to 1, where they are no better than chance. */
  misfit: number;
}

export function withMisfit(word: Pronunciation, placement: Placement, scores: Scores): Fitted {
  const { start, end, phoneEnds } = placement;
  if (!phoneEnds.length || start === end) return { ...placement, misfit: 1 };
  const between = (totals: Int32Array, from: number, to: number) =>
    totals[to / scores.stride]! - totals[from / scores.stride]!;
  const total = phoneEnds.reduce(
    (sum, phoneEnd, phone) =>
      sum + between(scores.sounds[word.phones[phone]!.sound]!, phoneEnds[phone - 1] ?? start, phoneEnd),
    0,
  );
  return { ...placement, misfit: total / Math.min(-1, between(scores.chance, start, end)) };
}
