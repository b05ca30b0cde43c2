import { i18n } from '@/i18n/i18n';
import { keepRunning } from '../background/keepRunning';
import { fontsOf } from '../fonts/fonts';
import { media } from '../media/engine';
import type { Overlay } from '../media/plan';
import { textFile } from '../sharing/sharing';
import { typesettingFor } from '../subtitles/ass/fonts';
import { perWorkspace } from '../workspace/workspace';
import { drawingAssets } from './assets';
import { createExporter } from './exporter';
import { copiesWhileStoring, discardScratch } from './scratch';

export { type Burn, burnsOfProject, burnTask, isUnderWay } from './burnQueue';
export {
  type ExportChoice,
  type ExportKind,
  exportName,
  isSameChoice,
  isSameOutput,
  isVideo,
} from './choice';
export { lookNeedsPro } from './exporter';
export { type ExportRecord, exportsOfProject } from './history';
export { outputOf, PRESET_IDS, type PresetId, presetFor, presetsFor } from './presets';
export { discardScratch } from './scratch';

/** What the captions alone can lie on, on this device. */
export const OVERLAYS: readonly Overlay[] = media.writesTransparency ? ['green', 'transparent'] : ['green'];

export const exportsOf = perWorkspace((workspace) =>
  createExporter(workspace, {
    burnIn: (job) => media.burnIn(job),
    rendererFor: (captions) => fontsOf(workspace).rendererFor(captions),
    assets: drawingAssets(workspace),
    typesettingFor: (captions) => typesettingFor(workspace, captions),
    keepRunning: (work) =>
      keepRunning(
        { title: i18n.t('exports.notification.title'), text: i18n.t('exports.notification.text') },
        work,
      ),
    textFile,
    discardScratch,
    copiesWhileStoring,
  }),
);
