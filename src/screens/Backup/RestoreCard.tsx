import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '@/components';
import { RestoreStatus } from '@/components/backup/RestoreStatus';
import { useRestore } from '@/hooks/useRestore';

export function RestoreCard() {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <Card>
      <ListRow icon="folder-open" label={t('backup.restore')} description={t('backup.restoreText')} />
      <RestoreStatus restore={restore} />
      {!restore.task.status && (
        <Button
          variant="secondary"
          label={t('backup.choose')}
          busy={restore.busy}
          onPress={() => restore.run()}
        />
      )}
    </Card>
  );
}
