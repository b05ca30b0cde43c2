import type { LocalFile } from '@/types/files';

export interface FileReader {
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** A temporary file that is written from start to end, and never held in memory. */
export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  finish(): Promise<LocalFile>;
  /** Frees the file, finished or not, unless it has been moved into storage. */
  discard(): void;
}

/** What streaming a ZIP file needs from the device. */
export interface ZipDevice {
  reader(file: LocalFile): FileReader;
  writer(name: string): Promise<FileWriter>;
  /** A large file's CRC-32 from native code, where JavaScript would be slow. */
  checksum?: (file: LocalFile, signal?: AbortSignal) => Promise<number>;
}
