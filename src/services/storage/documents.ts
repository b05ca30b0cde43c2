import { logFailure } from '@/utils/log';
import { decodeStored, encodeStored, type Format, isDamage } from './format';
import type { FileStore } from './types';

type Files = Pick<FileStore, 'readText' | 'write'>;

/** Reads a versioned value that is too large for a record. Null when there is none. */
export async function readDocument<T>(files: Files, path: string, format: Format<T>): Promise<T | null> {
  const text = await files.readText(path);
  return text === null ? null : decodeStored(format, text);
}

/** As `readDocument`, for a value that can be done without: a damaged one reads as none. */
export const readIfWhole = <T>(files: Files, path: string, format: Format<T>): Promise<T | null> =>
  readDocument(files, path, format).catch((error: unknown) => {
    if (!isDamage(error)) throw error;
    logFailure('read document', error);
    return null;
  });

export const writeDocument = <T>(files: Files, path: string, format: Format<T>, value: T): Promise<void> =>
  files.write(path, encodeStored(format, value));

/** Writing a longer document twice at every autosave would be felt. */
const SHORT_LENGTH = 100_000;
const SPARE_EVERY_MS = 60_000;

/** Documents that hold the user's own work. Each has a spare copy; a long one's lacks at most a minute of edits. */
export function guardedDocuments<T>(
  files: FileStore,
  format: Format<T>,
  encode = async (value: T): Promise<string | Uint8Array> => encodeStored(format, value),
) {
  const sparedAtMs = new Map<string, number>();
  return {
    async write(path: string, value: T): Promise<void> {
      const content = await encode(value);
      await files.write(path, content);
      const isRecent = Math.abs(Date.now() - (sparedAtMs.get(path) ?? 0)) < SPARE_EVERY_MS;
      if (isRecent && content.length > SHORT_LENGTH) return;
      await files.write(`${path}.spare`, content).then(
        () => sparedAtMs.set(path, Date.now()),
        (error) => logFailure('write spare copy', error),
      );
    },

    /** Sets a damaged document aside, since the next save replaces it, and gives the spare copy if that is whole. */
    async recover(path: string): Promise<T | null> {
      const damaged = await files.readBytes(path);
      if (damaged)
        await files.write(`${path}.damaged`, damaged).catch((error) => logFailure('set aside', error));
      return readIfWhole(files, `${path}.spare`, format);
    },
  };
}
