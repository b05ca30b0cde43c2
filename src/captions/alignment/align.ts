import type { ReadAudio, Span, TimedWord } from '../model';
import { lengthOf } from '../timing';
import { evidenceFrom } from './evidence';
import { alongSpeech } from './guides';
import { guessTempo, listen } from './listen';
import { locate } from './locate';
import { createPacer, type AlignOptions } from './pacer';
import { alignRecording } from './recording';
import { refine } from './refine';
import { timedWords } from './results';
import { FRAME_MS, SAMPLES_PER_MS, sliceSpectrum } from './spectrum';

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

/** A short span alone says little about the speaker's level or the room's noise, so what precedes it is heard too. */
const LEAD_FRAMES = 150;
/** The caller vouches for the words, so they are given up only where there is no sound at all. */
const VOUCHED_SKIP_COST = 120;

/** Times words that are known to be said inside a span, such as a subtitle's cue. */
export async function alignInSpan(
  readAudio: ReadAudio,
  span: Span,
  texts: string[],
  options?: AlignOptions,
): Promise<TimedWord[]> {
  if (!texts.length) return [];
  const pacer = createPacer(options);
  const lead = Math.min(LEAD_FRAMES, Math.floor(span.startMs / FRAME_MS));
  const leadMs = lead * FRAME_MS;
  const readWithLead: ReadAudio = (part) => readAudio(moved(part, span.startMs - leadMs));
  const withLead = await listen(readWithLead, leadMs + lengthOf(span), texts, pacer.part(0, 0.4));
  const hearing = {
    ...withLead,
    durationMs: lengthOf(span),
    spectrum: sliceSpectrum(withLead.spectrum, lead, Infinity),
    evidence: evidenceFrom(withLead.evidence, lead),
    speech: withLead.speech
      .filter(({ endMs }) => endMs > leadMs)
      .map(({ startMs, endMs }) => moved({ startMs: Math.max(startMs, leadMs), endMs }, -leadMs)),
  };
  const { words, evidence, speech } = hearing;
  const habits = { tempo: guessTempo(hearing), skipCost: VOUCHED_SKIP_COST };
  const placed = await locate(
    words,
    evidence,
    alongSpeech(words, speech, habits.tempo),
    habits,
    pacer.part(0.4, 0.6),
  );
  const fitted = await refine({ words, placed, skipCost: habits.skipCost }, evidence, pacer.part(0.6, 0.99));
  return (await timedWords(hearing, fitted, pacer)).map((word) => moved(word, span.startMs));
}
