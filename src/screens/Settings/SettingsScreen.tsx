import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, Screen } from '@/components';
import { SessionBanner } from '@/components/SessionBanner';
import { colors } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { usePlan } from '@/hooks/usePlan';
import { useToast } from '@/hooks/useToast';
import { formatDate } from '@/i18n/dates';
import { CaptionsSection } from './CaptionsSection';
import { DeviceSection } from './DeviceSection';
import { GoogleSection } from './GoogleSection';
import { Section } from './Section';

function usePlanSummary(): string {
  const { t } = useTranslation();
  const { plan, expiresAt, limits, transcriptionsToday } = usePlan();
  const date = expiresAt && formatDate(expiresAt);
  if (plan !== 'none') return t('account.settings.proUntil', { plan: t(`account.plans.${plan}`), date });
  const left = Math.max(0, limits.transcriptionsPerDay - transcriptionsToday);
  const free = t('account.settings.freeLeft', { left, limit: limits.transcriptionsPerDay });
  return date ? `${free}\n${t('account.settings.proEnded', { date })}` : free;
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, signOut, deleteAccount } = useAccount();
  const planSummary = usePlanSummary();
  const confirm = useConfirm();
  const toast = useToast();

  const leave = useAction(async () => {
    const question = { title: t('account.signOut.title'), text: t('account.signOut.text') };
    if (await confirm({ ...question, confirmLabel: t('account.signOut.action') })) await signOut();
  });

  const erase = useAction(async () => {
    const sure = await confirm({
      title: t('account.delete.title'),
      text: t('account.delete.text', { email: account?.email }),
      points: [t('account.delete.server'), t('account.delete.device')],
      confirmLabel: t('account.delete.confirm'),
      destructive: true,
    });
    if (!sure) return;
    await deleteAccount();
    toast.success(t('account.delete.done'));
  });

  return (
    <Screen title={t('common.tabs.settings')}>
      <SessionBanner />
      <Section>
        <ListRow icon="person" label={t('account.settings.account')} description={account?.email} />
        <ListRow
          icon="star"
          tone="pro"
          label={t('account.settings.subscription')}
          description={planSummary}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Section>
      <GoogleSection />
      <CaptionsSection />
      <DeviceSection />
      <Section>
        <ListRow
          icon="log-out"
          tone="neutral"
          label={t('account.signOut.action')}
          description={t('account.signOut.summary')}
          onPress={leave.run}
        />
      </Section>
      <Section>
        <ListRow
          icon="trash"
          tone="danger"
          label={t('account.delete.action')}
          description={t('account.delete.summary')}
          onPress={erase.run}
          trailing={erase.busy ? <ActivityIndicator color={colors.dangerText} aria-hidden /> : undefined}
        />
      </Section>
    </Screen>
  );
}
