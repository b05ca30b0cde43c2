import { z } from 'zod';
import type { Captions } from '@/captions/model';
import { REMEMBERED } from '../invoices/formats';
import { CAPTIONS_FORMAT } from '../projects/formats';
import { voiceSchema } from '../scripts/model';
import { encodeStored, type Format } from '../storage/format';

export const MANIFEST = 'captioning-studio.json';

/** What is one of a kind in an account. The key, the session, consent and the plan never leave the device. */
const preferencesSchema = z.object({
  glossary: z.array(z.string()),
  voice: voiceSchema,
  invoiceSequence: z.int().nonnegative(),
  invoiceSender: REMEMBERED.schema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

const manifestSchema = z.object({
  kind: z.enum(['project', 'backup']),
  createdAt: z.iso.datetime(),
  preferences: preferencesSchema.optional(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_FORMAT: Format<Manifest> = { schema: manifestSchema };

/** A document as it travels. An agreement to send its text to Google holds only on the device where it was given. */
export const packedCaptions = ({ tracks, ...captions }: Captions): string =>
  encodeStored(CAPTIONS_FORMAT, {
    ...captions,
    tracks: tracks?.map((track) => ({ ...track, agreed: undefined })),
  });

/** Each record lies in the ZIP file as it is stored, with its own version. Files keep their paths. */
export const recordName = (shelf: string, id: string): string => `records/${shelf}/${id}.json`;
