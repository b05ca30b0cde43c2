import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { progressOf, removeTrack, type Track } from '@/captions/tracks';
import { AppText, Button, Card, IconButton, ProgressBar, Row } from '@/components';
import { useAction } from '@/hooks/useAction';
import type { OpenProject } from '@/hooks/useCaptionSession';
import { useConfirm } from '@/hooks/useConfirm';
import { useStore } from '@/hooks/useStore';
import { useTask } from '@/hooks/useTask';
import { useTranslate } from '@/hooks/useTranslate';
import { type TranslationStage, translationTask } from '@/services/translation';

/** One of the project's translations: how it stands, and what it needs next. */
export function TrackCard({ open, track }: { open: OpenProject; track: Track }) {
  const { t } = useTranslation();
  const { session } = open;
  const confirm = useConfirm();
  const translate = useTranslate(open);
  const { status, cancel } = useTask(translationTask(session.id, track.id));
  const progress = progressOf(
    useStore(session, ({ captions }) => captions),
    track,
  );
  const language = t(`tracks.names.${track.id}`);
  const stage = t(`tracks.stages.${(status?.stage ?? 'translating') as TranslationStage}`);
  const needs = (['missing', 'stale', 'staleEdited'] as const).filter((kind) => progress[kind] > 0);

  const fill = useAction(() => translate.fill(track));
  const remove = useAction(async () => {
    const question = { title: t('tracks.remove.question', { language }), text: t('tracks.remove.text') };
    if (
      track.entries.length > 0 &&
      !(await confirm({ ...question, confirmLabel: t('tracks.remove.confirm'), destructive: true }))
    )
      return;
    cancel();
    session.edit((captions) => removeTrack(captions, track.id));
  });

  return (
    <Card testID={`track-${track.id}`}>
      <Row>
        <View style={styles.words}>
          <AppText variant="bodyStrong">{language}</AppText>
          <AppText variant="small" color={!status && needs.length > 0 ? 'warning' : 'textMuted'}>
            {status
              ? stage
              : needs.map((kind) => t(`tracks.needs.${kind}`, { n: progress[kind] })).join(' ') ||
                t('tracks.upToDate')}
          </AppText>
        </View>
        {status ? (
          <Button compact variant="plain" label={t('common.cancel')} onPress={cancel} />
        ) : (
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t('tracks.remove.label', { language })}
            onPress={remove.run}
          />
        )}
      </Row>
      {status && <ProgressBar share={status.share} label={stage} />}
      {!status && progress.missing + progress.stale > 0 && (
        <Button
          compact
          variant="ai"
          icon="sparkles"
          label={t('tracks.fill', { n: progress.missing + progress.stale })}
          onPress={fill.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
