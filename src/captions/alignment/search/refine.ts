import { clamp } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import { decode, type Habits, type Placement, type Target } from './decoder';
import type { Evidence } from '../audio/evidence';
import { hintsFrom, type Rough, roughGaps } from './hints';
import { shifted } from './locate';
import { withMisfit } from './misfit';
import { type Checked, supportFor } from './support';
import { totalScores, type Scores } from './scores';
import { BREATH, SILENCE } from '../spelling/sounds';
import { learnFits, UNLABELLED } from './speaker';
import type { Pronunciation } from '../spelling/pronounce';
import { UNIT } from '../statistics';
import { tempoOf } from './tempo';
import { REFINING } from '../tuning';

/** Consecutive words, with times in frames. */
export interface Passage extends Omit<Habits, 'tempo'> {
  words: Pronunciation[];
  placed: Placement[];
  rough?: Rough;
}

const SECTION_WORDS = 250;

/** The sound of each frame. Gaps count as quiet only where they sound it, as they may hold unwritten speech. */
function labelFrames(
  words: Pronunciation[],
  placed: Placement[],
  fits: Int16Array[],
  { pause }: Scores,
): Uint8Array {
  const [silence, breath] = [fits[SILENCE]!, fits[BREATH]!];
  const labels = new Uint8Array(silence.length).fill(UNLABELLED);
  // Long pauses would drown the speech in the statistics, so only their edges teach.
  for (const { start, end } of placed)
    labels.fill(SILENCE, Math.max(0, start - REFINING.pauseEdgeFrames), end + REFINING.pauseEdgeFrames);
  for (let at = 0; at < labels.length; at++) {
    if (pause[at + 1]! - pause[at]! <= -REFINING.quietMargin * UNIT) labels[at] = UNLABELLED;
    else if (labels[at] === SILENCE && breath[at]! > silence[at]!) labels[at] = BREATH;
  }
  placed.forEach(({ start, end, phoneEnds }, at) => {
    labels.fill(UNLABELLED, start, end);
    phoneEnds.forEach((phoneEnd, phone) =>
      labels.fill(words[at]!.phones[phone]!.sound, phoneEnds[phone - 1] ?? start, phoneEnd),
    );
  });
  return labels;
}

/** How each frame of a whole recording fits each sound, as its speaker says them in the words placed so far. */
export async function learnSpeaker(
  words: Pronunciation[],
  placed: Placement[],
  evidence: Evidence,
  pacer: Pacer,
): Promise<Int16Array[]> {
  const labels = labelFrames(
    words,
    placed,
    evidence.fits,
    await totalScores(evidence.fits, evidence.changes, 1, pacer),
  );
  const fits = evidence.fits.map((row) => new Int16Array(row.length));
  const length = Math.ceil(
    evidence.frames / Math.max(1, Math.floor(evidence.frames / REFINING.sectionFrames)),
  );
  for (let from = 0; from < evidence.frames; from += length) {
    const cut = (rows: Int16Array[]) => rows.map((row) => row.subarray(from, from + length));
    const learned = await learnFits(
      cut(evidence.shapes),
      cut(evidence.fits),
      labels.subarray(from, from + length),
      pacer,
    );
    learned.forEach((row, sound) => fits[sound]!.set(row, from));
  }
  return fits;
}

