import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Backdrop, type Slide, slideAreaAt, slidesOf } from '@/captions/framing';
import { firstEndingAfter, type Size } from '@/captions/model';
import { StoredPicture } from './StoredPicture';

interface SlidesProps extends Size {
  backdrop: Backdrop;
  durationMs: number;
  timeMs: SharedValue<number>;
}

function Photo({
  slide,
  isLast,
  timeMs,
  width,
  height,
}: Size & { slide: Slide; isLast: boolean; timeMs: SharedValue<number> }) {
  const first = slideAreaAt(slide, { width, height }, slide.startMs);
  const move = useAnimatedStyle(() => {
    const now = timeMs.get();
    const area = slideAreaAt(slide, { width, height }, now);
    return {
      opacity: now >= slide.startMs && (isLast || now < slide.endMs) ? 1 : 0,
      transform: [
        { translateX: area.x + (area.width - first.width) / 2 },
        { translateY: area.y + (area.height - first.height) / 2 },
        { scale: area.width / first.width },
      ],
    };
  });
  return (
    <Animated.View style={[styles.photo, { width: first.width, height: first.height }, move]}>
      <StoredPicture imageId={slide.imageId} fit="cover" />
    </Animated.View>
  );
}

/** The colour and photos behind a project that has only sound. The next photo is loaded before its time. */
export const Slides = memo(function Slides({ backdrop, durationMs, timeMs, ...shown }: SlidesProps) {
  const slides = useMemo(() => slidesOf(backdrop, durationMs), [backdrop, durationMs]);
  const [index, setIndex] = useState(0);
  useAnimatedReaction(
    () => Math.max(0, Math.min(slides.length - 1, firstEndingAfter(slides, timeMs.get()))),
    (now, before) => {
      if (now !== before) scheduleOnRN(setIndex, now);
    },
  );
  return (
    <View testID="backdrop" style={[StyleSheet.absoluteFill, { backgroundColor: backdrop.color }]}>
      {slides.slice(index, index + 2).map((slide) => (
        <Photo
          key={slide.startMs}
          slide={slide}
          isLast={slide === slides.at(-1)}
          timeMs={timeMs}
          {...shown}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ photo: { position: 'absolute' } });
