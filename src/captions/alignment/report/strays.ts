import { sum } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import { firstEndingAfter, type Span, type TimedWord } from '../../model';
import { lengthOf } from '../../timing';
import type { Analysis } from '../analysis';
import type { Fitted } from '../search/misfit';
import { FRAME_MS, sliceSpectrum } from '../audio/spectrum';
import { syllableSwing } from '../audio/speech';
import { median } from '../statistics';
import { strayWords } from './strayWords';

export interface Comparison {
  /** From 0 to 1: the share of the text and the speech that match each other. */
  matched: number;
  /** Where the recording says something else, says more, or passes over part of the text. In order. */
  strays: Span[];
  /** They differ by enough that transcribing would give better captions. */
  straying: boolean;
}

const LEAST_ADDED_MS = 1500;
/** Added speech must be plainly speech, so that music between sentences is not reported. */
const PLAIN_SWING_DB = 2.2;
const JOIN_MS = 1000;
const STRAYING_BELOW = 0.85;
const STRAYING_MS = 15_000;

/** Stretches of speech in the gaps between the words that were found. */
async function addedSpeech(
  { speech, spectrum, durationMs }: Analysis,
  found: Span[],
  pacer: Pacer,
): Promise<Span[]> {
  const added: Span[] = [];
  for (let at = 0; at <= found.length; at++) {
    const [fromMs, toMs] = [found[at - 1]?.endMs ?? 0, found[at]?.startMs ?? durationMs];
    if (toMs - fromMs < LEAST_ADDED_MS) continue;
    const inside: Span[] = [];
    for (const span of speech.slice(firstEndingAfter(speech, fromMs), firstEndingAfter(speech, toMs) + 1)) {
      const part = { startMs: Math.max(fromMs, span.startMs), endMs: Math.min(toMs, span.endMs) };
      if (lengthOf(part) <= 0) continue;
      const frames = sliceSpectrum(
        spectrum,
        Math.floor(part.startMs / FRAME_MS),
        Math.ceil(part.endMs / FRAME_MS),
      );
      if (median(syllableSwing(frames)) > PLAIN_SWING_DB) inside.push(part);
      await pacer.breathe();
    }
    if (sum(inside.map(lengthOf)) >= LEAST_ADDED_MS) added.push(...inside);
  }
  return added;
}

function joined(spans: Span[]): Span[] {
  const groups: Span[] = [];
  for (const { startMs, endMs } of spans.sort((a, b) => a.startMs - b.startMs)) {
    const last = groups.at(-1);
    if (last && startMs - last.endMs <= JOIN_MS) last.endMs = Math.max(last.endMs, endMs);
    else groups.push({ startMs, endMs });
  }
  return groups;
}

export async function compare(
  analysis: Analysis,
  fitted: Fitted[],
  timed: TimedWord[],
  pacer: Pacer,
): Promise<Comparison> {
  const astray = strayWords(analysis.words, fitted);
  const added = await addedSpeech(
    analysis,
    timed.filter((_, at) => !astray[at]),
    pacer,
  );
  const textMs = (isAstray: boolean) =>
    sum(analysis.words.map(({ ms }, at) => (astray[at] === isAstray ? ms : 0)));
  // Replaced text is both unsaid text and added speech, and counts once.
  const differentMs = Math.max(textMs(true), sum(added.map(lengthOf)));
  const matched = textMs(false) / (textMs(false) + differentMs || 1);
  return {
    matched,
    strays: joined([...added, ...timed.filter((_, at) => astray[at])]),
    straying: matched < STRAYING_BELOW || differentMs > STRAYING_MS,
  };
}
