import { clamp } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import {
  addHint,
  addSound,
  DIRECT,
  IMPOSSIBLE,
  SKIPPED,
  weighGaps,
  lengthScores,
  offer,
  offerStretch,
  skipWord,
  type Hint,
} from './lattice';
import type { Scores } from './scores';
import { SOUNDS } from '../spelling/sounds';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { UNIT } from '../statistics';
import { SEARCH } from '../tuning';

/** A word to place. Times are in frames from the start of the scores. */
export interface Target {
  word: Pronunciation;
  /** The word lies between these. */
  earliest: number;
  latest: number;
  hint?: Hint;
  /** The gap before the word that its rough time suggests. */
  gap?: number;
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
  /** The cost of a second of text that is never said. */
  skipCost: number;
  /** The cost of leaving the text, where that is expected. */
  asideCost?: number;
}

const units = (cost: number) => Math.round(cost * UNIT);

/** The best scores with which the words so far end at each step, starting at the step `from`. */
interface Frontier {
  from: number;
  paths: Int32Array;
  skipping: Int32Array;
}

function padded(values: Int32Array, length: number): Int32Array {
  const longer = new Int32Array(length).fill(IMPOSSIBLE, values.length);
  longer.set(values);
  return longer;
}

/** Carries a frontier to the steps `from` to `to`, through a pause or an aside where that is better. */
function crossGap(
  frontier: Frontier,
  from: number,
  to: number,
  scores: Scores,
  { pauseCost, asideCost = SEARCH.asideCost }: { pauseCost: number; asideCost?: number },
  expected?: number,
) {
  const base = frontier.from;
  const sources = padded(frontier.paths, to - base + 1);
  const paths = sources.slice();
  const origins = new Int32Array(paths.length).fill(DIRECT);
  const shortest = pauseCost ? Math.ceil(SEARCH.shortestPauseMs / FRAME_MS / scores.stride) : 1;
  offerStretch(paths, origins, sources, scores.pause.subarray(base), shortest, units(pauseCost));
  offerStretch(paths, origins, sources, scores.aside.subarray(base), shortest, units(asideCost));
  if (expected !== undefined) weighGaps(paths, origins, sources, expected, scores.stride);
  return {
    paths: paths.subarray(from - base),
    skipping: padded(frontier.skipping.subarray(from - base), to - from + 1),
    /** The step at which the gap that ends at `step` began. */
    startOf: gapStarts(origins, base),
  };
}

const gapStarts = (origins: Int32Array, base: number) => (step: number) =>
  origins[step - base] === DIRECT ? step : base + origins[step - base]!;

/** Slow speech stretches vowels more than consonants. */
const stretchOf = (sound: number, tempo: number) =>
  tempo ** (SOUNDS[sound]!.manner === 'vowel' ? 2 - SEARCH.consonantGive : SEARCH.consonantGive);

/** The score of each length that each of a word's sounds may have, in steps. */
export const phoneLengths = ({ phones }: Pronunciation, tempo: number, stride: number): Int32Array[] =>
  phones.map(({ sound, ms }, at) =>
    lengthScores((ms * stretchOf(sound, tempo)) / (FRAME_MS * stride), at >= phones.length - 2),
  );

/** Extends paths, which start at the step `from`, by a word's own sounds. Gives the lengths that each path chose. */
export function addPhones(
  paths: Int32Array,
  from: number,
  word: Pronunciation,
  scores: Scores,
  tempo: number,
) {
  const changes = scores.changes.subarray(from);
  return phoneLengths(word, tempo, scores.stride).map((lengths, at) =>
    addSound(paths, scores.sounds[word.phones[at]!.sound]!.subarray(from), changes, lengths),
  );
}

/** Extends the paths that may start a word to the paths that end it. */
function crossWord(starts: Frontier, { word, hint }: Target, scores: Scores, habits: Habits) {
  const { from, skipping } = starts;
  const stepMs = FRAME_MS * scores.stride;
  const entries = starts.paths.slice();
  if (hint) addHint(entries, from, scores.stride, hint);
  const paths = word.spoken && !word.phones.length ? entries.slice().fill(IMPOSSIBLE) : entries.slice();
  const lengths = addPhones(paths, from, word, scores, habits.tempo);
  const origins = new Int32Array(paths.length).fill(DIRECT);
  if (word.spoken) {
    const shortestMs = word.phones.length
      ? SEARCH.shortestWordMs
      : Math.max(SEARCH.shortestWordMs, word.ms * 0.6);
    const cost = word.phones.length ? units(SEARCH.otherWordCost) : 0;
    offerStretch(
      paths,
      origins,
      entries,
      scores.anySpeech.subarray(from),
      Math.ceil(shortestMs / stepMs),
      cost,
    );
  }
  const continued = skipWord(
    skipping,
    starts.paths,
    units(SEARCH.skipOpenCost),
    units((habits.skipCost * word.ms) / 1000),
  );
  offer(paths, origins, skipping, SKIPPED);
  return { paths, choices: { from, origins, lengths, continued } };
}

type Choices = ReturnType<typeof crossWord>['choices'] & { gapStart: (step: number) => number };

function traceBack(trail: Choices[], lastStep: number, stride: number): Placement[] {
  let step = lastStep;
  let inRun = false;
  const placements = trail.reverse().map(({ from, origins, lengths, continued, gapStart }): Placement => {
    const end = step * stride;
    const origin = inRun ? SKIPPED : origins[step - from]!;
    inRun = origin === SKIPPED && continued[step - from] === 1;
    const phoneEnds: number[] = [];
    if (origin >= 0) step = from + origin;
    if (origin === DIRECT) {
      for (const chosen of lengths.reverse()) {
        phoneEnds.unshift(step * stride);
        step -= chosen[step - from]!;
      }
    }
    const start = step * stride;
    if (!inRun) step = gapStart(step);
    return { start, end, phoneEnds, match: start === end ? 'absent' : origin === DIRECT ? 'heard' : 'other' };
  });
  return placements.reverse();
}

/**
 * Finds the best placing of the words in order, by a Viterbi search in which each sound has an explicit
 * length. The work is the number of sounds times the width of their windows. There is always an answer,
 * since any word may be skipped.
 */
export async function decode(
  targets: Target[],
  scores: Scores,
  habits: Habits,
  pacer: Pacer,
): Promise<Placement[]> {
  const { steps, stride } = scores;
  const trail: Choices[] = [];
  let frontier: Frontier = { from: 0, paths: new Int32Array(1), skipping: new Int32Array(0) };
  let pauseCost = 0;
  for (const target of targets) {
    const reached = frontier.from + frontier.paths.length - 1;
    const from = clamp(Math.floor(target.earliest / stride), frontier.from, steps);
    const to = clamp(Math.ceil(target.latest / stride), Math.max(from, reached), steps);
    const {
      skipping,
      startOf,
      paths: starts,
    } = crossGap(frontier, from, to, scores, { ...habits, pauseCost }, target.gap);
    const { paths, choices } = crossWord({ from, paths: starts, skipping }, target, scores, habits);
    trail.push({ ...choices, gapStart: startOf });
    frontier = { from, paths, skipping };
    pauseCost = target.word.endsPhrase ? SEARCH.phrasePauseCost : SEARCH.pauseCost;
    await pacer.breathe();
  }
  return traceBack(
    trail,
    crossGap(frontier, steps, steps, scores, { ...habits, pauseCost: 0 }).startOf(steps),
    stride,
  );
}
