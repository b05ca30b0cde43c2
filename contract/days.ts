export const DAY_MS = 24 * 60 * 60_000;
export const DEFAULT_TIME_ZONE = 'Asia/Colombo';

/** Making a format costs a hundred times as much as using one. */
const formats = new Map<string, Intl.DateTimeFormat>();

const formatFor = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}

/** The calendar date, as `YYYY-MM-DD`, that a moment falls on in a time zone. */
export function dayIn(timeZone: string, atMs: number): string {
  const key = timeZone.toLowerCase();
  if (!formats.has(key)) formats.set(key, formatFor(timeZone));
  const [month, day, year] = formats.get(key)!.format(atMs).split('/');
  return `${year}-${month}-${day}`;
}

/** The same day of a later month, or that month's last day where it is shorter. */
export function addMonths(date: Date, months: number): Date {
  const later = new Date(date);
  later.setUTCMonth(date.getUTCMonth() + months);
  if (later.getUTCDate() !== date.getUTCDate()) later.setUTCDate(0);
  return later;
}
