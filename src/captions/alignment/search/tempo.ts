import { clamp } from '@/utils/numbers';
import type { Placement } from './decoder';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { median } from '../statistics';
import { SEARCH } from '../tuning';

/** How long this speaker's words last against their usual lengths. */
export function tempoOf(words: Pronunciation[], placed: Placement[]): number {
  const ratios = placed.flatMap(({ start, end, match }, at) =>
    match === 'heard' ? [((end - start) * FRAME_MS) / words[at]!.ms] : [],
  );
  return ratios.length ? clamp(median(ratios) * SEARCH.tempoScale, 0.5, 2.2) : 1;
}
