import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { queueOf } from '@/services/queue';

/** Shows only while a job's record cannot be read. */
export function LostJobsNotice() {
  const { t } = useTranslation();
  const queue = queueOf(useWorkspace());
  const dismiss = useAction(queue.dismissLost);
  if (useStore(queue.lost) === 0) return null;
  const action = { label: t('common.dismiss'), onPress: dismiss.run };
  return <Notice tone="warning" text={t('queue.errors.jobLost')} action={action} />;
}
