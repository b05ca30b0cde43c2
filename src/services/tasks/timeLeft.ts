/** The first moments of long work are set-up, and say little about its pace. */
const SETTLE_MS = 1500;

/** Gives a function that takes the share done and estimates the milliseconds left, once it can. */
export function timeLeftEstimator(now: () => number = Date.now): (share: number) => number | undefined {
  let first: { atMs: number; share: number } | undefined;
  let previous = 0;
  return (share) => {
    // Progress starts again when another encoder takes over.
    if (!first || share < previous) first = { atMs: now(), share };
    previous = share;
    const elapsedMs = now() - first.atMs;
    if (elapsedMs < SETTLE_MS || share <= first.share) return undefined;
    return (elapsedMs * (1 - share)) / (share - first.share);
  };
}
