import { z } from 'zod';
import { colourSchema as colour } from '../fields';

export const LINE_SPACING = { least: 0.7, most: 1.6 };

export const captionStyleSchema = z.object({
  /** The preset or saved style that this look started from. */
  id: z.string(),
  name: z.string(),
  sinhalaFontId: z.string(),
  englishFontId: z.string(),
  /** Points on a frame whose shorter side is 1080. */
  sizePt: z.number().positive(),
  color: colour,
  /** `widthEm` is how far the outline stands out from a letter, as a share of the text size. */
  outline: z.object({ color: colour, widthEm: z.number().nonnegative() }).nullable(),
  background: colour.nullable(),
  /** The colour that marks the word being spoken. */
  highlight: colour.nullable(),
  smart: z.string().nullable(),
  animation: z.string().nullable(),
  /** In place of the smart rule's own colours, in their order. */
  smartColors: z.array(colour).optional(),
  /** A smart rule's key word, or one that the user enlarges, is huge and has a line to itself. */
  stacked: z.boolean().optional(),
  /** The letters fade from `color` at the top to this colour at the bottom. */
  gradient: colour.optional(),
  /** Times the usual distance between lines. */
  lineSpacing: z.number().min(LINE_SPACING.least).max(LINE_SPACING.most).optional(),
  /** Draws English in capitals. The text itself is unchanged. */
  uppercase: z.boolean().optional(),
  /** A drop shadow or, with a bright colour and no offset, a glow. */
  shadow: z
    .object({ color: colour, blurEm: z.number().nonnegative(), xEm: z.number(), yEm: z.number() })
    .optional(),
  /** One panel behind the whole caption, or (the default) a plate that hugs each line. */
  backgroundShape: z.enum(['lines', 'block']).optional(),
  /** What takes the highlight colour. The default is the word's letters. */
  highlightShape: z.enum(['letters', 'pill', 'underline']).optional(),
});
export type CaptionStyle = z.infer<typeof captionStyleSchema>;
