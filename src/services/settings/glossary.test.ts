import { withTerms } from './glossary';

it('splits at commas and lines, and keeps Sinhala joiners', () => {
  expect(withTerms(['Kandy'], ' ශ්‍රී  ලංකා,,\nGalle Face ')).toEqual(['Kandy', 'ශ්\u200dරී ලංකා', 'Galle Face']);
});

it('respells a term in place', () => {
  expect(withTerms(['youtube', 'Kandy'], 'YouTube')).toEqual(['YouTube', 'Kandy']);
});

it('refuses a long term, and one term too many', () => {
  expect(() => withTerms([], 'a'.repeat(61))).toThrow('account.glossary.tooLong');
  const full = Array.from({ length: 100 }, (_, i) => `term ${i}`);
  expect(withTerms(full, 'term 1')).toHaveLength(100);
  expect(() => withTerms(full, 'another')).toThrow('account.glossary.full');
});
