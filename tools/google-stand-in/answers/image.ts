import { invalid } from '../failures';
import { runFfmpeg } from '../programs';
import type { Responder } from '../types';

const HEIGHT = 360;

/** Answers as for a key with billing: a test card, or the photo it was sent with its colours turned. */
export const responder: Responder = {
  matches: ({ body }) => body.generationConfig?.responseModalities?.includes('IMAGE') ?? false,

  async answer({ model, body }) {
    if (!model.includes('banana')) return invalid('This model does not draw.');
    const photo = body.contents.flatMap(({ parts }) => parts).find((part) => part.inlineData)?.inlineData;
    const [across = 1, down = 1] =
      body.generationConfig?.imageConfig?.aspectRatio.split(':').map(Number) ?? [];
    const card = ['-f', 'lavfi', '-i', `testsrc=size=${Math.round((HEIGHT * across) / down)}x${HEIGHT}`];
    const { output } = await runFfmpeg(
      [...(photo ? ['-vf', 'hue=h=120'] : card), '-frames:v', '1', '-c:v', 'png', '-f', 'image2'],
      photo && Buffer.from(photo.data, 'base64'),
    );
    return { parts: [{ inlineData: { mimeType: 'image/png', data: output.toString('base64') } }] };
  },
};
