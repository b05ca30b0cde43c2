import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { CaptionStyle } from '@/captions/styles/schema';
import { colors, radii, space, tint } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { ROW_PITCH, StylePreviews, TILE, TILE_PITCH } from './StylePreviews';

export interface StyleOption<Id extends string = string> {
  id: Id;
  label: string;
  style: CaptionStyle;
  /** It needs Pro. It can still be chosen: the caller decides what follows. */
  locked?: boolean;
}

interface StylePickerProps<Id extends string> {
  options: readonly StyleOption<Id>[];
  selectedId: string | null;
  /** A few words. A smart style shows words of its own that set it off. */
  sample: string;
  onSelect: (id: Id) => void;
  /** Names the group for a screen reader. */
  label?: string;
}

const GAP = TILE_PITCH - TILE.width;

/** Lighter and darker than most captions, as footage is. */
const FOOTAGE = [tint(colors.textSoft, 0.55), tint(colors.textSoft, 0.12)] as const;

/** Live previews of styles, animations or fonts: a strip under a thumb, and a grid where there is room. */
export function StylePicker<Id extends string>({
  options,
  selectedId,
  sample,
  onSelect,
  label,
}: StylePickerProps<Id>) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const grid = useWide();
  const columns = Math.max(1, grid ? Math.floor((width + GAP) / TILE_PITCH) : options.length);
  const strip = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const previews = useMemo(() => options.map(({ style }) => style), [options]);

  const selectedAt = options.findIndex(({ id }) => id === selectedId);
  useEffect(() => {
    const left = selectedAt * TILE_PITCH;
    const hidden = left < scrollX.get() || left + TILE.width > scrollX.get() + width;
    if (!grid && width > 0 && selectedAt >= 0 && hidden) {
      strip.current?.scrollTo({ x: left - (width - TILE.width) / 2, animated: false });
    }
  }, [grid, selectedAt, width, strip, scrollX]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Animated.ScrollView
        ref={strip}
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={1}
        contentContainerStyle={grid ? [styles.grid, { width }] : styles.strip}
      >
        {options.map((option) => {
          const selected = option.id === selectedId;
          return (
            <Tappable
              key={option.id}
              role="radio"
              aria-checked={selected}
              label={option.locked ? t('common.needsPro', { name: option.label }) : option.label}
              onPress={() => onSelect(option.id)}
              style={[styles.option, grid && { height: ROW_PITCH }]}
            >
              <LinearGradient colors={FOOTAGE} style={styles.tile}>
                <View style={[styles.frame, selected && styles.selected]} />
              </LinearGradient>
              <View style={styles.name}>
                {option.locked && <Icon name="lock-closed" size={12} color="gold" />}
                <AppText
                  variant="tiny"
                  color={selected ? 'accentBright' : 'textSoft'}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </Animated.ScrollView>
      {width > 0 && (
        <View style={styles.previews}>
          <StylePreviews
            styles={previews}
            sample={sample}
            width={width}
            columns={columns}
            scrollX={scrollX}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: GAP, paddingBottom: space.xs },
  grid: { flexWrap: 'wrap', columnGap: GAP },
  option: { width: TILE.width, gap: space.xs },
  tile: { ...TILE, borderRadius: radii.control, overflow: 'hidden' },
  frame: { flex: 1, borderRadius: radii.control },
  selected: { borderWidth: 3, borderColor: colors.accent },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  previews: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
