import { splitUnits } from '@/captions/units';
import { hasWords } from '../assets/checkText';

/**
 * About four minutes of speech. It is well inside a request's 8,192 tokens, in Sinhala too, and brings the
 * longest text in at about seven of a free key's ten daily requests.
 */
export const PIECE_CHARACTERS = 3000;

/** Places to cut, best first: a sentence's or line's end, a clause's end, any space. */
const BREAKS = [/[.!?…෴।]["'”’)]*\s|\n/g, /[,;:—]\s/g, /\s/g];
/** A full stop after one of these, or after an initial, ends no sentence. */
const ABBREVIATION = /(^|[\s.])(Mr|Mrs|Ms|Dr|Prof|Rev|Rs|No|St|vs|රු|පෙ|[A-Zපව])$/;

function cutPoint(text: string, limit: number): number {
  const head = text.slice(0, limit + 1);
  const isAbbreviation = (at: number) =>
    head[at] === '.' && ABBREVIATION.test(head.slice(Math.max(0, at - 6), at));
  for (const pattern of BREAKS) {
    // An early break would spend a request on a scrap.
    const found = [...head.matchAll(pattern)].filter(
      ({ index }) => index >= limit / 2 && !isAbbreviation(index),
    );
    const last = found[found.length - 1];
    if (last) return last.index + last[0].length;
  }
  return splitUnits(head).slice(0, -1).join('').length || limit;
}

/** As few pieces as the limit allows, each ending with a sentence where it can. */
export function splitText(text: string, limit = PIECE_CHARACTERS): string[] {
  const pieces: string[] = [];
  for (let rest = text.trim(); rest;) {
    const at = rest.length > limit ? cutPoint(rest, limit) : rest.length;
    pieces.push(rest.slice(0, at).trim());
    rest = rest.slice(at).trim();
  }
  return pieces.filter(hasWords);
}
