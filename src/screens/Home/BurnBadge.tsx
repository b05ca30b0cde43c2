import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useBurnStatus } from '@/hooks/useBurnStatus';
import { useStore } from '@/hooks/useStore';
import { type Burn, burnsOfProject, exportsOf, isUnderWay } from '@/services/exports';

/** The project's burn that is under way, or else one that failed. */
export const useProjectBurn = (projectId: string): Burn | undefined =>
  useStore(exportsOf(useWorkspace()).burns, ({ items }) => {
    const burns = burnsOfProject(items, projectId);
    return burns.find(isUnderWay) ?? burns[0];
  });

export function BurnBadge({ burn }: { burn: Burn }) {
  const { t } = useTranslation();
  const status = useBurnStatus(burn);
  if (burn.failure) return <Badge tone="danger" label={t('exports.badge.failed')} />;
  if (!status) return <Badge tone="warning" label={t('exports.badge.waiting')} />;
  return (
    <Badge icon="flame" label={t('exports.badge.running', { percent: Math.floor(status.share * 100) })} />
  );
}
