import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Title } from '@/captions/branding';
import type { Size } from '@/captions/model';
import { type Area, snapPosition } from '@/captions/placement';
import { Icon } from '@/components';
import { colors, radii, sizes } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { clamp } from '@/utils/numbers';
import { type Editor, useEditor } from '../editor';
import { editTitle, selectedTitle, useTitle } from '../titles';
import { titleUnder } from './hit';

function createGestures(editor: Editor, shown: Size) {
  const drag: { title?: Title; area?: Area; group?: string; fromX: number; fromY: number } = {
    fromX: 0,
    fromY: 0,
  };
  /** Only a title that is on show is moved. */
  function begin() {
    editor.playback.pause();
    drag.title = selectedTitle(editor);
    drag.area = editor.titleBounds.get().find(({ id }) => id === drag.title?.id)?.rect;
    drag.group = editor.newGesture();
  }
  const select = (point: { x: number; y: number }) => {
    const id = titleUnder(editor.titleBounds.get(), point, shown);
    if (id) editor.titleId.set(id);
    return id;
  };
  const scaleBy = (factor: number) =>
    drag.title &&
    drag.area &&
    editTitle(editor, { scale: Math.round(drag.title.scale * factor * 100) / 100 }, drag.group);

  const move = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(4)
    .onBegin(select)
    .onStart(begin)
    .onUpdate(({ translationX, translationY }) => {
      if (!drag.area) return;
      const { x, y, width, height } = drag.area;
      const wanted = {
        x: x + width / 2 + translationX / shown.width,
        y: y + height / 2 + translationY / shown.height,
      };
      const to = snapPosition(wanted, drag.area, null);
      editTitle(editor, { position: { x: to.x, y: to.y } }, drag.group);
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(begin)
    .onUpdate(({ scale }) => scaleBy(scale));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(4)
    .onEnd((point, tapped) => tapped && (select(point) ? editor.playback.pause() : editor.playback.toggle()));
  const resize = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    // The handle moves with the finger, so distances are measured against the window.
    .onBegin(({ absoluteX, absoluteY }) => Object.assign(drag, { fromX: absoluteX, fromY: absoluteY }))
    .onStart(begin)
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!drag.area) return;
      const reach = (drag.area.width * shown.width + drag.area.height * shown.height) / 2;
      scaleBy(1 + (absoluteX - drag.fromX + absoluteY - drag.fromY) / reach);
    });
  return { picture: Gesture.Race(pinch, move, tap), resize };
}

/** A drag moves the selected title. A pinch, or a drag of its corner, sizes it. */
export const TitleDragger = memo(function TitleDragger({ width, height }: Size) {
  const editor = useEditor();
  const id = useTitle()?.id;
  const area = useStore(editor.titleBounds, (all) => all.find((each) => each.id === id)?.rect);
  const gestures = useMemo(() => createGestures(editor, { width, height }), [editor, width, height]);
  const frame = area && {
    left: area.x * width,
    top: area.y * height,
    width: area.width * width,
    height: area.height * height,
  };
  const corner = frame && {
    left: clamp(frame.left + frame.width + 4, 0, width - 10) - sizes.touch / 2,
    top: clamp(frame.top + frame.height + 4, 0, height - 10) - sizes.touch / 2,
  };
  return (
    <>
      <GestureDetector gesture={gestures.picture}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          {frame && <View testID="title-frame" style={[styles.frame, frame]} />}
        </View>
      </GestureDetector>
      {corner && (
        <GestureDetector gesture={gestures.resize}>
          <View aria-hidden collapsable={false} testID="title-size-handle" style={[styles.handle, corner]}>
            <View style={styles.knob}>
              <Icon name="resize" size={12} color="ground" />
            </View>
          </View>
        </GestureDetector>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentBright,
    borderRadius: radii.small / 2,
  },
  handle: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { padding: 3, borderRadius: 9, backgroundColor: colors.accentBright, transform: [{ scaleX: -1 }] },
});
