import { clamp } from '@/utils/numbers';
import type { Size, Span } from '../model';
import type { Area } from './frame';
import type { Backdrop } from './schema';

/** The frame of a source that has only sound, until the user chooses a shape. */
export const SOUND_ONLY_FRAME = { width: 1080, height: 1920, frameRate: 30 };

export const DEFAULT_BACKDROP: Backdrop = { color: '#0F2A33', photos: [] };

/** A photo for as long as it shows. */
export interface Slide extends Span {
  imageId: string;
  aspect: number;
  /** Which of the slow moves it makes. Neighbours differ. */
  move: number;
}

/** How much larger than the frame a photo is at the start and the end of its move, and which way it leans there. */
const MOVES = [
  { zoom: [1, 1.12], lean: [0, 0] },
  { zoom: [1.12, 1.12], lean: [-1, 1] },
  { zoom: [1.12, 1], lean: [0, 0] },
  { zoom: [1.12, 1.12], lean: [1, -1] },
] as const;
/** A photo that shows for less than this makes only part of its move, so that none is quick. */
const WHOLE_MOVE_MS = 5000;
/** The furthest that a photo slides each way, as a share of the frame's width. */
const SLIDE_SHARE = 0.06;

export function slidesOf({ photos }: Backdrop, durationMs: number): Slide[] {
  return photos
    .map(({ imageId, aspect, startMs }, index) => ({
      imageId,
      aspect,
      startMs: index === 0 ? 0 : startMs,
      endMs: Math.min(durationMs, photos[index + 1]?.startMs ?? durationMs),
      move: index % MOVES.length,
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** Where the whole photo lies at a time, in the frame's pixels and fractions of them. It always covers the frame. */
export function slideAreaAt(slide: Slide, frame: Size, timeMs: number): Area {
  'worklet';
  const { zoom, lean } = MOVES[slide.move]!;
  const progress = clamp(
    (timeMs - slide.startMs) / Math.max(WHOLE_MOVE_MS, slide.endMs - slide.startMs),
    0,
    1,
  );
  const now = ([from, to]: readonly [number, number]) => from + (to - from) * progress;
  const width = Math.max(frame.width, frame.height * slide.aspect) * now(zoom);
  const height = width / slide.aspect;
  const x = (frame.width - width) / 2 + now(lean) * SLIDE_SHARE * frame.width;
  return { x, y: (frame.height - height) / 2, width, height };
}

/** The same photos, each for an equal share of the sound. */
export const spreadEvenly = (photos: Omit<Backdrop['photos'][number], 'startMs'>[], durationMs: number) =>
  photos.map((photo, index) => ({ ...photo, startMs: Math.round((index * durationMs) / photos.length) }));
