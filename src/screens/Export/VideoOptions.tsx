import { useTranslation } from 'react-i18next';
import { AppText, Segmented, ToggleRow } from '@/components';
import { OVERLAYS } from '@/services/exports';
import { SizePicker } from './SizePicker';
import type { ExportState } from './useExport';

export function VideoOptions({ state }: { state: ExportState }) {
  const { t } = useTranslation();
  const { overlay, setOverlay } = state;
  const isBurning = state.burning.length > 0;
  const hint = isBurning
    ? 'exports.carriesOn'
    : overlay
      ? (`exports.alone.${overlay}Hint` as const)
      : 'exports.formats.mp4Hint';
  return (
    <>
      {!overlay && (
        <SizePicker
          presets={state.presets}
          value={state.preset}
          onChange={state.setPreset}
          disabled={isBurning}
        />
      )}
      {overlay && OVERLAYS.length > 1 && !isBurning && (
        <Segmented
          quiet
          label={t('exports.alone.ground')}
          options={OVERLAYS.map((value) => ({ value, label: t(`exports.alone.${value}`) }))}
          value={overlay}
          onChange={setOverlay}
        />
      )}
      <AppText variant="small" color="textMuted">
        {t(hint)}
      </AppText>
      {!isBurning && (
        <ToggleRow
          label={t('exports.alone.label')}
          description={t('exports.alone.text')}
          value={overlay !== undefined}
          onChange={(wanted) => setOverlay(wanted ? OVERLAYS.at(-1) : undefined)}
        />
      )}
    </>
  );
}
