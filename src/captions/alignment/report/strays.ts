import { sum } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import { firstEndingAfter, type Span, type TimedWord } from '../../model';
import { joined } from '../../spans';
import { lengthOf } from '../../timing';
import type { Analysis } from '../analysis';
import type { Checked } from '../search/support';
import { FRAME_MS, levelsBetween, sliceSpectrum } from '../audio/spectrum';
import { syllableSwing } from '../audio/speech';
import { median, quantiles } from '../statistics';
import { strayWords } from './strayWords';
import { STRAYS } from '../tuning';

export interface Comparison {
  /** From 0 to 1: the share of the text and the speech that match each other. */
  matched: number;
  /** Where the recording says something else, says more, or passes over part of the text. In order. */
  strays: Span[];
  /** They differ by enough that transcribing would give better captions. */
  straying: boolean;
  /** They fit poorly, but the recording is too noisy to say that they differ. */
  unclear: boolean;
}

/** Stretches of speech in the gaps between the words that were found. */
export async function addedSpeech(
  { speech, spectrum, durationMs }: Analysis,
  found: Span[],
  pacer: Pacer,
): Promise<Span[]> {
  const added: Span[] = [];
  for (let at = 0; at <= found.length; at++) {
    const [fromMs, toMs] = [found[at - 1]?.endMs ?? 0, found[at]?.startMs ?? durationMs];
    if (toMs - fromMs < STRAYS.leastAddedMs) continue;
    const inside: Span[] = [];
    for (const span of speech.slice(firstEndingAfter(speech, fromMs), firstEndingAfter(speech, toMs) + 1)) {
      const part = { startMs: Math.max(fromMs, span.startMs), endMs: Math.min(toMs, span.endMs) };
      if (lengthOf(part) <= 0) continue;
      const frames = sliceSpectrum(
        spectrum,
        Math.floor(part.startMs / FRAME_MS),
        Math.ceil(part.endMs / FRAME_MS),
      );
      if (median(syllableSwing(frames)) > STRAYS.plainSwingDb) inside.push(part);
      await pacer.breathe();
    }
    if (sum(inside.map(lengthOf)) >= STRAYS.leastAddedMs) added.push(...inside);
  }
  return added;
}

/** Speech stands little over the background, and even the better words fit poorly, as right ones do there. */
function isTooNoisy({ spectrum }: Analysis, fitted: Checked[]): boolean {
  const [quiet, loud] = quantiles(levelsBetween(spectrum, 200, 8000), [0.1, 0.9]);
  const [better] = quantiles(
    fitted.map(({ support }) => support),
    [0.75],
  );
  return loud - quiet < STRAYS.noisyRangeDb && better < STRAYS.noisySupport;
}

export async function compare(
  analysis: Analysis,
  fitted: Checked[],
  timed: TimedWord[],
  pacer: Pacer,
): Promise<Comparison> {
  async function judge(astray: boolean[]) {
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
      strays: joined([...added, ...timed.filter((_, at) => astray[at])], STRAYS.joinMs),
      straying: matched < STRAYS.strayingBelow || differentMs > STRAYS.strayingMs,
    };
  }

  const astray = strayWords(analysis.words, fitted);
  const verdict = await judge(astray);
  if (!verdict.straying || !isTooNoisy(analysis, fitted)) return { ...verdict, unclear: false };
  // Under noise a poor fit proves nothing, so only the words that could not be placed at all count.
  const lenient = await judge(astray.map((isAstray, at) => isAstray && fitted[at]!.match !== 'heard'));
  return lenient.straying ? { ...verdict, unclear: false } : { ...lenient, unclear: true };
}
