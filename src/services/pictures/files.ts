import type { Captions } from '@/captions/model';
import type { FileStore } from '../storage/types';

export const PICTURES_FOLDER = 'pictures';
export const PICTURE_ID = /^[0-9a-f]+\.(?:png|jpg)$/;

export const picturePath = (imageId: string) => `${PICTURES_FOLDER}/${imageId}`;

/** The ids of a document's logo and photos. */
export const picturesIn = ({ logo, backdrop }: Pick<Captions, 'logo' | 'backdrop'>): string[] =>
  [...(logo ? [logo] : []), ...(backdrop?.photos ?? [])].map(({ imageId }) => imageId);

/** The files of those pictures that are on this device. */
export async function readPictures(
  files: FileStore,
  imageIds: readonly string[],
): Promise<Map<string, Uint8Array>> {
  const pictures = new Map<string, Uint8Array>();
  for (const id of new Set(imageIds)) {
    const bytes = PICTURE_ID.test(id) && (await files.readBytes(picturePath(id)));
    if (bytes) pictures.set(id, bytes);
  }
  return pictures;
}
