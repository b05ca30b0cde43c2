import { timeText } from '@/captions/alignment';
import { buildSegments } from '@/captions/lines';
import type { Span } from '@/captions/model';
import type { PickedFile } from '@/types/files';
import type { Project } from '@/types/project';
import { AppError, throwIfCancelled } from '@/utils/errors';
import type { Watch } from '../media/types';
import { readAudioOf } from '../projects/audio';
import { importVideo, inspectVideo } from '../projects/importVideo';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';
import { BLANK, spokenText } from './draft';
import { type Draft, LANGUAGE_MODES } from './model';

export interface Captioned {
  project: Project;
  /** The recording differs enough from the script that transcribing it would be better. */
  straying: boolean;
  strays: Span[];
}

/** Makes a project whose captions are the script's words, timed on the device. A failure leaves no project. */
export async function captionFromScript(
  workspace: Workspace,
  file: PickedFile,
  draft: Draft,
  watch: Watch,
): Promise<Captioned> {
  const text = spokenText(draft);
  const video = await inspectVideo(file);
  if (!video.hasAudio) throw new AppError('scripts.errors.silentVideo');
  const projects = projectsOf(workspace);
  const project = await importVideo(workspace, file, {
    video,
    languageMode: LANGUAGE_MODES[draft.language],
    spellingHint: text.replace(BLANK, ''),
  });
  try {
    const readAudio = readAudioOf(workspace, project, watch.signal);
    const { words, straying, strays } = await timeText(readAudio, video.durationMs, text, watch);
    throwIfCancelled(watch.signal);
    const segments = buildSegments(words, video);
    const saved = await projects.changeCaptions(project.id, (blank) => ({ ...blank, segments }));
    return { project: saved, straying, strays };
  } catch (error) {
    await projects.remove(project.id);
    throw error;
  }
}
