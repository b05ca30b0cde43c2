import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { cropTravel, setCropCentre } from '@/captions/edits/shape';
import { centreAt, type Shape } from '@/captions/framing';
import type { Size } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { useEditor } from '../editor';

/** A drag slides the picture behind the frame. */
export const CropDragger = memo(function CropDragger({ width, height }: Size) {
  const editor = useEditor();
  const gesture = useMemo(() => {
    const { session, playback, project, scope, selection, durationMs } = editor;
    const drag: { group?: string; shape?: Shape; centre?: Shape['centre'] } = {};
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onStart(() => {
        const selected = selection.settle();
        const { shape } = session.get().captions;
        if (shape?.fill !== 'crop') return void (drag.shape = undefined);
        const centre = centreAt(shape, selected?.segment.startMs ?? playback.restingMs.get());
        // The crop on show is the one that moves.
        if (selected && centre !== shape.centre) scope.set('one');
        Object.assign(drag, { group: editor.newGesture(), shape, centre });
      })
      .onUpdate(({ translationX, translationY }) => {
        const travel = drag.shape && cropTravel(project.video, drag.shape.ratio);
        if (!travel || !drag.centre) return;
        const { axis, from, length } = travel;
        const frames = axis === 'x' ? translationX / width : translationY / height;
        const centre = {
          ...drag.centre,
          [axis]: clamp(drag.centre[axis] - frames * (1 - length), from, from + length),
        };
        editor.editInScope((captions, id) => setCropCentre(captions, id, centre, durationMs), drag.group);
      });
    const tap = Gesture.Tap()
      .maxDistance(4)
      .runOnJS(true)
      .onEnd((_, tapped) => tapped && playback.toggle());
    return Gesture.Race(pan, tap);
  }, [editor, width, height]);

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
