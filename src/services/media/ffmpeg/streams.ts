import { z } from 'zod';
import type { LocalFile } from '@/types/files';
import { inputArgs } from './args';
import { ffprobeText } from './execute';
import type { FFmpegRunner } from './runner';

const number = z.coerce.number().optional();
const name = z.string().optional();

/** "30000/1001" or "4:3". Unknown values, such as "0/0", become 0. */
const ratio = z
  .string()
  .default('')
  .transform((text) => {
    const [top = 0, bottom = 0] = text.split(/[/:]/).map(Number);
    return bottom > 0 ? top / bottom : 0;
  });

const streamSchema = z.object({
  index: z.number(),
  codec_type: name,
  codec_name: name,
  time_base: ratio,
  start_time: number,
  duration: number,
  nb_frames: number,
  bit_rate: number,
  width: number,
  height: number,
  sample_aspect_ratio: ratio,
  avg_frame_rate: ratio,
  r_frame_rate: ratio,
  pix_fmt: name,
  color_range: name,
  color_space: name,
  color_transfer: name,
  color_primaries: name,
  sample_rate: number,
  channels: number,
});
const formatSchema = z.object({ format_name: z.string(), duration: number });
const dispositionSchema = z.object({ default: z.number(), attached_pic: z.number() });
const sideDataSchema = z.object({ rotation: number, dv_profile: number });

const reportSchema = z.object({
  format: formatSchema,
  streams: z.array(
    streamSchema.extend({
      disposition: dispositionSchema,
      side_data_list: z.array(sideDataSchema).default([]),
    }),
  ),
});
type Report = z.infer<typeof reportSchema>;
export type Stream = Report['streams'][number];

const ENTRIES = Object.entries({
  format: formatSchema,
  stream: streamSchema,
  stream_disposition: dispositionSchema,
  stream_side_data: sideDataSchema,
})
  .map(([section, schema]) => `${section}=${Object.keys(schema.shape).join(',')}`)
  .join(':');

/** The streams that a player would choose, and the stretch of the file's own clock that they cover. */
export interface Streams {
  video?: Stream;
  audio?: Stream;
  /** Where playback starts, which is time 0 for captions. */
  startSeconds: number;
  durationSeconds: number;
}

/** An iPhone's spatial audio track has no decoder, and cover art is not the video. */
function choose({ streams }: Report, type: 'video' | 'audio'): Stream | undefined {
  const usable = streams.filter(
    (stream) =>
      stream.codec_type === type &&
      stream.codec_name &&
      !stream.disposition.attached_pic &&
      (type === 'video' ? stream.width && stream.pix_fmt : stream.sample_rate && stream.channels),
  );
  return usable.find((stream) => stream.disposition.default) ?? usable[0];
}

export async function readStreams(
  runner: FFmpegRunner,
  file: LocalFile,
  signal?: AbortSignal,
): Promise<Streams> {
  const text = await ffprobeText(runner, {
    args: ['-show_entries', ENTRIES, '-of', 'json', ...inputArgs(file)],
    failure: 'media.errors.unsupported',
    signal,
  });
  const report = reportSchema.parse(JSON.parse(text));
  const video = choose(report, 'video');
  const audio = choose(report, 'audio');
  const chosen = [video, audio].filter((stream) => stream !== undefined);
  const startSeconds = Math.max(0, Math.min(...chosen.map((stream) => stream.start_time ?? 0)));

  // Matroska states no length for a stream, and counts the file's from 0 instead of from its start.
  const { format_name: container, duration = 0 } = report.format;
  const fileEnd = container.startsWith('matroska') ? duration : startSeconds + duration;
  const ends = chosen.map((stream) =>
    stream.duration ? (stream.start_time ?? 0) + stream.duration : fileEnd,
  );
  return { video, audio, startSeconds, durationSeconds: Math.max(0, Math.max(...ends) - startSeconds) };
}
