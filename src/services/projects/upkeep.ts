import { media } from '../media/engine';
import type { Workspace } from '../workspace/workspace';
import { IMPORT_LOCK, newProject } from './importVideo';
import { projectFolder, projectsOf } from './projects';

/** Frees what a kill left behind: folders of projects that were never finished, or only half deleted. */
export const sweepProjects = (workspace: Workspace): Promise<void> =>
  workspace.withLock(IMPORT_LOCK, async () => {
    const { records } = projectsOf(workspace);
    await records.ready;
    for (const id of await workspace.files.list('projects')) {
      if (!records.get().items.has(id) && !(await records.isStored(id)))
        await workspace.files.remove(projectFolder(id));
    }
  });

/** Rebuilds a damaged record around the video and captions in its folder. */
export async function recoverProject(workspace: Workspace, id: string, name: string): Promise<void> {
  const projects = projectsOf(workspace);
  const names = await workspace.files.list(projectFolder(id));
  const videoName = names.find((each) => each.startsWith('video.'));
  if (!videoName) return projects.remove(id);
  const videoPath = `${projectFolder(id)}/${videoName}`;
  const video = await media.probe(await projects.openVideo({ videoPath }));
  const project = newProject({ id, name, videoPath, video, languageMode: 'mixed' });
  await projects.records.put({ ...project, revision: names.includes('captions.json') ? 1 : 0 });
}
