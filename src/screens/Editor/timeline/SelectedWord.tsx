import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { moveWord, moveWordEdge } from '@/captions/edits';
import { colors, glow, motion } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { type Editor, useEditor } from '../editor';
import { ChipText } from './CaptionChips';
import { type Drag, type Grip, Grips, type GripsProps } from './Grips';
import { chipShape, placeOnTrack } from './metrics';

/** Each move is applied to the captions as the drag found them, so a pushed neighbour springs back. */
function dragWord(
  { session, selection, durationMs, newGesture }: Editor,
  grip: Grip,
  lift: SharedValue<number>,
): Drag {
  const { selected, release } = selection.hold();
  const { captions } = session.get();
  const group = newGesture();
  lift.set(withSpring(1, motion.lively));
  return {
    move(byMs) {
      if (!selected) return;
      const { segment, word } = selected;
      const toMs = (grip === 'end' ? word.endMs : word.startMs) + byMs;
      const moved =
        grip === 'whole'
          ? moveWord(captions, segment.id, word.id, toMs, durationMs)
          : moveWordEdge(captions, segment.id, word.id, grip, toMs, durationMs);
      session.edit(() => moved, { group });
    },
    end() {
      lift.set(withSpring(0, motion.lively));
      release();
    },
  };
}

/** The selected word's chip. With the Timing tool it can be dragged, whole or by either edge. */
export function SelectedWord({ scale, scrub }: Pick<GripsProps, 'scale' | 'scrub'>) {
  const editor = useEditor();
  const word = useStore(editor.selection, (selection) => selection?.word);
  const timing = useStore(editor.tool, (tool) => tool === 'timing');
  const playing = useStore(editor.playback.playing);
  const lift = useSharedValue(0);
  const lifted = useAnimatedStyle(() => ({ transform: [{ translateY: -5 * lift.get() }] }));
  const begin = useCallback((grip: Grip) => dragWord(editor, grip, lift), [editor, lift]);
  if (!word || playing) return null;

  const chip = (
    <Animated.View
      aria-hidden
      testID="selected-word"
      style={[styles.chip, placeOnTrack(word, scale), lifted]}
    >
      <ChipText text={word.text} color="ground" />
    </Animated.View>
  );
  if (!timing) return chip;
  return (
    <Grips name="word" span={word} scale={scale} scrub={scrub} begin={begin}>
      {chip}
    </Grips>
  );
}

const styles = StyleSheet.create({
  chip: { ...chipShape, backgroundColor: colors.accent, boxShadow: glow(colors.accent) },
});
