import { StreamTarget, type StreamTargetChunk } from 'mediabunny';
import { AppError } from '@/utils/errors';

const CHUNK_BYTES = 2 * 2 ** 20;

/**
 * Collects a file as a Blob without holding it in the page. Its bytes are streamed to the browser, which keeps
 * a large Blob on disk and frees it with its last reference. Only what the muxer goes back to rewrite, the index
 * at the front, waits in memory.
 */
export function blobTarget(type: string) {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  const noRoom = (cause: unknown) => Promise.reject(new AppError('media.errors.noSpace', {}, { cause }));
  const streamed = new Response(readable).blob().catch(noRoom);

  const rewrites: StreamTargetChunk[] = [];
  let length = 0;
  let pending: (() => void) | undefined;
  let failure: Error | undefined;
  // A write that waits for a reader which has given up must fail with it.
  streamed.catch((error: Error) => {
    failure = error;
    pending?.();
  });

  async function append(bytes: Uint8Array) {
    length += bytes.length;
    if (!failure && bytes.length) {
      await new Promise<void>((resolve) => {
        pending = resolve;
        writer.write(bytes).then(resolve, () => undefined);
      });
    }
    if (failure) throw failure;
  }

  async function write(chunk: StreamTargetChunk) {
    const { data, position } = chunk;
    if (position > length) await append(new Uint8Array(position - length));
    const overlap = length - position;
    if (overlap) rewrites.push({ ...chunk, data: data.slice(0, overlap) });
    await append(data.subarray(overlap));
  }

  return {
    target: new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: CHUNK_BYTES }),

    async finish(): Promise<Blob> {
      writer.close().catch(() => undefined);
      return rewrites.reduce(
        (blob, { data, position }) =>
          new Blob([blob.slice(0, position), data, blob.slice(position + data.length)], { type }),
        new Blob([await streamed], { type }),
      );
    },

    discard: () => void writer.abort().catch(() => undefined),
  };
}
