import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, EmptyState, Pending, Screen } from '@/components';
import { UnopenedProject } from '@/components/projects/UnopenedProject';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { useEarlierCaptions } from '@/hooks/useEarlierCaptions';
import { useLoaded } from '@/hooks/useLoaded';
import { formatMoment } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { type Earlier, MOST_EARLIER, openingOf, projectsOf, withEarlier } from '@/services/projects';

function EarlierCard({ earlier, project, session }: OpenProject & { earlier: Earlier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = projectsOf(useWorkspace());
  const { value } = useLoaded(
    useCallback(() => projects.earlier(project.id).read(earlier), [projects, project.id, earlier]),
  );
  const restore = useAction(async () => {
    if (!value) return;
    session.edit((captions) => withEarlier(captions, value, project.video.durationMs), {
      replaces: 'restore',
    });
    await session.flush();
    navigation.goBack();
  });
  return (
    <Card testID="earlier">
      <AppText variant="bodyStrong">{t(`earlier.reasons.${earlier.reason}`)}</AppText>
      <AppText variant="caption" color="textMuted">
        {formatMoment(earlier.atMs)}
        {value && ` · ${t('earlier.count', { n: value.segments.length })}`}
      </AppText>
      <AppText variant="small" color="textSoft" numberOfLines={3}>
        {value ? openingOf(value) : value === null ? t('earlier.damaged') : ' '}
      </AppText>
      <Button
        compact
        variant="secondary"
        icon="arrow-undo"
        label={t('earlier.restore')}
        disabled={!value}
        busy={restore.busy}
        onPress={restore.run}
      />
    </Card>
  );
}

function EarlierList(open: OpenProject) {
  const { t } = useTranslation();
  const { value, error } = useEarlierCaptions(open.session);
  if (!value) return <Pending error={error} />;
  const hint = t('earlier.hint', { n: MOST_EARLIER });
  if (value.length === 0) return <EmptyState icon="time" title={t('earlier.empty')} text={hint} />;
  return (
    <>
      <AppText variant="small" color="textSoft">
        {hint}
      </AppText>
      {value.map((earlier) => (
        <EarlierCard key={earlier.name} earlier={earlier} {...open} />
      ))}
    </>
  );
}

/** The captions that a project had before each wholesale replacement, to bring back. */
export function EarlierScreen({ route: { params } }: ScreenProps<'Earlier'>) {
  const { t } = useTranslation();
  const { value, error } = useCaptionSession(params.projectId);
  if (!value)
    return <UnopenedProject title={t('earlier.title')} projectId={params.projectId} error={error} />;
  return (
    <Screen title={t('earlier.title')}>
      <EarlierList {...value} />
    </Screen>
  );
}
