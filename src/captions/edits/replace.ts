import type { Captions, Segment } from '../model';
import { scriptOf, splitUnits, splitWords } from '../units';
import { editableText, typedWords } from '../words';
import { splice } from './splice';
import { retype, roomAround } from './text';

export interface Search {
  text: string;
  /** False also finds the text inside longer words. It never finds part of a Sinhala unit. */
  wholeWords: boolean;
}

/** Offsets into a segment's editable text. */
export type Match = [from: number, to: number];

const IN_WORD = /[\p{L}\p{N}]/u;
/** A sign that holds one word together, with what is on each side: can't, uh-oh, site.lk, 1,500, 10:30. */
const JOINED = /^(?:[\p{L}\p{N}][-‑_'’][\p{L}\p{N}]|[a-z][.@&][a-z]|\p{N}[.,:/]\p{N})$/iu;
const escape = (character: string) => character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');

/** The offsets where a match may begin or end. */
function edgesIn(content: string, wholeWords: boolean): Set<number> {
  const units = splitUnits(content);
  // A change of script ends a word, since English names take Sinhala endings: Dialogඑකේ.
  const scriptAt = (at: number) => (IN_WORD.test(units[at] ?? '') ? scriptOf(units[at]!) : undefined);
  const continues = (from: number, to: number) => scriptAt(from) && scriptAt(from) === scriptAt(to);
  const joins = (at: number) =>
    continues(at - 1, at + 1) && JOINED.test(units[at - 1]![0]! + units[at]! + units[at + 1]![0]!);

  const edges = new Set([content.length]);
  let offset = 0;
  units.forEach((unit, at) => {
    if (!wholeWords || !(continues(at - 1, at) || joins(at) || joins(at - 1))) edges.add(offset);
    offset += unit.length;
  });
  return edges;
}

/** Ignores case and joiners, which keyboards and models place differently: ශ්රී finds ශ්‍රී. */
export function createFinder({ text, wholeWords }: Search): (segment: Segment) => Match[] {
  const words = splitWords(text.replaceAll('\u200D', ''));
  if (words.length === 0) return () => [];
  const source = words.map((word) => [...word].map((character) => `${escape(character)}\\u200D?`).join(''));
  const pattern = new RegExp(source.join('\\s'), 'giu');

  return (segment) => {
    const content = editableText(segment);
    const found = [...content.matchAll(pattern)];
    if (found.length === 0) return [];
    const edges = edgesIn(content, wholeWords);
    return found
      .map(({ index, 0: match }): Match => [index, index + match.length])
      .filter(([from, to]) => edges.has(from) && edges.has(to));
  };
}

const PAUSE_SIGNS = /\.{2,}|[,;:…–—-]/g;
const ENDS_SENTENCE = /[.!?෴]["'”’)\]]*\s*$/;

/**
 * Takes a word out with the punctuation that was its own. What belonged to the sentence stays: its opening quote,
 * its capital and its full stop.
 */
function withoutWord(content: string, [from, to]: Match): string {
  const before = /^(|[^]*\s)(\p{P}*)$/u.exec(content.slice(0, from));
  const after = /^(\p{P}*)(|\s[^]*)$/u.exec(content.slice(to));
  if (!before || !after) return content.slice(0, from) + content.slice(to);

  const [head, tail] = [before[1]!, after[2]!];
  let opening = before[2]!.replace(PAUSE_SIGNS, '');
  let closing = after[1]!.replace(PAUSE_SIGNS, '');
  if (opening && /["'”’)\]]/.test(closing)) [opening, closing] = ['', closing.replace(/["'”’)\]]/, '')];
  const opensSentence = head.trim() === '' || ENDS_SENTENCE.test(head);
  if (opensSentence) closing = head.trim() ? closing.replace(/[.!?෴]/g, '') : '';

  const capital = opensSentence && /^\p{Lu}/u.test(content.slice(from, to));
  const next = tail
    .trimStart()
    .replace(/^\p{Ll}(?!\S*\p{Lu})/u, (letter) => (capital ? letter.toUpperCase() : letter));
  const gap = head.endsWith('\n') || tail.startsWith('\n') ? '\n' : ' ';
  const last = closing ? head.trimEnd().replace(/[,;:]$/, '') + closing : head.trimEnd();
  return last + gap + (next && opening + next);
}

/** Replaces every match by the rules of `setSegmentText`. */
export function replaceAll(captions: Captions, search: Search, replacement: string): Captions {
  const find = createFinder(search);
  const replace = (content: string, match: Match) =>
    replacement.trim() === '' && IN_WORD.test(search.text)
      ? withoutWord(content, match)
      : content.slice(0, match[0]) + replacement + content.slice(match[1]);
  const { segments } = captions;
  const replaced: Segment[] = [];
  segments.forEach((segment, index) => {
    const matches = find(segment);
    if (matches.length === 0) return void replaced.push(segment);
    const text = matches.reduceRight(replace, editableText(segment));
    const room = { ...roomAround(segments, index), startMs: replaced.at(-1)?.endMs ?? 0 };
    const changed = retype(segment, typedWords(text), room);
    if (changed) replaced.push(changed);
  });
  return splice(captions, 0, segments.length, replaced);
}
