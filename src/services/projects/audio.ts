import type { ReadAudio } from '@/captions/model';
import type { Project } from '@/types/project';
import { media } from '../media/engine';
import type { Workspace } from '../workspace/workspace';
import { projectsOf } from './projects';

export const readAudioOf =
  (workspace: Workspace, project: Pick<Project, 'videoPath'>, signal?: AbortSignal): ReadAudio =>
  async (span) =>
    media.decodeAudio(await projectsOf(workspace).openVideo(project), span, signal);
