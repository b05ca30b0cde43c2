import { clamp } from '@/utils/numbers';
import type { ReadAudio, TimedWord } from '../model';
import { splitWords } from '../units';
import { alongSpeech, nearRoughStarts } from './guides';
import { guessTempo, listen } from './listen';
import { locate } from './locate';
import { createPacer, type AlignOptions } from './pacer';
import { refine } from './refine';
import { timedWords } from './results';
import { FRAME_MS } from './spectrum';
import { compare, type Comparison } from './strays';

export type { AlignOptions };

/** The cost of a second of text that is never said: a transcript was heard, while a script was only planned. */
const HEARD_SKIP_COST = 60;
const PLANNED_SKIP_COST = 16;

/** Refines the rough times of a recording's words. The same words come back, in order and never overlapping. */
export async function alignRecording(
  readAudio: ReadAudio,
  durationMs: number,
  roughWords: TimedWord[],
  options?: AlignOptions,
): Promise<TimedWord[]> {
  if (!roughWords.length) return [];
  const pacer = createPacer(options);
  const hearing = await listen(
    readAudio,
    durationMs,
    roughWords.map((word) => word.text),
    pacer.part(0, 0.4),
  );
  const { words, evidence } = hearing;
  const inside = (ms: number) => clamp(ms || 0, 0, durationMs);
  const given = roughWords.map(({ startMs, endMs }) => ({ startMs: inside(startMs), endMs: inside(endMs) }));
  const rough = given.map((span) => span.startMs / FRAME_MS).sort((a, b) => a - b);
  const habits = { tempo: guessTempo(hearing), skipCost: HEARD_SKIP_COST };
  const placed = await locate(words, evidence, nearRoughStarts(rough), habits, pacer.part(0.4, 0.6));
  const fitted = await refine(
    { words, placed, rough, skipCost: habits.skipCost },
    evidence,
    pacer.part(0.6, 0.99),
  );
  return timedWords(hearing, fitted, pacer, given);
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
  options?: AlignOptions,
): Promise<TimedText> {
  const texts = splitWords(text);
  if (!texts.length) return { words: [], matched: 0, strays: [], straying: true };
  const pacer = createPacer(options);
  const hearing = await listen(readAudio, durationMs, texts, pacer.part(0, 0.25));
  const { words, evidence, speech } = hearing;
  const habits = { tempo: guessTempo(hearing), skipCost: PLANNED_SKIP_COST };
  const placed = await locate(
    words,
    evidence,
    alongSpeech(words, speech, habits.tempo),
    habits,
    pacer.part(0.25, 0.75),
  );
  const fitted = await refine({ words, placed, skipCost: habits.skipCost }, evidence, pacer.part(0.75, 0.99));
  const timed = await timedWords(hearing, fitted, pacer);
  return { words: timed, ...(await compare(hearing, fitted, timed, pacer)) };
}
