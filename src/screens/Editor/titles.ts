import { changeTitle, type Title } from '@/captions/branding';
import type { Captions } from '@/captions/model';
import { middleOf } from '@/captions/spans';
import { useStore } from '@/hooks/useStore';
import { type Editor, useEditor } from './editor';

/** The title that the Titles tool works on: the one last chosen, or else the first. */
export const titleIn = ({ titles = [] }: Captions, id: string | null): Title | undefined =>
  titles.find((title) => title.id === id) ?? titles[0];

export const selectedTitle = ({ session, titleId }: Editor) => titleIn(session.get().captions, titleId.get());

export function useTitle(): Title | undefined {
  const { session, titleId } = useEditor();
  const id = useStore(titleId);
  return useStore(session, ({ captions }) => titleIn(captions, id));
}

/** Selects a title, and stops the video where it shows. */
export function showTitle({ playback, titleId }: Editor, title: Title): void {
  titleId.set(title.id);
  playback.pause();
  const nowMs = playback.restingMs.get();
  if (nowMs < title.startMs || nowMs >= title.endMs) playback.seek(Math.floor(middleOf(title)));
}

/** Changes the selected title, and brings it on show. */
export function editTitle(editor: Editor, change: Partial<Omit<Title, 'id'>>, group?: string): void {
  const title = selectedTitle(editor);
  if (!title) return;
  editor.session.edit((captions) => changeTitle(captions, title.id, change), { group });
  showTitle(editor, titleIn(editor.session.get().captions, title.id)!);
}
