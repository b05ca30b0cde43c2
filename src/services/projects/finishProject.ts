import type { Captions } from '@/captions/model';
import type { Project } from '@/types/project';
import type { Workspace } from '../workspace/workspace';
import { projectsOf } from './projects';

/** Fills a new project's document. A failure, or a cancel, leaves no project. */
export async function finishProject<T>(
  workspace: Workspace,
  project: Project,
  work: () => Promise<T & { fill: (blank: Captions) => Captions }>,
): Promise<T & { project: Project }> {
  const projects = projectsOf(workspace);
  try {
    const done = await work();
    return { ...done, project: await projects.changeCaptions(project.id, done.fill) };
  } catch (error) {
    await projects.remove(project.id);
    throw error;
  }
}
