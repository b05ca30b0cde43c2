import type { TimedWord } from '@/captions/model';
import { splitWords } from '@/captions/units';
import { REPLIES } from '../tuning';

export const plain = (word: string): string => word.toLowerCase().replace(/[.,!?;:"“”…]/g, '');

interface Token {
  text: string;
  key: string;
  phrase: number;
}

/** Where the words from `from` on repeat a unit: the unit's length, and where the repeats end. */
function repeatAt(tokens: readonly Token[], from: number): { unit: number; to: number } | undefined {
  for (let unit = 1; unit <= REPLIES.longestUnit; unit++) {
    let to = from + unit;
    while (to < tokens.length && tokens[to]!.key === tokens[to - unit]!.key) to++;
    if (
      to - from >=
      Math.max(REPLIES.leastWords, unit * (unit < REPLIES.passageWords ? REPLIES.leastRepeats : 2))
    )
      return { unit, to };
  }
  return undefined;
}

/**
 * Cuts each loop down to its first round, and drops a line that is given twice with one time. A repeat is a loop
 * when it could not have been spoken: it is too fast, or it ran until the reply was cut off.
 */
export function withoutLoops(
  lines: readonly TimedWord[],
  durationMs: number,
  cutShort: boolean,
): TimedWord[] {
  const phrases = lines.filter(
    ({ text, startMs }, i) => text !== lines[i - 1]?.text || startMs !== lines[i - 1]?.startMs,
  );
  const tokens = phrases.flatMap(({ text }, phrase) =>
    splitWords(text).map((word) => ({ text: word, key: plain(word), phrase })),
  );
  const kept = phrases.map((): string[] => []);
  for (let from = 0; from < tokens.length;) {
    const { unit, to } = repeatAt(tokens, from) ?? { unit: 1, to: from + 1 };
    const claimedMs = phrases[tokens[to - 1]!.phrase]!.endMs - phrases[tokens[from]!.phrase]!.startMs;
    const spokenMs = Number.isNaN(claimedMs) ? durationMs : Math.min(claimedMs, durationMs);
    const isLoop =
      (cutShort && to === tokens.length) ||
      claimedMs > durationMs * 1.5 ||
      to - from > (spokenMs / 1000) * REPLIES.fastestWordsPerSecond;
    for (const { text, phrase } of tokens.slice(from, isLoop ? from + unit : to)) kept[phrase]!.push(text);
    from = to;
  }
  return phrases.map((phrase, i) => ({ ...phrase, text: kept[i]!.join(' ') })).filter(({ text }) => text);
}
