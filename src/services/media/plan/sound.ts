import type { KeptRange } from '@/captions/cuts';
import type { Span } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { AUDIO_BITS_PER_SECOND } from '../outputPlan';
import type { ExportPlan } from './exportPlan';
import { fingerprintOf } from './fingerprints';

/** A sound track that the engine can decode. Tracks are numbered from 0, in the file's order. */
export interface SoundTrack {
  /** It is AAC whose rate and channels never change, so an MP4 can hold it as it is. */
  copyable: boolean;
  sampleRate: number;
  channels: number;
  bitsPerSecond?: number;
}

/** AAC, of the sum of the tracks. Each range starts at the output's sample nearest to its `outputMs`. */
export interface EncodedSound {
  kind: 'encode';
  /** Safe in a file's name. */
  fingerprint: string;
  tracks: number[];
  ranges: readonly KeptRange[];
  /** The length of the source, whose own start and end are no joins. */
  sourceMs: number;
  sampleRate: 44_100 | 48_000;
  channels: 1 | 2;
  bitsPerSecond: number;
  /** The sound takes the gain that `findGainDb` gives. */
  level: boolean;
  /** After any gain, a limiter holds the samples under this, in dB of full scale. */
  ceilingDb?: number;
}

export type SoundPlan = { kind: 'none' } | { kind: 'copy'; track: number } | EncodedSound;

export const LOUDNESS = {
  lufs: -14,
  /** Leaves room under −1 dB for the peaks between samples and for what AAC adds. */
  ceilingDb: -2.5,
  attackMs: 5,
  releaseMs: 50,
};
/** More gain than this would only raise the hiss of a recording that holds nothing. */
const MOST_GAIN_DB = 45;
const SILENT_LUFS = -70;
const NEAR_ENOUGH_LU = 0.3;
/** Long enough to make no click, and too short to hear. */
const FADE_MS = 5;

/** The tracks that are heard: the chosen one, or all of them. */
export const chosenTracks = (count: number, track?: number): number[] =>
  track !== undefined && track < count ? [track] : Array.from({ length: count }, (_, index) => index);

export function planSound(plan: ExportPlan, all: readonly SoundTrack[]): SoundPlan {
  const { sound, ranges, output, video } = plan;
  if (!sound || all.length === 0) return { kind: 'none' };
  const tracks = chosenTracks(all.length, sound.track);
  const heard = tracks.map((track) => all[track]!);
  const { copyable, bitsPerSecond = Infinity } = heard[0]!;
  const level = sound.level ?? false;
  const untouched = tracks.length === 1 && !level && plan.durationMs === video.durationMs;
  const tooLarge = output.capped && bitsPerSecond > AUDIO_BITS_PER_SECOND * 1.1;
  if (untouched && copyable && !tooLarge) return { kind: 'copy', track: tracks[0]! };

  const encoded = {
    kind: 'encode',
    tracks,
    ranges,
    sourceMs: video.durationMs,
    sampleRate: heard.every(({ sampleRate }) => sampleRate === 44_100) ? 44_100 : 48_000,
    channels: heard.every(({ channels }) => channels === 1) ? 1 : 2,
    bitsPerSecond: AUDIO_BITS_PER_SECOND * (output.capped ? 1 : 1.5),
    level,
    ceilingDb: level || tracks.length > 1 ? LOUDNESS.ceilingDb : undefined,
  } as const;
  return { ...encoded, fingerprint: `sound-${fingerprintOf([plan.sourceId, encoded])}` };
}

/** How long a range's sound takes to rise from silence and to fall to it, in straight lines inside the range. */
export function fadesOf({ startMs, endMs }: Span, sourceMs: number) {
  const fadeMs = Math.min(FADE_MS, (endMs - startMs) / 2);
  return { inMs: startMs > 0 ? fadeMs : 0, outMs: endMs < sourceMs ? fadeMs : 0 };
}

/**
 * The gain that brings a sound to the target. `measure` gives the loudness in LUFS after a gain and the limiter,
 * which takes back a part of any gain, so the answer is closed in on.
 */
export async function findGainDb(measure: (gainDb: number) => Promise<number>): Promise<number> {
  let last = { gainDb: 0, lufs: await measure(0) };
  if (!(last.lufs > SILENT_LUFS)) return 0;
  let slope = 1;
  for (let tries = 0; Math.abs(LOUDNESS.lufs - last.lufs) > NEAR_ENOUGH_LU; tries++) {
    const gainDb = Math.min(MOST_GAIN_DB, last.gainDb + (LOUDNESS.lufs - last.lufs) / slope);
    if (tries === 3 || gainDb === last.gainDb) return gainDb;
    const lufs = await measure(gainDb);
    slope = clamp((lufs - last.lufs) / (gainDb - last.gainDb), 0.25, 1);
    last = { gainDb, lufs };
  }
  return last.gainDb;
}

/**
 * Whether left and right oppose each other, as they do behind a miswired microphone. Speech is then in their
 * difference, and their sum is silent. It looks at a sample in every `step`.
 */
export function channelsCancel(left: ArrayLike<number>, right: ArrayLike<number>, step = 7): boolean {
  let together = 0;
  let energy = 0;
  for (let at = 0; at < left.length; at += step) {
    together += left[at]! * right[at]!;
    energy += left[at]! * left[at]! + right[at]! * right[at]!;
  }
  return together < -0.25 * energy;
}
