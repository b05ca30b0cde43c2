import { AppError } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { newId } from '../ids';
import { type Captions, firstEndingAfter, type Span } from '../model';
import { gapsIn, holds, overlaps } from '../spans';
import { lengthOf } from '../timing';
import type { Cut } from './schema';
import { keptRanges, outputLength } from './timeMap';

/** An output any shorter holds too few frames to play. */
export const SHORTEST_OUTPUT_MS = 200;

const SLIVER_MS = 100;

export type NewCut = Omit<Cut, 'id'>;

export const isTrim = ({ reason }: NewCut): boolean => reason === 'trimStart' || reason === 'trimEnd';

function withCuts(captions: Captions, cuts: Cut[]): Captions {
  const { cuts: _, ...uncut } = captions;
  return cuts.length ? { ...uncut, cuts: [...cuts].sort((a, b) => a.startMs - b.startMs) } : uncut;
}

/** Widens new cuts over what would show for a frame or two between cuts, where that holds no word. */
function overSlivers({ cuts = [], segments }: Captions, added: Cut[], durationMs: number): Cut[] {
  const holdsWord = (span: Span) =>
    segments[firstEndingAfter(segments, span.startMs)]?.words.some((word) => holds(span, word));
  const slivers = keptRanges([...cuts, ...added], durationMs).filter(
    (range) =>
      range.startMs > 0 && range.endMs < durationMs && lengthOf(range) < SLIVER_MS && !holdsWord(range),
  );
  return added.map((cut) =>
    isTrim(cut)
      ? cut
      : {
          ...cut,
          startMs: slivers.find(({ endMs }) => endMs === cut.startMs)?.startMs ?? cut.startMs,
          endMs: slivers.find(({ startMs }) => startMs === cut.endMs)?.endMs ?? cut.endMs,
        },
  );
}

/** Throws when nothing would be left. */
export function addCuts(captions: Captions, wanted: readonly NewCut[], durationMs: number): Captions {
  const inSource = (ms: number) => clamp(Math.round(ms), 0, durationMs);
  const added = wanted
    .map(({ startMs, endMs, reason }) => ({
      id: newId(),
      reason,
      startMs: inSource(startMs),
      endMs: inSource(endMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
  if (!added.length) return captions;
  const changed = withCuts(captions, [...(captions.cuts ?? []), ...overSlivers(captions, added, durationMs)]);
  if (outputLength(keptRanges(changed.cuts, durationMs)) < SHORTEST_OUTPUT_MS)
    throw new AppError('cuts.errors.everything');
  return changed;
}

/** Takes back the cuts that `which` picks. */
export function restoreCuts(captions: Captions, which: (cut: Cut) => boolean): Captions {
  const cuts = captions.cuts ?? [];
  const left = cuts.filter((cut) => !which(cut));
  return left.length === cuts.length ? captions : withCuts(captions, left);
}

/** Brings one stretch back, and leaves the rest of the cuts that it lies in. */
export function restoreSpan(
  captions: Captions,
  span: Span,
  which: (cut: Cut) => boolean = () => true,
): Captions {
  const touches = (cut: Cut) => overlaps(cut, span) && which(cut);
  if (!captions.cuts?.some(touches)) return captions;
  const cuts = captions.cuts.flatMap((cut) => {
    if (!touches(cut)) return cut;
    return gapsIn([span], cut).map((part): Cut => {
      const isLoose =
        (cut.reason === 'trimStart' && part.startMs > cut.startMs) ||
        (cut.reason === 'trimEnd' && part.endMs < cut.endMs);
      return { ...part, id: newId(), reason: isLoose ? 'words' : cut.reason };
    });
  });
  return withCuts(captions, cuts);
}

/** Where the trim handles stand. */
export const trimOf = ({ cuts }: Pick<Captions, 'cuts'>, durationMs: number): Span => ({
  startMs: cuts?.find(({ reason }) => reason === 'trimStart')?.endMs ?? 0,
  endMs: cuts?.find(({ reason }) => reason === 'trimEnd')?.startMs ?? durationMs,
});

/** Moves the trim handles. Throws when nothing would be left. */
export function setTrim(captions: Captions, { startMs, endMs }: Span, durationMs: number): Captions {
  const held = trimOf(captions, durationMs);
  if (held.startMs === startMs && held.endMs === endMs) return captions;
  const untrimmed = restoreCuts(captions, isTrim);
  const ends: NewCut[] = [
    { reason: 'trimStart', startMs: 0, endMs: startMs },
    { reason: 'trimEnd', startMs: endMs, endMs: durationMs },
  ];
  return addCuts(untrimmed, ends, durationMs);
}

/** Cuts all but these stretches. Throws when nothing would be left. */
export function keepOnly(captions: Captions, spans: readonly Span[], durationMs: number): Captions {
  const cuts = gapsIn(spans, { startMs: 0, endMs: durationMs }).map((span): NewCut => ({
    ...span,
    reason: span.startMs === 0 ? 'trimStart' : span.endMs === durationMs ? 'trimEnd' : 'words',
  }));
  return addCuts(captions, cuts, durationMs);
}
