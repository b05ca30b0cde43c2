import { useTranslation } from 'react-i18next';
import { isCut } from '@/captions/cuts';
import type { Span } from '@/captions/model';
import { spanOf } from '@/captions/timing';
import { useAction } from '@/hooks/useAction';
import { useCutter } from '@/hooks/useCutter';
import { useKeptRanges } from '@/hooks/useKeptRanges';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';
import type { Selection } from '../selection';
import { Action } from './Actions';

const PASSAGES = {
  word: ({ word }: Selection): Span => ({ startMs: word.startMs, endMs: word.endMs }),
  caption: ({ segment }: Selection): Span => spanOf(segment.words),
};

/** Cuts the selected word or caption from the video, or restores it. */
export function CutAction({ what }: { what: keyof typeof PASSAGES }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const cutter = useCutter(editor);
  const kept = useKeptRanges(editor);
  const action = useStore(
    editor.selection,
    (held) => held && (isCut(kept, PASSAGES[what](held)) ? 'restore' : 'cut'),
  );
  const { run, busy } = useAction(async () => {
    const selected = editor.selection.settle();
    if (!selected) return;
    const passage = PASSAGES[what](selected);
    await (isCut(kept, passage) ? cutter.restore(passage) : cutter.cut([{ ...passage, reason: 'words' }]));
  });
  if (!action) return null;
  return (
    <Action
      icon={action === 'cut' ? 'cut' : 'arrow-undo'}
      label={t(`editor.cut.${what}.${action}`)}
      disabled={busy}
      onPress={run}
    />
  );
}
