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
  field_order: name,
  has_b_frames: number,
  color_range: name,
  color_space: name,
  color_transfer: name,
  color_primaries: name,
  sample_rate: number,
  channels: number,
});
const formatSchema = z.object({ format_name: z.string(), duration: number });
const dispositionSchema = z.object({ default: z.number(), attached_pic: z.number() });
const sideDataSchema = z.object({ displaymatrix: name, dv_profile: number });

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

/** The streams that can be decoded, and the stretch of the file's own clock that they cover. */
export interface Streams {
  /** FFmpeg's first name for the file's format. */
  container: string;
  video?: Stream;
  /** It has a picture, but none that can be decoded. */
  unreadablePicture: boolean;
  sounds: Stream[];
  /** Where playback starts, which is time 0 for captions. */
  startSeconds: number;
  /** 0 where the file does not state it. */
  durationSeconds: number;
}

/** These hold no length, so FFmpeg guesses one from the bit rate of their start. */
const BARE_SOUND = ['mp3', 'aac', 'amr'];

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
  const { streams, format } = reportSchema.parse(JSON.parse(text));
  // Cover art is not the video, and an iPhone's spatial audio track has no decoder.
  const pictures = streams.filter(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  const videos = pictures.filter((stream) => stream.codec_name && stream.width && stream.pix_fmt);
  const video = videos.find((stream) => stream.disposition.default) ?? videos[0];
  const sounds = streams.filter(
    (stream) => stream.codec_type === 'audio' && stream.codec_name && stream.sample_rate && stream.channels,
  );
  const used = video ? [video, ...sounds] : sounds;
  const startSeconds = Math.max(0, Math.min(...used.map((stream) => stream.start_time ?? 0)));

  // Matroska states no length for a stream, and counts the file's from 0 instead of from its start.
  const container = format.format_name.split(',')[0]!;
  const fileEnd = (container === 'matroska' ? 0 : startSeconds) + (format.duration ?? 0);
  const ends = used.map((stream) => (stream.duration ? (stream.start_time ?? 0) + stream.duration : fileEnd));
  return {
    container,
    video,
    unreadablePicture: pictures.length > 0 && !video,
    sounds,
    startSeconds,
    durationSeconds: BARE_SOUND.includes(container) ? 0 : Math.max(0, Math.max(...ends) - startSeconds),
  };
}
