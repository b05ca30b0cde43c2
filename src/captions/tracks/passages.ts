import type { Cut } from '../cuts/schema';
import { isCut, type KeptRange, keptRanges } from '../cuts/timeMap';
import { type Captions, type Segment, type Span, textOf, type Word } from '../model';
import type { Entry, Track } from './schema';
import { type Range, rangesOf, sentencesIn, type Speech, speechOf } from './speech';

/**
 * A run of spoken words with its translation, as they stand now. Edits never touch a track: it finds its words
 * again by their ids, or else by their times. The span is when the translation shows.
 */
export interface Passage extends Span {
  words: readonly Word[];
  /** The captions that hold those words. */
  holders: readonly Segment[];
  /** What there is to translate: the words that are not cut. */
  source: string;
  entry?: Entry;
  state: 'fresh' | 'stale' | 'missing' | 'cut';
}

export type Spoken = Pick<Captions, 'segments' | 'cuts'>;

/** FNV-1a. */
export function digestOf(text: string): number {
  let digest = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) digest = Math.imul(digest ^ text.charCodeAt(at), 0x01000193);
  return digest >>> 0;
}

const saidRanges = new WeakMap<readonly Cut[], KeptRange[]>();

/** What is left of the speech. Losing an "um" or a pause changes no translation. */
function keptSpeech(cuts: readonly Cut[] | undefined): KeptRange[] | undefined {
  if (cuts && !saidRanges.has(cuts)) {
    const losses = cuts.filter(({ reason }) => reason !== 'filler' && reason !== 'pause');
    saidRanges.set(cuts, keptRanges(losses, Number.MAX_SAFE_INTEGER));
  }
  return cuts && saidRanges.get(cuts);
}

function stateOf(entry: Entry | undefined, words: readonly Word[], source: string): Passage['state'] {
  if (words.length > 0 && !source) return 'cut';
  if (!entry) return 'missing';
  return entry.source === undefined || entry.source === digestOf(source) ? 'fresh' : 'stale';
}

const made = new WeakMap<Entry | Word, { passage: Passage; kept?: KeptRange[] }>();

/** The same object for as long as its words, captions and entry are the same. */
function passageOf(speech: Speech, { from, to }: Range, kept?: KeptRange[], entry?: Entry): Passage {
  const key = entry ?? speech.words[from]!;
  const before = made.get(key);
  const old = before?.passage;
  let unchanged = old?.words.length === to - from;
  for (let at = from, holder = 0; old && unchanged && at < to; at++) {
    if (at > from && speech.holders[at] !== speech.holders[at - 1]) holder++;
    unchanged = old.words[at - from] === speech.words[at] && old.holders[holder] === speech.holders[at];
  }
  if (old && unchanged && before.kept === kept) return old;

  const words = speech.words.slice(from, to);
  const holders = [...new Set(speech.holders.slice(from, to))];
  const source = textOf({ words: kept ? words.filter((word) => !isCut(kept, word)) : words });
  const edgeMs = (at: number, caption: Segment, end: keyof Span) =>
    speech.holders[at] === speech.holders[at - 1] ? speech.words[at]!.startMs : caption[end];
  const { startMs, endMs } =
    entry && (entry.ownTimes || from === to)
      ? entry
      : { startMs: edgeMs(from, holders[0]!, 'startMs'), endMs: edgeMs(to, holders.at(-1)!, 'endMs') };
  const state = stateOf(entry, words, source);
  const passage =
    old && unchanged && old.source === source
      ? old
      : { startMs, endMs, words, holders, source, entry, state };
  made.set(key, { passage, kept });
  return passage;
}

function match({ segments, cuts }: Spoken, entries: readonly Entry[]): Passage[] {
  const speech = speechOf(segments);
  const kept = keptSpeech(cuts);
  const passages: Passage[] = [];
  let done = 0;
  function addMissing(to: number) {
    for (const range of sentencesIn(speech, { from: done, to }))
      passages.push(passageOf(speech, range, kept));
    done = Math.max(done, to);
  }
  rangesOf(speech, entries).forEach((range, at) => {
    const entry = entries[at]!;
    if (range.from === range.to && entry.from !== undefined) return;
    addMissing(range.from);
    passages.push(passageOf(speech, range, kept, entry));
    done = Math.max(done, range.to);
  });
  addMissing(speech.words.length);
  return passages;
}

type Known = Spoken & { passages: Passage[] };

/** Matches only the stretch that an edit touched, from the start of one caption and passage to that of another. */
function rematch(before: Known, { segments, cuts }: Spoken, entries: readonly Entry[]): Passage[] {
  const { segments: old, passages } = before;
  let [head, tail] = [0, 0];
  const shorter = Math.min(old.length, segments.length);
  while (head < shorter && old[head] === segments[head]) head++;
  while (head + tail < shorter && old[old.length - 1 - tail] === segments[segments.length - 1 - tail]) tail++;
  // A caption on each side is matched too, since new words may join its sentence.
  const [fromMs, untilMs] = [old[head - 1]?.startMs ?? -1, old[old.length - tail]?.endMs ?? Infinity];

  let [from, to] = [0, 0];
  for (; to < passages.length; to++) {
    const { words, holders } = passages[to]!;
    if (!holders[0] || holders[0].words[0] !== words[0]) continue;
    if (holders[0].startMs >= untilMs) break;
    if (holders[0].startMs <= fromMs) from = to;
  }
  const [earlier, later] = [passages.slice(0, from), passages.slice(to)];
  const captionAt = (passage: Passage) => segments.indexOf(passage.holders[0]!);
  const lastBefore = earlier.filter(({ entry }) => entry).at(-1)?.entry;
  const firstAfter = later.find(({ entry }) => entry)?.entry;
  const touched = match(
    { segments: segments.slice(from && captionAt(passages[from]!), later[0] && captionAt(later[0])), cuts },
    entries.slice(lastBefore && entries.indexOf(lastBefore) + 1, firstAfter && entries.indexOf(firstAfter)),
  );
  return earlier.concat(touched, later);
}

const known = new WeakMap<readonly Entry[], Known>();

/** Every spoken word lies in exactly one passage. The entries of sentences that were deleted are left out. */
export function passagesOf({ segments, cuts }: Spoken, { entries }: Pick<Track, 'entries'>): Passage[] {
  const before = known.get(entries);
  if (before?.segments === segments && before.cuts === cuts) return before.passages;
  const spoken = { segments, cuts };
  const passages = before && before.cuts === cuts ? rematch(before, spoken, entries) : match(spoken, entries);
  known.set(entries, { ...spoken, passages });
  return passages;
}

/** An entry that says `text` for the passage's words as they are now. */
export function entryFor({ startMs, endMs, words, source, entry }: Passage, text: string): Entry {
  const anchors = words.length > 0 && { from: words[0]!.id, to: words.at(-1)!.id, source: digestOf(source) };
  return { startMs, endMs, text, ...anchors, ...(entry?.ownTimes && { ownTimes: true }) };
}

/** Names a passage from one edit to the next. */
export const keyOf = ({ words, startMs }: Passage): string => words[0]?.id ?? `at ${startMs}`;

/** The passages that a translation would fill or refresh without asking. */
export const isWanted = ({ state, entry }: Passage): boolean =>
  state === 'missing' || (state === 'stale' && !entry?.edited);
