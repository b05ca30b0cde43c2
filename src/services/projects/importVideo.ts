import type { Captions } from '@/captions/model';
import type { PickedFile } from '@/types/files';
import type { Project, ProjectDetails } from '@/types/project';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { formatBytes, formatDuration } from '@/utils/format';
import { logFailure } from '@/utils/log';
import { withStartingLook } from '../kits';
import { media } from '../media/engine';
import { probeWithinLimits } from '../media/probeWithinLimits';
import type { Workspace } from '../workspace/workspace';
import { EXTENSION, sourcePath, thumbnailPath } from './paths';
import { NO_CAPTIONS, projectsOf } from './projects';

export { pickVideos } from './pickVideos';

export const inspectVideo = (file: PickedFile): Promise<VideoInfo> => probeWithinLimits(media, file);

async function storeVideo({ files }: Workspace, id: string, videoPath: string, file: PickedFile) {
  // A picker's copy is only renamed, which takes no more space.
  if (!file.temporary && file.sizeBytes > (await files.freeBytes()))
    throw new AppError('home.errors.noSpace', { size: formatBytes(file.sizeBytes) });
  const thumbnail = await media.thumbnail(file).catch((error) => logFailure('thumbnail', error));
  await files.adopt(videoPath, file, file.temporary ? 'move' : 'copy');
  if (thumbnail) await files.write(thumbnailPath(id), thumbnail);
}

interface ImportOptions extends Omit<ProjectDetails, 'name'> {
  /** By default the file's. */
  name?: string;
  /** From `inspectVideo`, where that has run already. */
  video?: VideoInfo;
  /** Fills the first document, which has the look to start with and no captions. */
  prepare?: (blank: Captions, video: VideoInfo) => Captions;
}

/** Makes a project around its own copy of the video. */
export async function importVideo(
  workspace: Workspace,
  file: PickedFile,
  { prepare = (blank) => blank, ...details }: ImportOptions,
): Promise<Project> {
  const video = details.video ?? (await inspectVideo(file));
  const id = workspace.newId();
  const name = details.name ?? (file.name.replace(EXTENSION, '') || file.name);
  const videoPath = sourcePath(id, file.name);
  const blank = await withStartingLook(workspace, NO_CAPTIONS, video, details.kitId);
  return projectsOf(workspace).add(id, { ...details, name, videoPath, video }, prepare(blank, video), () =>
    storeVideo(workspace, id, videoPath, file),
  );
}

/** Gives a project its own copy of another video, and the document that `fit` makes for it. */
export function changeVideo(
  workspace: Workspace,
  id: string,
  { file, video }: { file: PickedFile; video: VideoInfo },
  fit: (captions: Captions) => Captions,
): Promise<Project> {
  // A new path tells open screens to load again.
  const videoPath = sourcePath(id, file.name, Date.now());
  return projectsOf(workspace).changeSource(id, { videoPath, video }, fit, () =>
    storeVideo(workspace, id, videoPath, file),
  );
}

/** Gives a project whose video is lost a new copy. It must be long enough to hold the captions. */
export async function restoreVideo(workspace: Workspace, id: string, file: PickedFile): Promise<void> {
  const video = await inspectVideo(file);
  await changeVideo(workspace, id, { file, video }, (captions) => {
    const endMs = captions.segments.at(-1)?.endMs ?? 0;
    if (endMs <= video.durationMs) return captions;
    const lengths = { length: formatDuration(video.durationMs), end: formatDuration(endMs) };
    throw new AppError('home.errors.shorterThanCaptions', lengths);
  });
}
