import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { IconButton, Row } from '@/components';
import { PlayButton } from '@/components/PlayButton';
import { colors, sizes, space } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { formatDuration } from '@/utils/format';
import { useEditor } from './editor';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** A read-only input is the one text that Reanimated can change without a render. */
function Clock() {
  const { playback, durationMs } = useEditor();
  const { timeMs } = playback;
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
      style={[styles.clock, { width: total.length * 15 + 22 }]}
    />
  );
}

/** The whole video at a glance: a tap or drag goes anywhere in it. */
function Scrubber() {
  const { playback, durationMs } = useEditor();
  const { timeMs } = playback;
  const width = useSharedValue(0);
  const played = useDerivedValue(() => Math.round((timeMs.get() / durationMs) * width.get()));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: played.get() }] }));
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
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        <View style={styles.rail} />
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
}

export function Transport() {
  const { t } = useTranslation();
  const { playback, stepCaption } = useEditor();
  return (
    <Row gap={0} style={styles.transport}>
      <IconButton
        repeats
        icon="play-skip-back"
        color="textSoft"
        label={t('editor.previousCaption')}
        onPress={() => stepCaption(-1)}
      />
      <PlayButton playback={playback} />
      <IconButton
        repeats
        icon="play-skip-forward"
        color="textSoft"
        label={t('editor.nextCaption')}
        onPress={() => stepCaption(1)}
      />
      <Scrubber />
      <Clock />
    </Row>
  );
}

const styles = StyleSheet.create({
  transport: { paddingVertical: space.xs, paddingLeft: space.xs, paddingRight: space.md },
  clock: {
    ...textStyle('caption', false),
    color: colors.textSoft,
    padding: 0,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
  scrubber: { flex: 1, height: sizes.touch, marginHorizontal: space.sm, justifyContent: 'center' },
  rail: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
  thumb: {
    position: 'absolute',
    left: -7,
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: colors.accent,
  },
});
