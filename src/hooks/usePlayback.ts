import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useMemo } from 'react';
import { makeMutable, type SharedValue, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Span } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { clamp } from '@/utils/numbers';
import { createStore, type Store } from '@/utils/store';

/** A video's transport. Nothing in it re-renders a screen while the video plays. */
export interface Playback {
  /** In a browser it makes sound only while a `VideoPreview` shows it. */
  player: VideoPlayer;
  uri: string;
  /** The playhead, moved on every display frame. */
  timeMs: SharedValue<number>;
  playing: Store<boolean>;
  /** Times the usual speed. */
  speed: Store<number>;
  setSpeed: (speed: number) => void;
  /** Where the playhead last came to rest. It stands still during playback. */
  restingMs: Store<number>;
  play: () => void;
  pause: () => void;
  toggle: () => void;
  seek: (toMs: number) => void;
  playSpan: (span: Span) => void;
}

/** The player reports its time only this often; the frame clock runs on between reports. */
const REPORT_SECONDS = 0.25;
/** A report that lags the clock by less than this holds it still, rather than turning it back. */
const JITTER_MS = 120;

function createTransport(player: VideoPlayer, uri: string, durationMs: number, clockStartMs: number) {
  const timeMs = makeMutable(0);
  const anchor = makeMutable<{ mediaMs: number; atMs: number; speed: number } | null>(null);
  const stopAtMs = makeMutable(durationMs);
  const playing = createStore(false);
  const speed = createStore(1);
  const restingMs = createStore(0);

  const playerMs = (seconds = player.currentTime) => clamp(seconds * 1000 - clockStartMs, 0, durationMs);
  const reanchor = (mediaMs: number) =>
    anchor.set(playing.get() ? { mediaMs, atMs: Date.now(), speed: speed.get() } : null);

  function seek(toMs: number) {
    const at = clamp(toMs, 0, durationMs);
    player.currentTime = (clockStartMs + at) / 1000;
    stopAtMs.set(durationMs);
    timeMs.set(at);
    restingMs.set(at);
    reanchor(at);
  }

  function play() {
    if (timeMs.get() >= durationMs - JITTER_MS) seek(0);
    stopAtMs.set(durationMs);
    player.play();
  }

  /** Takes effect at once: the player's own report comes later, and would undo a seek that follows. */
  function pause() {
    player.pause();
    if (!playing.get()) return;
    playing.set(false);
    seek(timeMs.get());
  }

  function stopAt(atMs: number) {
    // A seek since the clock asked for this has made it stale.
    if (atMs === stopAtMs.get() && timeMs.get() >= atMs) pause();
  }

  function tick() {
    'worklet';
    const from = anchor.get();
    if (!from) return;
    const at = Math.min(from.mediaMs + (Date.now() - from.atMs) * from.speed, stopAtMs.get());
    if (at > timeMs.get() || at < timeMs.get() - JITTER_MS) timeMs.set(at);
    if (at < stopAtMs.get()) return;
    anchor.set(null);
    scheduleOnRN(stopAt, at);
  }

  function listen() {
    player.timeUpdateEventInterval = REPORT_SECONDS;
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => playing.get() && reanchor(playerMs(currentTime))),
      player.addListener('playingChange', ({ isPlaying }) => {
        const wasPlaying = playing.get();
        playing.set(isPlaying);
        reanchor(playerMs());
        if (!wasPlaying || isPlaying) return;
        timeMs.set(playerMs());
        restingMs.set(playerMs());
      }),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      // A browser's player keeps its timer for ever; a phone's has been released by now, and would throw.
      if (process.env.EXPO_OS === 'web') player.timeUpdateEventInterval = 0;
    };
  }

  const playback: Playback = {
    player,
    timeMs,
    uri,
    playing,
    speed,
    setSpeed(wanted) {
      player.preservesPitch = true;
      player.playbackRate = wanted;
      // An iPhone's player starts when it is given a speed.
      if (!playing.get()) player.pause();
      speed.set(wanted);
      reanchor(timeMs.get());
    },
    restingMs,
    play,
    pause,
    seek,
    toggle: () => (playing.get() ? pause() : play()),
    playSpan({ startMs, endMs }) {
      seek(startMs);
      // The last moment of the span, so that its caption stays on show.
      stopAtMs.set(Math.min(endMs - 1, durationMs));
      player.play();
    },
  };
  return { playback, tick, listen };
}

export function usePlayback(video: LocalFile, { durationMs, startMs = 0 }: VideoInfo): Playback {
  const navigation = useNavigation();
  const player = useVideoPlayer(video.uri);
  const { playback, tick, listen } = useMemo(
    () => createTransport(player, video.uri, durationMs, startMs),
    [player, video.uri, durationMs, startMs],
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
