import type { Pacer } from '@/utils/pacer';
import { firstEndingAfter, type Span } from '../../model';
import type { Habits } from './decoder';
import { alongSpeech, atRoughStarts, nearRoughStarts } from './guides';
import { type Rough, roughGaps } from './hints';
import { guessTempo, type Analysis } from '../analysis';
import { locate } from './locate';
import type { Checked } from './support';
import { withEarnedMoves } from './moves';
import { refine } from './refine';
import { NEAR_SPEECH_MS } from '../audio/setting';
import { FRAME_MS } from '../audio/spectrum';

/** The cost of a second of text that is never said, by how far the text can be trusted. */
export const SKIP_COSTS = { planned: 16, heard: 60, vouchedFor: 120 };

/** The search may put words where nobody speaks, for want of anywhere better. They were not really found. */
export function withoutUnheard(fitted: Checked[], speech: Span[]): Checked[] {
  return fitted.map((placed) => {
    const next = speech[firstEndingAfter(speech, placed.start * FRAME_MS - NEAR_SPEECH_MS)];
    const isNearSpeech = next && next.startMs < placed.end * FRAME_MS + NEAR_SPEECH_MS;
    return isNearSpeech ? placed : { ...placed, match: 'absent', misfit: 1 };
  });
}

async function locateFromRough({ words, evidence }: Analysis, rough: number[], habits: Habits, pacer: Pacer) {
  const gaps = roughGaps(words, rough, habits.tempo);
  const close = await locate(words, evidence, atRoughStarts(words, rough, gaps), habits, pacer.part(0, 0.2));
  const far = await locate(words, evidence, nearRoughStarts(rough, gaps), habits, pacer.part(0.2, 1));
  return withEarnedMoves(words, close, far);
}

/** Places every word, first coarsely and then exactly. */
export async function matchWords(
  analysis: Analysis,
  trust: keyof typeof SKIP_COSTS,
  pacer: Pacer,
  rough?: Rough,
): Promise<Checked[]> {
  const { words, evidence, speech } = analysis;
  const skipCost = SKIP_COSTS[trust];
  const habits = { tempo: guessTempo(analysis), skipCost };
  const locatingShare = rough ? 0.35 : 0.65;
  const locating = pacer.part(0, locatingShare);
  const placed = await (rough
    ? locateFromRough(analysis, rough.starts, habits, locating)
    : locate(words, evidence, alongSpeech(words, speech, habits.tempo), habits, locating));
  const fitted = await refine({ words, placed, rough, skipCost }, evidence, pacer.part(locatingShare, 1));
  return withoutUnheard(fitted, speech);
}
