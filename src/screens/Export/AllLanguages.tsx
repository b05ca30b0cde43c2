import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileCodesOf, showOf } from '@/captions/tracks';
import { AppText, Button, Card, ToggleRow } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { usePlan } from '@/hooks/usePlan';
import { useToast } from '@/hooks/useToast';
import { type ExportChoice, exportName, exportsOf, isSameChoice, lookNeedsPro } from '@/services/exports';
import { chooseFolder, hasGallery, saveToGallery } from '@/services/sharing';
import { TrackNotices } from './TrackNotices';
import type { ExportState } from './useExport';

/** A video or a subtitle file for each of the project's languages, in the format chosen above. */
export function AllLanguages({ state, onProLook }: { state: ExportState; onProLook: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { isPro } = usePlan();
  const exporter = exportsOf(useWorkspace());
  const [withSinglish, setWithSinglish] = useState(false);
  const { project, captions, format, records } = state;
  const all = fileCodesOf(captions);
  const tracks = all.filter(({ id }) => id !== 'singlish' || withSinglish);
  const choices = tracks.map((track): ExportChoice => ({ ...state.choice, track }));
  const videos = choices.map((choice) =>
    records.find((record) => isSameChoice(record, choice) && state.isCurrent(record)),
  );
  const toBurn = format === 'mp4' ? choices.filter((_, at) => !videos[at]) : [];

  const exportAll = useAction(async () => {
    if (!isPro && (format !== 'mp4' || toBurn.length > 0) && lookNeedsPro(captions, state.choice))
      return onProLook();
    if (toBurn.length > 0) return state.burnEach(toBurn);
    const place = state.choice.kind === 'mp4' && hasGallery ? saveToGallery : await chooseFolder();
    if (!place) return;
    for (const [at, choice] of choices.entries()) {
      if (format === 'mp4') await exporter.deliver(videos[at]!, place);
      else await exporter.deliverSubtitles(project, captions, { ...choice, kind: format }, place);
    }
    toast.success(t('tracks.export.saved', { n: choices.length }));
  });

  if (!captions.tracks?.length) return null;
  const shown = Object.values(showOf(captions));
  const isReady = format === 'mp4' && toBurn.length === 0;
  return (
    <Card testID="all-languages">
      <AppText variant="bodyStrong">{t('tracks.export.title')}</AppText>
      <AppText variant="small" color="textMuted">
        {choices.map((choice) => exportName(project, choice)).join('\n')}
      </AppText>
      {all.some(({ id }) => id === 'singlish') && (
        <ToggleRow label={t('tracks.export.singlish')} value={withSinglish} onChange={setWithSinglish} />
      )}
      <TrackNotices state={state} ids={tracks.map(({ id }) => id).filter((id) => !shown.includes(id))} />
      <Button
        compact
        variant="secondary"
        icon={isReady ? 'download' : 'language'}
        label={t(isReady ? 'tracks.export.saveAll' : 'tracks.export.all')}
        busy={exportAll.busy}
        disabled={format === 'mp4' && state.burning.length > 0}
        onPress={exportAll.run}
      />
    </Card>
  );
}
