import { clamp } from '@/utils/numbers';
import type { Pacer } from './pacer';
import { SOUNDS, type Manner, type Sound } from './sounds';
import { BAND_COUNT, frameCount, levelsBetween, sliceSpectrum, type Spectrum } from './spectrum';
import { forgivingBell, movingMean, quantiles } from './statistics';

/** Scores are log likelihoods in whole numbers, this many to one unit. */
export const UNIT = 64;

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
const CONTEXT_FRAMES = 300;
const BINS = 32;
/** Detail further than this under the peak belongs to the room, not the speaker. */
const RANGE_DB = 42;
/** A stretch much quieter than the recording's speech is a pause, not a quiet speaker. */
const QUIETER_SPEAKER_DB = 14;
const LEVEL_WEIGHT = 0.33;
const FORMANT_WEIGHT = 0.3;
const RISE_WEIGHT = 0.3;
const CHANGE_WEIGHT = 0.6;
const FLOOR_SHARE = 0.1;
const SPREAD = 1;

/** One measure of a block's frames, in bins, and each sound's score for each bin. */
interface Cue {
  bins: Uint8Array;
  scores: Int16Array[];
}

function cue(
  values: Float32Array,
  [least, most]: [number, number],
  weight: number,
  expected: (sound: Sound) => [mean: number, spread: number],
): Cue {
  const width = (most - least) / BINS;
  const bins = new Uint8Array(values.length);
  for (let at = 0; at < bins.length; at++) bins[at] = clamp((values[at]! - least) / width, 0, BINS - 1);
  const scores = SOUNDS.map((sound) => {
    const [mean, spread] = expected(sound);
    const row = new Int16Array(BINS);
    const height = -Math.log(spread / width);
    for (let bin = 0; bin < BINS; bin++) {
      row[bin] = UNIT * weight * (height + forgivingBell((least + (bin + 0.5) * width - mean) / spread));
    }
    return row;
  });
  return { bins, scores };
}

const addDb = (a: number, b: number) => 10 * Math.log10(10 ** (a / 10) + 10 ** (b / 10));

/** Background noise hides whatever is under it, so each sound is expected at its level plus the noise. */
function levelCue(levels: Float32Array, band: number, lift: number): Cue {
  const [quiet, loud] = quantiles(levels, [FLOOR_SHARE, 0.95]);
  const peak = Math.max(loud + lift, quiet + 6);
  const floor = Math.max(quiet, peak - RANGE_DB);
  return cue(levels, [floor - 1, peak + 4], LEVEL_WEIGHT, ({ manner, levels: usual }) => {
    const spread = SPREAD * (band === 2 || !(manner in VOICED) ? 7.5 : 5.5);
    const [low, mean, high] = [-spread, 0, spread].map((step) =>
      addDb(peak + usual[band]! + step, floor + 1),
    );
    return [mean!, Math.hypot((high! - low!) / 2, 2.8)];
  });
}

const VOICED = { vowel: true, glide: true, nasal: true };

/** The balance of two bands follows a formant. It is measured against the speaker's own average. */
function formantCue(balance: Float32Array, isLoud: (at: number) => boolean, formant: number): Cue {
  const [low, middle, high] = quantiles(
    balance.filter((_, at) => isLoud(at)),
    [0.16, 0.5, 0.84],
  );
  const unit = Math.max(2, (high - low) / 2);
  return cue(balance, [middle - 3 * unit, middle + 3 * unit], FORMANT_WEIGHT, ({ formants }) => {
    const place = formants[formant];
    return place === undefined
      ? [middle + (formant ? 0.3 : -0.5) * unit, 1.1 * unit]
      : [middle + place * unit, 0.8 * unit];
  });
}

/** Vowels stand above the sounds beside them and consonants dip, however loud the syllable is. */
const RISE_DB: Record<Manner, [mean: number, spread: number]> = {
  quiet: [-1, 2.5],
  vowel: [3.5, 4],
  glide: [1, 4],
  nasal: [-1.5, 3.5],
  hiss: [-2.5, 4],
  weak: [-3, 4.5],
  stop: [-4, 5.5],
};

const minus = (a: Float32Array, b: Float32Array) => a.map((value, at) => value - b[at]!);

function scoreSounds(cues: Cue[], skip: number, rows: Int16Array[]): void {
  const [a, b, c, d, e, f] = cues.map(({ bins }) => bins.subarray(skip)) as [
    Uint8Array,
    Uint8Array,
    Uint8Array,
    Uint8Array,
    Uint8Array,
    Uint8Array,
  ];
  rows.forEach((row, sound) => {
    const [sa, sb, sc, sd, se, sf] = cues.map(({ scores }) => scores[sound]!) as [
      Int16Array,
      Int16Array,
      Int16Array,
      Int16Array,
      Int16Array,
      Int16Array,
    ];
    for (let at = 0, count = row.length; at < count; at++) {
      row[at] = sa[a[at]!]! + sb[b[at]!]! + sc[c[at]!]! + sd[d[at]!]! + se[e[at]!]! + sf[f[at]!]!;
    }
  });
}

