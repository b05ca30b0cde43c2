import { z } from 'zod';
import type { GoogleClient } from '@/api/google/client';
import type { LocalFile } from '@/types/files';
import type { Watch } from '../media/types';
import { safeFileName } from '../sharing/fileNames';

export const MIME_TYPES = {
  wav: 'audio/wav',
  png: 'image/png',
  jpg: 'image/jpeg',
  webp: 'image/webp',
  mp4: 'video/mp4',
} as const;
export type Extension = keyof typeof MIME_TYPES;

export const assetSchema = z.object({
  id: z.string(),
  kind: z.enum(['voiceover', 'image', 'parallax']),
  /** The opening of the text, or the photo's name. */
  input: z.string(),
  /** The file is found by id and extension, since an address changes with each launch or update. */
  extension: z.enum(Object.keys(MIME_TYPES) as Extension[]),
  durationMs: z.int().optional(),
  /** Google's name for a voiceover's voice. */
  voice: z.string().optional(),
  /** All that a voiceover says, for its captions. One made before version 2 has only its opening. */
  text: z.string().optional(),
  size: z.object({ width: z.int().positive(), height: z.int().positive() }).optional(),
  /** What the user should know of how it was made. */
  notes: z.array(z.enum(['illustration', 'guessedDepth', 'lighterModel', 'lastResortEncoder'])),
  createdAt: z.iso.datetime(),
});
export type Asset = z.infer<typeof assetSchema>;
export type AssetKind = Asset['kind'];

/** A tool's result. A `LocalFile` is a scratch file, which is moved into storage. */
export interface Made extends Omit<Asset, 'id' | 'createdAt' | 'notes'> {
  content: Uint8Array | LocalFile;
  notes: Partial<Record<Asset['notes'][number], boolean>>;
}

export type Asker = Pick<GoogleClient, 'generate'>;
export type Maker = (client: Asker, watch: Watch) => Promise<Made>;

/** The name that it is saved or shared under. */
export function fileNameOf({ kind, input, extension }: Asset): string {
  const words =
    kind === 'parallax' ? `${input.replace(/\.\w+$/, '')} 3D` : input.split(' ').slice(0, 6).join(' ');
  return safeFileName(`${words}.${extension}`);
}
