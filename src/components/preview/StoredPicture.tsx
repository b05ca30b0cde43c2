import { useCallback } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { picturesOf } from '@/services/pictures';

/** A logo or photo of the account's, filling its parent. */
export function StoredPicture({ imageId, fit }: { imageId: string; fit: 'contain' | 'cover' }) {
  const workspace = useWorkspace();
  const file = useLoaded(
    useCallback(() => picturesOf(workspace).fileOf(imageId), [workspace, imageId]),
  ).value;
  return file ? (
    <Image aria-hidden source={{ uri: file.uri }} resizeMode={fit} fadeDuration={0} style={styles.fill} />
  ) : null;
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
