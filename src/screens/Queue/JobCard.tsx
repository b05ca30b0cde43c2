import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton, Row } from '@/components';
import { ProjectThumbnail } from '@/components/projects/ProjectThumbnail';
import { colors, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStartTranscription } from '@/hooks/useStartTranscription';
import { useStore } from '@/hooks/useStore';
import { projectsOf } from '@/services/projects';
import { awaitsKey, awaitsReset, isActive, type Job, queueOf } from '@/services/queue';
import type { Project } from '@/types/project';
import { formatDuration } from '@/utils/format';
import { JobMeter } from './JobMeter';
import { type Status, statusOf } from './statusOf';

function JobActions({ job, project, status }: { job: Job; project: Project; status: Status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = queueOf(useWorkspace());
  const startTranscription = useStartTranscription();
  const retry = useAction(() => (isActive(job) ? queue.retry(job.id) : startTranscription(project)));
  const open = () => navigation.navigate('Transcript', { projectId: project.id });
  const retryButton = {
    label: t(status.pause ? 'queue.tryNow' : 'common.retry'),
    onPress: retry.run,
    busy: retry.busy,
  };
  const keyButton = { label: t('queue.changeKey'), onPress: () => navigation.navigate('KeySetup') };
  const openButton = { label: t('queue.open'), onPress: open };

  function buttons() {
    if (job.state === 'done') return [openButton];
    if (job.state === 'cancelled') return [retryButton];
    if (job.state === 'failed') return awaitsKey(job) ? [keyButton, retryButton] : [retryButton, openButton];
    if (awaitsReset(job)) return [{ ...keyButton, label: t('queue.anotherKey') }, retryButton];
    return status.pause && status.pause.reason !== 'rateLimited' ? [retryButton] : [];
  }

  return buttons().length ? (
    <Row wrap>
      {buttons().map((button) => (
        <Button key={button.label} compact variant="secondary" style={styles.action} {...button} />
      ))}
    </Row>
  ) : null;
}

/** `reordering` holds the controls that move a waiting job. */
export function JobCard({ job, reordering }: { job: Job; reordering?: ReactNode }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const queue = queueOf(workspace);
  const project = useStore(projectsOf(workspace).records, ({ items }) => items.get(job.projectId));
  const status = statusOf(job, useStore(queue.hold), project?.captioned);
  const close = useAction(() => (isActive(job) ? queue.cancel(job.id) : queue.dismiss(job.id)));
  if (!project) return null;
  const { name, video, languageMode } = project;

  return (
    <Card testID="job" style={[styles.card, job.state === 'running' && styles.running]}>
      <Row gap={space.md}>
        <ProjectThumbnail projectId={project.id} size={48} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatDuration(video.durationMs)} · ${t(`common.languages.${languageMode}`)}`}
          </AppText>
        </View>
        <IconButton
          icon="close"
          color="textMuted"
          label={t(isActive(job) ? 'queue.cancelJob' : 'queue.dismissJob', { name })}
          onPress={close.run}
        />
      </Row>
      <Row gap={space.xs}>
        <View style={styles.fill}>
          <JobMeter job={job} status={status} name={name} />
        </View>
        {reordering}
      </Row>
      {status.notes.length > 0 && (
        <AppText variant="small" color="textSoft">
          {status.notes.join('\n')}
        </AppText>
      )}
      <JobActions job={job} project={project} status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Opaque, since it is dragged over the others.
  card: { backgroundColor: colors.panel, padding: space.md, gap: space.sm, marginBottom: space.md },
  running: { borderColor: colors.fieldBorder },
  fill: { flex: 1 },
  action: { flexGrow: 1 },
});
