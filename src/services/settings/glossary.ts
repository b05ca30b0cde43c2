import { AppError } from '@/utils/errors';

/** The whole glossary goes into every transcription request. */
const MAX_TERMS = 100;
const MAX_TERM_LENGTH = 60;

/** The terms in typed text, separated by commas or lines. */
export const termsIn = (typed: string): string[] =>
  typed
    .split(/[,\n]/)
    .map((term) => term.normalize('NFC').replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** Adds typed terms. One that is already there takes the new spelling. */
export function withTerms(glossary: readonly string[], typed: string): string[] {
  const terms = termsIn(typed);
  if (terms.some((term) => term.length > MAX_TERM_LENGTH)) {
    throw new AppError('account.glossary.tooLong', { n: MAX_TERM_LENGTH });
  }
  const merged = new Map([...glossary, ...terms].map((term) => [term.toLowerCase(), term]));
  if (merged.size > MAX_TERMS) throw new AppError('account.glossary.full', { n: MAX_TERMS });
  return [...merged.values()];
}
