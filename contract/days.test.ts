import { addMonths, dayIn } from './days';

it.each([
  ['Asia/Colombo', '2026-12-31T18:29:59Z', '2026-12-31'],
  ['Asia/Colombo', '2026-12-31T18:30:00Z', '2027-01-01'],
  ['America/Toronto', '2027-01-02T04:30:00Z', '2027-01-01'],
  ['America/Toronto', '2027-07-02T04:30:00Z', '2027-07-02'],
])('in %s, %s falls on %s', (zone, moment, day) => {
  expect(dayIn(zone, Date.parse(moment))).toBe(day);
});

it.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-12-15', 1, '2028-01-15'],
])('%s plus %i months is %s', (from, months, to) => {
  expect(addMonths(new Date(from), months)).toEqual(new Date(to));
});
