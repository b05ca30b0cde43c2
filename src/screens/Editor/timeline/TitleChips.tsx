import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeTitle, TITLE_MS } from '@/captions/branding';
import { Tappable } from '@/components';
import { colors, tint } from '@/constants/theme';
import { clamp } from '@/utils/numbers';
import { type Editor, useEditor, usePart } from '../editor';
import { selectedTitle, showTitle, useTitle } from '../titles';
import { type ChipProps, ChipText } from './CaptionChips';
import { type Drag, type Grip, Grips, type GripsProps } from './Grips';
import { chipShape, placeOnTrack } from './metrics';

function dragTitle(editor: Editor, grip: Grip): Drag {
  const { session, durationMs } = editor;
  const { id, startMs, endMs } = selectedTitle(editor)!;
  const group = editor.newGesture();
  return {
    move(byMs) {
      const earliest = grip === 'end' ? startMs + TITLE_MS.least - endMs : -startMs;
      const latest = grip === 'start' ? endMs - TITLE_MS.least - startMs : durationMs - endMs;
      const by = clamp(byMs, earliest, latest);
      const span = {
        startMs: startMs + (grip === 'end' ? 0 : by),
        endMs: endMs + (grip === 'start' ? 0 : by),
      };
      session.edit((captions) => changeTitle(captions, id, span), { group });
    },
    end: () => showTitle(editor, selectedTitle(editor)!),
  };
}

/** The titles, in the captions' place. The selected one can be dragged, whole or by either end. */
export function TitleChips({ scale, scrub, isTap }: ChipProps & Pick<GripsProps, 'scrub'>) {
  const editor = useEditor();
  const titles = usePart('titles') ?? [];
  const selected = useTitle();
  const begin = useCallback((grip: Grip) => dragTitle(editor, grip), [editor]);
  return (
    <>
      {titles
        .filter((title) => title !== selected)
        .map((title) => (
          <Tappable
            key={title.id}
            label={title.text}
            tabIndex={-1}
            onPress={() => isTap() && showTitle(editor, title)}
            style={[styles.chip, placeOnTrack(title, scale)]}
          >
            <ChipText text={title.text} />
          </Tappable>
        ))}
      {selected && (
        <Grips name="title" span={selected} scale={scale} scrub={scrub} begin={begin}>
          <View
            aria-hidden
            collapsable={false}
            style={[styles.chip, styles.selected, placeOnTrack(selected, scale)]}
          >
            <ChipText text={selected.text} color="ground" />
          </View>
        </Grips>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...chipShape,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: tint(colors.textSoft, 0.5),
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
