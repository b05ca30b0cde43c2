import { decodeImage } from '@/rendering/images';
import { GoogleError } from '@/api/google/errors';
import type { SkiaApi } from '@/rendering/types';
import { checkText } from '../assets/checkText';
import { inlineBytes } from '../assets/inlineBytes';
import { type Maker, MIME_TYPES } from '../assets/model';
import { isCutShort } from './wholeFile';
import { type Photo, photoPart, sizeOf } from './photo';
import type { ImageRequest } from './request';

const EXTENSIONS = ['png', 'jpg', 'webp'] as const;

/** A new image, or with a photo an edit of it in the photo's own shape. */
export const imageOf =
  ({ prompt, shape }: ImageRequest, Skia: SkiaApi, photo?: Photo): Maker =>
  async (client, { signal }) => {
    checkText(prompt);
    const { parts } = await client.generate(
      'image',
      {
        contents: [{ role: 'user', parts: [...(photo ? [photoPart(photo)] : []), { text: prompt }] }],
        generationConfig: {
          responseModalities: ['IMAGE'],
          imageConfig: photo ? undefined : { aspectRatio: shape },
        },
      },
      { signal },
    );
    const file = parts.find(({ inlineData }) => inlineData?.data)?.inlineData;
    // A model that will not draw something may say so in words.
    if (!file) throw new GoogleError(parts.some(({ text }) => text) ? 'refused' : 'emptyReply');
    const content = inlineBytes(file);
    const extension = EXTENSIONS.find((each) => MIME_TYPES[each] === file.mimeType);
    const image = extension && !isCutShort(content) && decodeImage(Skia, content);
    if (!image) throw new GoogleError('badReply');
    const size = sizeOf(image);
    image.dispose();
    return { kind: 'image', input: prompt, extension, content, size, notes: {} };
  };
