import type { Backdrop } from '@/captions/framing';
import type { TimedWord } from '@/captions/model';
import { splitWords } from '@/captions/units';
import { sentencesIn } from '../scripts/cues';

export type Photo = Omit<Backdrop['photos'][number], 'startMs'>;

/** A part of what the voice says. One with no photo of its own stays on the one before. */
export interface Beat {
  text: string;
  photo?: Photo;
}

const MOST_BEATS = 60;
/** A photo comes just before its first word, as an editor would cut. */
const PHOTO_LEAD_MS = 150;

/** A voiceover's text by its lines, or by its sentences if it is one paragraph. */
export function beatsIn(text: string): string[] {
  const lines = text.split('\n').filter((line) => line.trim());
  const pieces = lines.length > 1 ? lines : sentencesIn(text);
  const each = Math.ceil(pieces.length / MOST_BEATS);
  return pieces.flatMap((_, at) =>
    at % each
      ? []
      : pieces
          .slice(at, at + each)
          .join(' ')
          .trim(),
  );
}

export const textOfBeats = (beats: readonly Beat[]): string => beats.map(({ text }) => text).join('\n\n');

/** Each photo from its beat's first word. `words` are all the beats' words. */
export function photosOf(beats: readonly Beat[], words: readonly TimedWord[]): Backdrop['photos'] {
  let first = 0;
  const photos = beats.flatMap(({ text, photo }) => {
    const startMs = Math.max(words[first - 1]?.endMs ?? 0, (words[first]?.startMs ?? 0) - PHOTO_LEAD_MS);
    first += splitWords(text).length;
    return photo ? { ...photo, startMs } : [];
  });
  return photos.map((photo, at) => (at ? photo : { ...photo, startMs: 0 }));
}
