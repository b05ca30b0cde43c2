import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { phaseAt } from '@/captions/animations/timeline';
import type { Size, Span } from '@/captions/model';
import { drawCaption } from '@/rendering/draw';
import { centreOf, grown, moved, scaled, union } from '@/rendering/geometry';
import { layoutsAt, type PreviewWindow } from '@/rendering/previewWindow';
import type { CaptionLayout, CaptionRenderer, Point, Rect } from '@/rendering/types';
import { inSteps, useLayouts } from './useLayouts';
import { usePainting } from './usePainting';

interface OverlayLayerProps extends Size {
  renderer: CaptionRenderer | undefined;
  /** A new function means that the layer's content has changed. */
  windowAt: (timeMs: number) => PreviewWindow;
  frame: Size;
  timeMs: SharedValue<number>;
  offset?: SharedValue<Point>;
  /** Gets what shows, whenever that may have changed. */
  onShown?: (layouts: CaptionLayout[]) => void;
}

const NOWHERE: Rect = { x: 0, y: 0, width: 0, height: 0 };
/** After an edit, the captions to come are laid out one at a time, once those on show have been drawn. */
const LOOK_AHEAD = { steps: 4, afterMs: 250 };
const ALWAYS: Span = { startMs: -Infinity, endMs: Infinity };

/** One canvas over a playing video. Playback renders nothing in React, and draws only when the picture changes. */
export function OverlayLayer(props: OverlayLayerProps) {
  const { renderer, windowAt, frame, width, height, timeMs, offset } = props;
  const { staged, stage } = useLayouts();
  const { canvas, paint } = usePainting(width, height);
  /** While the time stays in here, the JavaScript thread has nothing to do. */
  const steady = useSharedValue(ALWAYS);
  const latest = useRef<OverlayLayerProps>(null);

  const refresh = useCallback(
    (step = Infinity) => {
      if (!latest.current?.renderer) return;
      const { renderer, windowAt, onShown } = latest.current;
      const now = Math.floor(timeMs.get());
      const window = windowAt(now);
      const layouts = stage(renderer, window.requests, window.showing + step - 1);
      steady.set(window.steady);
      onShown?.(layoutsAt(layouts, now));
    },
    [timeMs, stage, steady],
  );

  useLayoutEffect(() => {
    latest.current = props;
    return () => {
      latest.current = null;
    };
  });
  const watched = props.onShown !== undefined;
  useEffect(
    () => inSteps(LOOK_AHEAD.steps, LOOK_AHEAD.afterMs, refresh),
    [refresh, renderer, windowAt, watched],
  );

  useAnimatedReaction(
    () => {
      const { startMs, endMs } = steady.get();
      return timeMs.get() < startMs || timeMs.get() >= endMs ? `${startMs}-${endMs}` : null;
    },
    (left, before) => {
      if (left !== null && left !== before) scheduleOnRN(refresh);
    },
    [timeMs, refresh],
  );

  const scaleX = width / frame.width;
  const scaleY = height / frame.height;
  useAnimatedReaction(
    () => {
      const now = Math.floor(timeMs.get());
      const { version, layouts } = staged.get();
      const drag = offset?.get();
      const phases = layoutsAt(layouts, now).map(
        ({ timeline }) => `${timeline.startMs}:${phaseAt(timeline, now)}`,
      );
      return phases.length > 0 ? [version, drag?.x, drag?.y, scaleX, scaleY, ...phases].join(' ') : '';
    },
    (key, before) => {
      if (key === before) return;
      const now = Math.floor(timeMs.get());
      const layouts = layoutsAt(staged.get().layouts, now);
      let reach: Rect | undefined;
      for (const layout of layouts)
        reach = union(reach, moved(layout.reach, centreOf(layout, offset?.get())));
      paint(
        (surface) => {
          surface.scale(scaleX, scaleY);
          for (const layout of layouts) drawCaption(Skia, surface, layout, now, offset?.get());
        },
        reach ? grown(scaled(reach, scaleX, scaleY), 1, 1) : NOWHERE,
      );
    },
    [timeMs, offset, scaleX, scaleY, paint],
  );

  return canvas;
}
