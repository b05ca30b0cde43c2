import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo } from 'react';
import { useFrameCallback } from 'react-native-reanimated';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { createTransport, type CutDocument, type Playback } from './transport';

export type { Playback };

/** Given a project's session, playback passes over its cuts. */
export function usePlayback(
  video: LocalFile,
  { durationMs, startMs = 0 }: VideoInfo,
  document?: CutDocument,
): Playback {
  const navigation = useNavigation();
  const player = useVideoPlayer(video.uri);
  const { playback, tick, listen } = useMemo(
    () => createTransport(player, video.uri, durationMs, startMs, document),
    [player, video.uri, durationMs, startMs, document],
  );
  const clock = useFrameCallback(tick, false);

  useEffect(listen, [listen]);
  useEffect(
    () => playback.playing.subscribe(() => clock.setActive(playback.playing.get())),
    [playback, clock],
  );
  useEffect(() => navigation.addListener('blur', playback.pause), [navigation, playback]);
  return playback;
}
