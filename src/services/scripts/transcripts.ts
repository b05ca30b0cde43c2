import { applyCuts } from '@/captions/cuts';
import { textOf } from '@/captions/model';
import { INPUT_LIMITS } from '@/config/limits';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';
import type { Brief } from './model';

/** The user's own captioned projects, newest first. */
export const ownTranscripts = (projects: Iterable<Project>): Project[] =>
  [...projects]
    .filter((project) => project.captioned && !project.sample)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** A transcript, less its cuts, as material for a script. One past the limit on text is refused, never cut unseen. */
export async function readSource(
  workspace: Workspace,
  project: Project,
): Promise<NonNullable<Brief['source']>> {
  const captions = await projectsOf(workspace).readCaptions(project.id);
  const text = applyCuts(captions, project.video.durationMs).segments.map(textOf).join(' ');
  const limit = INPUT_LIMITS.textCharacters;
  if (!text) throw new AppError('scripts.errors.emptyTranscript');
  if (text.length > limit) throw new AppError('scripts.errors.longTranscript', { n: text.length, limit });
  return { name: project.name, text };
}
