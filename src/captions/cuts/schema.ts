import { z } from 'zod';
import { spanSchema } from '../fields';

/** A stretch of the source that exports leave out. Cuts may overlap, so that each is restored on its own. */
export const cutSchema = spanSchema.extend({
  id: z.string(),
  reason: z.enum(['trimStart', 'trimEnd', 'words', 'pause', 'filler', 'retake']),
});
export type Cut = z.infer<typeof cutSchema>;
