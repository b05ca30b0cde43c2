import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { frameTimesMs } from '../support/frames';
import { ffmpeg, makeFile, scratchFolder } from '../support/videos';

export const FRAME = { width: 320, height: 180 };
export const RATE = 48_000;
const BITS = 16;
const CELL = FRAME.width / BITS;

/** The ways of making a small H.264 file that every browser decodes. */
export const H264 = ['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '16', '-pix_fmt', 'yuv420p'];
export const lavfi = (source: string) => ['-f', 'lavfi', '-i', source];

/** Sound in which no two moments are alike, and which AAC keeps well. */
export const rumble = (seconds: number) =>
  lavfi(`anoisesrc=seed=7:amplitude=0.5:sample_rate=${RATE}:duration=${seconds},lowpass=900,lowpass=900`);

/** A video whose top rows spell each frame's number, over `rumble`. `timing` may move or drop its frames. */
export function countingVideo({ seconds = 1, frameRate = 30_000 / 1001, timing = 'null' }) {
  const counter = `nullsrc=size=${BITS}x9:rate=${frameRate}:duration=${seconds},format=gray`;
  const cells = `geq=lum='if(Y,90,255*mod(floor(N/pow(2,X)),2))',scale=${FRAME.width}:${FRAME.height}:flags=neighbor`;
  const path = makeFile('counting.mp4', [
    ...[...lavfi(`${counter},${cells},setsar=1`), ...rumble(seconds), '-vf', `settb=1/90000,${timing}`],
    ...[...H264, '-bf', '2', '-g', '30', '-fps_mode', 'passthrough', '-enc_time_base:v', '1/90000'],
    ...['-c:a', 'aac', '-aac_coder', 'fast'],
  ]);
  return { path, frames: numberedFrames(path) };
}

/** Each frame's time, and the number that it shows. */
export function numberedFrames(path: string) {
  const cells = ffmpeg([
    ...['-i', `file:${path}`, '-vf', `crop=${FRAME.width}:${CELL}:0:0,scale=${BITS}:1:flags=area`],
    ...['-fps_mode', 'passthrough', '-enc_time_base', '1/90000', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'],
  ]);
  return frameTimesMs(path).map((timeMs, index) => ({
    timeMs,
    number: cells
      .subarray(index * BITS, (index + 1) * BITS)
      .reduce((sum, level, bit) => sum + ((level >> 7) << bit), 0),
  }));
}

/** The first channel, from the file's time 0. */
export function samplesOf(path: string) {
  const filters = `aresample=${RATE}:async=1:min_hard_comp=0.02:first_pts=0,pan=mono|c0=c0`;
  const bytes = ffmpeg(['-copyts', '-i', `file:${path}`, '-vn', '-af', filters, '-f', 'f32le', '-']);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** By how many milliseconds 50 ms of `output` comes later than the same sound in `source` should put it. */
export function latenessMs(output: Float32Array, outputMs: number, source: Float32Array, sourceMs: number) {
  const [at = 0, from = 0] = [outputMs, sourceMs].map((ms) => Math.round((ms * RATE) / 1000));
  let best = { lag: NaN, distance: Infinity };
  for (let lag = -RATE / 20; lag <= RATE / 20; lag += 4) {
    let distance = 0;
    for (let i = 0; i < RATE / 20; i += 12) distance += (output[at + i]! - source[from + i - lag]!) ** 2;
    if (distance < best.distance) best = { lag, distance };
  }
  return (best.lag * 1000) / RATE;
}

/** The amplitude of one pitch in some samples. */
export function strengthOf(samples: Float32Array, hertz: number, rate = RATE) {
  let [sine, cosine] = [0, 0];
  samples.forEach((sample, index) => {
    sine += sample * Math.sin((2 * Math.PI * hertz * index) / rate);
    cosine += sample * Math.cos((2 * Math.PI * hertz * index) / rate);
  });
  return (2 * Math.hypot(sine, cosine)) / samples.length;
}

/** Transport streams, one after another, as a camera or a broadcast joins them. */
export function spliced(name: string, parts: { atSeconds: number; args: string[] }[]) {
  const path = join(scratchFolder(), name);
  const bytes = parts.map(({ atSeconds, args }) =>
    readFileSync(makeFile('part.ts', [...args, '-output_ts_offset', String(1 + atSeconds)])),
  );
  writeFileSync(path, Buffer.concat(bytes));
  return path;
}
