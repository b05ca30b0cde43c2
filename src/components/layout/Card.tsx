import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Tappable } from '../controls/Tappable';

type CardProps = {
  children: ReactNode;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

/** A card that is tapped as a whole must hold no other control. */
export function Card({ selected, style, onPress, label, ...props }: CardProps) {
  const look = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Tappable label={label} onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 2,
    borderRadius: radii.card,
    padding: space.lg,
    gap: space.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
});
