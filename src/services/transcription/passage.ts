import type { Span, TimedWord } from '@/captions/model';
import type { Project } from '@/types/project';
import { googleOf } from '../google/google';
import { media } from '../media/engine';
import type { Workspace } from '../workspace/workspace';
import { transcribeProject } from './project';

/** Asks Google again for one stretch of a project, outside the queue. Times are the video's. */
export async function transcribePassage(
  workspace: Workspace,
  project: Project,
  span: Span,
  { signal }: { signal?: AbortSignal } = {},
): Promise<TimedWord[]> {
  const transcriber = { workspace, google: googleOf(workspace), media };
  return (await transcribeProject(transcriber, project, { span, signal })).words;
}
