import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, glow, radii, sizes, space, tint } from '@/constants/theme';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Tappable } from './Tappable';

const filled = (fill: string): ViewStyle => ({ backgroundColor: fill, boxShadow: glow(fill) });

const VARIANTS = {
  primary: { box: filled(colors.accent), text: 'ground' },
  pro: { box: filled(colors.gold), text: 'ground' },
  ai: { box: { ...filled(colors.violet), backgroundColor: colors.violetText }, text: 'ground' },
  danger: { box: { backgroundColor: colors.dangerFill }, text: 'text' },
  secondary: {
    box: {
      backgroundColor: tint(colors.accent, 0.15),
      borderWidth: 1.5,
      borderColor: tint(colors.accent, 0.5),
    },
    text: 'accentBright',
  },
  plain: { box: {}, text: 'accentBright' },
} satisfies Record<string, { box: ViewStyle; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 points high instead of 56. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const { box, text } = VARIANTS[variant];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      feel={compact || variant === 'plain' ? 'light' : 'medium'}
      style={[styles.button, box, compact && styles.compact, style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 22} color={text} />
      )}
      <AppText
        variant={compact ? 'smallStrong' : 'button'}
        color={text}
        center
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radii.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: {
    minHeight: sizes.touch,
    borderRadius: radii.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
