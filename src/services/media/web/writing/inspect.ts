import { EncodedPacketSink, type Input, type InputVideoTrack } from 'mediabunny';
import type { Rect } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { encodeFailure } from '../../burnIn/checks';
import type { Inspection } from '../../burnIn/types';
import { bytesOf } from '../blobs';
import { footagePainter } from '../picture/footagePainter';
import { createPicture } from '../picture/yuv';
import { isWellFormed } from '../reading/avc';
import { frameAt, framesFrom } from '../reading/decoding';
import { withInput } from '../reading/input';
import { asEncoderFailure } from './h264';

/** Opens a file of our own making. If it cannot be read, its encoder is at fault. */
export const withWritten = <T>(
  file: LocalFile,
  signal: AbortSignal | undefined,
  work: (video: InputVideoTrack, input: Input) => Promise<T>,
): Promise<T> =>
  withInput(file, signal, async (input) => {
    const video = await input.getPrimaryVideoTrack();
    if (!video) throw encodeFailure('no picture');
    return work(video, input);
  }).catch((error: unknown) => {
    throwIfCancelled(signal);
    return asEncoderFailure(error);
  });

async function countDecoded(video: InputVideoTrack, most: number): Promise<number> {
  let count = 0;
  for await (const sample of await framesFrom(video, 0)) {
    sample.close();
    if (++count >= most) break;
  }
  return count;
}

export const inspect = (file: LocalFile, decodeCount: number, signal?: AbortSignal): Promise<Inspection> =>
  withWritten(file, signal, async (video, input) => {
    const record = bytesOf((await video.getDecoderConfig())!.description!);
    if (!isWellFormed(record)) throw encodeFailure('malformed description');
    const first = await new EncodedPacketSink(video).getFirstPacket({ verifyKeyPackets: true });
    return {
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
      frameCount: (await video.computePacketStats()).packetCount,
      endUs: Math.round((await video.computeDuration()) * 1e6),
      startsWithKeyFrame: first?.type === 'key',
      decodedCount: await countDecoded(video, decodeCount),
      parameters: record.join(),
      hasSound: (await input.getAudioTracks()).length > 0,
    };
  });

/** Muxing rounds a frame's time by far less than this. */
const ROUNDING_US = 50;

export const readLuma = (
  file: LocalFile,
  timeUs: number,
  rect: Rect,
  signal?: AbortSignal,
): Promise<Uint8Array> =>
  withWritten(file, signal, async (video) => {
    const sample = await frameAt(video, (timeUs + ROUNDING_US) / 1e6);
    const picture = createPicture(rect);
    const size = { width: sample.displayWidth, height: sample.displayHeight };
    const area = { ...rect, x: 0, y: 0 };
    const paint = footagePainter(picture, {
      source: size,
      stored: size,
      interlaced: false,
      content: rect,
      area,
    });
    await paint(sample, rect).finally(() => sample.close());
    return picture.y;
  });
