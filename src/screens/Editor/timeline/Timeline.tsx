import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';
import { CaptionChips } from './CaptionChips';
import { CutMarks, TrimHandles } from './CutMarks';
import { TIMELINE_HEIGHT, WAVE_HEIGHT } from './metrics';
import { SelectedWord } from './SelectedWord';
import { TitleChips } from './TitleChips';
import { useWheel } from './useWheel';
import { useViewport } from './viewport';
import { WaveTile } from './WaveTile';
import { detailAt } from './zoom';

/** Only the pages around the view exist, whatever the video's length. */
function Track({ width }: { width: number }) {
  const { session, waveform: chosenWaveform, playback, durationMs, zoom, tool: toolStore } = useEditor();
  const waveform = useStore(session, chosenWaveform);
  const { timeMs } = playback;
  const tool = useStore(toolStore);
  const { scale, spanMs, leftMs, sliding, gesture, scrub, isTap, scrollBy } = useViewport(width);
  const view = useRef<View>(null);
  useWheel(view, { scrollBy, zoomBy: zoom.by });

  const [nearMs, setNearMs] = useState(playback.restingMs.get);
  useAnimatedReaction(
    () => `${Math.floor(leftMs.get() / spanMs + 0.5)} ${spanMs}`,
    (page, previous) => {
      if (page !== previous) scheduleOnRN(setNearMs, leftMs.get() + spanMs / 2);
    },
  );
  const page = Math.floor(nearMs / spanMs);
  const pages = [page - 1, page, page + 1].filter((each) => each >= 0 && each * spanMs < durationMs);
  const near = { startMs: Math.max(0, page - 1) * spanMs, endMs: (page + 2) * spanMs, scale };
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -leftMs.get() * scale }] }));
  const playhead = useAnimatedStyle(() => ({
    transform: [{ translateX: sliding ? width / 2 : (timeMs.get() - leftMs.get()) * scale }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View ref={view} collapsable={false} testID="timeline" style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.track, { width: durationMs * scale }, slide]}>
          {pages.map((each) => (
            <WaveTile
              key={each}
              waveform={waveform}
              startMs={each * spanMs}
              endMs={Math.min(durationMs, (each + 1) * spanMs)}
              scale={scale}
            />
          ))}
          {tool !== 'titles' && <CaptionChips {...near} isTap={isTap} />}
          {tool !== 'titles' && detailAt(scale) === 'words' && <SelectedWord scale={scale} scrub={scrub} />}
          <CutMarks {...near} />
          {tool === 'titles' && <TitleChips scale={scale} scrub={scrub} isTap={isTap} />}
          {tool === 'cut' && <TrimHandles scale={scale} scrub={scrub} sliding={sliding} />}
        </Animated.View>
        <Animated.View style={[styles.playhead, playhead]} />
      </View>
    </GestureDetector>
  );
}

export function Timeline() {
  const { t } = useTranslation();
  const { zoom } = useEditor();
  const [width, setWidth] = useState(0);
  return (
    <View role="group" aria-label={t('editor.timeline')} style={styles.timeline}>
      <View
        style={styles.window}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width === 0) return;
          zoom.fitTo(layout.width);
          setWidth(layout.width);
        }}
      >
        {width > 0 && <Track width={width} />}
      </View>
      <View style={styles.zoom}>
        <IconButton
          repeats
          icon="add"
          color="textSoft"
          label={t('editor.zoomIn')}
          onPress={() => zoom.step(1)}
        />
        <IconButton
          repeats
          icon="remove"
          color="textSoft"
          label={t('editor.zoomOut')}
          onPress={() => zoom.step(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    height: TIMELINE_HEIGHT + 4,
    paddingTop: 4,
    flexDirection: 'row',
    backgroundColor: colors.card,
  },
  // `clip` would be better, but phones lack it: a browser scrolls `hidden` to a focused chip, so chips take no focus.
  window: { flex: 1, overflow: 'hidden' },
  track: { height: '100%' },
  playhead: {
    position: 'absolute',
    left: -1,
    top: 0,
    height: WAVE_HEIGHT + 6,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  zoom: { justifyContent: 'center', borderLeftWidth: 1, borderColor: colors.cardBorder },
});
