import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { moveWordEdge, splitSegment } from '@/captions/edits';
import { openLayers, rootDialog } from '@/contexts/overlays';
import type { Editor } from './editor';
import { CAPTION_TOOLS } from './tools';

function commandFor(
  { key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent,
  editor: Editor,
): (() => void) | undefined {
  const { session, playback, durationMs, selection, fullScreen, zoom } = editor;
  if (ctrlKey || metaKey)
    return { z: shiftKey ? session.redo : session.undo, y: session.redo }[key.toLowerCase()];
  if (altKey) return undefined;

  const edgeToPlayhead = (edge: 'start' | 'end') => () =>
    editor.retime((captions, { segment, word }) =>
      moveWordEdge(captions, segment.id, word.id, edge, playback.timeMs.get(), durationMs),
    );
  const step = (direction: -1 | 1) => () =>
    shiftKey
      ? playback.seek(playback.timeMs.get() + (direction * 1000) / editor.project.video.frameRate)
      : selection.stepWord(direction);

  const tool = CAPTION_TOOLS[Number(key) - 1];
  if (tool) return () => editor.tool.set(tool);
  return {
    ' ': playback.toggle,
    ArrowLeft: step(-1),
    ArrowRight: step(1),
    ArrowUp: () => selection.stepCaption(-1),
    ArrowDown: () => selection.stepCaption(1),
    '[': edgeToPlayhead('start'),
    ']': edgeToPlayhead('end'),
    s: () =>
      editor.editSelected((captions, { segment, word }) =>
        splitSegment(captions, segment.id, segment.words.indexOf(word)),
      ),
    f: () => fullScreen.set(!fullScreen.get()),
    Escape: () => fullScreen.set(false),
    '=': () => zoom.step(1),
    '+': () => zoom.step(1),
    '-': () => zoom.step(-1),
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
