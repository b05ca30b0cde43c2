import type { Span, TimedWord } from '../model';
import type { Evidence } from './evidence';
import type { Fitted } from './refine';
import { FRAME_MS } from './spectrum';
import type { Pronunciation } from './spelling/pronounce';
import { around, median, quantiles } from './statistics';

const SHORTEST_WORD_MS = 20;
const USUAL_LEVEL_WORDS = 30;

/**
 * Moves spans as little as gives each a length, in order and inside the recording. Only when there are more
 * words than milliseconds do they run past its end.
 */
function settle(spans: Span[], durationMs: number): Span[] {
  const least = Math.max(1, Math.min(SHORTEST_WORD_MS, Math.floor(durationMs / spans.length)));
  const settled: Span[] = [];
  for (const span of spans) {
    const previous = settled.at(-1);
    const startMs = Math.max(span.startMs, previous ? previous.startMs + least : 0);
    if (previous) previous.endMs = Math.min(previous.endMs, startMs);
    settled.push({ startMs, endMs: Math.max(span.endMs, startMs + least) });
  }
  let limit = Math.max(durationMs, least * spans.length);
  for (const span of [...settled].reverse()) {
    span.endMs = Math.min(span.endMs, limit);
    limit = span.startMs = Math.min(span.startMs, span.endMs - least);
  }
  return settled;
}

/** Each word's peak level against that of the words around it. */
function loudnessOf(fitted: Fitted[], { levels }: Evidence): number[] {
  const peaks = fitted.map(({ start, end }) =>
    end > start ? quantiles(levels.subarray(start, end), [0.85])[0] : NaN,
  );
  return peaks.map((peak, at) => {
    if (Number.isNaN(peak)) return 0;
    const usual = median(around(peaks, at, USUAL_LEVEL_WORDS).filter((other) => !Number.isNaN(other)));
    return Math.round(10 * (peak - usual)) / 10 || 0;
  });
}

const UNSURE_MISFIT = 1.8;

export function timedWords(
  texts: string[],
  words: Pronunciation[],
  fitted: Fitted[],
  evidence: Evidence,
  durationMs: number,
): TimedWord[] {
  const spans = settle(
    fitted.map(({ start, end }) => ({ startMs: start * FRAME_MS, endMs: end * FRAME_MS })),
    durationMs,
  );
  const loudness = loudnessOf(fitted, evidence);
  return texts.map((text, at) => {
    const unsure = words[at]!.phones.length > 0 && fitted[at]!.misfit > UNSURE_MISFIT;
    return { text, ...spans[at]!, loudnessDb: loudness[at]!, ...(unsure && { unsure }) };
  });
}
