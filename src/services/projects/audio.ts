import type { ReadAudio } from '@/captions/model';
import type { Project } from '@/types/project';
import { decodeAside } from '../media/decodeAside';
import type { Workspace } from '../workspace/workspace';
import type { CaptionSession } from './captionSession';
import { projectsOf } from './projects';

/** Reads the sound track that the session has chosen at the time of each read, or else the mix of them all. */
export const readAudioOf =
  (
    workspace: Workspace,
    project: Pick<Project, 'videoPath'>,
    signal?: AbortSignal,
    session?: CaptionSession,
  ): ReadAudio =>
  async (span) => {
    const track = session?.get().captions.sound?.track;
    return decodeAside(await projectsOf(workspace).openVideo(project), span, signal, track);
  };
