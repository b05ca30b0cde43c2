import { applyCuts, type KeptRange, keptRanges, outputLength } from '@/captions/cuts';
import {
  type Area,
  DEFAULT_BACKDROP,
  frameSize,
  groundCrop,
  pictureArea,
  type Shape,
  type Slide,
  slidesOf,
  type Sound,
} from '@/captions/framing';
import { type Layers, layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { type OutputPlan, planOutput, type Shrink } from '../outputPlan';

/** The captions alone, to lay over the video in another editor. */
export type Overlay = 'green' | 'transparent';

export interface ExportRequest {
  captions: Captions;
  video: VideoInfo;
  /** Differs whenever the source's content does. Without it, pieces of different sources must not share a cache. */
  sourceId?: string;
  /** Absent for the source's size and quality. */
  shrink?: Shrink;
  overlay?: Overlay;
  /** Whether the device has a font or a picture that the document names, and which edition if there can be several. */
  has?: (assetId: string) => string | boolean | undefined;
}

/** What lies under the layers. */
export type Ground =
  | {
      kind: 'footage';
      shape?: Shape;
      /** Where each frame's crop goes in the output's picture. */
      area: Area;
      /** The part of the source that fills the rest of the picture, treated as `BLUR` says. */
      blurred?: Area;
    }
  /** The slides reach an engine as part of the sprites. Their times are the source's. */
  | { kind: 'colour'; color: string; slides: Slide[] }
  | { kind: 'transparent' };

export interface ExportPlan extends Pick<ExportRequest, 'video' | 'sourceId'> {
  output: OutputPlan;
  durationMs: number;
  /** What the output takes of the source, in order. */
  ranges: readonly KeptRange[];
  ground: Ground;
  /** In the output's time, laid out in `output.picture`. */
  layers: Layers;
  /** What the user asked of the sound. Null for a silent export. */
  sound: Sound | null;
  has: NonNullable<ExportRequest['has']>;
}

const KEYING_GREEN = '#00FF00';
/** Captions alone take the source's rate, so that they step with its frames, unless that rate is an odd one. */
const OVERLAY_RATES = { least: 23, most: 61, otherwise: 30 };

function groundOf({ captions, video, overlay }: ExportRequest, { picture }: OutputPlan): Ground {
  if (overlay === 'transparent') return { kind: 'transparent' };
  if (overlay === 'green') return { kind: 'colour', color: KEYING_GREEN, slides: [] };
  const { shape, backdrop = DEFAULT_BACKDROP } = captions;
  if (video.soundOnly) {
    return {
      kind: 'colour',
      color: backdrop.color.slice(0, 7),
      slides: slidesOf(backdrop, video.durationMs),
    };
  }
  const blurred = groundCrop(video, shape);
  return { kind: 'footage', shape, blurred, area: pictureArea(video, blurred && shape, picture) };
}

function frameRateOf({ video: { frameRate }, overlay }: ExportRequest): number {
  const isOdd = frameRate < OVERLAY_RATES.least || frameRate > OVERLAY_RATES.most;
  return overlay && isOdd ? OVERLAY_RATES.otherwise : frameRate;
}

/** The part of the plan that needs no look inside the source's file. */
export function planExport(request: ExportRequest): ExportPlan {
  const { captions, video, sourceId, overlay, has = () => true } = request;
  const kept = keptRanges(captions.cuts, video.durationMs);
  const durationMs = outputLength(kept);
  if (durationMs === 0) throw new AppError('media.errors.nothingKept');
  const frame = { ...frameSize(video, captions.shape), frameRate: frameRateOf(request) };
  const output = planOutput(frame, request.shrink);
  return {
    video,
    sourceId,
    output,
    durationMs,
    // Captions alone take nothing from the source, so their frames come at an even rate across its cuts.
    ranges: overlay ? [{ startMs: 0, endMs: durationMs, outputMs: 0 }] : kept,
    ground: groundOf(request, output),
    layers: layersOf(applyCuts(captions, video.durationMs)),
    sound: video.hasAudio && !overlay ? (captions.sound ?? {}) : null,
    has,
  };
}
