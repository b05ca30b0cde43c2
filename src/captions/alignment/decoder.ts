import { clamp } from '@/utils/numbers';
import { UNIT } from './evidence';
import type { Pacer } from './pacer';
import type { Scores } from './scores';
import { FRAME_MS } from './spectrum';
import type { Pronunciation } from './spelling/pronounce';
import { forgivingBell } from './statistics';

/** A word to place. Times are in frames from the start of the scores. */
export interface Target {
  word: Pronunciation;
  /** The word lies between these. */
  earliest: number;
  latest: number;
  /** Where it is thought to start, and how far off that may be. */
  hint?: { start: number; spread: number; weight: number };
}

export interface Placement {
  start: number;
  end: number;
  /** Its own sounds were found, other speech stands in its place, or nothing does. */
  match: 'heard' | 'other' | 'absent';
  /** The frame at which each of its phones ends, if it was heard. */
  phoneEnds: number[];
}

export interface Habits {
  /** The speaker's sounds last this many times their usual length. */
  tempo: number;
  /** The cost of finding a word absent, per 100 ms of its usual length. */
  absentCost: number;
}

const IMPOSSIBLE = -(2 ** 29);
const LENGTH_SPREAD = 0.42;
const LENGTH_WEIGHT = 1;
const LONGEST_STRETCH = 3.5;
const FINAL_STRETCH = 1.6;
const DROPPED_SOUND_COST = 5;
const PAUSE_COST = 4;
const PHRASE_PAUSE_COST = 1;
const OTHER_WORD_COST = 7;
const SHORTEST_PAUSE_MS = 60;
const SHORTEST_WORD_MS = 100;

const lengthTables = new Map<number, Int32Array>();

/** The score of each length, from none at all, for a sound that usually lasts `steps`. */
function lengthScores(steps: number, mayLinger: boolean): Int32Array {
  const eighths = clamp(Math.round(steps * 8), 4, 200);
  const key = mayLinger ? -eighths : eighths;
  let table = lengthTables.get(key);
  if (!table) {
    const usual = eighths / 8;
    const linger = mayLinger ? FINAL_STRETCH : 1;
    // Short sounds are measured coarsely, so their lengths seem to vary more.
    const spread = Math.hypot(LENGTH_SPREAD, 0.35 / usual);
    table = new Int32Array(Math.ceil(usual * LONGEST_STRETCH * linger) + 1).map((_, length) => {
      if (length === 0) return -UNIT * DROPPED_SOUND_COST * Math.min(1.5, Math.sqrt(usual / 3));
      const deviations = Math.log(length / usual) / spread / (length > usual ? linger : 1);
      return (-UNIT * LENGTH_WEIGHT * deviations * deviations) / 2;
    });
    lengthTables.set(key, table);
  }
  return table;
}

/** Extends every path in `paths` by one sound, in place, and returns the length each one chose. */
function addSound(
  paths: Int32Array,
  totals: Int32Array,
  changes: Int16Array,
  lengths: Int32Array,
): Uint8Array {
  const count = paths.length;
  const longest = lengths.length - 1;
  const dropped = lengths[0]!;
  const chosen = new Uint8Array(count);
  const entries = new Int32Array(count);
  for (let end = 0; end < count; end++) {
    const total = totals[end]!;
    const before = paths[end]! - total;
    entries[end] = before + changes[end]!;
    let best = before + dropped;
    let bestLength = 0;
    for (let length = end < longest ? end : longest; length > 0; length--) {
      const score = entries[end - length]! + lengths[length]!;
      if (score > best) {
        best = score;
        bestLength = length;
      }
    }
    paths[end] = best + total;
    chosen[end] = bestLength;
  }
  return chosen;
}

/**
 * Offers `paths` the alternative of leaving `sources` earlier and covering the steps between with `totals`.
 * Where that wins, `origins` gets the step at which it left.
 */
function offerStretch(
  paths: Int32Array,
  origins: Int32Array,
  sources: Int32Array,
  totals: Int32Array,
  shortest: number,
  cost: number,
): void {
  let best = 2 * IMPOSSIBLE;
  let bestOrigin = 0;
  for (let end = shortest, count = paths.length; end < count; end++) {
    const origin = end - shortest;
    const entry = sources[origin]! - totals[origin]!;
    if (entry > best) {
      best = entry;
      bestOrigin = origin;
    }
    const score = best + totals[end]! - cost;
    if (score > paths[end]!) {
      paths[end] = score;
      origins[end] = bestOrigin;
    }
  }
}

/** The best score of each step from `from` at which the words so far may end. */
interface Frontier {
  from: number;
  paths: Int32Array;
}

const DIRECT = -1;
const ABSENT = -2;

