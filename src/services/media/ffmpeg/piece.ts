import type { Still } from '@/rendering/stills';
import type { LocalFile } from '@/types/files';
import type { Drawings } from '../burnIn/types';
import type { ExportPlan, Piece } from '../plan';
import type { Watch } from '../types';
import { fileArg } from './args';
import { fromRgbFilter } from './colour';
import { encode } from './encode';
import { type Encoder, threadsFor } from './encoders';
import { withScratch, written } from './execute';
import { flatGraph, footageGraph } from './ground';
import { type FFmpegRunner, INPUT_PIPE } from './runner';
import type { Source } from './source';
import {
  clockFile,
  clockInputArgs,
  joinedBytes,
  spriteInputArgs,
  type Sprites,
  spriteStream,
} from './spriteStream';

export interface PieceJob extends Watch {
  source: Source;
  plan: ExportPlan;
  piece: Piece;
  drawings: Drawings;
  /** Options that choose a hardware decoder for the source. */
  decoderArgs: string[];
}

const asSprites = ({ rect, pixels, startMs, endMs }: Still): Sprites => ({
  rect,
  keyAt: (timeMs) => (timeMs >= startMs && timeMs < endMs ? 0 : null),
  nextChangeMs: (timeMs) => [startMs, endMs].find((edgeMs) => edgeMs > timeMs) ?? Infinity,
  render: () => pixels,
});

/** Lays a piece's drawings over its ground and encodes it. Sprites are drawn while FFmpeg works on earlier frames. */
export function encodePiece(runner: FFmpegRunner, encoder: Encoder, job: PieceJob): Promise<LocalFile> {
  const { source, plan, piece, drawings } = job;
  const { ground, output } = plan;
  const { frames } = piece;
  const threads = String(threadsFor(output, runner.cores ?? 0));
  return withScratch(runner, (scratch) => {
    const fileOf = (bytes: Uint8Array) => fileArg(written(scratch('ivf'), bytes));
    const { inputArgs, graph, colour } =
      ground.kind === 'footage'
        ? footageGraph(source, plan, ground, piece, scratch, [...job.decoderArgs, '-threads', threads])
        : flatGraph(plan, ground.kind === 'colour' ? ground.color : undefined);

    // There is one pipe, so each still is a small file of its own.
    const overlays = [
      ...drawings.stills.map((still) => ({
        ...still.rect,
        name: fileOf(joinedBytes([...spriteStream(asSprites(still), frames)])),
      })),
      { ...drawings.sprites.rect, name: INPUT_PIPE },
    ].filter(({ width, height }) => width > 0 && height > 0);
    const [pixels, mixing] = ground.kind === 'transparent' ? ['yuva444p', 'yuv444'] : ['yuva420p', 'yuv420'];
    const firstInput = inputArgs.length ? 2 : 1;
    const layers = overlays.map(({ x, y }, at) =>
      [
        `[under${at}]`,
        `[${firstInput + at}:v]${fromRgbFilter(colour, pixels)}[over${at}]`,
        `[under${at}][over${at}]overlay=${x}:${y}:format=${mixing}`,
      ].join(';'),
    );

    return encode(runner, encoder, {
      signal: job.signal,
      onProgress: job.onProgress,
      output,
      colour,
      inputArgs: [
        ...['-filter_complex_threads', threads, '-copyts'],
        ...clockInputArgs(fileOf(clockFile(frames, output.frameRate))),
        ...inputArgs,
        ...overlays.flatMap(({ name }) => spriteInputArgs(name)),
      ],
      graph: graph + layers.join(''),
      input: overlays.some(({ name }) => name === INPUT_PIPE) ? spriteStream(drawings.sprites, frames) : [],
      frameCount: frames.length,
      durationMs: (piece.endUs - piece.startUs) / 1000,
    });
  });
}
