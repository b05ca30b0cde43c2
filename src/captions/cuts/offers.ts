import type { TimedWord, Word } from '../model';
import { spanOf } from '../timing';
import type { NewCut } from './edits';

/** A passage that the user may want cut, in the words' own times. */
export interface CutOffer extends NewCut {
  text: string;
  /** The words on either side, by which to judge it. */
  before?: string;
  after?: string;
  /** It starts out ticked. */
  sure: boolean;
}

const CONTEXT_WORDS = 4;

/** Offers the words from `from` up to `to`. */
export function offerOf(
  words: readonly TimedWord[],
  from: number,
  to: number,
  fields: Pick<CutOffer, 'reason' | 'sure'>,
): CutOffer {
  const textOf = (first: number, last: number) =>
    words
      .slice(Math.max(0, first), last)
      .map(({ text }) => text)
      .join(' ');
  return {
    ...fields,
    ...spanOf(words.slice(from, to)),
    text: textOf(from, to),
    before: textOf(from - CONTEXT_WORDS, from),
    after: textOf(to, to + CONTEXT_WORDS),
  };
}

/** A word without its case and punctuation. */
export const bare = ({ text }: Pick<Word, 'text'>): string =>
  text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const PAUSE_MS = 250;
const PUNCTUATED = /[.,!?;:…—–-]["'”’)]*$/;

/** Whether a pause or punctuation stands before the word at `index`. Both ends of the speech count. */
export function isBreakBefore(words: readonly Word[], index: number): boolean {
  const [last, next] = [words[index - 1], words[index]];
  return !last || !next || next.startMs - last.endMs >= PAUSE_MS || PUNCTUATED.test(last.text);
}
