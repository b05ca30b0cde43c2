import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Store } from '@/utils/store';

/**
 * Follows a store, or one part of it. The selector must give a value that the store holds, not a new object.
 * A screen that another covers catches up when it shows again, so an edit renders only what is in view.
 */
export function useStore<T>(store: Store<T>): T;
export function useStore<T, S>(store: Store<T>, select: (value: T) => S): S;
export function useStore<T, S>({ get, subscribe }: Store<T>, select?: (value: T) => S): T | S {
  const screen = useContext(NavigationContext);
  const whileInView = useCallback(
    (listener: () => void) => {
      if (!screen) return subscribe(listener);
      const stops = [
        subscribe(() => screen.isFocused() && listener()),
        screen.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [screen, subscribe],
  );
  return useSyncExternalStore<T | S>(whileInView, () => (select ? select(get()) : get()));
}
