/** A part of the source, in seconds on the source's clock. The end is exclusive. */
export interface Stretch {
  from: number;
  to: number;
}

/** Each stretch starts a decoder, so they are not cut finer than this. */
export const SHORTEST_SECONDS = 2;
/** A lane's finished packets wait in memory for their turn, so stretches aim to be no longer than this. */
const LONGEST_SECONDS = 10;

/** Cuts a video at its key frames into stretches of like length, a whole number of them for each lane. */
export function planStretches(keyTimes: readonly number[], whole: Stretch, laneCount: number): Stretch[] {
  const length = whole.to - whole.from;
  const count = laneCount > 1 ? laneCount * Math.ceil(length / (laneCount * LONGEST_SECONDS)) : 1;
  const keys = keyTimes.filter((time) => time > whole.from && time < whole.to);
  const cuts = new Set([whole.from]);
  for (let n = 1, at = 0; n < count && keys.length; n++) {
    const distance = (index: number) =>
      Math.abs((keys[index] ?? Infinity) - whole.from - (n * length) / count);
    while (distance(at + 1) <= distance(at)) at++;
    cuts.add(keys[at]!);
  }
  return [...cuts].map((from, index, all) => ({ from, to: all[index + 1] ?? Infinity }));
}
