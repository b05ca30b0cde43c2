import { z } from 'zod';
import type { Rect } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import type { Inspection } from '../burnIn/types';
import { inputArgs, secondsArg } from './args';
import { ffmpegBytes, ffprobeText } from './execute';
import type { FFmpegRunner } from './runner';

const number = z.coerce.number().default(0);
const streamSchema = z.object({
  width: number,
  height: number,
  start_time: number,
  duration: number,
  nb_frames: number,
  nb_read_frames: number,
  extradata_hash: z.string().default(''),
});
const reportSchema = z.object({
  format: z.object({ nb_streams: number }),
  streams: z.array(streamSchema),
  packets: z.array(z.object({ flags: z.string() })).default([]),
});
const ENTRIES = `format=nb_streams:packet=flags:stream=${Object.keys(streamSchema.shape).join(',')}`;

/** A decoder would otherwise paper over a broken frame, and count it. */
const STRICTLY = ['-err_detect', 'explode'];
/** How far from its planned time a frame may lie, once two clocks have rounded it. */
const SLACK_US = 2000;

export async function inspect(
  runner: FFmpegRunner,
  file: LocalFile,
  decodeCount: number,
  signal?: AbortSignal,
): Promise<Inspection> {
  const text = await ffprobeText(runner, {
    args: [
      ...['-select_streams', 'v:0', '-read_intervals', `%+#${decodeCount}`, '-count_frames', ...STRICTLY],
      ...['-threads', decodeCount > 1 ? '0' : '1', '-show_data_hash', 'CRC32', '-show_entries', ENTRIES],
      ...['-of', 'json', ...inputArgs(file)],
    ],
    failure: 'media.errors.encodeFailed',
    signal,
  });
  const { format, streams, packets } = reportSchema.parse(JSON.parse(text));
  const video = streams[0] ?? streamSchema.parse({});
  return {
    width: video.width,
    height: video.height,
    frameCount: video.nb_frames,
    endUs: (video.start_time + video.duration) * 1e6,
    startsWithKeyFrame: packets[0]?.flags.startsWith('K') ?? false,
    decodedCount: video.nb_read_frames,
    parameters: video.extradata_hash,
    hasSound: format.nb_streams > streams.length,
  };
}

export function readLuma(
  runner: FFmpegRunner,
  file: LocalFile,
  timeUs: number,
  { x, y, width, height }: Rect,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const filters = [
    `trim=start=${secondsArg((timeUs - SLACK_US) / 1e6)}:end=${secondsArg((timeUs + SLACK_US) / 1e6)}`,
    `crop=${width}:${height}:${x}:${y}`,
    'format=yuv420p,extractplanes=y',
  ];
  return ffmpegBytes(runner, 'gray', {
    args: [
      ...[
        '-copyts',
        '-seek_timestamp',
        '1',
        '-noaccurate_seek',
        '-ss',
        secondsArg((timeUs + SLACK_US) / 1e6),
      ],
      ...[...STRICTLY, ...inputArgs(file), '-map', '0:v', '-vf', filters.join(',')],
      ...['-frames:v', '1', '-fps_mode', 'passthrough', '-f', 'rawvideo'],
    ],
    failure: 'media.errors.encodeFailed',
    signal,
  });
}
