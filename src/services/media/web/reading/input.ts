import {
  ADTS,
  BlobSource,
  FLAC,
  Input,
  type InputAudioTrack,
  type InputTrack,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { blobOf } from '../blobs';

/** Playlists are left out: they name other files to fetch. */
const FORMATS = [MP4, QTFF, WEBM, MATROSKA, MPEG_TS, WAVE, OGG, FLAC, MP3, ADTS];
const CODEC_NAMES: Record<string, string> = { avc: 'H.264', hevc: 'HEVC (H.265)', prores: 'ProRes' };

export function openInput(blob: Blob): Input {
  if (typeof VideoDecoder === 'undefined') throw new AppError('exports.errors.browserTooOld');
  return new Input({ source: new BlobSource(blob), formats: FORMATS });
}

/** Runs work on a file, and gives a failure without a cause of its own as an unsupported file. */
export async function reading<T>(signal: AbortSignal | undefined, work: () => Promise<T>): Promise<T> {
  try {
    throwIfCancelled(signal);
    return await work();
  } catch (cause) {
    throwIfCancelled(signal);
    throw cause instanceof AppError ? cause : new AppError('media.errors.unsupported', {}, { cause });
  }
}

/** Opens a file for the length of `work`. Cancelling closes it, which stops every reader and decoder on it. */
export async function withInput<T>(
  file: LocalFile | Blob,
  signal: AbortSignal | undefined,
  work: (input: Input, blob: Blob) => Promise<T>,
): Promise<T> {
  const blob = file instanceof Blob ? file : await blobOf(file);
  const input = openInput(blob);
  const close = () => input.dispose();
  signal?.addEventListener('abort', close);
  try {
    return await reading(signal, () => work(input, blob));
  } finally {
    signal?.removeEventListener('abort', close);
    close();
  }
}

async function refuseUndecodable(track: InputTrack) {
  if (await track.canDecode()) return;
  const id = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  throw new AppError(track.isVideoTrack() ? 'exports.errors.videoCodec' : 'exports.errors.audioCodec', {
    codec: CODEC_NAMES[id] ?? id.toUpperCase(),
  });
}

/** The file's own clock, in seconds, at time 0: its earliest track's start. An edit list hides what is below 0. */
export const startOf = async (input: Input): Promise<number> => Math.max(0, await input.getFirstTimestamp());

const isEmpty = async (track: InputTrack) => (await track.getFirstTimestampOrNull()) === null;

/** Null when the file has no picture. */
export async function videoTrackOf(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return null;
  await refuseUndecodable(track);
  return (await isEmpty(track)) ? null : track;
}

/** The sound tracks in the file's order. An iPhone's spatial track, which no browser decodes, has a stereo twin. */
export async function soundTracksOf(input: Input): Promise<InputAudioTrack[]> {
  const all = await input.getAudioTracks();
  const usable = [];
  for (const track of all) if ((await track.canDecode()) && !(await isEmpty(track))) usable.push(track);
  if (all[0] && !usable.length) await refuseUndecodable(all[0]);
  return usable;
}
