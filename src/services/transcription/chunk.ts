import type { Span, TimedWord } from '@/captions/model';
import { spanOf } from '@/captions/timing';
import type { Watch } from '../media/types';
import { type Audio, pauseIn, splice } from './audio';
import {
  holesInAligned,
  holesInRough,
  isWorthAsking,
  NO_SEAMS,
  piecesToRepair,
  type Seams,
} from './coverage';
import { fitToAudio } from './fit';
import type { Heard, HeardWord } from './hear';
import { mergeRepair } from './merge';
import { holds, middleOf, padded, totalLength, within } from './spans';

/** Shorter audio is not halved: models invent more on a few seconds of sound. */
const SHORTEST_HALVED_MS = 16_000;
/** Problems that lie in the audio or its length, so that the same request would meet them again. */
const HALVED_FOR: Heard['problem'][] = ['cutShort', 'refused', 'recitation'];
/** The edges of a hole in rough times are not exact, so this much of it stays in reach of its neighbours. */
const HOLE_EDGE_MS = 400;

export interface Attempt {
  pieces: Span[];
  isRepair: boolean;
  /** The attempt before, on this same audio, added nothing. */
  isLastTry?: boolean;
}

export interface ChunkWords {
  words: TimedWord[];
  /** Speech that Google gave no words for. */
  missing: Span[];
  problem?: Heard['problem'];
  repairs: number;
}

function halves(audio: Audio, pieces: Span[]): Attempt[] {
  const { startMs, endMs } = spanOf(pieces);
  const middle = padded([{ startMs, endMs }], -(endMs - startMs) / 3)[0]!;
  const cutMs = pauseIn(audio, middle) ?? Math.round(middleOf(middle));
  return [within(pieces, { startMs, endMs: cutMs }), within(pieces, { startMs: cutMs, endMs })]
    .filter((half) => half.length)
    .map((half) => ({ pieces: half, isRepair: true }));
}

/** Transcribes one chunk, then asks again for only the stretches that came back without words. */
export async function transcribeChunk(
  audio: Audio,
  listen: (sent: Audio, attempt: Attempt) => Promise<Heard>,
  { seams, maxRepairs, ...watch }: Watch & { seams: Seams; maxRepairs: number },
): Promise<ChunkWords> {
  let rough: HeardWord[] = [];
  let problem: Heard['problem'];
  let requests = 0;
  /** Asked about twice, and soundly answered with no words: a laugh, a song, a crowd. */
  const wordless: Span[] = [];
  const isOpen = (hole: Span) => !wordless.some((span) => holds(span, hole));
  const roughHoles = () => holesInRough(audio, rough, problem === 'cutShort');

  /** Makes one attempt, and gives those that should follow from it. */
  async function attempt({ pieces, isRepair, isLastTry }: Attempt): Promise<Attempt[]> {
    const sent = splice(audio, pieces);
    const heard = await listen(sent, { pieces, isRepair, isLastTry });
    const before = rough.length;
    if (isRepair) {
      const fresh = (
        await fitToAudio(
          sent,
          heard.words,
          holesInRough(sent, heard.words, heard.problem === 'cutShort'),
          watch,
        )
      ).map(sent.restore);
      for (const piece of pieces)
        rough = mergeRepair(
          rough,
          fresh.filter((word) => holds(piece, word)),
        );
    } else {
      rough = heard.words;
    }
    problem = heard.problem ?? problem;
    const gained = rough.length > before;
    if (!gained && !heard.problem && isRepair) wordless.push(...pieces);

    const holes = within(roughHoles().filter(isOpen), spanOf(pieces)).filter(
      (hole) => !gained || isWorthAsking(audio, hole),
    );
    if (!holes.length || (!gained && (isLastTry || (isRepair && !heard.problem)))) return [];
    if (!gained && HALVED_FOR.includes(heard.problem) && totalLength(pieces) >= SHORTEST_HALVED_MS) {
      return halves(audio, pieces);
    }
    const again = gained ? within(piecesToRepair(audio, holes), spanOf(pieces)) : pieces;
    return again.length ? [{ pieces: again, isRepair: true, isLastTry: !gained }] : [];
  }

  async function follow(first: Attempt) {
    const pending = [first];
    for (let next = pending.shift(); next && requests <= maxRepairs; next = pending.shift()) {
      requests++;
      pending.push(...(await attempt(next)));
    }
  }

  const fit = () => {
    const unanswered = padded(roughHoles().filter(isOpen), -HOLE_EDGE_MS);
    return fitToAudio(audio, rough, unanswered, watch);
  };

  await follow({ pieces: [audio.bounds], isRepair: false });
  let words = await fit();

  // Smaller holes show only now. With the words on time, they can be asked for exactly.
  const known = roughHoles();
  const small = holesInAligned(audio, words, seams).filter(
    (hole) => isOpen(hole) && !within(known, hole).length,
  );
  if (small.length && requests <= maxRepairs) {
    rough = words;
    await follow({ pieces: piecesToRepair(audio, small), isRepair: true });
    if (rough.length > words.length) words = await fit();
  }

  return {
    words: words.map(({ line, ...word }) => word),
    missing: holesInAligned(audio, words, NO_SEAMS).filter(isOpen),
    problem,
    repairs: requests - 1,
  };
}
