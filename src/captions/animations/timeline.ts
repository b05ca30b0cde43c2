import { clamp } from '@/utils/numbers';
import type { Segment, Span } from '../model';
import type { CaptionStyle } from '../styles/schema';
import { splitUnits } from '../units';
import { animationOf } from '.';

const MOST_TYPING_STEPS = 12;

/** One word's motion. */
interface Beat {
  startMs: number;
  durationMs: number;
  /** Above zero, the motion is this many jumps instead of a smooth one. */
  steps: number;
}

/** When a caption's picture changes. It has a beat for each word, or none if it never changes. */
export interface Timeline extends Span {
  beats: Beat[];
}

export const typingSteps = (text: string): number => clamp(splitUnits(text).length, 1, MOST_TYPING_STEPS);

export function timelineOf({ startMs, endMs, words }: Segment, style: CaptionStyle): Timeline {
  const animation = animationOf(style.animation);
  if (!animation && style.highlight === null) return { startMs, endMs, beats: [] };
  const settleMs = animation?.settleMs ?? 0;
  const beats = words.map((word, index) => {
    // A caption is never blank: its first word comes up with it.
    const from = index === 0 ? Math.min(startMs, word.startMs) : word.startMs;
    return {
      startMs: from,
      durationMs: settleMs === 'word' ? word.endMs - from : settleMs,
      steps: animation?.typed ? typingSteps(word.text) : 0,
    };
  });
  return { startMs, endMs, beats };
}

/** The latest word to have started, which stays current through the pause after it. -1 when there is none. */
export function currentWord({ beats }: Timeline, timeMs: number): number {
  'worklet';
  let index = beats.length - 1;
  while (index >= 0 && beats[index]!.startMs > timeMs) index--;
  return index;
}

export function progressOf(beat: Beat, timeMs: number): number {
  'worklet';
  if (timeMs < beat.startMs) return 0;
  const progress = beat.durationMs > 0 ? Math.min(1, (timeMs - beat.startMs) / beat.durationMs) : 1;
  return beat.steps > 0 ? Math.min(1, (Math.floor(progress * beat.steps) + 1) / beat.steps) : progress;
}

/** Two times with the same phase show the same picture. */
export function phaseAt(timeline: Timeline, timeMs: number): string {
  'worklet';
  const current = currentWord(timeline, timeMs);
  let phase = `${current}`;
  for (let index = 0; index <= current; index++) {
    const progress = progressOf(timeline.beats[index]!, timeMs);
    if (progress < 1) phase += `,${index}=${progress}`;
  }
  return phase;
}

/** The first whole millisecond after `timeMs` at which the picture may differ. */
export function nextChangeMs(timeline: Timeline, timeMs: number): number {
  for (const beat of timeline.beats) {
    if (beat.startMs > timeMs) return Math.min(beat.startMs, timeline.endMs);
    if (progressOf(beat, timeMs) < 1) return Math.floor(timeMs) + 1;
  }
  return timeline.endMs;
}
