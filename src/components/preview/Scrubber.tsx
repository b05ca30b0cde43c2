import { useMemo } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { colors, sizes, space } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import type { Playback } from '@/hooks/usePlayback';
import { formatDuration } from '@/utils/format';

interface ScrubberProps {
  playback: Pick<Playback, 'timeMs' | 'seek'>;
  durationMs: number;
}

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** A read-only input is the one text that Reanimated can change without a render. */
export function Clock({ playback: { timeMs }, durationMs }: ScrubberProps) {
  const total = formatDuration(durationMs);
  const text = useDerivedValue(() => `${formatDuration(timeMs.get())} / ${total}`);
  const props = useAnimatedProps(() => ({ text: text.get() }) as TextInputProps);
  return (
    <AnimatedInput
      aria-hidden
      tabIndex={-1}
      readOnly
      maxFontSizeMultiplier={1}
      defaultValue={`0:00 / ${total}`}
      animatedProps={props}
      style={[styles.clock, { width: total.length * 15 + 14 }]}
    />
  );
}

/** The whole video at a glance: a tap or drag goes anywhere in it. It fills the rest of its row. */
export function Scrubber({ playback, durationMs }: ScrubberProps) {
  const { timeMs } = playback;
  const width = useSharedValue(0);
  const played = useDerivedValue(() => Math.round((timeMs.get() / durationMs) * width.get()));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: played.get() }] }));
  const fill = useAnimatedStyle(() => ({ transform: [{ translateX: played.get() - width.get() }] }));
  const drag = useMemo(() => {
    const seek = ({ x }: { x: number }) => playback.seek((x / width.get()) * durationMs);
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seek).onUpdate(seek);
  }, [playback, durationMs, width]);
  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        testID="scrubber"
        style={styles.scrubber}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && width.set(layout.width)}
      >
        <View style={styles.rail}>
          <Animated.View style={[styles.fill, fill]} />
        </View>
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clock: {
    ...textStyle('caption', false),
    color: colors.textSoft,
    padding: 0,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
  scrubber: { flex: 1, height: sizes.touch, marginHorizontal: space.sm, justifyContent: 'center' },
  rail: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.divider },
  fill: { height: 4, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    left: -7,
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: colors.accent,
  },
});
