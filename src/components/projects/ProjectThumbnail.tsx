import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { projectsOf } from '@/services/projects';
import type { Project } from '@/types/project';
import { Icon } from '../display/Icon';
import { StoredPicture } from '../preview/StoredPicture';

/** A project with only sound shows its first photo, if it has one. */
function SoundThumbnail({ project }: { project: Project }) {
  const projects = projectsOf(useWorkspace());
  const photo = useLoaded(
    useCallback(
      async () => (await projects.readCaptions(project.id)).backdrop?.photos[0],
      [projects, project],
    ),
  ).value;
  return photo ? (
    <StoredPicture imageId={photo.imageId} fit="cover" />
  ) : (
    <Icon name="musical-notes" color="accentBright" />
  );
}

function VideoThumbnail({ projectId, size }: { projectId: string; size: number }) {
  const projects = projectsOf(useWorkspace());
  const file = useLoaded(useCallback(() => projects.openThumbnail(projectId), [projects, projectId])).value;
  return file ? (
    <Image source={{ uri: file.uri }} style={{ width: size, height: size }} />
  ) : (
    <Icon name="film" color="textMuted" />
  );
}

export function ProjectThumbnail({ projectId, size }: { projectId: string; size: number }) {
  const project = useStore(projectsOf(useWorkspace()).records, ({ items }) => items.get(projectId));
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {project?.video.soundOnly ? (
        <SoundThumbnail project={project} />
      ) : (
        <VideoThumbnail projectId={projectId} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
});
