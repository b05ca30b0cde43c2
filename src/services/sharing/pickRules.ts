import type { Size } from '@/captions/model';
import { INPUT_LIMITS } from '@/config/limits';
import { AppError } from '@/utils/errors';
import { extensionOf } from './fileNames';
import type { DocumentRequest } from './types';

/** Refuses a picked file before any of it is read. */
export function checkDocument(name: string, sizeBytes: number, { extensions, maxBytes }: DocumentRequest) {
  if (!extensions.includes(extensionOf(name))) {
    throw new AppError('exports.errors.wrongKind', {
      kinds: extensions.map((each) => `.${each}`).join(', '),
    });
  }
  if (sizeBytes > maxBytes) {
    throw new AppError('exports.errors.fileTooLarge', { limit: Math.round(maxBytes / 2 ** 20) });
  }
}

export function checkPhoto({ width, height }: Size) {
  if (width * height > INPUT_LIMITS.photoPixels) {
    throw new AppError('exports.errors.photoTooLarge', { limit: INPUT_LIMITS.photoPixels / 1e6 });
  }
}
