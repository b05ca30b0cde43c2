import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstEndingAfter, type Segment, type Span, type Word } from '@/captions/model';
import { AppText, Tappable } from '@/components';
import { colors, radii, sizes, tint } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';

export const CHIP_HEIGHT = sizes.touch;

export const placeOnTrack = ({ startMs, endMs }: Span, scale: number) => ({
  left: startMs * scale,
  width: (endMs - startMs) * scale,
});

interface Shared {
  scale: number;
  onTap: (word: Word) => void;
}

export const ChipText = ({ text, color = 'text' }: { text: string; color?: 'text' | 'ground' }) => (
  <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
    {text}
  </AppText>
);

const WordChip = memo(function WordChip({ word, scale, onTap }: Shared & { word: Word }) {
  return (
    <Tappable
      label={word.text}
      tabIndex={-1}
      testID="word-chip"
      onPress={() => onTap(word)}
      style={[styles.chip, word.unsure && styles.unsure, placeOnTrack(word, scale)]}
    >
      <ChipText text={word.text} />
    </Tappable>
  );
});

/** A caption's words, over a bar that shows how long it stays on screen. */
const SegmentChips = memo(function SegmentChips({ segment, ...shared }: Shared & { segment: Segment }) {
  const { left, width } = placeOnTrack(segment, shared.scale);
  return (
    <>
      <View
        style={[
          styles.bar,
          segment.look && styles.ownLook,
          { left: left + 1, width: Math.max(1, width - 2) },
        ]}
      />
      {segment.words.map((word) => (
        <WordChip key={word.id} word={word} {...shared} />
      ))}
    </>
  );
});

export function WordChips({ startMs, endMs, ...shared }: Shared & Span) {
  const segments = useStore(useEditor().session, (state) => state.captions.segments);
  return segments
    .slice(firstEndingAfter(segments, startMs), firstEndingAfter(segments, endMs) + 1)
    .map((segment) => <SegmentChips key={segment.id} segment={segment} {...shared} />);
}

export const chipShape = {
  position: 'absolute',
  top: 0,
  height: CHIP_HEIGHT,
  borderRadius: radii.small,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  chip: {
    ...chipShape,
    borderWidth: 1,
    borderColor: tint(colors.accent, 0.5),
    backgroundColor: colors.selected,
  },
  unsure: { borderColor: colors.warning, backgroundColor: tint(colors.warning, 0.15) },
  text: { maxWidth: '100%', userSelect: 'none' },
  bar: {
    position: 'absolute',
    top: CHIP_HEIGHT + 3,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  ownLook: { backgroundColor: colors.violetText },
});
