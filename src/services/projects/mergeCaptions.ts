import type { Captions, Segment, Span } from '@/captions/model';
import { merge, type Merged } from '../storage/merge';

const inTimeOrder = <T extends Span>(spans: readonly T[]) => [...spans].sort((a, b) => a.startMs - b.startMs);

/** Whether words taken from two edits of one caption still follow each other inside it. */
function holdsItsWords({ startMs, endMs, words }: Partial<Segment>): boolean {
  if (!words) return true;
  const times = [startMs!, ...words.flatMap((word) => [word.startMs, word.endMs]), endMs!];
  return words.length > 0 && times.every((time, index) => index === 0 || time >= times[index - 1]!);
}

/** As `merge`, and the captions never overlap: two that do give up their margins, or else `mine` stays. */
export function mergeCaptions(base: Captions, mine: Captions, theirs: Captions): Merged<Captions> {
  const merged = merge(base, mine, theirs, holdsItsWords);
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

  inTimeOrder(merged.value.segments).forEach(add);
  return { value: { ...merged.value, segments }, conflict };
}
