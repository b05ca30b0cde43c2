import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';
import { AppText } from '../display/AppText';
import type { ChoiceProps } from './Chip';
import { Icon } from '../display/Icon';
import { Tappable } from './Tappable';

/** A few choices that share one bar. An option's icon sits above its label. A `quiet` bar is tinted, not filled. */
export function Segmented<T>({
  label,
  options,
  value,
  onChange,
  quiet,
}: ChoiceProps<T> & { quiet?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const selected = option.value === value;
        const color = !selected ? 'textSoft' : quiet ? 'text' : 'ground';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && (quiet ? styles.tinted : styles.filled)]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText
              variant={option.icon ? 'tiny' : 'smallStrong'}
              color={color}
              center
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: space.xs, borderRadius: radii.card, backgroundColor: colors.field },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.selected, borderWidth: 1.5, borderColor: colors.fieldBorder },
  label: { maxWidth: '100%' },
});
