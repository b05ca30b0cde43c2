import { clamp } from '@/utils/numbers';
import { decode, type Placement } from './decoder';
import { UNIT, type Evidence } from './evidence';
import { hintsFrom } from './hints';
import { shifted } from './locate';
import type { Pacer } from './pacer';
import { totalScores, type Scores } from './scores';
import { BREATH, SILENCE } from './sounds';
import { learnFits, UNLABELLED } from './speaker';
import { FRAME_MS } from './spectrum';
import type { Pronunciation } from './spelling/pronounce';
import { median } from './statistics';

export interface Fitted extends Placement {
  /** How far, per frame, its sounds score under the best sounds for those frames. */
  misfit: number;
}

/** Consecutive words, with times in frames. */
export interface Passage {
  words: Pronunciation[];
  placed: Placement[];
  /** The starts that came with the words, if any did. */
  rough?: number[];
}

const SECTION_FRAMES = 2000;
const LEARNING_ROUNDS = 2;
const FIRST_REACH = 60;
const LATER_REACH = 40;
const DESCRIBED_BABBLE_COST = 1.5;
const LEARNED_BABBLE_COST = 1.5;
const ABSENT_COST = 6;
const TEMPO_SCALE = 1;

/** How long this speaker's words last against their usual lengths. */
function tempoOf({ words, placed }: Passage): number {
  const ratios = placed.flatMap(({ start, end, match }, at) =>
    match === 'heard' ? [((end - start) * FRAME_MS) / words[at]!.ms] : [],
  );
  return ratios.length ? clamp(median(ratios) * TEMPO_SCALE, 0.5, 2.2) : 1;
}

function labelFrames({ words, placed }: Passage, fits: Int16Array[]): Uint8Array {
  const [silence, breath] = [fits[SILENCE]!, fits[BREATH]!];
  const labels = new Uint8Array(silence.length).map((_, at) => {
    const quiet = breath[at]! > silence[at]! ? BREATH : SILENCE;
    return quiet;
  });
  placed.forEach(({ start, end, phoneEnds }, at) => {
    labels.fill(UNLABELLED, start, end);
    phoneEnds.forEach((phoneEnd, phone) =>
      labels.fill(words[at]!.phones[phone]!.sound, phoneEnds[phone - 1] ?? start, phoneEnd),
    );
  });
  for (let at = 0; at < labels.length; at++) {
    if (labels[at]! <= BREATH && fits.some((row) => row[at]! > fits[labels[at]!]![at]! + 2 * UNIT))
      labels[at] = UNLABELLED;
  }
  return labels;
}

function misfitOf(word: Pronunciation, { start, end, phoneEnds }: Placement, scores: Scores): number {
  if (!phoneEnds.length || start === end) return Infinity;
  const total = phoneEnds.reduce((sum, phoneEnd, phone) => {
    const totals = scores.sounds[word.phones[phone]!.sound]!;
    return sum + totals[phoneEnd]! - totals[phoneEnds[phone - 1] ?? start]!;
  }, 0);
  return -total / UNIT / (end - start);
}

async function refineSection(
  section: Passage,
  evidence: Evidence,
  from: number,
  to: number,
  pacer: Pacer,
): Promise<Fitted[]> {
  const { words } = section;
  const cut = (rows: Int16Array[]) => rows.map((row) => row.subarray(from, to));
  const described = cut(evidence.fits);
  const changes = evidence.changes.subarray(from, to + 1);
  const rough = section.rough?.map((start) => start - from);
  let placed = section.placed.map((placement) => shifted(placement, -from));
  for (let round = 0; ; round++) {
    const fits = round
      ? await learnFits(cut(evidence.shapes), described, labelFrames({ words, placed }, described), pacer)
      : described;
    const babbleCost = round ? LEARNED_BABBLE_COST : DESCRIBED_BABBLE_COST;
    const scores = await totalScores(fits, changes, { stride: 1, babbleCost }, pacer);
    const hints = rough && hintsFrom(rough, placed);
    const reach = round ? LATER_REACH : FIRST_REACH;
    const targets = placed.map(({ start, end }, at) => {
      const hint = hints?.[at];
      const hinted = clamp(hint?.start ?? start, start - 4 * reach, start + 4 * reach);
      return {
        word: words[at]!,
        hint,
        earliest: Math.min(start, hinted) - reach,
        latest: Math.max(end, hinted + end - start) + reach,
      };
    });
    placed = await decode(
      targets,
      scores,
      { tempo: tempoOf({ words, placed }), absentCost: ABSENT_COST },
      pacer,
    );
    if (round === LEARNING_ROUNDS) {
      return placed.map((placement, at) => ({
        ...shifted(placement, from),
        misfit: misfitOf(words[at]!, placement, scores),
      }));
    }
  }
}

const MARGIN_WORDS = 8;
const MARGIN_FRAMES = 150;

/** Places words exactly, in overlapping sections short enough to have one speaker in one room. */
export async function refine(
  { words, placed, rough }: Passage,
  evidence: Evidence,
  pacer: Pacer,
): Promise<Fitted[]> {
  const fitted: Fitted[] = [];
  while (fitted.length < words.length) {
    const first = fitted.length;
    const left = placed.at(-1)!.start - placed[first]!.start;
    const limit = placed[first]!.start + left / Math.max(1, Math.round(left / SECTION_FRAMES));
    let next = first + 1;
    while (next < words.length && placed[next]!.start <= limit) next++;
    const [low, high] = [Math.max(0, first - MARGIN_WORDS), Math.min(words.length, next + MARGIN_WORDS)];
    const from = Math.max(placed[low - 1]?.end ?? 0, placed[low]!.start - MARGIN_FRAMES);
    const to = Math.min(
      placed[high]?.start ?? Infinity,
      placed[high - 1]!.end + MARGIN_FRAMES,
      evidence.frames,
    );
    const section = {
      words: words.slice(low, high),
      placed: placed.slice(low, high),
      rough: rough?.slice(low, high),
    };
    const found = await refineSection(section, evidence, Math.min(from, to), to, pacer);
    for (const word of found.slice(first - low, next - low)) fitted.push(word);
    pacer.report(fitted.length / words.length);
  }
  return fitted;
}
