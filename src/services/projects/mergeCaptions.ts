import { isTrim, restoreCuts } from '@/captions/cuts/edits';
import type { Cut } from '@/captions/cuts/schema';
import type { Captions, Segment } from '@/captions/model';
import { byStart } from '@/captions/spans';
import { merge, type Merged } from '../storage/merge';

/** Whether a span made of two edits still runs forwards, and a caption's words follow each other inside it. */
function isInOrder({ startMs, endMs, words }: Partial<Segment>): boolean {
  if (!words) return !(startMs! >= endMs!);
  const times = [startMs!, ...words.flatMap((word) => [word.startMs, word.endMs]), endMs!];
  return words.length > 0 && times.every((time, index) => index === 0 || time >= times[index - 1]!);
}

/** Two tabs may each have moved one trim handle, or set one stretch's crop. `mine` then stays. */
function withoutRivals(merged: Captions, mine: Captions): Captions {
  const isRival = ({ id, reason }: Cut) => mine.cuts?.some((own) => own.reason === reason && own.id !== id);
  const hasTwin = (cut: Cut) => merged.cuts!.some((other) => other !== cut && other.reason === cut.reason);
  const trimmed = restoreCuts(merged, (cut) => isTrim(cut) && hasTwin(cut) && Boolean(isRival(cut)));
  const { shape } = trimmed;
  const overlaps = shape?.reframes?.some((each, at, all) => each.startMs < (all[at - 1]?.endMs ?? 0));
  return shape && overlaps ? { ...trimmed, shape: { ...shape, reframes: mine.shape?.reframes } } : trimmed;
}

/** A word that one tab regrouped and the other retimed is in two captions. It stays in the first. */
function eachWordOnce(segments: readonly Segment[]): Segment[] {
  const seen = new Set<string>();
  return segments.flatMap((segment) => {
    const words = segment.words.filter(({ id }) => !seen.has(id) && seen.add(id));
    if (words.length === segment.words.length) return segment;
    return words.length > 0 ? { ...segment, words } : [];
  });
}

/** As `merge`, and the captions never overlap: two that do give up their margins, or else `mine` stays. */
export function mergeCaptions(base: Captions, mine: Captions, theirs: Captions): Merged<Captions> {
  const merged = merge(base, mine, theirs, isInOrder);
  if (merged.value === mine || mine === base) return merged;
  const own = new Set(mine.segments);
  const segments: Segment[] = [];
  let { conflict } = merged;

  function add(segment: Segment): void {
    const last = segments.at(-1);
    if (!last || last.endMs <= segment.startMs) return void segments.push(segment);
    const [spokenUntilMs, spokenFromMs] = [last.words.at(-1)!.endMs, segment.words[0]!.startMs];
    if (spokenUntilMs <= spokenFromMs) {
      const atMs = Math.max(spokenUntilMs, segment.startMs);
      return void segments.splice(-1, 1, { ...last, endMs: atMs }, { ...segment, startMs: atMs });
    }
    conflict = true;
    if (own.has(last) && !own.has(segment)) return;
    segments.pop();
    add(segment);
  }

  [...merged.value.segments].sort(byStart).forEach(add);
  return { value: { ...withoutRivals(merged.value, mine), segments: eachWordOnce(segments) }, conflict };
}
