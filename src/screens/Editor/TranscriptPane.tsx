import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { isCut, keptRanges } from '@/captions/cuts';
import { type Segment, textOf } from '@/captions/model';
import { AppText, SectionTitle, Tappable } from '@/components';
import { colors, radii, sizes, space } from '@/constants/theme';
import { struck } from '@/constants/typography';
import { useStore } from '@/hooks/useStore';
import { formatDuration } from '@/utils/format';
import { useEditor, usePart } from './editor';

/** A click goes to the caption, and another edits it. */
const Line = memo(function Line({ segment }: { segment: Segment }) {
  const { selection, durationMs, typeInCaption } = useEditor();
  const selected = useStore(selection, (held) => held?.segment.id === segment.id);
  const kept = keptRanges(usePart('cuts'), durationMs);
  const [time, text] = [formatDuration(segment.startMs), textOf(segment)];
  return (
    <Tappable
      repeats
      testID="transcript-line"
      label={`${time} ${text}`}
      aria-current={selected}
      onPress={() => (selected ? typeInCaption() : selection.goTo(segment.words[0]))}
      style={[styles.line, selected && styles.selected]}
    >
      <AppText variant="caption" color={selected ? 'accentBright' : 'textMuted'} style={styles.time}>
        {time}
      </AppText>
      <AppText variant="small" style={styles.fill}>
        {segment.words.some((word) => isCut(kept, word))
          ? segment.words.map((word) => (
              <Text key={word.id} style={isCut(kept, word) && struck}>{`${word.text} `}</Text>
            ))
          : text}
      </AppText>
    </Tappable>
  );
});

const renderLine = ({ item }: { item: Segment }) => <Line segment={item} />;
const idOf = ({ id }: Segment) => id;

/** Every caption beside the video, keeping up with the playhead. */
export function TranscriptPane() {
  const { t } = useTranslation();
  const { session, selection } = useEditor();
  const segments = usePart('segments');
  const list = useRef<FlashListRef<Segment>>(null);

  useEffect(() => {
    let lastId: string | undefined;
    return selection.subscribe(() => {
      const segment = selection.get()?.segment;
      if (!segment || segment.id === lastId || !list.current) return;
      lastId = segment.id;
      const index = session.get().captions.segments.indexOf(segment);
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (index <= startIndex || index >= endIndex)
        void list.current.scrollToIndex({ index, animated: false, viewPosition: 0.25 });
    });
  }, [session, selection]);

  return (
    <>
      <View style={styles.head}>
        <SectionTitle>{t('transcript.title')}</SectionTitle>
      </View>
      <FlashList ref={list} data={segments} keyExtractor={idOf} renderItem={renderLine} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.sm },
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected },
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
