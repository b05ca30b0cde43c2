import { parseClock } from '../clock';
import type { Span } from '../model';

const GAP = '[ \\t\\f\\u00A0]*';
const TIME = '(-?\\d{1,3}(?: ?: ?\\d{1,3}){1,3}(?:[.,] ?\\d{1,20}(?:\\.\\d{1,20})?)?)';
/** Word processors turn `-->` into a dash or an arrow. */
const ARROW = '(?:[-–—=](?: ?[-–—]){0,2} ?(?:>|&gt;)|[→⟶])';
const ARROW_TIMING = new RegExp(`^${GAP}${TIME}${GAP}${ARROW}${GAP}${TIME}(?:[ \\t\\f\\u00A0]|$)`);
/** Bare seconds need the whole arrow, since "1.5 -> 2.5" is as likely to be said. */
const SECONDS_TIMING = /^\s*(\d{1,5}[.,]\d{1,20}) ?--> ?(\d{1,5}[.,]\d{1,20})\s*$/;
/** As Whisper prints a cue, with its text on the same line. */
const BRACKETED_TIMING = new RegExp(`^${GAP}\\[${TIME}${GAP}${ARROW}${GAP}${TIME}\\](.*)`);
/** Typed by hand with a dash, or with a comma as in YouTube's SBV. Both need hours, or "9:00 - 5:00" would be one. */
const FULL_TIME = '(\\d{1,2}:\\d\\d:\\d\\d[.,]\\d{1,3})';
const BARE_TIMING = new RegExp(`^${GAP}${FULL_TIME}${GAP}[-–—,]${GAP}${FULL_TIME}${GAP}$`);

/** Reads a time as programs and chats spell it. One before zero is zero. */
export function parseTime(text: string): number | null {
  const clock = text.replaceAll(' ', '').replace(/:(\d{3})$/, '.$1');
  const [, sign, whole, fraction = '0'] = /^(-?)([\d:]+)(?:[.,](\d+)(?:\.\d+)?)?$/.exec(clock) ?? [];
  const wholeMs = whole === undefined ? null : parseClock(whole);
  if (wholeMs === null) return null;
  // A program that rounds 999.6 up without carrying writes ",1000".
  return sign ? 0 : wholeMs + (fraction === '1000' ? 1000 : Math.round(Number(`0.${fraction}`) * 1000));
}

/** Null unless both times can be read and the second is not the earlier. */
export function spanBetween(start: string, end: string): Span | null {
  const startMs = parseTime(start);
  const endMs = parseTime(end);
  return startMs !== null && endMs !== null && startMs <= endMs ? { startMs, endMs } : null;
}

const matchTiming = (line: string) =>
  ARROW_TIMING.exec(line) ??
  BRACKETED_TIMING.exec(line) ??
  BARE_TIMING.exec(line) ??
  SECONDS_TIMING.exec(line);

/** The times of an SRT or VTT cue. Settings after them are ignored. */
export function parseTimingLine(line: string): Span | null {
  const match = matchTiming(line);
  return match && spanBetween(match[1]!, match[2]!);
}

/** What follows the times, unless it is settings such as `X1:40` or `align:start`. */
export function textOnTimingLine(line: string): string {
  const rest =
    BRACKETED_TIMING.exec(line)?.[3] ?? line.slice(ARROW_TIMING.exec(line)?.[0].length ?? line.length);
  return /^\s*(?:\w+:\S|$)/.test(rest) ? '' : rest;
}

/** The line is meant to time a cue, whether or not it can be read. */
export const looksLikeTiming = (line: string): boolean =>
  /^\s*-?\d{1,3}:\d[\d:.,;]{0,30}\s*(?:[-–—]{1,3} ?>|→)/.test(line) ||
  (line.includes('-->') && /\d:\d\d[:.,]\d/.test(line)) ||
  matchTiming(line) !== null;
