import { z } from 'zod';
import { spanSchema } from '../fields';

/** A stretch that may hold speech but got no words. It stays in review until it is filled or dismissed. */
export const gapSchema = spanSchema.extend({
  /** What Google wrote here, which was dropped as invented. */
  dropped: z.array(spanSchema.extend({ text: z.string() })).optional(),
});
export type Gap = z.infer<typeof gapSchema>;
