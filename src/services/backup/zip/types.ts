import type { LocalFile, PickedFile } from '@/types/files';

export interface FileReader {
  read(offset: number, length: number): Promise<Uint8Array>;
  /** A part of the file as a file of its own, with nothing copied. Only a browser can do this. */
  slice?: (offset: number, length: number) => Promise<LocalFile>;
  close(): void;
}

/** A temporary file that is written from start to end. */
export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Appends a file by reference, with nothing copied. Only a browser can do this. */
  link?: (file: LocalFile) => Promise<void>;
  finish(): Promise<LocalFile>;
  /** Frees the file, finished or not, unless it has been moved into storage. */
  discard(): void;
}

/** A file out of a ZIP file. A temporary one may be moved into storage; a slice of the user's file must be copied. */
export type Unpacked = Omit<PickedFile, 'name'>;

/** What streaming a ZIP file needs from the device. */
export interface ZipDevice {
  reader(file: LocalFile): FileReader;
  writer(name: string): Promise<FileWriter>;
  /** A large file's CRC-32 from native code, where JavaScript would be slow. */
  checksum?: (file: LocalFile, signal?: AbortSignal) => Promise<number>;
}
