import { useEffect, useState } from 'react';
import { firstEndingAfter } from '@/captions/model';
import type { CaptionSession } from '@/services/projects';
import { createStore, type Store } from '@/utils/store';
import type { Playback } from './usePlayback';

const LOOK_EVERY_MS = 120;

/** The id of the caption being played. Only the rows that gain or lose it render again. */
export function usePlayingId({
  session,
  playback,
}: {
  session: CaptionSession;
  playback: Playback;
}): Store<string | null> {
  const [playingId] = useState(() => createStore<string | null>(null));
  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    function look() {
      const { segments } = session.get().captions;
      const timeMs = playback.timeMs.get();
      const segment = segments[firstEndingAfter(segments, timeMs)];
      playingId.set(segment && segment.startMs <= timeMs ? segment.id : null);
    }
    const unsubscribe = playback.playing.subscribe(() => {
      clearInterval(timer);
      if (playback.playing.get()) timer = setInterval(look, LOOK_EVERY_MS);
      else playingId.set(null);
    });
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [session, playback, playingId]);
  return playingId;
}
