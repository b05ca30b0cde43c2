import { isCut, keptLength, type KeptRange, outputTime } from '../cuts/timeMap';
import { textOf } from '../model';
import { entryFor, type Passage, passagesOf, type Spoken } from './passages';
import type { Entry, Track } from './schema';

function entryInOutput(kept: readonly KeptRange[], passage: Passage): Entry[] {
  const { entry, state } = passage;
  const words = passage.words.filter((word) => !isCut(kept, word));
  if (!entry || keptLength(kept, passage) === 0 || (words.length === 0 && passage.words.length > 0))
    return [];
  const span = { startMs: outputTime(kept, passage.startMs), endMs: outputTime(kept, passage.endMs) };
  const moved = {
    ...entry,
    ...entryFor({ ...passage, ...span, words, source: textOf({ words }) }, entry.text),
  };
  return [state === 'stale' ? { ...moved, source: 0 } : moved];
}

const known = new WeakMap<Passage, { kept: readonly KeptRange[]; entries: Entry[] }>();

/** A track in the output's time, without the sentences that are cut. */
export function trackInOutput(kept: readonly KeptRange[], captions: Spoken, track: Track): Track {
  const entries = passagesOf(captions, track).flatMap((passage) => {
    if (known.get(passage)?.kept !== kept)
      known.set(passage, { kept, entries: entryInOutput(kept, passage) });
    return known.get(passage)!.entries;
  });
  return { ...track, entries };
}