function describeBands(spectrum: Spectrum, skip: number, lift: number, rows: Int16Array[]): void {
  const scale = (SHAPE_STEPS * 10) / Math.LN10;
  spectrum.forEach((powers, band) => {
    const [quiet, loud] = quantiles(powers, [FLOOR_SHARE, 0.95]);
    const peak = loud * 10 ** (lift / 10);
    const floor = Math.max(quiet, peak * 10 ** (-RANGE_DB / 10));
    const row = rows[band]!;
    for (let at = 0, count = row.length; at < count; at++)
      row[at] = scale * Math.log((powers[skip + at]! + floor) / peak);
  });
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
  sizes.forEach((size, at) => (changes[from + at] = UNIT * CHANGE_WEIGHT * Math.log((size + least) / usual)));
}

async function gatherBlock(
  spectrum: Spectrum,
  evidence: Evidence,
  from: number,
  speechDb: number,
  pacer: Pacer,
) {
  const to = Math.min(evidence.frames, from + BLOCK_FRAMES);
  const skip = Math.min(from, CONTEXT_FRAMES);
  const context = sliceSpectrum(spectrum, from - skip, to + CONTEXT_FRAMES);
  const between = (fromHz: number, toHz: number) => levelsBetween(context, fromHz, toHz);
  const inBlock = (rows: Int16Array[]) => rows.map((row) => row.subarray(from, to));

  const [low, mid, high] = [between(0, 450), between(450, 2800), between(3900, 8000)];
  const overall = between(200, 8000);
  evidence.levels.set(overall.subarray(skip, skip + to - from), from);
  const [loud, peak] = quantiles(mid, [0.6, 0.95]);
  const lift = Math.max(0, speechDb - QUIETER_SPEAKER_DB - peak);
  const isLoud = (at: number) => mid[at]! >= loud;
  const audible = mid.map((level) => Math.max(level, peak + lift - RANGE_DB));
  const rise = minus(audible, movingMean(audible, 4));
  await pacer.breathe();
  const cues = [
    ...[low, mid, high].map((levels, band) => levelCue(levels, band, lift)),
    formantCue(minus(between(600, 1400), low), isLoud, 0),
    formantCue(minus(between(1700, 3300), between(750, 1400)), isLoud, 1),
    cue(rise, [-14, 14], RISE_WEIGHT, ({ manner }) => RISE_DB[manner]),
  ];
  await pacer.breathe();
  scoreSounds(cues, skip, inBlock(evidence.fits));
  await pacer.breathe();
  const shapes = inBlock(evidence.shapes);
  describeBands(context, skip, lift, shapes);
  for (let at = 0; at < to - from; at++) {
    const here = audible[skip + at]!;
    shapes[BAND_COUNT]![at] = SHAPE_STEPS * rise[skip + at]!;
    shapes[BAND_COUNT + 1]![at] =
      SHAPE_STEPS * ((audible[skip + at + 1] ?? here) - (audible[skip + at - 1] ?? here));
  }
  measureChanges(evidence, from, to);
}

export const evidenceFrom = (evidence: Evidence, frame: number): Evidence => ({
  frames: evidence.frames - frame,
  fits: evidence.fits.map((row) => row.subarray(frame)),
  shapes: evidence.shapes.map((row) => row.subarray(frame)),
  changes: evidence.changes.subarray(frame),
  levels: evidence.levels.subarray(frame),
});

/** Judges each few seconds against the speaker's level and the noise around them, as both can change. */
export async function gatherEvidence(spectrum: Spectrum, pacer: Pacer): Promise<Evidence> {
  const frames = frameCount(spectrum);
  const rows = (count: number) => Array.from({ length: count }, () => new Int16Array(frames));
  const evidence = {
    frames,
    fits: rows(SOUNDS.length),
    shapes: rows(SHAPE_COUNT),
    changes: new Int16Array(frames + 1),
    levels: new Float32Array(frames),
  };
  const peaks: number[] = [];
  for (let from = 0; from < frames; from += BLOCK_FRAMES) {
    peaks.push(
      ...quantiles(levelsBetween(sliceSpectrum(spectrum, from, from + BLOCK_FRAMES), 450, 2800), [0.95]),
    );
    await pacer.breathe();
  }
  const [speechDb] = quantiles(peaks, [0.8]);
  for (let from = 0; from < frames; from += BLOCK_FRAMES) {
    await gatherBlock(spectrum, evidence, from, speechDb, pacer);
    pacer.report(from / frames);
  }
  return evidence;
}
