import { z } from 'zod';
import { msSchema } from './fields';

/** What goes with a video when it is posted. Chapters start in the source's time, so they follow later cuts. */
export const postSchema = z.object({
  title: z.string(),
  description: z.string(),
  hashtags: z.string(),
  chapters: z.array(z.object({ startMs: msSchema, title: z.string() })),
});
export type Post = z.infer<typeof postSchema>;
