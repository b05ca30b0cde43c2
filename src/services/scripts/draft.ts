import { type Pace, syllablesMs } from '@/captions/speaking/pace';
import { countSyllables, type Syllables } from '@/captions/speaking/syllables';
import { sum } from '@/utils/numbers';
import type { Draft, Part, ScriptLanguage } from './model';

/** A draft fits while its length is within this share of its target. */
export const FIT_TOLERANCE = 0.1;

export const BLANK = /\[[^[\]\n]{1,60}\]/g;

export const hookOf = (draft: Draft): Part => draft.hooks[draft.chosenHook] ?? draft.hooks[0]!;

/** The parts that are said, in order. */
export const spokenParts = (draft: Draft): Part[] => [hookOf(draft), ...draft.beats, draft.ending];

export const allParts = (draft: Draft): Part[] => [...draft.hooks, ...draft.beats, draft.ending];

export const findPart = (draft: Draft, id: string): Part | undefined =>
  allParts(draft).find((part) => part.id === id);

export const spokenText = (draft: Draft): string =>
  spokenParts(draft)
    .map((part) => part.spoken.trim())
    .filter(Boolean)
    .join('\n\n');

export const postText = ({ title, description, hashtags }: Draft): string =>
  [title, description, hashtags].filter((text) => text.trim()).join('\n\n');

/** Each different blank, once. */
export const blanksIn = (text: string): string[] => [...new Set(text.match(BLANK))];

export const withoutBlanks = (text: string): string =>
  text.replace(BLANK, '').replace(/ +(?=[ .,!?]|$)|^ +/gm, '');

/** The first line of the script or its post that holds a blank, to tell it from the others. */
export const lineWith = (draft: Draft, blank: string): string | undefined =>
  `${spokenText(draft)}\n${postText(draft)}`.split(/\n|(?<=[.!?]) /).find((line) => line.includes(blank));

export const sameDraft = (a: Draft, b: Draft): boolean => a === b || contentOf(a) === contentOf(b);
const contentOf = (draft: Draft) =>
  JSON.stringify([
    allParts(draft).map(({ spoken, shot }) => [spoken, shot]),
    [draft.hooks.length, draft.chosenHook, draft.language, draft.seconds],
    [draft.title, draft.description, draft.hashtags],
  ]);

/** A blank is given the time of a short figure. */
export const syllablesOf = (spoken: string, language: ScriptLanguage): Syllables =>
  countSyllables(spoken.replace(BLANK, ' 250 '), language === 'english' ? 'latin' : 'sinhala');

// An edit keeps the identity of the parts it leaves alone, so typing recounts one part.
const counted = new WeakMap<Part, { language: ScriptLanguage; syllables: Syllables }>();

function partSyllables(part: Part, language: ScriptLanguage): Syllables {
  if (counted.get(part)?.language !== language) {
    counted.set(part, { language, syllables: syllablesOf(part.spoken, language) });
  }
  return counted.get(part)!.syllables;
}

export function draftSyllables(draft: Draft): Syllables {
  const counts = spokenParts(draft).map((part) => partSyllables(part, draft.language));
  return { sinhala: sum(counts.map((c) => c.sinhala)), latin: sum(counts.map((c) => c.latin)) };
}

export const partMs = (part: Part, language: ScriptLanguage, pace: Pace): number =>
  syllablesMs(partSyllables(part, language), pace);

export interface TimedPart {
  part: Part;
  startMs: number;
  endMs: number;
}

export function timeParts(draft: Draft, pace: Pace): TimedPart[] {
  let endMs = 0;
  return spokenParts(draft).map((part) => {
    const startMs = endMs;
    endMs += partMs(part, draft.language, pace);
    return { part, startMs, endMs };
  });
}

export interface Fit {
  totalMs: number;
  targetMs: number;
  /** Positive when the draft runs over. */
  offMs: number;
  fits: boolean;
}

export function fitOf(draft: Draft, pace: Pace): Fit {
  const totalMs = syllablesMs(draftSyllables(draft), pace);
  const targetMs = draft.seconds * 1000;
  const offMs = totalMs - targetMs;
  return { totalMs, targetMs, offMs, fits: Math.abs(offMs) <= FIT_TOLERANCE * targetMs };
}
