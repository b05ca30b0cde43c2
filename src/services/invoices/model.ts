import { z } from 'zod';

/** Each has 100 cents. */
export const CURRENCIES = ['LKR', 'USD', 'EUR', 'GBP', 'AUD', 'CAD', 'INR', 'AED'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const INVOICE_LIMITS = {
  items: 200,
  numberCharacters: 40,
  nameCharacters: 200,
  textCharacters: 500,
  notesCharacters: 2000,
  quantity: 1_000_000,
  /** Of a price and of a line. The largest total is then still a safe integer. */
  cents: 999_999_999_999,
  picturePages: 12,
} as const;

/** What a new invoice takes over from the newest one. */
export const senderSchema = z.object({
  sender: z.string(),
  senderDetails: z.string(),
  bankDetails: z.string(),
});

/** An invoice exactly as it was typed, valid or not. This is what is stored. */
export const draftSchema = senderSchema.extend({
  number: z.string(),
  /** YYYY-MM-DD, or empty. */
  date: z.string(),
  client: z.string(),
  clientDetails: z.string(),
  currency: z.enum(CURRENCIES),
  items: z
    .array(z.object({ id: z.string(), desc: z.string(), qty: z.string(), unitPrice: z.string() }))
    .min(1),
  /** An amount, or a percentage that ends in %. */
  discount: z.string(),
  taxPct: z.string(),
  advance: z.string(),
  notes: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftItem = Draft['items'][number];

export const summarySchema = draftSchema
  .pick({ number: true, date: true, client: true, currency: true })
  .extend({
    id: z.string(),
    /** Its place in the order in which invoices were made. */
    sequence: z.int(),
    /** Null until the invoice is complete. */
    totalCents: z.int().nullable(),
    revision: z.int(),
  });
export type InvoiceSummary = z.infer<typeof summarySchema>;

export interface Item {
  desc: string;
  qty: number;
  unitPriceCents: number;
}

export type Discount = { pct: number } | { cents: number };

/** A draft that has passed every check. */
export interface Invoice extends Omit<Draft, 'items' | 'discount' | 'taxPct' | 'advance'> {
  items: Item[];
  discount: Discount;
  taxPct: number;
  advanceCents: number;
}
