import { keptIndexes } from '../edits/diff';
import type { Word } from '../model';
import { isHesitation } from './fillers';
import { bare, type CutOffer, isBreakBefore, offerOf } from './offers';

/** A speaker who starts again does so within this many words, and this long. */
const REACH = { words: 50, ms: 30_000 };
/** The share of an attempt's words that the next one must repeat, and the fewest. */
const REPEATED = { share: 0.7, words: 3 };
/** What people say between attempts. */
const ASIDE =
  /^(?:sorry|no|wait|again|oops|ok|okay|hang|hold|on|let|me|try|say|that|සොරි|නෑ|නැහැ|ඉන්න|පොඩ්ඩක්|ආයෙත්|ආයේ|ආයෙ|අයියෝ|වැරදුණා|වැරදුනා|හරි|කියන්නම්)$/;
const FINISHED = /[^.][.!?]["'”’)]*$/;

/** Whether the words from `again` start over what began at `from`. It is sure when nothing said would be lost. */
function compare(words: readonly Word[], texts: readonly string[], from: number, again: number) {
  const said = Array.from({ length: again - from }, (_, at) => from + at).filter(
    (at) => !isHesitation(words, at),
  );
  const next = texts.slice(again, again + said.length + 2);
  const repeated = new Set(
    keptIndexes(
      said.map((at) => texts[at]!),
      next,
    ).filter((index) => index >= 0),
  );
  while (said.length && !repeated.has(said.length - 1) && ASIDE.test(texts[said.at(-1)!]!)) said.pop();

  const isFinished = said.length > 0 && FINISHED.test(words[said.at(-1)!]!.text);
  // The word at which an attempt broke off is the one that went wrong.
  const stumble = !isFinished && !repeated.has(said.length - 1) ? 1 : 0;
  const lost = said.length - repeated.size - stumble;
  const isWhole = lost === 0 && !stumble;
  const fewest = isWhole && !isFinished ? REPEATED.words - 1 : REPEATED.words;
  if (repeated.size < fewest || repeated.size < REPEATED.share * (said.length - stumble)) return null;
  // "We filmed in Kandy, we filmed in Galle" is a list, unless the speaker stopped or apologised.
  const last = words[again - 1]!;
  const gaveUp = said.at(-1) !== again - 1 || /(?:[—–…-]|\.\.\.)$/.test(last.text);
  return { sure: repeated.size >= REPEATED.words && (isWhole || gaveUp) };
}

/** Each attempt at a phrase that the speaker then started again. The last one stays. */
export function findRepeatedTakes(words: readonly Word[]): CutOffer[] {
  const texts = words.map(bare);
  const offers: CutOffer[] = [];
  for (let from = 0; from < words.length; from++) {
    if (!isBreakBefore(words, from) || isHesitation(words, from)) continue;
    const last = Math.min(words.length - 1, from + REACH.words);
    for (
      let again = from + 2;
      again <= last && words[again]!.startMs - words[from]!.startMs <= REACH.ms;
      again++
    ) {
      // The second attempt may drop an opening word, such as "so".
      const dropsOpening = !FINISHED.test(words[from]!.text) && isBreakBefore(words, again);
      const startsAlike = texts[again] === texts[from] || (dropsOpening && texts[again] === texts[from + 1]);
      const found = startsAlike && compare(words, texts, from, again);
      if (!found) continue;
      offers.push(offerOf(words, from, again, { reason: 'retake', ...found }));
      from = again - 1;
      break;
    }
  }
  return offers;
}
