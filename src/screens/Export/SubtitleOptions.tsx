import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, ToggleRow } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import type { Captions } from '@/captions/model';
import type { SubtitleFormat } from '@/captions/subtitles';
import { chooseFolder, textFile } from '@/services/sharing';
import { assLimitsOf, fontsToOffer } from '@/services/subtitles';
import type { ExportState } from './useExport';

function AssNotes({ captions }: { captions: Captions }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const limits = useMemo(() => assLimitsOf(captions), [captions]);
  const saveFonts = useAction(async () => {
    const save = await chooseFolder();
    if (!save) return;
    for (const { name, content, mimeType } of await fontsToOffer(workspace, captions))
      await save(await textFile(content, name), name, mimeType);
    toast.success(t('subtitles.ass.fontsSaved'));
  });
  const list = limits.map((limit) => t(`subtitles.ass.limits.${limit}`)).join(', ');
  return (
    <>
      {limits.length > 0 && <Notice tone="warning" text={t('subtitles.ass.cannotCarry', { list })} />}
      <AppText variant="small" color="textMuted">
        {t('subtitles.ass.fontsHint')}
      </AppText>
      <Button
        compact
        variant="secondary"
        icon="text"
        label={t('subtitles.ass.saveFonts')}
        busy={saveFonts.busy}
        onPress={saveFonts.run}
      />
    </>
  );
}

export function SubtitleOptions({ state, format }: { state: ExportState; format: SubtitleFormat }) {
  const { t } = useTranslation();
  const { captions } = state;
  return (
    <>
      <AppText variant="small" color="textMuted">
        {t(`exports.formats.${format}Hint`)}
      </AppText>
      {captions.wordsPerCaption !== null && (
        <ToggleRow
          label={t('subtitles.pages.label')}
          description={t('subtitles.pages.text')}
          value={state.pages}
          onChange={state.setPages}
        />
      )}
      {format === 'ass' && <AssNotes captions={captions} />}
    </>
  );
}
