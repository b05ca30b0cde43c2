import { clamp } from '@/utils/numbers';
import type { TimedWord } from '../model';
import { scriptOf } from '../units';
import { countSyllables, type Syllables, type Tongue } from './syllables';

/** Syllables a second in each language, with the speaker's ordinary pauses included. */
export interface Pace extends Syllables {
  learned: boolean;
}

export const USUAL_PACE: Pace = { sinhala: 5.5, latin: 3.6, learned: false };

/** A longer silence is a cut or a shot without speech, and says nothing about pace. */
const LONGEST_PAUSE_MS = 1500;
/** Fewer syllables than this are too few to learn from. */
const LEAST_SYLLABLES = 20;
/** A language heard for about this many syllables counts as much as the speaker's overall tempo. */
const TEMPO_WEIGHT = 30;

export const syllablesMs = ({ sinhala, latin }: Syllables, pace: Pace): number =>
  Math.round(1000 * (sinhala / pace.sinhala + latin / pace.latin));

export const speakingMs = (text: string, pace: Pace): number => syllablesMs(countSyllables(text), pace);

/** What some speech shows of its speaker: the syllables of each language and the time that they took. */
export type PaceSample = Record<Tongue, { syllables: number; ms: number }>;

export function samplePace(
  words: readonly TimedWord[],
  counts: (word: TimedWord) => boolean = () => true,
): PaceSample {
  const sample = { sinhala: { syllables: 0, ms: 0 }, latin: { syllables: 0, ms: 0 } };
  const numbersIn = words.some(({ text }) => scriptOf(text) === 'sinhala') ? 'sinhala' : 'latin';
  words.forEach((word, index) => {
    const count = countSyllables(word.text, numbersIn);
    const total = count.sinhala + count.latin;
    if (total === 0 || !counts(word)) return;
    const pauseMs = clamp((words[index + 1]?.startMs ?? word.endMs) - word.endMs, 0, LONGEST_PAUSE_MS);
    for (const tongue of ['sinhala', 'latin'] as const) {
      sample[tongue].syllables += count[tongue];
      sample[tongue].ms += ((word.endMs - word.startMs + pauseMs) * count[tongue]) / total;
    }
  });
  return sample;
}

/** A fast English speaker is taken to be fast in Sinhala too, until their Sinhala has been heard. */
export function learnPace(samples: readonly PaceSample[]): Pace {
  const heard = (tongue: Tongue) =>
    samples.reduce(
      (all, sample) => ({
        syllables: all.syllables + sample[tongue].syllables,
        ms: all.ms + sample[tongue].ms,
      }),
      { syllables: 0, ms: 0 },
    );
  const all = { sinhala: heard('sinhala'), latin: heard('latin') };
  const syllables = { sinhala: all.sinhala.syllables, latin: all.latin.syllables };
  const ms = all.sinhala.ms + all.latin.ms;
  if (syllables.sinhala + syllables.latin < LEAST_SYLLABLES || ms <= 0) return USUAL_PACE;

  const tempo = syllablesMs(syllables, USUAL_PACE) / ms;
  const rate = (tongue: Tongue) => {
    const usual = USUAL_PACE[tongue];
    const seconds = all[tongue].ms / 1000 + TEMPO_WEIGHT / (usual * tempo);
    return clamp((all[tongue].syllables + TEMPO_WEIGHT) / seconds, usual / 2, usual * 2);
  };
  return { sinhala: rate('sinhala'), latin: rate('latin'), learned: true };
}
