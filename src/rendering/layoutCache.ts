import type { Look, Segment, Size } from '@/captions/model';
import type { CaptionLayout, CaptionRenderer } from './types';

export interface LayoutRequest {
  segment: Segment;
  look: Look;
  frame: Size;
}

/** Holds only the layouts that were last asked for, so its size never depends on a project's length. */
export function createLayoutCache() {
  let held = new Map<string, CaptionLayout>();
  let madeBy: CaptionRenderer | undefined;

  return {
    /**
     * Past the first `urgent` requests, only layouts that already exist are given.
     * The caller disposes of `retired` once it has stopped drawing them.
     */
    keep(renderer: CaptionRenderer, requests: readonly LayoutRequest[], urgent = Infinity) {
      const before = held;
      const kept = new Map<string, CaptionLayout>();
      const layouts = requests.flatMap(({ segment, look, frame }, index) => {
        const key = JSON.stringify([segment, look, frame.width, frame.height]);
        const known = kept.get(key) ?? (renderer === madeBy ? before.get(key) : undefined);
        if (!known && index >= urgent) return [];
        const layout = known ?? renderer.layout(segment, look, frame);
        kept.set(key, layout);
        return layout;
      });
      held = kept;
      madeBy = renderer;
      return { layouts, retired: [...before.values()].filter((layout) => !layouts.includes(layout)) };
    },
    /** Retires everything. */
    clear(): CaptionLayout[] {
      const retired = [...held.values()];
      held = new Map();
      return retired;
    },
  };
}
