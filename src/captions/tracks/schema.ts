import { z } from 'zod';
import type { Span } from '../model';
import { TRACK_LANGUAGES } from './languages';

/** The translation of a run of spoken words, as a rule a sentence. Its span is where those words were. */
export interface Entry extends Span {
  text: string;
  /** The ids of the first and the last of those words. Absent for an imported cue that lay over none. */
  from?: string;
  to?: string;
  /** A digest of the spoken text that it was made from, which tells when it is stale. */
  source?: number;
  /** The user's own wording, which is never replaced unasked. */
  edited?: boolean;
  /** It shows for its own span, as a file gave it, and not for as long as its words do. */
  ownTimes?: boolean;
}

/** Checked by hand, as words are, so that tracks add little to the time that a project takes to open. */
const isEntry = (entry: Partial<Record<keyof Entry, unknown>> | null) =>
  typeof entry?.text === 'string' && Number.isSafeInteger(entry.startMs) && Number.isSafeInteger(entry.endMs);

export const trackSchema = z.object({
  /** A project has one track at most for each language. */
  id: z.enum(TRACK_LANGUAGES),
  /** Written Sinhala, as in print, in place of the spoken kind. */
  formal: z.boolean().optional(),
  /** The user has agreed to send the spoken text to Google for this track. */
  agreed: z.boolean().optional(),
  /** In time order. */
  entries: z.custom<Entry[]>((entries) => Array.isArray(entries) && entries.every(isEntry)),
});
export type Track = z.infer<typeof trackSchema>;

/** Singlish is the spoken track in Latin letters, worked out when it is needed. */
const trackIdSchema = z.enum(['spoken', 'singlish', ...TRACK_LANGUAGES]);
export type TrackId = z.infer<typeof trackIdSchema>;

export const showSchema = z.object({ main: trackIdSchema, second: trackIdSchema.nullable() });
export type Show = z.infer<typeof showSchema>;
