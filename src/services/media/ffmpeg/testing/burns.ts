import { readFileSync, writeFileSync } from 'node:fs';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import { localFile } from '../../../../../tools/ffmpeg/desktopMedia';
import { desktopRunner } from '../../../../../tools/ffmpeg/desktopRunner';
import { decodeFrames, frameTimesMs, inspect } from '../../../../../tests/support/frames';
import { ffmpeg, scratchFolder } from '../../../../../tests/support/videos';
import { loadNodeRenderer } from '../../../../../tools/skia/nodeRenderer';
import { burnIn } from '../../burnIn';
import { pathOf } from '../args';
import { exportEngineFor } from '../burnIn';
import { sourceOf } from '../source';
import { readStreams } from '../streams';

/** Sprites of one flat colour. */
export function flatSprites(rgba, rect = { x: 16, y: 16, width: 32, height: 32 }) {
  const pixels = Uint8Array.from({ length: rect.width * rect.height * 4 }, (_, at) => rgba[at % 4]);
  return { rect, keyAt: () => 0, nextChangeMs: () => Infinity, render: () => pixels };
}

const BITS = 8;
const CELL = 16;

/** Sprites that spell the last eight bits of `numberAt(timeMs)` in black and white cells. */
export function numberedSprites(numberAt = (timeMs) => timeMs) {
  const rect = { x: 0, y: 0, width: BITS * CELL, height: CELL };
  const pixels = new Uint32Array(rect.width * rect.height);
  const drawnAt = [];
  return {
    rect,
    drawnAt,
    keyAt: numberAt,
    nextChangeMs: (timeMs) => timeMs + 1,
    render(timeMs) {
      drawnAt.push(timeMs);
      const number = numberAt(timeMs);
      for (let at = 0; at < pixels.length; at++) {
        pixels[at] = (number >> Math.floor((at % rect.width) / CELL)) & 1 ? 0xffffffff : 0xff000000;
      }
      return new Uint8Array(pixels.buffer);
    },
  };
}

/** The number that `numberedSprites` left on each frame. */
export function readNumbers(path) {
  const cells = ffmpeg([
    ...['-i', `file:${path}`, '-vf', `crop=${BITS * CELL}:${CELL}:0:0,scale=${BITS}:1:flags=area`],
    ...['-fps_mode', 'passthrough', '-enc_time_base', '1/90000', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'],
  ]);
  return Array.from({ length: cells.length / BITS }, (_, frame) =>
    cells
      .subarray(frame * BITS, (frame + 1) * BITS)
      .reduce((sum, level, bit) => sum + ((level >> 7) << bit), 0),
  );
}

/** Exports through the shared driver, with `sprites` in place of drawn captions. */
export async function burn(path, sprites = flatSprites([255, 255, 255, 255]), options = {}) {
  const { runner = desktopRunner(scratchFolder()), ...job } = options;
  const file = localFile(path);
  const source = await sourceOf(runner, { ...(await readStreams(runner, file)), file });
  const engine = await exportEngineFor(runner, source);
  const withSprites = (encoder) => ({
    ...encoder,
    // Lanes would share the sprites' one buffer.
    lanes: 1,
    encode: (piece, _, watch) => encoder.encode(piece, { stills: [], sprites }, watch),
  });
  const captions = { segments: [], look: DEFAULT_LOOK, wordsPerCaption: null };
  const result = await burnIn(
    { ...engine, encodersFor: async (plan) => (await engine.encodersFor(plan)).map(withSprites) },
    { source: file, captions, renderer: await loadNodeRenderer(captions), ...job },
  );
  return { ...result, path: pathOf(result.file), info: source.info };
}

/**
 * How the output departs from the source's frames: in their times, and in the sprite that each shows. Frames may be
 * added only where the source has none for a tenth of a second, or at the very start.
 */
export function timingFaults(sourcePath, outputPath) {
  const startMs = Math.max(0, Number(inspect(sourcePath).format.start_time) * 1000);
  const wanted = frameTimesMs(sourcePath).map((timeMs) => timeMs - startMs);
  const times = frameTimesMs(outputPath);
  const numbers = readNumbers(outputPath);
  if (numbers.length !== times.length) return [`of ${times.length} frames, ${numbers.length} decode`];
  if (wanted[0] < 17) wanted[0] = 0;
  const faults = [];
  let next = 0;
  times.forEach((timeMs, index) => {
    if (Math.abs(timeMs - wanted[next]) < 0.05) {
      const sprite = Math.floor(wanted[next++] + 0.002) % 2 ** BITS;
      if (numbers[index] !== sprite) faults.push(`frame ${index} shows ${numbers[index]}, not ${sprite}`);
    } else if (next > 0 && wanted[next] - wanted[next - 1] <= 101)
      faults.push(`a frame was added at ${timeMs}`);
  });
  return next < wanted.length ? [`the frame at ${wanted[next]} is missing`] : faults;
}

/** Sets the display matrix of an MP4's first track to `[a, b, c, d]`. */
export function withMatrix(path, [a, b, c, d]) {
  const bytes = readFileSync(path);
  const matrix = bytes.lastIndexOf('tkhd') + 44;
  [a, b, 0, c, d].forEach((value, index) => bytes.writeInt32BE(value * 0x10000, matrix + index * 4));
  writeFileSync(path, bytes);
  return path;
}

export const firstFrame = (path) => decodeFrames(path, { indexes: [0] })[0];

export function isFastStart(path) {
  const bytes = readFileSync(path);
  return bytes.indexOf('moov') < bytes.indexOf('mdat');
}

/** A digest of the sound's packets, which is equal only if they were copied. */
export const soundDigest = (path) =>
  ffmpeg(['-i', `file:${path}`, '-map', '0:a:0', '-c', 'copy', '-f', 'md5', '-']).toString();
