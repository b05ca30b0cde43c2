import { spellNumbers } from '@/captions/spokenNumbers';
import { languageOf, lettersOf, romanise, type TrackLanguage } from '@/captions/tracks';
import type { Target } from './request';

export const bareWords = (text: string): string[] =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u200C\u200D]/g, '')
    .match(/[\p{L}\p{M}\d]+/gu) ?? [];

const FOREIGN_LETTER: Record<TrackLanguage, RegExp> = {
  en: /(?![\0-\u024F])\p{L}/u,
  si: /(?![\0-\u024F\u0D80-\u0DFF])\p{L}/u,
  ta: /(?![\0-\u024F\u0B80-\u0BFF])\p{L}/u,
};

/** "iPhone 15 Pro" reads the same in any language. */
const isOnlyNames = (source: string) =>
  languageOf(source) === 'en' && source.split(' ').length <= 4 && !/(?:^| )[a-z]+(?:\W|$)/.test(source);

function isInLanguage(source: string, text: string, { id, glossary }: Target): boolean {
  const own = glossary.reduce((rest, term) => rest.replaceAll(term, ''), text);
  if (FOREIGN_LETTER[id].test(own)) return false;
  if (id !== 'en') return lettersOf(text, id) > 0 || isOnlyNames(source);
  // Sinhala that was only put in Latin letters is not English.
  const sounds = bareWords(source).flatMap((word) => (lettersOf(word, 'si') > 0 ? romanise(word) : []));
  const written = new Set(bareWords(text));
  return sounds.length < 3 || sounds.filter((sound) => written.has(sound)).length < 0.6 * written.size;
}

const numbersIn = (text: string): string[] =>
  (text.match(/\d+(?:[,.:]\d+)*/g) ?? []).map((number) => number.replaceAll(',', '').replace(':', '.'));

/** The text has the number, in digits or in words. Sinhala's number words change their endings. */
function hasNumber(text: string, number: string): boolean {
  if (numbersIn(text).includes(number)) return true;
  const words = bareWords(text);
  const inEnglish = bareWords(spellNumbers(number, 'en')).every((word) => words.includes(word));
  const stems = bareWords(spellNumbers(number, 'si')).map((word) => word.slice(0, 3));
  return inEnglish || stems.every((stem) => words.some((word) => word.startsWith(stem)));
}

const keepsNumbers = (source: string, text: string) =>
  numbersIn(source).every((number) => hasNumber(text, number)) &&
  numbersIn(text).every((number) => hasNumber(source, number));

function keepsGlossary(source: string, text: string, { glossary }: Target): boolean {
  const said = ` ${bareWords(source).join(' ')} `;
  const written = bareWords(text).join(' ');
  return glossary
    .filter((term) => languageOf(term) === 'en')
    .map((term) => bareWords(term).join(' '))
    .every((term) => !said.includes(` ${term} `) || written.includes(term));
}

/** What can be checked of a translation without knowing its language: its script, numbers and terms. */
export const isFaithful = (source: string, text: string, target: Target): boolean =>
  bareWords(text).length > 0 &&
  isInLanguage(source, text, target) &&
  keepsNumbers(source, text) &&
  keepsGlossary(source, text, target);
