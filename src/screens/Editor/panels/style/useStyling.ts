import { isProStyle } from '@/captions/styles/pro';
import type { CaptionStyle } from '@/captions/styles/schema';
import { usePlan } from '@/hooks/usePlan';
import { useStore } from '@/hooks/useStore';
import { useEditor, useLook } from '../../editor';

/** The style on show, and the ways to change it. */
export function useStyling() {
  const { changeLook, trial, selection, playback } = useEditor();
  const { isPro } = usePlan();
  const own = useLook('style');
  const style = useStore(trial)?.style ?? own;

  /** Plays a Pro style on the video, and leaves the project as it is. */
  function tryOn(name: string, wanted: CaptionStyle) {
    trial.set({ name, style: wanted });
    const segment = selection.get()?.segment;
    if (segment && !playback.playing.get()) playback.playSpan(segment);
  }
  const patch = (fields: Partial<CaptionStyle>, group?: string) =>
    changeLook('style', (held) => ({ ...held, ...fields }), group);

  return {
    style,
    isPro,
    patch,
    /** Takes a whole style. A Pro user's animation carries over to one that has none. */
    adopt(this: void, name: string, wanted: CaptionStyle) {
      if (!isPro && isProStyle(wanted)) return tryOn(name, wanted);
      changeLook('style', (held) =>
        isPro && !wanted.animation ? { ...wanted, animation: held.animation } : wanted,
      );
    },
    animate(this: void, name: string, animation: string | null) {
      if (!isPro && animation) tryOn(name, { ...style, animation });
      else patch({ animation });
    },
  };
}
