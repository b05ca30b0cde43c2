import type { VideoInfo } from '@/types/video';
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

/** Stands in for the shape of a video that is gone or unreadable, until the user picks it again. */
const UNKNOWN_VIDEO: VideoInfo = { durationMs: 1, width: 1, height: 1, frameRate: 1, hasAudio: false };

/** Rebuilds a damaged record around whatever its folder still holds. */
export async function recoverProject(workspace: Workspace, id: string, name: string): Promise<void> {
  const projects = projectsOf(workspace);
  const names = await workspace.files.list(projectFolder(id));
  if (names.length === 0) return projects.remove(id);
  let found = { videoPath: `${projectFolder(id)}/lost-video`, video: UNKNOWN_VIDEO };
  for (const videoName of names.filter((each) => each.startsWith('video.'))) {
    const videoPath = `${projectFolder(id)}/${videoName}`;
    const video = await media.probe(await projects.openVideo({ videoPath })).catch(() => undefined);
    if (video) found = { videoPath, video };
  }
  // The count of saves went with the record, and a repeated one would pass an old export off as current.
  const revision = names.some((each) => each.startsWith('captions.')) ? Date.now() : 0;
  await projects.records.put({ ...newProject({ id, name, languageMode: 'mixed', ...found }), revision });
}
