import { VideoView } from 'expo-video';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cropAt, frameSize, groundCrop, pictureArea, type Shape } from '@/captions/framing';
import type { Size } from '@/captions/model';
import type { Playback } from '@/hooks/usePlayback';
import { BlurredGround } from './BlurredGround';
import { coverWith } from './ground';
import { Redrawn } from './Redrawn';

interface FootageProps extends Size {
  playback: Playback;
  source: Size;
  shape?: Shape;
}

/** The video in the export's shape: cropped, or whole on a blurred ground. `width` and `height` are on screen. */
export const Footage = memo(function Footage({ playback, source, shape, ...shown }: FootageProps) {
  const view = useRef<VideoView>(null);
  const { timeMs } = playback;
  const frame = frameSize(source, shape);
  const scale = shown.width / frame.width;
  const area = pictureArea(source, shape, frame);
  const room = shape?.fill === 'blur' ? { width: area.width * scale, height: area.height * scale } : shown;
  const { width, height } = coverWith(source, cropAt(source, shape, 0), room);
  const ground = groundCrop(source, shape);

  const pan = useAnimatedStyle(() => {
    const { left, top } = coverWith(source, cropAt(source, shape, timeMs.get()), room);
    return { transform: [{ translateX: left }, { translateY: top }] };
  });

  return (
    <>
      {ground && (
        <BlurredGround playback={playback} view={view} source={source} crop={ground} shown={shown} />
      )}
      <View style={[styles.picture, room, { left: area.x * scale, top: area.y * scale }]}>
        <Animated.View style={[styles.picture, pan]}>
          <VideoView
            ref={view}
            player={playback.player}
            nativeControls={false}
            contentFit="fill"
            playsInline
            allowsVideoFrameAnalysis={false}
            // Android's default surface ignores clipping and screen transitions.
            surfaceType="textureView"
            style={{ width, height }}
          />
          <Redrawn view={view} width={width} height={height} />
        </Animated.View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({ picture: { position: 'absolute' } });
