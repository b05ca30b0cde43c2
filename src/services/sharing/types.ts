import type { Size } from '@/captions/model';
import type { LocalFile, PickedFile } from '@/types/files';

/**
 * Hands a file to the user under a name, which is made safe first (`safeFileName`).
 * Gives false when the user backs out.
 */
export type Deliver = (file: LocalFile, name: string, mimeType: string) => Promise<boolean>;

export interface DocumentRequest {
  /** Lower case, without the dot. */
  extensions: string[];
  maxBytes: number;
}

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

export interface PickedPhoto extends PickedFile, Size {
  mimeType: string;
  bytes: Uint8Array;
}
