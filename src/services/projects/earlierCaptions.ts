import { type Captions, textOf } from '@/captions/model';
import { readIfWhole, writeDocument } from '../storage/documents';
import { type Replacement, REPLACEMENTS } from '../storage/documentSource';
import { CAPTIONS_FORMAT } from './formats';
import type { ProjectFiles } from './projectFiles';

/** Beyond this the oldest goes. */
export const MOST_EARLIER = 10;

/** A project's document as it was before something replaced its captions. */
export interface Earlier {
  name: string;
  atMs: number;
  reason: Replacement;
}

/** A file's name says when and why it was kept, so the list is had without reading any. */
export function earlierCaptions(files: ProjectFiles) {
  async function list(): Promise<Earlier[]> {
    const all = (await files.list('')).flatMap((name) => {
      const [at, why] = name.split('.');
      const reason = REPLACEMENTS.find((each) => each === why);
      return reason ? [{ name, atMs: Number(at), reason }] : [];
    });
    return all.sort((a, b) => b.atMs - a.atMs);
  }

  return {
    /** Newest first. */
    list,
    /** Null when it is damaged or gone. */
    read: ({ name }: Earlier) => readIfWhole(files, name, CAPTIONS_FORMAT),

    async keep(captions: Captions, reason: Replacement): Promise<void> {
      if (captions.segments.length === 0) return;
      const held = await list();
      const atMs = Math.max(Date.now(), (held[0]?.atMs ?? 0) + 1);
      await writeDocument(files, `${atMs}.${reason}.json`, CAPTIONS_FORMAT, captions);
      for (const { name } of held.slice(MOST_EARLIER - 1)) await files.remove(name);
    },
  };
}

/** The start of the text, by which a person knows one version from another. */
export const openingOf = ({ segments }: Captions): string => segments.slice(0, 3).map(textOf).join(' ');

/** Brings back the earlier words, and what was made from them. The look, cuts and titles stay as they are now. */
export const withEarlier = (captions: Captions, earlier: Captions, durationMs: number): Captions => ({
  ...captions,
  segments: earlier.segments.filter(({ endMs }) => endMs <= durationMs),
  gaps: earlier.gaps?.filter(({ endMs }) => endMs <= durationMs),
  shift: earlier.shift,
  tracks: earlier.tracks,
  show: earlier.show,
});
