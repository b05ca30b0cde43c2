import { GoogleError } from '@/api/google/errors';
import type { ReadAudio, Span, TimedWord } from '@/captions/model';
import { confine, lengthOf } from '@/captions/timing';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { type Asker, askGoogle } from './ask';
import { audioUpTo, pauseIn, splice, surveyAudio } from './audio';
import { type Attempt, transcribeChunk } from './chunk';
import { hear } from './hear';
import { plain } from './loops';
import type { Chunk, Notebook, Page } from './notebook';
import { joined, shifted, within } from './spans';

/** A chunk is cut between these, so 3 minutes are one request and an hour is at most 20. */
const SHORTEST_CHUNK_MS = 185_000;
const LONGEST_CHUNK_MS = 215_000;
const SHORTEST_LAST_CHUNK_MS = 10_000;
/** Where no pause could be found, the words this close to the cut are left to the next chunk. */
const UNSAFE_EDGE_MS = 1500;
const REPAIRS_PER_CHUNK = 4;

export type Stage = 'preparing' | 'uploading' | 'transcribing' | 'aligning';

export interface TranscribeJob extends Asker {
  readAudio: ReadAudio;
  span: Span;
  notebook?: Notebook;
  onProgress?: (stage: Stage, share: number) => void;
  /** Google has answered for some audio. */
  onReply?: () => void;
}

export interface Transcript {
  /** In order and never overlapping, in the recording's time. */
  words: TimedWord[];
  /** Speech that Google gave no words for, however it was asked. */
  missing: Span[];
  /** A lighter model did some of the work. */
  lighter: boolean;
}

/** How far through its chunk each stage begins and ends. */
const STAGE_SHARES: Record<Stage, [number, number]> = {
  preparing: [0.02, 0.1],
  uploading: [0.1, 0.4],
  transcribing: [0.4, 0.7],
  aligning: [0.7, 0.98],
};

async function nextChunk(
  job: TranscribeJob,
  startMs: number,
  earlier: Chunk[],
  replies: Page['replies'],
): Promise<Chunk> {
  const { span, signal, notebook } = job;
  const leftMs = span.endMs - startMs;
  const isLast = leftMs <= LONGEST_CHUNK_MS;
  const report = (stage: Stage, share: number) => {
    const [from, to] = STAGE_SHARES[stage];
    const doneMs = (isLast ? leftMs : SHORTEST_CHUNK_MS) * (from + (to - from) * share);
    job.onProgress?.(stage, (startMs - span.startMs + doneMs) / lengthOf(span));
  };

  report('preparing', 0);
  const read = surveyAudio(
    await job.readAudio({ startMs, endMs: startMs + Math.min(leftMs, LONGEST_CHUNK_MS) }),
  );
  const latestMs = isLast ? leftMs : Math.min(LONGEST_CHUNK_MS, leftMs - SHORTEST_LAST_CHUNK_MS);
  const pauseMs = isLast ? leftMs : pauseIn(read, { startMs: SHORTEST_CHUNK_MS, endMs: latestMs });
  const audio = audioUpTo(read, pauseMs ?? latestMs);
  let lighter = false;

  async function listen({ pieces, repairs, isLastTry }: Attempt) {
    throwIfCancelled(signal);
    const sent = splice(audio, pieces);
    const question = JSON.stringify([pieces, repairs, isLastTry]);
    let reply = replies[question];
    if (!reply) {
      reply = replies[question] = await askGoogle(job, sent, {
        isRepair: repairs !== undefined,
        onUpload: (share) => (share < 1 ? report('uploading', share) : report('transcribing', 0)),
      });
      await notebook?.write(startMs, { replies });
      if (reply.lines.length) job.onReply?.();
    }
    report('aligning', 0);
    const heard = await hear(reply, sent, {
      signal,
      onProgress: (share) => report('aligning', share),
      languageMode: job.guide.languageMode,
      anyAlphabet: repairs !== undefined,
    });
    lighter ||= Boolean(reply.lighter && heard.words.length);
    return heard;
  }

  // Every chunk may have a repair, but a bad day at Google must not multiply the cost of a long video.
  const spare = REPAIRS_PER_CHUNK + earlier.length - sum(earlier.map(({ repairs }) => repairs));
  const { words, missing, problem, repairs } = await transcribeChunk(audio, listen, {
    seams: { atStart: earlier.length > 0, atEnd: !isLast && pauseMs !== undefined },
    maxRepairs: Math.max(1, Math.min(REPAIRS_PER_CHUNK, spare)),
  });

  const unsafe =
    pauseMs === undefined ? words.find(({ endMs }) => endMs > latestMs - UNSAFE_EDGE_MS) : undefined;
  const kept = {
    startMs: 0,
    endMs: unsafe ? Math.max(unsafe.startMs, SHORTEST_CHUNK_MS) : audio.bounds.endMs,
  };
  return {
    startMs,
    endMs: startMs + kept.endMs,
    words: shifted(
      words.filter((word) => word.startMs < kept.endMs),
      startMs,
    ),
    missing: shifted(within(missing, kept), startMs),
    problem: missing.length || !words.length ? problem : undefined,
    repairs,
    lighter,
  };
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

/** Transcribes a span of any length, holding one chunk of audio at a time. It resumes from its notebook. */
export async function transcribe(job: TranscribeJob): Promise<Transcript> {
  const { span, notebook, signal } = job;
  const chunks: Chunk[] = [];
  for (let startMs = span.startMs; startMs < span.endMs;) {
    throwIfCancelled(signal);
    const page = await notebook?.read(startMs);
    const chunk = page?.finished ?? (await nextChunk(job, startMs, chunks, page?.replies ?? {}));
    const previous = chunks[chunks.length - 1];
    if (previous && cameBackEmpty(previous) && cameBackEmpty(chunk)) {
      // Google is failing, not the audio. Both chunks are asked for again when the job is retried.
      for (const each of [previous, chunk]) await notebook?.write(each.startMs, { replies: {} });
      throw new GoogleError('emptyReply');
    }
    if (!page?.finished) await notebook?.write(startMs, { replies: {}, finished: chunk });
    chunks.push(chunk);
    startMs = chunk.endMs;
  }

  const words = chunks.flatMap((chunk, i) =>
    chunk.words.slice(isEcho(chunks[i - 1]?.words.slice(-1)[0], chunk.words[0]) ? 1 : 0),
  );
  if (!words.length) {
    await notebook?.clear();
    throw failureOf(chunks.find(({ problem }) => problem)?.problem);
  }
  return {
    words: confine(words, span),
    missing: joined(
      chunks.flatMap(({ missing }) => missing),
      2000,
    ),
    lighter: chunks.some(({ lighter }) => lighter),
  };
}
