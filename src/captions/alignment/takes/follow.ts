import type { Pacer } from '@/utils/pacer';
import { FRAME_MS } from '../audio/spectrum';
import type { Placement } from '../search/decoder';
import { IMPOSSIBLE } from '../search/lattice';
import type { Scores } from '../search/scores';
import type { Pronunciation } from '../spelling/pronounce';
import { BREATH, SILENCE } from '../spelling/sounds';
import { UNIT } from '../statistics';
import { TAKES } from '../tuning';
import { type Path, type Trail, WordState } from './states';

/** A word of the script, at one of the places where it was said. */
export interface Said extends Placement {
  index: number;
}

export interface Reader {
  tempo: number;
  /** Which words open a line, where a speaker is likelier to start again. */
  opensLine: boolean[];
  /** What a second of new text earns. It makes up for sounds that fit poorly, and a repeat does not earn it. */
  reward: number;
  /** Talk outside the script scores this much further towards chance than it does in the aligner's own search. */
  asideShare: number;
}

/** What follows the last word: only the paths that wait there matter. */
const END: Pronunciation = { phones: [], ms: 0, spoken: false, endsPhrase: true };
const ONSET_FRAMES = 4;

/** Whether speech may begin at a step, after a pause. Only there does a speaker go elsewhere in the script. */
function isOnset({ sounds, stride, steps }: Scores, step: number): boolean {
  const isQuiet = (from: number, to: number) =>
    [SILENCE, BREATH].some(
      (sound) =>
        sounds[sound]![to]! - sounds[sound]![from]! > -TAKES.quietMargin * UNIT * stride * (to - from),
    );
  const [before, after] = [
    step - Math.round(TAKES.jumpPauseMs / FRAME_MS / stride),
    step + ONSET_FRAMES / stride,
  ];
  return step === 0 || (before >= 0 && after <= steps && isQuiet(before, step) && !isQuiet(step, after));
}

function saidIn(last: Trail | undefined, stride: number): Said[] {
  const said: Said[] = [];
  for (let trail = last; trail; trail = trail.before) {
    const { index, start, end, match } = trail;
    said.push({ index, start: start * stride, end: end * stride, match, phoneEnds: [] });
  }
  return said.reverse();
}

/**
 * Follows a speaker through a script, who may go back or forward in it after any pause. Since the words may come in
 * any order, this Viterbi search moves through time and not through the text, and drops the paths that fall behind.
 */
export async function follow(
  words: Pronunciation[],
  scores: Scores,
  reader: Reader,
  pacer: Pacer,
): Promise<Said[]> {
  const { tempo, opensLine, reward, asideShare } = reader;
  /** What all the words before each have earned. */
  const earned = new Int32Array(words.length + 2);
  [...words, END].forEach(({ ms }, at) => (earned[at + 1] = earned[at]! + (reward * UNIT * ms) / 1000));
  const states = new Array<WordState | undefined>(words.length + 1);
  const stateAt = (index: number) =>
    (states[index] ??= new WordState(
      index,
      words[index] ?? END,
      scores,
      tempo,
      earned[index + 1]! - earned[index]!,
    ));

  /** The cost of going on at `to`, for a path that waits before `from`. Going back forfeits what will be earned again. */
  function jumpCost(from: number, to: number): number {
    if (to === words.length || (Math.abs(to - from) > TAKES.jumpWords && !opensLine[to])) return Infinity;
    const cost = TAKES.jumpCost - (opensLine[to] ? TAKES.lineBonus : 0);
    return to > from ? (cost + TAKES.forwardCost) * UNIT : cost * UNIT + earned[from]! - earned[to]!;
  }

  Object.assign(stateAt(0), { isLive: true, pause: { score: 0 }, aside: { score: 0 } });
  /** The words that hold paths lie in this range. */
  let [first, last] = [0, 0];
  let leader = { score: 0, index: 0 };
  /** The best of the paths that wait between words. */
  let waiting: Path & { index: number } = leader;

  for (let step = 0; step <= scores.steps; step++) {
    const pauseGain = step && scores.pause[step]! - scores.pause[step - 1]!;
    const talkGain = step && scores.aside[step]! - scores.aside[step - 1]!;
    const asideGain = Math.round(talkGain + asideShare * (pauseGain - talkGain));
    const jumper = isOnset(scores, step) ? waiting : undefined;
    const [from, to] = jumper ? [0, words.length] : [first, last];
    const [lowest, leaderEarned] = [leader.score - TAKES.beam * UNIT, earned[leader.index]!];
    leader = waiting = { score: IMPOSSIBLE, index: 0 };
    [first, last] = [words.length, 0];
    let ended: Path | undefined;

    for (let index = from; index <= words.length && (index <= to || ended); index++) {
      const jumped = jumper ? jumper.score + pauseGain - jumpCost(jumper.index, index) : -Infinity;
      if (!ended && !states[index]?.isLive && jumped === -Infinity) continue;
      const state = stateAt(index);
      state.pause.score += pauseGain;
      state.aside.score += asideGain;
      let way = state.pause.score > state.aside.score ? state.pause : state.aside;
      if (way.score > waiting.score) waiting = { score: way.score, trail: way.trail, index };
      if (ended && ended.score > way.score) way = ended;
      if (jumped > way.score) way = { score: jumped, trail: jumper?.trail };
      ended = state.advance(step, way, ended, lowest - Math.max(0, leaderEarned - earned[index]!));
      if (state.best > leader.score) leader = { score: state.best, index };
      if (!state.isLive) continue;
      if (index < first) first = index;
      last = index;
    }
    await pacer.breathe();
    pacer.report(step / scores.steps);
  }
  return saidIn(waiting.trail, scores.stride);
}
