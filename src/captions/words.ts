import { newId } from './ids';
import type { Segment, Span, TimedWord, Word } from './model';
import { spread } from './timing';
import { scriptOf, splitWords } from './units';

/** A word of typed or imported text, before it has times. */
export type TypedWord = Pick<Word, 'text' | 'breakAfter'>;

export function createWord(source: TimedWord & TypedWord): Word {
  const { text, startMs, endMs } = source;
  const word: Word = { id: newId(), text, startMs, endMs, script: scriptOf(text) };
  if (source.unsure) word.unsure = true;
  if (source.loudnessDb !== undefined) word.loudnessDb = source.loudnessDb;
  if (source.breakAfter) word.breakAfter = true;
  return word;
}

export const createSegment = (words: Word[], { startMs, endMs }: Span): Segment => ({
  id: newId(),
  startMs,
  endMs,
  words,
});

/** Words from text whose line breaks are meant. Blank lines are dropped. */
export function typedWords(text: string): TypedWord[] {
  const lines = text
    .split(/[\r\n]/)
    .map(splitWords)
    .filter((line) => line.length > 0);
  return lines.flatMap((line, row) =>
    line.map((word, column) =>
      column === line.length - 1 && row < lines.length - 1
        ? { text: word, breakAfter: true }
        : { text: word },
    ),
  );
}

/** The text as the user edits it: the reverse of `typedWords`. */
export const editableText = ({ words }: { words: readonly TypedWord[] }): string =>
  words
    .map((word, index) =>
      index === words.length - 1 ? word.text : word.text + (word.breakAfter ? '\n' : ' '),
    )
    .join('');

/** Drops entries with no text, and shares the time of an entry that holds several words among them. */
export const singleWords = (entries: readonly TimedWord[]): TimedWord[] =>
  entries.flatMap((entry) => {
    const words = splitWords(entry.text).map((text) => ({ ...entry, text }));
    if (words.length < 2) return words;
    const startMs = Math.round(entry.startMs);
    return spread(words, { startMs, endMs: Math.max(Math.round(entry.endMs), startMs + words.length) });
  });

export function withBreak(word: Word, wanted = false): Word {
  const { breakAfter = false, ...plain } = word;
  if (breakAfter === wanted) return word;
  return wanted ? { ...plain, breakAfter: true } : plain;
}
