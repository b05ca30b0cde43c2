import type { Span } from '../model';
import { FRAME_MS, levelsBetween, SAMPLES_PER_MS, spectrumOf, type Spectrum } from './spectrum';
import { movingMean, quantiles } from './statistics';

export const LEVEL_FRAME_MS = 10;
const FULL_SCALE_DB = 20 * Math.log10(32_768);

/** The level of each 10 ms, in decibels relative to full scale. Digital silence gives -100. */
export function frameLevels(samples: Int16Array): Float32Array {
  const size = LEVEL_FRAME_MS * SAMPLES_PER_MS;
  return new Float32Array(Math.ceil(samples.length / size)).map((_, frame) => {
    const end = Math.min(samples.length, (frame + 1) * size);
    let energy = 0;
    for (let at = frame * size; at < end; at++) energy += samples[at]! * samples[at]!;
    return Math.max(-100, 10 * Math.log10(energy / (end - frame * size)) - FULL_SCALE_DB);
  });
}

const BLOCK_FRAMES = 100;
const CONTEXT_FRAMES = 300;
/** Nothing under this level is taken for speech, however still the room. */
const QUIETEST_DB = FULL_SCALE_DB - 70;
/** Steady noise never swings this far over its floor. */
const LEAST_RISE_DB = 5;
const SURE_UNDER_PEAK_DB = 20;
const EDGE_UNDER_PEAK_DB = 32;
const SURE_SHARE = 0.55;
const EDGE_SHARE = 0.3;
const SHORTEST_PAUSE_MS = 200;
const SHORTEST_SPEECH_MS = 80;
const MARGIN_MS = 20;

const MAYBE = 1;
const SURE = 2;

/** Grades frames against the floor and the peak of the seconds around them. */
function gradeFrames(spectrum: Spectrum): Uint8Array {
  const levels = movingMean(levelsBetween(spectrum, 200, 8000), 1);
  const grades = new Uint8Array(levels.length);
  for (let from = 0; from < levels.length; from += BLOCK_FRAMES) {
    const to = Math.min(levels.length, from + BLOCK_FRAMES);
    const context = levels.subarray(Math.max(0, from - CONTEXT_FRAMES), to + CONTEXT_FRAMES);
    const [floor, peak] = quantiles(context, [0.08, 0.98]);
    const range = peak - floor;
    const sure = Math.max(
      QUIETEST_DB,
      floor + LEAST_RISE_DB,
      floor + SURE_SHARE * range,
      peak - SURE_UNDER_PEAK_DB,
    );
    const edge = Math.max(floor + LEAST_RISE_DB / 2, floor + EDGE_SHARE * range, peak - EDGE_UNDER_PEAK_DB);
    for (let at = from; at < to; at++)
      grades[at] = levels[at]! > sure ? SURE : levels[at]! > edge ? MAYBE : 0;
  }
  return grades;
}

export function speechIn(spectrum: Spectrum): Span[] {
  const grades = gradeFrames(spectrum);
  const spans: Span[] = [];
  for (let from = 0, to = 0; from < grades.length; from = ++to) {
    while (grades[to]) to++;
    if (!grades.subarray(from, to).includes(SURE)) continue;
    const startMs = Math.max(0, from * FRAME_MS - MARGIN_MS);
    const endMs = to * FRAME_MS + MARGIN_MS;
    const last = spans.at(-1);
    if (last && startMs - last.endMs < SHORTEST_PAUSE_MS) last.endMs = endMs;
    else spans.push({ startMs, endMs });
  }
  return spans.filter((span) => span.endMs - span.startMs >= SHORTEST_SPEECH_MS + 2 * MARGIN_MS);
}

/** The stretches that hold speech, in order, with pauses of 200 ms or more between them. */
export function findSpeech(samples: Int16Array): Span[] {
  const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
  return speechIn(spectrumOf(samples)).map((span) => ({ ...span, endMs: Math.min(span.endMs, durationMs) }));
}
