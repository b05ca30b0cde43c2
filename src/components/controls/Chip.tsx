import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is one choice of several; left out, it is an action. */
  selected?: boolean;
  icon?: IconName;
  /** Shows the gold lock of a Pro item. */
  locked?: boolean;
  tone?: Tone;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, icon, locked, tone = 'accent', disabled }: ChipProps) {
  const { t } = useTranslation();
  const { fill, text } = tones[tone];
  return (
    <Tappable
      label={locked ? t('common.needsPro', { name: label }) : label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, selected && { borderColor: fill, backgroundColor: tint(fill, 0.18) }]}
    >
      {icon && <Icon name={icon} size={16} color={text} />}
      <AppText variant="smallStrong" color={selected ? 'text' : 'textSoft'} style={styles.label}>
        {label}
      </AppText>
      {locked && <Icon name="lock-closed" size={14} color="gold" />}
    </Tappable>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
  icon?: IconName;
  locked?: boolean;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice among wrapping chips, under a label. */
export function ChipGroup<T>({ label, options, value, onChange, tone }: ChoiceProps<T> & { tone?: Tone }) {
  return (
    <View style={styles.group}>
      <AppText variant="label" color="textSoft" aria-hidden>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            {...chip}
            tone={tone}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
