import isEqual from 'fast-deep-equal';
import { invoicesOf } from '../invoices/invoices';
import { NO_VOICE } from '../scripts/model';
import { voiceOf } from '../scripts/preferences';
import { settingsOf } from '../settings/settings';
import type { Workspace } from '../workspace/workspace';
import type { Preferences } from './manifest';

export async function readPreferences(workspace: Workspace): Promise<Preferences> {
  const { lastSequence, remembered } = invoicesOf(workspace);
  const [settings, voice] = [settingsOf(workspace), voiceOf(workspace)];
  await Promise.all([settings.ready, voice.ready, lastSequence.ready, remembered.ready]);
  return {
    glossary: settings.get().glossary,
    voice: voice.get(),
    invoiceSequence: lastSequence.get(),
    invoiceSender: remembered.get(),
  };
}

/** Terms are added, numbering only moves on, and the rest fills in what has not been set here. */
export async function restorePreferences(workspace: Workspace, saved: Preferences): Promise<void> {
  const { lastSequence, remembered } = invoicesOf(workspace);
  await lastSequence.update((last) => Math.max(last, saved.invoiceSequence));
  await remembered.update((own) => (own.sender || own.deletedNumber ? own : saved.invoiceSender));
  await voiceOf(workspace).update((own) => (isEqual(own, NO_VOICE) ? saved.voice : own));
  await settingsOf(workspace).update((own) => {
    const known = new Set(own.glossary.map((term) => term.toLowerCase()));
    return {
      ...own,
      glossary: [...own.glossary, ...saved.glossary.filter((term) => !known.has(term.toLowerCase()))],
    };
  });
}
