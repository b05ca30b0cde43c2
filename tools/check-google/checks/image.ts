import { eachModel } from '../eachModel';
import type { Check } from '../types';

export const check: Check = {
  name: 'Images (a free key is expected to need billing; a paid one pays for a picture a model)',
  run: (client) =>
    eachModel(
      client,
      'image',
      async ({ generate }) => {
        const { parts } = await generate('image', {
          contents: [{ role: 'user', parts: [{ text: 'A cup of tea on a white table.' }] }],
          generationConfig: { responseModalities: ['IMAGE'], imageConfig: { aspectRatio: '1:1' } },
        });
        const image = parts.find((part) => part.inlineData)?.inlineData;
        if (!image) throw new Error('answered without a picture');
        return `${Buffer.byteLength(image.data, 'base64')} bytes of ${image.mimeType}`;
      },
      { required: false },
    ),
};
