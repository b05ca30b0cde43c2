import { clamp } from '@/utils/numbers';
import { movingMean, quantiles } from '../alignment/statistics';
import { firstEndingAfter, type Span } from '../model';
import { gapsIn, joined, padded, within } from '../spans';
import { lengthOf } from '../timing';
import { FRAME_MS, type Heard, levelsIn } from './listener';

/** The voice and the background are measured this far around a gap. */
const NEARBY_MS = 10_000;
/** Sound further under the voice than `faintest` is a breath, and sound within `surest` of it is always a voice. */
const UNDER_VOICE_DB = { faintest: 18, surest: 7 };
/** Between those, a voice is what stands this far above the room or the music. */
const OVER_BACKGROUND_DB = 9;
const SHORTEST_VOICE_MS = 60;
/** The weak sounds that open and close a word lie this near to its loud ones. */
const WEAK_SOUNDS_MS = 200;
/** A breath is over sooner than this, so longer sound in a still room is someone further from the microphone. */
const LONGEST_BREATH_MS = 900;

/** The spans, which are in order, that touch `bounds`. */
const near = <T extends Span>(spans: readonly T[], bounds: Span): T[] =>
  spans.slice(firstEndingAfter(spans, bounds.startMs), firstEndingAfter(spans, bounds.endMs) + 1);

function levelAt(share: number, heard: Heard, spans: readonly Span[]): number | undefined {
  const levels = spans.flatMap((span) => Array.from(levelsIn(heard, span)));
  return levels.length ? quantiles(levels, [share])[0] : undefined;
}

function loudRuns(heard: Heard, span: Span, leastDb: number): Span[] {
  const loud: Span[] = [];
  movingMean(levelsIn(heard, span), 1).forEach((level, frame) => {
    const startMs = span.startMs + frame * FRAME_MS;
    if (level >= leastDb) loud.push({ startMs, endMs: startMs + FRAME_MS });
  });
  return joined(loud).filter((run) => lengthOf(run) >= SHORTEST_VOICE_MS);
}

/** Where someone speaks in a gap between `words`, though nothing was written for it. */
export function voiceIn(heard: Heard, words: readonly Span[], gap: Span): Span[] {
  const sounds = within(near(heard.speech, gap), gap);
  if (!sounds.length) return [];
  const nearby = within(padded([gap], NEARBY_MS), heard)[0]!;
  const spoken = within(near(words, nearby), nearby);
  const voiceDb = levelAt(0.8, heard, spoken);
  const backgroundDb = levelAt(0.3, heard, gapsIn(spoken, nearby));
  if (voiceDb === undefined || backgroundDb === undefined) return sounds;

  const faintestDb = voiceDb - UNDER_VOICE_DB.faintest;
  const isStill = backgroundDb + OVER_BACKGROUND_DB < faintestDb;
  const leastDb = clamp(backgroundDb + OVER_BACKGROUND_DB, faintestDb, voiceDb - UNDER_VOICE_DB.surest);
  return sounds.flatMap((sound) =>
    isStill && lengthOf(sound) > LONGEST_BREATH_MS
      ? sound
      : joined(within(padded(loudRuns(heard, sound, leastDb), WEAK_SOUNDS_MS), sound)),
  );
}

/** The middle of the quietest frame in the span, or of equally quiet ones the nearest to `wantedMs`. */
export function quietestIn(heard: Heard, span: Span, wantedMs: number): number {
  let best = { atMs: clamp(wantedMs, span.startMs, span.endMs), cost: Infinity };
  for (let frame = Math.ceil((span.startMs - heard.startMs) / FRAME_MS - 0.5); ; frame++) {
    const atMs = heard.startMs + (frame + 0.5) * FRAME_MS;
    if (atMs > span.endMs) return best.atMs;
    // A frame further off has to be a decibel quieter.
    const cost = (heard.levels[frame] ?? Infinity) + Math.abs(atMs - wantedMs) / FRAME_MS;
    if (cost < best.cost) best = { atMs, cost };
  }
}
