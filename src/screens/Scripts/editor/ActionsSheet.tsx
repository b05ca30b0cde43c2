import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Pace } from '@/captions/speaking/pace';
import { ListRow, Sheet } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { libraryOf, rewriteTask, type ScriptSession, scriptSheet, spokenText } from '@/services/scripts';
import { tasksOf } from '@/services/tasks';
import { canShare, type Deliver, saveToFiles, shareFile, textFile } from '@/services/sharing';
import { useTextToSpeak } from '../useTextToSpeak';
import { useCopy } from '@/hooks/useCopy';

interface ActionsSheetProps {
  session: ScriptSession;
  pace: Pace;
  onCaption: () => void;
  onMakeVideo: () => void;
  onVersions: () => void;
  onClose: () => void;
}

export function ActionsSheet({
  session,
  pace,
  onCaption,
  onMakeVideo,
  onVersions,
  onClose,
}: ActionsSheetProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const copy = useCopy();
  const { draft } = session.get();

  // The sheet closes last: iOS cannot present its own picker from one that is on its way out.
  const deliver = useAction(async (how: Deliver) => {
    const name = `${draft.title.trim() || t('scripts.untitled')}.txt`;
    if (!(await how(await textFile(scriptSheet(draft, pace), name), name, 'text/plain'))) return;
    if (how === saveToFiles) toast.success(t('scripts.onward.saved'));
    onClose();
  });

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('scripts.onward.deleteTitle'),
      text: t('scripts.onward.deleteText'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    tasksOf(workspace).cancel(rewriteTask(session.id));
    onClose();
    navigation.goBack();
    await libraryOf(workspace).remove(session.id);
  });

  const textToSpeak = useTextToSpeak();
  const toVoiceover = useAction(async () => {
    const text = await textToSpeak(draft);
    onClose();
    if (text) navigation.navigate('Voiceover', { text });
  });

  const andClose = (act: () => void) => () => {
    act();
    onClose();
  };

  return (
    <Sheet title={t('scripts.editor.more')} onClose={onClose}>
      <ListRow icon="film" label={t('scripts.onward.caption')} onPress={onCaption} />
      <ListRow icon="images" tone="ai" label={t('makeVideo.offer')} onPress={onMakeVideo} />
      <ListRow icon="time" label={t('scripts.versions.title')} onPress={onVersions} />
      <ListRow icon="mic" tone="ai" label={t('scripts.onward.voiceover')} onPress={() => toVoiceover.run()} />
      <ListRow
        icon="copy"
        trailing={false}
        label={t('scripts.onward.copy')}
        onPress={andClose(() => copy(spokenText(draft)))}
      />
      {canShare && (
        <ListRow
          icon="share"
          trailing={false}
          label={t('common.share')}
          onPress={() => deliver.run(shareFile)}
        />
      )}
      <ListRow
        icon="download"
        trailing={false}
        label={t('scripts.onward.saveText')}
        onPress={() => deliver.run(saveToFiles)}
      />
      <ListRow
        icon="trash"
        tone="danger"
        trailing={false}
        label={t('scripts.onward.delete')}
        onPress={() => remove.run()}
      />
    </Sheet>
  );
}
