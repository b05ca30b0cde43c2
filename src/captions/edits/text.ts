import type { Captions, Segment, Span, Word } from '../model';
import { confine, lengthOf, MIN_WORD_MS, spanOf, spread, withTimes } from '../timing';
import { scriptOf } from '../units';
import { createWord, editableText, type TypedWord, typedWords, withBreak } from '../words';
import { keptIndexes } from './diff';
import { onSegment, reshape, splice } from './splice';

/** What a new word takes of a silence, until the aligner has heard it. */
const USUAL_WORD_MS = 350;

/** The silence on both sides of a segment, and the segment. */
export const roomAround = (segments: readonly Segment[], index: number, durationMs = 0): Span => ({
  startMs: segments[index - 1]?.endMs ?? 0,
  endMs: segments[index + 1]?.startMs ?? Math.max(durationMs, segments[index]!.endMs),
});

/** A word is the same word, with its time and emphasis, whatever its capitals and the punctuation around it. */
export const bareText = ({ text }: TypedWord): string => text.replace(/^\p{P}+|\p{P}+$/gu, '').toLowerCase();

function respell(word: Word, typed: TypedWord): Word {
  const { unsure, ...sure } = word;
  return withBreak({ ...sure, text: typed.text, script: scriptOf(typed.text) }, typed.breakAfter);
}

/** The time for `count` new words that replace `old` between two kept words. */
function spanForNew(count: number, old: readonly Word[], gap: Span, opensSegment: boolean): Span {
  const replaced = old.length > 0 ? spanOf(old) : null;
  if (replaced && lengthOf(replaced) >= count * MIN_WORD_MS) return replaced;
  const lengthMs = Math.min(lengthOf(gap), count * USUAL_WORD_MS);
  const startMs = opensSegment ? gap.endMs - lengthMs : gap.startMs;
  return { startMs, endMs: startMs + lengthMs };
}

/** The segment with new words, or null when there are none. It may grow into `room`, but not past it. */
export function retype(segment: Segment, typed: readonly TypedWord[], room: Span): Segment | null {
  if (typed.length === 0) return null;
  const old = segment.words;
  const kept = keptIndexes(old.map(bareText), typed.map(bareText));

  const words: Word[] = [];
  const changeRun = (replaced: Word[], fresh: TypedWord[], next: Word | undefined) => {
    if (fresh.length === 0) return;
    if (fresh.length === replaced.length) {
      words.push(...replaced.map((word, index) => respell(word, fresh[index]!)));
      return;
    }
    const previous = words.at(-1);
    const gap = { startMs: previous?.endMs ?? room.startMs, endMs: next?.startMs ?? room.endMs };
    const span = spanForNew(fresh.length, replaced, gap, !previous);
    const neededMs = fresh.length * MIN_WORD_MS;
    if (lengthOf(span) < neededMs) {
      // No silence is left. The word before gives up its tail, so that it still starts on time.
      const lentMs = previous ? Math.floor(lengthOf(previous) / 2) : 0;
      if (previous) words[words.length - 1] = withTimes(previous, previous.startMs, previous.endMs - lentMs);
      span.startMs -= lentMs;
      span.endMs = Math.max(span.endMs, span.startMs + neededMs);
    }
    for (const word of spread(fresh, span)) words.push(createWord(word));
  };

  let oldFrom = 0;
  let newFrom = 0;
  kept.forEach((oldIndex, index) => {
    const word = old[oldIndex];
    if (!word) return;
    changeRun(old.slice(oldFrom, oldIndex), typed.slice(newFrom, index), word);
    const fresh = typed[index]!;
    words.push(fresh.text === word.text ? withBreak(word, fresh.breakAfter) : respell(word, fresh));
    [oldFrom, newFrom] = [oldIndex + 1, index + 1];
  });
  changeRun(old.slice(oldFrom), typed.slice(newFrom), undefined);

  const placed = confine(startsInOrder(words), room);
  const spoken = spanOf(placed);
  return reshape(segment, placed, {
    startMs: Math.min(segment.startMs, spoken.startMs),
    endMs: Math.max(segment.endMs, spoken.endMs),
  });
}

/** A word that the one before has run into starts later, instead of cutting that one short. */
function startsInOrder(words: readonly Word[]): Word[] {
  let freeFromMs = 0;
  return words.map((word) => {
    const startMs = Math.max(word.startMs, freeFromMs);
    freeFromMs = startMs === word.startMs ? word.endMs : Math.max(word.endMs, startMs + MIN_WORD_MS);
    return withTimes(word, startMs, freeFromMs);
  });
}

/**
 * Words that stay keep their times, and a respelt word keeps its own. Other new words share the time of
 * those they replace, or the silence beside them; only where there is none does a neighbour give way.
 * A line break in the text is kept. Text with no words deletes the segment.
 */
export const setSegmentText = (captions: Captions, segmentId: string, text: string, durationMs?: number) =>
  onSegment(captions, segmentId, (segment) => retypeSegment(captions, segment, text, durationMs));

/**
 * As `setSegmentText`, measured against the segment as it was before this run of typing. A word that is
 * rubbed out and typed again then gets its time back.
 */
export const retypeSegment = (captions: Captions, original: Segment, text: string, durationMs?: number) =>
  onSegment(captions, original.id, (segment, index) => {
    const typed = typedWords(text);
    if (editableText({ words: typed }) === editableText(segment)) return captions;
    const changed = retype(original, typed, roomAround(captions.segments, index, durationMs));
    return splice(captions, index, index + 1, changed ? [changed] : []);
  });

/** The same captions with this segment renewed, which makes an undo step for a change that is still pending. */
export const touchSegment = (captions: Captions, segmentId: string) =>
  onSegment(captions, segmentId, (segment, index) => splice(captions, index, index + 1, [{ ...segment }]));

/** Clears the unsure marks of a segment that the user has listened to. */
export const confirmSegment = (captions: Captions, segmentId: string) =>
  onSegment(captions, segmentId, (segment, index) => {
    const words = segment.words.map((word) => (word.unsure ? respell(word, word) : word));
    return splice(captions, index, index + 1, [reshape(segment, words)]);
  });
