import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { failedWith } from '@/api/backend/errors';
import { ListRow } from '@/components';
import { colors } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { Section } from './Section';

/** Deletes the account, or only this device's data where the server no longer knows the device. */
export function DeleteSection() {
  const { t } = useTranslation();
  const { account, sessionExpired, deleteAccount, eraseDevice } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  async function askThen(what: 'delete' | 'erase', action: () => Promise<void>) {
    const sure = await confirm({
      title: t(`account.${what}.title`),
      text: t(`account.${what}.text`, { email: account?.email }),
      points: [...(what === 'delete' ? [t('account.delete.server')] : []), t('account.delete.device')],
      confirmLabel: t(`account.${what}.confirm`),
      destructive: true,
    });
    if (!sure) return;
    await action();
    toast.success(t(`account.${what}.done`));
  }

  const { run, busy } = useAction(async () => {
    if (sessionExpired) return askThen('erase', eraseDevice);
    await askThen('delete', deleteAccount).catch((error: unknown) => {
      if (!failedWith(error, 'invalid_session')) throw error;
      return askThen('erase', eraseDevice);
    });
  });

  return (
    <Section>
      <ListRow
        icon="trash"
        tone="danger"
        label={t(sessionExpired ? 'account.erase.action' : 'account.delete.action')}
        description={t('account.delete.summary')}
        onPress={run}
        trailing={busy ? <ActivityIndicator color={colors.dangerText} aria-hidden /> : undefined}
      />
    </Section>
  );
}
