import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Badge,
  Button,
  EmptyState,
  Field,
  IconButton,
  NoKeyBanner,
  Pending,
  Screen,
  screenContent,
  Tappable,
} from '@/components';
import { RestoreStatus } from '@/components/backup/RestoreStatus';
import { SessionBanner } from '@/components/account/SessionBanner';
import { sizes, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { usePlan } from '@/hooks/usePlan';
import { useRestore } from '@/hooks/useRestore';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { createSampleProject, projectsOf } from '@/services/projects';
import type { Project } from '@/types/project';
import { BackupReminder } from './BackupReminder';
import { DamagedNotice } from './DamagedNotice';
import { NewProjectCard } from './NewProjectCard';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';
import { useNewProject } from './useNewProject';

/** Fewer projects than this fit on a screen, and need no search box. */
const SEARCH_FROM = 7;

/** Below this width, the plan's whole label would cut the Sinhala title short. */
const ROOMY_HEADER = 380;

function PlanBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, limits, transcriptionsToday } = usePlan();
  const left = Math.max(0, limits.transcriptionsPerDay - transcriptionsToday);
  const label = isPro ? t('common.pro') : t('home.freeLeft', { n: left });
  const isNarrow = useWindowDimensions().width < ROOMY_HEADER;
  const shown = isNarrow && !isPro ? t('home.freeLeftShort', { n: left }) : label;
  return (
    <Tappable
      label={t('home.plan', { plan: label })}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.plan}
    >
      <Badge tone={isPro ? 'pro' : 'accent'} icon={isPro ? 'star' : undefined} label={shown} />
    </Tappable>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const columns = useWide() ? 2 : 1;
  const { records } = projectsOf(workspace);
  const { loaded, items } = useStore(records);
  const restore = useRestore();
  const { candidates, setCandidates, pick } = useNewProject(restore.run);
  const [menuFor, setMenuFor] = useState<Project>();
  const [typed, setTyped] = useState('');
  const searchable = items.size >= SEARCH_FROM;
  const query = searchable ? typed.trim().toLowerCase() : '';

  const shown = useMemo(
    () =>
      [...items.values()]
        .filter(({ name }) => name.toLowerCase().includes(query))
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [items, query],
  );

  const open = useCallback(
    ({ id }: Project, isQueued: boolean) =>
      isQueued
        ? navigation.navigate('Tabs', { screen: 'Queue' })
        : navigation.navigate('Transcript', { projectId: id }),
    [navigation],
  );

  const trySample = useAction(async () => {
    const { id } = await createSampleProject(workspace, t('home.sampleName'));
    navigation.navigate('Editor', { projectId: id });
  });

  const header = (
    <View style={styles.header}>
      <NewProjectCard busy={pick.busy} onPress={() => pick.run()} />
      <Button
        compact
        variant="plain"
        icon="musical-notes"
        label={t('home.new.fromSound')}
        onPress={() => pick.run(true)}
      />
      <SessionBanner />
      <NoKeyBanner />
      <DamagedNotice />
      <RestoreStatus restore={restore} />

      {searchable && (
        <Field
          compact
          hideLabel
          icon="search"
          label={t('home.search')}
          placeholder={t('home.search')}
          defaultValue={typed}
          onChangeText={setTyped}
        />
      )}
    </View>
  );

  const empty = !loaded ? (
    <Pending />
  ) : query ? (
    <EmptyState icon="search" title={t('home.noMatch')} />
  ) : (
    <EmptyState icon="videocam" title={t('home.empty.title')} text={t('home.empty.text')}>
      <Button
        compact
        variant="secondary"
        icon="play"
        label={t('home.empty.sample')}
        busy={trySample.busy}
        onPress={trySample.run}
      />
    </EmptyState>
  );

  const footer = (
    <View style={styles.footer}>
      <BackupReminder />
      <Button
        compact
        variant="plain"
        icon="folder-open"
        label={t('backup.open')}
        onPress={() => restore.run()}
      />
    </View>
  );

  const actions = (
    <>
      <PlanBadge />
      {items.size > 1 && (
        <IconButton
          icon="albums-outline"
          label={t('home.exportSeveral')}
          onPress={() => navigation.navigate('ExportBatch')}
        />
      )}
    </>
  );

  return (
    <Screen layout="fill" title={t('home.title')} actions={actions}>
      <FlatList
        key={columns}
        numColumns={columns}
        data={shown}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ProjectCard project={item} onOpen={open} onMenu={setMenuFor} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {candidates.length > 0 && (
        <NewProjectSheet candidates={candidates} onChange={setCandidates} onPickAgain={() => pick.run()} />
      )}
      {menuFor && <ProjectMenu project={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Screen>
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  list: { ...screenContent, gap: 0, paddingHorizontal: space.gutter - HALF_GAP },
  header: { gap: space.lg, paddingHorizontal: HALF_GAP, paddingBottom: space.md },
  footer: { gap: space.sm, padding: HALF_GAP },
  cell: { padding: HALF_GAP },
  plan: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
