import { z } from 'zod';
import { projectsOf } from '../projects/projects';
import { readIfWhole, writeDocument } from '../storage/documents';
import type { Workspace } from '../workspace/workspace';
import { replySchema } from './replies/reply';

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
  dropped: z.array(z.array(spanSchema.extend({ text: z.string() }))).optional(),
  /** Why speech is missing. */
  problem: z.enum([...replySchema.shape.problem.unwrap().options, 'wrongScript']).optional(),
  repairs: z.number(),
  lighter: z.boolean(),
});
export type Chunk = z.infer<typeof chunkSchema>;

const checkpointSchema = z.object({
  /** Google's replies for the chunk so far, by what was asked. */
  replies: z.record(z.string(), replySchema),
  finished: chunkSchema.optional(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Where a transcription keeps its work, a checkpoint for each chunk, so that no audio is paid for twice. */
export interface Checkpoints {
  read(startMs: number): Promise<Checkpoint | null>;
  write(startMs: number, checkpoint: Checkpoint): Promise<void>;
  clear(): Promise<void>;
}

/** Checkpoints in the project's folder. Those that were made under another `name` are not used. */
export function projectCheckpoints(workspace: Workspace, projectId: string, name = ''): Checkpoints {
  const files = projectsOf(workspace).filesOf(projectId, 'transcription');
  const pathOf = (startMs: number) => `${name}-${startMs}.json`;
  return {
    // A damaged checkpoint costs one request to replace.
    read: (startMs) => readIfWhole(files, pathOf(startMs), { schema: checkpointSchema }),
    async write(startMs, checkpoint) {
      if (!workspace.closed.aborted)
        await writeDocument(files, pathOf(startMs), { schema: checkpointSchema }, checkpoint);
    },
    clear: () => files.remove(''),
  };
}
