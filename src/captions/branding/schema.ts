import { z } from 'zod';
import { colourSchema, pointSchema, shareSchema, spanSchema } from '../fields';

/** What the user asks of one word, over what its style would do. */
export const wordEmphasisSchema = z.object({
  color: colourSchema.optional(),
  large: z.boolean().optional(),
  emoji: z.string().optional(),
  /** Overrules a smart style's choice of whether the word stands out. */
  marked: z.boolean().optional(),
});
export type WordEmphasis = z.infer<typeof wordEmphasisSchema>;

/** In characters. */
export const LONGEST_TITLE = 200;

export const TITLE_PRESET_IDS = ['headline', 'name', 'price', 'action'] as const;

/** Timed text that is not speech. Titles may overlap each other and the captions. */
export const titleSchema = spanSchema.extend({
  id: z.string(),
  text: z.string(),
  preset: z.enum(TITLE_PRESET_IDS),
  position: pointSchema,
  /** Times the preset's size. */
  scale: z.number().positive(),
  /** In place of the preset's main colour. */
  color: colourSchema.optional(),
});
export type Title = z.infer<typeof titleSchema>;

export const logoSchema = z.object({
  /** Names the picture by its content. */
  imageId: z.string(),
  /** The picture's width over its height. */
  aspect: z.number().positive(),
  corner: z.enum(['topLeft', 'topRight', 'bottomLeft', 'bottomRight']),
  /** Its longer side, as a share of the frame's shorter side. */
  size: shareSchema,
  opacity: shareSchema,
});
export type Logo = z.infer<typeof logoSchema>;
