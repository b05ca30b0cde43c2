import { BlobReader, configure, Reader } from '@zip.js/zip.js/index-native.cjs';
import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { createPacer, type WorkOptions } from '@/utils/pacer';
import type { FileReader } from './types';

// Phones have no workers, and the page's content policy allows none from a Blob.
configure({ useWebWorkers: false, chunkSize: 2 ** 20 });

/** Below this, starting native code for a checksum takes longer than it saves. */
export const NATIVE_CHECKSUM_BYTES = 4 * 2 ** 20;

class RangeReader extends Reader<undefined> {
  constructor(
    private readonly file: FileReader,
    size: number,
  ) {
    super(undefined);
    this.size = size;
  }

  override readUint8Array(offset: number, length: number) {
    return this.file.read(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

/** A Blob is read as a stream, which is faster than asking the browser for each range. */
export const sourceOf = ({ blob, sizeBytes }: LocalFile, reader: FileReader): Reader<unknown> =>
  blob ? new BlobReader(blob) : new RangeReader(reader, sizeBytes);

/** Makes streams that count towards one total, yield to the interface, and stop on a cancel. */
export function meteredStreams(totalBytes: number, options: WorkOptions) {
  const pacer = createPacer(options);
  let written = 0;
  return (write: (bytes: Uint8Array) => unknown) =>
    new WritableStream<Uint8Array>({
      async write(bytes) {
        throwIfCancelled(options.signal);
        await write(bytes);
        pacer.report((written += bytes.length) / totalBytes);
        await pacer.breathe();
      },
    });
}
