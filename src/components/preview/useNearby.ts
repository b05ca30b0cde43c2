import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Captions } from '@/captions/model';
import { nearby } from '@/captions/nearby';
import type { Playback } from '@/hooks/usePlayback';

const STRETCH_MS = 60_000;

/** The part of the document around the playhead. It moves on once a minute. */
export function useNearby(captions: Captions, { timeMs, restingMs }: Playback): Captions {
  const [stretch, setStretch] = useState(() => Math.floor(restingMs.get() / STRETCH_MS));
  useAnimatedReaction(
    () => Math.floor(timeMs.get() / STRETCH_MS),
    (now, before) => {
      if (now !== before) scheduleOnRN(setStretch, now);
    },
  );
  return useMemo(
    () => nearby(captions, { startMs: stretch * STRETCH_MS, endMs: (stretch + 1) * STRETCH_MS }),
    [captions, stretch],
  );
}
