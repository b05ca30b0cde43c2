import type { Layers } from '@/captions/layers';
import { lookOf, type Segment, type Size } from '@/captions/model';
import { createPacer } from '@/utils/pacer';
import { centreOf, moved, snapped, union } from './geometry';
import { followRow } from './spriteRow';
import type { CaptionRenderer, Rect } from './types';

/**
 * The captions and their second line as pictures of one size, to be laid over the frames. Titles and the logo
 * never move and lie elsewhere, so they are `stills`, which go under this.
 */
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

const captionsIn = ({ segments, second }: Layers) => [...segments, ...second];

function reachOf(renderer: CaptionRenderer, layers: Layers, frame: Size, segment: Segment): Rect {
  const arrangement = renderer.arrange(segment, lookOf(layers, segment), frame);
  return moved(arrangement.reach, centreOf(arrangement));
}

/**
 * Where each caption's ink can reach. An hour of them takes a phone seconds, so this shares the thread, and a
 * piece of an export measures only its own `layersWithin`.
 */
export async function measureCaptions(
  renderer: CaptionRenderer,
  layers: Layers,
  frame: Size,
  signal?: AbortSignal,
): Promise<Rect[]> {
  const pacer = createPacer({ signal });
  const reaches: Rect[] = [];
  for (const segment of captionsIn(layers)) {
    await pacer.breathe();
    reaches.push(reachOf(renderer, layers, frame, segment));
  }
  return reaches;
}

/** Without `reaches`, which come from `measureCaptions`, it measures every caption in one blocking call. */
export function planSprites(
  renderer: CaptionRenderer,
  layers: Layers,
  frame: Size,
  reaches = captionsIn(layers).map((segment) => reachOf(renderer, layers, frame, segment)),
): SpritePlan {
  const all = reaches.reduce<Rect | undefined>(union, undefined);
  const rect = snapped(all ?? { x: 0, y: 0, width: 0, height: 0 }, frame, 2);
  const raster = renderer.createRaster(rect);
  const rows = [layers.second, layers.segments]
    .filter((row) => row.length > 0)
    .map((row) => followRow(renderer, layers, row, frame));
  let changed: Rect[] = [];

  return {
    rect,
    keyAt(timeMs) {
      const keys = rows.map((row) => row.keyAt(timeMs));
      return keys.some(Boolean) ? keys.join('/') : null;
    },
    nextChangeMs: (timeMs) => Math.min(...rows.map((row) => row.nextChangeMs(timeMs))),
    render(timeMs) {
      changed = rows
        .flatMap((row) => row.advance(timeMs))
        .map((area) => snapped(moved(area, { x: -rect.x, y: -rect.y }), rect, 2));
      for (const area of changed) {
        raster.repaint(area, (canvas) => {
          canvas.translate(-rect.x, -rect.y);
          for (const row of rows) row.draw(canvas, moved(area, rect));
        });
      }
      return raster.pixels;
    },
    changed: () => changed,
    dispose() {
      for (const row of rows) row.dispose();
      raster.dispose();
    },
  };
}
