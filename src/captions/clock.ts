const two = (value: number) => String(value).padStart(2, '0');

/** Hours, and the two- and three-digit fields that follow them on a clock. */
export const clockFields = (timeMs: number) => ({
  hours: Math.floor(timeMs / 3_600_000),
  minutes: two(Math.floor(timeMs / 60_000) % 60),
  seconds: two(Math.floor(timeMs / 1000) % 60),
  millis: String(timeMs % 1000).padStart(3, '0'),
});

/** `1:02.500`: minutes, seconds and milliseconds. */
export function formatClock(timeMs: number): string {
  const { seconds, millis } = clockFields(timeMs);
  return `${Math.floor(timeMs / 60_000)}:${seconds}.${millis}`;
}

const CLOCK = /^(?:(?:(\d{1,3}):)?(\d{1,3}):)?(\d{1,5})(?:[.,](\d{1,3}))?$/;

/** Reads `62.5`, `1:02.5` or `00:01:02,500`. Null for anything else. */
export function parseClock(text: string): number | null {
  const match = CLOCK.exec(text.trim());
  if (!match) return null;
  const [, hours, minutes, seconds, fraction = ''] = match;
  if ((minutes && Number(seconds) > 59) || (hours && Number(minutes) > 59)) return null;
  const whole = (Number(hours ?? 0) * 60 + Number(minutes ?? 0)) * 60 + Number(seconds);
  return whole * 1000 + Number(fraction.padEnd(3, '0'));
}
