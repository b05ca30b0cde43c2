import { EncodedPacket } from 'mediabunny';
import type { Size } from '@/captions/model';
import { AppError } from '@/utils/errors';
import { encodeFailure } from '../../burnIn/checks';
import { KEY_FRAME_SECONDS } from '../../outputPlan';
import { type Picture, REC_709 } from '../picture/yuv';

export interface VideoSettings extends Size {
  frameRate: number;
  bitsPerSecond: number;
}

export interface Encoded {
  packet: EncodedPacket;
  decoderConfig: VideoDecoderConfig;
}

const QUEUED_FRAMES = 3;
const [HIGH, MAIN, BASELINE] = ['6400', '4d00', '42e0'];
/** Chromium's software encoder gives the same picture in Constrained Baseline, a tenth faster. */
const PROFILES = { 'prefer-hardware': [HIGH, MAIN, BASELINE], 'prefer-software': [BASELINE, MAIN, HIGH] };
/** H.264's levels, with the most 16×16 blocks that each allows in a frame and in a second. */
const LEVELS = [
  { id: 31, perFrame: 3600, perSecond: 108_000 },
  { id: 40, perFrame: 8192, perSecond: 245_760 },
  { id: 42, perFrame: 8704, perSecond: 522_240 },
  { id: 51, perFrame: 36_864, perSecond: 983_040 },
  { id: 52, perFrame: 36_864, perSecond: Infinity },
];
const LEVEL_8K = 62;

/** The best configuration that this browser's hardware or software encoder takes, if any. */
async function findConfig(
  { width, height, frameRate, bitsPerSecond }: VideoSettings,
  hardwareAcceleration: 'prefer-hardware' | 'prefer-software',
): Promise<VideoEncoderConfig | undefined> {
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  const level = LEVELS.find((each) => blocks <= each.perFrame && blocks * frameRate <= each.perSecond);
  for (const profile of PROFILES[hardwareAcceleration]) {
    const config: VideoEncoderConfig = {
      codec: `avc1.${profile}${(level?.id ?? LEVEL_8K).toString(16)}`,
      width,
      height,
      framerate: frameRate,
      bitrate: Math.round(bitsPerSecond),
      hardwareAcceleration,
      // In this mode an encoder may not drop frames.
      latencyMode: 'quality',
      // The muxer then writes the track's description itself, since Firefox's own is malformed:
      // https://github.com/Vanilagy/mediabunny/issues/559
      avc: { format: 'annexb' },
    };
    if ((await VideoEncoder.isConfigSupported(config)).supported) return config;
  }
  return undefined;
}

/** This browser's encoders for such a video, in the order to try them. */
export async function findConfigs(settings: VideoSettings): Promise<VideoEncoderConfig[]> {
  if (typeof VideoEncoder === 'undefined') return [];
  const found = [
    await findConfig(settings, 'prefer-hardware'),
    await findConfig(settings, 'prefer-software'),
  ];
  return found.filter((config) => config !== undefined);
}

const encoderFailure = (cause?: unknown) => new AppError('media.errors.encodeFailed', {}, { cause });

/** Throws a failure as one that another encoder might not have, unless the disk is its cause. */
export function asEncoderFailure(cause: unknown): never {
  throw cause instanceof AppError && cause.code === 'media.errors.noSpace' ? cause : encoderFailure(cause);
}

/**
 * One encoder. It sees an even clock, so that held frames and variable frame rates do not upset its
 * rate control, and its packets get their true times back.
 */
export function openEncoder(config: VideoEncoderConfig, signal?: AbortSignal) {
  const frameMicroseconds = 1e6 / config.framerate!;
  const timings = new Map<number, { timestamp: number; duration: number }>();
  const finished: Encoded[] = [];
  let decoderConfig: VideoDecoderConfig | undefined;
  let count = 0;
  let lastKeySeconds = -Infinity;
  let firstStamp: number | undefined;
  let failure: unknown;
  let wake: (() => void) | undefined;

  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      decoderConfig = metadata?.decoderConfig ?? decoderConfig;
      // Some encoders stamp each frame with its end.
      firstStamp ??= chunk.timestamp;
      const index = Math.round((chunk.timestamp - firstStamp) / frameMicroseconds);
      const timing = timings.get(index);
      if (!timing || !decoderConfig) return;
      timings.delete(index);
      finished.push({ packet: EncodedPacket.fromEncodedChunk(chunk).clone(timing), decoderConfig });
    },
    // A failed encoder closes itself, so the next call throws.
    error(cause) {
      failure = cause;
      wake?.();
    },
  });
  encoder.addEventListener('dequeue', () => wake?.());
  encoder.configure(config);

  function close() {
    signal?.removeEventListener('abort', close);
    if (encoder.state !== 'closed') encoder.close();
    wake?.();
  }
  signal?.addEventListener('abort', close);

  function send(picture: Picture, keyFrame: boolean) {
    const frame = new VideoFrame(picture.data, {
      format: 'I420',
      codedWidth: picture.width,
      codedHeight: picture.height,
      timestamp: Math.round(count++ * frameMicroseconds),
      duration: Math.round(frameMicroseconds),
      colorSpace: REC_709,
    });
    try {
      encoder.encode(frame, { keyFrame });
    } catch (cause) {
      throw encoderFailure(failure ?? cause);
    } finally {
      frame.close();
    }
  }

  return {
    close,

    /** Waits while the encoder is busy, and gives the packets finished so far. Times are in seconds. */
    async encode(picture: Picture, timestamp: number, duration: number): Promise<Encoded[]> {
      const keyFrame = timestamp - lastKeySeconds >= KEY_FRAME_SECONDS - 1e-6;
      if (keyFrame) lastKeySeconds = timestamp;
      timings.set(count, { timestamp, duration });
      send(picture, keyFrame);
      while (encoder.state === 'configured' && encoder.encodeQueueSize >= QUEUED_FRAMES) {
        await new Promise<void>((resolve) => (wake = resolve));
      }
      return finished.splice(0);
    },

    /** Gives the last packets. */
    async flush(last: Picture): Promise<Encoded[]> {
      // WebKitGTK's encoder loses the last frame that it is given, so that is a spare one, whose packet is dropped.
      send(last, false);
      await encoder.flush().catch((cause) => Promise.reject(encoderFailure(failure ?? cause)));
      if (timings.size) throw encodeFailure('frames were lost');
      return finished.splice(0);
    },
  };
}
