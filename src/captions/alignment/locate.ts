import { clamp } from '@/utils/numbers';
import { decode, type Placement } from './decoder';
import type { Evidence } from './evidence';
import type { Pacer } from './pacer';
import { totalScores } from './scores';
import type { Pronunciation } from './spelling/pronounce';
import { median } from './statistics';

export interface Search {
  /** The frame at which each word is expected. */
  expected: number[];
  /** How far from there it may be, in frames, once the drift so far is allowed for. */
  reach: number;
  /** How strongly a word is drawn to where it is expected. */
  pull: number;
  tempo: number;
  absentCost: number;
}

const BATCH_WORDS = 300;
/** The last words of a batch have nothing after them to hold them in place, so the next batch takes them again. */
const OVERLAP_WORDS = 60;
const STRIDE = 2;
const LOCATE_BABBLE_COST = 1.3;
const PULL_SPREAD = 50;

export const shifted = (placement: Placement, by: number): Placement => ({
  ...placement,
  start: placement.start + by,
  end: placement.end + by,
  phoneEnds: placement.phoneEnds.map((end) => end + by),
});

/** Places every word coarsely with a wide search, a batch at a time, following the drift as it goes. */
export async function locate(
  words: Pronunciation[],
  evidence: Evidence,
  search: Search,
  pacer: Pacer,
): Promise<Placement[]> {
  const { expected, reach, pull } = search;
  const placed: Placement[] = [];
  let drift = 0;
  while (placed.length < words.length) {
    const first = placed.length;
    const isLast = first + BATCH_WORDS >= words.length;
    const batch = words.slice(first, first + BATCH_WORDS);
    const from = Math.min(evidence.frames, placed.at(-1)?.end ?? 0);
    const lastExpected = expected[first + batch.length - 1]!;
    const to = clamp(Math.ceil(lastExpected + Math.max(0, drift) + reach), from, evidence.frames);
    const fits = evidence.fits.map((row) => row.subarray(from, to));
    const scores = await totalScores(
      fits,
      evidence.changes,
      { stride: STRIDE, babbleCost: LOCATE_BABBLE_COST },
      pacer,
    );
    const targets = batch.map((word, at) => {
      const start = expected[first + at]! + drift - from;
      return {
        word,
        earliest: start - reach,
        latest: start + reach,
        hint: pull ? { start, spread: PULL_SPREAD, weight: pull } : undefined,
      };
    });
    const found = await decode(targets, scores, search, pacer);
    placed.push(
      ...found.slice(0, isLast ? undefined : -OVERLAP_WORDS).map((placement) => shifted(placement, from)),
    );
    const recent = Math.max(0, placed.length - OVERLAP_WORDS);
    drift = median(placed.slice(recent).map(({ start }, at) => start - expected[recent + at]!));
    pacer.report(placed.length / words.length);
  }
  return placed;
}
