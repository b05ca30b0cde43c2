import { type ReadAudio, SAMPLE_RATE, type Span } from '@/captions/model';
import { createMutex } from '@/utils/mutex';

const BLOCK_MS = 20_000;
const PEAK_MS = 10;
const PEAK_SAMPLES = (SAMPLE_RATE * PEAK_MS) / 1000;

function peaksOf(samples: Int16Array): Uint8Array {
  const peaks = new Uint8Array(Math.ceil(samples.length / PEAK_SAMPLES));
  for (let index = 0; index < peaks.length; index++) {
    const end = Math.min((index + 1) * PEAK_SAMPLES, samples.length);
    let peak = 0;
    // Every fifth sample is enough for a picture.
    for (let at = index * PEAK_SAMPLES; at < end; at += 5) if (samples[at]! > peak) peak = samples[at]!;
    // The root keeps quiet speech visible.
    peaks[index] = Math.sqrt(peak / 32768) * 255;
  }
  return peaks;
}

/** Gives the heights, from 0 to 1, of `count` bars across a span. */
export type Waveform = (span: Span, count: number) => Promise<number[]>;

/** Decodes only the stretches that are looked at, once each, so an hour opens as fast as a minute. */
export function createWaveform(readAudio: ReadAudio, durationMs: number): Waveform {
  const blocks = new Map<number, Uint8Array>();
  const inTurn = createMutex();
  let requests = 0;

  return async ({ startMs, endMs }, count) => {
    const request = ++requests;
    for (
      let block = Math.floor(startMs / BLOCK_MS);
      block * BLOCK_MS < Math.min(endMs, durationMs);
      block++
    ) {
      const span = { startMs: block * BLOCK_MS, endMs: Math.min((block + 1) * BLOCK_MS, durationMs) };
      if (blocks.has(block)) continue;
      await inTurn('decode', async () => {
        // A scrub asks for far more than is still on screen by the time its turn comes.
        if (!blocks.has(block) && requests - request < 6) blocks.set(block, peaksOf(await readAudio(span)));
      });
    }
    const barMs = (endMs - startMs) / count;
    return Array.from({ length: count }, (_, bar) => {
      let peak = 0;
      for (let at = startMs + bar * barMs; at < startMs + (bar + 1) * barMs; at += PEAK_MS) {
        peak = Math.max(
          peak,
          blocks.get(Math.floor(at / BLOCK_MS))?.[Math.floor((at % BLOCK_MS) / PEAK_MS)] ?? 0,
        );
      }
      return peak / 255;
    });
  };
}
