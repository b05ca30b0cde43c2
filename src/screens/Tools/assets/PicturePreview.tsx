import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Size } from '@/captions/model';
import { PlayButton } from '@/components/preview/PlayButton';
import { VideoPreview } from '@/components/preview/VideoPreview';
import { colors, radii, space } from '@/constants/theme';
import { usePlayback } from '@/hooks/usePlayback';
import { FRAME_RATE } from '@/services/parallax';
import type { LocalFile } from '@/types/files';

/** As wide as its parent, unless that would take more than its share of the window's height. */
function useFitted({ width, height }: Size) {
  const aspectRatio = width / height;
  const maxWidth = useWindowDimensions().height * 0.4 * aspectRatio;
  return { width: '100%', maxWidth, aspectRatio, alignSelf: 'center' } as const;
}

export function PicturePreview({ uri, size, label }: { uri: string; size: Size; label: string }) {
  return <Image accessible aria-label={label} source={{ uri }} style={[useFitted(size), styles.picture]} />;
}

export function ClipPreview({ file, size, durationMs }: { file: LocalFile; size: Size; durationMs: number }) {
  const playback = usePlayback(file, { ...size, durationMs, frameRate: FRAME_RATE, hasAudio: false });
  return (
    <VideoPreview playback={playback} frame={size} style={useFitted(size)}>
      {() => (
        <View style={styles.play}>
          <PlayButton playback={playback} />
        </View>
      )}
    </VideoPreview>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.control },
  play: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
});
