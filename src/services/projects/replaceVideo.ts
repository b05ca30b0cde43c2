import { keptRanges } from '@/captions/cuts';
import type { Captions, Span } from '@/captions/model';
import { followCut, type LostPassage, lostPassages, type Match, matchCut } from '@/captions/recut';
import type { LocalFile, PickedFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import type { WorkOptions } from '@/utils/pacer';
import { media } from '../media/engine';
import type { Workspace } from '../workspace/workspace';
import { captionSessionsOf } from './captionSession';
import { changeVideo, inspectVideo } from './importVideo';
import { projectsOf } from './projects';

/** A new cut of a project's video, and how it differs. Nothing has been changed yet. */
export interface Comparison {
  file: PickedFile;
  video: VideoInfo;
  /** Null where there is no speech to go by, so that every time stays as it is. */
  match: Match | null;
  words: number;
  lost: LostPassage[];
  added: Span[];
}

const unmoved = ({ durationMs }: VideoInfo): Match => ({
  pieces: [{ startMs: 0, endMs: durationMs, shiftMs: 0 }],
  added: [],
});

export async function compareVideo(
  workspace: Workspace,
  id: string,
  file: PickedFile,
  options: WorkOptions,
): Promise<Comparison> {
  const projects = projectsOf(workspace);
  await captionSessionsOf(workspace).flush();
  const [video, { project, captions }] = [await inspectVideo(file), await projects.read(id)];
  const words = captions.segments.flatMap((segment) => segment.words);
  const heard = (source: LocalFile, { durationMs }: VideoInfo) => ({
    durationMs,
    readAudio: (span: Span) => media.decodeAudio(source, span, options.signal),
  });
  const match =
    words.length > 0 && video.hasAudio && project.video.hasAudio
      ? await matchCut(
          heard(await projects.openVideo(project), project.video),
          heard(file, video),
          words,
          options,
        )
      : null;
  const lost = lostPassages(captions, match ?? unmoved(video));
  if (words.length > 0 && sum(lost.map((passage) => passage.words)) === words.length)
    throw new AppError('replaceVideo.errors.unrelated');
  return { file, video, match, words: words.length, lost, added: match?.added ?? [] };
}

/** Gives the project the new cut. Its captions as they were are kept among its earlier ones. */
export async function replaceVideo(workspace: Workspace, id: string, { file, video, match }: Comparison) {
  function fit(captions: Captions): Captions {
    const followed = followCut(captions, match ?? unmoved(video), video.durationMs);
    // The new cut may hold nothing but what was cut out here.
    return keptRanges(followed.cuts, video.durationMs).length > 0
      ? followed
      : { ...followed, cuts: undefined };
  }
  await captionSessionsOf(workspace).flush();
  await changeVideo(workspace, id, { file, video }, fit);
}
