import { StyleSheet, View } from 'react-native';
import { colors, type Tone, tones } from '@/constants/theme';
import { clamp } from '@/utils/numbers';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  tone = 'accent',
}: {
  share: number;
  label: string;
  tone?: Tone;
}) {
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.cardBorder,
    overflow: 'hidden',
    alignSelf: 'stretch',
  },
  fill: { height: 6, borderRadius: 3 },
});
