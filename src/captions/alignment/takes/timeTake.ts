import { sum } from '@/utils/numbers';
import { createPacer, type Pacer, type WorkOptions } from '@/utils/pacer';
import type { ReadAudio, Span, TimedWord } from '../../model';
import { joined, totalLength, within } from '../../spans';
import { splitWords } from '../../units';
import { analyse, type Analysis, guessTempo } from '../analysis';
import { FRAME_MS } from '../audio/spectrum';
import { timedWords } from '../report/results';
import { addedSpeech, compare, type Comparison } from '../report/strays';
import { type Guide, locate } from '../search/locate';
import { SKIP_COSTS, withoutUnheard } from '../search/match';
import { learnSpeaker, refine } from '../search/refine';
import type { Checked } from '../search/support';
import { tempoOf } from '../search/tempo';
import { TAKES } from '../tuning';
import { type Attempt, findAttempts } from './attempts';
import { follow, type Said } from './follow';
import { totalScores } from '../search/scores';

export interface TakeWord extends TimedWord {
  /** Its place among the script's words. */
  index: number;
}

export interface Take extends Comparison {
  /** What was said of the script, in order: a word that was said twice is here twice, and one never read is not. */
  words: TakeWord[];
  /** The readings that another replaces, as places in `words`. */
  attempts: Attempt[];
  /** Speech that has no words, as it is not in the script. */
  unscripted: Span[];
  /** How many of the script's words were never read. */
  unread: number;
}

/** The first pass finds words, and their sounds are then looked for this near. */
const SETTLING_FRAMES = 6;

/** Which words were never read: runs that were not found, too long to be slurred, with no speech in their place. */
function unreadWords({ words, speech, durationMs }: Analysis, checked: Checked[]): boolean[] {
  const unread = checked.map(() => false);
  for (let from = 0, to = 0; from < checked.length; from = ++to) {
    while (checked[to]?.match === 'absent') to++;
    const neededMs = sum(words.slice(from, to).map(({ ms }) => ms));
    const room = {
      startMs: (checked[from - 1]?.end ?? 0) * FRAME_MS,
      endMs: checked[to] ? checked[to]!.start * FRAME_MS : durationMs,
    };
    if (neededMs > TAKES.slurredMs && totalLength(within(speech, room)) < TAKES.replacedShare * neededMs)
      unread.fill(true, from, to);
  }
  return unread;
}

const picking = (analysis: Analysis, indexes: number[]): Analysis => ({
  ...analysis,
  texts: indexes.map((index) => analysis.texts[index]!),
  words: indexes.map((index) => analysis.words[index]!),
});

/** Follows the speaker twice: by general phonetics, and then by what that first pass teaches of their voice and lines. */
async function whatWasSaid(script: Analysis, pacer: Pacer): Promise<Said[]> {
  const { words, evidence } = script;
  const opensLine = words.map((_, at) => words[at - 1]?.endsPhrase ?? true);
  const described = await totalScores(evidence.fits, evidence.changes, 2, pacer);
  // Retakes lengthen the speech, so a slow first guess is not believed.
  const guess = { ...TAKES.firstPass, opensLine, tempo: Math.min(TAKES.slowestGuess, guessTempo(script)) };
  const said = await follow(words, described, guess, pacer.part(0, 0.25));

  const spoken = said.map(({ index }) => words[index]!);
  const tempo = tempoOf(spoken, said);
  const near = said.map(({ start, end }) => ({
    earliest: start - SETTLING_FRAMES,
    latest: end + SETTLING_FRAMES,
  }));
  const guide: Guide = (done, count) => near.slice(done.length, done.length + count);
  const placed = await locate(
    spoken,
    evidence,
    guide,
    { tempo, skipCost: SKIP_COSTS.planned },
    pacer.part(0.25, 0.3),
  );
  said.forEach(({ index }, at) => {
    const followsOn = said[at - 1]?.index === index - 1;
    if (followsOn && (placed[at]!.start - placed[at - 1]!.end) * FRAME_MS >= TAKES.linePauseMs)
      opensLine[index] = true;
  });
  const learned = await totalScores(
    await learnSpeaker(spoken, placed, evidence, pacer),
    evidence.changes,
    1,
    pacer,
  );
  return follow(words, learned, { ...TAKES.secondPass, opensLine, tempo }, pacer.part(0.4, 1));
}

/** Times a script to a recording in which the speaker may stop early, pass over lines, or say them again. */
export async function timeTake(
  readAudio: ReadAudio,
  durationMs: number,
  text: string,
  options?: WorkOptions,
): Promise<Take> {
  const pacer = createPacer(options);
  const script = await analyse(readAudio, durationMs, splitWords(text), pacer.part(0, 0.2));
  const said = await whatWasSaid(script, pacer.part(0.2, 0.7));

  const spoken = picking(
    script,
    said.map(({ index }) => index),
  );
  const passage = {
    words: spoken.words,
    placed: said,
    skipCost: SKIP_COSTS.planned,
    asideCost: TAKES.asideCost,
  };
  const all = withoutUnheard(await refine(passage, script.evidence, pacer.part(0.7, 0.98)), script.speech);
  const unread = unreadWords(spoken, all);
  const indexes = said.flatMap(({ index }, at) => (unread[at] ? [] : index));
  const [read, checked] = [picking(script, indexes), all.filter((_, at) => !unread[at])];

  const words = (await timedWords(read, checked, pacer)).map((word, at) => ({
    ...word,
    index: indexes[at]!,
  }));
  return {
    ...(await compare(read, checked, words, pacer)),
    words,
    attempts: findAttempts(words.map((word, at) => ({ ...word, support: checked[at]!.support }))),
    unscripted: joined(await addedSpeech(read, words, pacer)),
    unread: script.words.length - new Set(indexes).size,
  };
}
