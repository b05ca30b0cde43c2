import fc from 'fast-check';
import { checkDraft } from './check';
import { INVOICE_LIMITS } from './model';
import { formatCents, lineCents } from './money';
import { draftOf, itemsOf } from './testing/drafts';

const row = (qty, unitPrice, desc = 'Work') => ({ id: 'a', desc, qty, unitPrice });
const totals = (items, taxPct) => checkDraft(draftOf({ items, taxPct })).totals;
const problems = (changes) =>
  Object.fromEntries(
    [...checkDraft(draftOf(changes)).problems].map(([field, { code }]) => [field, code.split('.').at(-1)]),
  );

describe('totals', () => {
  it('adds 10% to 2 × 1500.00', () => {
    expect(totals([row('2', '1500.00')], '10')).toEqual({
      subtotalCents: 300_000,
      discountCents: 0,
      taxCents: 30_000,
      totalCents: 330_000,
      dueCents: 330_000,
    });
  });

  it.each([
    ['500', '', [50_000, 25_000, 275_000, 275_000]],
    ['12.5 %', 'Rs. 1,000/=', [37_500, 26_250, 288_750, 188_750]],
    ['', '3300', [0, 30_000, 330_000, 0]],
    ['100%', ' ', [300_000, 0, 0, 0]],
  ])(
    'takes a discount of "%s" off before tax, and an advance of "%s" after it',
    (discount, advance, cents) => {
      const { discountCents, taxCents, totalCents, dueCents } = checkDraft(
        draftOf({ discount, advance }),
      ).totals;
      expect([discountCents, taxCents, totalCents, dueCents]).toEqual(cents);
    },
  );

  it('rounds half a cent up, where floating point would round down', () => {
    expect(totals([row('1.005', '1.00')], '').subtotalCents).toBe(101);
    expect(totals([row('1', '30.00')], '1.15').taxCents).toBe(35);
  });

  it('keeps every line within half a cent of the exact product', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e6 }),
        fc.integer({ min: 0, max: 1e9 }),
        (thousandths, cents) => {
          const rounded = BigInt(lineCents({ qty: thousandths / 1000, unitPriceCents: cents }));
          const error = rounded * 1000n - BigInt(thousandths) * BigInt(cents);
          return error > -500n && error <= 500n;
        },
      ),
    );
  });

  it('is exact for the largest invoice', () => {
    const items = itemsOf(INVOICE_LIMITS.items, String).map((item) => ({
      ...item,
      qty: '1',
      unitPrice: '9999999999.99',
    }));
    expect(formatCents(totals(items, '100').totalCents)).toBe('3999999999996.00');
  });
});

describe('problems', () => {
  it('names each field, in the order of the form', () => {
    const found = problems({
      client: ' \u200B',
      date: '2027-02-30',
      items: [row('0', '-5', '')],
      taxPct: '101',
      notes: 'x'.repeat(2001),
    });
    expect(Object.entries(found)).toEqual([
      ['client', 'noClient'],
      ['date', 'noDate'],
      ['a.desc', 'noDescription'],
      ['a.qty', 'noQuantity'],
      ['a.unitPrice', 'negative'],
      ['taxPct', 'tooLarge'],
      ['notes', 'tooLong'],
    ]);
  });

  it.each([
    ['discount', '3000.01', 'tooLarge'],
    ['discount', '101%', 'tooLarge'],
    ['discount', '-5%', 'negative'],
    ['discount', '%', 'notNumber'],
    ['advance', '3300.01', 'tooLarge'],
    ['advance', '$5', 'otherCurrency'],
    ['number', ' ', 'noNumber'],
  ])('refuses a %s of "%s"', (field, typed, problem) => {
    expect(problems({ [field]: typed })).toEqual({ [field]: problem });
  });

  it('refuses a line that is too large', () => {
    expect(problems({ items: [row('1000000', '9999999999')] })).toEqual({ 'a.unitPrice': 'lineTooLarge' });
  });

  it('leaves out an untouched row, unless it is the only one', () => {
    const untouched = { id: 'b', desc: '', qty: '1', unitPrice: '' };
    expect(checkDraft(draftOf({ items: [row('1', '5'), untouched] })).invoice.items).toHaveLength(1);
    expect(problems({ items: [untouched] })).toEqual({ 'b.desc': 'noDescription', 'b.unitPrice': 'noPrice' });
  });

  it('gives totals but no invoice while only text is missing', () => {
    expect(checkDraft(draftOf({ client: '' }))).toMatchObject({
      totals: { totalCents: 330_000 },
      invoice: undefined,
    });
  });
});
