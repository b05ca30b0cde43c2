import { animationOf } from '@/captions/animations';
import type { Pose } from '@/captions/animations/types';
import { grown, union } from './geometry';
import { poseOf } from './scene';
import type { PlacedWord, Rect } from './types';

const SAMPLES = 16;

/** Holds a word's ink in one pose, around the caption's centre. */
export function boundsOf({ ink, x, y, em, lean, turn }: PlacedWord, pose: Pose & { x?: number }): Rect {
  const angle = ((turn + pose.turn) * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  const middle = (ink.y + ink.height / 2) * pose.scaleY;
  const halfHeight = (ink.height / 2) * pose.scaleY;
  const halfWidth = (ink.width / 2 + lean * Math.max(-ink.y, ink.y + ink.height)) * pose.scaleX;
  return grown(
    { x: x + (pose.x ?? 0) - middle * sin, y: y + pose.y * em + middle * cos, width: 0, height: 0 },
    halfWidth * cos + halfHeight * Math.abs(sin) + 1,
    halfWidth * Math.abs(sin) + halfHeight * cos + 1,
  );
}

/** Holds a word's ink through its whole motion. */
export function sweepOf(word: PlacedWord, animationId: string | null): Rect {
  const animation = animationOf(animationId);
  const at = (progress: number) =>
    boundsOf(word, poseOf(animation, { started: true, current: true, progress, room: word.room }));
  let sweep = at(1);
  if (!animation) return sweep;
  for (let sample = 0; sample < SAMPLES; sample++) sweep = union(sweep, at(sample / SAMPLES));
  // A peak can fall between two samples.
  return grown(sweep, 0.02 * word.em, 0.02 * word.em);
}
