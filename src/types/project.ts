import { z } from 'zod';
import { languageModeSchema } from '@/captions/model';
import { videoInfoSchema } from './video';

export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The copy of the video, as a path in the account's files. */
  videoPath: z.string(),
  video: videoInfoSchema,
  languageMode: languageModeSchema,
  status: z.enum(['queued', 'uploading', 'transcribing', 'ready', 'failed']),
  /** The key of the message that explains a failure. */
  error: z.string().optional(),
  errorParams: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** Text that the speaker meant to say, which guides Google's spelling. */
  spellingHint: z.string().optional(),
  /** Our own sample, whose voice says nothing about the user's pace. */
  sample: z.boolean().optional(),
  /** Counts saves of the captions, so that another tab knows to read them again. */
  revision: z.int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Project = z.infer<typeof projectSchema>;
