import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, IconButton, Row, Tappable } from '@/components';
import { ProjectThumbnail } from '@/components/projects/ProjectThumbnail';
import { space, type Tone } from '@/constants/theme';
import { useProjectJob } from '@/hooks/useProjectJob';
import { formatDate } from '@/i18n/dates';
import { isActive, type ProjectStatus, projectStatus } from '@/services/queue';
import { lengthOfProject, type Project } from '@/types/project';
import { formatDuration } from '@/utils/format';
import { BurnBadge, useProjectBurn } from './BurnBadge';

const TONES = {
  queued: 'warning',
  uploading: 'accent',
  transcribing: 'ai',
  ready: 'success',
  failed: 'danger',
  empty: 'neutral',
} satisfies Record<ProjectStatus, Tone>;

interface ProjectCardProps {
  project: Project;
  onOpen: (project: Project, isQueued: boolean) => void;
  onMenu: (project: Project) => void;
}

export const ProjectCard = memo(function ProjectCard({ project, onOpen, onMenu }: ProjectCardProps) {
  const { t } = useTranslation();
  const job = useProjectJob(project.id);
  const status = projectStatus(project, job);
  const navigation = useNavigation();
  const burn = useProjectBurn(project.id);
  return (
    <Card testID="project-card" style={styles.card}>
      <Tappable
        label={`${project.name}, ${t(`home.status.${status}`)}`}
        onPress={() =>
          burn
            ? navigation.navigate('Export', { projectId: project.id })
            : onOpen(project, job !== undefined && isActive(job))
        }
        style={styles.open}
      >
        <ProjectThumbnail projectId={project.id} size={76} />
        <View style={styles.words}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatDuration(lengthOfProject(project))} · ${formatDate(project.createdAt)}`}
          </AppText>
          <Row>
            {burn ? (
              <BurnBadge burn={burn} />
            ) : (
              <Badge tone={TONES[status]} label={t(`home.status.${status}`)} />
            )}
          </Row>
        </View>
      </Tappable>
      <IconButton
        icon="ellipsis-vertical"
        color="textMuted"
        label={t('home.menu.open', { name: project.name })}
        onPress={() => onMenu(project)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.sm, paddingRight: 0 },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
