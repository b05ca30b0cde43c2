import { type Input, type InputTrack, type InputVideoTrack, IsobmffInputFormat } from 'mediabunny';
import { DEFAULT_BACKDROP, SOUND_ONLY_FRAME } from '@/captions/framing';
import type { LocalFile } from '@/types/files';
import { type VideoInfo, videoInfoSchema } from '@/types/video';
import { AppError } from '@/utils/errors';
import { thumbnailSize, thumbnailTimeMs } from '../../outputPlan';
import { createCanvas, toneMaps } from '../picture/canvas';
import { frameAt } from './decoding';
import { soundTracksOf, startOf, videoTrackOf, withInput } from './input';
import { readEditList } from './mp4Boxes';

const FRAME_RATE_PACKETS = 600;
/** An edit list of several pieces that changes the length by less than this only smooths the timing. */
const SMOOTHING_SECONDS = 0.5;

/** When a track stops playing, in seconds on the file's own clock. */
async function endOf(track: InputTrack, blob: Blob): Promise<number> {
  const end = await track.computeDuration();
  const isMp4 = (await track.input.getFormat()) instanceof IsobmffInputFormat;
  const edits = isMp4 ? await readEditList(blob, track.id) : undefined;
  if (edits && edits.pieces > 1 && Math.abs(edits.end - end) > SMOOTHING_SECONDS) {
    throw new AppError('exports.errors.cuts');
  }
  return Math.min(end, edits?.end ?? end);
}

async function shapeOf(video: InputVideoTrack) {
  if ((await video.hasHighDynamicRange()) && !toneMaps()) throw new AppError('exports.errors.hdr');
  const { averagePacketRate } = await video.computePacketStats(FRAME_RATE_PACKETS);
  return {
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    frameRate: averagePacketRate || 30,
  };
}

/** The tracks that an export uses, and their times in seconds on the file's own clock. */
export async function readSource(input: Input, blob: Blob) {
  const video = await videoTrackOf(input);
  const sounds = await soundTracksOf(input);
  if (!video && !sounds.length) throw new AppError('media.errors.unsupported');

  const start = await startOf(input);
  const videoEnd = video ? await endOf(video, blob) : 0;
  const soundEnds = await Promise.all(sounds.map((track) => endOf(track, blob)));
  const info = videoInfoSchema.parse({
    ...(video ? await shapeOf(video) : { ...SOUND_ONLY_FRAME, soundOnly: true }),
    ...(sounds.length > 1 && { soundTracks: sounds.length }),
    startMs: Math.round(start * 1000),
    durationMs: Math.round((Math.max(videoEnd, ...soundEnds) - start) * 1000),
    hasAudio: sounds.length > 0,
  });
  return { input, blob, video, sounds, start, videoEnd, soundEnds, info };
}
export type Source = Awaited<ReturnType<typeof readSource>>;

export const probe = (file: LocalFile): Promise<VideoInfo> =>
  withInput(file, undefined, async (input, blob) => {
    const { video, start, info } = await readSource(input, blob);
    // A browser may accept a codec's name and still fail on its pictures.
    if (video) (await frameAt(video, start)).close();
    return info;
  });

export const thumbnail = (file: LocalFile): Promise<Uint8Array> =>
  withInput(file, undefined, async (input, blob) => {
    const { video, start, info } = await readSource(input, blob);
    const size = thumbnailSize(info);
    const context = createCanvas(size);
    context.fillStyle = DEFAULT_BACKDROP.color;
    context.fillRect(0, 0, size.width, size.height);
    const sample = video && (await frameAt(video, start + thumbnailTimeMs(info) / 1000));
    try {
      sample?.drawWithFit(context, { fit: 'fill' });
    } finally {
      sample?.close();
    }
    const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return new Uint8Array(await jpeg.arrayBuffer());
  });
