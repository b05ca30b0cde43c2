import fc from 'fast-check';
import { AppError } from '@/utils/errors';
import { readPrice, readQuantity, readTaxPct } from './amounts';
import { CURRENCIES, INVOICE_LIMITS } from './model';
import { formatCents } from './money';

const outcome = (reading) => (reading instanceof AppError ? reading.code.split('.').at(-1) : reading);
const price = (text, currency = 'LKR') => outcome(readPrice(text, currency));
const cases = (table) => table.flatMap(([expected, ...texts]) => texts.map((text) => [text, expected]));

describe('a price', () => {
  it.each(
    cases([
      [
        150_000,
        '1500',
        '1500.',
        '1,500',
        '1,500.00',
        ' 1500.0\n',
        'Rs. 1500',
        'rs1500',
        'Rs.1,500.00',
        '₨ 1500',
      ],
      [150_000, 'රු. 1500/=', 'රුපියල් 1500', '1500/-', '1500 /=', 'LKR\u00A01,500', '1500 LKR', '1500 Rs.'],
      [150_000, '１５００', '\u200E1500'],
      [15_000_000, '1,50,000', '150,000'],
      [5000, 'Rs.50'],
      [50, '.5', '0.50'],
      [29, '0.29'],
      [0, '0'],
      ['noPrice', '', '  '],
      ['negative', '-5', 'Rs. -5', '-Rs. 5', '−5', '5-', '(1,500.00)'],
      ['ambiguous', '1.500', '1,50', '1.500,00', '15,00', '0,500', '1,5000', '1 500', '1.2.3', '1500/50'],
      ['decimals', '0.125', '1500.005'],
      ['otherCurrency', '$20', '20 USD', 'Rs. 20 EUR'],
      ['notNumber', 'Rs.', 'Rs .50', '.', 'free', '1e3', '0x10', '15k', '1½', '10²', '5-10', '9'.repeat(1e6)],
      ['tooLarge', '10000000000', '9'.repeat(50)],
    ]).map(([text, expected]) => [text.slice(0, 20), expected, text]),
  )('%j is %s', (_, expected, text) => expect(price(text)).toBe(expected));

  it("takes its own currency's sign", () => {
    expect([price('$20.50', 'USD'), price('20€', 'EUR'), price('Rs. 20', 'USD')]).toEqual([
      2050,
      2000,
      'otherCurrency',
    ]);
  });

  it('reads back every amount, however it is dressed', () => {
    const dressed = fc.tuple(
      fc.integer({ min: 0, max: INVOICE_LIMITS.cents }),
      fc.constantFrom('', 'Rs. ', 'Rs.', 'රු. ', 'LKR '),
      fc.constantFrom('en-US', 'en-IN', undefined),
      fc.constantFrom('', '/=', '/-', ' LKR'),
    );
    fc.assert(
      fc.property(dressed, ([cents, before, locale, after]) => {
        const figures = locale ? (cents / 100).toLocaleString(locale) : formatCents(cents);
        expect(price(before + figures + after)).toBe(cents);
      }),
      { numRuns: 2000 },
    );
  });

  it('is refused, or is whole cents made of exactly the typed digits', () => {
    const nearly = fc.string({ unit: fc.constantFrom(...'001259,,.. /=-()$e½²', 'Rs', 'රු'), maxLength: 10 });
    const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(
        fc.oneof(nearly, nearly, fc.string({ unit: 'binary' })),
        fc.constantFrom(...CURRENCIES),
        (text, currency) => {
          const cents = readPrice(text, currency);
          if (cents instanceof AppError) return;
          expect(Number.isSafeInteger(cents) && cents >= 0).toBe(true);
          expect(significant(String(cents))).toBe(significant(text.normalize('NFKC')));
          expect(text).not.toMatch(/[(e½²]|(?<!\/)-/);
        },
      ),
      { numRuns: 20_000 },
    );
  });
});

it.each(
  cases([
    [1.5, '1.5', '1.500'],
    [1500, '1,500'],
    [0.001, '.001'],
    ['noQuantity', '0', '0.000', ''],
    ['negative', '-1'],
    ['ambiguous', '1,5', '1/2'],
    ['decimals', '0.0001'],
    ['notNumber', 'two', 'Rs. 2'],
    ['tooLarge', '1000001'],
  ]),
)('the quantity %j is %s', (text, expected) => expect(outcome(readQuantity(text))).toBe(expected));

it.each(
  cases([
    [0, '', '0'],
    [2.5, '2.5', '2.5%', '2.5 %'],
    [100, '100'],
    ['tooLarge', '100.001'],
    ['negative', '-10'],
    ['ambiguous', '2,5'],
    ['notNumber', '%'],
  ]),
)('the tax rate %j is %s', (text, expected) => expect(outcome(readTaxPct(text))).toBe(expected));
