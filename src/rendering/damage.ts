import { grown, overlaps, union } from './geometry';
import { boundsOf } from './reach';
import type { Plate, Scene } from './scene';
import type { CaptionLayout, Rect } from './types';

const alike = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function changedRects(before: Plate | null, after: Plate | null): Rect[] {
  const [old, fresh] = [before?.rects ?? [], after?.rects ?? []];
  const missingFrom = (others: Rect[]) => (rect: Rect) => !others.some((other) => alike(rect, other));
  return [...old.filter(missingFrom(fresh)), ...fresh.filter(missingFrom(old))].map((rect) =>
    grown(rect, 1, 1),
  );
}

/** The areas, around the caption's centre, outside which two scenes look the same. None overlaps another. */
export function damageBetween(layout: CaptionLayout, before: Scene, after: Scene): Rect[] {
  const changes = [
    ...changedRects(before.background, after.background),
    ...changedRects(before.pill, after.pill),
  ];
  layout.words.forEach((word, index) => {
    const states = [before.words[index]!, after.words[index]!];
    if (alike(states[0], states[1])) return;
    for (const state of states) if (state.alpha > 0) changes.push(boundsOf(word, state));
  });

  let areas: Rect[] = [];
  for (let area of changes) {
    for (let touched; (touched = areas.find((other) => overlaps(other, area)));) {
      area = union(area, touched);
      areas = areas.filter((other) => other !== touched);
    }
    areas.push(area);
  }
  return areas;
}

/** The scene with the words that lie outside `area` left out. */
export const sceneWithin = (layout: CaptionLayout, scene: Scene, area: Rect): Scene => ({
  ...scene,
  words: scene.words.map((state, index) =>
    overlaps(boundsOf(layout.words[index]!, state), area) ? state : { ...state, alpha: 0 },
  ),
});
