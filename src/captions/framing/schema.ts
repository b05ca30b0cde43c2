import { z } from 'zod';
import { colourSchema, msSchema, pointSchema, spanSchema } from '../fields';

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

/** What shows behind the captions of a source that has only sound. */
export const backdropSchema = z.object({
  color: colourSchema,
  /** In time order. Each shows from its start until the next one's, and the first from the very beginning. */
  photos: z.array(
    z.object({
      /** Names the picture by its content. */
      imageId: z.string(),
      /** The upright picture's width over its height. */
      aspect: z.number().positive(),
      startMs: msSchema,
    }),
  ),
});
export type Backdrop = z.infer<typeof backdropSchema>;
