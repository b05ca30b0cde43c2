import { nextChangeMs, phaseAt, timelineOf, type Timeline } from '@/captions/animations/timeline';
import type { Layers } from '@/captions/layers';
import { firstEndingAfter, lookOf, type Segment, type Size } from '@/captions/model';
import type { SkCanvas } from '@shopify/react-native-skia';
import { damageBetween, sceneWithin } from './damage';
import { disposeLayout, drawScene } from './draw';
import { centreOf, moved, union } from './geometry';
import { sceneAt, type Scene } from './scene';
import type { CaptionLayout, CaptionRenderer, Point, Rect } from './types';

interface Shown {
  index: number;
  layout: CaptionLayout;
  centre: Point;
  scene: Scene;
}

/** Follows one run of captions through an export, holding one layout at a time. Areas are in frame pixels. */
export function followRow(renderer: CaptionRenderer, layers: Layers, row: readonly Segment[], frame: Size) {
  let shown: Shown | undefined;
  let timed: { index: number; timeline: Timeline } | undefined;

  /** The caption that shows at a time, or else the next one. */
  function upcoming(timeMs: number) {
    const index = firstEndingAfter(row, timeMs);
    const segment = row[index];
    if (!segment) return undefined;
    if (timed?.index !== index)
      timed = { index, timeline: timelineOf(segment, lookOf(layers, segment).style) };
    return { ...timed, segment, showing: segment.startMs <= timeMs };
  }

  function dispose() {
    if (shown) disposeLayout(shown.layout);
    shown = undefined;
  }

  return {
    keyAt(timeMs: number): string {
      const next = upcoming(timeMs);
      return next?.showing ? `${next.index}:${phaseAt(next.timeline, timeMs)}` : '';
    },
    nextChangeMs(timeMs: number): number {
      const next = upcoming(timeMs);
      if (!next) return Infinity;
      return next.showing ? nextChangeMs(next.timeline, timeMs) : next.segment.startMs;
    },
    /** Moves to a time, and gives the areas that look different there. */
    advance(timeMs: number): Rect[] {
      const next = upcoming(timeMs);
      if (shown && next?.showing && shown.index === next.index) {
        const { layout, centre, scene } = shown;
        shown.scene = sceneAt(layout, timeMs);
        return damageBetween(layout, scene, shown.scene).map((area) => moved(area, centre));
      }
      let area = shown && moved(shown.layout.reach, shown.centre);
      dispose();
      if (next?.showing) {
        const layout = renderer.layout(next.segment, lookOf(layers, next.segment), frame);
        shown = { index: next.index, layout, centre: centreOf(layout), scene: sceneAt(layout, timeMs) };
        area = union(area, moved(layout.reach, shown.centre));
      }
      return area ? [area] : [];
    },
    draw(canvas: SkCanvas, area: Rect) {
      if (!shown) return;
      const { layout, centre, scene } = shown;
      canvas.save();
      canvas.translate(centre.x, centre.y);
      const around = moved(area, { x: -centre.x, y: -centre.y });
      drawScene(renderer.Skia, canvas, layout, sceneWithin(layout, scene, around));
      canvas.restore();
    },
    dispose,
  };
}
