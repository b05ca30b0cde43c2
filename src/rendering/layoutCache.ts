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
    /** The caller disposes of `retired` once it has stopped drawing them. */
    keep(renderer: CaptionRenderer, requests: readonly LayoutRequest[]) {
      const before = held;
      const kept = new Map<string, CaptionLayout>();
      const layouts = requests.map(({ segment, look, frame }) => {
        const key = JSON.stringify([segment, look, frame.width, frame.height]);
        const known = kept.get(key) ?? (renderer === madeBy ? before.get(key) : undefined);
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
