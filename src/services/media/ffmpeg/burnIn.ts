import type { ExportEngine } from '../burnIn/types';
import { TRANSPARENT_ENCODER } from './encoders';
import { join } from './join';
import { listFrames } from './packets';
import { encodePiece } from './piece';
import type { FFmpegRunner } from './runner';
import { encodeSound, measureLoudness, soundTracksOf } from './soundtrack';
import type { Source } from './source';
import { inspect, readLuma } from './verify';

/** FFmpeg's side of an export of one source. */
export async function exportEngineFor(
  runner: FFmpegRunner,
  source: Source,
  signal?: AbortSignal,
): Promise<ExportEngine> {
  return {
    video: source.info,
    soundTracks: await soundTracksOf(runner, source, signal),
    listFrames: (span, signal) => listFrames(runner, source, source.video!, span, signal),
    encodersFor: async (plan) =>
      (plan.ground.kind === 'transparent' ? [TRANSPARENT_ENCODER] : runner.encoders).map((encoder) => ({
        id: [encoder.name, encoder.pixelFormat, ...encoder.settings(plan.output)].join(' '),
        lanes: runner.lanes,
        hardware: encoder.hardware ?? false,
        lastResort: encoder.codec === 'mpeg4',
        encode: (piece, drawings, watch) =>
          encodePiece(runner, encoder, { ...watch, source, plan, piece, drawings }),
      })),
    measureLoudness: (sound, gainDb, signal) => measureLoudness(runner, source, sound, gainDb, signal),
    encodeSound: (sound, gainDb, watch) => encodeSound(runner, source, sound, gainDb, watch.signal),
    join: (...args) => join(runner, source, ...args),
    inspect: (...args) => inspect(runner, ...args),
    readLuma: (...args) => readLuma(runner, ...args),
    discard: (file) => runner.remove(file),
  };
}
