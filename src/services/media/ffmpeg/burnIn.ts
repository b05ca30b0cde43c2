import { AppError } from '@/utils/errors';
import type { OutputPlan } from '../outputPlan';
import type { EncodedVideo, Watch } from '../types';
import { inputArgs } from './args';
import { soundtrackArgs } from './audio';
import { fromRgbFilter } from './colour';
import { encode } from './encode';
import { ffprobeText } from './execute';
import { withPicture } from './picture';
import type { FFmpegRunner } from './runner';
import { type FrameList, rotationOf, type Source, timelineInputArgs } from './source';
import { SPRITE_INPUT_ARGS, type Sprites, spriteStream } from './spriteStream';

export type PlacedSprites = Sprites & { rect: { x: number; y: number } };

/** A download that broke off keeps its header, which still promises the whole length. */
function isCutShort({ video, startSeconds }: Source, { times, endSeconds }: FrameList): boolean {
  const promisedEnd = (video.start_time ?? 0) - startSeconds + (video.duration ?? 0);
  return times.length === 0 || (times.length < (video.nb_frames ?? 0) && endSeconds < promisedEnd - 0.5);
}

async function countDecodable(runner: FFmpegRunner, { file, video }: Source, signal?: AbortSignal) {
  const count = await ffprobeText(runner, {
    args: [
      ...['-threads', '0', '-select_streams', String(video.index), '-count_frames'],
      ...['-show_entries', 'stream=nb_read_frames', '-of', 'csv=p=0', ...inputArgs(file)],
    ],
    failure: 'media.errors.damaged',
    signal,
  });
  return parseInt(count, 10);
}

/** Lays sprites over the source and encodes the result. They are drawn while FFmpeg works on earlier frames. */
export async function burnSprites(
  runner: FFmpegRunner,
  source: Source,
  frames: FrameList,
  plan: OutputPlan,
  sprites: PlacedSprites,
  watch: Watch,
): Promise<EncodedVideo> {
  const { video, audio } = source;
  if (isCutShort(source, frames)) throw new AppError('media.errors.damaged');
  const { x, y, width, height } = sprites.rect;
  const hasSprites = width > 0 && height > 0;
  let decodable: Promise<number> | undefined;

  return withPicture(runner, video, plan, ({ filters, colour }) => {
    const picture = `[0:${video.index}]${filters}`;
    const overlay = [
      `${picture}[picture]`,
      `[1:v]${fromRgbFilter(colour, 'yuva420p')}[sprite]`,
      `[picture][sprite]overlay=${x}:${y}`,
    ];
    return encode(runner, {
      ...watch,
      plan,
      colour,
      inputArgs: [
        // When a recording changes size midway, rebuilding the graph would lose the sprite on show. Only
        // `scale` can adapt instead, and FFmpeg puts its rotation ahead of that.
        ...(rotationOf(video) === undefined ? ['-reinit_filter:v', '0'] : []),
        ...timelineInputArgs(source.file, source),
        ...(hasSprites ? SPRITE_INPUT_ARGS : []),
      ],
      graph: hasSprites ? overlay.join(';') : picture,
      soundArgs: soundtrackArgs(audio, plan.capped),
      input: () => (hasSprites ? spriteStream(sprites, frames.times) : []),
      expected: {
        durationSeconds: source.durationSeconds,
        frameCount: frames.times.length,
        lastFrameSeconds: frames.times[frames.times.length - 1]!,
        hasAudio: audio !== undefined,
        countDecodable: () => (decodable ??= countDecodable(runner, source, watch.signal)),
      },
    });
  });
}
