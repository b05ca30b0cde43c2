import type { Span } from '@/captions/model';
import { lengthOf, spanOf } from '@/captions/timing';
import { type Audio, pauseIn } from '../audio';
import { gapsIn, joined, padded, totalLength, within } from '@/captions/spans';
import { HOLES } from '../tuning';

export const driftAt = (timeMs: number): number => HOLES.slipMs + HOLES.drift * timeMs;

/** Whether another chunk lies before this audio, and after it. */
export interface Seams {
  atStart: boolean;
  atEnd: boolean;
}

export const isWorthAsking = ({ speech }: Audio, hole: Span): boolean =>
  totalLength(within(speech, hole)) >= HOLES.askedMs;

/** The speech between each two aligned words, where `counts` says that it is enough to matter. */
function uncovered(
  audio: Audio,
  words: readonly Span[],
  counts: (missedMs: number, gap: Span) => boolean,
): Span[] {
  return gapsIn(words, audio.bounds).flatMap((gap) => {
    const missed = within(audio.speech, gap).filter((span) => lengthOf(span) > HOLES.wordFringeMs);
    return counts(totalLength(missed), gap) ? spanOf(missed) : [];
  });
}

/** The stretches that aligned words leave uncovered, and that are worth a request. */
export const holesInAligned = (audio: Audio, words: readonly Span[], seams: Seams): Span[] =>
  uncovered(audio, words, (missedMs, { startMs, endMs }) => {
    const atSeam = (seams.atStart && startMs === 0) || (seams.atEnd && endMs === audio.bounds.endMs);
    return missedMs >= (atSeam ? HOLES.askedAtSeamMs : HOLES.askedMs);
  });

/** The stretches that are worth the user's look: those worth a request, and shorter ones that are plainly a voice. */
export const holesToShow = (audio: Audio, words: readonly Span[]): Span[] =>
  uncovered(
    audio,
    words,
    (missedMs, gap) =>
      missedMs >= HOLES.askedMs ||
      (missedMs >= HOLES.shownMs && totalLength(within(audio.loud, gap)) >= HOLES.shownLoudMs),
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
    return !within(pauses, near!).some((pause) => lengthOf(pause) > lengthOf(gap) - HOLES.askedMs);
  });
}

/** The audio to send again for the holes: each with some speech around it, cut in pauses. */
export function piecesToRepair(audio: Audio, holes: readonly Span[]): Span[] {
  const widened = holes.map(({ startMs, endMs }) => {
    const reachMs = HOLES.contextMs + Math.round(driftAt(startMs) / 2);
    const [fromMs, toMs] = [startMs - reachMs, endMs + reachMs];
    return {
      startMs:
        fromMs <= 0 ? 0 : (pauseIn(audio, { startMs: fromMs - HOLES.contextMs, endMs: fromMs }) ?? fromMs),
      endMs: pauseIn(audio, { startMs: toMs, endMs: toMs + HOLES.contextMs }) ?? toMs,
    };
  });
  return within(joined(widened), audio.bounds);
}
