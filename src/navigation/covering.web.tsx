import { useIsFocused } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';

/** In a browser a detached screen has no size, so none is detached. Screens change without animation there. */
export const coveringOptions = (): StackNavigationOptions => ({ detachPreviousScreen: false });

/** Keeps a covered screen from being painted, and from the keyboard and screen readers. */
export function Coverable({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}
