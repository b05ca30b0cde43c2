import { timeTake } from '@/captions/alignment';
import { addTitle, newTitle } from '@/captions/branding';
import { type CutOffer, isCut, keptRanges, wordsOf } from '@/captions/cuts';
import { gapsAmong } from '@/captions/gaps';
import { buildSegments } from '@/captions/lines';
import type { Captions, Span, TimedWord } from '@/captions/model';
import type { PickedFile } from '@/types/files';
import type { Project } from '@/types/project';
import { AppError, throwIfCancelled } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import { cutterOf } from '../cutting';
import { readAudioOf } from '../projects/audio';
import { captionSessionsOf } from '../projects/captionSession';
import { importVideo, inspectVideo } from '../projects/importVideo';
import { finishProject } from '../projects/finishProject';
import type { Workspace } from '../workspace/workspace';
import { hookOf, spokenText, withoutBlanks } from './draft';
import { type Draft, LANGUAGE_MODES } from './model';
import { offersFor } from './takeOffers';

/** The title is up before the first word, so that it is on a tightened video's first frame. */
const TITLE_LEAD_MS = 500;

export interface Captioned {
  project: Project;
  /** The recording differs enough from the script that transcribing it would be better. */
  straying: boolean;
  /** It is too noisy to tell whether it does. */
  unclear: boolean;
  strays: Span[];
  /** How many of the script's words were never read, and so are not in the captions. */
  unread: number;
  /** The retakes and the dead ends. Nothing has been cut yet. */
  offers: CutOffer[];
  /** Empty where the take does not open with it. */
  hook: string;
}

const opensWithHook = (words: (TimedWord & { index: number })[], hook: string) =>
  hook !== '' && words.some(({ index }) => index === 0);

/** Makes a project whose captions are what was read of the script, timed on the device. */
export async function captionFromScript(
  workspace: Workspace,
  file: PickedFile,
  { id: scriptId, draft }: { id: string; draft: Draft },
  options: WorkOptions,
): Promise<Captioned> {
  const text = spokenText(draft);
  const video = await inspectVideo(file);
  if (!video.hasAudio) throw new AppError('scripts.errors.silentVideo');
  const details = {
    video,
    scriptId,
    languageMode: LANGUAGE_MODES[draft.language],
    spellingHint: withoutBlanks(text),
  };
  const project = await importVideo(workspace, file, details);
  return finishProject(workspace, project, async () => {
    const take = await timeTake(
      readAudioOf(workspace, project, options.signal),
      video.durationMs,
      text,
      options,
    );
    throwIfCancelled(options.signal);
    const { words, straying, unclear, strays, unread } = take;
    const gaps = gapsAmong(words, take.unscripted, []);
    const hook = withoutBlanks(hookOf(draft).spoken).trim();
    return {
      ...{ straying, unclear, strays, unread },
      offers: offersFor(take, video.durationMs),
      hook: opensWithHook(words, hook) ? hook : '',
      fill: (blank: Captions) => ({
        ...blank,
        segments: buildSegments(words, video),
        ...(gaps.length > 0 && { gaps }),
      }),
    };
  });
}

/** Makes the cuts that the user agreed to, and shows `title` from the first word that stays. Undo takes each back. */
export async function tightenTake(
  workspace: Workspace,
  project: Project,
  { cuts, title }: { cuts: CutOffer[]; title: string },
  options?: WorkOptions,
): Promise<void> {
  const { durationMs } = project.video;
  const session = await captionSessionsOf(workspace).open(project.id);
  if (cuts.length) await cutterOf(workspace, project, session).cut(cuts, options);
  if (title) {
    session.edit((captions) => {
      const kept = keptRanges(captions.cuts, durationMs);
      const firstMs = wordsOf(captions).find((word) => !isCut(kept, word))?.startMs ?? 0;
      const startMs = Math.max(firstMs - TITLE_LEAD_MS, kept[0]!.startMs);
      return addTitle(captions, newTitle({ text: title, startMs }, durationMs));
    });
  }
  await session.flush();
}
