import {
  type Input,
  type InputTrack,
  type InputVideoTrack,
  IsobmffInputFormat,
  VideoSampleSink,
} from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { type VideoInfo, videoInfoSchema } from '@/types/video';
import { AppError } from '@/utils/errors';
import { thumbnailSize, thumbnailTimeMs } from '../outputPlan';
import { createCanvas, toneMaps } from './canvas';
import { readEditList } from './mp4Boxes';
import { audioTrackOf, startOf, videoTrackOf, withInput } from './input';

const FRAME_RATE_PACKETS = 600;
/** An edit list of several pieces that changes the length by less than this only smooths the timing. */
const SMOOTHING_SECONDS = 0.5;

/** The frame that shows at a time, else the first. The caller closes it. */
export async function frameAt(track: InputVideoTrack, seconds: number) {
  const sink = new VideoSampleSink(track);
  const sample = await sink.getSample(seconds);
  if (sample) return sample;
  for await (const first of sink.samples()) return first;
  throw new AppError('media.errors.unsupported');
}

/** When a track stops playing, in seconds on the file's own clock. */
async function endOf(track: InputTrack, blob: Blob): Promise<number> {
  const end = await track.computeDuration();
  const isMp4 = (await track.input.getFormat()) instanceof IsobmffInputFormat;
  const edits = isMp4 ? await readEditList(blob, track.isVideoTrack() ? 'vide' : 'soun') : undefined;
  if (edits && edits.pieces > 1 && Math.abs(edits.end - end) > SMOOTHING_SECONDS) {
    throw new AppError('exports.errors.cuts');
  }
  return Math.min(end, edits?.end ?? end);
}

/** The tracks that an export uses, and their times in seconds on the file's own clock. */
export async function readSource(input: Input, blob: Blob) {
  const video = await videoTrackOf(input);
  const audio = await audioTrackOf(input);
  if ((await video.hasHighDynamicRange()) && !toneMaps()) throw new AppError('exports.errors.hdr');

  const start = await startOf(input);
  const videoEnd = await endOf(video, blob);
  const audioEnd = audio ? await endOf(audio, blob) : 0;
  const { averagePacketRate } = await video.computePacketStats(FRAME_RATE_PACKETS);
  const info = videoInfoSchema.parse({
    startMs: Math.round(start * 1000),
    durationMs: Math.round((Math.max(videoEnd, audioEnd) - start) * 1000),
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    frameRate: averagePacketRate || 30,
    hasAudio: audio !== null,
  });
  return { video, audio, start, videoEnd, audioEnd, info };
}
export type Source = Awaited<ReturnType<typeof readSource>>;

export const probe = (file: LocalFile): Promise<VideoInfo> =>
  withInput(file, undefined, async (input, blob) => {
    const { video, start, info } = await readSource(input, blob);
    // A browser may accept a codec's name and still fail on its pictures.
    (await frameAt(video, start)).close();
    return info;
  });

export const thumbnail = (file: LocalFile): Promise<Uint8Array> =>
  withInput(file, undefined, async (input, blob) => {
    const { video, start, info } = await readSource(input, blob);
    const context = createCanvas(thumbnailSize(info));
    const sample = await frameAt(video, start + thumbnailTimeMs(info) / 1000);
    try {
      sample.drawWithFit(context, { fit: 'fill' });
    } finally {
      sample.close();
    }
    const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return new Uint8Array(await jpeg.arrayBuffer());
  });
