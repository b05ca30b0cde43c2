import type { TimedWord } from '@/captions/model';
import { plain } from '@/services/transcription/replies/loops';

const ON_TIME_MS = 100;

export interface Comparison {
  /** True words that the transcript has, in order. */
  found: number;
  lost: number;
  added: number;
  /** Found words that start within 100 ms of the truth. */
  onTime: number;
}

/** Pairs a transcript's words with the true ones. Of the longest pairings it takes the one most on time. */
export function compareWords(heard: readonly TimedWord[], truth: readonly TimedWord[]): Comparison {
  const pairValue = truth.length + 1;
  const keys = truth.map(({ text }) => plain(text));
  let above = new Float64Array(truth.length + 1);
  for (const { text, startMs } of heard) {
    const key = plain(text);
    const row = new Float64Array(truth.length + 1);
    truth.forEach((word, i) => {
      const isOnTime = Math.abs(word.startMs - startMs) <= ON_TIME_MS;
      const paired = keys[i] === key ? above[i]! + pairValue + Number(isOnTime) : 0;
      row[i + 1] = Math.max(paired, row[i]!, above[i + 1]!);
    });
    above = row;
  }
  const best = above[truth.length]!;
  const found = Math.floor(best / pairValue);
  return { found, lost: truth.length - found, added: heard.length - found, onTime: best % pairValue };
}
