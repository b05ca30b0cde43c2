import type { Pacer } from '@/utils/pacer';
import type { Span } from '../../model';
import { FRAME_MS, frameCount, levelsBetween, sliceSpectrum, type Spectrum } from './spectrum';
import { median, minus, movingMean, quantiles } from '../statistics';
import { EVIDENCE } from '../tuning';

/** Detail further than this under the peak belongs to the room, not the speaker. */
export const RANGE_DB = 42;

export const NEAR_SPEECH_MS = 1000;
const ENOUGH_NEAR_FRAMES = 100;

/** What holds for the whole recording. */
export interface Survey {
  /** 1 for each frame within a second of speech. */
  nearSpeech: Uint8Array;
  /** The peak level of a typical second of speech. */
  speechDb: number;
}

const formantLevels = (spectrum: Spectrum) => levelsBetween(spectrum, 450, 2800);

export async function surveyOf(spectrum: Spectrum, speech: Span[], pacer: Pacer): Promise<Survey> {
  const nearSpeech = new Uint8Array(frameCount(spectrum));
  const frameAt = (ms: number) => Math.max(0, Math.floor(ms / FRAME_MS));
  const peaks: number[] = [];
  for (const { startMs, endMs } of speech) {
    nearSpeech.fill(1, frameAt(startMs - NEAR_SPEECH_MS), frameAt(endMs + NEAR_SPEECH_MS));
    for (let ms = startMs; ms < endMs; ms += 1000) {
      const second = sliceSpectrum(spectrum, frameAt(ms), frameAt(Math.min(endMs, ms + 1000)) + 1);
      peaks.push(...quantiles(formantLevels(second), [0.95]));
      await pacer.breathe();
    }
  }
  return { nearSpeech, speechDb: median(peaks) };
}

/** A block of frames with the seconds around it, which show the speaker's level and the room's noise. */
export interface Setting {
  spectrum: Spectrum;
  /** How many of these frames come before the block. */
  skip: number;
  /** The floor and the peak of a measure of these frames. */
  rangeOf: (values: Float32Array) => readonly [number, number];
  /** Decibels by which speech would be louder than anything here. */
  lift: number;
  /** The level of the formant band: as it is, without what is inaudible, and over that of its neighbours. */
  mid: Float32Array;
  audible: Float32Array;
  rise: Float32Array;
}

export function settingOf(
  whole: Spectrum,
  { nearSpeech, speechDb }: Survey,
  from: number,
  to: number,
): Setting {
  const skip = Math.min(from, EVIDENCE.contextFrames);
  const spectrum = sliceSpectrum(whole, from - skip, to + EVIDENCE.contextFrames);
  // An edited video can be dead silent between takes, which says nothing about the room.
  const near = nearSpeech.subarray(from - skip, to + EVIDENCE.contextFrames);
  const isPartial = near.includes(0) && near.filter(Boolean).length >= ENOUGH_NEAR_FRAMES;
  const rangeOf = (values: Float32Array) =>
    quantiles(isPartial ? values.filter((_, at) => near[at]) : values, [0.1, 0.95]);
  const mid = formantLevels(spectrum);
  const [, peak] = rangeOf(mid);
  const lift = Math.max(0, speechDb - EVIDENCE.quieterSpeakerDb - peak);
  const audible = mid.map((level) => Math.max(level, peak + lift - RANGE_DB));
  return { spectrum, skip, rangeOf, lift, mid, audible, rise: minus(audible, movingMean(audible, 4)) };
}
