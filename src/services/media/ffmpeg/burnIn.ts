import { Semaphore } from 'async-mutex';
import { isEncodeFailure } from '../burnIn/checks';
import type { ExportEngine, PieceEncoder } from '../burnIn/types';
import type { ExportPlan } from '../plan';
import { fingerprintOf } from '../plan/fingerprints';
import { type Encoder, encodesAtOnce, TRANSPARENT_ENCODER } from './encoders';
import { tryHardwareDecoder } from './hardwareDecoder';
import { join } from './join';
import { despiteLeaving } from './leaving';
import { listFrames } from './packets';
import { encodePiece } from './piece';
import type { FFmpegRunner } from './runner';
import { encodeSound, measureLoudness, soundTracksOf } from './soundtrack';
import type { Source } from './source';
import { inspect, readLuma } from './verify';

/** The options that decode each source, which are none for software. A second export needs no second trial. */
const decoders = new WeakMap<Source, string[]>();

function pieceEncoder(
  runner: FFmpegRunner,
  source: Source,
  plan: ExportPlan,
  encoder: Encoder,
): PieceEncoder {
  const turns = new Semaphore(encodesAtOnce(plan.output));
  let chipFailed = false;
  let usedChip = false;
  return {
    id: `${encoder.name}-${encoder.pixelFormat}-${fingerprintOf(encoder.settings(plan.output))}`,
    lanes: runner.lanes,
    hardware: encoder.hardware ?? false,
    lastResort: encoder.codec === 'mpeg4',
    async encode(piece, drawings, watch) {
      if (plan.ground.kind === 'footage' && !decoders.has(source)) {
        decoders.set(source, (await tryHardwareDecoder(runner, source, watch.signal)) ?? []);
      }
      const decoderArgs = chipFailed ? [] : (decoders.get(source) ?? []);
      usedChip = decoderArgs.length > 0;
      return turns.runExclusive(() =>
        encodePiece(runner, encoder, { ...watch, source, plan, piece, drawings, decoderArgs }),
      );
    },
    async persist(work, signal) {
      const run = () =>
        despiteLeaving(encoder.hardware || usedChip ? runner.screen : undefined, signal, work);
      try {
        return await run();
      } catch (error) {
        if (!usedChip || !isEncodeFailure(error)) throw error;
        chipFailed = true;
        return run();
      }
    },
  };
}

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
      (plan.ground.kind === 'transparent' ? [TRANSPARENT_ENCODER] : runner.encoders).map((encoder) =>
        pieceEncoder(runner, source, plan, encoder),
      ),
    measureLoudness: (sound, gainDb, signal) => measureLoudness(runner, source, sound, gainDb, signal),
    encodeSound: (sound, gainDb, watch) => encodeSound(runner, source, sound, gainDb, watch.signal),
    join: (...args) => join(runner, source, ...args),
    inspect: (...args) => inspect(runner, ...args),
    readLuma: (...args) => readLuma(runner, ...args),
    discard: (file) => runner.remove(file),
  };
}
