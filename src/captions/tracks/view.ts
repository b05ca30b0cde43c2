import { groupWords } from '../lines';
import { type Captions, firstEndingAfter, type Segment, type Span, textOf } from '../model';
import { lengthOf, MAX_SEGMENT_MS, spread } from '../timing';
import { createSegment, createWord, typedWords } from '../words';
import { languageOf, type TrackLanguage } from './languages';
import { type Passage, passagesOf, type Spoken } from './passages';
import type { Show, Track, TrackId } from './schema';
import { singlishOf } from './singlish';

export type Tracked = Spoken & Pick<Captions, 'tracks' | 'show'>;

export const trackOf = ({ tracks }: Pick<Captions, 'tracks'>, id: TrackId | null): Track | undefined =>
  tracks?.find((track) => track.id === id);

/** Enough captions to tell a language by. */
const SAMPLE = 200;

export const spokenLanguageOf = ({ segments }: Spoken): TrackLanguage =>
  languageOf(segments.slice(0, SAMPLE).map(textOf).join(' '));

/** The tracks that can be shown. Singlish is one of them wherever Sinhala is spoken. */
export function trackIdsOf({ segments, tracks = [] }: Tracked): TrackId[] {
  const hasSinhala = segments.some(({ words }) => words.some((word) => word.script === 'sinhala'));
  return ['spoken', ...(hasSinhala ? (['singlish'] as const) : []), ...tracks.map((track) => track.id)];
}

/** What is on show, leaving out a track that is no longer there. */
export function showOf(captions: Pick<Captions, 'tracks' | 'show'>): Show {
  const { main = 'spoken', second = null } = captions.show ?? {};
  const exists = (id: TrackId | null) => id === 'spoken' || id === 'singlish' || trackOf(captions, id);
  const shown = exists(main) ? main : 'spoken';
  return { main: shown, second: exists(second) && second !== shown ? second : null };
}

/** Lays a translation over its span under the line rules. Each caption takes the id and look of the one spoken then. */
function fit({ holders, entry }: Passage, span: Span): Segment[] {
  const typed = typedWords(entry!.text).slice(0, Math.max(0, lengthOf(span)));
  if (typed.length === 0) return [];
  const words = spread(typed, span).map(createWord);
  const keepsCue = entry!.ownTimes && (entry!.edited || lengthOf(span) <= MAX_SEGMENT_MS);
  return (keepsCue ? [createSegment(words, span)] : groupWords(words, span)).map((segment) => {
    const spoken = holders[firstEndingAfter(holders, segment.startMs)] ?? holders.at(-1);
    return spoken ? { ...segment, id: spoken.id, look: spoken.look } : segment;
  });
}

const fitted = new WeakMap<Passage, { startMs: number; segments: Segment[] }>();

function translatedSegments(passages: readonly Passage[]): Segment[] {
  const segments: Segment[] = [];
  for (const passage of passages) {
    if (!passage.entry) continue;
    // An imported cue may reach into its neighbour's time.
    const startMs = Math.max(passage.startMs, segments.at(-1)?.endMs ?? 0);
    if (fitted.get(passage)?.startMs !== startMs)
      fitted.set(passage, { startMs, segments: fit(passage, { startMs, endMs: passage.endMs }) });
    segments.push(...fitted.get(passage)!.segments);
  }
  return segments;
}

const known = new WeakMap<readonly object[], Segment[]>();

/** A track as captions, in order and apart. Those that an edit did not touch stay the same objects. */
export function segmentsOfTrack(captions: Tracked, id: TrackId): readonly Segment[] {
  const track = trackOf(captions, id);
  if (!track && id !== 'singlish') return captions.segments;
  const passages = track && passagesOf(captions, track);
  const key = passages ?? captions.segments;
  if (!known.has(key))
    known.set(key, passages ? translatedSegments(passages) : singlishOf(captions.segments));
  return known.get(key)!;
}

/** How many of a track's passages are in each state that needs the user. */
export function progressOf(captions: Spoken, track: Pick<Track, 'entries'>) {
  const progress = { missing: 0, stale: 0, staleEdited: 0 };
  for (const { state, entry } of passagesOf(captions, track)) {
    if (state === 'missing') progress.missing++;
    else if (state === 'stale') progress[entry?.edited ? 'staleEdited' : 'stale']++;
  }
  return progress;
}

const byCaption = new WeakMap<readonly Passage[], Map<string | undefined, Passage[]>>();

/** The passages that end in a caption. One with no words goes with the caption that follows it. */
export function passagesUnder(captions: Spoken, track: Track, segmentId: string): Passage[] {
  const { segments } = captions;
  const passages = passagesOf(captions, track);
  let under = byCaption.get(passages);
  if (!under) {
    byCaption.set(passages, (under = new Map<string | undefined, Passage[]>()));
    for (const passage of passages) {
      const caption =
        passage.holders.at(-1) ?? segments[firstEndingAfter(segments, passage.startMs)] ?? segments.at(-1);
      under.set(caption?.id, [...(under.get(caption?.id) ?? []), passage]);
    }
  }
  return under.get(segmentId) ?? [];
}
