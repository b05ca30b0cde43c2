import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { IconTile } from '@/components';
import { colors, radii, space, tint } from '@/constants/theme';
import { clamp } from '@/utils/numbers';

const LINE_WIDTHS = [0.7, 1, 0.9, 1, 0.5];
const PAGE_MS = 3200;

function Line({ index, written }: { index: number; written: SharedValue<number> }) {
  const ink = useAnimatedStyle(() => ({ transform: [{ scaleX: clamp(written.get() - index, 0, 1) }] }));
  return (
    <View style={[styles.line, { width: `${100 * LINE_WIDTHS[index]!}%` }]}>
      <Animated.View style={[styles.ink, ink]} />
    </View>
  );
}

/** A page that writes itself, line by line. With reduced motion it stands still. */
export function WritingLines() {
  const written = useSharedValue(0);
  useEffect(() => {
    const page = withTiming(LINE_WIDTHS.length + 1, { duration: PAGE_MS, easing: Easing.linear });
    written.set(withRepeat(page, -1));
  }, [written]);
  return (
    <View aria-hidden style={styles.page}>
      <IconTile name="sparkles" tone="ai" />
      <View style={styles.lines}>
        {LINE_WIDTHS.map((_, index) => (
          <Line key={index} index={index} written={written} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: tint(colors.violet, 0.1),
  },
  lines: { flex: 1, gap: space.md, paddingVertical: space.xs },
  line: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.cardBorder },
  ink: { flex: 1, backgroundColor: colors.violetText, transformOrigin: 'left' },
});
