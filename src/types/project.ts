import { z } from 'zod';
import { languageModeSchema } from '@/captions/model';
import { videoInfoSchema } from './video';

/** What lists need to know of a project. All that the user edits is in its document, `Captions`. */
export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The source, as a path in the account's files. Clips and duplicates share one, which is never changed. */
  videoPath: z.string(),
  video: videoInfoSchema,
  languageMode: languageModeSchema,
  /** Text that the speaker meant to say, which guides Google's spelling. */
  spellingHint: z.string().optional(),
  /** Our own sample, whose voice says nothing about the user's pace. */
  sample: z.boolean().optional(),
  /** Made from a voiceover, so its voice is not the user's either. */
  voiceover: z.boolean().optional(),
  /** The brand kit whose glossary applies, and the script that was read. Either may have been deleted since. */
  kitId: z.string().optional(),
  scriptId: z.string().optional(),
  /** Whether the document holds any caption. */
  captioned: z.boolean(),
  /** How long the video lasts after its cuts. Version 1 had neither it nor cuts. */
  lengthMs: z.int().optional(),
  /** Counts saves of the document, for compare-and-save alone. */
  revision: z.int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Project = z.infer<typeof projectSchema>;

export const lengthOfProject = ({ lengthMs, video }: Project): number => lengthMs ?? video.durationMs;

export type ProjectSource = Pick<Project, 'videoPath' | 'video'>;

/** The fields that are the user's to set. */
export type ProjectDetails = Pick<
  Project,
  'name' | 'languageMode' | 'spellingHint' | 'sample' | 'voiceover' | 'kitId' | 'scriptId'
>;
