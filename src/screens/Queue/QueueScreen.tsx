import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import {
  Button,
  EmptyState,
  NoKeyBanner,
  Notice,
  Pending,
  Row,
  Screen,
  screenContent,
  SectionTitle,
} from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useEnsureConsent } from '@/hooks/useEnsureConsent';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { isActive, type Job, queueOf } from '@/services/queue';
import { JobCard } from './JobCard';
import { LostJobsNotice } from './LostJobsNotice';
import { WaitingJobCard } from './WaitingJobCard';

/** The waiting jobs, shown in their new order from the moment of the drop until that has been stored. */
function useWaitingOrder(jobs: readonly Job[]) {
  const queue = queueOf(useWorkspace());
  const { failure } = useToast();
  const [dropped, setDropped] = useState<string[]>();
  const waiting = jobs.filter(({ state }) => state === 'waiting');
  if (dropped) waiting.sort((a, b) => dropped.indexOf(a.id) - dropped.indexOf(b.id));

  function move(from: number, to: number) {
    const ids = reorderItems(waiting, from, to).map(({ id }) => id);
    setDropped(ids);
    void queue
      .reorder(ids)
      .catch(failure)
      .then(() => setDropped((latest) => (latest === ids ? undefined : latest)));
  }
  return { waiting, move };
}

function EndedJobs({ jobs }: { jobs: readonly Job[] }) {
  const { t } = useTranslation();
  const clear = useAction(queueOf(useWorkspace()).clearFinished);
  if (!jobs.length) return null;
  return (
    <View>
      <Row style={styles.heading}>
        <SectionTitle>{t('queue.finished')}</SectionTitle>
        {jobs.some(({ state }) => state !== 'failed') && (
          <Button compact variant="plain" label={t('queue.clear')} onPress={clear.run} />
        )}
      </Row>
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </View>
  );
}

export function QueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = queueOf(useWorkspace());
  const loaded = useLoaded(useCallback(() => queue.ready, [queue]));
  const jobs = useStore(queue.jobs);
  const hold = useStore(queue.hold);
  const allow = useAction(useEnsureConsent());
  const { waiting, move } = useWaitingOrder(jobs);
  const running = jobs.find(({ state }) => state === 'running');

  if (!jobs.length) {
    return (
      <Screen title={t('queue.title')}>
        <NoKeyBanner />
        <LostJobsNotice />
        {loaded.value ? (
          <EmptyState icon="layers" title={t('queue.empty.title')} text={t('queue.empty.text')}>
            <Button
              compact
              variant="secondary"
              label={t('queue.empty.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
            />
          </EmptyState>
        ) : (
          <Pending error={loaded.error} />
        )}
      </Screen>
    );
  }

  const header = (
    <View style={[styles.header, !running && (hold === 'key' || hold === 'consent') && styles.afterBanner]}>
      <NoKeyBanner />
      <LostJobsNotice />
      {hold === 'consent' && waiting.length > 0 && (
        <Notice
          tone="warning"
          text={t('queue.consentNeeded')}
          action={{ label: t('queue.allow'), onPress: allow.run }}
        />
      )}
      {running && <JobCard key={running.id} job={running} />}
    </View>
  );

  return (
    <Screen title={t('queue.title')} layout="fill">
      <ReorderableList
        data={waiting}
        shouldUpdateActiveItem
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => move(from, to)}
        renderItem={({ item, index }) =>
          waiting.length > 1 ? (
            <WaitingJobCard job={item} onMoveUp={index > 0 ? () => move(index, index - 1) : undefined} />
          ) : (
            <JobCard job={item} />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={<EndedJobs jobs={jobs.filter((job) => !isActive(job))} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list measures its cells to drag them, so the space between cards is their own margin.
  list: { ...screenContent, gap: 0 },
  header: { gap: space.md },
  afterBanner: { marginBottom: space.md },
  heading: { justifyContent: 'space-between', marginBottom: space.sm },
});
