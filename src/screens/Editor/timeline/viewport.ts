import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { clamp } from '@/utils/numbers';
import { type Editor, useEditor } from '../editor';
import { WAVE_HEIGHT } from './metrics';
import { TRACK_MARGIN } from './zoom';

/** A browser follows a drag with a click on whatever is under the pointer. */
const CLICK_AFTER_DRAG_MS = 150;

function createGestures(
  { playback, zoom }: Editor,
  leftMs: DerivedValue<number>,
  width: number,
  sliding: boolean,
) {
  // Reanimated's compiler copies the variables that gesture callbacks use, so what changes lives in an object.
  const drag = { fromMs: 0, endedAt: 0 };
  const timeAt = (x: number) => leftMs.get() + clamp(x, 1, width - 1) / zoom.get();
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-8, 8])
    .onStart(() => {
      playback.pause();
      drag.fromMs = playback.timeMs.get();
      drag.endedAt = Infinity;
    })
    .onUpdate(({ x, translationX }) =>
      playback.seek(sliding ? drag.fromMs - translationX / zoom.get() : timeAt(x)),
    )
    .onEnd(() => (drag.endedAt = Date.now()));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(6)
    // It keeps to the ruler and the waveform, so that it never takes a chip's tap.
    .hitSlop({ top: 0, height: WAVE_HEIGHT })
    .onEnd(({ x }, tapped) => tapped && playback.seek(timeAt(x)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoom.by(scaleChange));
  return {
    scrub,
    gesture: Gesture.Simultaneous(scrub, pinch, tap),
    isTap: () => Date.now() - drag.endedAt > CLICK_AFTER_DRAG_MS,
  };
}

/**
 * Which stretch of the video the timeline shows. Under a thumb the track slides beneath a fixed playhead. On a wide
 * window, or when the whole video fits, the track stands and the playhead moves, turning the page at its end.
 */
export function useViewport(width: number) {
  const editor = useEditor();
  const { playback, zoom, durationMs } = editor;
  const { timeMs } = playback;
  const scale = useStore(zoom);
  const sliding = !useWide() && !zoom.showsWhole();
  const spanMs = width / scale;
  const marginMs = TRACK_MARGIN / scale;
  const latestMs = Math.max(-marginMs, durationMs + marginMs - spanMs);

  const standingMs = useSharedValue(-marginMs);
  const leftMs = useDerivedValue(() => (sliding ? timeMs.get() - spanMs / 2 : standingMs.get()));
  useEffect(
    () => standingMs.set(clamp(timeMs.get() - spanMs / 2, -marginMs, latestMs)),
    [standingMs, timeMs, spanMs, marginMs, latestMs, sliding],
  );
  useAnimatedReaction(
    () => timeMs.get(),
    (now, before) => {
      if (sliding || now === before || (now >= standingMs.get() && now <= standingMs.get() + spanMs)) return;
      standingMs.set(clamp(now - spanMs / 8, -marginMs, latestMs));
    },
  );

  const controls = useMemo(
    () => createGestures(editor, leftMs, width, sliding),
    [editor, leftMs, width, sliding],
  );

  function scrollBy(points: number) {
    if (sliding) playback.seek(timeMs.get() + points / scale);
    else standingMs.set(clamp(standingMs.get() + points / scale, -marginMs, latestMs));
  }

  return { ...controls, scale, spanMs, leftMs, sliding, scrollBy };
}
