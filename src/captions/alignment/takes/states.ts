import { FRAME_MS } from '../audio/spectrum';
import { phoneLengths } from '../search/decoder';
import { IMPOSSIBLE, lengthScores } from '../search/lattice';
import type { Scores } from '../search/scores';
import type { Pronunciation } from '../spelling/pronounce';
import { UNIT } from '../statistics';
import { SEARCH, TAKES } from '../tuning';

const PAUSE = TAKES.pauseCost * UNIT;
const ASIDE = TAKES.asideCost * UNIT;
const OTHER = SEARCH.otherWordCost * UNIT;
const SKIP = TAKES.skippedWordCost * UNIT;

/** One word of a path through the script, with the words before it. Times are in steps. */
export interface Trail {
  index: number;
  start: number;
  end: number;
  match: 'heard' | 'other' | 'absent';
  before?: Trail;
}

/** A way into a word: when it began, and what had been said by then. */
interface Entry {
  start: number;
  before?: Trail;
}

/** A sound lasts fewer steps than this. The loop masks by 31, since a literal is faster without a JIT. */
const MEMORY = 32;

/** One sound of a word while the search moves through time. It remembers the latest ways into it. */
class SoundState {
  /** The best way out at the last step given to `advance`. */
  score = IMPOSSIBLE;
  entry: Entry | undefined;
  private readonly scores = new Int32Array(MEMORY).fill(IMPOSSIBLE);
  private readonly entries = new Array<Entry | undefined>(MEMORY);
  private readonly longest: number;
  private enteredAt = -MEMORY;

  constructor(
    private readonly totals: Int32Array,
    private readonly lengths: Int32Array,
  ) {
    this.longest = Math.min(MEMORY, lengths.length) - 1;
  }

  /** Takes the way in at this step, unless it scores under `floor`. Gives whether any path is still inside. */
  advance(step: number, score: number, entry: Entry | undefined, floor: number): boolean {
    const { scores, lengths, longest } = this;
    const isIdle = step - this.enteredAt > longest;
    if (score <= floor && isIdle) {
      this.score = IMPOSSIBLE;
      return false;
    }
    if (isIdle) scores.fill(IMPOSSIBLE);
    const total = this.totals[step]!;
    const slot = step & 31;
    scores[slot] = score > floor ? score - total : IMPOSSIBLE;
    this.entries[slot] = entry;
    if (score > floor) this.enteredAt = step;

    let best = IMPOSSIBLE;
    let bestLength = 0;
    for (let length = step - this.enteredAt; length <= longest; length++) {
      const through = scores[(step - length) & 31]! + lengths[length]!;
      if (through > best) {
        best = through;
        bestLength = length;
      }
    }
    this.score = best + total;
    this.entry = this.entries[(step - bestLength) & 31];
    return true;
  }
}

/** The best path so far to some place in the script. */
export interface Path {
  score: number;
  trail?: Trail;
}

/** A word while the search moves through time, with the paths that wait before it. */
export class WordState {
  /** In a pause, and in talk outside the script. */
  readonly pause: Path = { score: IMPOSSIBLE };
  readonly aside: Path = { score: IMPOSSIBLE };
  /** After `advance`: whether any path is left here, and the best score among them. */
  isLive = false;
  best = IMPOSSIBLE;
  private readonly sounds: SoundState[];
  /** Other speech in the word's place. */
  private readonly other: SoundState;

  constructor(
    private readonly index: number,
    private readonly word: Pronunciation,
    scores: Scores,
    tempo: number,
    /** What saying it earns. */
    private readonly worth: number,
  ) {
    this.sounds = phoneLengths(word, tempo, scores.stride).map(
      (lengths, at) => new SoundState(scores.sounds[word.phones[at]!.sound]!, lengths),
    );
    this.other = new SoundState(
      scores.anySpeech,
      lengthScores((word.ms * tempo) / (FRAME_MS * scores.stride), true),
    );
  }

  /** Lets the path that has just ended the word before wait here, from the next step on. */
  private wait(ended: Path | undefined, floor: number): void {
    const { pause, aside } = this;
    if (ended && ended.score - PAUSE > pause.score)
      Object.assign(pause, ended, { score: ended.score - PAUSE });
    if (pause.score - ASIDE > aside.score) {
      aside.score = pause.score - ASIDE;
      aside.trail = pause.trail;
    }
    this.isLive = pause.score > floor || aside.score > floor;
    if (!this.isLive) pause.score = aside.score = IMPOSSIBLE;
  }

  /** Begins the word by `way`, and gives the best path that ends it at this step. Paths under `floor` are dropped. */
  advance(step: number, { score, trail }: Path, ended: Path | undefined, floor: number): Path | undefined {
    const { sounds, other, word } = this;
    this.wait(ended, floor);
    this.best = score;
    const entry = score > floor ? { start: step, before: trail } : undefined;
    let out: Pick<SoundState, 'score' | 'entry'> = {
      score: word.spoken && !sounds.length ? IMPOSSIBLE : score,
      entry,
    };
    for (let at = 0; at < sounds.length; at++) {
      const sound = sounds[at]!;
      if (sound.advance(step, out.score, out.entry, floor)) this.isLive = true;
      if (sound.score > this.best) this.best = sound.score;
      out = sound;
    }
    if (other.advance(step, sounds.length ? score - OTHER : score, entry, floor)) this.isLive = true;
    if (other.score > out.score) out = other;
    if (score - SKIP > out.score) out = { score: score - SKIP, entry };
    if (out.score <= floor || !out.entry) return undefined;

    const { start, before } = out.entry;
    const match = start === step ? 'absent' : out === other ? 'other' : 'heard';
    return {
      score: match === 'heard' ? out.score + this.worth : out.score,
      trail: { index: this.index, start, end: step, match, before },
    };
  }
}
