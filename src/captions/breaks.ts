import type { Word } from './model';
import { MAX_GAP_MS } from './timing';

const SENTENCE_END = /[.!?…෴]["'”’)\]]*$/;
const CLAUSE_END = /[,;:–—]["'”’)\]]*$/;
const ABBREVIATION = /^(?:mr|mrs|ms|dr|prof|rev|st|rs|රු)\.$/i;

/** English words that lead into the next one. */
const LEADS = /^(?:a|an|the|to|of|in|on|at|for|with|from|by|my|your|our|their|his|i|and|මේ|ඒ|අර|රුපියල්)$/i;

/** Sinhala particles and postpositions, which belong to the word before: "phone එක". */
const FOLLOWS =
  /^(?:එක(?:ක්|ට|කට|ෙන්|ත්|ම|්ක)?|එකේ|වල(?:ට|ින්)?|ට|ද|ම|ය|යි|ගේ|නම්|නේ|නෙ|තමයි|කියලා|කියල|වගේ|ගැන|නිසා|සඳහා|සමඟ|සමග|විසින්|ලෙස|බව|වෙත|තුළ)[.,!?]*$/;

export const endsSentence = ({ text }: Pick<Word, 'text'>): boolean =>
  SENTENCE_END.test(text) && !ABBREVIATION.test(text);

/** How much it hurts to break between two words: 0 after a sentence, 1 in mid-phrase, 2 inside a pair. */
export function breakCost(before: Word, after: Word): number {
  if (ABBREVIATION.test(before.text)) return 2;
  if (before.breakAfter || SENTENCE_END.test(before.text)) return 0;
  const pause = Math.min(1, (after.startMs - before.endMs) / MAX_GAP_MS);
  const inText = CLAUSE_END.test(before.text)
    ? 0.3
    : LEADS.test(before.text) || FOLLOWS.test(after.text)
      ? 2
      : 1;
  return inText * (1 - 0.9 * pause);
}

/**
 * Cuts `count` items into the cheapest pieces. `offer` names each piece that may start at an index, by
 * where it ends and what it costs; it must offer at least one. Gives each piece's start and end.
 */
export function cheapestCuts(
  count: number,
  offer: (from: number, piece: (to: number, cost: number) => void) => void,
): [from: number, to: number][] {
  const costs = new Float64Array(count + 1).fill(Infinity);
  const ends = new Int32Array(count);
  costs[count] = 0;
  for (let from = count - 1; from >= 0; from--) {
    offer(from, (to, cost) => {
      if (cost + costs[to]! >= costs[from]!) return;
      costs[from] = cost + costs[to]!;
      ends[from] = to;
    });
  }
  const pieces: [number, number][] = [];
  for (let from = 0; from < count; from = ends[from]!) pieces.push([from, ends[from]!]);
  return pieces;
}
