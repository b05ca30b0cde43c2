import { useNavigation } from '@react-navigation/native';
import { isProStyle } from '@/captions/styles/pro';
import type { CaptionStyle } from '@/captions/styles/schema';
import { usePlan } from '@/hooks/usePlan';
import { useEditor, useLook } from '../editor';

/** The style being edited, and the ways to change it. */
export function useStyling() {
  const navigation = useNavigation();
  const { changeLook } = useEditor();
  const { isPro } = usePlan();
  const patch = (fields: Partial<CaptionStyle>, group?: string) =>
    changeLook('style', (held) => ({ ...held, ...fields }), group);
  const isLocked = (style: CaptionStyle) => !isPro && isProStyle(style);
  const showPaywall = () => navigation.navigate('Paywall', { reason: 'editor.style.needsPro' });

  return {
    style: useLook('style'),
    isPro,
    isLocked,
    showPaywall,
    patch,
    /** Takes a whole style. A Pro user's animation carries over to one that has none. */
    adopt(this: void, style: CaptionStyle) {
      if (isLocked(style)) return showPaywall();
      changeLook('style', (held) =>
        isPro && !style.animation ? { ...style, animation: held.animation } : style,
      );
    },
  };
}
