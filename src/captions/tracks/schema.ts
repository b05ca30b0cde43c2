import { z } from 'zod';
import { spanSchema } from '../fields';

/** A translation of one sentence of the spoken track. */
const entrySchema = spanSchema.extend({
  text: z.string(),
  /** The spoken text that it was made from, which tells when it is stale. */
  source: z.string(),
  /** The user's own wording, which is never replaced unasked. */
  edited: z.boolean().optional(),
});

export const trackSchema = z.object({
  id: z.string(),
  language: z.enum(['en', 'si', 'ta']),
  entries: z.array(entrySchema),
});
export type Track = z.infer<typeof trackSchema>;

/** Each is a track's id, `spoken` or `singlish`. */
export const showSchema = z.object({ main: z.string(), second: z.string().nullable() });
export type Show = z.infer<typeof showSchema>;
