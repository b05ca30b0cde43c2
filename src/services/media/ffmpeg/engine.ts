import type { LocalFile } from '@/types/files';
import { burnIn } from '../burnIn';
import type { MediaEngine } from '../types';
import { decodeAudio, encodeSpeech } from './audio';
import { exportEngineFor } from './burnIn';
import { encodeFrames } from './frames';
import type { FFmpegRunner } from './runner';
import { type OpenFile, type Source, sourceOf } from './source';
import { readStreams } from './streams';
import { thumbnail } from './thumbnail';

/** The phone's media engine. The pipeline runner and the tests give it desktop FFmpeg instead. */
export function createFFmpegEngine(runner: FFmpegRunner): MediaEngine {
  // Transcription reads one file's sound a window at a time.
  let latest: { opened: OpenFile; source?: Source } | undefined;

  async function read(file: LocalFile, signal?: AbortSignal) {
    if (latest?.opened.file.uri === file.uri && latest.opened.file.sizeBytes === file.sizeBytes)
      return latest;
    return (latest = { opened: { ...(await readStreams(runner, file, signal)), file } });
  }

  async function open(file: LocalFile, signal?: AbortSignal) {
    const known: NonNullable<typeof latest> = await read(file, signal);
    return (known.source ??= await sourceOf(runner, known.opened, signal));
  }

  return {
    writesTransparency: true,
    probe: async (file) => (await open(file)).info,
    thumbnail: async (file) => thumbnail(runner, await open(file)),
    decodeAudio: async (file, span, signal, track) =>
      decodeAudio(runner, (await read(file, signal)).opened, span, signal, track),
    encodeSpeech: (samples, signal) => encodeSpeech(runner, samples, signal),
    encodeFrames: (job) => encodeFrames(runner, job),
    burnIn: async (job) =>
      burnIn(await exportEngineFor(runner, await open(job.source, job.signal), job.signal), job),
  };
}
