import type { LocalFile } from '@/types/files';
import type { WithLock } from '@/utils/mutex';

/** Small text records, one key each. */
export interface KeyValues {
  get(key: string): Promise<string | null>;
  /** Every entry whose key starts with the prefix. */
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Reports keys that another browser tab changed. */
  watch(listener: (key: string) => void): () => void;
}

/** Files by slash-separated path. A write replaces the whole file or leaves it as it was. */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array | null>;
  open(path: string): Promise<LocalFile | null>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Takes in a file from outside the store. `move` gives up the original, which is for scratch files. */
  adopt(path: string, source: LocalFile, how: 'copy' | 'move'): Promise<void>;
  /** The names directly inside a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all it holds. The empty path is the whole store. */
  remove(path: string): Promise<void>;
  /** The size of all that a folder holds, by default the whole store. */
  usedBytes(folder?: string): Promise<number>;
  /** Infinity where a browser does not tell. */
  freeBytes(): Promise<number>;
}

export interface Secrets {
  get(name: string): Promise<string | null>;
  /** In a browser a secret lasts for the tab unless `remember` is set. A phone always keeps it. */
  set(name: string, value: string, options: { remember: boolean }): Promise<void>;
  remove(name: string): Promise<void>;
  /** Whether a secret goes when this browser tab closes. */
  endsWithTab?(name: string): boolean;
  /** Reports that another browser tab changed a remembered secret. */
  watch(name: string, listener: () => void): void;
}

/** Everything that one account keeps on this device. */
export interface Storage {
  records: KeyValues;
  files: FileStore;
  secrets: Secrets;
  /** Excludes other work of that name, in other browser tabs too. Not re-entrant. */
  withLock: WithLock;
}
