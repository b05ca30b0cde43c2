import type { PickedFile } from '@/types/files';
import { blobOf, fileOfBlob } from '../../media/web/blobs';
import { chooseFiles } from '../../sharing/pickers.web';
import type { ZipDevice } from './types';

export const zipDevice: ZipDevice = {
  reader(file) {
    const blob = blobOf(file);
    return {
      read: async (offset, length) =>
        new Uint8Array(await (await blob).slice(offset, offset + length).arrayBuffer()),
      slice: async (offset, length) => ({
        uri: file.uri,
        sizeBytes: length,
        blob: (await blob).slice(offset, offset + length),
      }),
      close() {},
    };
  },

  /** A Blob of Blobs, so that a video is neither copied nor held in memory until the download reads it. */
  async writer() {
    const parts: Blob[] = [];
    let uri = '';
    return {
      write: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
      link: async (file) => void parts.push(await blobOf(file)),
      async finish() {
        const file = fileOfBlob(new Blob(parts));
        uri = file.uri;
        return file;
      },
      discard: () => URL.revokeObjectURL(uri),
    };
  },
};

export async function pickZip(): Promise<PickedFile | null> {
  const [file] = await chooseFiles('.zip');
  return file ? { ...fileOfBlob(file), name: file.name } : null;
}
