import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { Span } from '@/captions/model';
import { colors, sizes } from '@/constants/theme';
import { haptic } from '@/services/haptics';
import { useEditor } from '../editor';
import { CHIP_HEIGHT, placeOnTrack, WAVE_HEIGHT } from './metrics';

export type Grip = 'start' | 'end' | 'whole';

/** A drag under way. `move` is given the distance from where it began. */
export interface Drag {
  move: (byMs: number) => void;
  end?: () => void;
}

export interface GripsProps {
  span: Span;
  scale: number;
  /** The timeline's own drag, which gives way. */
  scrub: PanGesture;
  /** It must keep its identity while a drag lasts. */
  begin: (grip: Grip) => Drag;
  /** Names the handles for tests. */
  name: string;
  color?: string;
  /** What can be dragged whole. */
  children?: ReactNode;
}

/** Most of a handle's target lies outside the span, to leave room for dragging the span itself. */
const HANDLE_INSIDE = 10;

/** A handle at each end of a stretch of the timeline. */
export function Grips({ span, scale, scrub, begin, name, color = colors.text, children }: GripsProps) {
  const { zoom } = useEditor();
  const gestures = useMemo(() => {
    function gestureOf(grip: Grip) {
      const held: { fromX: number; drag?: Drag } = { fromX: 0 };
      return (
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(2)
          .blocksExternalGesture(scrub)
          // The grip moves with the finger, so distances are measured against the window.
          .onBegin(({ absoluteX }) => (held.fromX = absoluteX))
          .onStart(() => {
            haptic('light');
            held.drag = begin(grip);
          })
          .onUpdate(({ absoluteX }) => held.drag?.move((absoluteX - held.fromX) / zoom.get()))
          .onEnd(() => held.drag?.end?.())
      );
    }
    return { start: gestureOf('start'), end: gestureOf('end'), whole: gestureOf('whole') };
  }, [begin, scrub, zoom]);

  const { left, width } = placeOnTrack(span, scale);
  const handle = (edge: 'start' | 'end', at: number) => (
    <GestureDetector gesture={gestures[edge]}>
      <View
        aria-hidden
        collapsable={false}
        testID={`${name}-${edge}-handle`}
        style={[styles.handle, styles[edge], { left: at }]}
      >
        <View style={[styles.knob, { backgroundColor: color }]} />
      </View>
    </GestureDetector>
  );
  return (
    <>
      {children && <GestureDetector gesture={gestures.whole}>{children}</GestureDetector>}
      {handle('start', left + HANDLE_INSIDE - sizes.touch)}
      {handle('end', left + width - HANDLE_INSIDE)}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: WAVE_HEIGHT,
    width: sizes.touch,
    height: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: HANDLE_INSIDE - 4,
  },
  start: { alignItems: 'flex-end' },
  end: { alignItems: 'flex-start' },
  knob: { width: 8, height: CHIP_HEIGHT - 6, borderRadius: 4 },
});
