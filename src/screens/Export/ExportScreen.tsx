import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withoutPro } from '@/captions/styles/pro';
import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  type IconName,
  Notice,
  Screen,
  Segmented,
} from '@/components';
import { MissingFontNotice } from '@/components/captions/MissingFontNotice';
import { DeliveryButtons } from '@/components/DeliveryButtons';
import { SaveNotice } from '@/components/SessionControls';
import { UnopenedProject } from '@/components/UnopenedProject';
import { useDelivery } from '@/components/useDelivery';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { usePlan } from '@/hooks/usePlan';
import { describeError } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { exportNeedsPro } from '@/services/exports/exporter';
import { EXPORT_KINDS, type ExportKind } from '@/services/exports/history';
import { formatBytes } from '@/utils/format';
import { BurnProgress } from './BurnProgress';
import { ExportHistory } from './ExportHistory';
import { ExportPreview } from './ExportPreview';
import { ProDialog } from './ProDialog';
import { SizePicker } from './SizePicker';
import { useExport } from './useExport';

const ICONS: Record<ExportKind, IconName> = {
  mp4: 'film-outline',
  srt: 'document-text-outline',
  vtt: 'globe-outline',
  ass: 'color-palette-outline',
};

function ExportChoices(open: OpenProject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = usePlan();
  const state = useExport(open);
  const delivery = useDelivery();
  const [askingPro, setAskingPro] = useState(false);
  const { project, captions, kind, finished, output } = state;
  const isVideo = kind === 'mp4';
  // A video that was made with Pro stays the user's.
  const locked = !isPro && exportNeedsPro(captions, kind) && !(isVideo && finished);
  const unlessLocked = (action: () => void) => (locked ? () => setAskingPro(true) : action);

  if (!captions.segments.length) {
    const onPress = () => navigation.navigate('Editor', { projectId: project.id }, { pop: true });
    return (
      <Screen title={t('exports.title')}>
        <EmptyState icon="text" title={t('exports.errors.noCaptions')} text={t('exports.noCaptions')}>
          <Button label={t('exports.openEditor')} onPress={onPress} />
        </EmptyState>
      </Screen>
    );
  }

  const footer =
    isVideo && state.burning ? (
      <>
        <BurnProgress projectId={project.id} />
        <Button
          variant="secondary"
          label={t('exports.cancel')}
          disabled={state.justTapped}
          onPress={state.cancel}
        />
      </>
    ) : (
      <>
        {isVideo && state.failure ? <Notice tone="danger" text={describeError(state.failure)} /> : null}
        {isVideo && finished && (
          <AppText role="status" variant="smallStrong" color="success" center>
            {`${t('exports.ready')} · ${formatBytes(finished.sizeBytes)}`}
          </AppText>
        )}
        {output ? (
          <DeliveryButtons
            busy={delivery.busy}
            onSave={unlessLocked(() => delivery.save(output))}
            onShare={unlessLocked(() => delivery.share(output))}
          />
        ) : (
          <Button
            icon={locked ? 'lock-closed' : 'flame'}
            label={t('exports.burn')}
            disabled={state.justTapped}
            onPress={unlessLocked(state.burn)}
          />
        )}
      </>
    );

  const batch = (
    <IconButton
      icon="albums-outline"
      label={t('exports.batch.title')}
      onPress={() => navigation.navigate('ExportBatch', undefined, { pop: true })}
    />
  );

  return (
    <Screen title={t('exports.title')} actions={batch} footer={footer}>
      <ExportPreview {...open} project={project} captions={captions} />
      {isVideo && finished?.video?.lastResortEncoder && (
        <Notice tone="warning" text={t('exports.lastResort')} />
      )}
      <SaveNotice session={open.session} />
      <MissingFontNotice captions={captions} />
      <Segmented
        label={t('exports.formats.label')}
        options={EXPORT_KINDS.map((value) => ({
          value,
          label: t(`exports.formats.${value}`),
          icon: ICONS[value],
        }))}
        value={kind}
        onChange={state.setKind}
      />
      {isVideo && (
        <SizePicker
          presets={state.presets}
          value={state.preset}
          onChange={state.setPreset}
          disabled={state.burning}
        />
      )}
      <AppText variant="small" color="textMuted">
        {t(isVideo && state.burning ? 'exports.carriesOn' : `exports.formats.${kind}Hint`)}
      </AppText>
      <ExportHistory records={state.records} delivery={delivery} deliverable={state.deliverable} />
      {delivery.sheet}
      {askingPro && (
        <ProDialog onClose={() => setAskingPro(false)} onSwitch={() => open.session.edit(withoutPro)} />
      )}
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const { value, error } = useCaptionSession(route.params.projectId);
  if (value) return <ExportChoices key={value.project.id} {...value} />;
  return <UnopenedProject title={t('exports.title')} projectId={route.params.projectId} error={error} />;
}
