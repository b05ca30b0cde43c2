import { useEvent } from 'expo';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { DEFAULT_BACKDROP, frameSize } from '@/captions/framing';
import type { Captions, Size } from '@/captions/model';
import { colors, radii, space } from '@/constants/theme';
import type { Playback } from '@/hooks/usePlayback';
import type { VideoInfo } from '@/types/video';
import { AppText } from '../display/AppText';
import { CaptionOverlay } from '../captions/CaptionOverlay';
import { Footage } from './Footage';
import { Slides } from './Slides';
import { useNearby } from './useNearby';

interface VideoPreviewProps extends Pick<
  ComponentProps<typeof CaptionOverlay>,
  'onBounds' | 'onTitleBounds' | 'offset'
> {
  playback: Playback;
  /** The source: its displayed size, and its length if it has only sound. */
  frame: Size & Partial<Pick<VideoInfo, 'soundOnly' | 'durationMs'>>;
  /** Left out, the bare video shows. */
  captions?: Captions;
  /** Gives the space that the picture is fitted into. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture, given its size on screen. */
  children?: (shown: Size) => ReactNode;
}

type OverlayProps = Omit<ComponentProps<typeof CaptionOverlay>, 'timeMs'> & { playback: Playback };

function NearbyOverlay({ captions, playback, ...props }: OverlayProps) {
  return <CaptionOverlay {...props} captions={useNearby(captions, playback)} timeMs={playback.timeMs} />;
}

/** The video as it will be exported: in its chosen shape, with its captions. */
export function VideoPreview({
  playback,
  frame: source,
  captions,
  style,
  children,
  ...overlay
}: VideoPreviewProps) {
  const { t } = useTranslation();
  // FFmpeg reads more than a phone plays, such as WebM on an iPhone.
  const unplayable = useEvent(playback.player, 'statusChange')?.status === 'error';
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const frame = frameSize(source, captions?.shape);
  const scale = Math.min(room.width / frame.width, room.height / frame.height);
  const shown = { width: Math.round(frame.width * scale), height: Math.round(frame.height * scale) };
  return (
    // Hidden behind the keyboard, it is reported as having no size.
    <View
      style={[styles.room, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View testID="video-preview" style={[styles.picture, shown]}>
        <Footage
          playback={playback}
          source={source}
          shape={source.soundOnly ? undefined : captions?.shape}
          {...shown}
        />
        {source.soundOnly && scale > 0 && (
          <Slides
            backdrop={captions?.backdrop ?? DEFAULT_BACKDROP}
            durationMs={source.durationMs ?? 0}
            timeMs={playback.timeMs}
            {...shown}
          />
        )}
        {unplayable && (
          <AppText role="alert" variant="caption" color="textSoft" center style={styles.unplayable}>
            {t('editor.unplayable')}
          </AppText>
        )}
        {captions && scale > 0 && (
          <View style={styles.overlay}>
            <NearbyOverlay captions={captions} frame={frame} playback={playback} {...shown} {...overlay} />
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
