import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { projectsOf, recoverProject } from '@/services/projects';

/** Shows only while a project's record cannot be read. */
export function DamagedNotice() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { damaged } = useStore(projectsOf(workspace).records);
  const recover = useAction(async () => {
    for (const id of damaged) await recoverProject(workspace, id, t('home.damaged.name'));
  });
  if (damaged.length === 0) return null;
  const action = { label: t('home.damaged.recover'), onPress: recover.run };
  return <Notice tone="warning" text={t('home.damaged.text', { n: damaged.length })} action={action} />;
}
