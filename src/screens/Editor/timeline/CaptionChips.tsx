import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstEndingAfter, type Segment, type Span, textOf, type Word } from '@/captions/model';
import { AppText, Tappable } from '@/components';
import { colors, tint } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor, usePart } from '../editor';
import { Marks } from './Marks';
import { CHIP_HEIGHT, chipShape, placeOnTrack, WAVE_HEIGHT } from './metrics';
import { detailAt } from './zoom';

export interface ChipProps {
  scale: number;
  /** False for the click that ends a drag. */
  isTap: () => boolean;
}

export const ChipText = ({ text, color = 'text' }: { text: string; color?: 'text' | 'ground' }) => (
  <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
    {text}
  </AppText>
);

const WordChip = memo(function WordChip({ word, scale, isTap }: ChipProps & { word: Word }) {
  const { selection } = useEditor();
  return (
    <Tappable
      label={word.text}
      tabIndex={-1}
      testID="word-chip"
      onPress={() => isTap() && selection.goTo(word)}
      style={[styles.chip, word.unsure && styles.unsure, placeOnTrack(word, scale)]}
    >
      <ChipText text={word.text} />
    </Tappable>
  );
});

/** A caption's words, over a bar that shows how long it stays on screen. */
const WordChips = memo(function WordChips({ segment, ...shared }: ChipProps & { segment: Segment }) {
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

const CaptionChip = memo(function CaptionChip({ segment, scale, isTap }: ChipProps & { segment: Segment }) {
  const { selection } = useEditor();
  const selected = useStore(selection, (held) => held?.segment.id === segment.id);
  const text = textOf(segment);
  return (
    <Tappable
      label={text}
      tabIndex={-1}
      testID="caption-chip"
      onPress={() => isTap() && selection.goTo(segment.words[0])}
      style={[styles.chip, styles.caption, selected && styles.selected, placeOnTrack(segment, scale)]}
    >
      <ChipText text={text} color={selected ? 'ground' : 'text'} />
    </Tappable>
  );
});

/** The captions of a stretch, in as much detail as the scale has room for. */
export function CaptionChips({ startMs, endMs, ...shared }: ChipProps & Span) {
  const segments = usePart('segments');
  const near = segments.slice(firstEndingAfter(segments, startMs), firstEndingAfter(segments, endMs) + 1);
  const detail = detailAt(shared.scale);
  if (detail === 'marks') {
    const lane = { top: WAVE_HEIGHT, height: CHIP_HEIGHT };
    return (
      <Marks
        testID="caption-marks"
        spans={near}
        scale={shared.scale}
        color={tint(colors.accent, 0.45)}
        {...lane}
      />
    );
  }
  const Chips = detail === 'words' ? WordChips : CaptionChip;
  return near.map((segment) => <Chips key={segment.id} segment={segment} {...shared} />);
}

const styles = StyleSheet.create({
  chip: {
    ...chipShape,
    borderWidth: 1,
    borderColor: tint(colors.accent, 0.5),
    backgroundColor: colors.selected,
  },
  caption: { alignItems: 'flex-start', paddingLeft: 3, overflow: 'hidden' },
  selected: { backgroundColor: colors.accent },
  unsure: { borderColor: colors.warning, backgroundColor: tint(colors.warning, 0.15) },
  text: { maxWidth: '100%', userSelect: 'none' },
  bar: {
    position: 'absolute',
    top: WAVE_HEIGHT + CHIP_HEIGHT + 2,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  ownLook: { backgroundColor: colors.violetText },
});
