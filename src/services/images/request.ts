import { z } from 'zod';
import type { Size } from '@/captions/model';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';

export const SHAPES = {
  '1:1': { width: 1080, height: 1080 },
  '9:16': { width: 1080, height: 1920 },
  '16:9': { width: 1920, height: 1080 },
} as const satisfies Record<string, Size>;
export const SHAPE_NAMES = Object.keys(SHAPES) as (keyof typeof SHAPES)[];

const requestSchema = z.object({ prompt: z.string(), shape: z.enum(SHAPE_NAMES) });
export type ImageRequest = z.infer<typeof requestSchema>;

export const imageFormOf = perWorkspace((workspace) =>
  createSingleRecord<ImageRequest>(
    workspace,
    'image-form',
    { schema: requestSchema },
    { prompt: '', shape: '1:1' },
  ),
);
