import { imageOf } from '@/services/images/generate';
import type { Photo } from '@/services/images/photo';
import { eachModel } from './eachModel';
import { samplePhoto } from './samplePhoto';
import type { GoogleCheck } from '../types';

export const image: GoogleCheck = {
  id: 'image',
  async run({ client, graphics }) {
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
