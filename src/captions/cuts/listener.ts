import { createPacer, type WorkOptions } from '@/utils/pacer';
import { FRAME_MS, levelsBetween, readSpectrum } from '../alignment/audio/spectrum';
import { speechIn } from '../alignment/audio/speech';
import type { ReadAudio, Span } from '../model';
import { joined, shifted, within } from '../spans';
import { lengthOf } from '../timing';

export { FRAME_MS };

/** What a stretch of the recording sounds like. */
export interface Heard extends Span {
  /** The level of each frame from `startMs`, in decibels, in the band of the voice. */
  levels: Float32Array;
  /** What may be speech. Music often passes for it. */
  speech: Span[];
}

/** Gives at least the span asked for, as far as the recording goes. */
export type Listen = (span: Span, options?: WorkOptions) => Promise<Heard>;

const BLOCK_MS = 24_000;
/** Speech is told from noise by the seconds around it. */
const CONTEXT_MS = 2000;

/** Decodes only the stretches that are asked for, once each. A recording without sound is all quiet. */
export function createListener(readAudio: ReadAudio | null, durationMs: number): Listen {
  const blocks = new Map<number, Heard>();

  async function read(block: Span, options?: WorkOptions): Promise<Heard> {
    const frames = Math.ceil(lengthOf(block) / FRAME_MS);
    if (!readAudio) return { ...block, levels: new Float32Array(frames), speech: [] };
    const pacer = createPacer({ signal: options?.signal });
    const fromMs = Math.max(0, block.startMs - CONTEXT_MS);
    const lengthMs = Math.min(durationMs, block.endMs + CONTEXT_MS) - fromMs;
    const spectrum = await readSpectrum((span) => readAudio(shifted([span], fromMs)[0]!), lengthMs, pacer);
    const first = (block.startMs - fromMs) / FRAME_MS;
    return {
      ...block,
      levels: levelsBetween(spectrum, 200, 8000).slice(first, first + frames),
      speech: within(shifted(await speechIn(spectrum, lengthMs, pacer), fromMs), block),
    };
  }

  return async (span, options) => {
    const startMs = Math.floor(Math.max(0, Math.min(span.startMs, durationMs - 1)) / BLOCK_MS) * BLOCK_MS;
    const endMs = Math.min(durationMs, Math.ceil(Math.max(span.endMs, startMs + 1) / BLOCK_MS) * BLOCK_MS);
    const levels = new Float32Array(Math.ceil((endMs - startMs) / FRAME_MS));
    const speech: Span[] = [];
    for (let atMs = startMs; atMs < endMs; atMs += BLOCK_MS) {
      const block =
        blocks.get(atMs) ?? (await read({ startMs: atMs, endMs: Math.min(endMs, atMs + BLOCK_MS) }, options));
      blocks.set(atMs, block);
      levels.set(block.levels, (atMs - startMs) / FRAME_MS);
      speech.push(...block.speech);
      options?.onProgress?.((block.endMs - startMs) / (endMs - startMs));
    }
    return { startMs, endMs, levels, speech: joined(speech) };
  };
}

export const levelsIn = (heard: Heard, { startMs, endMs }: Span): Float32Array =>
  heard.levels.subarray(
    Math.max(0, Math.round((startMs - heard.startMs) / FRAME_MS)),
    Math.max(0, Math.round((endMs - heard.startMs) / FRAME_MS)),
  );
