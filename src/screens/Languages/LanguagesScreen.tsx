import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Button, Screen, screenContent } from '@/components';
import { ShowControls } from '@/components/captions/ShowControls';
import { SaveNotice, UndoButtons } from '@/components/projects/SessionControls';
import { SidePreview } from '@/components/preview/SidePreview';
import { UnopenedProject } from '@/components/projects/UnopenedProject';
import { space } from '@/constants/theme';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { useOpenOnCaption } from '@/hooks/useOpenOnCaption';
import { usePlayback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import type { ScreenProps } from '@/navigation/routes';
import { AddTracks } from './AddTracks';
import { TrackCard } from './TrackCard';

function OpenLanguages({ open }: { open: OpenProject }) {
  const { t } = useTranslation();
  const { project, video, session } = open;
  const navigation = useNavigation();
  const wide = useWide();
  const playback = usePlayback(video, project.video, session);
  useOpenOnCaption(open, playback);
  const tracks = useStore(session, ({ captions }) => captions.tracks);
  const toReview = () => navigation.navigate('Transcript', { projectId: project.id }, { pop: true });

  return (
    <Screen
      title={t('tracks.title')}
      layout="fill"
      wide
      actions={<UndoButtons session={session} />}
      footer={
        <>
          <SaveNotice session={session} />
          {tracks?.length ? <Button label={t('tracks.review')} onPress={toReview} /> : null}
        </>
      }
    >
      <View style={[styles.body, wide && styles.sideBySide]}>
        <SidePreview {...{ project, session, playback }}>
          <AppText variant="caption" color="textMuted">
            {t('tracks.hint')}
          </AppText>
        </SidePreview>
        <ScrollView style={styles.body} contentContainerStyle={[screenContent, styles.list]}>
          <ShowControls session={session} />
          {tracks?.map((track) => (
            <TrackCard key={track.id} open={open} track={track} />
          ))}
          <AddTracks open={open} />
        </ScrollView>
      </View>
    </Screen>
  );
}

export function LanguagesScreen({ route: { params } }: ScreenProps<'Languages'>) {
  const { t } = useTranslation();
  const { value, error } = useCaptionSession(params.projectId);
  if (value) return <OpenLanguages key={value.project.id} open={value} />;
  return <UnopenedProject title={t('tracks.title')} projectId={params.projectId} error={error} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  list: { gap: space.md },
});
