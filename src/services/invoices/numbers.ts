export const defaultNumber = (sequence: number): string => `INV-${String(sequence).padStart(4, '0')}`;

const isYear = (digits: string) => /^20\d\d$/.test(digits);

/** The figures that count invoices: the last ones, unless those are a year, as in 014/2027. */
function counterIn(number: string) {
  const runs = [...number.matchAll(/\d+/g)].reverse();
  return runs.find(([digits]) => !isYear(digits)) ?? runs[0];
}

export const sequenceOf = (number: string): number => Number(counterIn(number)?.[0].slice(-9) ?? 0);

function following(number: string): string {
  const { 0: digits, index } = counterIn(number)!;
  const next = String(BigInt(digits) + 1n).padStart(digits.length, '0');
  return number.slice(0, index) + next + number.slice(index + digits.length);
}

export const isSameNumber = (a: string, b: string): boolean =>
  a.trim().toLowerCase() === b.trim().toLowerCase();

/** Counts on in the user's own style, past any number that is in use. */
export function nextNumber(previous: string, sequence: number, used: readonly string[]): string {
  let number = counterIn(previous) ? following(previous.trim()) : defaultNumber(sequence);
  while (used.some((each) => isSameNumber(each, number))) number = following(number);
  return number;
}
