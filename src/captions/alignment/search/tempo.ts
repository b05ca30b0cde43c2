import { clamp } from '@/utils/numbers';
import type { Placement } from './decoder';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { median } from '../statistics';

/** Lengths lean long, so a typical sound is a little shorter than its word suggests. */
const TEMPO_SCALE = 0.95;

/** How long this speaker's words last against their usual lengths. */
export function tempoOf(words: Pronunciation[], placed: Placement[]): number {
  const ratios = placed.flatMap(({ start, end, match }, at) =>
    match === 'heard' ? [((end - start) * FRAME_MS) / words[at]!.ms] : [],
  );
  return ratios.length ? clamp(median(ratios) * TEMPO_SCALE, 0.5, 2.2) : 1;
}
