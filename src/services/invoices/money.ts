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
  taxCents: number;
  totalCents: number;
}

/** Each line is rounded to a cent first, so that the printed lines add up to the subtotal. */
export function totalsOf({ items, taxPct }: Pick<Invoice, 'items' | 'taxPct'>): Totals {
  const subtotalCents = items.reduce((sum, item) => sum + lineCents(item), 0);
  const taxCents = share(subtotalCents, thousandths(taxPct), 100_000n);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

export const formatCents = (cents: number): string => String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');

export const formatMoney = (cents: number, currency: Currency): string => `${formatCents(cents)} ${currency}`;