/** Where to look for each word next: near where it was found, and further afield the less that is known. */
function targetsNear(
  words: Pronunciation[],
  placed: Placement[],
  rough: Rough | undefined,
  round: number,
): Target[] {
  const hints = rough && hintsFrom(rough, placed);
  const reach = !rough ? REFINING.unhintedReach : round ? REFINING.laterReach : REFINING.firstReach;
  const isFound = ({ match }: Placement) => match !== 'absent';
  return placed.map(({ start, end, match }, at) => {
    const word = words[at]!;
    const hint = hints?.[at];
    if (match === 'absent') {
      const earliest = Math.max(
        start - REFINING.lostReach,
        placed.slice(0, at).filter(isFound).at(-1)?.end ?? 0,
      );
      const latest = Math.min(end + REFINING.lostReach, placed.slice(at).find(isFound)?.start ?? Infinity);
      return { word, hint, earliest: earliest - reach, latest: latest + reach };
    }
    const hinted = clamp(hint?.start ?? start, start - REFINING.hintedReach, start + REFINING.hintedReach);
    return {
      word,
      hint,
      earliest: Math.min(start, hinted) - reach,
      latest: Math.max(start, hinted) + end - start + reach,
    };
  });
}

async function refineSection(
  section: Passage,
  evidence: Evidence,
  from: number,
  to: number,
  pacer: Pacer,
): Promise<Checked[]> {
  const { words } = section;
  const cut = (rows: Int16Array[]) => rows.map((row) => row.subarray(from, to));
  const described = cut(evidence.fits);
  const changes = evidence.changes.subarray(from, to + 1);
  const rough = section.rough && {
    ...section.rough,
    starts: section.rough.starts.map((start) => start - from),
  };
  let placed = section.placed.map((placement) => shifted(placement, -from));
  const describedScores = await totalScores(described, changes, 1, pacer);
  let scores = describedScores;
  for (let round = 0; ; round++) {
    if (round) {
      const labels = labelFrames(words, placed, described, describedScores);
      scores = await totalScores(
        await learnFits(cut(evidence.shapes), described, labels, pacer),
        changes,
        1,
        pacer,
      );
    }
    const tempo = tempoOf(words, placed);
    const gaps = rough && roughGaps(words, rough.starts, tempo);
    const targets = targetsNear(words, placed, rough, round).map((target, at) => ({
      ...target,
      gap: gaps?.[at],
    }));
    placed = await decode(targets, scores, { ...section, tempo }, pacer);
    if (round === REFINING.learningRounds || to - from < REFINING.leastLessonFrames) {
      return placed.map((placement, at) => ({
        ...shifted(withMisfit(words[at]!, placement, scores), from),
        support: supportFor(words[at]!, placement, scores, tempo),
      }));
    }
  }
}

const MARGIN_WORDS = 8;

/** Places words exactly, in overlapping sections short enough to have one speaker in one room. */
export async function refine(
  { words, placed, rough, ...costs }: Passage,
  evidence: Evidence,
  pacer: Pacer,
): Promise<Checked[]> {
  const fitted: Checked[] = [];
  const followsOn = (at: number) => placed[at]!.start - placed[at - 1]!.end <= 2 * REFINING.lostReach;
  while (fitted.length < words.length) {
    const first = fitted.length;
    const left = placed.at(-1)!.start - placed[first]!.start;
    const limit = placed[first]!.start + left / Math.max(1, Math.round(left / REFINING.sectionFrames));
    let next = first + 1;
    while (next < Math.min(words.length, first + SECTION_WORDS) && placed[next]!.start <= limit) next++;
    let [low, high] = [first, next];
    while (first - low < MARGIN_WORDS && low > 0 && followsOn(low)) low--;
    while (high - next < MARGIN_WORDS && high < words.length && followsOn(high)) high++;
    const from = Math.max(placed[low - 1]?.end ?? 0, placed[low]!.start - REFINING.lostReach);
    const to = Math.min(
      placed[high]?.start ?? Infinity,
      placed[high - 1]!.end + REFINING.lostReach,
      evidence.frames,
    );
    const section = {
      words: words.slice(low, high),
      placed: placed.slice(low, high),
      rough: rough && { ...rough, starts: rough.starts.slice(low, high) },
      ...costs,
    };
    const found = await refineSection(section, evidence, Math.min(from, to), to, pacer);
    for (const word of found.slice(first - low, next - low)) fitted.push(word);
    pacer.report(fitted.length / words.length);
  }
  return fitted;
}
