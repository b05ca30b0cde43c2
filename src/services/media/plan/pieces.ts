import type { Span } from '@/captions/model';
import type { ExportPlan } from './exportPlan';
import { pieceFingerprint } from './fingerprints';
import { evenFrames, firstFrom, type Frame, planFrames, type SourceFrames, steadyRuns } from './frames';

/** A stretch of the output that is encoded by itself, as a file whose first frame is a key frame at time 0. */
export interface Piece {
  /** Equal for pieces that show the same, wherever in the output they fall. It is safe in a file's name. */
  fingerprint: string;
  /** Its place in the output. The start is its first frame's time. */
  startUs: number;
  endUs: number;
  /** The times at which its layers are drawn. */
  layerSpan: Span;
  /** The source's key frame at which decoding starts. */
  keyUs: number;
  frames: Frame[];
}

/** Shorter pieces make a correction quicker, but each costs a key frame and the start of an encoder. */
const PIECE_US = { shortest: 2_000_000, longest: 8_000_000 };

/** It depends on the source alone, so that no edit moves a boundary. Each lane gets as many pieces as the next. */
function pieceLengthUs(sourceMs: number, lanes: number): number {
  const rounds = Math.ceil((sourceMs * 1000) / (lanes * PIECE_US.longest));
  return Math.max(PIECE_US.shortest, Math.round((sourceMs * 1000) / (lanes * rounds)));
}

/**
 * The source is marked off in equal lengths, and the first key frame in each starts a piece. No frame is then
 * decoded twice, and a cut changes only the pieces that it touches.
 */
function split(frames: Frame[], keyTimesUs: ArrayLike<number>, lengthUs: number): Frame[][] {
  const groups: Frame[][] = [];
  let nextUs = -Infinity;
  for (const frame of frames) {
    if (frame.sourceUs >= nextUs) {
      groups.push([]);
      const keyUs = keyTimesUs[firstFrom(keyTimesUs, frame.sourceUs + 1) - 1] ?? 0;
      const markUs = (Math.floor(Math.max(0, keyUs) / lengthUs) + 1) * lengthUs;
      nextUs = keyTimesUs[firstFrom(keyTimesUs, markUs)] ?? Infinity;
    }
    groups[groups.length - 1]!.push(frame);
  }
  return groups;
}

/** Which moments of the source the frames show, and how. The frames between follow from these and the layers. */
function footageOf({ ground, has }: ExportPlan, frames: Frame[]): unknown {
  const [first, last] = [frames[0]!, frames[frames.length - 1]!];
  const slides = ground.kind === 'colour' ? ground.slides : [];
  return [
    frames.length,
    first.outputUs % 1000,
    steadyRuns(frames, (frame) => frame.outputUs - first.outputUs - frame.sourceUs).map((run) => [
      run.first.sourceUs,
      run.last.sourceUs,
      run.value,
    ]),
    steadyRuns(frames, (frame) => frame.crop).map((run) => [run.first.sourceUs, run.value]),
    slides.filter(
      (slide) =>
        has(slide.imageId) && slide.endMs * 1000 > first.sourceUs && slide.startMs * 1000 <= last.sourceUs,
    ),
  ];
}

/**
 * The output's frames, as pieces for `lanes` encoders that work side by side, or as one piece. `source` is
 * needed only where the ground is footage.
 */
export function planPieces(
  plan: ExportPlan,
  source: SourceFrames | undefined,
  lanes: number | 'onePass',
): Piece[] {
  const index = source ?? evenFrames(plan);
  const { keyTimesUs } = index;
  const all = planFrames(plan, index);
  const groups =
    lanes === 'onePass' ? [all] : split(all, keyTimesUs, pieceLengthUs(plan.video.durationMs, lanes));
  return groups.map((frames, at) => {
    const [first, last] = [frames[0]!, frames[frames.length - 1]!];
    const layerSpan = { startMs: first.layerMs, endMs: last.layerMs + 1 };
    return {
      fingerprint: `${first.sourceUs}-${pieceFingerprint(plan, layerSpan, footageOf(plan, frames))}`,
      startUs: first.outputUs,
      endUs: groups[at + 1]?.[0]!.outputUs ?? plan.durationMs * 1000,
      layerSpan,
      keyUs: keyTimesUs[firstFrom(keyTimesUs, first.sourceUs + 1) - 1] ?? 0,
      frames,
    };
  });
}
