import { useTranslation } from 'react-i18next';
import type { Restore } from '@/hooks/useRestore';
import { describeError } from '@/i18n/i18n';
import { Notice } from '../display/Notice';
import { Working } from './Working';

const KINDS = ['projects', 'videos', 'scripts', 'kits', 'fonts', 'invoices', 'assets'] as const;

/** The progress of a restore, and then what it added or why it was refused. */
export function RestoreStatus({ restore: { task, error, clearError, restored } }: { restore: Restore }) {
  const { t } = useTranslation();
  if (task.status) return <Working label={t('backup.unpacking')} task={task} />;
  if (error)
    return (
      <Notice
        tone="danger"
        text={describeError(error)}
        action={{ label: t('common.dismiss'), onPress: clearError }}
      />
    );
  if (!restored) return null;
  const { added, kept } = restored;
  const list = KINDS.flatMap((kind) => (added[kind] ? t(`backup.kinds.${kind}`, { n: added[kind] }) : []));
  const lines = [
    list.length > 0 ? t('backup.added', { list: list.join(', ') }) : t('backup.nothingAdded'),
    ...(kept > 0 ? [t('backup.kept', { n: kept })] : []),
  ];
  return <Notice tone="success" icon="checkmark-circle" text={lines.join(' ')} />;
}
