import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Segment } from '@/captions/model';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import type { Review } from './review';
import { SegmentEditor } from './SegmentEditor';
import { SegmentRow } from './SegmentRow';
import { usePlayingId } from './usePlayingId';

/** A new object each time, so that choosing the same caption again scrolls back to it. */
export interface Selection {
  segmentId: string | null;
}

/** Every caption, of which only those near the screen are mounted. */
export function SegmentList({ review, selection }: { review: Review; selection: Selection }) {
  const { session, playback } = review;
  const segments = useStore(session, (state) => state.captions.segments);
  const playingId = usePlayingId(review);
  const list = useRef<FlashListRef<Segment>>(null);
  const scrolledAway = useRef(false);
  const [height, setHeight] = useState(0);

  /** Scrolls as little as shows the whole caption. One too tall for the list shows its top, where the fields are. */
  const reveal = useEffectEvent((segmentId: string | null) => {
    const index = segments.findIndex(({ id }) => id === segmentId);
    const view = list.current;
    const row = index < 0 ? undefined : view?.getLayout(index);
    if (!view || !row) return;
    const top = row.y + view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset();
    if (top >= 0 && top + row.height <= height) return;
    const justBelow = top > 0 && top < height && row.height <= height;
    void view.scrollToIndex({ index, viewPosition: justBelow ? 1 : 0 });
  });

  // The keyboard shortens the list, so this also keeps the field that is being typed in above it.
  useEffect(() => {
    const frame = requestAnimationFrame(() => reveal(selection.segmentId));
    return () => cancelAnimationFrame(frame);
  }, [selection, height]);

  useEffect(() => playback.playing.subscribe(() => (scrolledAway.current = false)), [playback]);
  useEffect(() => playingId.subscribe(() => !scrolledAway.current && reveal(playingId.get())), [playingId]);

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <FlashList
        ref={list}
        data={segments}
        extraData={selection}
        keyExtractor={(segment) => segment.id}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => (scrolledAway.current = true)}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {item.id === selection.segmentId ? (
              <SegmentEditor
                key={item.id}
                review={review}
                segment={item}
                isLast={index === segments.length - 1}
              />
            ) : (
              <SegmentRow review={review} segment={item} playingId={playingId} />
            )}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
