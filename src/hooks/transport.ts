import type { VideoPlayer } from 'expo-video';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isCut, type KeptRange, keptRanges } from '@/captions/cuts';
import { type Captions, firstEndingAfter, type Span } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { createStore, type Store } from '@/utils/store';

/** A video's transport, in the source's time. It plays the cut version, and can rest anywhere. Nothing in it re-renders a screen while the video plays. */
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
  /** It passes over cuts, unless the span itself is cut or `uncut` is set. */
  playSpan: (span: Span, options?: { uncut?: boolean }) => void;
}

/** The player reports its time only this often; the frame clock runs on between reports. */
const REPORT_SECONDS = 0.25;
/** A report that lags the clock by less than this holds it still, rather than turning it back. */
const JITTER_MS = 120;

/** A phone's player reports that it has stopped while it fetches the frames after a jump. */
const JUMP_MS = 1500;

export type CutDocument = Store<{ captions: Pick<Captions, 'cuts'> }>;

export function createTransport(
  player: VideoPlayer,
  uri: string,
  durationMs: number,
  clockStartMs: number,
  document?: CutDocument,
) {
  const timeMs = makeMutable(0);
  const anchor = makeMutable<{ mediaMs: number; atMs: number; speed: number } | null>(null);
  /** Where the clock hands back to this thread: the end of the kept range, or of the span being played. */
  const stopAtMs = makeMutable(durationMs);
  const playing = createStore(false);
  const restingMs = createStore(0);
  const speed = createStore(1);
  let run = { endMs: durationMs, uncut: false };
  let jump: { toMs: number; untilMs: number } | undefined;

  const kept = (): readonly KeptRange[] =>
    keptRanges(run.uncut ? undefined : document?.get().captions.cuts, durationMs);
  const rangeFrom = (atMs: number) => kept()[firstEndingAfter(kept(), atMs)];
  const playerMs = (seconds = player.currentTime) => clamp(seconds * 1000 - clockStartMs, 0, durationMs);
  const reanchor = (mediaMs: number) =>
    anchor.set(playing.get() ? { mediaMs, atMs: Date.now(), speed: speed.get() } : null);
  const isJumping = () => jump !== undefined && Date.now() < jump.untilMs;

  function moveTo(atMs: number) {
    player.currentTime = (clockStartMs + atMs) / 1000;
    timeMs.set(atMs);
    reanchor(atMs);
  }

  /** Goes on from a moment, or from what is next kept. False when nothing is left to play. */
  function carryOn(fromMs: number): boolean {
    const range = rangeFrom(fromMs);
    if (!range || Math.max(fromMs, range.startMs) >= run.endMs) return false;
    stopAtMs.set(Math.min(range.endMs, run.endMs));
    if (fromMs < range.startMs) {
      jump = { toMs: range.startMs, untilMs: Date.now() + JUMP_MS };
      moveTo(range.startMs);
    }
    return true;
  }

  function seek(toMs: number) {
    const at = clamp(toMs, 0, durationMs);
    run = { endMs: durationMs, uncut: false };
    jump = undefined;
    moveTo(at);
    restingMs.set(at);
    if (playing.get() && !carryOn(at)) pause();
  }

  function play() {
    run = { endMs: durationMs, uncut: false };
    if (!rangeFrom(timeMs.get() + JITTER_MS)) seek(0);
    if (carryOn(timeMs.get())) player.play();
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
    if (atMs !== stopAtMs.get() || timeMs.get() < atMs || carryOn(atMs)) return;
    // The last kept moment stays on show, not the first that is cut.
    if (atMs < run.endMs) timeMs.set(atMs - 1);
    pause();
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
      player.addListener('timeUpdate', ({ currentTime }) => {
        const atMs = playerMs(currentTime);
        // A report from before a jump can arrive after it.
        if (playing.get() && !(isJumping() && atMs < jump!.toMs - 1)) reanchor(atMs);
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        if (!isPlaying && isJumping() && player.status === 'loading') return anchor.set(null);
        const wasPlaying = playing.get();
        playing.set(isPlaying);
        reanchor(playerMs());
        if (!wasPlaying || isPlaying) return;
        timeMs.set(playerMs());
        restingMs.set(playerMs());
      }),
    ];
    const unfollow = document?.subscribe(() => playing.get() && !carryOn(timeMs.get()) && pause());
    return () => {
      unfollow?.();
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
    playSpan(span, options) {
      const uncut = options?.uncut ?? isCut(keptRanges(document?.get().captions.cuts, durationMs), span);
      jump = undefined;
      // The last moment of the span, so that its caption stays on show.
      run = { endMs: Math.min(span.endMs - 1, durationMs), uncut };
      moveTo(clamp(span.startMs, 0, durationMs));
      restingMs.set(timeMs.get());
      if (carryOn(timeMs.get())) player.play();
    },
  };
  return { playback, tick, listen };
}
