import type { LocalFile } from '@/types/files';
import { isCancelled } from '@/utils/errors';
import { blobOf, fileOfBlob } from '../media/web/blobs';
import { safeFileName } from './fileNames';
import type { Deliver } from './types';

export const hasGallery: boolean = false;
export const canShare: boolean = 'canShare' in navigator;

/** Time for the browser to start reading a download; it gives no signal. */
const DOWNLOAD_START_MS = 60_000;

/** Chromium turns a joiner in a file's name into an underscore. Sinhala reads better without it. */
const named = async (file: LocalFile, name: string, type: string) =>
  new File([await blobOf(file)], safeFileName(name.replaceAll('\u200d', '')), { type });

export const saveToFiles: Deliver = async (file, name, mimeType) => {
  const download = await named(file, name, mimeType);
  const href = URL.createObjectURL(download);
  Object.assign(document.createElement('a'), { href, download: download.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return true;
};

export const saveToGallery = saveToFiles;

/** A browser has its own folder for downloads. */
export const chooseFolder = async (): Promise<Deliver | null> => saveToFiles;

/** Browsers share only some kinds and sizes of file. The others are downloaded. */
export const shareFile: Deliver = async (file, name, mimeType) => {
  const files = [await named(file, name, mimeType)];
  try {
    await navigator.share({ files });
    return true;
  } catch (error) {
    return !isCancelled(error) && saveToFiles(file, name, mimeType);
  }
};

export const textFile = async (content: string | Uint8Array, _name: string): Promise<LocalFile> =>
  fileOfBlob(new Blob([content as BlobPart]));
