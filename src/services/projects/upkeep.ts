import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { kitsOf } from '../kits';
import { media } from '../media/engine';
import { picturesIn } from '../pictures/files';
import { isDamage } from '../storage/format';
import type { Workspace } from '../workspace/workspace';
import { isSourceName, projectFolder, PROJECTS_FOLDER, sourceLinkPath } from './paths';
import { NO_CAPTIONS, projectsOf } from './projects';

/** Frees what a kill left behind. */
export async function sweepProjects(workspace: Workspace): Promise<void> {
  const projects = projectsOf(workspace);
  await projects.records.ready;
  for (const id of await workspace.files.list(PROJECTS_FOLDER)) await projects.sweep(id);
}

/** Every logo and photo that a project or a kit names. It throws rather than miss one that cannot be read. */
export async function picturesInUse(workspace: Workspace): Promise<string[]> {
  const [projects, kits] = [projectsOf(workspace), kitsOf(workspace).records];
  await Promise.all([projects.records.reload(), kits.reload()]);
  const { items, damaged } = projects.records.get();
  if (kits.get().damaged.length > 0) throw new AppError('common.errors.damagedRecord');
  const used = [...kits.get().items.values()].flatMap(picturesIn);
  for (const id of [...items.keys(), ...damaged]) used.push(...picturesIn(await projects.readCaptions(id)));
  return used;
}

/** Stands in for the shape of a video that is gone or unreadable, until the user picks it again. */
const UNKNOWN_VIDEO: VideoInfo = { durationMs: 1, width: 1, height: 1, frameRate: 1, hasAudio: false };

/** Rebuilds a damaged record around whatever its folder still holds. */
export async function recoverProject(workspace: Workspace, id: string, name: string): Promise<void> {
  const projects = projectsOf(workspace);
  const names = await workspace.files.list(projectFolder(id));
  if (names.length === 0) return projects.remove(id);
  const link = await workspace.files.readText(sourceLinkPath(id));
  const own = names.filter(isSourceName).map((each) => `${projectFolder(id)}/${each}`);
  let found = { videoPath: `${projectFolder(id)}/lost-video`, video: UNKNOWN_VIDEO };
  // A replacement's name holds its time, so the longest and latest is the one in use.
  for (const videoPath of link ? [link] : own.sort((a, b) => a.length - b.length || a.localeCompare(b))) {
    const video = await projects
      .openVideo({ videoPath })
      .then((file) => media.probe(file))
      .catch(() => undefined);
    if (video) found = { videoPath, video };
  }
  const captions = await projects.readCaptions(id).catch(async (error: unknown) => {
    if (!isDamage(error)) throw error;
    return (await projects.recoverCaptions(id)) ?? NO_CAPTIONS;
  });
  await projects.add(id, { name, languageMode: 'mixed', ...found }, captions);
}
