import { changeEntries, entryFor, putTrack } from '..';

/** Adds a track whose sentences say `texts`, a list or a function of each source and its number. */
export function translated(captions, id, texts) {
  let count = 0;
  return changeEntries(putTrack(captions, { id, entries: [] }), id, (passage) => {
    const text = Array.isArray(texts) ? texts[count++] : texts(passage.source, count++);
    return text ? entryFor(passage, text) : undefined;
  });
}
