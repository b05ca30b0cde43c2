import { applyCuts } from '@/captions/cuts';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import type { Project } from '@/types/project';
import { exportFingerprint, type ExportRequest, fingerprintOf, planExport } from '../media/plan';
import { choiceOf, documentFor, type ExportChoice, isVideo } from './choice';
import { SHRINK } from './presets';

export const requestFor = (
  project: Project,
  captions: Captions,
  choice: ExportChoice,
  has: ExportRequest['has'],
): ExportRequest => ({
  captions: documentFor(captions, choice),
  video: project.video,
  sourceId: project.videoPath,
  shrink: SHRINK[choice.preset ?? 'source'],
  overlay: choice.overlay,
  has,
});

function textFingerprint({ captions, video }: ExportRequest): string {
  const { segments, second } = layersOf(applyCuts(captions, video.durationMs));
  return fingerprintOf(
    [segments, second].map((line) =>
      line.map(({ startMs, endMs, words }) => [
        startMs,
        endMs,
        words.map((word) => [word.text, word.breakAfter]),
      ]),
    ),
  );
}

/** Gives a function that tells what an export would show now. It is worked out once for each document and choice. */
export function createFingerprints(has: ExportRequest['has']) {
  let known = new WeakMap<Captions, Map<string, string>>();
  return {
    of(project: Project, captions: Captions, choice: ExportChoice): string {
      if (!known.has(captions)) known.set(captions, new Map());
      const [held, key] = [known.get(captions)!, JSON.stringify([project.videoPath, choiceOf(choice)])];
      if (!held.has(key)) {
        const request = requestFor(project, captions, choice, has);
        const isStyled = isVideo(choice) || choice.kind === 'ass';
        held.set(key, isStyled ? exportFingerprint(planExport(request)) : textFingerprint(request));
      }
      return held.get(key)!;
    },
    /** A font or a picture has come or gone. */
    forget: () => void (known = new WeakMap()),
  };
}
