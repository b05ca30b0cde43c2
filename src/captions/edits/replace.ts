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
const escape = (character: string) => character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');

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
    const edges = new Set([content.length]);
    let offset = 0;
    let previous: string | undefined;
    for (const unit of splitUnits(content)) {
      // A change of script ends a word, since English names take Sinhala endings: Dialogඑකේ.
      const script = IN_WORD.test(unit) ? scriptOf(unit) : undefined;
      if (!(wholeWords && script && script === previous)) edges.add(offset);
      offset += unit.length;
      previous = script;
    }
    return found
      .map(({ index, 0: match }): Match => [index, index + match.length])
      .filter(([from, to]) => edges.has(from) && edges.has(to));
  };
}

/** Replaces every match by the rules of `setSegmentText`. */
export function replaceAll(captions: Captions, search: Search, replacement: string): Captions {
  const find = createFinder(search);
  const { segments } = captions;
  const replaced: Segment[] = [];
  segments.forEach((segment, index) => {
    const matches = find(segment);
    if (matches.length === 0) return void replaced.push(segment);
    const text = matches.reduceRight(
      (content, [from, to]) => content.slice(0, from) + replacement + content.slice(to),
      editableText(segment),
    );
    const room = { ...roomAround(segments, index), startMs: replaced.at(-1)?.endMs ?? 0 };
    const changed = retype(segment, typedWords(text), room);
    if (changed) replaced.push(changed);
  });
  return splice(captions, 0, segments.length, replaced);
}
