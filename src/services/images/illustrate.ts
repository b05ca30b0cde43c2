import type { Size } from '@/captions/model';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { checkText } from '../assets/checkText';
import type { Maker } from '../assets/model';
import { cleanSvg, SVG_HELPERS, SVG_SHAPES } from './cleanSvg';
import { type ImageRequest, SHAPES } from './request';

/** Gives a PNG file of a clean SVG. */
export type Rasterise = (svg: string, size: Size) => Promise<Uint8Array>;

const instructions = ({
  width,
  height,
}: Size) => `You are a vector illustrator. Draw what the user describes as one flat, colourful SVG illustration.
Reply with the SVG alone, with viewBox="0 0 ${width} ${height}". Fill the whole canvas, background first, with 30 to 150 shapes.
Use only these elements, styled by attributes: ${[...SVG_SHAPES, ...SVG_HELPERS].join(', ')}. Anything else is dropped, lettering included.`;

/** A vector illustration by the text model, which a key without billing can use. */
export const illustrationOf =
  ({ prompt, shape }: ImageRequest, rasterise: Rasterise): Maker =>
  async (client, { signal }) => {
    checkText(prompt);
    const size = SHAPES[shape];
    const { text, finishReason, lighter } = await client.generate(
      'text',
      {
        systemInstruction: { parts: [{ text: instructions(size) }] },
        contents: [{ role: 'user', parts: [{ text: prompt }] }],
        generationConfig: { thinkingConfig: { thinkingLevel: 'LOW' }, maxOutputTokens: 32_768 },
      },
      { signal },
    );
    // The subject is drawn last, so a drawing that was cut short is only its background.
    if (finishReason === 'MAX_TOKENS') throw new AppError('tools.errors.noDrawing');
    const content = await rasterise(cleanSvg(text, size), size);
    throwIfCancelled(signal);
    const notes = { illustration: true, lighterModel: lighter };
    return { kind: 'image', input: prompt, extension: 'png', content, size, notes };
  };
