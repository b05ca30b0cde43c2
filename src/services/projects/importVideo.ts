import type { PickedFile } from '@/types/files';
import type { Project } from '@/types/project';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { formatBytes, formatDuration } from '@/utils/format';
import { logFailure } from '@/utils/log';
import { media } from '../media/engine';
import { probeWithinLimits } from '../media/probeWithinLimits';
import type { Workspace } from '../workspace/workspace';
import { projectFolder, projectsOf, thumbnailPath } from './projects';

export { pickVideos } from './pickVideos';

/** Held while a project's folder exists without its record. */
export const IMPORT_LOCK = 'importing';

export const inspectVideo = (file: PickedFile): Promise<VideoInfo> => probeWithinLimits(media, file);

export function newProject(
  fields: Omit<Project, 'status' | 'revision' | 'createdAt' | 'updatedAt'>,
): Project {
  const now = new Date().toISOString();
  return { ...fields, status: 'ready', revision: 0, createdAt: now, updatedAt: now };
}

const EXTENSION = /\.\w{2,4}$/;

/** iOS chooses how to read a video by its extension. */
const videoPathFor = (projectId: string, { name }: PickedFile, stem = 'video') =>
  `${projectFolder(projectId)}/${stem}${EXTENSION.exec(name)?.[0].toLowerCase() ?? '.mp4'}`;

async function storeVideo(
  { files }: Workspace,
  project: Pick<Project, 'id' | 'videoPath'>,
  file: PickedFile,
) {
  // A picker's copy is only renamed, which takes no more space.
  if (!file.temporary && file.sizeBytes > (await files.freeBytes()))
    throw new AppError('home.errors.noSpace', { size: formatBytes(file.sizeBytes) });
  const thumbnail = await media.thumbnail(file).catch((error) => logFailure('thumbnail', error));
  if (thumbnail) await files.write(thumbnailPath(project.id), thumbnail);
  await files.adopt(project.videoPath, file, file.temporary ? 'move' : 'copy');
}

interface ImportOptions extends Pick<Project, 'languageMode' | 'spellingHint' | 'sample'> {
  /** From `inspectVideo`, where that has run already. */
  video?: VideoInfo;
}

/** Makes a project, ready and without captions, around its own copy of the video. */
export async function importVideo(
  workspace: Workspace,
  file: PickedFile,
  options: ImportOptions,
): Promise<Project> {
  const video = options.video ?? (await inspectVideo(file));
  const id = workspace.newId();
  const project = newProject({
    ...options,
    id,
    name: file.name.replace(EXTENSION, '') || file.name,
    videoPath: videoPathFor(id, file),
    video,
  });

  await workspace.withLock(IMPORT_LOCK, async () => {
    try {
      await storeVideo(workspace, project, file);
      await projectsOf(workspace).records.put(project);
    } catch (error) {
      await workspace.files.remove(projectFolder(id));
      throw error;
    }
  });
  return project;
}

/** Gives a project whose video is lost a new copy. It must be long enough to hold the captions. */
export async function replaceVideo(workspace: Workspace, id: string, file: PickedFile): Promise<void> {
  const projects = projectsOf(workspace);
  const video = await inspectVideo(file);
  await workspace.withLock(`project:${id}`, async () => {
    if (!projects.records.get().items.has(id)) throw new AppError('common.errors.projectMissing');
    const endMs = (await projects.readCaptions(id).catch(() => null))?.segments.at(-1)?.endMs ?? 0;
    if (endMs > video.durationMs) {
      const lengths = { length: formatDuration(video.durationMs), end: formatDuration(endMs) };
      throw new AppError('home.errors.shorterThanCaptions', lengths);
    }
    // A new path tells open screens to load again.
    const videoPath = videoPathFor(id, file, `video.${Date.now()}`);
    await storeVideo(workspace, { id, videoPath }, file);
    await projects.update(id, { videoPath, video });
  });
}
