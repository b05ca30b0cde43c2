import { toByteArray } from 'base64-js';
import { GoogleError } from '@/api/google/errors';

/** The file inside a part of Google's reply. */
export function inlineBytes({ data }: { data: string }): Uint8Array {
  try {
    return toByteArray(data);
  } catch {
    throw new GoogleError('badReply');
  }
}
