import equal from 'fast-deep-equal';
import { z } from 'zod';
import { dayOf } from '@/utils/days';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { createCollection } from '../storage/collection';
import { guardedDocuments, readDocument, readIfWhole } from '../storage/documents';
import { type Recovery, STALE } from '../storage/documentSource';
import { createEditSessions, type EditSession } from '../storage/editSession';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';
import { checkDraft } from './check';
import { DRAFT, REMEMBERED, SUMMARY } from './formats';
import { type Draft, type DraftItem, INVOICE_LIMITS, senderSchema } from './model';
import { nextNumber, sequenceOf } from './numbers';

export type InvoiceSession = EditSession<'draft', Draft>;

const folderOf = (id: string) => `invoices/${id}`;
export const invoicePath = (id: string) => `${folderOf(id)}/draft.json`;

/** Each invoice is a small record for the list, and a file that holds what was typed. */
export const invoicesOf = perWorkspace((workspace) => {
  const { files, newId } = workspace;
  const drafts = guardedDocuments(files, DRAFT);
  const summaries = createCollection(workspace, 'invoices', SUMMARY);
  const lastSequence = createSingleRecord(workspace, 'invoice-sequence', { schema: z.int() }, 0);
  const remembered = createSingleRecord(workspace, 'invoice-sender', REMEMBERED, {
    sender: '',
    senderDetails: '',
    bankDetails: '',
    deletedNumber: '',
  });
  const locked = <T>(work: () => Promise<T>) => workspace.withLock('invoices', work);
  const newItem = (): DraftItem => ({ id: newId(), desc: '', qty: '1', unitPrice: '' });

  const listed = () => [...summaries.get().items.values()];
  const newest = () => listed().sort((a, b) => b.sequence - a.sequence)[0];

  const blankDraft = (number: string): Draft => ({
    ...senderSchema.parse(remembered.get()),
    number,
    date: dayOf(new Date()),
    client: '',
    clientDetails: '',
    currency: 'LKR',
    items: [newItem()],
    discount: '',
    taxPct: '',
    advance: '',
    notes: '',
  });

  async function recover(id: string): Promise<Recovery<Draft>> {
    const copy = await drafts.recover(invoicePath(id));
    if (copy) return { value: copy, from: 'copy' };
    const summary = summaries.get().items.get(id);
    if (!summary) throw new AppError('invoices.errors.missing');
    const { number, date, client, currency } = summary;
    return { value: { ...blankDraft(number), date, client, currency }, from: 'nothing' };
  }

  async function read(id: string): Promise<Draft> {
    const draft = await readDocument(files, invoicePath(id), DRAFT);
    if (!draft) throw new AppError('invoices.errors.missing');
    return draft;
  }

  async function write(record: { id: string; sequence: number; revision: number }, draft: Draft) {
    const { invoice, totals } = checkDraft(draft);
    await drafts.write(invoicePath(record.id), draft);
    await summaries.put({
      ...record,
      number: draft.number.slice(0, INVOICE_LIMITS.numberCharacters),
      date: draft.date,
      client: draft.client.slice(0, INVOICE_LIMITS.nameCharacters),
      currency: draft.currency,
      totalCents: invoice && totals ? totals.totalCents : null,
    });
    return record.revision;
  }

  const save = (id: string, draft: Draft, basedOn: number | undefined) =>
    locked(async () => {
      const summary = await summaries.read(id);
      if (!summary) return undefined;
      if (summary.revision !== basedOn) return STALE;
      const before = await readIfWhole(files, invoicePath(id), DRAFT);
      const sender = senderSchema.parse(draft);
      // Correcting an older invoice says nothing about the next one.
      if (newest()?.id === id && !equal(before && senderSchema.parse(before), sender)) {
        await remembered.update((was) => ({ ...was, ...sender }));
      }
      return write({ ...summary, revision: summary.revision + 1 }, draft);
    });

  const sessions = createEditSessions(
    { key: 'draft', records: summaries, read, recover, save },
    workspace.closed,
  );

  return {
    summaries,
    sessions,
    newItem,
    lastSequence,
    remembered,

    /** Its number follows the newest invoice's, even if that one has been deleted. */
    async create(): Promise<string> {
      await Promise.all([remembered.ready, sessions.flush()]);
      return locked(async () => {
        await summaries.reload();
        const last = newest();
        let sequence = 0;
        await lastSequence.update((was) => (sequence = Math.max(was, last?.sequence ?? 0) + 1));
        const previous = last?.sequence === sequence - 1 ? last.number : remembered.get().deletedNumber;
        const used = listed().map(({ number }) => number);
        const id = newId();
        await write({ id, sequence, revision: 1 }, blankDraft(nextNumber(previous, sequence, used)));
        return id;
      });
    },

    /** Lists again the invoices whose records are damaged. A record holds nothing that the file does not. */
    relist: () =>
      locked(async () => {
        for (const id of summaries.get().damaged) {
          const draft = await readIfWhole(files, invoicePath(id), DRAFT);
          if (draft) await write({ id, sequence: sequenceOf(draft.number), revision: 1 }, draft);
        }
      }),

    remove: (id: string) =>
      locked(async () => {
        const [summary] = await Promise.all([summaries.read(id), lastSequence.ready]);
        if (summary && summary.sequence >= lastSequence.get()) {
          // Deleting must work on a full disk.
          await remembered
            .update((was) => ({ ...was, deletedNumber: summary.number }))
            .catch((error) => logFailure('remember invoice number', error));
        }
        await summaries.remove(id);
        await files.remove(folderOf(id));
      }),
  };
});
