import type { Span, TimedWord } from '@/captions/model';
import { lengthOf, spanOf } from '@/captions/timing';
import type { Audio } from './audio';
import { byStart, gapsIn, holds, joined, middleOf, padded, totalLength, within } from './spans';

/** Less speech than this between two words may be a breath, a laugh or a filler, and is not worth a request. */
const SKIPPED_SPEECH_MS = 1000;
/** Beside a cut between chunks, where models do lose words, a single word is worth one. */
const SKIPPED_AT_SEAM_MS = 250;
/** A repair takes in this much on each side, so that the model hears whole phrases. */
const CONTEXT = { leastMs: 1000, mostMs: 4000 };

export interface Seams {
  atStart: boolean;
  atEnd: boolean;
}

/** The stretches of speech that have no words. */
export function uncoveredSpeech(
  { speech, bounds }: Audio,
  words: readonly TimedWord[],
  seams: Seams,
): Span[] {
  return gapsIn(words, bounds).flatMap((gap) => {
    const missed = within(speech, gap);
    const atSeam = (seams.atStart && gap.startMs === 0) || (seams.atEnd && gap.endMs === bounds.endMs);
    return totalLength(missed) >= (atSeam ? SKIPPED_AT_SEAM_MS : SKIPPED_SPEECH_MS) ? spanOf(missed) : [];
  });
}

/** The audio to send again for the holes: each with a little around it, cut in pauses between words. */
export function piecesToRepair(audio: Audio, words: readonly TimedWord[], holes: readonly Span[]): Span[] {
  const pauses = gapsIn(padded(words, -1), audio.bounds);
  const cutIn = (startMs: number, endMs: number, otherwiseMs: number) => {
    const [longest] = within(pauses, { startMs, endMs }).sort((a, b) => lengthOf(b) - lengthOf(a));
    return longest ? Math.round(middleOf(longest)) : otherwiseMs;
  };
  const { leastMs, mostMs } = CONTEXT;
  const widened = holes.map(({ startMs, endMs }) => ({
    startMs: cutIn(startMs - mostMs, startMs - leastMs, startMs - mostMs),
    endMs: cutIn(endMs + leastMs, endMs + mostMs, endMs + mostMs),
  }));
  return joined(widened).flatMap((span) => within(audio.audible, span));
}

/** Puts a repair's words in place of the old ones, in each piece where it heard more. */
export function withRepair(
  words: TimedWord[],
  heard: readonly TimedWord[],
  pieces: readonly Span[],
): TimedWord[] {
  return pieces
    .reduce((kept, piece) => {
      const others = kept.filter((word) => !holds(piece, word));
      const fresh = heard.filter((word) => holds(piece, word));
      return fresh.length > kept.length - others.length ? [...others, ...fresh] : kept;
    }, words)
    .sort(byStart);
}
