import type { FontScript, SpareKind } from '@/captions/styles/fonts';

export interface Run {
  kind: FontScript | SpareKind;
  text: string;
}

// ©, ® and ™ are emoji only when a variation selector asks for it.
const PICTOGRAPH =
  '(?![©®™](?!\\uFE0F))\\p{Extended_Pictographic}|\\p{Regional_Indicator}|[\\d#*]\\uFE0F?\\u20E3';
const EMOJI = `(?:(?:${PICTOGRAPH})(?:\\u200D|\\uFE0F|\\p{Emoji_Modifier}|[\\u{E0020}-\\u{E007F}])*)+`;
const SINHALA = '[\\u0D80-\\u0DFF][\\u0D80-\\u0DFF\\u200C\\u200D]*';
const TAMIL = '[\\u0B80-\\u0BFF][\\u0B80-\\u0BFF\\u200C\\u200D]*';
const SPARE_SIGNS = [
  ['emoji', new RegExp(PICTOGRAPH, 'u')],
  ['tamil', new RegExp(TAMIL, 'u')],
] as const;
const SPECIAL_RUN = new RegExp(`(${EMOJI})|(${TAMIL})|${SINHALA}`, 'gu');

export const spareKindsIn = (text: string): SpareKind[] =>
  SPARE_SIGNS.filter(([, sign]) => sign.test(text)).map(([kind]) => kind);

/** Cuts text where its font changes. A joiner stays with the letters or emoji that it joins. */
export function splitRuns(text: string): Run[] {
  const runs: Run[] = [];
  let done = 0;
  for (const match of text.matchAll(SPECIAL_RUN)) {
    if (match.index > done) runs.push({ kind: 'latin', text: text.slice(done, match.index) });
    runs.push({ kind: match[1] ? 'emoji' : match[2] ? 'tamil' : 'sinhala', text: match[0] });
    done = match.index + match[0].length;
  }
  if (done < text.length) runs.push({ kind: 'latin', text: text.slice(done) });
  return runs;
}
