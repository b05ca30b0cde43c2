import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  type FrameInfo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PrompterSettings } from '@/services/scripts';

/** The screen hears of the time this often. The scrolling itself never waits for it. */
const SHOWN_STEP_MS = 250;

/** The teleprompter's clock. `timeMs` is the place in the script, at the user's own pace. */
export function usePrompter(totalMs: number, { speed, countdownSeconds }: PrompterSettings) {
  const timeMs = useSharedValue(0);
  const [shownMs, setShownMs] = useState(0);
  /** Null while paused, the seconds left during the countdown, and 0 while it scrolls. */
  const [count, setCount] = useState<number | null>(null);
  const rolling = count === 0;
  const finished = shownMs >= totalMs;
  const pause = useCallback(() => setCount(null), []);

  const frames = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet';
        timeMs.set(Math.min(totalMs, timeMs.get() + speed * (timeSincePreviousFrame ?? 0)));
      },
      [timeMs, totalMs, speed],
    ),
    false,
  );
  useEffect(() => frames.setActive(rolling), [frames, rolling]);

  useAnimatedReaction(
    () => (timeMs.get() >= totalMs ? totalMs : Math.floor(timeMs.get() / SHOWN_STEP_MS) * SHOWN_STEP_MS),
    (now, before) => {
      if (now === before) return;
      scheduleOnRN(setShownMs, now);
      if (now >= totalMs) scheduleOnRN(pause);
    },
    [totalMs],
  );

  useEffect(() => {
    if (!count) return;
    const timer = setTimeout(() => setCount(count - 1), 1000);
    return () => clearTimeout(timer);
  }, [count]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && pause());
    return () => subscription.remove();
  }, [pause]);

  function restart() {
    pause();
    timeMs.set(0);
  }

  function startOver() {
    timeMs.set(0);
    setCount(countdownSeconds);
  }

  /** Only a start from the top counts down: after a pause the reader is already in place. */
  function toggle() {
    if (count !== null) return pause();
    if (finished) timeMs.set(0);
    setCount(finished || shownMs === 0 ? countdownSeconds : 0);
  }

  return { timeMs, shownMs, count, finished, toggle, pause, restart, startOver };
}
export type Prompter = ReturnType<typeof usePrompter>;
