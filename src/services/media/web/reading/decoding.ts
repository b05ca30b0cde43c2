import {
  type EncodedPacket,
  EncodedPacketSink,
  type InputVideoTrack,
  type PacketRetrievalOptions,
  type VideoSample,
  VideoSampleSink,
} from 'mediabunny';
import { AppError } from '@/utils/errors';
import { isRecoveryPoint } from './avc';

/** Leaves out the frames that follow the first key frame but show before it: they lean on what was not decoded. */
class WithoutLeadingFrames extends EncodedPacketSink {
  override async *packets(start?: EncodedPacket, end?: EncodedPacket, options?: PacketRetrievalOptions) {
    for await (const packet of super.packets(start, end, options)) {
      if (!start || packet.timestamp >= start.timestamp) yield packet;
    }
  }
}

/** Whether a key packet needs nothing that came before it. For H.264 in Chromium, that is an IDR picture. */
export const isCleanStart = async (track: InputVideoTrack, key: EncodedPacket): Promise<boolean> =>
  (await track.determinePacketType(key)) !== 'delta';

/**
 * H.264 in open groups of pictures has an IDR picture at its start at most, and Mediabunny would go back to it or
 * fail. This sink also starts at a recovery point, unless that lies after `latest`.
 */
async function sinkOf(track: InputVideoTrack, latest: number) {
  const config = (await track.getDecoderConfig())!;
  const lenient = Object.assign(Object.create(track) as InputVideoTrack, {
    determinePacketType: async (packet: EncodedPacket) =>
      packet.type === 'key' && packet.timestamp <= latest && isRecoveryPoint(packet.data, config)
        ? 'key'
        : track.determinePacketType(packet),
  });
  return Object.assign(new VideoSampleSink(track), {
    _createPacketSink: () => new WithoutLeadingFrames(lenient),
  });
}

/** Enough frames for a decoder to have met every reference to what came before a key frame. */
const TRIAL_FRAMES = 8;

/** Chromium gives up at a recovery point whose next frames tell it to drop pictures that it never had. */
export async function canStartAt(track: InputVideoTrack, key: EncodedPacket): Promise<boolean> {
  if ((await track.getCodec()) !== 'avc' || (await isCleanStart(track, key))) return true;
  let count = 0;
  try {
    for await (const sample of (await sinkOf(track, key.timestamp)).samples(key.timestamp)) {
      sample.close();
      if (++count === TRIAL_FRAMES) break;
    }
    return count > 0;
  } catch {
    return false;
  }
}

/** The frames from the one that shows at a time, in seconds. The caller closes each. */
export async function framesFrom(track: InputVideoTrack, seconds: number) {
  if ((await track.getCodec()) !== 'avc') return new VideoSampleSink(track).samples(seconds);
  const packets = new EncodedPacketSink(track);
  let key = (await packets.getKeyPacket(seconds)) ?? (await packets.getFirstKeyPacket());
  while (key && !(await canStartAt(track, key))) {
    key = await packets.getKeyPacket(key.timestamp - 0.001);
    if (!key) throw new AppError('browser.errors.openStart');
  }
  return (await sinkOf(track, key?.timestamp ?? -Infinity)).samples(seconds);
}

/** The frame that shows at a time, else the first. The caller closes it. */
export async function frameAt(track: InputVideoTrack, seconds: number): Promise<VideoSample> {
  for await (const sample of await framesFrom(track, seconds)) return sample;
  throw new AppError('media.errors.unsupported');
}
