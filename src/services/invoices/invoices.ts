import { z } from 'zod';
import { dayOf } from '@/utils/days';
import { AppError } from '@/utils/errors';
import { createCollection } from '../storage/collection';
import { guardedDocuments, readDocument, readIfWhole } from '../storage/documents';
import { type Recovery, STALE } from '../storage/documentSource';
import { createEditSessions, type EditSession } from '../storage/editSession';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';
import { checkDraft } from './check';
import {
  type Draft,
  type DraftItem,
  draftSchema,
  INVOICE_LIMITS,
  invoiceNumber,
  sequenceOf,
  senderSchema,
  summarySchema,
} from './model';

export type InvoiceSession = EditSession<'draft', Draft>;

const DRAFT = { schema: draftSchema };
const folderOf = (id: string) => `invoices/${id}`;
const pathOf = (id: string) => `${folderOf(id)}/draft.json`;

/** Each invoice is a small record for the list, and a file that holds what was typed. */
export const invoicesOf = perWorkspace((workspace) => {
  const { files, newId } = workspace;
  const drafts = guardedDocuments(files, DRAFT);
  const summaries = createCollection(workspace, 'invoices', { schema: summarySchema });
  const lastSequence = createSingleRecord(workspace, 'invoice-sequence', { schema: z.int() }, 0);
  const lastSender = createSingleRecord(
    workspace,
    'invoice-sender',
    { schema: senderSchema },
    { sender: '', senderDetails: '' },
  );
  const locked = <T>(work: () => Promise<T>) => workspace.withLock('invoices', work);
  const newItem = (): DraftItem => ({ id: newId(), desc: '', qty: '1', unitPrice: '' });

  const blankDraft = (sequence: number): Draft => ({
    ...lastSender.get(),
    number: invoiceNumber(sequence),
    date: dayOf(new Date()),
    client: '',
    clientDetails: '',
    currency: 'LKR',
    items: [newItem()],
    taxPct: '',
    notes: '',
  });

  async function recover(id: string): Promise<Recovery<Draft>> {
    const copy = await drafts.recover(pathOf(id));
    if (copy) return { value: copy, from: 'copy' };
    const summary = summaries.get().items.get(id);
    if (!summary) throw new AppError('invoices.errors.missing');
    const { sequence, date, client, currency } = summary;
    return { value: { ...blankDraft(sequence), date, client, currency }, from: 'nothing' };
  }

  async function read(id: string): Promise<Draft> {
    const draft = await readDocument(files, pathOf(id), DRAFT);
    if (!draft) throw new AppError('invoices.errors.missing');
    return draft;
  }

  async function write(record: { id: string; sequence: number; revision: number }, draft: Draft) {
    const { invoice, totals } = checkDraft(draft);
    await drafts.write(pathOf(record.id), draft);
    await summaries.put({
      ...record,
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
      const before = await readIfWhole(files, pathOf(id), DRAFT);
      if (before?.sender !== draft.sender || before.senderDetails !== draft.senderDetails) {
        await lastSender.update(() => draft);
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

    /** The number is used up before the invoice is stored, so no failure or deletion can give it out again. */
    async create(): Promise<string> {
      await Promise.all([summaries.ready, lastSender.ready, sessions.flush()]);
      return locked(async () => {
        const listed = [...summaries.get().items.values()].reduce(
          (most, each) => Math.max(most, each.sequence),
          0,
        );
        let sequence = 0;
        await lastSequence.update((last) => (sequence = Math.max(last, listed) + 1));
        const id = newId();
        await write({ id, sequence, revision: 1 }, blankDraft(sequence));
        return id;
      });
    },

    /** Lists again the invoices whose records are damaged. A record holds nothing that the file does not. */
    relist: () =>
      locked(async () => {
        for (const id of summaries.get().damaged) {
          const draft = await readIfWhole(files, pathOf(id), DRAFT);
          if (draft) await write({ id, sequence: sequenceOf(draft.number), revision: 1 }, draft);
        }
      }),

    remove: (id: string) =>
      locked(async () => {
        await summaries.remove(id);
        await files.remove(folderOf(id));
      }),
  };
});
