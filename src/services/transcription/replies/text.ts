import type { LanguageMode } from '@/captions/model';
import { scriptOf, splitWords } from '@/captions/units';
import { plain } from './loops';
import { REPLIES } from '../tuning';

const SOUND_LABELS = /\[[^\]]{0,40}\]|\((?:music|applause|laugh\w*|silence|inaudible|noise)\)|[♪♫]/gi;
const SPEAKER_LABEL = /^\s*speaker ?\d+ ?:/i;
const LONE_PUNCTUATION = /\s+([.,!?…]+)(?=\s|$)/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** The spoken words of a line, without labels for sounds and speakers. Empty when there are none. */
export function spokenText(line: string): string {
  const text = line.replace(SPEAKER_LABEL, '').replace(SOUND_LABELS, ' ').replace(LONE_PUNCTUATION, '$1');
  return LETTER_OR_DIGIT.test(text) ? splitWords(text.normalize('NFC')).join(' ') : '';
}

/** A letter that is neither Latin, Greek (as in µg or π) nor Sinhala. Models confuse Sinhala with its neighbours. */
const FOREIGN_LETTER = /(?![\u0000-\u03FF\u0D80-\u0DFF\u1E00-\u1EFF\u2100-\u214F])\p{L}/u; // eslint-disable-line no-control-regex

export const hasForeignScript = (text: string): boolean => FOREIGN_LETTER.test(text);

const ROMANISED_SINHALA =
  /^(eka|eke|ekak|meka|mama|mage|oya|oyata|oyala|hari|thamai|godak|kiyala|\w{2,}(nawa|nava|anna|anne))$/;

/** Whether a whole reply is in the other alphabet, such as Sinhala spelt in Latin letters. */
export function isInWrongAlphabet(texts: readonly string[], mode: LanguageMode): boolean {
  const words = texts.flatMap(splitWords);
  if (words.length < REPLIES.leastWordsToJudge) return false;
  const shareOf = (test: (word: string) => boolean) => words.filter(test).length / words.length;
  const sinhala = shareOf((word) => scriptOf(word) === 'sinhala');
  if (mode === 'en') return sinhala > 0.5;
  if (sinhala > 0.1) return false;
  return mode === 'si' || shareOf((word) => ROMANISED_SINHALA.test(plain(word))) >= REPLIES.romanisedShare;
}
