import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { LastBackupRow } from '@/components/backup/LastBackupRow';
import { InterfaceLanguageSwitch } from '@/components/account/InterfaceLanguageSwitch';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { formatBytes } from '@/utils/format';
import { logFailure } from '@/utils/log';
import { Section } from './Section';

export function DeviceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBackup = () => navigation.navigate('Backup');
  const { files } = useWorkspace();
  const [bytes, setBytes] = useState<[used: number, free: number]>();
  useFocusEffect(
    useCallback(() => {
      Promise.all([files.usedBytes(), files.freeBytes()]).then(setBytes, (error) =>
        logFailure('measure storage', error),
      );
    }, [files]),
  );

  return (
    <Section title={t('account.settings.device')}>
      <ListRow icon="language" label={t('account.settings.interfaceLanguage')} />
      <InterfaceLanguageSwitch />
      <LastBackupRow label={t('backup.title')} onPress={openBackup} />
      <ListRow
        icon="server"
        onPress={openBackup}
        label={t('account.settings.storage')}
        description={
          bytes &&
          (Number.isFinite(bytes[1])
            ? t('account.settings.storageText', { used: formatBytes(bytes[0]), free: formatBytes(bytes[1]) })
            : formatBytes(bytes[0]))
        }
      />
    </Section>
  );
}
