import type { Size } from '@/captions/model';
import type { Point } from '@/rendering/types';
import { clamp } from '@/utils/numbers';
import { boxAround, type Scene } from './scene';

/** In shorter sides: the rim that moves with the subject, in case its outline is a little tight. */
const RIM = 0.02;
/** In shorter sides: the band of background that stretches between the subject and the distance. */
const FEATHER = 0.34;
/** A subject at the horizon is still brought forward, or it would not stand out. */
const LEAST_SUBJECT_NEARNESS = 0.55;

/** Zero inside the polygon. */
function distanceFrom(polygon: Point[], { x, y }: Point): number {
  let inside = false;
  let least = Infinity;
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length]!;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    if (from.y > y !== to.y > y && x < from.x + (dx * (y - from.y)) / dy) inside = !inside;
    const along = clamp(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
    least = Math.min(least, Math.hypot(x - from.x - along * dx, y - from.y - along * dy));
  });
  return inside ? 0 : least;
}

/**
 * How near each point of the photo is, from 0 at the horizon to 1 at the bottom edge. It is inverse distance,
 * which on level ground grows evenly down the picture. The subject stands upright where it meets the ground.
 * There are no steps in it, so the picture cannot tear.
 */
export function nearnessIn({ horizon, outline }: Scene, { width, height }: Size): (point: Point) => number {
  const shortSide = Math.min(width, height);
  const squared = ({ x, y }: Point) => ({ x: (x * width) / shortSide, y: (y * height) / shortSide });
  const groundAt = (y: number) => clamp((y - horizon) / (1 - horizon), 0, 1);
  const polygon = outline.map(squared);
  const subject = Math.max(LEAST_SUBJECT_NEARNESS, groundAt(boxAround(outline).bottom));

  return (point) => {
    const ground = groundAt(point.y);
    const closeness = 1 - clamp((distanceFrom(polygon, squared(point)) - RIM) / FEATHER, 0, 1);
    // Easing out far from the subject leaves no crease there, and the subject's own edge hides the other.
    const weight = closeness ** 1.5;
    return ground + Math.max(0, subject - ground) * weight;
  };
}
