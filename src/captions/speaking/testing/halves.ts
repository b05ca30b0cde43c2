import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TimedWord } from '../../model';
import { learnPace, samplePace, speakingMs } from '../pace';

const SPEECH = join(__dirname, '../../../../../shared/data/speech');

export const readClips = (name: RegExp): [file: string, words: TimedWord[]][] =>
  readdirSync(SPEECH)
    .filter((file) => name.test(file))
    .map((file) => [file, JSON.parse(readFileSync(join(SPEECH, file), 'utf8')) as TimedWord[]]);

/** From the first word's start to the last word's end, pauses and all. */
export const lengthMs = (words: TimedWord[]) => words.at(-1)!.endMs - words[0]!.startMs;
export const textOf = (words: TimedWord[]) => words.map((word) => word.text).join(' ');

export type Predict = (heard: TimedWord[], unheard: TimedWord[]) => number;

export const atLearnedPace: Predict = (heard, unheard) =>
  speakingMs(textOf(unheard), learnPace([samplePace(heard)]));

/** Predicts the length of each half of each read clip from its other half. The errors come back sorted. */
export function scoreHalves(predict: Predict) {
  const errors = readClips(/^read-.*\.words\.json$/)
    .flatMap(([, words]) => {
      const [first, second] = [words.slice(0, words.length >> 1), words.slice(words.length >> 1)];
      return [predict(first, second) / lengthMs(second), predict(second, first) / lengthMs(first)];
    })
    .map((ratio) => Math.abs(ratio - 1))
    .sort((a, b) => a - b);
  return { errors, median: (errors[(errors.length - 1) >> 1]! + errors[errors.length >> 1]!) / 2 };
}
