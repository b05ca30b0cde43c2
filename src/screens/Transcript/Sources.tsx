import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { LanguageMode } from '@/captions/model';
import { AppText, Button, EmptyState, ListRow, NoKeyBanner, Notice, screenContent } from '@/components';
import { LanguageModePicker } from '@/components/projects/LanguageModePicker';
import { colors, radii, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useHasKey } from '@/hooks/useHasKey';
import { useProjectJob } from '@/hooks/useProjectJob';
import { useStartTranscription } from '@/hooks/useStartTranscription';
import { useStore } from '@/hooks/useStore';
import { messageFor } from '@/i18n/i18n';
import { projectsOf } from '@/services/projects';
import { isActive } from '@/services/queue';
import { offerNewCaption } from './AddSheet';
import { EarlierRow } from './EarlierRow';
import type { Review } from './review';

interface SourcesProps {
  review: Review;
  onImport: () => void;
}

const ICONS = {
  google: 'sparkles',
  redo: 'sparkles',
  type: 'create',
  import: 'document-text',
  paste: 'clipboard',
} as const;

function Source({ name, ...row }: { name: keyof typeof ICONS; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ICONS[name]}
      tone={ICONS[name] === 'sparkles' ? 'ai' : 'accent'}
      label={t(`transcript.sources.${name}.label`)}
      description={t(`transcript.sources.${name}.text`)}
      {...row}
    />
  );
}

function FileSources({ review, onImport }: SourcesProps) {
  return (
    <>
      <Source name="import" onPress={onImport} />
      {review.recording.readAudio && <Source name="paste" onPress={() => review.open({ kind: 'paste' })} />}
    </>
  );
}

/** Drops from the header. It is no modal, since iOS can't open a picker or sheet while one is closing. */
export function SourcesMenu({ review, onImport }: SourcesProps) {
  const close = () => review.open(null);
  const hasKey = useHasKey();
  const hasCaptions = useStore(review.session, ({ captions }) => captions.segments.length > 0);
  useAndroidBack(close);
  return (
    <View style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      <View style={styles.menu}>
        <FileSources
          review={review}
          onImport={() => {
            close();
            onImport();
          }}
        />
        {review.recording.readAudio && hasKey && hasCaptions && (
          <Source name="redo" onPress={() => review.open({ kind: 'redo' })} />
        )}
        <EarlierRow review={review} />
      </View>
    </View>
  );
}

/** The ways to give a project its first captions. */
export function NoCaptions({ review, onImport }: SourcesProps) {
  const { t } = useTranslation();
  const { project, recording } = review;
  const navigation = useNavigation();
  const hasKey = useHasKey();
  const startTranscription = useStartTranscription();
  const transcribe = useAction(() => startTranscription(project));
  const projects = projectsOf(useWorkspace());
  const setLanguage = useAction((languageMode: LanguageMode) =>
    projects.update(project.id, { languageMode }),
  );
  const { languageMode } = useStore(projects.records, ({ items }) => items.get(project.id)) ?? project;
  const job = useProjectJob(project.id);
  const error = job?.state === 'failed' ? job.failure : undefined;

  if (job && isActive(job)) {
    return (
      <EmptyState
        icon="sparkles"
        tone="ai"
        title={t('transcript.waiting.title')}
        text={t('transcript.waiting.text')}
      >
        <Button
          compact
          variant="secondary"
          label={t('transcript.waiting.queue')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  return (
    <ScrollView contentContainerStyle={[screenContent, styles.choices]}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('transcript.noCaptions')}
      </AppText>
      {error && <Notice tone="warning" text={messageFor(error.code, error.params)} />}
      {error && (
        <LanguageModePicker label={t('home.new.language')} value={languageMode} onChange={setLanguage.run} />
      )}
      {!recording.readAudio && <Notice icon="volume-mute" tone="warning" text={t('transcript.noAudio')} />}
      {recording.readAudio && hasKey && <Source name="google" onPress={transcribe.run} />}
      <Source name="type" onPress={() => offerNewCaption(review, 0)} />
      <FileSources review={review} onImport={onImport} />
      {recording.readAudio && <NoKeyBanner />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  scrim: { position: 'absolute', inset: 0, alignItems: 'flex-end', paddingHorizontal: space.md },
  menu: {
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
    boxShadow: `0 12px 32px ${colors.scrim}`,
  },
});
