import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Captions } from '@/captions/model';
import { AppText, Row } from '@/components';
import { PlayButton } from '@/components/preview/PlayButton';
import { VideoPreview } from '@/components/preview/VideoPreview';
import { colors, radii, sizes, space } from '@/constants/theme';
import type { OpenProject } from '@/hooks/useCaptionSession';
import { useOpenOnCaption } from '@/hooks/useOpenOnCaption';
import { usePlayback } from '@/hooks/usePlayback';
import { useWide } from '@/hooks/useWide';
import { outputOf } from '@/services/exports';
import { formatDuration } from '@/utils/format';

/** The most of the window's height that the picture takes. */
const HEIGHT_SHARE = { narrow: 0.32, wide: 0.45 };

export function ExportPreview({ project, video, session, captions }: OpenProject & { captions: Captions }) {
  const playback = usePlayback(video, project.video, session);
  const output = outputOf(project.video, captions);
  const window = useWindowDimensions();
  const widest = Math.min(window.width, sizes.column) - 2 * (space.gutter + space.md);
  const height = Math.min(
    window.height * HEIGHT_SHARE[useWide() ? 'wide' : 'narrow'],
    (widest * output.height) / output.width,
  );

  useOpenOnCaption({ project, session }, playback);

  return (
    <View style={styles.frame}>
      <VideoPreview playback={playback} frame={project.video} captions={captions} style={{ height }} />
      <Row>
        <PlayButton playback={playback} />
        <AppText variant="smallStrong" numberOfLines={2} style={styles.name}>
          {project.name}
        </AppText>
        <AppText variant="small" color="textMuted">
          {formatDuration(output.durationMs)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  name: { flex: 1 },
});
