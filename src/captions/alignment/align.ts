import { createPacer, type WorkOptions } from '@/utils/pacer';
import type { ReadAudio, Span, TimedWord } from '../model';
import { lengthOf } from '../timing';
import { evidenceFrom } from './audio/evidence';
import { analyse } from './analysis';
import { matchWords } from './search/match';
import { type AlignOptions, alignRecording } from './recording';
import { type AlignedWord, timedWords } from './report/results';
import { FRAME_MS, SAMPLES_PER_MS, sliceSpectrum } from './audio/spectrum';

export const readerOf =
  (samples: Int16Array): ReadAudio =>
  async ({ startMs, endMs }) =>
    samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);

/** Refines rough word times against mono 16 kHz samples. Times count from the first sample. */
export const alignWords = (
  samples: Int16Array,
  words: TimedWord[],
  options?: AlignOptions,
): Promise<AlignedWord[]> =>
  alignRecording(readerOf(samples), Math.floor(samples.length / SAMPLES_PER_MS), words, options);

const moved = <T extends Span>(span: T, byMs: number): T => ({
  ...span,
  startMs: span.startMs + byMs,
  endMs: span.endMs + byMs,
});

/** A short span alone says little about the speaker's level or the room's noise, so what precedes it is heard too. */
const LEAD_FRAMES = 150;

/** Times words that are known to be said inside a span, such as a subtitle's cue. */
export async function alignInSpan(
  readAudio: ReadAudio,
  span: Span,
  texts: string[],
  options?: WorkOptions,
): Promise<TimedWord[]> {
  if (!texts.length) return [];
  const pacer = createPacer(options);
  const lead = Math.min(LEAD_FRAMES, Math.floor(span.startMs / FRAME_MS));
  const leadMs = lead * FRAME_MS;
  const readWithLead: ReadAudio = (part) => readAudio(moved(part, span.startMs - leadMs));
  const withLead = await analyse(readWithLead, leadMs + lengthOf(span), texts, pacer.part(0, 0.4));
  const analysis = {
    ...withLead,
    durationMs: lengthOf(span),
    spectrum: sliceSpectrum(withLead.spectrum, lead, Infinity),
    evidence: evidenceFrom(withLead.evidence, lead),
    speech: withLead.speech
      .filter(({ endMs }) => endMs > leadMs)
      .map(({ startMs, endMs }) => moved({ startMs: Math.max(startMs, leadMs), endMs }, -leadMs)),
  };
  const fitted = await matchWords(analysis, 'vouchedFor', pacer.part(0.4, 0.99));
  return (await timedWords(analysis, fitted, pacer)).map((word) => moved(word, span.startMs));
}
