import { clamp } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import { decode, type Habits, type Placement, type Target } from './decoder';
import type { Evidence } from '../audio/evidence';
import { withMisfit, type Fitted } from './misfit';
import { totalScores } from './scores';
import type { Pronunciation } from '../spelling/pronounce';

/** Where to look for up to `count` further words, in frames, given the words placed so far. */
export type Guide = (placed: readonly Placement[], count: number) => Omit<Target, 'word'>[];

const BATCH_WORDS = 700;
/** The last words of a batch have nothing after them to hold them in place, so the next batch takes them again. */
const OVERLAP_SHARE = 0.3;
/** Bounds a batch's memory: the frames searched, summed over its words. */
const BATCH_FRAMES = 6_000_000;
const STRIDE = 2;

export const shifted = <T extends Placement>(placement: T, by: number): T => ({
  ...placement,
  start: placement.start + by,
  end: placement.end + by,
  phoneEnds: placement.phoneEnds.map((end) => end + by),
});

function affordable(windows: ReturnType<Guide>): ReturnType<Guide> {
  let frames = 0;
  return windows.filter(
    ({ earliest, latest }, at) => (frames += latest - earliest) <= BATCH_FRAMES || at === 0,
  );
}

/** Places every word coarsely with a wide search, a batch at a time so that memory stays flat. */
export async function locate(
  words: Pronunciation[],
  evidence: Evidence,
  guide: Guide,
  habits: Habits,
  pacer: Pacer,
): Promise<Fitted[]> {
  const placed: Fitted[] = [];
  while (placed.length < words.length) {
    const windows = affordable(guide(placed, Math.min(BATCH_WORDS, words.length - placed.length)));
    const batch = words.slice(placed.length, placed.length + windows.length);
    const isLast = placed.length + batch.length === words.length;
    const from = clamp(
      Math.floor(windows[0]!.earliest),
      Math.min(evidence.frames, placed.at(-1)?.end ?? 0),
      evidence.frames,
    );
    const to = clamp(Math.ceil(windows.at(-1)!.latest), from, evidence.frames);
    const fits = evidence.fits.map((row) => row.subarray(from, to));
    const targets = windows.map(({ earliest, latest, hint, gap }, at) => ({
      word: batch[at]!,
      gap,
      earliest: earliest - from,
      latest: latest - from,
      hint: hint && { ...hint, start: hint.start - from },
    }));
    const scores = await totalScores(fits, evidence.changes, STRIDE, pacer);
    const found = await decode(targets, scores, habits, pacer);
    const kept = isLast ? found : found.slice(0, Math.ceil(found.length * (1 - OVERLAP_SHARE)));
    kept.forEach((placement, at) => placed.push(shifted(withMisfit(batch[at]!, placement, scores), from)));
    pacer.report(placed.length / words.length);
  }
  return placed;
}
