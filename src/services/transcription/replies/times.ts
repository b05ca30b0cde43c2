import type { TimedWord } from '@/captions/model';
import { sum } from '@/utils/numbers';
import type { Line } from './reply';
import { REPLIES } from '../tuning';

/** The two notations that look alike: `00:01:23` and `83200` each have two readings. */
interface Notation {
  thirdField: 'seconds' | 'hundredths';
  bareUnitMs: number;
}

const NOTATIONS: Notation[] = [
  { thirdField: 'seconds', bareUnitMs: 1000 },
  { thirdField: 'hundredths', bareUnitMs: 1 },
];

const UNITS = /^(?:(\d+)m(?!s))?(?:([\d.]+)s)?(?:(\d+)ms)?$/;

/** NaN for what is not a time. */
function readTime(written: string, { thirdField, bareUnitMs }: Notation): number {
  const text = written.replace(/[\s[\]]/g, '').replace(',', '.');
  if (!text) return NaN;
  const units = UNITS.exec(text);
  if (units) return Number(units[1] ?? 0) * 60_000 + Number(units[2] ?? 0) * 1000 + Number(units[3] ?? 0);
  const fields = text.split(':');
  if (fields.length === 1) return Number(text) * bareUnitMs;
  const last = fields[fields.length - 1]!;
  const endsInFraction =
    fields.length === 4 ||
    (fields.length === 3 && /^\d+$/.test(last) && (last.length === 3 || thirdField === 'hundredths'));
  const fraction = endsInFraction ? Number(`0.${fields.pop()}`) : 0;
  return (fields.reduce((total, field) => total * 60 + Number(field), 0) + fraction) * 1000;
}

const known = (times: number[]) => times.filter((time) => time >= 0 && Number.isFinite(time));

/** Reads the lines' times in the notation that best fits the audio. A time that can't be read is NaN. */
export function readTimes(lines: readonly Line[], durationMs: number): TimedWord[] {
  const readings = NOTATIONS.map((notation) => {
    const phrases = lines.map(({ text, start, end }) => ({
      text,
      startMs: readTime(start, notation),
      endMs: readTime(end, notation),
    }));
    const ends = known(phrases.map(({ endMs }) => endMs)).sort((a, b) => a - b);
    const lateMs = ends[Math.floor(ends.length * 0.9)] ?? 0;
    return { phrases, misfit: Math.abs(Math.log((lateMs + 1) / durationMs)) };
  });
  // The first notation is the one asked for, so the other must fit far better.
  return readings[1]!.misfit < readings[0]!.misfit - 1 ? readings[1]!.phrases : readings[0]!.phrases;
}

/** The indexes of the longest run of starts, not necessarily adjacent, that goes forwards. */
function inOrder(phrases: readonly TimedWord[]): number[] {
  const tails: number[] = [];
  const previous: (number | undefined)[] = [];
  phrases.forEach(({ startMs }, index) => {
    if (!known([startMs]).length) return;
    let length = tails.length;
    while (length > 0 && phrases[tails[length - 1]!]!.startMs >= startMs) length--;
    if (phrases[tails[length] ?? -1]?.startMs === startMs) return;
    previous[index] = tails[length - 1];
    tails[length] = index;
  });
  const run: number[] = [];
  for (let index = tails[tails.length - 1]; index !== undefined; index = previous[index]) run.push(index);
  return run.reverse();
}

/** Gives phrases the span between them, each by the length of its text. */
function share(phrases: readonly TimedWord[], fromMs: number, toMs: number): TimedWord[] {
  const msPerLetter = (toMs - fromMs) / sum(phrases.map(({ text }) => text.length + 1));
  let atMs = fromMs;
  return phrases.map(({ text }) => ({
    text,
    startMs: atMs,
    endMs: (atMs += (text.length + 1) * msPerLetter),
  }));
}

/** Moves times that begin after the audio ends, and shrinks times that run past it. */
function intoRange(phrases: TimedWord[], durationMs: number): TimedWord[] {
  const firstMs = phrases[0]!.startMs;
  const offsetMs = firstMs >= durationMs ? firstMs : 0;
  // A last line that lies wholly past the end may be invented, so it alone shrinks nothing.
  const [before, last = before!] = phrases.slice(-2);
  const lastMs = (last.startMs - offsetMs >= durationMs ? before! : last).endMs - offsetMs;
  const scale = lastMs > durationMs + REPLIES.overshootMs ? durationMs / lastMs : 1;
  const move = (timeMs: number) => Math.round(Math.min(durationMs, (timeMs - offsetMs) * scale));
  return phrases.map(({ text, startMs, endMs }) => ({ text, startMs: move(startMs), endMs: move(endMs) }));
}

/** A few last times that leap past the end are slips. Rescaling for them would spoil all the others. */
function withoutLeap(anchors: number[], phrases: readonly TimedWord[], durationMs: number): number[] {
  const beyond = anchors.findIndex((index) => phrases[index]!.startMs > durationMs * 1.5);
  return beyond > 0 ? anchors.slice(0, beyond) : anchors;
}

/**
 * Makes times run forwards and lie inside the audio, keeping the text in its order. The largest set of times that
 * agree with each other stays, and the other phrases are fitted between them.
 */
export function repairTimes(phrases: readonly TimedWord[], durationMs: number): TimedWord[] {
  if (!phrases.length) return [];
  const ordered = withoutLeap(inOrder(phrases), phrases, durationMs);
  // A time that follows a bad one may be in order only by chance.
  const anchors = ordered.filter((index, n) => n === 0 || ordered[n - 1] === index - 1);
  if (!anchors.length) return intoRange(share(phrases, 0, durationMs), durationMs);

  const firstMs = phrases[anchors[0]!]!.startMs;
  const repaired = share(phrases.slice(0, anchors[0]), firstMs < durationMs ? 0 : firstMs, firstMs);
  anchors.forEach((index, n) => {
    const phrase = phrases[index]!;
    const nextMs = phrases[anchors[n + 1] ?? -1]?.startMs;
    const untilMs = nextMs ?? Math.max(durationMs, phrase.startMs + 1000);
    const strays = phrases.slice(index + 1, anchors[n + 1]);
    const endIsGood =
      phrase.endMs > phrase.startMs && phrase.endMs < phrase.startMs + durationMs + REPLIES.overshootMs;
    if (strays.length || !endIsGood) repaired.push(...share([phrase, ...strays], phrase.startMs, untilMs));
    else repaired.push({ ...phrase, endMs: Math.min(phrase.endMs, nextMs ?? Infinity) });
  });
  return intoRange(repaired, durationMs);
}
