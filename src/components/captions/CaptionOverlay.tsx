import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { applyCuts, keptRanges, outputTime } from '@/captions/cuts';
import { layersOf } from '@/captions/layers';
import type { Captions, Size } from '@/captions/model';
import { useCaptionRenderer } from '@/hooks/useCaptionRenderer';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { boxInShares, captionBox } from '@/rendering/geometry';
import { captionWindow, stillWindow } from '@/rendering/previewWindow';
import type { CaptionLayout, Point, Rect } from '@/rendering/types';
import { OverlayLayer } from './OverlayLayer';

/** A title's box, in shares of the frame. */
export interface TitleBounds {
  id: string;
  rect: Rect;
}

interface CaptionOverlayProps extends Size {
  /** The whole document, in the source's time. */
  captions: Captions;
  /** The output's size. `width` and `height` are its size on screen. */
  frame: Size;
  /** The source's time. */
  timeMs: SharedValue<number>;
  /** The box of the caption that shows, in shares of the frame and without `offset`. Called when it changes. */
  onBounds?: (bounds: Rect | null) => void;
  /** The titles that show, from the back to the front. Called when they change. */
  onTitleBounds?: (titles: TitleBounds[]) => void;
  /** Added to the caption's position, in shares of the frame, while it is dragged. */
  offset?: SharedValue<Point>;
}

/** No source is this long, and nothing that the overlay draws depends on where the last kept range ends. */
const ENDLESS_MS = 2 ** 31;

/** Tells the listener what `read` makes of the layouts, when that differs from what it was last told. */
function useReport<T>(listener: ((value: T) => void) | undefined, read: (layouts: CaptionLayout[]) => T) {
  const told = useRef<string>(undefined);
  return (
    listener &&
    ((layouts: CaptionLayout[]) => {
      const value = read(layouts);
      const text = JSON.stringify(value);
      if (text !== told.current) listener(value);
      told.current = text;
    })
  );
}

/** All that an export lays over the picture, drawn as it will be: after the cuts, in the output's time. */
export function CaptionOverlay({
  captions,
  timeMs,
  onBounds,
  onTitleBounds,
  offset,
  ...sizes
}: CaptionOverlayProps) {
  const layers = layersOf(applyCuts(captions, ENDLESS_MS));
  const { look, titles, logo } = layers;
  const fontIds = useMemo(() => fontsNeededBy(layers), [layers]);
  const renderer = useCaptionRenderer(fontIds, logo ? [logo.imageId] : []);
  const kept = keptRanges(captions.cuts, ENDLESS_MS);
  const outputMs = useDerivedValue(() => outputTime(kept, timeMs.get()), [kept, timeMs]);

  const { width, height } = sizes.frame;
  const captionsAt = useCallback(
    (at: number) => captionWindow(layers, { width, height }, at),
    [layers, width, height],
  );
  const stillsAt = useCallback(
    (at: number) => stillWindow({ look, titles, logo, segments: [], second: [] }, { width, height }, at),
    [look, titles, logo, width, height],
  );
  const reportCaption = useReport(onBounds, captionBox);
  const reportTitles = useReport(onTitleBounds, (layouts) =>
    layouts
      .filter(({ id }) => id !== logo?.imageId)
      .map((layout) => ({ id: layout.id, rect: boxInShares(layout) })),
  );

  const shared = { ...sizes, renderer, timeMs: outputMs };
  // Titles and the logo have a canvas of their own, so that a moving word does not repaint them.
  return (
    <View style={{ width: sizes.width, height: sizes.height }}>
      {(captions.titles !== undefined || logo !== null) && (
        <View testID="title-overlay" style={StyleSheet.absoluteFill}>
          <OverlayLayer {...shared} windowAt={stillsAt} onShown={reportTitles} />
        </View>
      )}
      <View testID="caption-overlay">
        <OverlayLayer {...shared} windowAt={captionsAt} offset={offset} onShown={reportCaption} />
      </View>
    </View>
  );
}
