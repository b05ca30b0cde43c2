import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import type { Google } from '../google/createGoogle';
import { glossaryFor } from '../kits';
import type { MediaEngine } from '../media/types';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';
import { withConsent } from './requests/consent';
import type { TranscribeJob } from './chunks/nextChunk';
import { transcribe, type Transcript } from './transcribe';

export interface Transcriber {
  workspace: Workspace;
  google: Google;
  media: Pick<MediaEngine, 'decodeAudio' | 'encodeSpeech'>;
}

/** Transcribes a span of a project's video with the account's key and consent, and the project's glossary. */
export function transcribeProject(
  { workspace, google, media }: Transcriber,
  project: Project,
  options: Pick<TranscribeJob, 'span' | 'signal' | 'checkpoints' | 'onProgress' | 'onReply'>,
): Promise<Transcript> {
  return withConsent(workspace, options.signal, async (signal) => {
    if (!project.video.hasAudio) throw new AppError('transcription.errors.noAudio');
    await google.ready;
    const video = await projectsOf(workspace).openVideo(project);
    const { languageMode, spellingHint } = project;
    return transcribe({
      ...options,
      signal,
      // The key may be changed or removed between two chunks.
      client: { generate: (...call) => google.client().generate(...call) },
      guide: { languageMode, spellingHint, glossary: await glossaryFor(workspace, project) },
      readAudio: (span) => media.decodeAudio(video, span, signal),
      encodeSpeech: (samples) => media.encodeSpeech(samples, signal),
    });
  });
}
