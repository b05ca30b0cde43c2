import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Row } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { backupsOf, isBackupDue } from '@/services/backup';
import { projectsOf } from '@/services/projects';
import { mayBeCleared } from '@/services/storage';

/** Shows at most weekly, and only in a browser that may clear work which no backup holds. */
export function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { history } = backupsOf(workspace);
  const [times, { items }] = [useStore(history), useStore(projectsOf(workspace).records)];
  const atRiskSinceMs = useLoaded(
    useCallback(async () => (await history.ready.then(mayBeCleared)) && Date.now(), [history]),
  ).value;
  const putOff = useAction(() => history.update((was) => ({ ...was, remindedMs: Date.now() })));
  if (!atRiskSinceMs || !isBackupDue(times, items.values(), atRiskSinceMs)) return null;
  return (
    <Card>
      <AppText variant="small" color="textSoft">
        {`${t('backup.onlyHere')} ${t('backup.mayBeCleared')}`}
      </AppText>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="archive"
          label={t('backup.now')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Button compact variant="plain" label={t('backup.later')} onPress={putOff.run} />
      </Row>
    </Card>
  );
}
