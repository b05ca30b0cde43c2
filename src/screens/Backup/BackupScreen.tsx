import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Notice, Screen, SectionTitle } from '@/components';
import { LastBackupRow } from '@/components/backup/LastBackupRow';
import { SendZip } from '@/components/backup/SendZip';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { backupsOf, spaceUse } from '@/services/backup';
import { projectsOf } from '@/services/projects';
import { mayBeCleared } from '@/services/storage';
import { dayOf } from '@/utils/days';
import { RestoreCard } from './RestoreCard';
import { SpaceCard } from './SpaceCard';

export function BackupScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const projects = useStore(projectsOf(workspace).records, ({ items }) => items.size);
  // It is measured again after a restore.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const space = useLoaded(useCallback(() => spaceUse(workspace), [workspace, projects])).value;
  const isAtRisk = useLoaded(mayBeCleared).value;

  return (
    <Screen title={t('backup.title')}>
      <Notice
        tone={isAtRisk ? 'warning' : 'accent'}
        text={isAtRisk ? `${t('backup.onlyHere')} ${t('backup.mayBeCleared')}` : t('backup.onlyHere')}
      />
      <Card>
        <LastBackupRow label={t('backup.everything')} />
        <AppText variant="small" color="textSoft">
          {t('backup.holds')}
        </AppText>
        <SendZip
          name={t('backup.fileName', { day: dayOf(new Date()) })}
          videoLabel={t('backup.withVideos')}
          videoBytes={space?.parts.videos}
          send={backupsOf(workspace).sendBackup}
        />
      </Card>
      <RestoreCard />
      {space && (
        <>
          <SectionTitle>{t('backup.space.title')}</SectionTitle>
          <SpaceCard space={space} />
        </>
      )}
    </Screen>
  );
}
