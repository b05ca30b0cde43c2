import type { ReadAudio, Span, TimedWord } from '../model';
import type { AlignOptions } from './pacer';
import { alignRecording, timeWords } from './recording';
import { SAMPLES_PER_MS } from './spectrum';

export type { AlignOptions };

export const readerOf =
  (samples: Int16Array): ReadAudio =>
  async ({ startMs, endMs }) =>
    samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);

/** Refines rough word times against mono 16 kHz samples. Times count from the first sample. */
export const alignWords = (
  samples: Int16Array,
  words: TimedWord[],
  options?: AlignOptions,
): Promise<TimedWord[]> =>
  alignRecording(readerOf(samples), Math.floor(samples.length / SAMPLES_PER_MS), words, options);

const moved = <T extends Span>(span: T, byMs: number): T => ({
  ...span,
  startMs: span.startMs + byMs,
  endMs: span.endMs + byMs,
});

/** Times words that are known to be said inside a span, such as a subtitle's cue. */
export async function alignInSpan(
  readAudio: ReadAudio,
  span: Span,
  texts: string[],
  options?: AlignOptions,
): Promise<TimedWord[]> {
  const readInside: ReadAudio = (part) => readAudio(moved(part, span.startMs));
  const { words } = await timeWords(readInside, span.endMs - span.startMs, texts, options);
  return words.map((word) => moved(word, span.startMs));
}
