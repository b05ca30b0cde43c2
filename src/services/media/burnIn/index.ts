import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { findGainDb, type Piece, planExport, planPieces, planSound, type SoundPlan } from '../plan';
import type { BurnJob, EncodedVideo } from '../types';
import { encodePieces, type Export, joinPieces, keyOf } from './attempt';
import { isEncodeFailure, isMissingEncoder, noEncoder } from './checks';
import { openParts } from './pieceCache';
import { together } from './together';
import type { ExportEngine, JoinedSound, PieceEncoder } from './types';

async function soundOf(
  { engine, parts }: Export,
  sound: SoundPlan,
  signal: AbortSignal,
): Promise<JoinedSound> {
  if (sound.kind !== 'encode') return sound;
  const kept = await parts.find(sound.fingerprint);
  if (kept) return { kind: 'file', file: kept.file };
  const gainDb = sound.level ? await findGainDb((gain) => engine.measureLoudness(sound, gain, signal)) : 0;
  const made = await engine.encodeSound(sound, gainDb, { signal });
  return {
    kind: 'file',
    file: (await parts.keep(sound.fingerprint, { file: made, parameters: 'aac' })).file,
  };
}

async function attempt(run: Export, encoder: PieceEncoder, pieces: Piece[], sound: SoundPlan) {
  const soundKeys = sound.kind === 'encode' ? [sound.fingerprint] : [];
  await run.parts.keepOnly([...pieces.map((piece) => keyOf(encoder, piece)), ...soundKeys]);
  let files: LocalFile[] = [];
  let joined: JoinedSound = { kind: 'none' };
  try {
    await together(
      [
        async (signal) => (files = await encodePieces(run, encoder, pieces, signal)),
        async (signal) => (joined = await soundOf(run, sound, signal)),
      ],
      run.job.signal,
    );
    return await joinPieces(run, pieces, files, joined);
  } catch (error) {
    // Any part may be the cause, and none must fail the next export too.
    if (isEncodeFailure(error)) await run.parts.keepOnly([]);
    throw error;
  }
}

/**
 * Carries out an export on either engine. Each encoder is tried with pieces and then in one pass, until one gives
 * a file that passes its checks. What a cancelled or killed export has finished stays in the job's cache.
 */
export async function burnIn(engine: ExportEngine, job: BurnJob): Promise<EncodedVideo> {
  const plan = planExport({ ...job, video: engine.video });
  const { ranges, output } = plan;
  const kept = { startMs: ranges[0]!.startMs, endMs: ranges[ranges.length - 1]!.endMs };
  const [frames, encoders, parts] = await Promise.all([
    plan.ground.kind === 'footage' ? engine.listFrames(kept, job.signal) : undefined,
    engine.encodersFor(plan),
    openParts(job.cache, (file) => engine.discard(file)),
  ]);
  const sound = planSound(plan, engine.soundTracks);

  let furthest = 0;
  const onProgress = (share: number) => share > furthest && job.onProgress?.((furthest = share));
  const run = { engine, plan, parts, job: { ...job, onProgress } };
  const laneCounts = [...new Set(encoders.map(({ lanes }) => lanes))];
  const piecesFor = new Map(laneCounts.map((lanes) => [lanes, planPieces(plan, frames, lanes)]));
  const ways = encoders.map((encoder) => ({ encoder, pieces: piecesFor.get(encoder.lanes)! }));
  // The encoder that worked last time goes first, or trying the others would throw its pieces away.
  const resumed = ways.find(
    ({ encoder, pieces }) => !encoder.lastResort && pieces.some((piece) => parts.has(keyOf(encoder, piece))),
  );

  let failure: unknown = noEncoder(output);
  try {
    for (const { encoder, pieces } of new Set([resumed ?? [], ways].flat())) {
      for (const onePass of pieces.length > 1 ? [false, true] : [false]) {
        try {
          const file = await attempt(
            run,
            encoder,
            onePass ? planPieces(plan, frames, 'onePass') : pieces,
            sound,
          );
          onProgress(1);
          return { file, width: output.width, height: output.height, lastResortEncoder: encoder.lastResort };
        } catch (error) {
          throwIfCancelled(job.signal);
          if (isMissingEncoder(error)) break;
          if (!isEncodeFailure(error)) throw error;
          logFailure(`encode (${encoder.id}, ${onePass ? 'one pass' : 'pieces'})`, error);
          failure = error;
          furthest = 0;
        }
      }
    }
    throw failure;
  } finally {
    await parts.close();
  }
}
