import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, ProgressBar, Row, Screen } from '@/components';
import { SaveNotice, UndoButtons } from '@/components/projects/SessionControls';
import { UnopenedProject } from '@/components/projects/UnopenedProject';
import { space } from '@/constants/theme';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { usePlayback } from '@/hooks/usePlayback';
import { useRecording } from '@/hooks/useRecording';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import type { ScreenProps } from '@/navigation/routes';
import { AddSheet } from './AddSheet';
import { FindSheet } from './FindSheet';
import { PassageSheet } from './PassageSheet';
import { PasteSheet } from './PasteSheet';
import { RedoSheet } from './RedoSheet';
import type { Panel, Review } from './review';
import { ReviewTools } from './ReviewTools';
import { SegmentList, type Selection } from './SegmentList';
import { NoCaptions, SourcesMenu } from './Sources';
import { TranslationSheet } from './TranslationSheet';
import { useImport } from './useImport';

function Sheets({ review, panel }: { review: Review; panel: Panel | null }) {
  const [newText, setNewText] = useState('');
  const [pastedText, setPastedText] = useState('');
  switch (panel?.kind) {
    case 'add':
      return <AddSheet review={review} span={panel.span} text={newText} onChangeText={setNewText} />;
    case 'paste':
      return <PasteSheet review={review} text={pastedText} onChangeText={setPastedText} />;
    case 'passage':
      return <PassageSheet review={review} span={panel.span} />;
    case 'redo':
      return <RedoSheet review={review} />;
    case 'translation':
      return <TranslationSheet review={review} language={panel.language} passageKey={panel.key} />;
    case 'find':
      return <FindSheet review={review} />;
    default:
      return null;
  }
}

function Aligning({ share, onStop }: { share: number; onStop: () => void }) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.progress}>
        <AppText variant="caption" color="textSoft">
          {t('transcript.aligning')}
        </AppText>
        <ProgressBar share={share} label={t('transcript.aligning')} />
      </View>
      <Button compact variant="plain" label={t('transcript.stop')} onPress={onStop} />
    </Row>
  );
}

function OpenTranscript({ project, video, session }: OpenProject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const recording = useRecording(session);
  const playback = usePlayback(video, project.video, session);
  const empty = useStore(session, (state) => state.captions.segments.length === 0);
  const [selection, setSelection] = useState<Selection>({ segmentId: null });
  const [panel, open] = useState<Panel | null>(null);
  const review = useMemo<Review>(
    () => ({
      project,
      session,
      recording,
      playback,
      open,
      select: (segmentId) => setSelection({ segmentId }),
    }),
    [project, session, recording, playback],
  );
  const { pickAndImport, aligning } = useImport(review);

  function toEditor() {
    // Leaving the field finishes its edit.
    Keyboard.dismiss();
    navigation.navigate('Editor', { projectId: project.id }, { pop: true });
  }

  return (
    <Screen
      title={t('transcript.title')}
      layout="fill"
      wide
      actions={
        <>
          <UndoButtons session={session} />
          <IconButton
            icon="ellipsis-vertical"
            label={t('transcript.more')}
            onPress={() => open(panel?.kind === 'menu' ? null : { kind: 'menu' })}
          />
        </>
      }
      footer={
        <>
          <SaveNotice session={session} />
          {aligning.status && <Aligning share={aligning.status.share} onStop={aligning.cancel} />}
          {!empty && <Button label={t('transcript.continue')} onPress={toEditor} />}
        </>
      }
    >
      <View style={[styles.body, wide && styles.sideBySide]}>
        <ReviewTools review={review} selectedId={selection.segmentId} />
        {empty ? (
          <NoCaptions review={review} onImport={pickAndImport} />
        ) : (
          <SegmentList review={review} selection={selection} />
        )}
      </View>
      {panel?.kind === 'menu' && <SourcesMenu review={review} onImport={pickAndImport} />}
      <Sheets review={review} panel={panel} />
    </Screen>
  );
}

export function TranscriptScreen({ route }: ScreenProps<'Transcript'>) {
  const { t } = useTranslation();
  const { value, error } = useCaptionSession(route.params.projectId);
  if (value) return <OpenTranscript key={value.project.id} {...value} />;
  return <UnopenedProject title={t('transcript.title')} projectId={route.params.projectId} error={error} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  progress: { flex: 1, gap: space.xs },
});
