import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/constants/theme';
import { AppText } from '../display/AppText';
import { Tappable } from './Tappable';

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function ToggleRow({ label, description, value, onChange }: ToggleRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant="smallStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  words: { flex: 1 },
  track: { width: 48, borderRadius: 14, padding: 3, borderWidth: 1.5, borderColor: colors.textMuted },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 19, height: 19, borderRadius: 10, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.ground },
});
