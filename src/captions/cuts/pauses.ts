import { clamp } from '@/utils/numbers';
import { createPacer, type WorkOptions } from '@/utils/pacer';
import { type Captions, firstEndingAfter, type Span } from '../model';
import { gapsIn } from '../spans';
import { lengthOf } from '../timing';
import { addCuts, type NewCut, restoreCuts, trimOf } from './edits';
import type { Heard, Listen } from './listener';
import { voiceIn } from './quiet';

/** What is left of a pause, after the word before it and before the next, so that speech keeps its rhythm. */
export const BREATH_MS = { after: 230, before: 110 };
/** A word can fade for this long after its time is over, and begin this long before it, while any sound is heard. */
const FADE_MS = { after: 320, before: 160 };
/** A shorter cut would be a jump in the picture that saves nothing. */
const SHORTEST_CUT_MS = 100;
const SHORTEST_PAUSE_MS = BREATH_MS.after + BREATH_MS.before + SHORTEST_CUT_MS;

export interface Pause extends Span {
  /** The part that can go. */
  spare: Span;
}

function spareOf({ speech }: Heard, { startMs, endMs }: Span, trim: Span): Span {
  const soundAt = (timeMs: number) => {
    const sound = speech[firstEndingAfter(speech, timeMs)];
    return sound && sound.startMs <= timeMs ? sound : { startMs: timeMs, endMs: timeMs };
  };
  const afterMs = clamp(
    soundAt(startMs).endMs - startMs + BREATH_MS.after / 3,
    BREATH_MS.after,
    FADE_MS.after,
  );
  const beforeMs = clamp(
    endMs - soundAt(endMs).startMs + BREATH_MS.before / 2,
    BREATH_MS.before,
    FADE_MS.before,
  );
  return {
    startMs: startMs > trim.startMs ? startMs + afterMs : startMs,
    endMs: endMs < trim.endMs ? endMs - beforeMs : endMs,
  };
}

export const wordsOf = ({ segments }: Pick<Captions, 'segments'>) => segments.flatMap(({ words }) => words);

/** The stretches inside the trim with neither a word nor a voice, the silence at both ends included. */
export async function findPauses(
  captions: Pick<Captions, 'segments' | 'gaps' | 'cuts'>,
  listen: Listen,
  durationMs: number,
  options?: WorkOptions,
): Promise<Pause[]> {
  const trim = trimOf(captions, durationMs);
  const heard = await listen(trim, options);
  const pacer = createPacer({ signal: options?.signal });
  const words = wordsOf(captions);
  const pauses: Span[] = [];
  for (const gap of gapsIn([...words, ...(captions.gaps ?? [])], trim)) {
    if (lengthOf(gap) < SHORTEST_PAUSE_MS) continue;
    await pacer.breathe();
    pauses.push(...gapsIn(voiceIn(heard, words, gap), gap));
  }
  return pauses
    .map((pause) => ({ ...pause, spare: spareOf(heard, pause, trim) }))
    .filter(({ spare }) => lengthOf(spare) >= SHORTEST_CUT_MS);
}

export const pauseCuts = (pauses: readonly Pause[], longerThanMs: number): NewCut[] =>
  pauses
    .filter((pause) => lengthOf(pause) > longerThanMs)
    .map(({ spare }) => ({ ...spare, reason: 'pause' }));

/** Shortens the pauses that are longer than the threshold, in place of any that were shortened before. */
export function removePauses(
  captions: Captions,
  pauses: readonly Pause[],
  longerThanMs: number,
  durationMs: number,
): Captions {
  const cuts = pauseCuts(pauses, longerThanMs);
  return addCuts(
    restoreCuts(captions, ({ reason }) => reason === 'pause'),
    cuts,
    durationMs,
  );
}
