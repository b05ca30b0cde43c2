export function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 3;
}

/** Rises from 0 to 1 and falls back to exactly 0. */
export function arc(progress: number): number {
  'worklet';
  return 4 * progress * (1 - progress);
}

export function mix(from: number, to: number, share: number): number {
  'worklet';
  return from * (1 - share) + to * share;
}

/** Goes from `from` to `peak`, reached at `peakAt`, and then settles on 1. */
export function overshoot(progress: number, from: number, peak: number, peakAt: number): number {
  'worklet';
  if (progress < peakAt) return mix(from, peak, easeOut(progress / peakAt));
  const back = (progress - peakAt) / (1 - peakAt);
  return mix(peak, 1, back * back * (3 - 2 * back));
}
