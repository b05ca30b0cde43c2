import { z } from 'zod';
import { languageModeSchema } from '@/captions/model';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';

const settingsSchema = z.object({
  /** When the user agreed to send audio to Google. Null before that, and after revoking. */
  consentAt: z.iso.datetime().nullable(),
  defaultLanguage: languageModeSchema,
  /** Names and brands, spelt as the user wants them. */
  glossary: z.array(z.string()),
  /** The user has been through AI Key setup, with or without a key. */
  keySetupSeen: z.boolean(),
  phoneticTyping: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsOf = perWorkspace((workspace) =>
  createSingleRecord<Settings>(
    workspace,
    'settings',
    { schema: settingsSchema },
    { consentAt: null, defaultLanguage: 'mixed', glossary: [], keySetupSeen: false, phoneticTyping: false },
  ),
);
