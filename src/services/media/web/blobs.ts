import type { LocalFile } from '@/types/files';

export const blobOf = async (file: LocalFile): Promise<Blob> => file.blob ?? (await fetch(file.uri)).blob();

export const fileOfBlob = (blob: Blob): LocalFile => ({
  uri: URL.createObjectURL(blob),
  sizeBytes: blob.size,
  blob,
});

export const bytesOf = (source: AllowSharedBufferSource): Uint8Array =>
  ArrayBuffer.isView(source)
    ? new Uint8Array(source.buffer, source.byteOffset, source.byteLength)
    : new Uint8Array(source);
