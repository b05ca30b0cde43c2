import { createPacer, type WorkOptions, type Pacer } from '@/utils/pacer';
import type { ReadAudio, Span } from '../../model';
import {
  FRAME_MS,
  frameCount,
  levelsBetween,
  readSpectrum,
  SAMPLES_PER_MS,
  sliceSpectrum,
  type Spectrum,
} from './spectrum';
import { movingMean, quantiles } from '../statistics';
import { SPEECH } from '../tuning';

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

const BLOCK_FRAMES = 200;
const CONTEXT_FRAMES = 200;
/** Nothing under this level is taken for speech, however still the room. */
const QUIETEST_DB = FULL_SCALE_DB - 66;

/** How far the level swings at the pace of syllables, over the second and a half around each frame. */
export function syllableSwing(spectrum: Spectrum): Float32Array {
  const levels = levelsBetween(spectrum, 200, 2800).map((level) => Math.max(level, QUIETEST_DB - 10));
  const slow = movingMean(levels, 7);
  return movingMean(
    movingMean(levels, 1).map((level, at) => Math.abs(level - slow[at]!)),
    37,
  );
}

/** Each frame's rise over the noise. Every band has its own floor, so hum or hiss hides only its own bands. */
function riseOverFloor(spectrum: Spectrum, peakDb: number): Float32Array {
  const ratios = new Float32Array(frameCount(spectrum));
  const lowest = 10 ** ((peakDb - SPEECH.rangeDb) / 10) / spectrum.length;
  for (const powers of spectrum) {
    const weight = 1 / (Math.max(quantiles(powers, [0.15])[0], lowest) * spectrum.length);
    for (let at = 0, count = ratios.length; at < count; at++) ratios[at]! += weight * powers[at]!;
  }
  return movingMean(
    ratios.map((ratio) => 10 * Math.log10(ratio)),
    1,
  );
}

/** Collects spans from blocks of frames, each judged against the seconds around it. */
function createDetector(spectrum: Spectrum, durationMs: number) {
  const spans: Span[] = [];
  let run: { from: number; sure: boolean } | null = null;

  const endRun = (to: number, marginMs: number) => {
    if (run?.sure && to - run.from >= SPEECH.shortestSpeechFrames) {
      const startMs = Math.max(0, run.from * FRAME_MS - marginMs);
      const endMs = Math.min(durationMs, to * FRAME_MS + marginMs);
      const last = spans.at(-1);
      if (last && startMs - last.endMs < SPEECH.shortestPauseMs) last.endMs = endMs;
      else spans.push({ startMs, endMs });
    }
    run = null;
  };

  const addBlock = (from: number) => {
    const to = Math.min(frameCount(spectrum), from + BLOCK_FRAMES);
    const first = Math.max(0, from - CONTEXT_FRAMES);
    const context = sliceSpectrum(spectrum, first, to + CONTEXT_FRAMES);
    const levels = levelsBetween(context, 0, 8000);
    const rise = riseOverFloor(context, quantiles(levels, [0.98])[0]);
    const marginMs =
      quantiles(rise, [0.98])[0] > SPEECH.clearDb ? SPEECH.marginMs.clear : SPEECH.marginMs.noisy;
    const syllables = movingMean(
      syllableSwing(context).map((swing) => Number(swing > SPEECH.leastSwingDb)),
      SPEECH.swingReachFrames,
    );
    for (let frame = from, at = from - first; frame < to; frame++, at++) {
      if (rise[at]! > SPEECH.maybeDb && syllables[at]! > 0) {
        run ??= { from: frame, sure: false };
        run.sure ||= rise[at]! > SPEECH.sureDb && levels[at]! > QUIETEST_DB;
      } else endRun(frame, marginMs);
    }
    if (to === frameCount(spectrum)) endRun(to, marginMs);
  };

  return { spans, addBlock };
}

export async function speechIn(spectrum: Spectrum, durationMs: number, pacer: Pacer): Promise<Span[]> {
  const { spans, addBlock } = createDetector(spectrum, durationMs);
  for (let from = 0; from < frameCount(spectrum); from += BLOCK_FRAMES) {
    addBlock(from);
    await pacer.breathe();
  }
  pacer.report(1);
  return spans;
}

/** The stretches that hold speech, in order, with pauses of 200 ms or more between them. In doubt, sound counts as speech. */
export async function findSpeechIn(
  readAudio: ReadAudio,
  durationMs: number,
  options?: WorkOptions,
): Promise<Span[]> {
  const pacer = createPacer(options);
  return speechIn(
    await readSpectrum(readAudio, durationMs, pacer.part(0, 0.8)),
    durationMs,
    pacer.part(0.8, 1),
  );
}
