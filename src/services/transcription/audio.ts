import { readerOf, findSpeechIn, frameLevels, LEVEL_FRAME_MS } from '@/captions/alignment';
import { createPacer } from '@/utils/pacer';
import { SAMPLE_RATE, type Span } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { clamp } from '@/utils/numbers';
import { gapsIn, joined, middleOf, padded, shifted, totalLength, within } from '@/captions/spans';
import { SOUND } from './tuning';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
/** Levels are measured in pieces, so that the interface stays live. */
const LEVELS_STEP_MS = 5000;

/** Some sound, with times counted from its first sample. */
export interface Audio {
  samples: Int16Array;
  bounds: Span;
  speech: Span[];
  /** The speech, and any other sound loud enough to hide some. */
  sound: Span[];
  /** Sound about as loud as the speaker's vowels, which a breath or background music is not. */
  loud: Span[];
}

const samplesIn = (samples: Int16Array, { startMs, endMs }: Span) =>
  samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);

/** The level of the speaker's stressed vowels. Undefined without speech. */
function speechLevel(levels: Float32Array, speech: Span[]): number | undefined {
  const spoken = speech.flatMap(({ startMs, endMs }) =>
    Array.from(levels.subarray(startMs / LEVEL_FRAME_MS, endMs / LEVEL_FRAME_MS)),
  );
  return Float32Array.from(spoken).sort()[Math.floor(spoken.length * 0.8)];
}

function spansOver(levels: Float32Array, leastDb: number): Span[] {
  const loud: Span[] = [];
  levels.forEach((level, frame) => {
    if (level > leastDb) loud.push({ startMs: frame * LEVEL_FRAME_MS, endMs: (frame + 1) * LEVEL_FRAME_MS });
  });
  return joined(loud).filter((span) => lengthOf(span) > SOUND.clickMs);
}

/** Finds the speech, and the `audible` stretches that are worth sending. */
export async function surveyAudio(
  samples: Int16Array,
  signal?: AbortSignal,
): Promise<Audio & { audible: Span[] }> {
  const bounds = { startMs: 0, endMs: Math.floor(samples.length / SAMPLES_PER_MS) };
  const speech = await findSpeechIn(readerOf(samples), bounds.endMs, { signal });
  const pacer = createPacer({ signal });
  const levels = new Float32Array(Math.ceil(samples.length / SAMPLES_PER_MS / LEVEL_FRAME_MS));
  for (let startMs = 0; startMs < bounds.endMs; startMs += LEVELS_STEP_MS) {
    const step = samplesIn(samples, { startMs, endMs: startMs + LEVELS_STEP_MS });
    levels.set(frameLevels(step), startMs / LEVEL_FRAME_MS);
    await pacer.breathe();
  }
  const speechDb = speechLevel(levels, speech);
  const silenceDb = speechDb === undefined ? SOUND.silenceDb : speechDb - SOUND.silenceUnderSpeechDb;
  const sound = joined([...speech, ...spansOver(levels, silenceDb)]);
  const loud = spansOver(levels, (speechDb ?? Infinity) - SOUND.loudUnderSpeechDb);
  const audible = within(padded(joined(sound, SOUND.skippedSilenceMs), SOUND.marginMs), bounds);
  return { samples, bounds, speech, sound, loud, audible };
}

/** The middle of the longest pause in the range. Undefined where the speech never stops. */
export function pauseIn({ speech }: Audio, range: Span): number | undefined {
  const [longest] = gapsIn(speech, range).sort((a, b) => lengthOf(b) - lengthOf(a));
  return longest && lengthOf(longest) >= SOUND.shortestPauseMs ? Math.round(middleOf(longest)) : undefined;
}

/** Pieces of some audio, joined end to end. */
export interface Splice extends Audio {
  /** Moves a word from the splice's time to its source's. It never comes to span a cut. */
  restore: <T extends Span>(word: T) => T;
  /** The pieces of the source that a span of the splice holds. */
  sourceOf: (span: Span) => Span[];
  /** The time in the splice of a time in its source. */
  timeOf: (sourceMs: number) => number;
}

export function splice(source: Audio, pieces: readonly Span[]): Splice {
  const bounds = { startMs: 0, endMs: totalLength(pieces) };
  const samples = new Int16Array(bounds.endMs * SAMPLES_PER_MS);
  let atMs = 0;
  const placed = pieces.map((piece) => {
    samples.set(samplesIn(source.samples, piece), atMs * SAMPLES_PER_MS);
    return { piece, shiftMs: piece.startMs - atMs, untilMs: (atMs += lengthOf(piece)) };
  });

  const carried = (spans: Span[]) =>
    placed.flatMap(({ piece, shiftMs }) => shifted(within(spans, piece), -shiftMs));

  return {
    samples,
    bounds,
    speech: carried(source.speech),
    sound: carried(source.sound),
    loud: carried(source.loud),
    restore(word) {
      const { piece, shiftMs } =
        placed.find(({ untilMs }) => middleOf(word) < untilMs) ?? placed[placed.length - 1]!;
      const move = (timeMs: number) => clamp(timeMs + shiftMs, piece.startMs, piece.endMs);
      return { ...word, startMs: move(word.startMs), endMs: move(word.endMs) };
    },
    sourceOf: (span) => placed.flatMap(({ piece, shiftMs }) => within(shifted([span], shiftMs), piece)),
    timeOf: (sourceMs) => totalLength(within(pieces, { startMs: 0, endMs: sourceMs })),
  };
}
