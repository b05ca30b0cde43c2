import { clamp } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import { RANGE_DB, type Setting } from './setting';
import { SOUNDS, type Manner, type Sound } from '../spelling/sounds';
import { levelsBetween } from './spectrum';
import { forgivingBell, minus, quantiles, UNIT } from '../statistics';
import { EVIDENCE } from '../tuning';

const BINS = 32;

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

const VOICED: Manner[] = ['vowel', 'glide', 'nasal'];

const addDb = (a: number, b: number) => 10 * Math.log10(10 ** (a / 10) + 10 ** (b / 10));

/** Background noise hides whatever is under it, so each sound is expected at its level plus the noise. */
function levelCue(levels: Float32Array, band: number, { rangeOf, lift }: Setting): Cue {
  const [quiet, loud] = rangeOf(levels);
  const peak = Math.max(loud + lift, quiet + 6);
  const floor = Math.max(quiet, peak - RANGE_DB);
  return cue(levels, [floor - 1, peak + 4], EVIDENCE.levelWeight, ({ manner, levels: usual }) => {
    const spread = band < 2 && VOICED.includes(manner) ? 5.5 : 7.5;
    const [low, mean, high] = [-spread, 0, spread].map((step) =>
      addDb(peak + usual[band]! + step, floor + EVIDENCE.noiseLiftDb),
    );
    return [mean!, Math.hypot((high! - low!) / 2, EVIDENCE.noiseSpreadDb)];
  });
}

/** The balance of two bands follows a formant. It is measured against the speaker's own average. */
function formantCue(balance: Float32Array, isLoud: (at: number) => boolean, formant: number): Cue {
  const [low, middle, high] = quantiles(
    balance.filter((_, at) => isLoud(at)),
    [0.16, 0.5, 0.84],
  );
  const unit = Math.max(2, (high - low) / 2);
  return cue(balance, [middle - 3 * unit, middle + 3 * unit], EVIDENCE.formantWeight, ({ formants }) => {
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

type Six<T> = [T, T, T, T, T, T];

function addCues(cues: Six<Cue>, skip: number, rows: Int16Array[]): void {
  const [a, b, c, d, e, f] = cues.map(({ bins }) => bins.subarray(skip)) as Six<Uint8Array>;
  rows.forEach((row, sound) => {
    const [sa, sb, sc, sd, se, sf] = cues.map(({ scores }) => scores[sound]!) as Six<Int16Array>;
    for (let at = 0, count = row.length; at < count; at++) {
      row[at] = sa[a[at]!]! + sb[b[at]!]! + sc[c[at]!]! + sd[d[at]!]! + se[e[at]!]! + sf[f[at]!]!;
    }
  });
}

/** Fills `rows` with how well each frame of the block fits each sound's description. */
export async function fitSounds(setting: Setting, rows: Int16Array[], pacer: Pacer): Promise<void> {
  const { mid, rise, skip } = setting;
  const between = (fromHz: number, toHz: number) => levelsBetween(setting.spectrum, fromHz, toHz);
  const low = between(0, 450);
  const [loud] = quantiles(mid, [0.6]);
  const isLoud = (at: number) => mid[at]! >= loud;
  const cues: Six<Cue> = [
    levelCue(low, 0, setting),
    levelCue(mid, 1, setting),
    levelCue(between(3900, 8000), 2, setting),
    formantCue(minus(between(600, 1400), low), isLoud, 0),
    formantCue(minus(between(1700, 3300), between(750, 1400)), isLoud, 1),
    cue(rise, [-14, 14], EVIDENCE.riseWeight, ({ manner }) => RISE_DB[manner]),
  ];
  await pacer.breathe();
  addCues(cues, skip, rows);
}
