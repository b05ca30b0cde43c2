import type { Pacer } from '@/utils/pacer';
import type { Span } from '../../model';
import { fitSounds } from './cues';
import { RANGE_DB, settingOf, surveyOf, type Setting } from './setting';
import { SILENCE, SOUNDS } from '../spelling/sounds';
import { BAND_COUNT, frameCount, levelsBetween, sliceSpectrum, type Spectrum } from './spectrum';
import { quantiles, UNIT } from '../statistics';
import { EVIDENCE } from '../tuning';

/** What a recording says about each frame before any text is considered. */
export interface Evidence {
  frames: number;
  /** For each sound, how well each frame fits its description. */
  fits: Int16Array[];
  /** The frame's spectrum and movement relative to the speaker's level, one row per measure. */
  shapes: Int16Array[];
  /** How sharply the spectrum changes at the start of each frame, as a score for a sound starting there. */
  changes: Int16Array;
  levels: Float32Array;
}

export const SHAPE_COUNT = BAND_COUNT + 2;
/** Shapes are in quarters of a decibel. */
export const SHAPE_STEPS = 4;

const BLOCK_FRAMES = 400;

function describeShapes({ spectrum, skip, rangeOf, lift, rise, audible }: Setting, rows: Int16Array[]): void {
  const scale = (SHAPE_STEPS * 10) / Math.LN10;
  const count = rows[0]!.length;
  spectrum.forEach((powers, band) => {
    const [quiet, loud] = rangeOf(powers);
    const peak = loud * 10 ** (lift / 10);
    const floor = Math.max(quiet, peak * 10 ** (-RANGE_DB / 10));
    const row = rows[band]!;
    for (let at = 0; at < count; at++) row[at] = scale * Math.log((powers[skip + at]! + floor) / peak);
  });
  for (let at = 0; at < count; at++) {
    const here = audible[skip + at]!;
    const slope = (audible[skip + at + 1] ?? here) - (audible[skip + at - 1] ?? here);
    rows[BAND_COUNT]![at] = SHAPE_STEPS * rise[skip + at]!;
    rows[BAND_COUNT + 1]![at] = SHAPE_STEPS * slope;
  }
}

function measureChanges({ shapes, changes }: Evidence, from: number, to: number): void {
  const sizes = new Float32Array(to - from);
  for (const row of shapes.slice(0, BAND_COUNT)) {
    for (let at = Math.max(1, from); at < to; at++) {
      const step = row[at]! - row[at - 1]!;
      sizes[at - from]! += step * step;
    }
  }
  const least = BAND_COUNT * (2 * SHAPE_STEPS) ** 2;
  const usual = quantiles(sizes, [0.7])[0] + least;
  sizes.forEach(
    (size, at) => (changes[from + at] = UNIT * EVIDENCE.changeWeight * Math.log((size + least) / usual)),
  );
}

export const evidenceFrom = (evidence: Evidence, frame: number): Evidence => ({
  frames: evidence.frames - frame,
  fits: evidence.fits.map((row) => row.subarray(frame)),
  shapes: evidence.shapes.map((row) => row.subarray(frame)),
  changes: evidence.changes.subarray(frame),
  levels: evidence.levels.subarray(frame),
});

/** Judges each few seconds against the speaker's level and the noise around them, as both can change. */
export async function gatherEvidence(spectrum: Spectrum, speech: Span[], pacer: Pacer): Promise<Evidence> {
  const frames = frameCount(spectrum);
  const rows = (count: number) => Array.from({ length: count }, () => new Int16Array(frames));
  const evidence = {
    frames,
    fits: rows(SOUNDS.length),
    shapes: rows(SHAPE_COUNT),
    changes: new Int16Array(frames + 1),
    levels: new Float32Array(frames),
  };
  const survey = await surveyOf(spectrum, speech, pacer);
  for (let from = 0; from < frames; from += BLOCK_FRAMES) {
    const to = Math.min(frames, from + BLOCK_FRAMES);
    const inBlock = (whole: Int16Array[]) => whole.map((row) => row.subarray(from, to));
    const setting = settingOf(spectrum, survey, from, to);
    await fitSounds(setting, inBlock(evidence.fits), pacer);
    for (let at = from; at < to; at++)
      if (!survey.nearSpeech[at]) evidence.fits[SILENCE]![at]! += EVIDENCE.apartBonus * UNIT;
    await pacer.breathe();
    describeShapes(setting, inBlock(evidence.shapes));
    measureChanges(evidence, from, to);
    evidence.levels.set(levelsBetween(sliceSpectrum(spectrum, from, to), 200, 8000), from);
    await pacer.breathe();
    pacer.report(to / frames);
  }
  return evidence;
}
