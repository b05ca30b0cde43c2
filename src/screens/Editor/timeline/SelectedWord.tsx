import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { moveWord, moveWordEdge } from '@/captions/edits';
import { colors, glow, motion, sizes } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { haptic } from '@/services/haptics';
import { type Editor, useEditor } from '../editor';
import { CHIP_HEIGHT, chipShape, ChipText, placeOnTrack } from './WordChips';

type Grip = 'start' | 'end' | 'whole';

/** Each move is applied to the captions as the drag found them, so a pushed neighbour springs back. */
function beginDrag({ session, selection, zoom, durationMs, newGesture }: Editor, grip: Grip) {
  const { captions } = session.get();
  const selected = selection.get();
  const group = newGesture();
  return (points: number) => {
    if (!selected) return;
    const { segment, word } = selected;
    const toMs = (grip === 'end' ? word.endMs : word.startMs) + points / zoom.get();
    const moved =
      grip === 'whole'
        ? moveWord(captions, segment.id, word.id, toMs, durationMs)
        : moveWordEdge(captions, segment.id, word.id, grip, toMs, durationMs);
    session.edit(() => moved, { group });
  };
}

function dragGesture(editor: Editor, grip: Grip, lift: SharedValue<number>, scrub: PanGesture) {
  const drag: { fromX: number; moveBy?: (points: number) => void } = { fromX: 0 };
  return (
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(2)
      .blocksExternalGesture(scrub)
      // The grip moves with the finger, so distances are measured against the window.
      .onBegin(({ absoluteX }) => (drag.fromX = absoluteX))
      .onStart(() => {
        haptic('light');
        lift.set(withSpring(1, motion.lively));
        drag.moveBy = beginDrag(editor, grip);
      })
      .onUpdate(({ absoluteX }) => drag.moveBy?.(absoluteX - drag.fromX))
      .onFinalize(() => lift.set(withSpring(0, motion.lively)))
  );
}

/** Most of a handle's target lies outside the word, to leave room for dragging the word itself. */
const HANDLE_INSIDE = 10;

/** The selected word's chip. With the Timing tool it can be dragged, whole or by either edge. */
export function SelectedWord({ scale, scrub }: { scale: number; scrub: PanGesture }) {
  const editor = useEditor();
  const word = useStore(editor.selection, (selection) => selection?.word);
  const timing = useStore(editor.tool, (tool) => tool === 'timing');
  const playing = useStore(editor.playback.playing);
  const lift = useSharedValue(0);
  const lifted = useAnimatedStyle(() => ({ transform: [{ translateY: -5 * lift.get() }] }));
  const grips = useMemo(() => {
    const of = (grip: Grip) => dragGesture(editor, grip, lift, scrub);
    return { start: of('start'), end: of('end'), whole: of('whole') };
  }, [editor, lift, scrub]);
  if (!word || playing) return null;

  const place = placeOnTrack(word, scale);
  const chip = (
    <Animated.View aria-hidden testID="selected-word" style={[styles.chip, place, lifted]}>
      <ChipText text={word.text} color="ground" />
    </Animated.View>
  );
  if (!timing) return chip;

  const handle = (edge: 'start' | 'end', left: number) => (
    <GestureDetector gesture={grips[edge]}>
      <Animated.View
        aria-hidden
        testID={`word-${edge}-handle`}
        style={[styles.handle, styles[edge], { left }, lifted]}
      >
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
  return (
    <>
      <GestureDetector gesture={grips.whole}>{chip}</GestureDetector>
      {handle('start', place.left + HANDLE_INSIDE - sizes.touch)}
      {handle('end', place.left + place.width - HANDLE_INSIDE)}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { ...chipShape, backgroundColor: colors.accent, boxShadow: glow(colors.accent) },
  handle: {
    position: 'absolute',
    top: 0,
    width: sizes.touch,
    height: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: HANDLE_INSIDE - 4,
  },
  start: { alignItems: 'flex-end' },
  end: { alignItems: 'flex-start' },
  knob: { width: 8, height: CHIP_HEIGHT - 10, borderRadius: 4, backgroundColor: colors.text },
});
