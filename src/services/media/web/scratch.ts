import { BufferTarget, StreamTarget, type Target } from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { logFailure } from '@/utils/log';
import { explainingFailure } from '../../storage/writeFailure';
import { fileOfBlob } from './blobs';

/** Where a video is written before it is stored. */
export interface Scratch {
  target: Target;
  /** The finished file. */
  take(): Promise<LocalFile>;
  discard(): Promise<void>;
}

const FOLDER = 'scratch';
const CHUNK_BYTES = 4 * 2 ** 20;
const lockOf = (name: string) => `studio/${FOLDER}/${name}`;
const discards = new Map<string, () => Promise<void>>();

/** Frees a file that `burnIn` gave, once it has been stored or is no longer wanted. */
export async function discardScratch({ uri }: LocalFile): Promise<void> {
  URL.revokeObjectURL(uri);
  await discards.get(uri)?.();
}

export function memoryScratch(): Scratch {
  const target = new BufferTarget();
  return {
    target,
    take: async () => fileOfBlob(new Blob([target.buffer!], { type: 'video/mp4' })),
    discard: async () => undefined,
  };
}

/** A file's tab holds its lock, so one whose lock is free was left by a tab that closed. */
async function sweep(folder: FileSystemDirectoryHandle) {
  for await (const name of folder.keys()) {
    await navigator.locks.request(lockOf(name), { ifAvailable: true }, async (lock) => {
      if (lock) await folder.removeEntry(name).catch((error) => logFailure('sweep scratch', error));
    });
  }
}

async function scratchFolder(): Promise<FileSystemDirectoryHandle | null> {
  // Older Safari cannot write to the private file system, and a private window of Firefox has none.
  if (!('createWritable' in FileSystemFileHandle.prototype)) return null;
  const root = await navigator.storage.getDirectory().catch(() => null);
  return root?.getDirectoryHandle(FOLDER, { create: true }) ?? null;
}

/** Streams to the browser's private file system, so memory does not grow with the video. */
export async function diskScratch(): Promise<Scratch> {
  const folder = await scratchFolder();
  if (!folder) return memoryScratch();
  await sweep(folder);

  const name = crypto.randomUUID();
  // Holding a lock also stops the browser from freezing a hidden tab.
  const unlock = await new Promise<() => void>((held) => {
    void navigator.locks.request(lockOf(name), () => new Promise<void>((release) => held(release)));
  });
  const handle = await folder.getFileHandle(name, { create: true });
  const disk = await handle.createWritable();
  let file: LocalFile | undefined;

  const discard = async () => {
    if (file) discards.delete(file.uri);
    await disk.abort().catch(() => undefined);
    await folder.removeEntry(name).catch((error) => logFailure('discard scratch', error));
    unlock();
  };

  const writable = new WritableStream<FileSystemWriteChunkType>({
    write: (chunk) => explainingFailure(() => disk.write(chunk)),
  });
  return {
    target: new StreamTarget(writable, { chunked: true, chunkSize: CHUNK_BYTES }),
    discard,
    async take() {
      await explainingFailure(() => disk.close());
      file = fileOfBlob(new Blob([await handle.getFile()], { type: 'video/mp4' }));
      discards.set(file.uri, discard);
      return file;
    },
  };
}
