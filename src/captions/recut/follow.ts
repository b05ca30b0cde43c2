import { newId } from '../ids';
import { type Captions, firstEndingAfter, type Segment, type Span, textOf, type Word } from '../model';
import { byStart, middleOf, shifted, within } from '../spans';
import { confine, lengthOf, MIN_WORD_MS, spanOf } from '../timing';
import type { Match, Piece } from './match';

/** A caption is divided where its words have moved further apart than this. */
const MOST_STRETCH_MS = 600;
/** A trim still reaches the video's edge when it ends this near it. */
const EDGE_MS = 400;

export function pieceHolding(pieces: readonly Piece[], span: Span): Piece | undefined {
  const piece = pieces[firstEndingAfter(pieces, middleOf(span))];
  return piece && piece.startMs <= middleOf(span) ? piece : undefined;
}

/** What is left of a span, in the new time. It is in several parts where something has come between them. */
function partsOf(pieces: readonly Piece[], span: Span, bounds: Span): Span[] {
  const parts: Span[] = [];
  for (
    let at = firstEndingAfter(pieces, span.startMs);
    (pieces[at]?.startMs ?? Infinity) < span.endMs;
    at++
  ) {
    const [part] = within(shifted(within([span], pieces[at]!), pieces[at]!.shiftMs), bounds);
    const last = parts.at(-1);
    if (part && last && Math.abs(part.startMs - last.endMs) <= MOST_STRETCH_MS)
      last.endMs = Math.max(last.endMs, part.endMs);
    else if (part) parts.push(part);
  }
  return parts;
}

function followSegment(segment: Segment, pieces: readonly Piece[]): Segment[] {
  const groups: Word[][] = [];
  let before: Word | undefined;
  for (const word of segment.words) {
    const piece = pieceHolding(pieces, word);
    if (!piece) continue;
    const moved = shifted([word], piece.shiftMs)[0]!;
    const last = groups.at(-1)?.at(-1);
    const follows =
      last &&
      moved.startMs >= last.startMs &&
      moved.startMs - last.endMs - (word.startMs - before!.endMs) <= MOST_STRETCH_MS;
    if (follows) groups.at(-1)!.push(moved);
    else groups.push([moved]);
    before = word;
  }
  const spoken = spanOf(segment.words);
  return groups.map((words, index) => ({
    ...segment,
    id: index === 0 ? segment.id : newId(),
    words,
    startMs: words[0]!.startMs - (spoken.startMs - segment.startMs),
    endMs: words.at(-1)!.endMs + (segment.endMs - spoken.endMs),
  }));
}

/** In order and apart, each giving up its margins before any word is moved. */
function settled(segments: Segment[], durationMs: number): Segment[] {
  const ordered = segments.sort((a, b) => byStart(a.words[0]!, b.words[0]!));
  const result: Segment[] = [];
  for (const [index, segment] of ordered.entries()) {
    const startMs = Math.max(segment.startMs, result.at(-1)?.endMs ?? 0);
    const wantedMs = Math.min(segment.endMs, ordered[index + 1]?.words[0]!.startMs ?? Infinity);
    const endMs = Math.min(durationMs, Math.max(wantedMs, startMs + MIN_WORD_MS * segment.words.length));
    if (endMs - startMs < segment.words.length) continue;
    result.push({ ...segment, startMs, endMs, words: confine(segment.words, { startMs, endMs }) });
  }
  return result;
}

/** The whole document in the new cut's time. What the new cut lacks goes, and what it adds becomes a gap to fill. */
export function followCut(captions: Captions, { pieces, added }: Match, durationMs: number): Captions {
  const bounds = { startMs: 0, endMs: durationMs };
  const eachPart = <T extends Span>(items: readonly T[] | undefined) =>
    items
      ?.flatMap((item) => partsOf(pieces, item, bounds).map((part) => ({ ...item, ...part })))
      .sort(byStart);
  const longestPart = <T extends Span>(item: T): T[] =>
    partsOf(pieces, item, bounds)
      .sort((a, b) => lengthOf(b) - lengthOf(a))
      .slice(0, 1)
      .map((part) => ({ ...item, ...part }));
  const apart = <T extends Span>(items: T[]) =>
    items
      .sort(byStart)
      .map((item, at) => ({ ...item, endMs: Math.min(item.endMs, items[at + 1]?.startMs ?? Infinity) }))
      .filter((item) => lengthOf(item) > 0);
  const nextKept = (fromMs: number) => partsOf(pieces, { startMs: fromMs, endMs: Infinity }, bounds)[0];

  const eachStart = <T extends { startMs: number }>(items: T[]): T[] =>
    items
      .flatMap((item) => {
        const startMs = nextKept(item.startMs)?.startMs;
        return startMs === undefined ? [] : { ...item, startMs };
      })
      .sort((a, b) => a.startMs - b.startMs);
  const { segments, cuts, titles, tracks, gaps = [], shape, backdrop, sound, post } = captions;
  return {
    ...captions,
    segments: settled(
      segments.flatMap((segment) => followSegment(segment, pieces)),
      durationMs,
    ),
    cuts: eachPart(cuts)?.map((cut) => {
      const moved = { ...cut, id: newId() };
      if (cut.reason === 'trimStart' && cut.startMs <= EDGE_MS) return { ...moved, startMs: 0 };
      if (cut.reason === 'trimEnd' && cut.endMs >= durationMs - EDGE_MS)
        return { ...moved, endMs: durationMs };
      return cut.reason.startsWith('trim') ? { ...moved, reason: 'words' } : moved;
    }),
    // A title is the user's own text, so one whose footage has gone shows over what follows it.
    titles: titles?.map((title) => {
      const length = Math.min(lengthOf(title), durationMs);
      const startMs = Math.min(nextKept(title.startMs)?.startMs ?? Infinity, durationMs - length);
      const [part] = longestPart(title);
      return part && lengthOf(part) >= length / 2 ? part : { ...title, startMs, endMs: startMs + length };
    }),
    tracks: tracks?.map((track) => ({ ...track, entries: apart(track.entries.flatMap(longestPart)) })),
    gaps: [...(eachPart(gaps.map(({ startMs, endMs }) => ({ startMs, endMs }))) ?? []), ...added].sort(
      byStart,
    ),
    shape: shape && { ...shape, reframes: shape.reframes && apart(eachPart(shape.reframes) ?? []) },
    backdrop: backdrop && { ...backdrop, photos: eachStart(backdrop.photos) },
    post: post && { ...post, chapters: eachStart(post.chapters) },
    sound: sound && { ...sound, track: undefined },
  };
}

/** Words that followed each other and are not in the new cut. Its times are the old recording's. */
export interface LostPassage extends Span {
  text: string;
  words: number;
}

export function lostPassages({ segments }: Captions, { pieces }: Match): LostPassage[] {
  const runs: Word[][] = [[]];
  for (const word of segments.flatMap(({ words }) => words)) {
    if (pieceHolding(pieces, word)) runs.push([]);
    else runs.at(-1)!.push(word);
  }
  return runs.flatMap((words) =>
    words.length > 0 ? { ...spanOf(words), text: textOf({ words }), words: words.length } : [],
  );
}
