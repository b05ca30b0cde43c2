import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import type { ExportPlan, Piece } from '../plan';
import { fingerprintOf } from '../plan/fingerprints';
import type { BurnJob, Watch } from '../types';
import { captionProbes, checkCaption, checkFile, encodeFailure } from './checks';
import { withDrawings } from './drawings';
import type { Kept, Parts } from './pieceCache';
import { together } from './together';
import type { ExportEngine, JoinedSound, PieceEncoder } from './types';

/** The rest of the progress bar is for joining the pieces and checking the file. */
const ENCODING_SHARE = 0.96;
/** A hardware encoder's first piece is decoded up to here, which covers its first few key frames. */
const PROOF_FRAMES = 300;

/** An export under way. */
export interface Export {
  engine: ExportEngine;
  job: BurnJob;
  plan: ExportPlan;
  parts: Parts;
}

export const keyOf = (encoder: PieceEncoder, piece: Piece): string =>
  `${piece.fingerprint}-${fingerprintOf(encoder.id)}`;

function expectedOf({ output }: ExportPlan, pieces: readonly Piece[]) {
  const { frames } = pieces[pieces.length - 1]!;
  return {
    width: output.width,
    height: output.height,
    frameCount: sum(pieces.map((piece) => piece.frames.length)),
    lastFrameUs: frames[frames.length - 1]!.outputUs - pieces[0]!.startUs,
  };
}

/** Encodes the pieces that are not kept already, and checks and keeps each as soon as it is done. */
export async function encodePieces(
  { engine, job, plan, parts }: Export,
  encoder: PieceEncoder,
  pieces: readonly Piece[],
  signal: AbortSignal,
): Promise<LocalFile[]> {
  const kept = new Map<Piece, Kept>();
  let parameters: string | undefined;
  function matching(part: Kept): Kept {
    parameters ??= part.parameters;
    if (part.parameters !== parameters) throw encodeFailure('the pieces do not match');
    return part;
  }
  for (const piece of pieces) {
    const part = await parts.find(keyOf(encoder, piece));
    if (part) kept.set(piece, matching(part));
  }

  const missing = pieces.filter((piece) => !kept.has(piece));
  const frameCount = sum(missing.map(({ frames }) => frames.length));
  let framesDone = 0;

  async function encodeChecked(piece: Piece, watch: Watch): Promise<Kept> {
    const file = await withDrawings(job.renderer, plan, piece.layerSpan, watch.signal, (drawings) =>
      encoder.encode(piece, drawings, watch),
    );
    try {
      const isProof = encoder.hardware && piece === missing[0];
      const decodedCount = isProof ? Math.min(PROOF_FRAMES, piece.frames.length) : 1;
      const expected = { ...expectedOf(plan, [piece]), decodedCount, hasSound: false };
      const found = await checkFile(engine, file, expected, watch.signal);
      return matching({ file, parameters: fingerprintOf(found.parameters) });
    } catch (error) {
      await engine.discard(file);
      throw error;
    }
  }

  async function make(piece: Piece, signal: AbortSignal) {
    let reached = 0;
    const onProgress = (share: number) => {
      if (!(share > reached)) return;
      framesDone += (share - reached) * piece.frames.length;
      reached = share;
      job.onProgress?.((framesDone / frameCount) * ENCODING_SHARE);
    };
    const work = () => encodeChecked(piece, { signal, onProgress });
    const part = await (encoder.persist?.(work, signal) ?? work());
    kept.set(piece, await parts.keep(keyOf(encoder, piece), part));
    onProgress(1);
  }

  let next = 0;
  const lane = async (signal: AbortSignal) => {
    while (next < missing.length) {
      throwIfCancelled(signal);
      await make(missing[next++]!, signal);
    }
  };
  await together(
    Array.from({ length: encoder.lanes }, () => lane),
    signal,
  );
  return pieces.map((piece) => kept.get(piece)!.file);
}

/** Joins the parts, and reads the result back: its shape, frames and sound, and that its captions show. */
export async function joinPieces(
  { engine, job, plan }: Export,
  pieces: readonly Piece[],
  files: readonly LocalFile[],
  sound: JoinedSound,
): Promise<LocalFile> {
  const { signal } = job;
  const onProgress = (share: number) => job.onProgress?.(ENCODING_SHARE + share * (0.99 - ENCODING_SHARE));
  const parts = pieces.map((piece, index) => ({ piece, file: files[index]! }));
  const file = await engine.join(plan, parts, sound, { signal, onProgress });
  const expected = { ...expectedOf(plan, pieces), decodedCount: 1, hasSound: sound.kind !== 'none' };
  const captionChecks = captionProbes(plan, pieces).map(
    ({ frame }) =>
      (signal: AbortSignal) =>
        withDrawings(
          job.renderer,
          plan,
          { startMs: frame.layerMs, endMs: frame.layerMs + 1 },
          signal,
          (drawings) => checkCaption(engine, file, frame, drawings, signal),
        ),
  );
  try {
    await together([(signal) => checkFile(engine, file, expected, signal), ...captionChecks], signal);
    return file;
  } catch (error) {
    await engine.discard(file);
    throw error;
  }
}
