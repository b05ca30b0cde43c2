import { i18n } from '@/i18n/i18n';
import { keepRunning } from '../background/keepRunning';
import { fontsOf } from '../fonts/fonts';
import { media } from '../media/engine';
import { textFile } from '../sharing/sharing';
import { perWorkspace } from '../workspace/workspace';
import { createExporter } from './exporter';
import { copiesWhileStoring, discardScratch } from './scratch';

export const exportsOf = perWorkspace((workspace) =>
  createExporter(workspace, {
    burnIn: (job) => media.burnIn(job),
    rendererFor: (captions) => fontsOf(workspace).rendererFor(captions),
    fontFamily: (fontId) => fontsOf(workspace).familyOf(fontId),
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
