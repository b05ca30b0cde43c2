import { clamp, sum } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import type { ReadAudio, Span } from '../model';
import { lengthOf } from '../timing';
import { gatherEvidence, type Evidence } from './audio/evidence';
import { readSpectrum, type Spectrum } from './audio/spectrum';
import { speechIn } from './audio/speech';
import { createPronouncer, type Pronunciation } from './spelling/pronounce';
import { SEARCH } from './tuning';

/** A recording and a text, each made ready to be matched with the other. */
export interface Analysis {
  durationMs: number;
  spectrum: Spectrum;
  evidence: Evidence;
  speech: Span[];
  texts: string[];
  words: Pronunciation[];
}

export async function analyse(
  readAudio: ReadAudio,
  durationMs: number,
  texts: string[],
  pacer: Pacer,
): Promise<Analysis> {
  const spectrum = await readSpectrum(readAudio, durationMs, pacer.part(0, 0.6));
  const speech = await speechIn(spectrum, durationMs, pacer.part(0.6, 0.7));
  const evidence = await gatherEvidence(spectrum, speech, pacer.part(0.7, 1));
  const pronounce = createPronouncer(texts);
  const words: Pronunciation[] = [];
  for (let at = 0; at < texts.length; at++) {
    words.push(pronounce(at));
    await pacer.breathe();
  }
  return { durationMs, spectrum, evidence, speech, texts, words };
}

/** A first guess at the speaker's tempo, kept plausible in case the text and the recording differ in length. */
export const guessTempo = ({ speech, words }: Analysis): number =>
  clamp((SEARCH.wordShare * sum(speech.map(lengthOf))) / (sum(words.map((word) => word.ms)) || 1), 0.7, 1.7);
