import { z } from 'zod';
import { projectFolder, projectsOf } from '../projects/projects';
import { readIfWhole, writeDocument } from '../storage/documents';
import type { Workspace } from '../workspace/workspace';
import { replySchema } from './reply';

export const spanSchema = z.object({ startMs: z.number(), endMs: z.number() });

const chunkSchema = spanSchema.extend({
  words: z.array(
    spanSchema.extend({
      text: z.string(),
      unsure: z.boolean().optional(),
      loudnessDb: z.number().optional(),
    }),
  ),
  missing: z.array(spanSchema),
  /** Why speech is missing. */
  problem: z.enum([...replySchema.shape.problem.unwrap().options, 'wrongScript']).optional(),
  repairs: z.number(),
  lighter: z.boolean(),
});
export type Chunk = z.infer<typeof chunkSchema>;

const pageSchema = z.object({
  /** Google's replies for the chunk so far, by what was asked. */
  replies: z.record(z.string(), replySchema),
  finished: chunkSchema.optional(),
});
export type Page = z.infer<typeof pageSchema>;

/** Where a transcription keeps its work, a page for each chunk, so that no audio is paid for twice. */
export interface Notebook {
  read(startMs: number): Promise<Page | null>;
  write(startMs: number, page: Page): Promise<void>;
  clear(): Promise<void>;
}

/** A notebook in the project's folder. Pages of another language mode are not used. */
export function projectNotebook(workspace: Workspace, projectId: string, languageMode = ''): Notebook {
  const { files, withLock } = workspace;
  const folder = `${projectFolder(projectId)}/transcription`;
  const pathOf = (startMs: number) => `${folder}/${languageMode}-${startMs}.json`;
  return {
    // A damaged page costs one request to replace.
    read: (startMs) => readIfWhole(files, pathOf(startMs), { schema: pageSchema }),
    write: (startMs, page) =>
      withLock(`project:${projectId}`, async () => {
        if (workspace.closed.aborted || !projectsOf(workspace).records.get().items.has(projectId)) return;
        await writeDocument(files, pathOf(startMs), { schema: pageSchema }, page);
      }),
    clear: () => files.remove(folder),
  };
}
