import {
  addCuts,
  clipOf,
  createListener,
  cutsAround,
  findPauses,
  type Listen,
  type NewCut,
  type Pause,
  removePauses,
  restorePassage,
  spanAround,
} from '@/captions/cuts';
import type { Span } from '@/captions/model';
import type { Project } from '@/types/project';
import { throwIfCancelled } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import { readAudioOf } from '../projects/audio';
import type { CaptionSession } from '../projects/captionSession';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';

/** What has been heard of each open project's sound. */
const listeners = new WeakMap<CaptionSession, { source: string; listen: Listen }>();

/** The cuts that need to listen to the recording. Each is one step of the session's undo history. */
export function cutterOf(workspace: Workspace, project: Project, session: CaptionSession) {
  const { durationMs, hasAudio } = project.video;
  const captions = () => session.get().captions;

  function recording() {
    const track = captions().sound?.track;
    const source = `${project.videoPath}#${track}`;
    if (listeners.get(session)?.source !== source) {
      const readAudio = hasAudio ? readAudioOf(workspace, project, workspace.closed, session) : null;
      listeners.set(session, { source, listen: createListener(readAudio, durationMs) });
    }
    return { durationMs, listen: listeners.get(session)!.listen };
  }

  return {
    /** Cuts passages, given by their words' own times. Throws when nothing would be left. */
    async cut(passages: readonly NewCut[], options?: WorkOptions): Promise<void> {
      const cuts = await cutsAround(captions(), passages, recording(), options);
      throwIfCancelled(options?.signal);
      session.edit((current) => addCuts(current, cuts, durationMs));
    },

    async restore(passage: Span): Promise<void> {
      const around = await spanAround(captions(), passage, recording());
      session.edit((current) => restorePassage(current, passage, around, durationMs));
    },

    findPauses: (options?: WorkOptions) => findPauses(captions(), recording().listen, durationMs, options),

    removePauses: (pauses: readonly Pause[], longerThanMs: number) =>
      session.edit((current) => removePauses(current, pauses, longerThanMs, durationMs)),

    /** Makes a passage a project of its own, which shares this one's source file. */
    async makeClip(passage: Span, name: string): Promise<Project> {
      const around = await spanAround(captions(), passage, recording());
      return projectsOf(workspace).addFrom(project.id, { name }, clipOf(captions(), around, durationMs));
    },
  };
}
export type Cutter = ReturnType<typeof cutterOf>;
