import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { firstEndingAfter } from '@/captions/model';
import { AppText, Icon } from '@/components';
import { colors, sizes, space, tint } from '@/constants/theme';
import type { Cue, PrompterSettings } from '@/services/scripts';
import { CueLine, LINE_EM } from './CueLine';
import type { Prompter } from './usePrompter';

/** The reading line is high on the screen, near the front camera, so that the eyes seem to meet the viewer's. */
const READING_SHARE = 0.22;
const CLEAR = tint(colors.black, 0);

interface PrompterTextProps {
  cues: Cue[];
  prompter: Prompter;
  settings: PrompterSettings;
  sinhala: boolean;
  /** The text may be changing size, so its scrolling is not the user's. */
  held: boolean;
  /** It lies over the camera's picture, which shows the countdown. */
  overCamera: boolean;
}

/** Brings each sentence to the reading line when it is due. While paused, scrolling sets the place. */
export function PrompterText({
  cues,
  prompter,
  settings: { size, mirror },
  sinhala,
  held,
  overCamera,
}: PrompterTextProps) {
  const { timeMs, count } = prompter;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [{ width, height: viewHeight }, setView] = useState({ width: 0, height: 0 });
  const [heights, setHeights] = useState<Record<number, number>>({});
  const onHeight = useCallback(
    // A screen that another covers measures as nothing.
    (index: number, height: number) => height > 0 && setHeights((all) => ({ ...all, [index]: height })),
    [],
  );

  const times = useMemo(() => [0, ...cues.map((cue) => cue.endMs)], [cues]);
  const offsets = useMemo(() => {
    const tops = [0];
    cues.forEach((_, index) => tops.push(tops[index]! + (heights[index] ?? 1)));
    return tops;
  }, [cues, heights]);

  const free = count === null && !held;
  /** The last offset that was set or read, which tells the user's scrolling from our own. */
  const known = useSharedValue(0);
  useAnimatedReaction(
    () => interpolate(timeMs.get(), times, offsets, 'clamp'),
    (offset) => {
      if (offset === known.get() || (free && Math.abs(offset - known.get()) < 1)) return;
      known.set(offset);
      scrollTo(scroller, 0, offset, false);
    },
    [times, offsets, free],
  );
  const onScroll = useAnimatedScrollHandler(
    ({ contentOffset }) => {
      const offset = Math.max(0, Math.min(contentOffset.y, offsets[offsets.length - 1]!));
      if (!free || Math.abs(offset - known.get()) < 2) return;
      known.set(offset);
      timeMs.set(interpolate(offset, offsets, times, 'clamp'));
    },
    [times, offsets, free],
  );

  const readingY = Math.round(overCamera ? size : viewHeight * READING_SHARE);
  const current = firstEndingAfter(cues, prompter.shownMs + 125);
  return (
    <View
      testID="prompter"
      style={[styles.stage, mirror && styles.mirrored]}
      onLayout={(event) => setView(event.nativeEvent.layout)}
    >
      <Animated.ScrollView
        ref={scroller}
        testID="prompter-text"
        onScroll={onScroll}
        scrollEventThrottle={16}
        scrollEnabled={free}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <Pressable
          accessible={false}
          onPress={prompter.toggle}
          style={[styles.page, { paddingTop: readingY, paddingBottom: viewHeight - readingY + 2 }]}
        >
          {cues.map((cue, index) => (
            <CueLine
              key={index}
              cue={cue}
              index={index}
              size={size}
              sinhala={sinhala}
              width={width - space.xxl - space.gutter}
              color={index === current ? colors.text : overCamera ? colors.textSoft : colors.textMuted}
              onHeight={onHeight}
            />
          ))}
        </Pressable>
      </Animated.ScrollView>
      {!overCamera && (
        <>
          <LinearGradient
            colors={[colors.black, CLEAR]}
            style={[styles.fade, { top: 0, height: readingY * 0.6 }]}
          />
          <LinearGradient colors={[CLEAR, colors.black]} style={[styles.fade, styles.lowFade]} />
        </>
      )}
      <View style={[styles.marker, { top: readingY, height: size * LINE_EM }]}>
        <Icon name="caret-forward" size={20} color="accent" />
      </View>
      {count && !overCamera ? (
        <View style={[styles.countdown, { height: readingY }]}>
          <AppText
            testID="countdown"
            aria-live="assertive"
            variant="display"
            color="accentBright"
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, width: '100%', maxWidth: sizes.wideWindow, alignSelf: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  page: { paddingLeft: space.xxl, paddingRight: space.gutter },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  lowFade: { bottom: 0, height: 96 },
  marker: { position: 'absolute', left: space.xs, justifyContent: 'center', pointerEvents: 'none' },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  count: { fontSize: 80, lineHeight: 92 },
});
