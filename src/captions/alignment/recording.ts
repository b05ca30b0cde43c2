import { clamp, sum } from '@/utils/numbers';
import { splitWords } from '../units';
import type { ReadAudio, Span, TimedWord } from '../model';
import { gatherEvidence } from './evidence';
import { locate } from './locate';
import { createPacer, type AlignOptions, type Pacer } from './pacer';
import { refine } from './refine';
import { timedWords } from './results';
import { FRAME_MS, readSpectrum } from './spectrum';
import { speechIn } from './speech';
import { createPronouncer, type Pronunciation } from './spelling/pronounce';

export type { AlignOptions };

const DRIFT_REACH_MS = 12_000;
const TEXT_REACH_MS = 60_000;
const ROUGH_PULL = 0.3;
const LOCATE_ABSENT_COST = 4;

async function listen(readAudio: ReadAudio, durationMs: number, texts: string[], pacer: Pacer) {
  const spectrum = await readSpectrum(readAudio, durationMs, pacer.part(0, 0.7));
  const evidence = await gatherEvidence(spectrum, pacer.part(0.7, 1));
  const pronounce = createPronouncer(texts);
  const words: Pronunciation[] = [];
  for (let at = 0; at < texts.length; at++) {
    words.push(pronounce(at));
    await pacer.breathe();
  }
  const speech = speechIn(spectrum);
  const speechMs = sum(speech.map((span) => span.endMs - span.startMs));
  const tempo = clamp((0.9 * speechMs) / (sum(words.map((word) => word.ms)) || 1), 0.7, 1.7);
  return { evidence, words, speech, speechMs, tempo };
}

/** Refines the rough times of a recording's words. The same words come back, in order and never overlapping. */
export async function alignRecording(
  readAudio: ReadAudio,
  durationMs: number,
  roughWords: TimedWord[],
  options?: AlignOptions,
): Promise<TimedWord[]> {
  if (!roughWords.length) return [];
  const pacer = createPacer(options);
  const texts = roughWords.map((word) => word.text);
  const { evidence, words, tempo } = await listen(readAudio, durationMs, texts, pacer.part(0, 0.4));
  const rough = roughWords
    .map((word) => clamp(word.startMs || 0, 0, durationMs) / FRAME_MS)
    .sort((a, b) => a - b);
  const search = {
    expected: rough,
    reach: DRIFT_REACH_MS / FRAME_MS,
    pull: ROUGH_PULL,
    tempo,
    absentCost: LOCATE_ABSENT_COST,
  };
  const placed = await locate(words, evidence, search, pacer.part(0.4, 0.55));
  const fitted = await refine({ words, placed, rough }, evidence, pacer.part(0.55, 1));
  return timedWords(texts, words, fitted, evidence, durationMs);
}

export interface TimedText {
  words: TimedWord[];
  matched: number;
  strays: Span[];
  straying: boolean;
}

export async function timeWords(
  readAudio: ReadAudio,
  durationMs: number,
  texts: string[],
  options?: AlignOptions,
): Promise<TimedText> {
  const pacer = createPacer(options);
  const { evidence, words, tempo } = await listen(readAudio, durationMs, texts, pacer.part(0, 0.3));
  const expected = words.map((_, at) => (evidence.frames * at) / words.length);
  const search = {
    expected,
    reach: TEXT_REACH_MS / FRAME_MS,
    pull: 0,
    tempo,
    absentCost: LOCATE_ABSENT_COST,
  };
  const placed = await locate(words, evidence, search, pacer.part(0.3, 0.7));
  const fitted = await refine({ words, placed }, evidence, pacer.part(0.7, 1));
  const timed = timedWords(texts, words, fitted, evidence, durationMs);
  const matched = timed.filter((word) => !word.unsure).length / (timed.length || 1);
  return { words: timed, matched, strays: [], straying: matched < 0.7 };
}

export const timeText = (readAudio: ReadAudio, durationMs: number, text: string, options?: AlignOptions) =>
  timeWords(readAudio, durationMs, splitWords(text), options);
