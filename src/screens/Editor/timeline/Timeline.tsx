import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Word } from '@/captions/model';
import { IconButton } from '@/components';
import { colors, tint } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { type Editor, useEditor } from '../editor';
import { SelectedWord } from './SelectedWord';
import { WAVE_HEIGHT, WaveTile } from './WaveTile';
import { CHIP_HEIGHT, WordChips } from './WordChips';
import { zoomBy } from './zoom';

/** A browser follows a drag with a click on whatever is under the pointer. */
const CLICK_AFTER_DRAG_MS = 150;

function createGestures({ playback, zoom, goTo }: Editor) {
  // Reanimated's compiler copies the variables that gesture callbacks use, so what changes lives in an object.
  const drag = { fromMs: 0, endedAt: 0 };
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-8, 8])
    .onStart(() => {
      playback.pause();
      drag.fromMs = playback.timeMs.get();
      drag.endedAt = Infinity;
    })
    .onUpdate(({ translationX }) => playback.seek(drag.fromMs - translationX / zoom.get()))
    .onEnd(() => (drag.endedAt = Date.now()));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(zoom, scaleChange));
  const onTapWord = (word: Word) => Date.now() - drag.endedAt > CLICK_AFTER_DRAG_MS && goTo(word);
  return { scrub, gesture: Gesture.Simultaneous(scrub, pinch), onTapWord };
}

/** The track slides under a fixed playhead. Only the pages around it exist, whatever the video's length. */
function Track({ width, gestures }: { width: number; gestures: ReturnType<typeof createGestures> }) {
  const { waveform, playback, durationMs, zoom } = useEditor();
  const { timeMs } = playback;
  const scale = useStore(zoom);
  const pageMs = width / scale;

  const [nearMs, setNearMs] = useState(playback.restingMs.get);
  useAnimatedReaction(
    () => Math.floor(timeMs.get() / pageMs),
    (page, previous) => {
      if (page !== previous) scheduleOnRN(setNearMs, timeMs.get());
    },
  );
  const page = Math.floor(nearMs / pageMs);
  const pages = [page - 1, page, page + 1].filter((each) => each >= 0 && each * pageMs < durationMs);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: width / 2 - timeMs.get() * scale }] }));

  return (
    <Animated.View style={[styles.track, { width: durationMs * scale }, slide]}>
      {pages.map((each) => (
        <WaveTile key={each} waveform={waveform} startMs={each * pageMs} width={width} scale={scale} />
      ))}
      <View style={styles.words}>
        <WordChips
          startMs={(page - 1) * pageMs}
          endMs={(page + 2) * pageMs}
          scale={scale}
          onTap={gestures.onTapWord}
        />
        <SelectedWord scale={scale} scrub={gestures.scrub} />
      </View>
    </Animated.View>
  );
}

export function Timeline() {
  const { t } = useTranslation();
  const editor = useEditor();
  const [width, setWidth] = useState(0);
  const gestures = useMemo(() => createGestures(editor), [editor]);
  const zoom = useCallback((factor: number) => () => zoomBy(editor.zoom, factor), [editor]);
  return (
    <View
      role="group"
      aria-label={t('editor.timeline')}
      style={styles.timeline}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <GestureDetector gesture={gestures.gesture}>
        <View collapsable={false} testID="timeline" style={StyleSheet.absoluteFill}>
          {width > 0 && <Track width={width} gestures={gestures} />}
        </View>
      </GestureDetector>
      <View style={styles.playhead} />
      <View style={styles.zoom}>
        <IconButton
          repeats
          icon="remove"
          color="textSoft"
          label={t('editor.zoomOut')}
          onPress={zoom(1 / 1.5)}
        />
        <IconButton repeats icon="add" color="textSoft" label={t('editor.zoomIn')} onPress={zoom(1.5)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `clip` would be better, but phones lack it: a browser scrolls `hidden` to a focused chip, so chips take no focus.
  timeline: { height: WAVE_HEIGHT + CHIP_HEIGHT + 10, overflow: 'hidden', backgroundColor: colors.field },
  track: { height: '100%' },
  words: { position: 'absolute', top: WAVE_HEIGHT, left: 0, right: 0, bottom: 0 },
  playhead: {
    position: 'absolute',
    left: '50%',
    top: 0,
    height: WAVE_HEIGHT + 6,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  zoom: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomLeftRadius: 12,
    backgroundColor: tint(colors.panel, 0.9),
  },
});
