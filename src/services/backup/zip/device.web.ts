import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { blobOf, fileOfBlob } from '../../media/web/blobs';
import { chooseFiles } from '../../sharing/pickers.web';
import type { ZipDevice } from './types';

export const zipDevice: ZipDevice = {
  reader(file) {
    const blob = blobOf(file);
    return {
      read: async (offset, length) =>
        new Uint8Array(await (await blob).slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },

  /** The bytes are streamed to the browser, which keeps a large Blob on disk and frees it with its last reference. */
  async writer() {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    const writer = writable.getWriter();
    let giveUp: ((error: unknown) => void) | undefined;
    const blob = new Response(readable).blob().catch((cause: unknown) => {
      throw new AppError('common.errors.storageFull', {}, { cause });
    });
    // A write that waits for a reader which has given up must fail with it.
    let failure: Error | undefined;
    blob.catch((error: Error) => giveUp?.((failure = error)));
    let uri = '';
    return {
      write: (bytes) =>
        new Promise((resolve, reject) => {
          giveUp = reject;
          if (failure) reject(failure);
          else writer.write(bytes).then(resolve, () => blob.catch(reject));
        }),
      async finish() {
        writer.close().catch(() => undefined);
        const file = fileOfBlob(await blob);
        uri = file.uri;
        return file;
      },
      discard() {
        writer.abort().catch(() => undefined);
        URL.revokeObjectURL(uri);
      },
    };
  },
};

export async function pickZip(): Promise<PickedFile | null> {
  const [file] = await chooseFiles('.zip');
  return file ? { ...fileOfBlob(file), name: file.name } : null;
}
