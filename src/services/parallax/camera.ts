import type { Size } from '@/captions/model';
import type { Point } from '@/rendering/types';
import { nearnessIn } from './depth';
import { boxAround, type Scene } from './scene';

const CELLS_ON_SHORT_SIDE = 24;
/** In shorter sides: how far the nearest things slide to each side of their place in the photo. */
const SLIDE = 0.026;
/** How much the nearest things shrink at the start, and grow at the end, as the camera closes in. */
const PUSH = 0.028;
/** With no subject there is no background to bend around one, so the camera can go further. */
const OPEN_VIEW_STRENGTH = 1.7;
/** The camera turns a little as it slides, so things of this nearness stay put and the distance drifts back. */
const PIVOT = 0.15;
/** A slow zoom on everything, which keeps the distance alive. */
const DRIFT = 0.025;

/** The photo as a sheet of triangles, each corner of which moves by its own nearness. */
export interface Mesh {
  /** Each corner's place in the photo, in shares. */
  corners: Point[];
  triangles: number[];
  /** Each corner's place in the frame, in pixels, at a share of the clip's length. */
  placesAt(time: number): Point[];
}

export function planMesh(scene: Scene, frame: Size): Mesh {
  const shortSide = Math.min(frame.width, frame.height);
  const columns = Math.round((CELLS_ON_SHORT_SIDE * frame.width) / shortSide);
  const rows = Math.round((CELLS_ON_SHORT_SIDE * frame.height) / shortSide);
  const corners: Point[] = [];
  const triangles: number[] = [];
  for (let row = 0; row <= rows; row++) {
    for (let column = 0; column <= columns; column++) {
      const at = corners.push({ x: column / columns, y: row / rows }) - 1;
      const below = at + columns + 1;
      if (row < rows && column < columns) triangles.push(at, at + 1, below, at + 1, below + 1, below);
    }
  }

  const nearness = corners.map(nearnessIn(scene, frame));
  const box = boxAround(scene.outline.length ? scene.outline : [{ x: 0.5, y: scene.horizon }]);
  const aim = { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
  const strength = scene.outline.length ? 1 : OPEN_VIEW_STRENGTH;
  const slide = (strength * SLIDE * shortSide) / frame.width;
  // Growth moves far-flung corners most, so a long frame gets less of it.
  const push = strength * PUSH * Math.min(1, (1.8 * shortSide) / Math.max(frame.width, frame.height));

  /** `phase` runs from -1 to 1. At 0 the photo is as it was taken. */
  const moved = (phase: number) =>
    corners.map(({ x, y }, index) => {
      const near = nearness[index]!;
      const growth = phase * push * near;
      return { x: x + (x - aim.x) * growth - phase * slide * (near - PIVOT), y: y + (y - aim.y) * growth };
    });

  // Corners move in straight lines, so the two ends of the move show the most of the sheet's edges.
  const isEdge = (value: number) => value === 0 || value === 1;
  const reaches = [-1, 1].flatMap((phase) =>
    moved(phase).flatMap((place, index) =>
      (['x', 'y'] as const)
        .filter((axis) => isEdge(corners[index]![axis]))
        .map((axis) => Math.abs(place[axis] - 0.5)),
    ),
  );
  const cover = 0.5 / Math.min(...reaches) + 2 / shortSide;

  return {
    corners,
    triangles,
    placesAt(time) {
      // Half eased, so that the clip is moving from its first frame to its last.
      const phase = time - 0.5 - Math.cos(Math.PI * time) / 2;
      const zoom = cover * (1 + (DRIFT * (phase + 1)) / 2);
      return moved(phase).map(({ x, y }) => ({
        x: (0.5 + (x - 0.5) * zoom) * frame.width,
        y: (0.5 + (y - 0.5) * zoom) * frame.height,
      }));
    },
  };
}
