import type { Take } from '@/captions/alignment';
import { type CutOffer, offerOf } from '@/captions/cuts';
import type { Span } from '@/captions/model';
import { totalLength, within } from '@/captions/spans';
import { lengthOf } from '@/captions/timing';
import { i18n } from '@/i18n/i18n';

/** A shorter wait at either end of a take is not worth a cut. */
const LEAST_DEAD_MS = 700;
/** More talk than this between two readings may be meant for the viewer, and is not just "sorry, again". */
const LONGEST_REMARK_MS = 2500;

/** The wait before the first thing that is said and after the last. Talk outside the script there starts out unticked. */
function deadEnds({ words, unscripted }: Take, durationMs: number): CutOffer[] {
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last) return [];
  const said = {
    startMs: Math.min(first.startMs, unscripted[0]?.startMs ?? Infinity),
    endMs: Math.max(last.endMs, unscripted.at(-1)?.endMs ?? 0),
  };
  const offer = (startMs: number, endMs: number, fields: Omit<CutOffer, keyof Span>) => ({
    startMs,
    endMs,
    ...fields,
  });
  const talk = { reason: 'words', sure: false, text: i18n.t('scripts.take.offScript') } as const;
  return [
    offer(0, said.startMs, { reason: 'trimStart', sure: true, text: i18n.t('scripts.take.deadStart') }),
    offer(said.startMs, first.startMs, { ...talk, after: first.text }),
    offer(last.endMs, said.endMs, { ...talk, before: last.text }),
    offer(said.endMs, durationMs, { reason: 'trimEnd', sure: true, text: i18n.t('scripts.take.deadEnd') }),
  ].filter((each) => lengthOf(each) >= LEAST_DEAD_MS);
}

/** What could go from a take, in order. An attempt goes with all up to the reading that replaces it. */
export function offersFor(take: Take, durationMs: number): CutOffer[] {
  const { words, attempts, unscripted } = take;
  const retakes = attempts.map(({ from, to, sure }) => {
    const offer = offerOf(words, from, to, { reason: 'retake', sure });
    const whole = { ...offer, endMs: words[to]?.startMs ?? offer.endMs };
    return { ...whole, sure: sure && totalLength(within(unscripted, whole)) <= LONGEST_REMARK_MS };
  });
  return [...retakes, ...deadEnds(take, durationMs)].sort((a, b) => a.startMs - b.startMs);
}
