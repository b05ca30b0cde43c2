import { layersOf } from '@/captions/layers';
import { measureCaptions, planSprites } from '@/rendering/sprites';
import type { LocalFile } from '@/types/files';
import { planOutput } from '../outputPlan';
import type { MediaEngine } from '../types';
import { decodeAudio, encodeSpeech } from './audio';
import { burnSprites } from './burnIn';
import { encodeFrames } from './frames';
import type { FFmpegRunner } from './runner';
import { listFrames, sourceOf } from './source';
import { readStreams, type Streams } from './streams';
import { thumbnail } from './thumbnail';

/** The phone's media engine. The pipeline runner and the tests give it desktop FFmpeg instead. */
export function createFFmpegEngine(runner: FFmpegRunner): MediaEngine {
  // Transcription reads one file's sound a window at a time.
  let latest: { file: LocalFile; streams: Streams } | undefined;

  async function streamsOf(file: LocalFile, signal?: AbortSignal) {
    if (latest?.file.uri === file.uri && latest.file.sizeBytes === file.sizeBytes) return latest.streams;
    const streams = await readStreams(runner, file, signal);
    latest = { file, streams };
    return streams;
  }

  const open = async (file: LocalFile, signal?: AbortSignal) =>
    sourceOf(runner, file, await streamsOf(file, signal), signal);

  return {
    probe: async (file) => (await open(file)).info,
    thumbnail: async (file) => thumbnail(runner, await open(file)),
    decodeAudio: async (file, span, signal) =>
      decodeAudio(runner, file, await streamsOf(file, signal), span, signal),
    encodeSpeech: (samples, signal) => encodeSpeech(runner, samples, signal),
    encodeFrames: (job) => encodeFrames(runner, job),
    async burnIn({ source: file, captions, renderer, shrink, signal, onProgress }) {
      const source = await open(file, signal);
      const plan = planOutput(source.info, shrink);
      // Captions are measured while FFprobe reads the file: both take seconds for a long video.
      const [frames, reaches] = await Promise.all([
        listFrames(runner, source, signal),
        measureCaptions(renderer, layersOf(captions), plan.picture, signal),
      ]);
      const sprites = planSprites(renderer, layersOf(captions), plan.picture, reaches);
      try {
        return await burnSprites(runner, source, frames, plan, sprites, { signal, onProgress });
      } finally {
        sprites.dispose();
      }
    },
  };
}
