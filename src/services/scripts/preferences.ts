import { z } from 'zod';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';
import { briefSchema, FIRST_BRIEF, NO_VOICE, voiceSchema } from './model';

/** The brief as the user last left it, finished or not. */
export const briefOf = perWorkspace((workspace) =>
  createSingleRecord(workspace, 'script-brief', { schema: briefSchema }, FIRST_BRIEF),
);

export const voiceOf = perWorkspace((workspace) =>
  createSingleRecord(workspace, 'script-voice', { schema: voiceSchema }, NO_VOICE),
);

export const PROMPTER_SPEED = { least: 0.5, most: 2, step: 0.1 } as const;
export const PROMPTER_SIZE = { least: 22, most: 70, step: 4 } as const;

const prompterSchema = z.object({
  /** A multiple of the user's pace. */
  speed: z.number().min(PROMPTER_SPEED.least).max(PROMPTER_SPEED.most),
  size: z.number().min(PROMPTER_SIZE.least).max(PROMPTER_SIZE.most),
  mirror: z.boolean(),
  countdownSeconds: z.int().nonnegative(),
  /** Absent while the camera is off. */
  camera: z.enum(['front', 'back']).optional(),
});
export type PrompterSettings = z.infer<typeof prompterSchema>;

export const prompterOf = perWorkspace((workspace) =>
  createSingleRecord<PrompterSettings>(
    workspace,
    'teleprompter',
    { schema: prompterSchema },
    { speed: 1, size: 34, mirror: false, countdownSeconds: 3 },
  ),
);
