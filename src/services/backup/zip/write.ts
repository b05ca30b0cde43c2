import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import type { LocalFile } from '@/types/files';
import { sum } from '@/utils/numbers';
import type { WorkOptions } from '@/utils/pacer';
import { meteredStreams, NATIVE_CHECKSUM_BYTES, sourceOf } from './streams';
import type { FileWriter, ZipDevice } from './types';

/** A file of the ZIP. Text that is given as a function is made only when its turn comes. */
export type ZipEntry = { name: string } & ({ file: LocalFile } | { text: () => string | Promise<string> });

export const bytesOf = (entries: readonly ZipEntry[]): number =>
  sum(entries.map((entry) => ('file' in entry ? entry.file.sizeBytes : 0)));

/** Nothing is compressed: video would not shrink, and the rest is small beside it. */
export async function writeZip(
  device: ZipDevice,
  output: FileWriter,
  entries: readonly ZipEntry[],
  options: WorkOptions,
): Promise<LocalFile> {
  /** How many of the coming bytes are a linked file's. They pass through the library only for its checksum. */
  let linkedBytes = 0;
  const stream = meteredStreams(
    bytesOf(entries) + 1,
    options,
  )((bytes) => (linkedBytes > 0 ? (linkedBytes -= bytes.length) : output.write(bytes)));
  const zip = new ZipWriter(stream, { level: 0 });

  async function addFile(name: string, file: LocalFile) {
    const size = file.sizeBytes;
    const crc32 = size >= NATIVE_CHECKSUM_BYTES ? await device.checksum?.(file, options.signal) : undefined;
    const known = { passThrough: true, compressionMethod: 0, uncompressedSize: size, crc32 };
    const { link } = output;
    const onstart = link && (() => link(file).then(() => void (linkedBytes = size)));
    const reader = device.reader(file);
    try {
      await zip.add(name, sourceOf(file, reader), crc32 === undefined ? { onstart } : known);
    } finally {
      reader.close();
    }
  }

  for (const entry of entries) {
    if ('file' in entry) await addFile(entry.name, entry.file);
    else await zip.add(entry.name, new Uint8ArrayReader(new TextEncoder().encode(await entry.text())));
  }
  await zip.close();
  return output.finish();
}
