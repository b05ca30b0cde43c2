import { useIsFocused } from '@react-navigation/native';
import { Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import {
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

/** A tile is laid out as a frame several times its size, since captions sit on whole pixels. */
const TILE_FRAME = { width: 496, height: 256 };
const LEAST_TILE_WIDTH = 98;

/** As many tiles as fit in a row, and the steps from one to the next, with room for a name under each. */
export function gridFor(width: number) {
  const columns = Math.max(2, Math.floor((width + space.sm) / (LEAST_TILE_WIDTH + space.sm)));
  const across = Math.max(LEAST_TILE_WIDTH / 2, (width + space.sm) / columns);
  const tile = {
    width: across - space.sm,
    height: Math.round(((across - space.sm) * TILE_FRAME.height) / TILE_FRAME.width),
  };
  return { width, columns, tile, across, down: tile.height + space.xl };
}

const TILE_SIZE_PT = 305;
const TICK_MS = 33;

/** Without motion, a preview rests on its last word. */
function timeIn({ timeline }: CaptionLayout, clockMs: number | null): number {
  'worklet';
  return clockMs === null ? timeline.endMs - 1 : clockMs % timeline.endMs;
}

interface StylePreviewsProps {
  styles: CaptionStyle[];
  sample: string;
  grid: ReturnType<typeof gridFor>;
}

/** Every preview of a grid, on one canvas. */
export function StylePreviews({ styles, sample, grid }: StylePreviewsProps) {
  const { width, columns, tile, across, down } = grid;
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
  const painting = usePainting(width, (rows - 1) * down + tile.height);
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

  const scale = tile.width / TILE_FRAME.width;
  useAnimatedReaction(
    () => {
      const { version, layouts } = staged.get();
      const phases = layouts.map((layout) => phaseAt(layout.timeline, timeIn(layout, clockMs.get())));
      return [version, width, ...phases].join(' ');
    },
    (key, before) => {
      if (key === before) return;
      paint((canvas) => {
        staged.get().layouts.forEach((layout, index) => {
          canvas.save();
          canvas.translate((index % columns) * across, Math.floor(index / columns) * down);
          canvas.scale(scale, scale);
          drawCaption(Skia, canvas, layout, timeIn(layout, clockMs.get()));
          canvas.restore();
        });
      });
    },
    [width, columns, across, down, scale, paint],
  );

  return painting.canvas;
}
