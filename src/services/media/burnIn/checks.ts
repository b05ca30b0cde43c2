import { firstEndingAfter, type Size } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import type { ExportPlan, Frame, Piece } from '../plan';
import type { Drawings, ExportEngine, Inspection } from './types';

export const encodeFailure = (fault: string): AppError =>
  new AppError(
    'media.errors.encodeFailed',
    {},
    { cause: Object.assign(new Error(fault), { name: 'EncodingError' }) },
  );

export const noEncoder = ({ width, height }: Size): AppError =>
  new AppError('exports.errors.noEncoder', { width, height });

export const isMissingEncoder = (error: unknown): boolean =>
  error instanceof AppError && error.code === 'exports.errors.noEncoder';

/** Whether another way of encoding might succeed. */
export const isEncodeFailure = (error: unknown): boolean =>
  error instanceof AppError && error.code === 'media.errors.encodeFailed';

export interface Expected extends Size {
  frameCount: number;
  /** When the last frame starts. */
  lastFrameUs: number;
  decodedCount: number;
  hasSound: boolean;
}

/** Muxers guess how long a file's last frame lasts, and some guess nothing. */
const END_SLACK_US = { before: 50_000, after: 1_100_000 };

function faultIn(found: Inspection, expected: Expected): string | undefined {
  if (found.width !== expected.width || found.height !== expected.height) return 'wrong shape';
  if (found.frameCount !== expected.frameCount) return 'frames missing';
  if (!found.startsWithKeyFrame) return 'no first key frame';
  if (found.decodedCount < expected.decodedCount) return 'frames do not decode';
  if (found.hasSound !== expected.hasSound) return 'wrong sound';
  const overUs = found.endUs - expected.lastFrameUs;
  return overUs < -END_SLACK_US.before || overUs > END_SLACK_US.after ? 'frames retimed' : undefined;
}

/** Some hardware encoders report success after writing nothing, dropping frames or losing their first key frame. */
export async function checkFile(
  engine: Pick<ExportEngine, 'inspect'>,
  file: LocalFile,
  expected: Expected,
  signal?: AbortSignal,
): Promise<Inspection> {
  const found = await engine.inspect(file, expected.decodedCount, signal);
  const fault = faultIn(found, expected);
  if (fault) throw encodeFailure(fault);
  return found;
}

/** Captions that fade or pop in have settled by then. */
const SETTLED_MS = 300;
/** Compression moves the inside of a letter by far less than this. */
const LUMA_SLACK = 48;
const FEWEST_PIXELS = 30;
/** A phone has no JIT, so a large sprite is only sampled. */
const MOST_SAMPLES = 40_000;

export interface Probe {
  piece: Piece;
  frame: Frame;
}

/**
 * Frames that must show a caption: in the first piece that has one, and in the last. Each is early in its piece,
 * so that little has to be decoded to reach it.
 */
export function captionProbes({ layers: { segments } }: ExportPlan, pieces: readonly Piece[]): Probe[] {
  const showsCaption = ({ layerMs }: Frame) => {
    const segment = segments[firstEndingAfter(segments, layerMs)];
    return (
      !!segment && layerMs >= Math.min(segment.startMs + SETTLED_MS, (segment.startMs + segment.endMs) / 2)
    );
  };
  const hasCaption = (piece: Piece) => piece.frames.some(showsCaption);
  return [...new Set([pieces.find(hasCaption), [...pieces].reverse().find(hasCaption)])].flatMap((piece) =>
    piece ? [{ piece, frame: piece.frames.find(showsCaption)! }] : [],
  );
}

/**
 * Whether a frame's luma agrees with a sprite where the sprite is solid. Its light and its dark parts are judged
 * apart, since footage can match one of them by chance.
 */
export function showsSprite(luma: Uint8Array, rgba: Uint8Array, { width, height }: Size): boolean {
  const lumaAt = (at: number) =>
    rgba[at * 4 + 3] === 255
      ? 16 + 0.1826 * rgba[at * 4]! + 0.6142 * rgba[at * 4 + 1]! + 0.062 * rgba[at * 4 + 2]!
      : NaN;
  const tones = [0, 1].map(() => ({ count: 0, agreeing: 0 }));
  const step = 1 + 2 * Math.floor((width * height) / MOST_SAMPLES / 2);
  for (let at = width; at < width * (height - 1); at += step) {
    const drawn = lumaAt(at);
    if (!drawn || ![-1, 1, -width, width].every((by) => Math.abs(lumaAt(at + by) - drawn) < 16)) continue;
    const tone = tones[drawn < 128 ? 0 : 1]!;
    tone.count++;
    if (Math.abs(luma[at]! - drawn) <= LUMA_SLACK) tone.agreeing++;
  }
  return tones.every(({ count, agreeing }) => count < FEWEST_PIXELS || agreeing > count / 2);
}

export async function checkCaption(
  engine: ExportEngine,
  file: LocalFile,
  { outputUs, layerMs }: Frame,
  { sprites }: Drawings,
  signal?: AbortSignal,
) {
  const { rect } = sprites;
  if (rect.width * rect.height === 0) return;
  const [luma, rgba] = await Promise.all([
    engine.readLuma(file, outputUs, rect, signal),
    Promise.resolve().then(() => sprites.render(layerMs)),
  ]);
  if (luma.length !== rect.width * rect.height) throw encodeFailure('a frame does not decode');
  if (!showsSprite(luma, rgba, rect)) throw encodeFailure('a caption is missing');
}
