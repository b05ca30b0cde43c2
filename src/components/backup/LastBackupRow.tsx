import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { formatMoment } from '@/i18n/dates';
import { backupsOf } from '@/services/backup';
import { ListRow } from '../controls/ListRow';

/** A row that says when the last backup was made. */
export function LastBackupRow(row: { label: string; onPress?: () => void }) {
  const { t } = useTranslation();
  const { lastBackupMs } = useStore(backupsOf(useWorkspace()).history);
  const description = lastBackupMs
    ? t('backup.last', { when: formatMoment(lastBackupMs) })
    : t('backup.never');
  return <ListRow icon="archive" description={description} {...row} />;
}
