import { imageOf } from '@/services/images/generate';
import type { Photo } from '@/services/images/photo';
import { loadNodeGraphics } from '../../skia/nodeRenderer';
import { eachModel } from '../eachModel';
import { samplePhoto } from '../samplePhoto';
import type { Check } from '../types';

export const check: Check = {
  name: 'Images (a free key is expected to need billing; a paid one pays for two pictures a model)',
  async run(client) {
    const graphics = await loadNodeGraphics();
    return eachModel(
      client,
      'image',
      async (pinned) => {
        async function make(prompt: string, photo?: Photo) {
          const { size, extension } = await imageOf(
            { prompt, shape: '9:16' },
            graphics.Skia,
            photo,
          )(pinned, {});
          return `${size!.width}×${size!.height} ${extension}`;
        }
        const made = await make('A cup of tea on a white table.');
        return `made ${made}, edited ${await make('Make it night.', samplePhoto(graphics))}`;
      },
      { required: false },
    );
  },
};
