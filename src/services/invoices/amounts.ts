import { AppError } from '@/utils/errors';
import { type Currency, type Discount, INVOICE_LIMITS } from './model';
import { formatCents } from './money';

/** A value, or why the text has none. */
export type Reading<T> = T | AppError;

const RUPEES = ['rs', 'රු', 'රුපියල්', 'ரூ'];
/** What may stand before or after an amount, besides the currency's code. Normalising turns ₨ into "rs". */
const MARKS: Record<Currency, string[]> = {
  LKR: [...RUPEES, 'slrs'],
  INR: [...RUPEES, '₹'],
  USD: ['$', 'us$'],
  AUD: ['$', 'a$', 'au$'],
  CAD: ['$', 'c$', 'ca$'],
  EUR: ['€'],
  GBP: ['£'],
  AED: ['dh', 'dhs'],
};
const marksOf = (currency: string) => [currency.toLowerCase(), ...MARKS[currency as Currency]];
const MARK = Object.keys(MARKS).flatMap(marksOf).join('|').replace(/\$/g, '\\$&');

/** A mark, the figures, "/=" or "/-" for "and no cents", and a mark. */
const PRICE = new RegExp(
  `^(?:(${MARK})(?:\\.|(?! ?\\.)) ?)?([\\d.,/ ']+?)(?: ?(?:/[=-]|=))?(?: ?(${MARK})\\.?)?$`,
);
/** Commas stand between thousands, or between lakhs as in 1,50,000. */
const DECIMAL = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/;
const FIGURES = /^[.,/ ']*\d[\d.,/ ']*$/;
const NEGATIVE = /^[^\d/]*[-−–].*\d|\d ?[-−–]$|^\(.*\d.*\)$/;
const LONGEST = 60;

function tidy(typed: string): Reading<string> {
  // Fractions and raised digits would be normalised into other numbers: 1½ into 11⁄2, and 10² into 102.
  if (typed.length > LONGEST || /\p{No}/u.test(typed)) return new AppError('invoices.errors.notNumber');
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  return NEGATIVE.test(text) ? new AppError('invoices.errors.negative') : text;
}

/** The number times 10^places. Figures that could be read in two ways are refused, never guessed at. */
function scaled(figures: string, places: number): Reading<number> {
  if (!FIGURES.test(figures)) return new AppError('invoices.errors.notNumber');
  const match = DECIMAL.exec(figures);
  if (!match) return new AppError('invoices.errors.ambiguous');
  const [, whole = '', fraction = ''] = match;
  if (fraction.length <= places) return Number(whole.replace(/,/g, '') + fraction.padEnd(places, '0'));
  const mayBeThousands = /^[1-9]\d{0,2}\.\d{3}$/.test(figures);
  return new AppError(mayBeThousands ? 'invoices.errors.ambiguous' : 'invoices.errors.decimals', {
    n: places,
  });
}

/** In cents. */
export function readPrice(typed: string, currency: Currency): Reading<number> {
  const text = tidy(typed);
  if (text instanceof AppError) return text;
  if (!text) return new AppError('invoices.errors.noPrice');
  const [, before, figures = '', after] = PRICE.exec(text) ?? [];
  if ([before, after].some((mark) => mark && !marksOf(currency).includes(mark))) {
    return new AppError('invoices.errors.otherCurrency', { currency });
  }
  const cents = scaled(figures, 2);
  if (cents instanceof AppError || cents <= INVOICE_LIMITS.cents) return cents;
  return new AppError('invoices.errors.tooLarge', { most: formatCents(INVOICE_LIMITS.cents) });
}

function readUpTo(text: string, most: number): Reading<number> {
  const thousandths = scaled(text, 3);
  if (thousandths instanceof AppError) return thousandths;
  return thousandths > most * 1000 ? new AppError('invoices.errors.tooLarge', { most }) : thousandths / 1000;
}

export function readQuantity(typed: string): Reading<number> {
  const text = tidy(typed);
  if (text instanceof AppError) return text;
  const quantity = text ? readUpTo(text, INVOICE_LIMITS.quantity) : 0;
  return quantity === 0 ? new AppError('invoices.errors.noQuantity') : quantity;
}

/** An empty field is no tax. */
export function readTaxPct(typed: string): Reading<number> {
  const text = tidy(typed);
  if (text instanceof AppError) return text;
  return text ? readUpTo(text.replace(/ ?%$/, ''), 100) : 0;
}

/** An empty field is nothing. */
export const readOptionalPrice = (typed: string, currency: Currency): Reading<number> =>
  typed.trim() ? readPrice(typed, currency) : 0;

export function readDiscount(typed: string, currency: Currency): Reading<Discount> {
  const isShare = /[%％]/.test(typed);
  const value = isShare ? readTaxPct(typed) : readOptionalPrice(typed, currency);
  if (value instanceof AppError) return value;
  return isShare ? { pct: value } : { cents: value };
}
