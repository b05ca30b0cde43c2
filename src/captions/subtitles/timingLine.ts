import { parseClock } from '../clock';
import type { Span } from '../model';

const GAP = '[ \\t\\f\\u00A0]*';
const TIME = '(\\d{1,3}:[\\d:.,]{2,12})';
/** Word processors turn `-->` into a dash or an arrow. */
const ARROW = '(?:[-–—]{1,3}>|→)';
const TIMING = new RegExp(`^${GAP}${TIME}${GAP}${ARROW}${GAP}${TIME}(?:[ \\t\\f\\u00A0]|$)`);

/** Null unless both times can be read and the second is later. */
export function spanBetween(start: string, end: string): Span | null {
  const startMs = parseClock(start);
  const endMs = parseClock(end);
  return startMs !== null && endMs !== null && startMs < endMs ? { startMs, endMs } : null;
}

/** The times of an SRT or VTT cue. Settings after them are ignored. */
export function parseTimingLine(line: string): Span | null {
  const match = TIMING.exec(line);
  return match && spanBetween(match[1]!, match[2]!);
}

/** The line is meant to time a cue, whether or not it can be read. */
export const looksLikeTiming = (line: string): boolean =>
  /^\s*-?\d{1,3}:\d[\d:.,]{0,12}\s*(?:[-–—]{1,3} ?>|→)/.test(line) ||
  (line.includes('-->') && /\d:\d\d[:.,]\d/.test(line));
