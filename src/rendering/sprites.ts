import { createPacer } from '@/utils/pacer';
import { nextChangeMs, phaseAt, timelineOf, type Timeline } from '@/captions/animations/timeline';
import { firstEndingAfter, lookOf, type Captions, type Segment, type Size } from '@/captions/model';
import { damageBetween, sceneWithin } from './damage';
import { disposeLayout, drawScene } from './draw';
import { centreOf, moved, snapped, union } from './geometry';
import { sceneAt, type Scene } from './scene';
import type { CaptionLayout, CaptionRenderer, Point, Rect } from './types';

/** A video's captions as pictures of one size, to be laid over its frames. */
export interface SpritePlan {
  /** Holds every sprite. In frame pixels, with even edges. */
  rect: Rect;
  /** Equal keys mean equal pixels. Null when no caption shows. */
  keyAt(timeMs: number): string | null;
  /** When the key may next change: a millisecond on while a word moves, Infinity after the last caption. */
  nextChangeMs(timeMs: number): number;
  /**
   * Straight-alpha RGBA of `rect`'s size. Every call gives the same array and repaints only what has changed
   * in it, so read or copy it before the next call, and never write to it or transfer it.
   */
  render(timeMs: number): Uint8Array;
  /** The parts of the sprite that the last `render` repainted. */
  changed(): readonly Rect[];
  dispose(): void;
}

interface Shown {
  index: number;
  layout: CaptionLayout;
  /** The caption's centre in the sprite. */
  centre: Point;
  scene: Scene;
}

function reachOf(renderer: CaptionRenderer, captions: Captions, frame: Size, segment: Segment): Rect {
  const arrangement = renderer.arrange(segment, lookOf(captions, segment), frame);
  return moved(arrangement.reach, centreOf(arrangement));
}

/** Where each caption's ink can reach. An hour of them takes a phone seconds, so this shares the thread. */
export async function measureCaptions(
  renderer: CaptionRenderer,
  captions: Captions,
  frame: Size,
  signal?: AbortSignal,
): Promise<Rect[]> {
  const pacer = createPacer({ signal });
  const reaches: Rect[] = [];
  for (const segment of captions.segments) {
    await pacer.breathe();
    reaches.push(reachOf(renderer, captions, frame, segment));
  }
  return reaches;
}

/** Without `reaches`, which come from `measureCaptions`, it measures every caption in one blocking call. */
export function planSprites(
  renderer: CaptionRenderer,
  captions: Captions,
  frame: Size,
  reaches = captions.segments.map((segment) => reachOf(renderer, captions, frame, segment)),
): SpritePlan {
  const { segments } = captions;
  const all = reaches.reduce<Rect | undefined>(union, undefined);
  const rect = snapped(all ?? { x: 0, y: 0, width: 0, height: 0 }, frame, 2);
  const raster = renderer.createRaster(rect);

  let shown: Shown | undefined;
  let changed: Rect[] = [];
  let timed: { index: number; timeline: Timeline } | undefined;

  /** The caption that shows at a time, or else the next one. */
  function upcoming(timeMs: number) {
    const index = firstEndingAfter(segments, timeMs);
    const segment = segments[index];
    if (!segment) return undefined;
    if (timed?.index !== index)
      timed = { index, timeline: timelineOf(segment, lookOf(captions, segment).style) };
    return { ...timed, segment, showing: segment.startMs <= timeMs };
  }

  const inSprite = (area: Rect, centre: Point) => snapped(moved(area, centre), rect, 2);

  function advance(timeMs: number): Rect[] {
    const next = upcoming(timeMs);
    if (shown && next?.showing && shown.index === next.index) {
      const { layout, centre, scene } = shown;
      shown.scene = sceneAt(layout, timeMs);
      return damageBetween(layout, scene, shown.scene).map((area) => inSprite(area, centre));
    }
    let area = shown && inSprite(shown.layout.reach, shown.centre);
    if (shown) disposeLayout(shown.layout);
    shown = undefined;
    if (next?.showing) {
      const layout = renderer.layout(next.segment, lookOf(captions, next.segment), frame);
      const { x, y } = centreOf(layout);
      shown = {
        index: next.index,
        layout,
        centre: { x: x - rect.x, y: y - rect.y },
        scene: sceneAt(layout, timeMs),
      };
      area = union(area, inSprite(layout.reach, shown.centre));
    }
    return area ? [area] : [];
  }

  return {
    rect,
    keyAt(timeMs) {
      const next = upcoming(timeMs);
      return next?.showing ? `${next.index}:${phaseAt(next.timeline, timeMs)}` : null;
    },
    nextChangeMs(timeMs) {
      const next = upcoming(timeMs);
      if (!next) return Infinity;
      return next.showing ? nextChangeMs(next.timeline, timeMs) : next.segment.startMs;
    },
    render(timeMs) {
      changed = advance(timeMs);
      for (const area of changed) {
        raster.repaint(area, (canvas) => {
          if (!shown) return;
          const { layout, centre, scene } = shown;
          canvas.translate(centre.x, centre.y);
          const around = moved(area, { x: -centre.x, y: -centre.y });
          drawScene(renderer.Skia, canvas, layout, sceneWithin(layout, scene, around));
        });
      }
      return raster.pixels;
    },
    changed: () => changed,
    dispose() {
      if (shown) disposeLayout(shown.layout);
      shown = undefined;
      raster.dispose();
    },
  };
}
