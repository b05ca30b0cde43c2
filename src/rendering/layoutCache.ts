import type { SkPicture } from '@shopify/react-native-skia';
import type { Logo } from '@/captions/branding/schema';
import type { Size } from '@/captions/model';
import type { Shown, ShownLook } from '@/captions/shown';
import type { CaptionLayout, CaptionRenderer } from './types';

export type LayoutRequest = { frame: Size } & ({ segment: Shown; look: ShownLook } | { logo: Logo });

/**
 * Holds only the layouts that were last asked for, so its size never depends on a project's length. They
 * share their words' pictures, so an edit shapes only what it changed.
 */
export function createLayoutCache() {
  let held = new Map<string, CaptionLayout>();
  let madeBy: CaptionRenderer | undefined;

  const picturesHeld = () => new Map([...held.values()].flatMap((layout) => layout.pictures));

  return {
    /**
     * Past the first `urgent` requests nothing new is laid out, and the layouts given end at the first one missing.
     * The caller disposes of `retired` once it has stopped drawing them.
     */
    keep(renderer: CaptionRenderer, requests: readonly LayoutRequest[], urgent = Infinity) {
      const before = picturesHeld();
      const reusable = renderer === madeBy ? held : undefined;
      const recorded = new Map(reusable && before);
      const kept = new Map<string, CaptionLayout>();
      const found = requests.map(({ frame, ...what }, index) => {
        const key = JSON.stringify([what, frame.width, frame.height]);
        const known = kept.get(key) ?? reusable?.get(key);
        if (!known && index >= urgent) return undefined;
        const layout =
          known ??
          ('logo' in what
            ? renderer.layoutLogo(what.logo, frame, recorded)
            : renderer.layout(what.segment, what.look, frame, recorded));
        for (const [name, picture] of layout.pictures) recorded.set(name, picture);
        kept.set(key, layout);
        return layout;
      });
      const missing = found.indexOf(undefined);
      const layouts = (missing < 0 ? found : found.slice(0, missing)) as CaptionLayout[];
      held = kept;
      madeBy = renderer;
      const after = picturesHeld();
      return {
        layouts,
        retired: [...before].flatMap(([key, picture]) => (after.get(key) === picture ? [] : [picture])),
      };
    },
    /** Retires everything. */
    clear(): SkPicture[] {
      const retired = [...picturesHeld().values()];
      held = new Map();
      return retired;
    },
  };
}
