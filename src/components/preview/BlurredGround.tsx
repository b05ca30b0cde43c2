import { BlurView } from 'expo-blur';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BLUR } from '@/captions/framing';
import { coverWith, type GroundProps } from './ground';

/** A blurred picture hides a smaller difference between the two players. */
const MOST_DRIFT_SECONDS = 0.3;

/** Android draws a player in one view only, so a second, silent one follows the first. */
export function BlurredGround({ playback, source, crop, shown }: GroundProps) {
  const follower = useVideoPlayer(playback.uri, (player) => {
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    const { player, playing, restingMs, speed } = playback;
    function follow() {
      const drift = Math.abs(follower.currentTime - player.currentTime);
      Object.assign(follower, { playbackRate: speed.get() });
      if (!playing.get() || drift > MOST_DRIFT_SECONDS)
        Object.assign(follower, { currentTime: player.currentTime });
      if (playing.get()) follower.play();
      else follower.pause();
    }
    follow();
    const reports = player.addListener('timeUpdate', () => playing.get() && follow());
    const stops = [playing, restingMs].map((store) => store.subscribe(follow));
    return () => {
      reports.remove();
      stops.forEach((stop) => stop());
    };
  }, [playback, follower]);

  const blur = BLUR.deviation * Math.min(shown.width, shown.height);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, Platform.OS === 'android' && { filter: [{ blur }] }]}>
        <VideoView
          player={follower}
          nativeControls={false}
          contentFit="fill"
          allowsVideoFrameAnalysis={false}
          surfaceType="textureView"
          style={[styles.video, coverWith(source, crop, shown)]}
        />
      </View>
      {/* React Native's blur filter does nothing on iOS. */}
      {Platform.OS === 'ios' && <BlurView intensity={30} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute' },
  shade: { backgroundColor: `rgba(0, 0, 0, ${1 - BLUR.brightness})` },
});
