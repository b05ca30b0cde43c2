import type { Span, TimedWord } from '@/captions/model';
import { spanOf } from '@/captions/timing';
import type { Watch } from '../../media/types';
import { type Audio, pauseIn, type Splice, splice } from '../audio';
import {
  holesInAligned,
  holesInRough,
  isWorthAsking,
  holesToShow,
  piecesToRepair,
  type Seams,
} from './coverage';
import { type Fit, fitToAudio } from './fit';
import type { RoughTranscript, RoughWord } from '../replies/roughWords';
import { mergeRepair } from './merge';
import { holds, middleOf, padded, totalLength, within } from '@/captions/spans';
import { CHUNKS } from '../tuning';

/** Problems that lie in the audio or its length, so that the same request would meet them again. */
const HALVED_FOR: RoughTranscript['problem'][] = ['cutShort', 'refused', 'recitation'];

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
  /** Lines that were dropped as invented. One that was heard again, in a repair, may be in `words` too. */
  dropped: TimedWord[][];
  problem?: RoughTranscript['problem'];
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

const doubtsIn = ({ words, dropped }: Fit) => words.filter(({ weak }) => weak).length + dropped.flat().length;

/** Transcribes one chunk, then asks again for only the stretches that came back without words. */
export async function transcribeChunk(
  audio: Audio,
  ask: (sent: Audio, attempt: Attempt) => Promise<RoughTranscript>,
  { seams, maxRepairs, ...watch }: Watch & { seams: Seams; maxRepairs: number },
): Promise<ChunkWords> {
  let rough: RoughWord[] = [];
  let problem: RoughTranscript['problem'];
  let requests = 0;
  const dropped: TimedWord[][] = [];
  /** Asked about again, with nothing gained. Asking a third time would only spend the quota. */
  const exhausted: Span[] = [];
  const isOpen = (hole: Span) => !exhausted.some((span) => holds(span, hole));
  const roughHoles = () => holesInRough(audio, rough, problem === 'cutShort');

  /** A repair is aligned by itself first, which tells exactly which piece each of its words belongs to. */
  async function withRepair(heard: RoughTranscript, sent: Splice, pieces: Span[]) {
    const holes = holesInRough(sent, heard.words, heard.problem === 'cutShort');
    const fresh = await fitToAudio(sent, heard.words, holes, watch);
    dropped.push(...fresh.dropped.map((line) => line.map(sent.restore)));
    const heardIn = (piece: Span) => fresh.words.map(sent.restore).filter((word) => holds(piece, word));
    return pieces.reduce((merged, piece) => mergeRepair(merged, heardIn(piece)), rough);
  }

  /** Makes one attempt, and gives those that should follow from it. */
  async function attempt({ pieces, isRepair, isLastTry }: Attempt): Promise<Attempt[]> {
    const sent = splice(audio, pieces);
    const heard = await ask(sent, { pieces, isRepair, isLastTry });
    const before = rough.length;
    rough = isRepair ? await withRepair(heard, sent, pieces) : heard.words;
    problem = heard.problem ?? problem;
    const gained = rough.length > before;
    if (!gained && !heard.problem && isRepair) exhausted.push(...pieces);

    const asked = spanOf(pieces);
    const holes = within(roughHoles().filter(isOpen), asked);
    if (gained) {
      const left = holes.filter((hole) => isWorthAsking(audio, hole));
      return left.length ? [{ pieces: within(piecesToRepair(audio, left), asked), isRepair: true }] : [];
    }
    if (!holes.length || isLastTry || (isRepair && !heard.problem)) return [];
    const halvingHelps = HALVED_FOR.includes(heard.problem) && totalLength(pieces) >= CHUNKS.shortestHalvedMs;
    return halvingHelps ? halves(audio, pieces) : [{ pieces, isRepair: true, isLastTry: true }];
  }

  async function follow(first: Attempt) {
    const pending = [first];
    for (let next = pending.shift(); next && requests <= maxRepairs; next = pending.shift()) {
      requests++;
      pending.push(...(await attempt(next)));
    }
  }

  /** A hole that a repair did not fill is either speech that Google skips, or a slip in its times. The audio tells. */
  async function fit() {
    const holes = roughHoles();
    let best = await fitToAudio(audio, rough, holes, watch);
    if (!holes.every(isOpen)) {
      const acrossHoles = await fitToAudio(audio, rough, holes.filter(isOpen), watch);
      if (doubtsIn(acrossHoles) < doubtsIn(best)) best = acrossHoles;
    }
    dropped.push(...best.dropped);
    return best.words;
  }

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
    words: words.map(({ line, weak, ...word }) => word),
    missing: holesToShow(audio, words),
    dropped,
    problem,
    repairs: requests - 1,
  };
}
