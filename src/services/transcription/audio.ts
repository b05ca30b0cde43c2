import { findSpeech, frameLevels } from '@/captions/alignment/speech';
import { SAMPLE_RATE, type Span, type TimedWord } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { clamp } from '@/utils/numbers';
import { gapsIn, joined, middleOf, padded, totalLength, within } from './spans';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const LEVEL_MS = 10;
/** Sound that is not speech counts as silence this far below the speech, or below this level without any. */
const SILENCE_UNDER_SPEECH_DB = 20;
const SILENCE_DB = -48;
const CLICK_MS = 80;
/** Kept on each side of sound, so that no soft edge of a word is lost. */
const MARGIN_MS = 400;
/** Shorter silences are sent, since the model hears sentences by them. */
const SKIPPED_SILENCE_MS = 2000;
const SHORTEST_PAUSE_MS = 150;

/** A stretch of the recording. Times are relative to its first sample. */
export interface Audio {
  samples: Int16Array;
  bounds: Span;
  speech: Span[];
  /** What is worth sending: the speech, and any other sound loud enough to hide some. */
  audible: Span[];
}

const boundsOf = (samples: Int16Array): Span => ({
  startMs: 0,
  endMs: Math.floor(samples.length / SAMPLES_PER_MS),
});

function loudSpans(levels: Float32Array, speech: Span[]): Span[] {
  const spoken = speech.flatMap(({ startMs, endMs }) =>
    Array.from(levels.subarray(startMs / LEVEL_MS, endMs / LEVEL_MS)),
  );
  const speechDb = Float32Array.from(spoken).sort()[Math.floor(spoken.length * 0.8)];
  const silenceDb = speechDb === undefined ? SILENCE_DB : speechDb - SILENCE_UNDER_SPEECH_DB;
  const loud: Span[] = [];
  levels.forEach((level, frame) => {
    if (level > silenceDb) loud.push({ startMs: frame * LEVEL_MS, endMs: (frame + 1) * LEVEL_MS });
  });
  return joined(loud).filter((span) => lengthOf(span) > CLICK_MS);
}

export function surveyAudio(samples: Int16Array): Audio {
  const bounds = boundsOf(samples);
  const speech = findSpeech(samples);
  const sound = joined([...speech, ...loudSpans(frameLevels(samples), speech)], SKIPPED_SILENCE_MS);
  return { samples, bounds, speech, audible: within(padded(sound, MARGIN_MS), bounds) };
}

export function audioUpTo({ samples, speech, audible }: Audio, endMs: number): Audio {
  const bounds = { startMs: 0, endMs };
  return {
    samples: samples.subarray(0, endMs * SAMPLES_PER_MS),
    bounds,
    speech: within(speech, bounds),
    audible: within(audible, bounds),
  };
}

/** The middle of the longest pause in the range. Undefined where the speech never stops. */
export function pauseIn({ speech }: Audio, range: Span): number | undefined {
  const [longest] = gapsIn(speech, range).sort((a, b) => lengthOf(b) - lengthOf(a));
  return longest && lengthOf(longest) >= SHORTEST_PAUSE_MS ? Math.round(middleOf(longest)) : undefined;
}

/** Pieces of some audio, joined end to end as they are sent to Google. */
export interface Splice {
  samples: Int16Array;
  durationMs: number;
  /** Moves a word from the splice's time to the audio's. It never comes to span a cut. */
  restore(word: TimedWord): TimedWord;
}

export function splice({ samples: source }: Audio, pieces: readonly Span[]): Splice {
  const durationMs = totalLength(pieces);
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS);
  let atMs = 0;
  const placed = pieces.map((piece) => {
    const part = source.subarray(piece.startMs * SAMPLES_PER_MS, piece.endMs * SAMPLES_PER_MS);
    samples.set(part, atMs * SAMPLES_PER_MS);
    const shiftMs = piece.startMs - atMs;
    atMs += lengthOf(piece);
    return { ...piece, shiftMs, untilMs: atMs };
  });

  return {
    samples,
    durationMs,
    restore(word) {
      const { startMs, endMs, shiftMs } =
        placed.find(({ untilMs }) => middleOf(word) < untilMs) ?? placed[placed.length - 1]!;
      const move = (timeMs: number) => clamp(timeMs + shiftMs, startMs, endMs);
      return { ...word, startMs: move(word.startMs), endMs: move(word.endMs) };
    },
  };
}
