import { createPronouncer } from '@/captions/alignment/spelling/pronounce';
import { sum } from '@/utils/numbers';
import type { Audio } from '../audio';
import type { RoughLine, RoughWord } from '../replies/roughWords';
import { totalLength, within } from '@/captions/spans';
import { INVENTED } from '../tuning';

/** What the audio shows of one line. Amounts are shares of the time that this speaker would take to say it. */
interface Signs {
  words: number;
  weakShare: number;
  /** The time that the aligner gave it, and the sound in that time. */
  foundTime: number;
  foundSound: number;
  /** The same for the time that Google gave it. */
  claimedTime: number;
  claimedSound: number;
}

const hasOddTime = ({ claimedTime, claimedSound }: Signs) =>
  claimedTime < INVENTED.hurried ||
  claimedTime > INVENTED.leisurely ||
  claimedSound < claimedTime * INVENTED.silent;

/** Losing a true line is worse than keeping a doubtful one, so the aligner and Google's times must both tell. */
function isInvented(line: Signs): boolean {
  const { words, weakShare, foundTime, foundSound, claimedTime, claimedSound } = line;
  // One short word, such as "a", is often squeezed and weak though it was said.
  if (words === 1) return weakShare > 0 && foundSound === 0 && claimedSound === 0;
  const hasNoRoom = claimedSound <= INVENTED.impossible || claimedSound < claimedTime * INVENTED.patchy;
  if (weakShare >= INVENTED.mostly && foundSound <= INVENTED.hurried && hasNoRoom && hasOddTime(line))
    return true;
  // Music and noise fill a pause with sound, but the aligner still finds no place for the words in it.
  return (
    words >= INVENTED.leastCrushedWords &&
    weakShare >= INVENTED.partly &&
    foundTime <= INVENTED.crushed &&
    hasOddTime(line)
  );
}

/** A short line is often weak by chance, and its words are judged one by one instead. */
/** A short line is often weak by chance, and its words are judged one by one instead. */
function isDoubtful(line: Signs): boolean {
  if (line.words < INVENTED.leastCrushedWords || line.weakShare < INVENTED.partly) return false;
  const isCrushed = line.foundSound <= INVENTED.hurried;
  return line.weakShare >= INVENTED.mostly ? isCrushed || hasOddTime(line) : isCrushed && hasOddTime(line);
}

/** The lines that the audio does not bear out, and those that it leaves in doubt. */
export function judgeLines(
  rough: readonly RoughWord[],
  aligned: readonly RoughWord[],
  { sound }: Audio,
): Record<'invented' | 'doubtful', Set<RoughLine>> {
  const pronounce = createPronouncer(aligned.map(({ text }) => text));
  const placesOf = (test: (word: RoughWord) => boolean) =>
    aligned.flatMap((word, at) => (test(word) ? at : []));
  const usualMs = (places: number[]) => sum(places.map((at) => pronounce(at).ms));
  const soundUnder = (words: RoughWord[]) => sum(words.map((word) => totalLength(within(sound, word))));
  const sure = placesOf(({ weak }) => !weak);
  const tempo = soundUnder(sure.map((at) => aligned[at]!)) / usualMs(sure) || 1;

  function signsOf(line: RoughLine): Signs {
    const places = placesOf((word) => word.line === line);
    const found = places.map((at) => aligned[at]!);
    const claimed = places.map((at) => rough[at]!);
    const neededMs = tempo * usualMs(places);
    return {
      words: places.length,
      weakShare: found.filter(({ weak }) => weak).length / places.length,
      foundTime: totalLength(found) / neededMs,
      foundSound: soundUnder(found) / neededMs,
      claimedTime: totalLength(claimed) / neededMs,
      claimedSound: soundUnder(claimed) / neededMs,
    };
  }

  const verdicts = { invented: new Set<RoughLine>(), doubtful: new Set<RoughLine>() };
  for (const line of new Set(aligned.filter(({ weak }) => weak).map((word) => word.line))) {
    const signs = signsOf(line);
    if (!line.overlaps && isInvented(signs)) verdicts.invented.add(line);
    else if (isDoubtful(signs)) verdicts.doubtful.add(line);
  }
  return verdicts;
}
