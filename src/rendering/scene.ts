import { animationOf } from '@/captions/animations';
import { easeOut, mix } from '@/captions/animations/easing';
import { currentWord, progressOf } from '@/captions/animations/timeline';
import type { Animation, Moment, Pose } from '@/captions/animations/types';
import { centred, grown, union } from './geometry';
import { BACKGROUND, PILL } from './spacing';
import type { CaptionLayout, PlacedWord, Rect } from './types';

export interface WordState extends Pose {
  /** To the right, in frame pixels. */
  x: number;
  /** Which of the word's lit faces shows. */
  step: number;
}

/** Rounded rectangles that are filled as one shape. */
export interface Plate {
  rects: Rect[];
  radius: number;
  color: string;
}

/** A caption at one time, as plain numbers: two scenes differ exactly where their pictures do. */
export interface Scene {
  background: Plate | null;
  pill: Plate | null;
  words: WordState[];
}

export function poseOf(animation: Animation | undefined, moment: Moment): Pose {
  'worklet';
  return {
    y: 0,
    scaleX: 1,
    scaleY: 1,
    turn: 0,
    alpha: 1,
    lit: moment.current ? 1 : 0,
    ...animation?.pose(moment),
  };
}

/** A plate for each line grows as its words appear. */
function backgroundOf(layout: CaptionLayout, states: WordState[]): Plate | null {
  'worklet';
  const { background, backgroundColor: color } = layout;
  if (!background || color === null) return null;
  const radius = BACKGROUND.radius * layout.em;
  if (background.shape === 'block') return { rects: [centred(layout.box)], radius, color };
  const lines: Rect[] = [];
  layout.words.forEach((word, index) => {
    if (states[index]!.alpha > 0)
      lines[word.line] = union(lines[word.line], centred(word, word.x + states[index]!.x, word.y));
  });
  const { x, y } = background.padding;
  return { rects: lines.filter(Boolean).map((line) => grown(line, x, y)), radius, color };
}

function pillAround(word: PlacedWord): Rect {
  'worklet';
  return grown(centred(word, word.x, word.y), PILL.paddingX * word.em, 0);
}

/** The pill slides along a line, and opens anew at the start of the next. */
function travellingPillOf(layout: CaptionLayout, current: number, timeMs: number): Plate | null {
  'worklet';
  const color = layout.travellingPillColor;
  const at = color === null ? -1 : layout.words.findIndex((word) => word.index === current);
  const word = layout.words[at];
  if (!word || color === null) return null;
  const before = layout.words[at - 1];
  const to = pillAround(word);
  const from =
    before?.line === word.line ? pillAround(before) : { ...to, width: Math.min(to.width, word.em) };
  const share = easeOut(progressOf(layout.timeline.beats[current]!, timeMs));
  const rect = {
    x: mix(from.x, to.x, share),
    y: mix(from.y, to.y, share),
    width: mix(from.width, to.width, share),
    height: mix(from.height, to.height, share),
  };
  const laterParts = layout.words.filter((each, index) => index > at && each.index === current);
  return { rects: [rect, ...laterParts.map(pillAround)], radius: PILL.radius * word.em, color };
}

/** How far each line moves to the right, so that the words on it that have started are centred. */
function gatheringOf({ words }: CaptionLayout, current: number): number[] {
  'worklet';
  const ends: { started: number; all: number }[] = [];
  for (const { line, index, x, width } of words) {
    const right = x + width / 2;
    ends[line] = { started: index <= current ? right : (ends[line]?.started ?? right), all: right };
  }
  return ends.map(({ started, all }) => Math.floor((all - started) / 2));
}

export function sceneAt(layout: CaptionLayout, timeMs: number): Scene {
  'worklet';
  const animation = animationOf(layout.animation);
  const current = currentWord(layout.timeline, timeMs);
  const shifts = animation?.gathers ? gatheringOf(layout, current) : [];
  const words = layout.words.map(({ index, line, room }, place): WordState => {
    const beat = layout.timeline.beats[index];
    const started = index <= current;
    const progress = beat && started ? progressOf(beat, timeMs) : 0;
    const pose = poseOf(animation, { started, current: index === current, progress, room });
    const faces = layout.faces[place]!.lit.length;
    const lit = faces > 0 ? pose.lit : 0;
    return {
      ...pose,
      x: started ? (shifts[line] ?? 0) : 0,
      lit,
      step: lit > 0 ? Math.max(0, Math.round(progress * faces) - 1) : 0,
    };
  });
  return { background: backgroundOf(layout, words), pill: travellingPillOf(layout, current, timeMs), words };
}
