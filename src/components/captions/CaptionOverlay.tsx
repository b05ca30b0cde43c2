import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Layers, layersOf } from '@/captions/layers';
import { phaseAt } from '@/captions/animations/timeline';
import type { Captions, Size, Span } from '@/captions/model';
import { useCaptionRenderer } from '@/hooks/useCaptionRenderer';
import { drawCaption } from '@/rendering/draw';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { boxInShares, centreOf, grown, moved } from '@/rendering/geometry';
import { AHEAD, layoutAt, previewWindow } from '@/rendering/previewWindow';
import type { Point, Rect } from '@/rendering/types';
import { inSteps, useLayouts } from './useLayouts';
import { usePainting } from './usePainting';

interface CaptionOverlayProps extends Size {
  captions: Captions;
  /** The video's displayed size. `width` and `height` are its size on screen. */
  frame: Size;
  timeMs: SharedValue<number>;
  /** The box of the caption that shows, in shares of the frame and without `offset`. Called when it changes. */
  onBounds?: (bounds: Rect | null) => void;
  /** Added to the caption's position, in shares of the frame, while it is dragged. */
  offset?: SharedValue<Point>;
}

const NOWHERE: Rect = { x: 0, y: 0, width: 0, height: 0 };
/** After an edit, the captions to come are laid out one at a time, once the one on show has been drawn. */
const LOOK_AHEAD_AFTER_MS = 250;
const ALWAYS: Span = { startMs: -Infinity, endMs: Infinity };

/** The captions over a playing video. Playback renders nothing in React, and draws only when the picture changes. */
export function CaptionOverlay({
  captions,
  frame,
  width,
  height,
  timeMs,
  onBounds,
  offset,
}: CaptionOverlayProps) {
  const layers = layersOf(captions);
  const renderer = useCaptionRenderer(useMemo(() => fontsNeededBy(layers), [layers]));
  const { staged, stage } = useLayouts();
  const { canvas, paint } = usePainting(width, height);
  /** While the time stays in here, the JavaScript thread has nothing to do. */
  const steady = useSharedValue(ALWAYS);
  const latest = useRef<{
    layers: Layers;
    frame: Size;
    renderer: typeof renderer;
    onBounds: typeof onBounds;
  }>(null);
  const reported = useRef<string>(undefined);

  const refresh = useCallback(
    (urgent?: number) => {
      if (!latest.current?.renderer) return;
      const { renderer, layers, frame, onBounds } = latest.current;
      const now = Math.floor(timeMs.get());
      const window = previewWindow(layers, frame, now);
      const showing = layoutAt(stage(renderer, window.requests, urgent), now);
      steady.set(window.steady);
      const bounds = showing ? boxInShares(showing) : null;
      const report = onBounds && JSON.stringify(bounds);
      if (report !== reported.current) onBounds?.(bounds);
      reported.current = report;
    },
    [timeMs, stage, steady],
  );

  useLayoutEffect(() => {
    latest.current = { layers, frame, renderer, onBounds };
    return () => {
      latest.current = null;
    };
  });
  const wantsBounds = onBounds !== undefined;
  useEffect(
    () => inSteps(1 + AHEAD, LOOK_AHEAD_AFTER_MS, refresh),
    [refresh, renderer, layers, frame.width, frame.height, wantsBounds],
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
      const layout = layoutAt(layouts, now);
      const drag = offset?.get();
      const phase = layout && `${layout.timeline.startMs}:${phaseAt(layout.timeline, now)}`;
      return phase ? [version, phase, drag?.x, drag?.y, scaleX, scaleY].join(' ') : '';
    },
    (key, before) => {
      if (key === before) return;
      const now = Math.floor(timeMs.get());
      const layout = layoutAt(staged.get().layouts, now);
      if (!layout) return paint(() => {}, NOWHERE);
      const reach = moved(layout.reach, centreOf(layout, offset?.get()));
      paint(
        (surface) => {
          surface.scale(scaleX, scaleY);
          drawCaption(Skia, surface, layout, now, offset?.get());
        },
        grown(
          {
            x: reach.x * scaleX,
            y: reach.y * scaleY,
            width: reach.width * scaleX,
            height: reach.height * scaleY,
          },
          1,
          1,
        ),
      );
    },
    [timeMs, offset, scaleX, scaleY, paint],
  );

  return <View testID="caption-overlay">{canvas}</View>;
}
