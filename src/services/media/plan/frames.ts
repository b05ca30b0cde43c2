import { nextChangeMs, timelineOf } from '@/captions/animations/timeline';
import type { KeptRange } from '@/captions/cuts';
import { type Area, cropAt } from '@/captions/framing';
import type { Layers } from '@/captions/layers';
import { firstEndingAfter, lookOf, type Segment } from '@/captions/model';
import type { ExportPlan } from './exportPlan';

/** A source's frames, in order, in whole microseconds from the start of playback. */
export interface SourceFrames {
  timesUs: ArrayLike<number>;
  /** Those at which decoding can start. */
  keyTimesUs: ArrayLike<number>;
}

/** One frame of the output. It shows until the next one does. */
export interface Frame {
  outputUs: number;
  /** It shows the source's latest frame at or before this time, or else the first. It rises from frame to frame. */
  sourceUs: number;
  /** The time at which its layers are drawn. */
  layerMs: number;
  /** The part of the source that it shows, in displayed pixels. */
  crop: Area;
}

/** A frame that stays for longer than this would make captions late, so it is repeated where they change. */
const LONGEST_FRAME_US = 101_000;
/** Repeats come no closer than the frames of ordinary video, and no further apart than players expect. */
const REPEAT_US = { closest: 33_000, furthest: 1_000_000 };

/** The index of the first time that is at least `timeUs`, or the list's length. */
export function firstFrom(timesUs: ArrayLike<number>, timeUs: number): number {
  let low = 0;
  let high = timesUs.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timesUs[middle]! < timeUs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** When the layers may next look different. */
function nextLayerChangeMs(layers: Layers, timeMs: number): number {
  const inRow = (row: readonly Segment[]) => {
    const segment = row[firstEndingAfter(row, timeMs)];
    if (!segment || segment.startMs > timeMs) return segment?.startMs ?? Infinity;
    return nextChangeMs(timelineOf(segment, lookOf(layers, segment).style), timeMs);
  };
  const titleEdges = layers.titles.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  return Math.min(inRow(layers.segments), inRow(layers.second), ...titleEdges.filter((ms) => ms > timeMs));
}

/**
 * The frames of one kept range. Each keeps its distance from the sound beside it, so nothing drifts. The first
 * falls on the join, and a frame that a cut would leave only a sliver of gives its time to its neighbour.
 */
function addRange(plan: ExportPlan, range: KeptRange, timesUs: ArrayLike<number>, frames: Frame[]) {
  const sliverUs = Math.min(1e6 / plan.output.frameRate, REPEAT_US.closest) / 2;
  const [startUs, endUs] = [range.startMs * 1000, range.endMs * 1000];
  const shiftUs = range.outputMs * 1000 - startUs;
  const isLast = range === plan.ranges[plan.ranges.length - 1];
  const shape = plan.ground.kind === 'footage' ? plan.ground.shape : undefined;

  function add(sourceUs: number, outputUs = sourceUs + shiftUs) {
    const crop = cropAt(plan.video, shape, sourceUs / 1000);
    const before = frames[frames.length - 1]?.crop;
    const same = before?.x === crop.x && before.y === crop.y;
    frames.push({ outputUs, sourceUs, layerMs: Math.floor(outputUs / 1000), crop: same ? before : crop });
  }

  function repeatUntil(nextUs: number) {
    let last = frames[frames.length - 1]!;
    while (true) {
      const changeUs = nextLayerChangeMs(plan.layers, last.layerMs) * 1000;
      const latestUs = last.outputUs + REPEAT_US.furthest;
      const sourceUs = Math.max(last.outputUs + REPEAT_US.closest, Math.min(changeUs, latestUs)) - shiftUs;
      if (sourceUs > nextUs - sliverUs) return;
      add(sourceUs);
      last = frames[frames.length - 1]!;
    }
  }

  const lastUs = () => frames[frames.length - 1]!.sourceUs;
  let index = firstFrom(timesUs, startUs);
  const isNear = index < timesUs.length && timesUs[index]! < Math.min(endUs, startUs + sliverUs);
  add(isNear ? timesUs[index++]! : startUs, range.outputMs * 1000);
  const untilUs = range.endMs < plan.video.durationMs ? endUs - sliverUs : endUs;
  for (; index < timesUs.length && timesUs[index]! < untilUs; index++) {
    const sourceUs = timesUs[index]!;
    if (sourceUs - lastUs() > LONGEST_FRAME_US) repeatUntil(sourceUs);
    // A muxer's clock cannot tell frames apart that lie closer than this.
    if (sourceUs - lastUs() >= 100) add(sourceUs);
  }
  if (endUs - lastUs() <= LONGEST_FRAME_US) return;
  // A player takes the picture to end with its last frame, so one is put at the end.
  const closingUs = isLast ? endUs - REPEAT_US.closest : endUs;
  repeatUntil(closingUs);
  if (isLast) add(closingUs);
}

export function planFrames(plan: ExportPlan, { timesUs }: SourceFrames): Frame[] {
  const frames: Frame[] = [];
  for (const range of plan.ranges) addRange(plan, range, timesUs, frames);
  return frames;
}

/** Frames at an even rate, for an export that shows none of the source's. */
export function evenFrames({ ranges, output }: ExportPlan): SourceFrames {
  const length = Math.ceil((ranges[ranges.length - 1]!.endMs * output.frameRate) / 1000);
  const timesUs = Float64Array.from({ length }, (_, index) => Math.round((index * 1e6) / output.frameRate));
  return { timesUs, keyTimesUs: timesUs };
}

/** Splits frames wherever `valueOf` changes, and gives each run's first and last frame. */
export function steadyRuns<T>(frames: readonly Frame[], valueOf: (frame: Frame) => T) {
  const runs: { first: Frame; last: Frame; value: T }[] = [];
  for (const frame of frames) {
    const run = runs[runs.length - 1];
    const value = valueOf(frame);
    if (run?.value === value) run.last = frame;
    else runs.push({ first: frame, last: frame, value });
  }
  return runs;
}
