import { groupWords } from '../lines';
import type { Look, Segment, Span, Word } from '../model';
import { confine, lengthOf, MAX_SEGMENT_MS, MIN_SEGMENT_MS, spanOf, spread } from '../timing';
import { createSegment, createWord, type TypedWord, typedWords } from '../words';
import { fromLegacySinhala, isLegacyFont } from './legacySinhala';

/** Text under one set of tags. It has times where the file gives them. */
export interface Run extends Partial<Span>, Pick<Word, 'emphasis'> {
  text: string;
  /** The tags in force, to tell a highlighted word from its neighbours. */
  markup?: string;
  font?: string;
  /** The word as it was typed, where the file shows it changed. */
  typed?: string;
}

export interface CueWord extends TypedWord, Omit<Run, 'typed'> {}

/** A caption as a file gives it. */
export interface Cue extends Span {
  words: CueWord[];
  look?: Partial<Look>;
}

/** What a format's reader finds: null stands for a broken cue. */
export type FoundCues = (Cue | null)[];

/** A word starts with the run that holds its first letter, and ends with the one that holds its last. */
export function wordsOfRuns(given: readonly Run[]): CueWord[] {
  const runs = given.map((run) =>
    isLegacyFont(run.font) ? { ...run, text: fromLegacySinhala(run.text) } : run,
  );
  const text = runs.map((run) => run.text).join('');
  let index = -1;
  let runEnd = 0;
  const runAt = (offset: number) => {
    while (runEnd <= offset) runEnd += runs[++index]!.text.length;
    return runs[index]!;
  };
  let offset = 0;
  return typedWords(text).map((word) => {
    offset = text.indexOf(word.text, offset);
    const { typed, ...first } = runAt(offset);
    offset += word.text.length;
    // A word that was changed in another program keeps that change.
    const unchanged = typed && word.text.toUpperCase() === typed.toUpperCase();
    return { ...first, ...word, text: unchanged ? typed : word.text, endMs: runAt(offset - 1).endMs };
  });
}

/** A cue longer than this could never be read on screen, so it is cut into lines. */
const MAX_CUE_WORDS = 100;

/** No word is this long, and drawing one would stall the preview. */
const MAX_WORD_CHARACTERS = 500;

export const isUsable = (cue: Cue | null): cue is Cue =>
  cue !== null && cue.words.length > 0 && cue.words.every((word) => word.text.length <= MAX_WORD_CHARACTERS);

export const sameWords = (a: readonly CueWord[], b: readonly CueWord[]): boolean =>
  a.length === b.length && a.every((word, index) => word.text === b[index]!.text);

/** In time order. A cue repeated exactly, as ASS layers are, counts once. */
export function inOrder(cues: readonly Cue[]): Cue[] {
  const seen = new Set<string>();
  return cues
    .filter((cue) => {
      const key = `${cue.startMs} ${cue.endMs} ${cue.words.map((word) => word.text).join(' ')}`;
      return !seen.has(key) && seen.add(key);
    })
    .sort((a, b) => a.startMs - b.startMs);
}

/** Nobody speaks faster than the first, or slower than the second. */
const WORD_MS = { least: 120, most: 1000 };

function mustShare(open: Cue, cue: Cue): boolean {
  const leftMs = cue.startMs - open.startMs;
  const count = open.words.length;
  if (leftMs < count) return true;
  if (cue.startMs >= open.endMs) return false;
  // A sign or a song's title that stays up for a minute must not swallow the speech under it.
  const isSpeech = lengthOf(open) <= Math.max(MAX_SEGMENT_MS, count * WORD_MS.most);
  const readableMs = Math.max(Math.min(MIN_SEGMENT_MS, lengthOf(open) / 2), count * WORD_MS.least);
  return (isSpeech && cue.endMs < open.endMs) || leftMs < Math.min(readableMs, lengthOf(open) / 2);
}

/**
 * Leaves one cue at a time. A cue ends early where the next begins, if that leaves it long enough to read.
 * Otherwise, and when the next lies inside it, the two become one, a line each.
 */
export function resolveOverlaps(cues: readonly Cue[]): Cue[] {
  const resolved: Cue[] = [];
  for (const cue of cues) {
    let open = resolved.at(-1);
    if (open && mustShare(open, cue)) {
      open.words.push({ ...open.words.pop()!, breakAfter: true });
      for (const word of cue.words) open.words.push(word);
    } else {
      if (open) open.endMs = Math.min(open.endMs, cue.startMs);
      open = { ...cue, words: cue.words.slice() };
      resolved.push(open);
    }
    // Every word needs a millisecond of its own.
    open.endMs = Math.max(open.endMs, cue.endMs, open.startMs + open.words.length);
  }
  // A cue of no length stays up for as long as a caption should, or until the next.
  return resolved.map((cue, index) => {
    if (lengthOf(cue) > cue.words.length) return cue;
    const untilMs = Math.min(cue.startMs + MIN_SEGMENT_MS, resolved[index + 1]?.startMs ?? Infinity);
    return { ...cue, endMs: Math.max(cue.endMs, untilMs) };
  });
}

/** The file says when each word starts, so nothing has to be guessed. */
export const isTimed = ({ words }: Cue): boolean =>
  words.every(({ startMs }, at) => startMs !== undefined && startMs >= (words[at - 1]?.startMs ?? 0));

const wordOf = (word: CueWord & Span): Word =>
  word.emphasis ? { ...createWord(word), emphasis: word.emphasis } : createWord(word);

export function segmentsOf(cue: Cue): Segment[] {
  const withEnds = (word: CueWord, index: number) => ({
    ...word,
    startMs: word.startMs!,
    endMs: word.endMs ?? cue.words[index + 1]?.startMs ?? cue.endMs,
  });
  const words = (isTimed(cue) ? confine(cue.words.map(withEnds), cue) : spread(cue.words, cue)).map(wordOf);
  const segments = words.length > MAX_CUE_WORDS ? groupWords(words, cue) : [createSegment(words, cue)];
  return cue.look ? segments.map((segment) => ({ ...segment, look: cue.look })) : segments;
}

const LEAST_WORD_CUES = 4;

/** Makes captions of a file that gives each word a cue of its own. Any other file's cues stay as they are. */
export function joinWordCues(cues: readonly Cue[]): readonly Cue[] {
  const single = cues.filter((cue) => cue.words.length === 1);
  const brief = single.filter((cue) => lengthOf(cue) < MIN_SEGMENT_MS);
  if (single.length < Math.max(LEAST_WORD_CUES, 0.9 * cues.length) || brief.length <= single.length / 2)
    return cues;

  const timed = cues.flatMap((cue) =>
    spread(cue.words, { ...cue, endMs: Math.max(cue.endMs, cue.startMs + cue.words.length) }),
  );
  const room = { startMs: spanOf(cues).startMs, endMs: Infinity };
  return groupWords(confine(timed, room).map(wordOf), room);
}
