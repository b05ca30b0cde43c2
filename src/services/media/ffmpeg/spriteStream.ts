import type { Size } from '@/captions/model';
import { INPUT_PIPE } from './runner';

/*
 * Sprites travel as raw RGBA in IVF, the simplest container that FFmpeg reads with a time on each frame.
 * Nothing is compressed, and a sprite is sent once however long it shows.
 */

const TICKS_PER_SECOND = 1_000_000;

export interface Sprites {
  rect: Size;
  keyAt(timeMs: number): string | number | null;
  nextChangeMs(timeMs: number): number;
  render(timeMs: number): Uint8Array;
}

/** The probe options stop FFmpeg from waiting for several sprites before it starts. */
export const SPRITE_INPUT_ARGS = [
  ...['-f', 'ivf', '-c:v', 'rawvideo', '-probesize', '32', '-fpsprobesize', '0'],
  ...['-thread_queue_size', '8', '-i', INPUT_PIPE],
];

function fileHeader({ width, height }: Size): Uint8Array {
  const bytes = new Uint8Array(32);
  const view = new DataView(bytes.buffer);
  const writeTag = (at: number, tag: string) =>
    bytes.set(
      [...tag].map((letter) => letter.charCodeAt(0)),
      at,
    );
  writeTag(0, 'DKIF');
  view.setUint16(6, bytes.length, true);
  writeTag(8, 'RGBA');
  view.setUint16(12, width, true);
  view.setUint16(14, height, true);
  view.setUint32(16, TICKS_PER_SECOND, true);
  view.setUint32(20, 1, true);
  return bytes;
}

function frameHeader(byteLength: number, seconds: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(12));
  const ticks = Math.round(seconds * TICKS_PER_SECOND);
  view.setUint32(0, byteLength, true);
  view.setUint32(4, ticks % 2 ** 32, true);
  view.setUint32(8, Math.floor(ticks / 2 ** 32), true);
  return new Uint8Array(view.buffer);
}

/** The caption time of a frame. The nudge covers FFmpeg's rounding of start times to microseconds. */
export const frameTimeMs = (seconds: number): number => Math.max(0, Math.floor(seconds * 1000 + 0.002));

/**
 * The pipe's bytes: a sprite for the first frame, then one for each frame whose captions differ from the
 * frame before. Each is stamped halfway between the two, so that no rounding can move it to another frame.
 */
export function* spriteStream(sprites: Sprites, frameSeconds: ArrayLike<number>): Generator<Uint8Array> {
  const blank = new Uint8Array(sprites.rect.width * sprites.rect.height * 4);
  yield fileHeader(sprites.rect);
  let shown: ReturnType<Sprites['keyAt']> | undefined;
  let steadyUntilMs = 0;
  for (let index = 0; index < frameSeconds.length; index++) {
    const seconds = frameSeconds[index]!;
    const timeMs = frameTimeMs(seconds);
    if (timeMs < steadyUntilMs) continue;
    steadyUntilMs = Math.max(timeMs + 1, sprites.nextChangeMs(timeMs));
    const key = sprites.keyAt(timeMs);
    if (key === shown) continue;
    shown = key;
    yield frameHeader(blank.length, index === 0 ? 0 : Math.max(0, (frameSeconds[index - 1]! + seconds) / 2));
    yield key === null ? blank : sprites.render(timeMs);
  }
}
