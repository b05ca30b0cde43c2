import type { Currency, Invoice, Item } from './model';

/** Quantities and tax rates have at most three decimals, so they are exact in thousandths. */
const thousandths = (value: number) => BigInt(Math.round(value * 1000));

/** Half a cent rounds up. */
const share = (cents: number, parts: bigint, whole: bigint) =>
  Number((BigInt(cents) * parts + whole / 2n) / whole);

export const lineCents = ({ qty, unitPriceCents }: Omit<Item, 'desc'>): number =>
  share(unitPriceCents, thousandths(qty), 1000n);

export interface Totals {
  subtotalCents: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
  /** What is left after the advance. */
  dueCents: number;
}

const percentOf = (cents: number, pct: number) => share(cents, thousandths(pct), 100_000n);

/** Each line is rounded to a cent first, so that the printed lines add up. Tax is on the discounted amount. */
export function totalsOf(invoice: Pick<Invoice, 'items' | 'discount' | 'taxPct' | 'advanceCents'>): Totals {
  const { items, discount, taxPct, advanceCents } = invoice;
  const subtotalCents = items.reduce((sum, item) => sum + lineCents(item), 0);
  const discountCents = 'pct' in discount ? percentOf(subtotalCents, discount.pct) : discount.cents;
  const taxCents = percentOf(subtotalCents - discountCents, taxPct);
  const totalCents = subtotalCents - discountCents + taxCents;
  return { subtotalCents, discountCents, taxCents, totalCents, dueCents: totalCents - advanceCents };
}

/** Puts commas between the thousands of a number that is written with a point. */
export const withSeparators = (figures: string): string =>
  figures.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const formatCents = (cents: number): string => String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');

export const formatMoney = (cents: number, currency: Currency): string => `${formatCents(cents)} ${currency}`;
