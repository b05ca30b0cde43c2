import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { type Recorder, recordingsOf, type Take } from '@/services/recording';
import type { Prompter } from '../usePrompter';

/** The camera starts this long before the text does, so that it has the first word. */
const LEAD_MS = 1000;

const wait = (ms: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });

interface FilmingOptions {
  scriptId: string;
  prompter: Prompter;
  countdownSeconds: number;
  onTake: (take: Take) => void;
}

/** The camera's state, and a take from its countdown to its end. */
export function useFilming({ scriptId, prompter, countdownSeconds, onTake }: FilmingOptions) {
  const { t } = useTranslation();
  const toast = useToast();
  const recordings = recordingsOf(useWorkspace());
  const [camera, setCamera] = useState<{ recorder?: Recorder; error?: unknown }>({});
  const [startedAtMs, setStartedAtMs] = useState<number>();
  const running = useRef<{ stop: AbortController; again?: boolean }>(null);
  const stop = useCallback(() => running.current?.stop.abort(), []);

  async function film(recorder: Recorder): Promise<void> {
    const attempt: NonNullable<typeof running.current> = { stop: new AbortController() };
    const { signal } = (running.current = attempt).stop;
    await recordings.roomBytes();
    prompter.startOver();
    await wait(signal.aborted ? 0 : countdownSeconds * 1000 - LEAD_MS, signal);
    setStartedAtMs(Date.now());
    const recorded = await recordings.record(scriptId, recorder, signal).finally(() => {
      setStartedAtMs(undefined);
      prompter.restart();
    });
    if (attempt.again) return film(recorder);
    if (recorded?.cutShort) toast.info(t(`recording.cutShort.${recorded.cutShort}`));
    if (recorded) onTake(recorded.take);
  }
  const { run: start, busy } = useAction(() => camera.recorder && film(camera.recorder));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && stop());
    return () => {
      subscription.remove();
      stop();
    };
  }, [stop]);

  return {
    ready: camera.recorder !== undefined,
    error: camera.error,
    /** From the countdown until the take is stored. */
    busy,
    startedAtMs,
    start: () => start(),
    stop,
    /** The take under way stays in the list. */
    retake: () => {
      if (running.current) running.current.again = true;
      stop();
    },
    onReady: useCallback((recorder: Recorder) => setCamera({ recorder }), []),
    onError: useCallback((error: unknown) => setCamera({ error }), []),
    onClosed: useCallback(() => setCamera({}), []),
  };
}
export type Filming = ReturnType<typeof useFilming>;
