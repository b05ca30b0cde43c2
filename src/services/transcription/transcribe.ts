import { GoogleError } from '@/api/google/errors';
import { type Gap, gapsAmong } from '@/captions/gaps';
import type { TimedWord } from '@/captions/model';
import { confine, lengthOf } from '@/captions/timing';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { plain } from './replies/loops';
import { nextChunk, type TranscribeJob } from './chunks/nextChunk';
import type { Chunk } from './checkpoints';

export interface Transcript {
  /** In order and never overlapping, in the recording's time. */
  words: TimedWord[];
  /** Speech that Google gave no words for, however it was asked, and lines that were dropped as invented. */
  gaps: Gap[];
  /** A lighter model did some of the work. */
  lighter: boolean;
}

/** A word that both sides of a cut heard: the second copy has next to no sound of its own. */
const isEcho = (last: TimedWord | undefined, first: TimedWord | undefined) =>
  last &&
  first &&
  plain(last.text) === plain(first.text) &&
  (first.unsure || lengthOf(first) < lengthOf(last) / 2);

function failureOf(problem: Chunk['problem']): AppError {
  if (!problem) return new AppError('transcription.errors.noSpeech');
  if (problem === 'wrongScript') return new AppError('transcription.errors.wrongScript');
  return new GoogleError(problem === 'cutShort' ? 'badReply' : problem);
}

const cameBackEmpty = (chunk?: Chunk) => chunk?.problem === 'emptyReply' && !chunk.words.length;

/** Transcribes a span of any length, holding one chunk of audio at a time. It resumes from its checkpoints. */
export async function transcribe(job: TranscribeJob): Promise<Transcript> {
  const { span, checkpoints, signal } = job;
  const chunks: Chunk[] = [];
  for (let startMs = span.startMs; startMs < span.endMs;) {
    throwIfCancelled(signal);
    const checkpoint = await checkpoints?.read(startMs);
    const chunk = checkpoint?.finished ?? (await nextChunk(job, chunks, checkpoint?.replies ?? {}));
    const previous = chunks[chunks.length - 1];
    if (previous && cameBackEmpty(previous) && cameBackEmpty(chunk)) {
      // Google is failing, not the audio. Both chunks are asked for again when the job is retried.
      for (const each of [previous, chunk]) await checkpoints?.write(each.startMs, { replies: {} });
      throw new GoogleError('emptyReply');
    }
    if (!checkpoint?.finished) await checkpoints?.write(startMs, { replies: {}, finished: chunk });
    chunks.push(chunk);
    startMs = chunk.endMs;
  }

  const words = chunks.flatMap((chunk, i) =>
    chunk.words.slice(isEcho(chunks[i - 1]?.words.slice(-1)[0], chunk.words[0]) ? 1 : 0),
  );
  if (!words.length) {
    await checkpoints?.clear();
    throw failureOf(chunks.find(({ problem }) => problem)?.problem);
  }
  const timed = confine(words, span);
  return {
    words: timed,
    gaps: gapsAmong(
      timed,
      chunks.flatMap(({ missing }) => missing),
      chunks.flatMap(({ dropped = [] }) => dropped),
    ),
    lighter: chunks.some(({ lighter }) => lighter),
  };
}
