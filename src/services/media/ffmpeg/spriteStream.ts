import type { Size } from '@/captions/model';
import { sum } from '@/utils/numbers';
import type { Frame } from '../plan';

/*
 * Sprites travel as raw RGBA in IVF, the simplest container that FFmpeg reads with a time on each frame.
 * Nothing is compressed, and a sprite is sent once however long it shows.
 */

const TICKS_PER_SECOND = 1_000_000;

type Timed = Pick<Frame, 'outputUs' | 'layerMs'>;

export interface Sprites {
  rect: Size;
  keyAt(timeMs: number): string | number | null;
  nextChangeMs(timeMs: number): number;
  render(timeMs: number): Uint8Array;
}

const IVF = ['-f', 'ivf', '-c:v', 'rawvideo', '-threads', '1', '-thread_queue_size', '8'];

/** The probe options stop FFmpeg from waiting for several sprites before it starts. */
export const spriteInputArgs = (name: string): string[] => [
  ...[...IVF, '-probesize', '32', '-fpsprobesize', '0', '-i', name],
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

function frameHeader(byteLength: number, timeUs: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(12));
  view.setUint32(0, byteLength, true);
  view.setUint32(4, timeUs >>> 0, true);
  view.setInt32(8, Math.floor(timeUs / 2 ** 32), true);
  return new Uint8Array(view.buffer);
}

/**
 * A sprite for the first frame, then one for each frame whose captions differ from the frame before. Each is
 * stamped halfway between the two, so that no rounding can move it to another frame. Time 0 is the first frame's.
 */
export function* spriteStream(sprites: Sprites, frames: readonly Timed[]): Generator<Uint8Array> {
  const byteLength = sprites.rect.width * sprites.rect.height * 4;
  let blank: Uint8Array | undefined;
  yield fileHeader(sprites.rect);
  let shown: ReturnType<Sprites['keyAt']> | undefined;
  let steadyUntilMs = 0;
  for (const [index, { layerMs, outputUs }] of frames.entries()) {
    if (layerMs < steadyUntilMs) continue;
    steadyUntilMs = Math.max(layerMs + 1, sprites.nextChangeMs(layerMs));
    const key = sprites.keyAt(layerMs);
    if (key === shown) continue;
    shown = key;
    const halfwayUs = Math.round(((frames[index - 1]?.outputUs ?? outputUs) + outputUs) / 2);
    yield frameHeader(byteLength, halfwayUs - frames[0]!.outputUs);
    yield key === null ? (blank ??= new Uint8Array(byteLength)) : sprites.render(layerMs);
  }
}

export function joinedBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks.map(({ length }) => length)));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

const TICK = { width: 2, height: 2 };
/** FFmpeg tells an encoder the frame rate that it sees at the start of a stream, from 20 frames. */
const LEAD_TICKS = 48;

export const clockInputArgs = (name: string): string[] => [...IVF, '-fpsprobesize', '20', '-i', name];

/**
 * A tiny picture at each frame's time, which drives the output. Even ticks before time 0 give every piece the same
 * frame rate, whatever its own frames do.
 */
export function clockFile(frames: readonly Timed[], frameRate: number): Uint8Array {
  const stepUs = Math.round(TICKS_PER_SECOND / frameRate);
  const lead = Array.from({ length: LEAD_TICKS }, (_, index) => (index - LEAD_TICKS) * stepUs);
  const pixels = new Uint8Array(TICK.width * TICK.height * 4);
  const ticks = [...lead, ...frames.map(({ outputUs }) => outputUs - frames[0]!.outputUs)];
  return joinedBytes([
    fileHeader(TICK),
    ...ticks.flatMap((timeUs) => [frameHeader(pixels.length, timeUs), pixels]),
  ]);
}
