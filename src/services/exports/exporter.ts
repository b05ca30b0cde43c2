import { applyCuts } from '@/captions/cuts';
import type { Captions } from '@/captions/model';
import { frameSize } from '@/captions/framing';
import { usesPro } from '@/captions/styles/pro';
import type { SubtitleFormat } from '@/captions/subtitles';
import type { CaptionRenderer } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import { lengthOfProject, type Project } from '@/types/project';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import type { Store } from '@/utils/store';
import { pieceCacheIn } from '../media/burnIn/pieceCache';
import type { ExportRequest } from '../media/plan';
import type { MediaEngine, Watch } from '../media/types';
import { planOf } from '../plan/plan';
import { alignTask, captionSessionsOf } from '../projects/captionSession';
import { projectsOf } from '../projects/projects';
import type { Deliver } from '../sharing/types';
import { type LoadTypesetting, subtitleText } from '../subtitles/write';
import { tasksOf } from '../tasks';
import type { Workspace } from '../workspace/workspace';
import { type Burn, createBurnQueue } from './burnQueue';
import { choiceOf, documentFor, type ExportChoice, exportName, isVideo, MIME_TYPES } from './choice';
import { createFingerprints, requestFor } from './fingerprint';
import { exportHistoryOf, type ExportRecord, type NewExport } from './history';
import { outputOf, presetFor } from './presets';
import { makeRoom, piecesOf } from './room';

/** What exporting needs from the device. */
export interface ExportTools {
  burnIn: MediaEngine['burnIn'];
  rendererFor: (captions: Captions) => Promise<CaptionRenderer>;
  /** The fonts and pictures that are there to draw with. */
  assets: Store<unknown> & { ready: Promise<unknown>; has: NonNullable<ExportRequest['has']> };
  typesettingFor: LoadTypesetting;
  textFile: (text: string, name: string) => Promise<LocalFile>;
  keepRunning: (work: () => Promise<void>) => Promise<void>;
  /** Frees a temporary file, whether or not it has been moved into storage. */
  discardScratch: (file: LocalFile) => Promise<void>;
  /** How many copies of a video exist while it is being stored. */
  copiesWhileStoring: number;
}

/** SRT and VTT carry no style, so they never need Pro. */
export const lookNeedsPro = (captions: Captions, choice: ExportChoice): boolean =>
  (isVideo(choice) || choice.kind === 'ass') && usesPro(captions);

export function createExporter(workspace: Workspace, tools: ExportTools) {
  const projects = projectsOf(workspace);
  const history = exportHistoryOf(workspace);
  const plan = planOf(workspace);
  const fingerprints = createFingerprints(tools.assets.has);
  tools.assets.subscribe(fingerprints.forget);
  const countUse = (project: Project) =>
    plan.recordUsage('export', Math.round(lengthOfProject(project) / 1000));

  /** Throws unless the export may be made, and gives what its record will say of it. */
  async function prepare(project: Project, captions: Captions, choice: ExportChoice): Promise<NewExport> {
    if (!captions.segments.length) throw new AppError('exports.errors.noCaptions');
    await Promise.all([plan.ready, tools.assets.ready]);
    if (!plan.get().isPro && choice.overlay) throw new AppError('exports.alone.needsPro');
    if (!plan.get().isPro && lookNeedsPro(captions, choice)) throw new AppError('exports.errors.needsPro');
    const { id, name } = captions.look.style;
    return {
      ...choiceOf(choice),
      projectId: project.id,
      name: exportName(project, choice),
      fingerprint: fingerprints.of(project, captions, choice),
      style: { id, name },
    };
  }

  async function burn(choice: Burn, watch: Watch): Promise<void> {
    // A video made while imported words are still being timed would be out of date at once.
    await tasksOf(workspace).ended(alignTask(choice.projectId));
    await captionSessionsOf(workspace).flush();
    const { project, captions } = await projects.read(choice.projectId);
    const fields = await prepare(project, captions, choice);
    const output = outputOf(project.video, captions);
    await makeRoom(
      workspace,
      project.id,
      presetFor(output, choice.preset ?? 'source').bytes,
      tools.copiesWhileStoring,
    );
    const request = requestFor(project, captions, choice, tools.assets.has);
    const source = await projects.openVideo(project);
    const renderer = await tools.rendererFor(request.captions);
    const cache = pieceCacheIn(piecesOf(workspace, project.id));
    const { signal, onProgress } = watch;
    const { file, width, height, lastResortEncoder } = await tools
      .burnIn({ ...request, signal, onProgress, source, renderer, cache })
      .finally(() => renderer.dispose());
    try {
      throwIfCancelled(signal);
      const video = { width, height, lastResortEncoder, durationMs: output.durationMs };
      const record = await history.add({ ...fields, video }, file);
      // Storing a long video takes a while in a browser.
      if (signal?.aborted) await history.remove(record);
      throwIfCancelled(signal);
      await countUse(project);
    } finally {
      await tools.discardScratch(file);
    }
  }

  return {
    burns: createBurnQueue(workspace, { burn, keepRunning: tools.keepRunning }),
    history,
    assets: tools.assets,

    /** Whether an export still shows what the project would give now. It can change when `assets` does. */
    isCurrent: (record: ExportRecord, project: Project, captions: Captions): boolean =>
      record.fingerprint === fingerprints.of(project, captions, record),

    /** Saves or shares an earlier export. False when the user backs out. */
    async deliver(record: ExportRecord, deliver: Deliver): Promise<boolean> {
      const project = projects.records.get().items.get(record.projectId);
      const name = project ? exportName(project, record) : record.name;
      return deliver(await history.open(record), name, MIME_TYPES[record.kind]);
    },

    /** Saves or shares the captions as a subtitle file. It needs no network, and no room in the history. */
    async deliverSubtitles(
      project: Project,
      captions: Captions,
      choice: ExportChoice & { kind: SubtitleFormat },
      deliver: Deliver,
    ): Promise<boolean> {
      const fields = await prepare(project, captions, choice);
      const shown = applyCuts(documentFor(captions, choice), project.video.durationMs);
      const frame = frameSize(project.video, captions.shape);
      const text = await subtitleText(
        shown,
        { format: choice.kind, frame, pages: choice.pages },
        tools.typesettingFor,
      );
      if (!(await deliver(await tools.textFile(text, fields.name), fields.name, MIME_TYPES[choice.kind])))
        return false;
      await history.add(fields, text).catch((error) => logFailure('remember export', error));
      await countUse(project);
      return true;
    },
  };
}
