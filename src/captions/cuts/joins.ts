import { createPacer, type WorkOptions } from '@/utils/pacer';
import { type Captions, firstEndingAfter, type Span } from '../model';
import { holds, overlaps } from '../spans';
import { lengthOf } from '../timing';
import { isTrim, type NewCut, restoreSpan } from './edits';
import type { Listen } from './listener';
import { BREATH_MS, wordsOf } from './pauses';
import { quietestIn, voiceIn } from './quiet';
import { isCut, keptRanges } from './timeMap';

/** How far a join may move to find quiet. It moves into the word that goes, never into the one that stays. */
const SEARCH_MS = 40;
/** Sound this short that runs into a word is the word's own, though its time says otherwise. */
const OWN_SOUND_MS = 250;

interface Recording {
  listen: Listen;
  durationMs: number;
}

/** Places the joins of one recording, given its words. */
function joinsOf(words: readonly Span[], { listen, durationMs }: Recording, signal?: AbortSignal) {
  async function hear(gap: Span) {
    const heard = await listen(
      { startMs: gap.startMs - SEARCH_MS, endMs: gap.endMs + SEARCH_MS },
      { signal },
    );
    return { heard, voice: voiceIn(heard, words, gap) };
  }
  const isOwn = (sound: Span | undefined, gap: Span, edge: keyof Span): sound is Span =>
    sound?.[edge] === gap[edge] && lengthOf(sound) < Math.min(OWN_SOUND_MS, lengthOf(gap));

  return {
    /** Where the output leaves the source, in the gap from a word that stays to one that goes. */
    async leave(gap: Span): Promise<number> {
      const { heard, voice } = await hear(gap);
      const endMs = isOwn(voice.at(-1), gap, 'endMs') ? voice.pop()!.startMs : gap.endMs;
      const startMs = voice.at(-1)?.endMs ?? gap.startMs;
      if (startMs === 0) return 0;
      const wantedMs = startMs + Math.min(BREATH_MS.after, (endMs - startMs) / 2);
      const search = { startMs: Math.max(startMs, wantedMs - SEARCH_MS), endMs: wantedMs + SEARCH_MS };
      return Math.min(durationMs, quietestIn(heard, search, wantedMs));
    },

    /** Where it comes back, in the gap from a word that goes to one that stays. */
    async resume(gap: Span): Promise<number> {
      const { heard, voice } = await hear(gap);
      const startMs = isOwn(voice[0], gap, 'startMs') ? voice.shift()!.endMs : gap.startMs;
      const endMs = voice[0]?.startMs ?? gap.endMs;
      if (endMs === durationMs) return durationMs;
      const wantedMs = endMs - Math.min(BREATH_MS.before, (endMs - startMs) / 2);
      const search = { startMs: wantedMs - SEARCH_MS, endMs: Math.min(endMs, wantedMs + SEARCH_MS) };
      return Math.max(0, quietestIn(heard, search, wantedMs));
    },
  };
}

/** The words on either side of a passage, and the gaps to them. */
function surroundings(words: readonly Span[], passage: Span, durationMs: number) {
  let from = firstEndingAfter(words, passage.startMs);
  if (words[from] && words[from]!.startMs < passage.startMs && !holds(passage, words[from]!)) from++;
  let to = from;
  while (words[to] && holds(passage, words[to]!)) to++;
  const [before, after] = [words[from - 1], words[to]];
  const room = { startMs: before?.endMs ?? 0, endMs: after?.startMs ?? durationMs };
  return {
    before,
    after,
    gapBefore: { startMs: room.startMs, endMs: Math.max(room.startMs, passage.startMs) },
    gapAfter: { startMs: Math.min(room.endMs, passage.endMs), endMs: room.endMs },
  };
}

/** The cuts that take these passages out whole. Each end lies in the quiet beside a word that stays. */
export async function cutsAround(
  captions: Captions,
  passages: readonly NewCut[],
  recording: Recording,
  options?: WorkOptions,
): Promise<NewCut[]> {
  const words = wordsOf(captions);
  const joins = joinsOf(words, recording, options?.signal);
  const pacer = createPacer(options);
  const kept = keptRanges([...(captions.cuts ?? []), ...passages], recording.durationMs);
  const cuts: NewCut[] = [];
  for (const passage of passages) {
    const { before, after, gapBefore, gapAfter } = surroundings(words, passage, recording.durationMs);
    const startMs = before && isCut(kept, before) ? gapBefore.startMs : await joins.leave(gapBefore);
    const endMs = after && isCut(kept, after) ? gapAfter.endMs : await joins.resume(gapAfter);
    // However short its first and last words are, enough of them goes for them to count as cut.
    const slackAt = (timeMs: number) => {
      const word = words[firstEndingAfter(words, timeMs)];
      return word && holds(passage, word) ? Math.floor(lengthOf(word) / 5) : SEARCH_MS;
    };
    cuts.push({
      reason: passage.reason,
      startMs: Math.min(startMs, gapBefore.endMs + slackAt(passage.startMs)),
      endMs: Math.max(endMs, gapAfter.startMs - slackAt(passage.endMs - 1)),
    });
    await pacer.breathe();
    pacer.report(cuts.length / passages.length);
  }
  return cuts;
}

/** A passage with the quiet on both sides that it needs to be heard whole and alone. */
export async function spanAround(captions: Captions, passage: Span, recording: Recording): Promise<Span> {
  const words = wordsOf(captions);
  const joins = joinsOf(words, recording);
  const { gapBefore, gapAfter } = surroundings(words, passage, recording.durationMs);
  // Speech without words further off is no part of the passage.
  const reachMs = OWN_SOUND_MS + BREATH_MS.after;
  return {
    startMs: await joins.resume({
      ...gapBefore,
      startMs: Math.max(gapBefore.startMs, passage.startMs - reachMs),
    }),
    endMs: await joins.leave({ ...gapAfter, endMs: Math.min(gapAfter.endMs, passage.endMs + reachMs) }),
  };
}

/** Brings a passage back, given its `spanAround`. Shortened pauses in and beside it stay short. */
export function restorePassage(
  captions: Captions,
  passage: Span,
  around: Span,
  durationMs: number,
): Captions {
  const kept = keptRanges(captions.cuts, durationMs);
  const words = wordsOf(captions);
  const { before, after, gapBefore, gapAfter } = surroundings(words, passage, durationMs);
  const upToNeighbours = {
    startMs: before && isCut(kept, before) ? around.startMs : gapBefore.startMs,
    endMs: after && isCut(kept, after) ? around.endMs : gapAfter.endMs,
  };
  const own = words.filter((word) => holds(passage, word));
  const takesWord = (cut: Span) => own.some((word) => overlaps(word, cut));
  const restored = restoreSpan(captions, upToNeighbours, (cut) => cut.reason !== 'pause' && !isTrim(cut));
  return restoreSpan(restored, around, (cut) => isTrim(cut) || takesWord(cut));
}
