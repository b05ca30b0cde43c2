import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CaptionStyle } from '@/captions/styles/schema';
import { colors, radii, space, tint } from '@/constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Tappable } from '../controls/Tappable';
import { gridFor, StylePreviews } from './StylePreviews';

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
  onSelect: (option: StyleOption<Id>) => void;
  /** Names the group for a screen reader. */
  label?: string;
}

/** Lighter and darker than most captions, as footage is. */
const FOOTAGE = [tint(colors.textSoft, 0.55), tint(colors.textSoft, 0.12)] as const;

/** Live previews of styles, animations or fonts, in a grid that fills its width. */
export function StylePicker<Id extends string>({
  options,
  selectedId,
  sample,
  onSelect,
  label,
}: StylePickerProps<Id>) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const grid = useMemo(() => gridFor(width), [width]);
  const previews = useMemo(() => options.map(({ style }) => style), [options]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{ height: Math.ceil(options.length / grid.columns) * grid.down }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {options.map((option, index) => {
        const selected = option.id === selectedId;
        return (
          <Tappable
            key={option.id}
            role="radio"
            aria-checked={selected}
            label={option.locked ? t('common.needsPro', { name: option.label }) : option.label}
            onPress={() => onSelect(option)}
            style={[
              styles.option,
              {
                width: grid.tile.width,
                left: (index % grid.columns) * grid.across,
                top: Math.floor(index / grid.columns) * grid.down,
              },
            ]}
          >
            <LinearGradient colors={FOOTAGE} style={[styles.tile, grid.tile]}>
              <View style={[styles.frame, selected && styles.selected]} />
            </LinearGradient>
            <View style={styles.name}>
              {option.locked && <Icon name="lock-closed" size={12} color="gold" />}
              <AppText
                variant="tiny"
                color={selected ? 'accentBright' : 'textSoft'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
      {width > 0 && (
        <View style={styles.previews}>
          <StylePreviews styles={previews} sample={sample} grid={grid} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { position: 'absolute', gap: 2 },
  tile: { borderRadius: radii.control, overflow: 'hidden' },
  frame: { flex: 1, borderRadius: radii.control },
  selected: { borderWidth: 3, borderColor: colors.accent },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  previews: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
