import type { Span } from '@/captions/model';
import { lengthOf, spanOf } from '@/captions/timing';
import { type Audio, pauseIn } from '../audio';
import { gapsIn, joined, padded, totalLength, within } from '@/captions/spans';

/** Less speech than this between two words may be a breath, a laugh or a filler, and is not worth a request. */
const SKIPPED_SPEECH_MS = 1000;
/** Beside a cut between chunks, where models do lose words, a single word is worth one. */
const SKIPPED_AT_SEAM_MS = 250;
/** Less than a request is worth is still shown in review, from this much speech, of which this much is loud. */
const SHOWN_SPEECH_MS = 400;
const SHOWN_LOUD_MS = 160;
/** Sound can reach this far past a word's edge and still be that word. */
const WORD_FRINGE_MS = 120;
/** How far Google's times can be from the truth: a slip, and a drift that grows. */
const SLIP_MS = 700;
const DRIFT = 0.08;
/** A repair takes in this much on each side, so that its words can be joined to their neighbours. */
const CONTEXT_MS = 2000;

export const driftAt = (timeMs: number): number => SLIP_MS + DRIFT * timeMs;

/** Whether another chunk lies before this audio, and after it. */
export interface Seams {
  atStart: boolean;
  atEnd: boolean;
}

export const isWorthAsking = ({ speech }: Audio, hole: Span): boolean =>
  totalLength(within(speech, hole)) >= SKIPPED_SPEECH_MS;

/** The speech between each two aligned words, where `counts` says that it is enough to matter. */
function uncovered(
  audio: Audio,
  words: readonly Span[],
  counts: (missedMs: number, gap: Span) => boolean,
): Span[] {
  return gapsIn(words, audio.bounds).flatMap((gap) => {
    const missed = within(audio.speech, gap).filter((span) => lengthOf(span) > WORD_FRINGE_MS);
    return counts(totalLength(missed), gap) ? spanOf(missed) : [];
  });
}

/** The stretches that aligned words leave uncovered, and that are worth a request. */
export const holesInAligned = (audio: Audio, words: readonly Span[], seams: Seams): Span[] =>
  uncovered(audio, words, (missedMs, { startMs, endMs }) => {
    const atSeam = (seams.atStart && startMs === 0) || (seams.atEnd && endMs === audio.bounds.endMs);
    return missedMs >= (atSeam ? SKIPPED_AT_SEAM_MS : SKIPPED_SPEECH_MS);
  });

/** The stretches that are worth the user's look: those worth a request, and shorter ones that are plainly a voice. */
export const holesToShow = (audio: Audio, words: readonly Span[]): Span[] =>
  uncovered(
    audio,
    words,
    (missedMs, gap) =>
      missedMs >= SKIPPED_SPEECH_MS ||
      (missedMs >= SHOWN_SPEECH_MS && totalLength(within(audio.loud, gap)) >= SHOWN_LOUD_MS),
  );

/**
 * The gaps in Google's own times that neither a pause nor drift explains. They are found before aligning, since an
 * aligner that is given half the words tends to spread them over all the speech.
 */
export function holesInRough(audio: Audio, words: readonly Span[], cutShort: boolean): Span[] {
  const { speech, bounds } = audio;
  const pauses = gapsIn(speech, bounds);
  return gapsIn(words, bounds).filter((gap) => {
    const missedMs = totalLength(within(speech, gap));
    if (!words.length) return missedMs > 0;
    if (!isWorthAsking(audio, gap)) return false;
    if (gap.startMs === 0) return true;
    if (gap.endMs === bounds.endMs) return cutShort || missedMs > driftAt(gap.endMs);
    const [near] = padded([gap], driftAt(gap.endMs));
    return !within(pauses, near!).some((pause) => lengthOf(pause) > lengthOf(gap) - SKIPPED_SPEECH_MS);
  });
}

/** The audio to send again for the holes: each with some speech around it, cut in pauses. */
export function piecesToRepair(audio: Audio, holes: readonly Span[]): Span[] {
  const widened = holes.map(({ startMs, endMs }) => {
    const reachMs = CONTEXT_MS + Math.round(driftAt(startMs) / 2);
    const [fromMs, toMs] = [startMs - reachMs, endMs + reachMs];
    return {
      startMs: fromMs <= 0 ? 0 : (pauseIn(audio, { startMs: fromMs - CONTEXT_MS, endMs: fromMs }) ?? fromMs),
      endMs: pauseIn(audio, { startMs: toMs, endMs: toMs + CONTEXT_MS }) ?? toMs,
    };
  });
  return within(joined(widened), audio.bounds);
}
