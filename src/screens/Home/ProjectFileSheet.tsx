import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Sheet } from '@/components';
import { SendZip } from '@/components/backup/SendZip';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { backupsOf } from '@/services/backup';
import { projectsOf } from '@/services/projects';
import type { Project } from '@/types/project';

export function ProjectFileSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const video = useLoaded(useCallback(() => projectsOf(workspace).openVideo(project), [workspace, project]));
  return (
    <Sheet title={t('backup.projectFile')} onClose={onClose}>
      <AppText variant="small" color="textSoft">
        {t('backup.projectFileText')}
      </AppText>
      <SendZip
        name={t('backup.projectFileName', { name: project.name })}
        videoLabel={t('backup.withVideo')}
        videoBytes={video.value?.sizeBytes}
        send={(options) => backupsOf(workspace).sendProject(project, options)}
      />
    </Sheet>
  );
}
