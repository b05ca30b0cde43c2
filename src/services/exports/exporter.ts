import type { Captions } from '@/captions/model';
import { usesPro } from '@/captions/styles/pro';
import { writeSubtitles } from '@/captions/subtitles';
import type { CaptionRenderer } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import type { Project } from '@/types/project';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { formatBytes } from '@/utils/format';
import { logFailure } from '@/utils/log';
import { estimateBytes } from '../media/outputPlan';
import type { MediaEngine, Watch } from '../media/types';
import { planOf } from '../plan/plan';
import { projectsOf } from '../projects/projects';
import type { Deliver } from '../sharing/types';
import type { Workspace } from '../workspace/workspace';
import { createBurnQueue } from './burnQueue';
import { exportHistoryOf, type ExportKind, exportName, type ExportRecord, MIME_TYPES } from './history';
import { type PresetId, SHRINK } from './presets';

/** What exporting needs from the device. */
export interface ExportTools {
  burnIn: MediaEngine['burnIn'];
  rendererFor: (captions: Captions) => Promise<CaptionRenderer>;
  fontFamily: (fontId: string) => string;
  textFile: (text: string, name: string) => Promise<LocalFile>;
  keepRunning: (work: () => Promise<void>) => Promise<void>;
  /** Frees a temporary file, whether or not it has been moved into storage. */
  discardScratch: (file: LocalFile) => Promise<void>;
  /** How many copies of a video exist while it is being stored. */
  copiesWhileStoring: number;
}

/** Encoders overshoot their bit rate a little, and a full device fails in other ways. */
const SIZE_MARGIN = 1.15;
const SPARE_BYTES = 20 * 2 ** 20;

/** SRT and VTT carry no style, so they never need Pro. */
export const exportNeedsPro = (captions: Captions, kind: ExportKind): boolean =>
  (kind === 'mp4' || kind === 'ass') && usesPro(captions);

export function createExporter(workspace: Workspace, tools: ExportTools) {
  const projects = projectsOf(workspace);
  const history = exportHistoryOf(workspace);
  const plan = planOf(workspace);
  const countUse = (project: Project) =>
    plan.recordUsage('export', Math.round(project.video.durationMs / 1000));

  async function checkAllowed(captions: Captions, kind: ExportKind) {
    if (!captions.segments.length) throw new AppError('exports.errors.noCaptions');
    await plan.ready;
    if (exportNeedsPro(captions, kind) && !plan.get().isPro) throw new AppError('exports.errors.needsPro');
  }

  async function checkRoom(project: Project, preset: PresetId) {
    const bytes = estimateBytes(project.video, SHRINK[preset]);
    const needed = bytes * SIZE_MARGIN * tools.copiesWhileStoring + SPARE_BYTES;
    const free = await workspace.files.freeBytes();
    if (free < needed) {
      throw new AppError('exports.errors.noRoom', { needed: formatBytes(needed), free: formatBytes(free) });
    }
  }

  async function burn(projectId: string, preset: PresetId, watch: Watch): Promise<ExportRecord> {
    const { project, captions } = await projects.read(projectId);
    await checkAllowed(captions, 'mp4');
    await checkRoom(project, preset);
    const source = await projects.openVideo(project);
    const renderer = await tools.rendererFor(captions);
    const job = { ...watch, source, captions, renderer, shrink: SHRINK[preset] };
    const { file, ...video } = await tools.burnIn(job).finally(() => renderer.dispose());
    try {
      throwIfCancelled(watch.signal);
      const record = await history.add(project, 'mp4', file, { ...video, preset });
      // Storing a long video takes a while in a browser.
      if (watch.signal?.aborted) await history.remove(record);
      throwIfCancelled(watch.signal);
      await countUse(project);
      return record;
    } finally {
      await tools.discardScratch(file);
    }
  }

  const burns = createBurnQueue({ burn, keepRunning: tools.keepRunning, closed: workspace.closed });
  const dropDeleted = () => {
    for (const id of burns.get().keys()) if (!projects.records.get().items.has(id)) burns.cancel(id);
  };
  workspace.closed.addEventListener('abort', projects.records.subscribe(dropDeleted));

  return {
    burns,
    history,

    /** Saves or shares an earlier export. False when the user backs out. */
    deliver: async (record: ExportRecord, deliver: Deliver): Promise<boolean> =>
      deliver(await history.open(record), record.name, MIME_TYPES[record.kind]),

    /** Saves or shares the captions as a subtitle file. It needs no network, and no room in the history. */
    async deliverSubtitles(
      project: Project,
      captions: Captions,
      kind: Exclude<ExportKind, 'mp4'>,
      deliver: Deliver,
    ) {
      await checkAllowed(captions, kind);
      const text = writeSubtitles(captions, kind, { frame: project.video, fontFamily: tools.fontFamily });
      const name = exportName(project, kind);
      if (!(await deliver(await tools.textFile(text, name), name, MIME_TYPES[kind]))) return false;
      await history.add(project, kind, text).catch((error) => logFailure('remember export', error));
      await countUse(project);
      return true;
    },
  };
}
