import type { LocalFile } from '@/types/files';
import { clamp, sum } from '@/utils/numbers';
import type { ExportEngine } from '../burnIn/types';
import { fileArg, NO_TAGS, secondsArg } from './args';
import { ffmpegFile, withScratch, written } from './execute';
import type { FFmpegRunner } from './runner';
import { type Source, timelineInputArgs } from './source';

/** Copies the pieces and the sound into one fast-start file. */
export function join(
  runner: FFmpegRunner,
  source: Source,
  ...[plan, parts, sound, { signal, onProgress }]: Parameters<ExportEngine['join']>
): Promise<LocalFile> {
  const list = parts.map(
    ({ piece, file }) =>
      `file '${fileArg(file).replaceAll("'", "'\\''")}'\nduration ${secondsArg((piece.endUs - piece.startUs) / 1e6)}\n`,
  );
  const soundArgs =
    sound.kind === 'none'
      ? []
      : sound.kind === 'copy'
        ? [...timelineInputArgs(source), '-map', '0:v', '-map', `1:${source.sounds[sound.track]!.index}`]
        : ['-copyts', '-i', fileArg(sound.file), '-map', '0:v', '-map', '1:a'];

  // A muxer can only guess how long the last frame lasts.
  const { frames, endUs } = parts[parts.length - 1]!.piece;
  const lastIndex = sum(parts.map(({ piece }) => piece.frames.length)) - 1;
  const lastSeconds = secondsArg((endUs - frames[frames.length - 1]!.outputUs) / 1e6);
  const ending = `setts=pts=PTS:dts=DTS:duration='if(eq(N\\,${lastIndex})\\,${lastSeconds}/TB\\,DURATION)'`;

  const container = plan.ground.kind === 'transparent' ? 'mov' : 'mp4';
  return withScratch(runner, (scratch) =>
    ffmpegFile(runner, container, {
      args: [
        ...['-f', 'concat', '-safe', '0', '-auto_convert', '0'],
        ...['-i', fileArg(written(scratch('txt'), list.join(''))), ...soundArgs],
        ...['-c', 'copy', '-bsf:v', ending, ...NO_TAGS, '-movflags', '+faststart', '-f', container],
      ],
      failure: 'media.errors.encodeFailed',
      signal,
      onProgress: (writtenMs) => onProgress?.(clamp(writtenMs / plan.durationMs, 0, 1)),
    }),
  );
}
