import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { describeError } from '@/i18n/i18n';
import { pickVideos, projectsOf, restoreVideo } from '@/services/projects';
import { AppError } from '@/utils/errors';
import { Button } from '../controls/Button';
import { EmptyState, Pending } from '../layout/EmptyState';
import { Screen } from '../layout/Screen';

interface UnopenedProjectProps {
  title: string;
  projectId: string;
  error?: unknown;
}

/** A project's screen while it loads, or when it can't. A lost video can be picked again. */
export function UnopenedProject({ title, projectId, error }: UnopenedProjectProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const pickAgain = useAction(async () => {
    const sound = projectsOf(workspace).records.get().items.get(projectId)?.video.soundOnly;
    const [file] = await pickVideos({ multiple: false, sound });
    if (file) await restoreVideo(workspace, projectId, file);
  });
  return (
    <Screen title={title}>
      {error instanceof AppError && error.code === 'common.errors.videoMissing' ? (
        <EmptyState
          icon="videocam-off"
          tone="warning"
          title={describeError(error)}
          text={t('home.lostVideo.text')}
        >
          <Button label={t('home.lostVideo.pick')} busy={pickAgain.busy} onPress={pickAgain.run} />
        </EmptyState>
      ) : error ? (
        <EmptyState icon="alert-circle" tone="danger" title={describeError(error)}>
          <Button
            compact
            variant="secondary"
            label={t('queue.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <Pending />
      )}
    </Screen>
  );
}