/** Carries a frontier to the steps `from` to `to`, through a pause where that is better or needed. */
function crossGap(frontier: Frontier, from: number, to: number, scores: Scores, cost: number) {
  const sources = new Int32Array(to - frontier.from + 1).fill(IMPOSSIBLE);
  sources.set(frontier.paths);
  const paths = sources.slice();
  const origins = new Int32Array(paths.length).fill(DIRECT);
  const shortest = cost ? Math.ceil(SHORTEST_PAUSE_MS / FRAME_MS / scores.stride) : 1;
  offerStretch(
    paths,
    origins,
    sources,
    scores.gap.subarray(frontier.from),
    shortest,
    Math.round(cost * UNIT),
  );
  return {
    paths: paths.slice(from - frontier.from),
    origins: origins.slice(from - frontier.from),
    base: frontier.from,
  };
}

const HINT_STEPS = 16;
const HINT_SCORES = Float32Array.from(
  { length: 40 * HINT_STEPS },
  (_, at) => UNIT * forgivingBell(at / HINT_STEPS),
);

function addHint(
  paths: Int32Array,
  from: number,
  stride: number,
  { start, spread, weight }: NonNullable<Target['hint']>,
): void {
  const scale = HINT_STEPS / spread;
  const last = HINT_SCORES.length - 1;
  for (let at = 0, count = paths.length; at < count; at++) {
    const off = ((from + at) * stride - start) * scale;
    const distance = (off < 0 ? -off : off) | 0;
    paths[at]! += (weight * HINT_SCORES[distance < last ? distance : last]!) | 0;
  }
}

/** Extends the paths that may start a word to the paths that end it. */
function crossWord(starts: Int32Array, from: number, { word, hint }: Target, scores: Scores, habits: Habits) {
  const stepMs = FRAME_MS * scores.stride;
  const entries = starts.slice();
  if (hint) addHint(entries, from, scores.stride, hint);
  const paths = word.phones.length ? entries.slice() : new Int32Array(entries.length).fill(IMPOSSIBLE);
  const changes = scores.changes.subarray(from);
  const lengths = word.phones.map(({ sound, ms }, at) => {
    const table = lengthScores((ms * habits.tempo) / stepMs, at >= word.phones.length - 2);
    return addSound(paths, scores.sounds[sound]!.subarray(from), changes, table);
  });
  const origins = new Int32Array(paths.length).fill(DIRECT);
  if (word.spoken) {
    const shortestMs = word.phones.length ? SHORTEST_WORD_MS : Math.max(SHORTEST_WORD_MS, word.ms * 0.6);
    const cost = word.phones.length ? Math.round(OTHER_WORD_COST * UNIT) : 0;
    offerStretch(paths, origins, entries, scores.babble.subarray(from), Math.ceil(shortestMs / stepMs), cost);
  }
  const absentCost = word.spoken ? Math.round(habits.absentCost * UNIT * (1 + word.ms / 100)) : 0;
  for (let at = 0, count = paths.length; at < count; at++) {
    if (starts[at]! - absentCost > paths[at]!) {
      paths[at] = starts[at]! - absentCost;
      origins[at] = ABSENT;
    }
  }
  return { paths, origins, lengths };
}

/**
 * Finds the best placing of the words in order, by a Viterbi search in which each sound has an explicit
 * length. The work is the number of sounds times the width of their windows. There is always an answer,
 * since any word may be found absent.
 */
export async function decode(
  targets: Target[],
  scores: Scores,
  habits: Habits,
  pacer: Pacer,
): Promise<Placement[]> {
  const { steps, stride } = scores;
  let frontier: Frontier = { from: 0, paths: new Int32Array(1) };
  const trail = [];
  let pauseCost = 0;
  for (const target of targets) {
    const reached = frontier.from + frontier.paths.length - 1;
    const from = clamp(Math.floor(target.earliest / stride), frontier.from, steps);
    const to = clamp(Math.ceil(target.latest / stride), Math.max(from, reached), steps);
    const gap = crossGap(frontier, from, to, scores, pauseCost);
    const { paths, origins, lengths } = crossWord(gap.paths, from, target, scores, habits);
    trail.push({ from, gapOrigins: gap.origins, gapBase: gap.base, origins, lengths });
    frontier = { from, paths };
    pauseCost = target.word.endsPhrase ? PHRASE_PAUSE_COST : PAUSE_COST;
    await pacer.breathe();
  }

  const closing = crossGap(frontier, steps, steps, scores, 0);
  let step = closing.origins[0] === DIRECT ? steps : closing.base + closing.origins[0]!;
  const placements = trail.reverse().map(({ from, gapOrigins, gapBase, origins, lengths }): Placement => {
    const end = step * stride;
    const origin = origins[step - from]!;
    const phoneEnds: number[] = [];
    if (origin >= 0) step = from + origin;
    if (origin === DIRECT) {
      for (const chosen of lengths.reverse()) {
        phoneEnds.unshift(step * stride);
        step -= chosen[step - from]!;
      }
    }
    const start = step * stride;
    if (gapOrigins[step - from] !== DIRECT) step = gapBase + gapOrigins[step - from]!;
    return { start, end, phoneEnds, match: start === end ? 'absent' : origin === DIRECT ? 'heard' : 'other' };
  });
  return placements.reverse();
}
