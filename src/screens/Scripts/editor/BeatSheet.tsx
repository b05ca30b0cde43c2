import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useToast } from '@/hooks/useToast';
import {
  addBeat,
  deleteBeat,
  type Draft,
  moveBeat,
  restoreBeat,
  type ScriptSession,
} from '@/services/scripts';

interface BeatSheetProps {
  session: ScriptSession;
  partId: string;
  title: string;
  onClose: () => void;
}

export function BeatSheet({ session, partId, title, onClose }: BeatSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { newId } = useWorkspace();
  const { draft: opened } = session.get();
  const { beats } = opened;

  const row = (change: (draft: Draft) => Draft, after?: () => void) => ({
    trailing: false,
    onPress() {
      onClose();
      session.edit(change);
      after?.();
    },
  });

  function offerUndo() {
    const undo = () => session.edit((now) => restoreBeat(now, opened, partId));
    toast.info(t('scripts.editor.beatDeleted'), { label: t('common.undo'), onPress: undo });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {beats[0]?.id !== partId && (
        <ListRow
          icon="arrow-up"
          label={t('scripts.editor.moveUp')}
          {...row((draft) => moveBeat(draft, partId, -1))}
        />
      )}
      {beats.at(-1)?.id !== partId && (
        <ListRow
          icon="arrow-down"
          label={t('scripts.editor.moveDown')}
          {...row((draft) => moveBeat(draft, partId, 1))}
        />
      )}
      <ListRow
        icon="add"
        label={t('scripts.editor.addBelow')}
        {...row((draft) => addBeat(draft, newId(), partId))}
      />
      <ListRow
        icon="trash"
        tone="danger"
        label={t('scripts.editor.deleteBeat')}
        {...row((draft) => deleteBeat(draft, partId), offerUndo)}
      />
    </Sheet>
  );
}
