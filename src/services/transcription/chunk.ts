import type { Span, TimedWord } from '@/captions/model';
import { lengthOf, spanOf } from '@/captions/timing';
import { type Audio, pauseIn } from './audio';
import { piecesToRepair, type Seams, uncoveredSpeech, withRepair } from './coverage';
import type { Heard } from './hear';
import { holds, middleOf, padded, totalLength, within } from './spans';

/** Shorter audio is not halved: models invent more on a few seconds of sound. */
const SHORTEST_HALVED_MS = 16_000;

export interface Attempt {
  pieces: Span[];
  /** What was wrong with the attempt that this one repairs. Absent for the first. */
  repairs?: NonNullable<Heard['problem']> | 'skipped';
  /** The last attempt on this audio added nothing. */
  isLastTry?: boolean;
}

export interface ChunkWords {
  words: TimedWord[];
  /** Speech that Google gave no words for. */
  missing: Span[];
  problem?: Heard['problem'];
  repairs: number;
}

function halves(audio: Audio, pieces: Span[]): Span[][] {
  const { startMs, endMs } = spanOf(pieces);
  const middle = padded([{ startMs, endMs }], -(endMs - startMs) / 3)[0]!;
  const cutMs = pauseIn(audio, middle) ?? Math.round(middleOf(middle));
  return [within(pieces, { startMs, endMs: cutMs }), within(pieces, { startMs: cutMs, endMs })];
}

/** Transcribes one chunk, then asks again for only the stretches that came back without words. */
export async function transcribeChunk(
  audio: Audio,
  listen: (attempt: Attempt) => Promise<Heard>,
  { seams, maxRepairs }: { seams: Seams; maxRepairs: number },
): Promise<ChunkWords> {
  const pending: Attempt[] = audio.audible.length ? [{ pieces: audio.audible }] : [];
  /** Asked about twice, and soundly answered with no words: a laugh, a song, a crowd. */
  const wordless: Span[] = [];
  let words: TimedWord[] = [];
  let problem: Heard['problem'];
  let requests = 0;

  for (let attempt = pending.shift(); attempt && requests <= maxRepairs; attempt = pending.shift()) {
    const { pieces } = attempt;
    const heard = await listen(attempt);
    requests++;
    const before = words.length;
    words = withRepair(words, heard.words, pieces);
    const gained = words.length > before;
    problem = heard.problem ?? problem;

    const holes = uncoveredSpeech(audio, words, seams).flatMap((hole) => within([hole], spanOf(pieces)));
    const halvingHelps = heard.problem && heard.problem !== 'emptyReply' && heard.problem !== 'wrongScript';
    if (!holes.length) continue;
    if (!gained && !heard.problem && attempt.repairs) {
      wordless.push(...holes);
    } else if (!gained && halvingHelps && totalLength(pieces) >= SHORTEST_HALVED_MS) {
      pending.push(...halves(audio, pieces).map((half) => ({ pieces: half, repairs: heard.problem })));
    } else if (gained || !attempt.isLastTry) {
      const again = piecesToRepair(audio, words, holes);
      if (again.length)
        pending.push({ pieces: again, repairs: heard.problem ?? 'skipped', isLastTry: !gained });
    }
  }

  const missing = uncoveredSpeech(audio, words, { atStart: false, atEnd: false }).filter(
    (hole) => !wordless.some((span) => holds(span, hole) && lengthOf(span) * 2 > lengthOf(hole)),
  );
  return { words, missing, problem, repairs: Math.max(0, requests - 1) };
}
