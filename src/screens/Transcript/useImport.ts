import { useTranslation } from 'react-i18next';
import { SUBTITLE_EXTENSIONS } from '@/captions/subtitles';
import { INPUT_LIMITS } from '@/config/limits';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { alignTask } from '@/services/projects';
import { pickDocument } from '@/services/sharing';
import { importSubtitles, readSubtitleFile } from '@/services/subtitles';
import type { Review } from './review';

/** Picks a subtitle file and imports it. `aligning` is the work that goes on after its captions show. */
export function useImport({ project, session, recording }: Review) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const aligning = useTask(alignTask(session.id));

  const { run: pickAndImport } = useAction(async () => {
    const file = await pickDocument({
      extensions: SUBTITLE_EXTENSIONS,
      maxBytes: INPUT_LIMITS.subtitleBytes,
    });
    if (!file) return;
    const { segments, look } = session.get().captions;
    const spoken = project.languageMode === 'en' ? 'en' : 'si';
    const subtitles = readSubtitleFile(file.bytes, { durationMs: recording.durationMs, look, spoken });
    const question = {
      title: t('transcript.import.question'),
      text: t('transcript.replaces'),
      confirmLabel: t('transcript.import.replace'),
    };
    if (segments.length > 0 && !(await confirm(question))) return;

    aligning.run((options) => importSubtitles(session, recording, subtitles, options)).catch(toast.failure);
    const { skipped, pastEnd, hoursRemoved, wasLegacy, offeredStyle: style } = subtitles;
    const report = [t('transcript.import.done', { n: subtitles.segments.length })];
    if (skipped > 0) report.push(t('transcript.import.skipped', { n: skipped }));
    if (pastEnd > 0) report.push(t('transcript.import.pastEnd', { n: pastEnd }));
    if (hoursRemoved > 0) report.push(t('subtitles.import.hoursRemoved', { time: `${hoursRemoved}:00:00` }));
    if (wasLegacy) report.push(t('subtitles.import.wasLegacy'));
    const takeStyle = style && {
      label: t('subtitles.import.useStyle'),
      onPress: () => session.edit((captions) => ({ ...captions, look: { ...captions.look, style } })),
    };
    (report.length > 1 ? toast.info : toast.success)(report.join(' '), takeStyle);
  });

  return { pickAndImport, aligning };
}
