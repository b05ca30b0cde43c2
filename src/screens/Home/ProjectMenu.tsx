import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, NameModal, Sheet } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { captionSessionsOf, projectsOf } from '@/services/projects';
import type { Project } from '@/types/project';
import { ProjectFileSheet } from './ProjectFileSheet';

export function ProjectMenu({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const projects = projectsOf(workspace);
  const [sending, setSending] = useState(false);
  const [renaming, setRenaming] = useState(false);

  const open = (screen: 'Transcript' | 'Editor' | 'Export' | 'ReplaceVideo') => () => {
    onClose();
    navigation.navigate(screen, { projectId: project.id });
  };

  const duplicate = useAction(async () => {
    await captionSessionsOf(workspace).flush();
    const { captions } = await projects.read(project.id);
    await projects.addFrom(project.id, { name: t('home.copyName', { name: project.name }) }, captions);
    onClose();
  });

  const remove = useAction(async () => {
    const title = t('home.delete.title', { name: project.name });
    if (
      !(await confirm({
        title,
        text: t('home.delete.text'),
        confirmLabel: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    await projects.remove(project.id);
    onClose();
  });

  if (sending) return <ProjectFileSheet project={project} onClose={onClose} />;

  return (
    <Sheet title={project.name} onClose={onClose}>
      <ListRow icon="document-text" label={t('home.menu.transcript')} onPress={open('Transcript')} />
      <ListRow icon="color-wand" label={t('home.menu.editor')} onPress={open('Editor')} />
      <ListRow icon="share" label={t('home.menu.export')} onPress={open('Export')} />
      <ListRow icon="pencil" trailing={false} label={t('common.rename')} onPress={() => setRenaming(true)} />
      <ListRow icon="copy" trailing={false} label={t('home.menu.duplicate')} onPress={duplicate.run} />
      <ListRow icon="swap-horizontal" label={t('replaceVideo.title')} onPress={open('ReplaceVideo')} />
      <ListRow icon="archive" label={t('backup.projectFile')} onPress={() => setSending(true)} />
      <ListRow icon="trash" trailing={false} tone="danger" label={t('common.delete')} onPress={remove.run} />
      {renaming && (
        <NameModal
          title={t('common.rename')}
          initial={project.name}
          onSave={(name) => projects.update(project.id, { name }).then(onClose)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Sheet>
  );
}
