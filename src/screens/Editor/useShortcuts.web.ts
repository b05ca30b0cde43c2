import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { moveWordEdge, splitSegment } from '@/captions/edits';
import { openLayers, rootDialog } from '@/contexts/overlays';
import { type Editor, TOOLS } from './editor';
import { zoomBy } from './timeline/zoom';

function commandFor(
  { key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent,
  editor: Editor,
): (() => void) | undefined {
  const { session, playback, durationMs } = editor;
  if (ctrlKey || metaKey)
    return { z: shiftKey ? session.redo : session.undo, y: session.redo }[key.toLowerCase()];
  if (altKey) return undefined;

  const selected = editor.selection.get();
  const edgeToPlayhead = (edge: 'start' | 'end') => () =>
    selected &&
    session.edit((captions) =>
      moveWordEdge(captions, selected.segment.id, selected.word.id, edge, playback.timeMs.get(), durationMs),
    );
  const step = (direction: -1 | 1) => () =>
    shiftKey
      ? playback.seek(playback.timeMs.get() + (direction * 1000) / editor.project.video.frameRate)
      : editor.stepWord(direction);

  const tool = TOOLS[Number(key) - 1];
  if (tool) return () => editor.tool.set(tool);
  return {
    ' ': playback.toggle,
    ArrowLeft: step(-1),
    ArrowRight: step(1),
    ArrowUp: () => editor.stepCaption(-1),
    ArrowDown: () => editor.stepCaption(1),
    '[': edgeToPlayhead('start'),
    ']': edgeToPlayhead('end'),
    s: () =>
      selected &&
      session.edit((captions) =>
        splitSegment(captions, selected.segment.id, selected.segment.words.indexOf(selected.word)),
      ),
    '=': () => zoomBy(editor.zoom, 1.5),
    '+': () => zoomBy(editor.zoom, 1.5),
    '-': () => zoomBy(editor.zoom, 1 / 1.5),
  }[key];
}

/** Keys work while the editor is in front and nothing else is taking them. Enter still presses a focused button. */
export function useShortcuts(editor: Editor): void {
  const navigation = useNavigation();
  useEffect(() => {
    const onKey = (event: KeyboardEvent) => {
      const typing =
        event.target instanceof Element && event.target.matches('input:not([readonly]), textarea');
      if (typing || !navigation.isFocused() || openLayers.get().length > 0 || rootDialog.get()) return;
      const command = commandFor(event, editor);
      if (!command) return;
      event.preventDefault();
      event.stopPropagation();
      command();
    };
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, [editor, navigation]);
}
