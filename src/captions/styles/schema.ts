import { z } from 'zod';

/** `#RRGGBB` or `#RRGGBBAA`. */
const colour = z.string().regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i);

export const captionStyleSchema = z.object({
  /** The preset or saved style that this look started from. */
  id: z.string(),
  name: z.string(),
  sinhalaFontId: z.string(),
  englishFontId: z.string(),
  /** Points on a frame whose shorter side is 1080. */
  sizePt: z.number().positive(),
  color: colour,
  outline: z.object({ color: colour, widthEm: z.number().nonnegative() }).nullable(),
  background: colour.nullable(),
  /** The colour that marks the word being spoken. */
  highlight: colour.nullable(),
  smart: z.string().nullable(),
  animation: z.string().nullable(),
});
export type CaptionStyle = z.infer<typeof captionStyleSchema>;
