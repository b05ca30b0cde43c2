import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createLayoutCache, type LayoutRequest } from '@/rendering/layoutCache';
import type { CaptionLayout, CaptionRenderer } from '@/rendering/types';

/** A browser has one thread, where scheduling would only cost a frame. */
const onDrawingThread = Platform.OS === 'web' ? (work: () => void) => work() : scheduleOnUI;

/** Calls `step` with 1 now, and with each number up to `count` after a pause. Gives the way to stop. */
export function inSteps(count: number, pauseMs: number, step: (n: number) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  (function take(n: number) {
    step(n);
    if (n < count) timer = setTimeout(take, pauseMs, n + 1);
  })(1);
  return () => clearTimeout(timer);
}

/** Layouts that are made on the JavaScript thread and drawn on the UI thread. */
export function useLayouts() {
  const [cache] = useState(createLayoutCache);
  /** `version` tells a worklet that they changed. */
  const staged = useSharedValue<{ version: number; layouts: CaptionLayout[] }>({ version: 0, layouts: [] });

  // The swap and the disposal are one step on the drawing thread, so a freed picture is never drawn.
  const swap = useCallback(
    (layouts: CaptionLayout[], retired: SkPicture[]) =>
      onDrawingThread(() => {
        'worklet';
        staged.set({ version: staged.get().version + 1, layouts });
        for (const picture of retired) picture.dispose();
      }),
    [staged],
  );

  const stage = useCallback(
    (renderer: CaptionRenderer, requests: LayoutRequest[], urgent?: number) => {
      const { layouts, retired } = cache.keep(renderer, requests, urgent);
      swap(layouts, retired);
      return layouts;
    },
    [cache, swap],
  );

  useEffect(() => () => swap([], cache.clear()), [cache, swap]);
  return { staged, stage };
}
