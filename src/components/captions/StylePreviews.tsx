import { useIsFocused } from '@react-navigation/native';
import { Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { phaseAt } from '@/captions/animations/timeline';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import { sampleFor } from '@/captions/styles/samples';
import type { CaptionStyle } from '@/captions/styles/schema';
import { space } from '@/constants/theme';
import { useCaptionRenderer } from '@/hooks/useCaptionRenderer';
import { drawCaption } from '@/rendering/draw';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import type { CaptionLayout } from '@/rendering/types';
import { inSteps, useLayouts } from './useLayouts';
import { usePainting } from './usePainting';

export const TILE = { width: 124, height: 68 };
export const TILE_PITCH = TILE.width + space.sm;

/** From one row of a grid to the next, with room for a name. */
export const ROW_PITCH = TILE.height + space.xxl;

/** A tile is laid out as a frame this many times its size, since captions sit on whole pixels. */
const DETAIL = 4;
const TILE_FRAME = { width: TILE.width * DETAIL, height: TILE.height * DETAIL };
const TILE_SIZE_PT = 290;
const TICK_MS = 33;

/** Without motion, a preview rests on its last word. */
function timeIn({ timeline }: CaptionLayout, clockMs: number | null): number {
  'worklet';
  return clockMs === null ? timeline.endMs - 1 : clockMs % timeline.endMs;
}

interface StylePreviewsProps {
  styles: CaptionStyle[];
  sample: string;
  width: number;
  /** Tiles in a row. A strip has them all in one. */
  columns: number;
  scrollX: SharedValue<number>;
}

/** Every preview of a strip on one canvas, as wide as the strip's window. Only the tiles in view are drawn. */
export function StylePreviews({ styles, sample, width, columns, scrollX }: StylePreviewsProps) {
  const requests = useMemo(
    () =>
      styles.map((style) => ({
        segment: sampleFor(style, sample),
        look: { ...DEFAULT_LOOK, style: { ...style, sizePt: TILE_SIZE_PT }, position: { x: 0.5, y: 0.5 } },
        frame: TILE_FRAME,
      })),
    [styles, sample],
  );
  const renderer = useCaptionRenderer(
    fontsNeededBy(...requests.map(({ look, segment }) => ({ look, segments: [segment] }))),
  );
  const { staged, stage } = useLayouts();
  const rows = Math.max(1, Math.ceil(styles.length / columns));
  const painting = usePainting(width, (rows - 1) * ROW_PITCH + TILE.height);
  const { paint } = painting;
  // All the tiles at once would hold the thread for a quarter of a second on a slow phone.
  useEffect(
    () => renderer && inSteps(requests.length, 0, (n) => stage(renderer, requests, n)),
    [renderer, requests, stage],
  );

  const clockMs = useSharedValue<number | null>(null);
  const focused = useIsFocused();
  const moving = !useReducedMotion() && focused;
  const clock = useFrameCallback(({ timestamp }) => clockMs.set(timestamp - (timestamp % TICK_MS)), false);
  useEffect(() => clock.setActive(moving), [clock, moving]);

  const inView = () => {
    'worklet';
    return staged
      .get()
      .layouts.map((layout, index) => ({
        layout,
        x: (index % columns) * TILE_PITCH - scrollX.get(),
        y: Math.floor(index / columns) * ROW_PITCH,
      }))
      .filter(({ x }) => x > -TILE.width && x < width);
  };
  useAnimatedReaction(
    () => {
      const phases = inView().map(({ layout }) => phaseAt(layout.timeline, timeIn(layout, clockMs.get())));
      return [staged.get().version, scrollX.get(), width, columns, ...phases].join(' ');
    },
    (key, before) => {
      if (key === before) return;
      paint((canvas) => {
        for (const { layout, x, y } of inView()) {
          canvas.save();
          canvas.translate(x, y);
          canvas.scale(1 / DETAIL, 1 / DETAIL);
          drawCaption(Skia, canvas, layout, timeIn(layout, clockMs.get()));
          canvas.restore();
        }
      });
    },
    [width, columns, paint],
  );

  return painting.canvas;
}
