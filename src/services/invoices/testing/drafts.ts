import { checkDraft } from '../check';
import type { Draft, DraftItem, Invoice } from '../model';

export const draftOf = (changes: Partial<Draft> = {}): Draft => ({
  number: 'INV-0001',
  date: '2027-01-06',
  sender: 'Example Studio',
  senderDetails: '1 Example Road, Colombo 03\nhello@example.com',
  client: 'Example Café (Pvt) Ltd',
  clientDetails: '',
  currency: 'LKR',
  items: [{ id: 'a', desc: 'Captioned video', qty: '2', unitPrice: '1500.00' }],
  discount: '',
  taxPct: '10',
  advance: '',
  bankDetails: '',
  notes: '',
  ...changes,
});

export const invoiceOf = (changes?: Partial<Draft>): Invoice => checkDraft(draftOf(changes)).invoice!;

export const itemsOf = (count: number, describe: (n: number) => string): DraftItem[] =>
  Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    desc: describe(index + 1),
    qty: '1.5',
    unitPrice: '1000',
  }));
