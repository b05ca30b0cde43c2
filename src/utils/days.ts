/** The local calendar day of a moment, as YYYY-MM-DD. */
export const dayOf = (date: Date): string =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

/** Local noon of a YYYY-MM-DD day, or null when there is no such day. */
export function noonOf(day: string): Date | null {
  const date = new Date(`${day}T12:00:00`);
  return /^\d{4}-\d\d-\d\d$/.test(day) && dayOf(date) === day ? date : null;
}
