import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, tint, type Tone, tones } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font as Record<string, number>;

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({
  name,
  tone = 'accent',
  size = 48,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(tones[tone].fill, 0.15) }]}>
      <Icon name={name} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.button, alignItems: 'center', justifyContent: 'center' },
});
