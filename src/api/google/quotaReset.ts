const HOUR_MS = 3_600_000;

/** The next midnight in California, when Google's daily quotas start again. */
export function nextQuotaReset(nowMs: number): number {
  const pacific = new Intl.DateTimeFormat('en-US', { timeZone: 'America/Los_Angeles', day: 'numeric' });
  const today = pacific.format(nowMs);
  let hourMs = (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  while (pacific.format(hourMs) === today) hourMs += HOUR_MS;
  return hourMs;
}
