import { z } from 'zod';
import { pointSchema, spanSchema } from '../fields';

export const RATIOS = ['9:16', '4:5', '1:1', '16:9'] as const;

export const shapeSchema = z.object({
  ratio: z.enum(RATIOS),
  /** Crop the picture to fill the frame, or show all of it on a blurred ground. */
  fill: z.enum(['crop', 'blur']),
  /** The centre of the crop, as shares of the source's frame. */
  centre: pointSchema,
  /** Stretches with a centre of their own, in order and apart. */
  reframes: z.array(spanSchema.extend({ centre: pointSchema })).optional(),
});
export type Shape = z.infer<typeof shapeSchema>;

export const soundSchema = z.object({
  /** Evens out the loudness. */
  level: z.boolean().optional(),
  /** The one sound track to keep, counted from 0. By default all are mixed. */
  track: z.int().nonnegative().optional(),
});
export type Sound = z.infer<typeof soundSchema>;
