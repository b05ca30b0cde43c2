import { memo, useMemo } from 'react';
import { type GestureResponderEvent, Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Look, lookOf, type Size } from '@/captions/model';
import { type Area, SAFE_ZONES, snapPosition } from '@/captions/placement';
import { colors, radii, tint } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { haptic } from '@/services/haptics';
import { type Editor, useEditor } from '../editor';
import { isOn, titleUnder } from './hit';

interface CaptionDraggerProps extends Size {
  /** Where the caption on show lies, if there is one. */
  bounds: SharedValue<Area | null>;
  /** How far the drag under way has moved it. */
  offset: SharedValue<Look['position']>;
}

/** Shades what the chosen app covers with its own buttons and text. */
function SafeZone({ zone, width, height }: Size & { zone: Area }) {
  const edges = {
    borderLeftWidth: zone.x * width,
    borderTopWidth: zone.y * height,
    borderRightWidth: (1 - zone.x - zone.width) * width,
    borderBottomWidth: (1 - zone.y - zone.height) * height,
  };
  return <View testID="safe-zone" style={[StyleSheet.absoluteFill, styles.unsafe, edges]} />;
}

/** A browser follows a touch with a mouse press, which would take the focus from the field that the tap opened. */
const keepFocus = (event: GestureResponderEvent) => event.preventDefault();

/** A tap on the caption or a title edits it. Elsewhere it plays or pauses. */
function openWhatIsAt(editor: Editor, touch: Look['position'], caption: Area | null, shown: Size) {
  const { playback, fullScreen, titleBounds, titleId, tool } = editor;
  const title = titleUnder(titleBounds.get(), touch, shown);
  if (fullScreen.get()) return playback.toggle();
  if (isOn(caption, touch, shown)) return editor.typeInCaption();
  Keyboard.dismiss();
  if (!title) return playback.toggle();
  playback.pause();
  titleId.set(title);
  tool.set('titles');
}

/** A drag anywhere on the picture moves the caption, so the thumb need not hide it. */
export const CaptionDragger = memo(function CaptionDragger({
  width,
  height,
  bounds,
  offset,
}: CaptionDraggerProps) {
  const editor = useEditor();
  const placing = useStore(editor.tool, (tool) => tool === 'position' || tool === 'box');
  const zone = useStore(editor.safeZone, (name) => (name ? SAFE_ZONES[name] : null));
  const landing = useSharedValue<ReturnType<typeof snapPosition> | null>(null);

  const gesture = useMemo(() => {
    const { pause } = editor.playback;
    const commit = (x: number, y: number) => {
      const before = editor.session.get().captions;
      const segment = editor.selection.settle()?.segment;
      const from = (segment ? lookOf(before, segment) : before.look).position;
      editor.moveCaptions({ x: x - from.x, y: y - from.y });
      if (editor.session.get().captions === before) offset.set({ x: 0, y: 0 });
    };
    const drag = Gesture.Pan()
      .minDistance(4)
      .onStart(() => scheduleOnRN(pause))
      .onUpdate(({ translationX, translationY }) => {
        const area = bounds.get();
        if (!area) return;
        const from = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
        const to = snapPosition(
          { x: from.x + translationX / width, y: from.y + translationY / height },
          area,
          zone,
        );
        const last = landing.get();
        if (last && ((to.snappedX && !last.snappedX) || (to.snappedY && !last.snappedY)))
          scheduleOnRN(haptic, 'light');
        landing.set(to);
        offset.set({ x: to.x - from.x, y: to.y - from.y });
      })
      .onEnd(() => {
        const to = landing.get();
        landing.set(null);
        if (to) scheduleOnRN(commit, to.x, to.y);
      });
    const tap = Gesture.Tap()
      .maxDistance(4)
      .runOnJS(true)
      .onEnd((touch, tapped) => tapped && openWhatIsAt(editor, touch, bounds.get(), { width, height }));
    return Gesture.Race(drag, tap);
  }, [editor, width, height, zone, bounds, offset, landing]);

  const frame = useAnimatedStyle(() => {
    const area = (placing || landing.get()) && bounds.get();
    if (!area) return { opacity: 0 };
    const { x, y } = offset.get();
    return {
      opacity: 1,
      left: (area.x + x) * width,
      top: (area.y + y) * height,
      width: area.width * width,
      height: area.height * height,
    };
  });
  const upright = useAnimatedStyle(() => ({
    opacity: landing.get()?.snappedX ? 1 : 0,
    left: (landing.get()?.x ?? 0) * width,
  }));
  const level = useAnimatedStyle(() => ({
    opacity: landing.get()?.snappedY ? 1 : 0,
    top: (landing.get()?.y ?? 0) * height,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} onTouchEnd={keepFocus}>
        {zone && placing && <SafeZone zone={zone} width={width} height={height} />}
        <Animated.View style={[styles.guide, { width: 1, height }, upright]} />
        <Animated.View style={[styles.guide, { width, height: 1 }, level]} />
        <Animated.View testID="caption-frame" style={[styles.frame, frame]} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  unsafe: { borderColor: tint(colors.danger, 0.35) },
  guide: { position: 'absolute', backgroundColor: colors.gold },
  frame: {
    position: 'absolute',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentBright,
    borderRadius: radii.small / 2,
  },
});
