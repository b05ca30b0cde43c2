import type { Size } from '@/captions/model';
import type { VideoInfo } from '@/types/video';
import { clamp } from '@/utils/numbers';

export const KEY_FRAME_SECONDS = 2;
export const AUDIO_BITS_PER_SECOND = 128_000;
export const THUMBNAIL_SIDE = 480;

/** Hardware encoders need about this much for 1080p at 30 frames a second to look like its source. */
const FULL_HD = { pixels: 1920 * 1080, frameRate: 30, bitsPerSecond: 10_000_000 };

/** A smaller export: its shorter side, and its video bit rate. */
export interface Shrink {
  shortSide: number;
  bitsPerSecond: number;
}

type Footage = Pick<VideoInfo, 'width' | 'height' | 'frameRate'>;

/** The size of the encoded frame, which H.264 needs even, and how to fill it. */
export interface OutputPlan extends Size {
  /** The frame that captions are laid out in, at the top left. An odd side leaves one pixel of padding. */
  picture: Size;
  frameRate: number;
  bitsPerSecond: number;
  /** The bit rate was asked for, so an encoder that aims at a quality must also stay under it. */
  capped: boolean;
}

const evenAbove = (side: number) => side + (side % 2);
const nearestEven = (side: number) => Math.max(2, 2 * Math.round(side / 2));

/** Scales a size down to even sides. It is never enlarged. */
function reduced({ width, height }: Size, scale: number): Size {
  return scale >= 1
    ? { width, height }
    : { width: nearestEven(width * scale), height: nearestEven(height * scale) };
}

/** Bits grow more slowly than pixels and frames do, since neighbours resemble each other more. */
function fullQualityRate({ width, height, frameRate }: Footage): number {
  const area = ((width * height) / FULL_HD.pixels) ** 0.85;
  const pace = (clamp(frameRate, 15, 240) / FULL_HD.frameRate) ** 0.6;
  return Math.round(clamp(FULL_HD.bitsPerSecond * area * pace, 400_000, 60_000_000));
}

export function planOutput(video: Footage, shrink?: Shrink): OutputPlan {
  const picture = reduced(video, shrink ? shrink.shortSide / Math.min(video.width, video.height) : 1);
  const fullRate = fullQualityRate({ ...picture, frameRate: video.frameRate });
  return {
    width: evenAbove(picture.width),
    height: evenAbove(picture.height),
    picture,
    frameRate: video.frameRate,
    bitsPerSecond: Math.min(fullRate, shrink?.bitsPerSecond ?? Infinity),
    capped: shrink !== undefined,
  };
}

/** The export's size if the encoder spends its whole bit rate. */
export function estimateBytes(video: VideoInfo, shrink?: Shrink): number {
  const bitsPerSecond =
    planOutput(video, shrink).bitsPerSecond + (video.hasAudio ? AUDIO_BITS_PER_SECOND : 0);
  return Math.round((bitsPerSecond / 8) * (video.durationMs / 1000));
}

export const thumbnailSize = (video: Size): Size =>
  reduced(video, THUMBNAIL_SIDE / Math.max(video.width, video.height));

/** Where a thumbnail is taken: past a fade from black, and inside the shortest clip. */
export const thumbnailTimeMs = (video: VideoInfo): number => Math.min(1000, Math.floor(video.durationMs / 4));
