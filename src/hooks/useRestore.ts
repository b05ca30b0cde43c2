import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { keepRunning } from '@/services/background';
import { backupsOf, pickZip, type Restored } from '@/services/backup';
import { discardScratch } from '@/services/exports';
import type { PickedFile } from '@/types/files';
import { useAttempt } from './useAttempt';
import { useTask } from './useTask';

/** Adds what a project file or a backup holds, asking for the file unless one is given. A project then opens. */
export function useRestore() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backups = backupsOf(useWorkspace());
  const task = useTask('restore');
  const [restored, setRestored] = useState<Restored>();

  const attempt = useAttempt(async (given?: PickedFile) => {
    setRestored(undefined);
    const file = given ?? (await pickZip());
    if (!file) return;
    try {
      const label = { title: t('backup.unpacking'), text: file.name };
      const result = await task.run((controls) => keepRunning(label, () => backups.restore(file, controls)));
      if (result.projectId) navigation.navigate('Transcript', { projectId: result.projectId });
      else setRestored(result);
    } finally {
      if (file.temporary) await discardScratch(file);
    }
  });

  return { ...attempt, task, restored };
}
export type Restore = ReturnType<typeof useRestore>;
