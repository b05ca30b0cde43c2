import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import type { WheelActions } from './useWheel';

/** The wheel scrolls. With Ctrl, which is also how a browser reports a trackpad's pinch, it zooms. */
export function useWheel(view: RefObject<View | null>, { scrollBy, zoomBy }: WheelActions): void {
  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    if (event.ctrlKey || event.metaKey) zoomBy(2 ** (-event.deltaY / 200));
    else scrollBy(event.deltaX + event.deltaY);
  });
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listener = (event: WheelEvent) => onWheel(event);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view]);
}
