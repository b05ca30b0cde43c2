import { decodeStored, encodeStored, type Format } from './format';
import type { FileStore } from './types';

/** Reads a versioned value that is too large for a record. Null when there is none. */
export async function readDocument<T>(files: FileStore, path: string, format: Format<T>): Promise<T | null> {
  const text = await files.readText(path);
  return text === null ? null : decodeStored(format, text);
}

export const writeDocument = <T>(
  files: FileStore,
  path: string,
  format: Format<T>,
  value: T,
): Promise<void> => files.write(path, encodeStored(format, value));
