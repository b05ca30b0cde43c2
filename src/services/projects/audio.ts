import type { ReadAudio } from '@/captions/model';
import type { Project } from '@/types/project';
import { decodeAside } from '../media/decodeAside';
import type { Workspace } from '../workspace/workspace';
import { projectsOf } from './projects';

export const readAudioOf =
  (workspace: Workspace, project: Pick<Project, 'videoPath'>, signal?: AbortSignal): ReadAudio =>
  async (span) =>
    decodeAside(await projectsOf(workspace).openVideo(project), span, signal);
