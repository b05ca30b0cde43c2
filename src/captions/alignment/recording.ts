import { clamp } from '@/utils/numbers';
import { createPacer, type WorkOptions } from '@/utils/pacer';
import type { ReadAudio, TimedWord } from '../model';
import { splitWords } from '../units';
import { analyse } from './analysis';
import { matchWords } from './search/match';
import { type AlignedWord, timedWords } from './report/results';
import { FRAME_MS } from './audio/spectrum';
import { compare, type Comparison } from './report/strays';

export interface AlignOptions extends WorkOptions {
  /** Only the phrases were timed, and their words' times are guesses. */
  byPhrase?: boolean;
}

/** Refines the rough times of a recording's words. The same words come back, in order and never overlapping. */
export async function alignRecording(
  readAudio: ReadAudio,
  durationMs: number,
  roughWords: TimedWord[],
  options?: AlignOptions,
): Promise<AlignedWord[]> {
  if (!roughWords.length) return [];
  const pacer = createPacer(options);
  const analysis = await analyse(
    readAudio,
    durationMs,
    roughWords.map((word) => word.text),
    pacer.part(0, 0.4),
  );
  const inside = (ms: number) => clamp(ms || 0, 0, durationMs);
  const given = roughWords.map(({ startMs, endMs }) => ({ startMs: inside(startMs), endMs: inside(endMs) }));
  const starts = given.map((span) => span.startMs / FRAME_MS).sort((a, b) => a - b);
  const fitted = await matchWords(analysis, 'heard', pacer.part(0.4, 0.99), {
    starts,
    byPhrase: Boolean(options?.byPhrase),
  });
  return timedWords(analysis, fitted, pacer, given);
}

export interface TimedText extends Comparison {
  /** Every word of the text. Those that were never said are unsure, and squeezed in where they belong. */
  words: TimedWord[];
}

/** Times a transcript or a script that has no times at all, and says where the recording strays from it. */
export async function timeText(
  readAudio: ReadAudio,
  durationMs: number,
  text: string,
  options?: WorkOptions,
): Promise<TimedText> {
  const texts = splitWords(text);
  if (!texts.length) return { words: [], matched: 0, strays: [], straying: true, unclear: false };
  const pacer = createPacer(options);
  const analysis = await analyse(readAudio, durationMs, texts, pacer.part(0, 0.25));
  const fitted = await matchWords(analysis, 'planned', pacer.part(0.25, 0.99));
  const timed = await timedWords(analysis, fitted, pacer);
  return { words: timed, ...(await compare(analysis, fitted, timed, pacer)) };
}
