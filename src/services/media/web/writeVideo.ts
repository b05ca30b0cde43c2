import { EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { clamp } from '@/utils/numbers';
import type { EncodedVideo } from '../types';
import { fileOfBlob } from './blobs';
import { blobTarget } from './blobTarget';
import { type Encoded, encoderFailure, findEncoder, type VideoSettings } from './h264';
import { videoTrackOf, withInput } from './input';
import { frameAt } from './probe';

import type { AddSound } from './soundTrack';
import { REC_709 } from './yuv';

export interface VideoJob {
  settings: VideoSettings;
  /** No fewer than the frames that `encode` gives. */
  maxFrames: number;
  /** How many software encoders the work can keep busy. */
  maxLanes: number;
  /** Every frame's packet, in order. It stops when `signal` aborts. */
  encode: (config: VideoEncoderConfig, laneCount: number, signal: AbortSignal) => AsyncIterable<Encoded>;
  addSound?: AddSound;

  signal?: AbortSignal;
}

/** A software encoder uses about one core, so several share the video. Each holds frames in memory. */
const softwareLanes = ({ width, height }: VideoSettings) =>
  clamp(navigator.hardwareConcurrency - 1, 1, width * height > 4e6 ? 2 : 4);

/** One track has one set of parameters, so packets of different encoders join only where those are equal. */
const parametersOf = ({ description }: VideoDecoderConfig) =>
  new Uint8Array(description as ArrayBuffer).join();

/** Reads the file back: its size, its frames and its sound, and that its two ends decode. */
const checkOutput = (blob: Blob, job: VideoJob, frames: number) =>
  withInput(blob, job.signal, async (input) => {
    const video = await videoTrackOf(input);
    const whole =
      (await video.getDisplayWidth()) === job.settings.width &&
      (await video.getDisplayHeight()) === job.settings.height &&
      (await video.computePacketStats()).packetCount === frames &&
      (await input.getAudioTracks()).length === (job.addSound ? 1 : 0);
    if (!whole) throw encoderFailure();
    for (const seconds of [0, Infinity]) (await frameAt(video, seconds)).close();
  }).catch((cause) => Promise.reject(encoderFailure(cause)));

async function attempt(job: VideoJob, config: VideoEncoderConfig, laneCount: number): Promise<LocalFile> {
  const scratch = blobTarget('video/mp4');
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: scratch.target,
  });
  const ended = new AbortController();
  const signal = job.signal ? AbortSignal.any([job.signal, ended.signal]) : ended.signal;
  let sound: Awaited<ReturnType<AddSound>> | undefined;
  try {
    const video = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(video, { maximumPacketCount: job.maxFrames });
    sound = await job.addSound?.(output);
    await output.start();

    // Sound is written beside the pictures that it goes with, so the file plays while it downloads.
    let soundSeconds = -Infinity;
    const writeSoundUntil = async (seconds: number) => {
      while (sound && soundSeconds < seconds) {
        throwIfCancelled(signal);
        soundSeconds = (await sound.next()).value ?? Infinity;
      }
    };

    let frames = 0;
    let parameters: string | undefined;
    for await (const { packet, decoderConfig } of job.encode(config, laneCount, signal)) {
      throwIfCancelled(signal);
      if (packet.type === 'key') {
        parameters ??= parametersOf(decoderConfig);
        if (parameters !== parametersOf(decoderConfig)) throw encoderFailure();
      }
      await video.add(packet, { decoderConfig: { ...decoderConfig, colorSpace: REC_709 } });
      await writeSoundUntil(packet.timestamp);
      frames++;
    }
    await writeSoundUntil(Infinity);
    await output.finalize();
    const blob = await scratch.finish();
    await checkOutput(blob, job, frames);
    return fileOfBlob(blob);
  } catch (error) {
    ended.abort();
    await Promise.allSettled([sound?.return(), output.state !== 'finalized' && output.cancel()]);
    scratch.discard();
    throw error;
  }
}

/** Writes a checked, fast-start H.264 MP4, with the first of this browser's encoders that gives one. */
export async function writeVideo(job: VideoJob): Promise<EncodedVideo> {
  const { width, height } = job.settings;
  const hardware = await findEncoder(job.settings, 'prefer-hardware');
  const software = await findEncoder(job.settings, 'prefer-software');
  const lanes = Math.min(job.maxLanes, softwareLanes(job.settings));
  const ways = [
    { config: hardware, laneCount: 1 },
    { config: lanes > 1 ? software : undefined, laneCount: lanes },
    { config: software, laneCount: 1 },
  ];

  let failure: unknown = new AppError('exports.errors.noEncoder', { width, height });
  for (const { config, laneCount } of ways) {
    if (!config) continue;
    try {
      return { file: await attempt(job, config, laneCount), width, height, lastResortEncoder: false };
    } catch (error) {
      throwIfCancelled(job.signal);
      if (error instanceof AppError && error.code === 'media.errors.noSpace') throw error;
      logFailure(`encode (${config.hardwareAcceleration}, ${laneCount})`, error);
      failure = error;
    }
  }
  throw failure;
}
