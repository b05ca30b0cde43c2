import type { ReadAudio, Span } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { throwIfCancelled } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { type Asker, askGoogle } from '../requests/ask';
import { type Audio, pauseIn, splice, surveyAudio } from '../audio';
import { type Attempt, transcribeChunk } from './chunk';
import { roughWordsOf } from '../replies/roughWords';
import type { Chunk, Checkpoints, Checkpoint } from '../checkpoints';
import { shifted, within } from '@/captions/spans';
import { CHUNKS } from '../tuning';

export type Stage = 'preparing' | 'uploading' | 'transcribing' | 'aligning';

/** How far through its chunk each stage begins and ends. */
const STAGE_SHARES: Record<Stage, [number, number]> = {
  preparing: [0.02, 0.1],
  uploading: [0.1, 0.4],
  transcribing: [0.4, 0.7],
  aligning: [0.7, 0.98],
};

export interface TranscribeJob extends Asker {
  readAudio: ReadAudio;
  span: Span;
  checkpoints?: Checkpoints;
  onProgress?: (stage: Stage, share: number) => void;
  /** Google has answered for some audio. */
  onReply?: () => void;
}

/** Every chunk may have a repair, but a bad day at Google must not multiply the cost of a long video. */
function repairsAllowed(earlier: readonly Chunk[]): number {
  const spare = CHUNKS.mostRepairs + earlier.length - sum(earlier.map(({ repairs }) => repairs));
  return Math.max(1, Math.min(CHUNKS.mostRepairs, spare));
}

/** Cuts the chunk that follows the earlier ones, and transcribes it. `replies` holds what it has already been told. */
export async function nextChunk(
  job: TranscribeJob,
  earlier: readonly Chunk[],
  replies: Checkpoint['replies'],
): Promise<Chunk> {
  const { span, signal, checkpoints } = job;
  const startMs = earlier[earlier.length - 1]?.endMs ?? span.startMs;
  const leftMs = span.endMs - startMs;
  const isLast = leftMs <= CHUNKS.longestMs;
  const report = (stage: Stage, share: number) => {
    const [from, to] = STAGE_SHARES[stage];
    const doneMs = (isLast ? leftMs : CHUNKS.shortestMs) * (from + (to - from) * share);
    job.onProgress?.(stage, (startMs - span.startMs + doneMs) / lengthOf(span));
  };

  report('preparing', 0);
  const latestMs = isLast ? leftMs : Math.min(CHUNKS.longestMs, leftMs - CHUNKS.shortestLastMs);
  const recording = await surveyAudio(await job.readAudio({ startMs, endMs: startMs + latestMs }), signal);
  const pauseMs = isLast ? leftMs : pauseIn(recording, { startMs: CHUNKS.shortestMs, endMs: latestMs });
  const cutMs = pauseMs ?? latestMs;
  const audible = within(recording.audible, { startMs: 0, endMs: cutMs });
  if (!audible.length)
    return { startMs, endMs: startMs + cutMs, words: [], missing: [], repairs: 0, lighter: false };
  const audio = splice(recording, audible);
  let lighter = false;

  async function ask(sent: Audio, attempt: Attempt) {
    throwIfCancelled(signal);
    const { isRepair } = attempt;
    const question = JSON.stringify(attempt);
    let reply = replies[question];
    if (!reply) {
      const onUpload = (share: number) =>
        share < 1 ? report('uploading', share) : report('transcribing', 0);
      reply = replies[question] = await askGoogle(job, sent, { isRepair, onUpload });
      await checkpoints?.write(startMs, { replies });
      if (reply.lines.length) job.onReply?.();
    }
    report('aligning', 0);
    const heard = await roughWordsOf(reply, sent, {
      signal,
      languageMode: job.guide.languageMode,
      anyAlphabet: isRepair,
    });
    lighter ||= Boolean(reply.lighter && heard.words.length);
    return heard;
  }

  const { problem, repairs, ...result } = await transcribeChunk(audio, ask, {
    seams: { atStart: earlier.length > 0, atEnd: !isLast && pauseMs !== undefined },
    maxRepairs: repairsAllowed(earlier),
    signal,
    onProgress: (share) => report('aligning', share),
  });

  const words = result.words.map(audio.restore);
  const unsafe =
    pauseMs === undefined ? words.find(({ endMs }) => endMs > cutMs - CHUNKS.unsafeEdgeMs) : undefined;
  const endMs = unsafe ? Math.max(unsafe.startMs, CHUNKS.shortestMs) : cutMs;
  const missing = within(result.missing.flatMap(audio.sourceOf), { startMs: 0, endMs });
  return {
    startMs,
    endMs: startMs + endMs,
    words: shifted(
      words.filter((word) => word.startMs < endMs),
      startMs,
    ),
    missing: shifted(missing, startMs),
    dropped: result.dropped
      .map((line) => line.map(audio.restore))
      .filter((line) => !unsafe || line[0]!.startMs < endMs)
      .map((line) => shifted(line, startMs)),
    problem: missing.length || !words.length ? problem : undefined,
    repairs,
    lighter,
  };
}
