import type { Segment, Span, TimedWord } from '@/captions/model';
import { holds, padded, within } from '@/captions/spans';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import { googleOf } from '../google/google';
import { media } from '../media/engine';
import type { Workspace } from '../workspace/workspace';
import { mergeRepair } from './chunks/merge';
import { transcribeProject } from './project';
import type { Transcript } from './transcribe';
import { HOLES } from './tuning';

type Passage = Pick<Transcript, 'words' | 'gaps'>;

/** Asks Google again for one stretch of a project, outside the queue. Times are the video's. */
export async function transcribePassage(
  workspace: Workspace,
  project: Project,
  span: Span,
  { signal, onProgress }: WorkOptions = {},
): Promise<Passage> {
  const transcriber = { workspace, google: googleOf(workspace), media };
  try {
    return await transcribeProject(transcriber, project, {
      span,
      signal,
      onProgress: (_, share) => onProgress?.(share),
    });
  } catch (error) {
    if (error instanceof AppError && error.code === 'transcription.errors.noSpeech')
      return { words: [], gaps: [] };
    throw error;
  }
}

/** As `transcribePassage`, for a stretch between words that are to stay as they are. */
export async function transcribeGap(
  workspace: Workspace,
  project: Project,
  { gap, segments }: { gap: Span; segments: readonly Segment[] },
  options?: WorkOptions,
): Promise<Passage> {
  const [sent = gap] = within(padded([gap], HOLES.gapContextMs), {
    startMs: 0,
    endMs: project.video.durationMs,
  });
  const { words, gaps } = await transcribePassage(workspace, project, sent, options);
  const known: TimedWord[] = segments.flatMap((segment) => segment.words).filter((word) => holds(sent, word));
  const [near = gap] = padded([gap], HOLES.gapEdgeMs);
  return {
    words: mergeRepair(known, words).filter((word) => !known.includes(word) && holds(near, word)),
    gaps: gaps.flatMap((left) => (left.dropped && holds(gap, left) ? left : within([left], gap))),
  };
}
