import { splitWords } from '@/captions/units';
import { noonOf } from '@/utils/days';
import { AppError } from '@/utils/errors';
import {
  type Reading,
  readDiscount,
  readOptionalPrice,
  readPrice,
  readQuantity,
  readTaxPct,
} from './amounts';
import { type Draft, type DraftItem, type Invoice, INVOICE_LIMITS, type Item } from './model';
import { formatCents, lineCents, type Totals, totalsOf } from './money';

export type DraftField = Exclude<keyof Draft, 'items' | 'currency'>;
export type ItemField = Exclude<keyof DraftItem, 'id'>;

export const itemField = (item: DraftItem, field: ItemField) => `${item.id}.${field}`;

export interface Checked {
  /** By field: a `DraftField`, or an `itemField`. */
  problems: ReadonlyMap<string, AppError>;
  /** There once every figure can be read. */
  totals?: Totals;
  /** There once no problem is left. */
  invoice?: Invoice;
}

function readText(text: string, most: number, ifEmpty?: AppError['code']): Reading<string> {
  if (text.length > most) return new AppError('invoices.errors.tooLong', { most });
  return ifEmpty && splitWords(text).length === 0 ? new AppError(ifEmpty) : text;
}

export const isUntouched = ({ desc, qty, unitPrice }: DraftItem) =>
  !desc.trim() && !unitPrice.trim() && qty === '1';

/** Every rule of an invoice. A row that was added and never filled in is left out. */
export function checkDraft(draft: Draft): Checked {
  const { numberCharacters, nameCharacters, textCharacters, notesCharacters, cents } = INVOICE_LIMITS;
  const problems = new Map<string, AppError>();
  function take<T>(field: string, reading: Reading<T>): T | undefined {
    if (!(reading instanceof AppError)) return reading;
    problems.set(field, reading);
  }

  function readItem(row: DraftItem): Item | undefined {
    take(itemField(row, 'desc'), readText(row.desc, textCharacters, 'invoices.errors.noDescription'));
    const qty = take(itemField(row, 'qty'), readQuantity(row.qty));
    const unitPriceCents = take(itemField(row, 'unitPrice'), readPrice(row.unitPrice, draft.currency));
    if (qty === undefined || unitPriceCents === undefined) return undefined;
    const item = { desc: row.desc, qty, unitPriceCents };
    const tooLarge =
      lineCents(item) > cents && new AppError('invoices.errors.lineTooLarge', { most: formatCents(cents) });
    return take(itemField(row, 'unitPrice'), tooLarge || item);
  }

  take('sender', readText(draft.sender, nameCharacters));
  take('senderDetails', readText(draft.senderDetails, textCharacters));
  take('client', readText(draft.client, nameCharacters, 'invoices.errors.noClient'));
  take('clientDetails', readText(draft.clientDetails, textCharacters));
  take('number', readText(draft.number, numberCharacters, 'invoices.errors.noNumber'));
  take('date', noonOf(draft.date) ?? new AppError('invoices.errors.noDate'));
  const filled = draft.items.filter((row) => !isUntouched(row));
  const items = (filled.length ? filled : draft.items.slice(0, 1)).map(readItem);
  const discount = take('discount', readDiscount(draft.discount, draft.currency));
  const taxPct = take('taxPct', readTaxPct(draft.taxPct));
  const advanceCents = take('advance', readOptionalPrice(draft.advance, draft.currency));
  take('bankDetails', readText(draft.bankDetails, textCharacters));
  take('notes', readText(draft.notes, notesCharacters));

  if (!discount || taxPct === undefined || advanceCents === undefined) return { problems };
  if (!items.every((item) => item !== undefined)) return { problems };
  const invoice = { ...draft, number: draft.number.trim(), items, discount, taxPct, advanceCents };
  const totals = totalsOf(invoice);
  const refuseOver = (field: DraftField, mostCents: number) => ({
    problems: problems.set(field, new AppError('invoices.errors.tooLarge', { most: formatCents(mostCents) })),
  });
  if (totals.discountCents > totals.subtotalCents) return refuseOver('discount', totals.subtotalCents);
  if (totals.dueCents < 0) return refuseOver('advance', totals.totalCents);
  return { problems, totals, invoice: problems.size ? undefined : invoice };
}
