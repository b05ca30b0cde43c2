import { AppError } from '@/utils/errors';
import { checkDocument, checkPhoto } from './pickRules';
import type { DocumentRequest, PickedDocument, PickedPhoto } from './types';

/** Opens the browser's file dialog. Empty when the user backs out. */
export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export async function pickDocument(request: DocumentRequest): Promise<PickedDocument | null> {
  const [file] = await chooseFiles(request.extensions.map((each) => `.${each}`).join(','));
  if (!file) return null;
  checkDocument(file.name, file.size, request);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const [file] = await chooseFiles('image/jpeg,image/png,image/webp');
  if (!file) return null;
  const image = new Image();
  try {
    // Loading reads the header alone, so an oversized photo is refused without being decoded.
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () => reject(new AppError('exports.errors.unreadablePhoto'));
      image.src = URL.createObjectURL(file);
    });
    const size = { width: image.naturalWidth, height: image.naturalHeight };
    checkPhoto(size);
    const bytes = new Uint8Array(await file.arrayBuffer());
    return {
      ...size,
      bytes,
      uri: image.src,
      blob: file,
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    };
  } catch (error) {
    URL.revokeObjectURL(image.src);
    throw error;
  }
}
