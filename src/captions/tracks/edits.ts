import type { Captions, Span } from '../model';
import { editableText, typedWords } from '../words';
import { languageOf, TRACK_LANGUAGES, type TrackLanguage } from './languages';
import { entryFor, keyOf, type Passage, passagesOf } from './passages';
import type { Entry, Show, Track } from './schema';
import { showOf, trackOf } from './view';

/** Adds the track, in place of any in its language. */
export function putTrack(captions: Captions, track: Track): Captions {
  const tracks = TRACK_LANGUAGES.flatMap((id) => (id === track.id ? track : (trackOf(captions, id) ?? [])));
  return { ...captions, tracks };
}

export function removeTrack(captions: Captions, id: TrackLanguage): Captions {
  const without = { ...captions, tracks: captions.tracks?.filter((track) => track.id !== id) };
  return captions.show ? { ...without, show: showOf(without) } : without;
}

/** Choosing one line's track for the other swaps the two. */
export function showTrack(captions: Captions, choice: Partial<Show>): Captions {
  const before = showOf(captions);
  const { main, second } = { ...before, ...choice };
  const show =
    main === second
      ? { main: before.second ?? main, second: before.second && before.main }
      : { main, second };
  return show.main === before.main && show.second === before.second ? captions : { ...captions, show };
}

/** Gives passages new entries. `change` answers undefined to leave one as it is, and null to take it away. */
export function changeEntries(
  captions: Captions,
  id: TrackLanguage,
  change: (passage: Passage) => Entry | null | undefined,
): Captions {
  const track = trackOf(captions, id);
  if (!track) return captions;
  let changed = false;
  const entries = passagesOf(captions, track).flatMap((passage) => {
    const entry = change(passage);
    changed ||= entry !== undefined;
    return (entry === undefined ? passage.entry : entry) ?? [];
  });
  return changed ? putTrack(captions, { ...track, entries }) : captions;
}

/** The user's own wording for the passage of that key. With none, the passage is missing again. */
export function wordPassage(captions: Captions, id: TrackLanguage, key: string, typed: string): Captions {
  const text = editableText({ words: typedWords(typed) });
  return changeEntries(captions, id, (passage) => {
    if (keyOf(passage) !== key || (text === (passage.entry?.text ?? '') && passage.state !== 'stale'))
      return undefined;
    return text ? { ...entryFor(passage, text), edited: true } : null;
  });
}

/** A file's cues, in order and apart, as a track in their language. They keep their own times. */
export function importTrack(captions: Captions, cues: readonly (Span & { text: string })[]) {
  const id = languageOf(cues.map((cue) => cue.text).join(' '));
  const entries = cues.map(({ startMs, endMs, text }) => ({ startMs, endMs, text, ownTimes: true }));
  const anchored = changeEntries(
    putTrack(captions, { id, entries }),
    id,
    (passage) => passage.entry && { ...entryFor(passage, passage.entry.text), edited: true },
  );
  return { id, captions: anchored };
}
