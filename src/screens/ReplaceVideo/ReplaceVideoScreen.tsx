import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Notice, ProgressBar, Screen } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAttempt } from '@/hooks/useAttempt';
import { useProjectJob } from '@/hooks/useProjectJob';
import { useTask } from '@/hooks/useTask';
import { describeError } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { discardScratch } from '@/services/exports';
import { compareVideo, type Comparison, pickVideos, projectsOf, replaceVideo } from '@/services/projects';
import { isActive, queueOf } from '@/services/queue';
import { projectCheckpoints } from '@/services/transcription';
import type { PickedFile } from '@/types/files';
import { Differences } from './Differences';

export function ReplaceVideoScreen({ navigation, route: { params } }: ScreenProps<'ReplaceVideo'>) {
  const { t } = useTranslation();
  const { projectId } = params;
  const workspace = useWorkspace();
  const task = useTask();
  const job = useProjectJob(projectId);
  const [picked, setPicked] = useState<PickedFile>();
  const [comparison, setComparison] = useState<Comparison>();
  // Frees the picker's copy of a video that was not used.
  useEffect(() => () => void (picked?.temporary && discardScratch(picked)), [picked]);

  const pick = useAttempt(async () => {
    const sound = projectsOf(workspace).records.get().items.get(projectId)?.video.soundOnly;
    const [file] = await pickVideos({ multiple: false, sound });
    if (!file) return;
    setPicked(file);
    setComparison(undefined);
    setComparison(await task.run((controls) => compareVideo(workspace, projectId, file, controls)));
  });

  const replace = useAction(async () => {
    if (!comparison) return;
    // What was heard in the old video must not be resumed in the new one.
    if (job) await queueOf(workspace).dismiss(job.id);
    await projectCheckpoints(workspace, projectId).clear();
    await replaceVideo(workspace, projectId, comparison);
    navigation.replace('Transcript', { projectId });
  });

  const isQueued = job !== undefined && isActive(job);
  const footer = task.status ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={task.cancel} />
  ) : (
    <>
      {comparison && (
        <Button
          label={t('replaceVideo.confirm')}
          disabled={isQueued}
          busy={replace.busy}
          onPress={replace.run}
        />
      )}
      <Button
        variant={comparison ? 'plain' : 'primary'}
        compact={comparison !== undefined}
        label={t(picked ? 'home.new.pickAnother' : 'replaceVideo.pick')}
        disabled={isQueued || replace.busy}
        onPress={() => pick.run()}
      />
    </>
  );

  return (
    <Screen title={t('replaceVideo.title')} footer={footer}>
      {isQueued && <Notice tone="warning" text={t('replaceVideo.queued')} />}
      {pick.error ? <Notice tone="danger" text={describeError(pick.error)} /> : null}
      {comparison ? (
        <Differences comparison={comparison} />
      ) : task.status ? (
        <EmptyState icon="pulse" title={t('replaceVideo.comparing')}>
          <AppText variant="small" color="textSoft">
            {picked?.name}
          </AppText>
          <ProgressBar share={task.status.share} label={t('replaceVideo.comparing')} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="swap-horizontal"
          title={t('replaceVideo.intro')}
          text={t('replaceVideo.introText')}
        />
      )}
    </Screen>
  );
}
