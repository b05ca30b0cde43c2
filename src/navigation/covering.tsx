import type { StackNavigationOptions } from '@react-navigation/stack';
import { Fragment } from 'react';

/**
 * A covered screen must keep its size, or its list would mount every row in trying to fill it. On a phone the
 * navigator takes the size away only when there is no animation at all, so reduced motion gets a fade.
 */
export const coveringOptions = (reducedMotion: boolean): StackNavigationOptions =>
  reducedMotion ? { animation: 'fade' } : {};

export const Coverable = Fragment;
