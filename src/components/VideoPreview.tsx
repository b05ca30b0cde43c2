import { useEvent } from 'expo';
import { VideoView } from 'expo-video';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Captions, Size } from '@/captions/model';
import { colors, radii, space } from '@/constants/theme';
import type { Playback } from '@/hooks/usePlayback';
import { AppText } from './AppText';
import { CaptionOverlay } from './captions/CaptionOverlay';

interface VideoPreviewProps extends Pick<ComponentProps<typeof CaptionOverlay>, 'onBounds' | 'offset'> {
  playback: Playback;
  /** The video's displayed size. */
  frame: Size;
  /** Left out, the bare video shows. */
  captions?: Captions;
  /** Gives the space that the picture is fitted into. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture, given its size on screen. */
  children?: (shown: Size) => ReactNode;
}

/** The video in its own shape, with its captions as they will be burned in. */
export function VideoPreview({ playback, frame, captions, style, children, ...overlay }: VideoPreviewProps) {
  const { t } = useTranslation();
  // FFmpeg reads more than a phone plays, such as WebM on an iPhone.
  const unplayable = useEvent(playback.player, 'statusChange')?.status === 'error';
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(room.width / frame.width, room.height / frame.height);
  const shown = { width: Math.round(frame.width * scale), height: Math.round(frame.height * scale) };
  return (
    // Hidden behind the keyboard, it is reported as having no size.
    <View
      style={[styles.room, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View testID="video-preview" style={[styles.picture, shown]}>
        <VideoView
          player={playback.player}
          nativeControls={false}
          contentFit="fill"
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android's default surface ignores clipping and screen transitions.
          surfaceType="textureView"
          style={shown}
        />
        {unplayable && (
          <AppText role="alert" variant="caption" color="textSoft" center style={styles.unplayable}>
            {t('editor.unplayable')}
          </AppText>
        )}
        {captions && scale > 0 && (
          <View style={styles.overlay}>
            <CaptionOverlay
              captions={captions}
              frame={frame}
              timeMs={playback.timeMs}
              {...shown}
              {...overlay}
            />
          </View>
        )}
        {scale > 0 && children?.(shown)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'center' },
  picture: {
    position: 'absolute',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  unplayable: { position: 'absolute', top: space.md, left: space.sm, right: space.sm },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
