import {
  ERR_INVALID_UNCOMPRESSED_SIZE,
  ERR_UNSAFE_FILENAME,
  type FileEntry,
  ZipReader,
} from '@zip.js/zip.js/index-native.cjs';
import type { LocalFile } from '@/types/files';
import { AppError, isCancelled } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import type { WorkOptions } from '@/utils/pacer';
import { meteredStreams, NATIVE_CHECKSUM_BYTES, sourceOf } from './streams';
import type { FileReader, FileWriter, Unpacked, ZipDevice } from './types';

/** Twenty times the captions of an hour. */
const MOST_TEXT_BYTES = 64 * 2 ** 20;
/** Where a ZIP file's first name begins. */
const FIRST_NAME_AT = 30;
const STORED = 0;

type Refusal = 'damaged' | 'cutShort' | 'foreign' | 'outsidePath' | 'oversize';
export const refusal = (why: Refusal, cause?: unknown) => new AppError(`backup.errors.${why}`, {}, { cause });

function explain(error: unknown, otherwise: Refusal): never {
  if (error instanceof AppError || isCancelled(error)) throw error;
  const message = error instanceof Error ? error.message : '';
  if (message === ERR_UNSAFE_FILENAME) throw refusal('outsidePath', error);
  throw refusal(message === ERR_INVALID_UNCOMPRESSED_SIZE ? 'oversize' : otherwise, error);
}

/**
 * Opens a ZIP file for the length of `work`. Whatever is read from it is checked against its stated size and
 * checksum. One that begins with `firstName` but cannot be listed is ours, and was cut short.
 */
export async function readZip<T>(
  device: ZipDevice,
  { file, firstName }: { file: LocalFile; firstName: string },
  work: (zip: OpenZip) => Promise<T>,
): Promise<T> {
  const reader = device.reader(file);
  const unpacked: FileWriter[] = [];
  try {
    const source = sourceOf(file, reader);
    const listed = await new ZipReader(source, { checkOverlappingEntry: true })
      .getEntries({ filenameValidation: 'strict' })
      .catch(async (error: unknown) => {
        const name = await source.readUint8Array(Math.min(FIRST_NAME_AT, file.sizeBytes), firstName.length);
        return explain(error, String.fromCharCode(...name) === firstName ? 'cutShort' : 'foreign');
      });
    const entries = new Map(listed.flatMap((entry) => (entry.directory ? [] : [[entry.filename, entry]])));
    return await work(openZip(device, reader, entries, unpacked));
  } finally {
    unpacked.forEach((each) => each.discard());
    reader.close();
  }
}

function openZip(
  device: ZipDevice,
  reader: FileReader,
  entries: ReadonlyMap<string, FileEntry>,
  unpacked: FileWriter[],
) {
  function entryOf(name: string): FileEntry {
    const entry = entries.get(name);
    if (!entry) throw refusal('damaged');
    return entry;
  }
  const sizeOf = (name: string) => entryOf(name).uncompressedSize;

  return {
    names: [...entries.keys()],
    has: (name: string) => entries.has(name),
    sizeOf,

    async text(name: string): Promise<string> {
      if (sizeOf(name) > MOST_TEXT_BYTES) throw refusal('oversize');
      const bytes = await entryOf(name)
        .arrayBuffer({ checkCrc32: true })
        .catch((error: unknown) => explain(error, 'damaged'));
      return new TextDecoder().decode(bytes);
    },

    /** These files, checked, by name. Those that are not moved into storage go when the ZIP file is closed. */
    async unpack(names: readonly string[], options: WorkOptions): Promise<Map<string, Unpacked>> {
      const streamTo = meteredStreams(sum(names.map(sizeOf)) + 1, options);
      const pour = (entry: FileEntry, write: (bytes: Uint8Array) => unknown, checkCrc32: boolean) =>
        entry.getData(streamTo(write), { checkCrc32 }).catch((error: unknown) => explain(error, 'damaged'));

      async function unpackOne(entry: FileEntry): Promise<Unpacked> {
        if (reader.slice && entry.compressionMethod === STORED) {
          await pour(entry, () => undefined, true);
          return reader.slice(entry.localDirectory!.dataOffset, entry.uncompressedSize);
        }
        const output = await device.writer('unpacked');
        unpacked.push(output);
        const checksum = entry.uncompressedSize >= NATIVE_CHECKSUM_BYTES ? device.checksum : undefined;
        await pour(entry, (bytes) => output.write(bytes), !checksum);
        const file = await output.finish();
        if (checksum && (await checksum(file, options.signal)) !== entry.crc32) throw refusal('damaged');
        return { ...file, temporary: true };
      }

      const files = new Map<string, Unpacked>();
      for (const name of names) files.set(name, await unpackOne(entryOf(name)));
      return files;
    },
  };
}
export type OpenZip = ReturnType<typeof openZip>;
