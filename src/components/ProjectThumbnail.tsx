import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { projectsOf } from '@/services/projects/projects';
import { Icon } from './Icon';

export function ProjectThumbnail({ projectId, size }: { projectId: string; size: number }) {
  const projects = projectsOf(useWorkspace());
  const file = useLoaded(useCallback(() => projects.openThumbnail(projectId), [projects, projectId])).value;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {file ? (
        <Image source={{ uri: file.uri }} style={{ width: size, height: size }} />
      ) : (
        <Icon name="film" color="textMuted" />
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
