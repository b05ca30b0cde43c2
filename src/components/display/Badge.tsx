import { StyleSheet, View } from 'react-native';
import { radii, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Badge({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint(fill, 0.12) }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="tiny" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
});
