import { useSyncExternalStore } from 'react';
import type { Store } from '@/utils/store';

/** Follows a store, or one part of it. The selector must give a value that the store holds, not a new object. */
export function useStore<T>(store: Store<T>): T;
export function useStore<T, S>(store: Store<T>, select: (value: T) => S): S;
export function useStore<T, S>(store: Store<T>, select?: (value: T) => S): T | S {
  return useSyncExternalStore<T | S>(store.subscribe, () => (select ? select(store.get()) : store.get()));
}
