import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { Segment } from '@/captions/model';
import { space } from '@/constants/theme';
import { usePlayingId } from '@/hooks/usePlayingId';
import { useStore } from '@/hooks/useStore';
import { GapRow } from './gaps/GapRow';
import { type ListedGap, rowsOf } from './gaps/rows';
import type { Review } from './review';
import { SegmentEditor } from './SegmentEditor';
import { SegmentRow } from './SegmentRow';
import { Translations } from './Translations';

/** A new object each time, so that choosing the same caption again scrolls back to it. */
export interface Selection {
  segmentId: string | null;
}

const MAX_JUMPS = 6;

/** Every caption and gap, of which only those near the screen are mounted. */
export function SegmentList({ review, selection }: { review: Review; selection: Selection }) {
  const { session, playback } = review;
  const rows = useStore(session, (state) => rowsOf(state.captions));
  const finalId = useStore(session, (state) => state.captions.segments.at(-1)?.id);
  const playingId = usePlayingId(review);
  const list = useRef<FlashListRef<Segment | ListedGap>>(null);
  const height = useRef(0);
  const editing = useRef(false);
  const wanted = useRef<string | null>(null);

  /** Where a caption lies, measured from the top of what the list shows. */
  function placeOf(segmentId: string | null) {
    const index = rowsOf(session.get().captions).findIndex(({ id }) => id === segmentId);
    const view = list.current;
    const row = index < 0 ? undefined : view?.getLayout(index);
    if (!view || !row) return null;
    const top = row.y + view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset();
    return { index, top, bottom: top + row.height };
  }

  /** Scrolls as little as shows the whole caption. One too tall for the list shows its top, where the fields are. */
  async function reveal(segmentId: string | null) {
    const busy = wanted.current !== null;
    wanted.current = segmentId;
    if (busy) return;
    // A far jump goes by estimated heights and can land beside its mark, so it is checked and made again.
    for (let jumps = 0; jumps < MAX_JUMPS; jumps++) {
      const place = placeOf(wanted.current);
      if (!place) break;
      const { index, top, bottom } = place;
      const fits = bottom - top <= height.current;
      if (top > -1 && (fits ? bottom < height.current + 1 : top < 1)) break;
      const justBelow = fits && top > 0 && top < 2 * height.current;
      await list.current?.scrollToIndex({ index, animated: false, viewPosition: justBelow ? 1 : 0 });
    }
    wanted.current = null;
  }

  const revealSelected = useEffectEvent(() => void reveal(selection.segmentId));
  const [shrinks, setShrinks] = useState(0);
  useEffect(() => {
    const frame = requestAnimationFrame(() => revealSelected());
    return () => cancelAnimationFrame(frame);
  }, [selection, shrinks]);

  /** The keyboard shortens the list, and the field that it opened for must stay above it. */
  function resize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height === 0) return;
    if (layout.height < height.current) setShrinks((count) => count + 1);
    height.current = layout.height;
  }

  /** The list keeps up with the video, unless the user is typing or has scrolled away from it. */
  const follow = useEffectEvent((lastId: string | null, id: string) => {
    const last = placeOf(lastId);
    if (!editing.current && (!last || (last.bottom > 0 && last.top < height.current))) void reveal(id);
  });
  useEffect(() => {
    let lastId: string | null = null;
    const stops = [
      playback.playing.subscribe(() => {
        lastId = null;
        editing.current = false;
      }),
      playingId.subscribe(() => {
        const id = playingId.get();
        if (!id) return;
        follow(lastId, id);
        lastId = id;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [playback, playingId]);

  return (
    <View style={styles.list} onLayout={resize} onFocus={() => (editing.current = true)}>
      <FlashList
        ref={list}
        data={rows}
        extraData={selection}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('words' in row ? 'caption' : 'gap')}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <View style={styles.item}>
            {!('words' in item) ? (
              <GapRow key={item.id} review={review} gap={item} />
            ) : item.id === selection.segmentId ? (
              <SegmentEditor key={item.id} review={review} segment={item} isLast={item.id === finalId} />
            ) : (
              <SegmentRow review={review} segment={item} playingId={playingId} />
            )}
            {'words' in item && <Translations review={review} segment={item} />}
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
