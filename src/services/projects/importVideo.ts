import { INPUT_LIMITS } from '@/config/limits';
import type { PickedFile } from '@/types/files';
import type { Project } from '@/types/project';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { formatBytes, formatDuration } from '@/utils/format';
import { logFailure } from '@/utils/log';
import { media } from '../media/engine';
import type { Workspace } from '../workspace/workspace';
import { projectFolder, projectsOf, thumbnailPath } from './projects';

export { pickVideos } from './pickVideos';

/** Held while a project's folder exists without its record. */
export const IMPORT_LOCK = 'importing';

/** Reads a picked video's shape and length, and refuses one that the app cannot take. */
export async function inspectVideo(file: PickedFile): Promise<VideoInfo> {
  if (file.sizeBytes > INPUT_LIMITS.videoBytes) {
    const sizes = { size: formatBytes(file.sizeBytes), limit: formatBytes(INPUT_LIMITS.videoBytes) };
    throw new AppError('home.errors.tooLarge', sizes);
  }
  const video = await media.probe(file);
  // A recording of exactly an hour often runs a frame over.
  if (video.durationMs >= INPUT_LIMITS.videoMs + 1000) {
    throw new AppError('home.errors.tooLong', {
      length: formatDuration(video.durationMs),
      minutes: INPUT_LIMITS.videoMs / 60_000,
    });
  }
  return video;
}

export function newProject(
  fields: Omit<Project, 'status' | 'revision' | 'createdAt' | 'updatedAt'>,
): Project {
  const now = new Date().toISOString();
  return { ...fields, status: 'ready', revision: 0, createdAt: now, updatedAt: now };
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
  const { files } = workspace;
  const video = options.video ?? (await inspectVideo(file));
  if (file.sizeBytes > (await files.freeBytes()))
    throw new AppError('home.errors.noSpace', { size: formatBytes(file.sizeBytes) });

  const id = workspace.newId();
  // iOS chooses how to read a video by its extension.
  const extension = /\.\w{2,4}$/.exec(file.name)?.[0] ?? '';
  const project = newProject({
    ...options,
    id,
    name: file.name.slice(0, file.name.length - extension.length) || file.name,
    videoPath: `${projectFolder(id)}/video${extension.toLowerCase() || '.mp4'}`,
    video,
  });

  await workspace.withLock(IMPORT_LOCK, async () => {
    try {
      const thumbnail = await media.thumbnail(file).catch((error) => logFailure('thumbnail', error));
      if (thumbnail) await files.write(thumbnailPath(id), thumbnail);
      await files.adopt(project.videoPath, file, file.temporary ? 'move' : 'copy');
      await projectsOf(workspace).records.put(project);
    } catch (error) {
      await files.remove(projectFolder(id));
      throw error;
    }
  });
  return project;
}
