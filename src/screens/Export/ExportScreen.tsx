import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withoutPro } from '@/captions/styles/pro';
import { showOf } from '@/captions/tracks';
import { Button, EmptyState, IconButton, type IconName, Notice, Screen, Segmented } from '@/components';
import { MissingFontNotice } from '@/components/captions/MissingFontNotice';
import { UndrawableNotice } from '@/components/captions/UndrawableNotice';
import { SaveNotice } from '@/components/projects/SessionControls';
import { UnopenedProject } from '@/components/projects/UnopenedProject';
import { useDelivery } from '@/components/delivery/useDelivery';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import type { ScreenProps } from '@/navigation/routes';
import { AllLanguages } from './AllLanguages';
import { ExportFooter } from './ExportFooter';
import { ExportHistory } from './ExportHistory';
import { ExportPreview } from './ExportPreview';
import { PlainText } from './PlainText';
import { PostText } from './PostText';
import { ProDialog } from './ProDialog';
import { SubtitleOptions } from './SubtitleOptions';
import { TrackNotices } from './TrackNotices';
import { type Format, useExport } from './useExport';
import { VideoOptions } from './VideoOptions';

const FORMATS: [Format, IconName][] = [
  ['mp4', 'film-outline'],
  ['srt', 'document-text-outline'],
  ['vtt', 'globe-outline'],
  ['ass', 'color-palette-outline'],
];

function ExportChoices(open: OpenProject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useExport(open);
  const delivery = useDelivery();
  const [askingPro, setAskingPro] = useState(false);
  const { project, captions, format } = state;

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

  const batch = (
    <IconButton
      icon="albums-outline"
      label={t('exports.batch.title')}
      onPress={() => navigation.navigate('ExportBatch', undefined, { pop: true })}
    />
  );

  return (
    <Screen
      title={t('exports.title')}
      actions={batch}
      footer={<ExportFooter state={state} delivery={delivery} onProLook={() => setAskingPro(true)} />}
    >
      <ExportPreview {...open} project={project} captions={captions} />
      {format === 'mp4' && state.finished?.video?.lastResortEncoder && (
        <Notice tone="warning" text={t('exports.lastResort')} />
      )}
      <SaveNotice session={open.session} />
      <MissingFontNotice captions={captions} />
      {format === 'mp4' && <UndrawableNotice captions={captions} />}
      <TrackNotices state={state} ids={Object.values(showOf(captions))} />
      <Segmented
        label={t('exports.formats.label')}
        options={FORMATS.map(([value, icon]) => ({ value, icon, label: t(`exports.formats.${value}`) }))}
        value={format}
        onChange={state.setFormat}
      />
      {format === 'mp4' ? <VideoOptions state={state} /> : <SubtitleOptions state={state} format={format} />}
      <AllLanguages state={state} onProLook={() => setAskingPro(true)} />
      <PostText project={project} session={open.session} />
      <PlainText state={state} />
      <ExportHistory state={state} delivery={delivery} />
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
