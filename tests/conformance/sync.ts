import type { KeptRange } from '@/captions/cuts';
import { type countingVideo, latenessMs, numberedFrames, samplesOf } from './footage';

type Cut = [startMs: number, endMs: number];

/** What cuts in order leave, worked out apart from the app's own time map. */
export function keptOf(spans: Cut[], durationMs: number): KeptRange[] {
  let outputMs = 0;
  return [...spans, [durationMs] as const].flatMap(([endMs], index) => {
    const startMs = spans[index - 1]?.[1] ?? 0;
    outputMs += endMs - startMs;
    return endMs > startMs ? [{ startMs, endMs, outputMs: outputMs - (endMs - startMs) }] : [];
  });
}

/** Cuts of uneven lengths at uneven times, none on a frame. */
export const unevenCuts = (count: number, durationMs: number) =>
  Array.from({ length: count }, (_, index): Cut => {
    const startMs = Math.round(((index + 0.5) * durationMs) / count) + ((index * 37) % 41);
    return [startMs, startMs + 23 + ((index * 53) % 97)];
  });

/**
 * How far an export of a `countingVideo` strays from its kept ranges, at worst and in milliseconds: its sound, and
 * each frame against the time for which the source shows it.
 */
export function syncErrors(source: ReturnType<typeof countingVideo>, outputPath: string, kept: KeptRange[]) {
  const [heard, original] = [samplesOf(outputPath), samplesOf(source.path)];
  const sound = kept
    .filter(({ startMs, endMs }) => endMs - startMs > 70)
    .map(({ startMs, outputMs }) => Math.abs(latenessMs(heard, outputMs + 10, original, startMs + 10)));
  const indexOf = new Map(source.frames.map(({ number }, index) => [number, index]));
  const frames = numberedFrames(outputPath);
  const picture = frames.map(({ timeMs, number }) => {
    const range = kept.findLast(({ outputMs }) => outputMs <= timeMs + 0.5)!;
    const sourceMs = range.startMs + timeMs - range.outputMs;
    const index = indexOf.get(number) ?? NaN;
    const [from, to] = [
      source.frames[index]?.timeMs ?? Infinity,
      source.frames[index + 1]?.timeMs ?? Infinity,
    ];
    return Math.max(0, from - sourceMs, sourceMs - to);
  });
  return {
    soundMs: Math.max(...sound),
    pictureMs: picture.reduce((most, error) => Math.max(most, error)),
    longestFrameMs: frames.reduce(
      (most, { timeMs }, at) => Math.max(most, timeMs - (frames[at - 1]?.timeMs ?? 0)),
      0,
    ),
  };
}
