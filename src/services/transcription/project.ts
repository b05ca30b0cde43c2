import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import type { Google } from '../google/createGoogle';
import { glossaryFor } from '../kits';
import type { MediaEngine } from '../media/types';
import { captionSessionsOf } from '../projects/captionSession';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';
import type { Checkpoints } from './checkpoints';
import { withConsent } from './requests/consent';
import type { TranscribeJob } from './chunks/nextChunk';
import { transcribe, type Transcript } from './transcribe';

export interface Transcriber {
  workspace: Workspace;
  google: Google;
  media: Pick<MediaEngine, 'decodeAudio' | 'encodeSpeech'>;
}

interface Options extends Pick<TranscribeJob, 'span' | 'signal' | 'onProgress' | 'onReply'> {
  /** Where to keep the chunks of one sound track, or of the mix. */
  checkpointsFor?: (track?: number) => Checkpoints;
}

/** Transcribes a span of a project's chosen sound with the account's key and consent, and the project's glossary. */
export function transcribeProject(
  { workspace, google, media }: Transcriber,
  project: Project,
  { checkpointsFor, ...options }: Options,
): Promise<Transcript> {
  return withConsent(workspace, options.signal, async (signal) => {
    if (!project.video.hasAudio) throw new AppError('transcription.errors.noAudio');
    await google.ready;
    const video = await projectsOf(workspace).openVideo(project);
    await captionSessionsOf(workspace).flush();
    const track = (await projectsOf(workspace).read(project.id)).captions.sound?.track;
    const { languageMode, spellingHint } = project;
    return transcribe({
      ...options,
      signal,
      checkpoints: checkpointsFor?.(track),
      // The key may be changed or removed between two chunks.
      client: { generate: (...call) => google.client().generate(...call) },
      guide: { languageMode, spellingHint, glossary: await glossaryFor(workspace, project) },
      readAudio: (span) => media.decodeAudio(video, span, signal, track),
      encodeSpeech: (samples) => media.encodeSpeech(samples, signal),
    });
  });
}
