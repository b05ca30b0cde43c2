import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen } from '@/components';
import { SessionBanner } from '@/components/account/SessionBanner';
import { useAccount } from '@/contexts/AccountContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { usePlan } from '@/hooks/usePlan';
import { formatDate } from '@/i18n/dates';
import { exportsOf, isUnderWay } from '@/services/exports';
import { CaptionsSection } from './CaptionsSection';
import { DeleteSection } from './DeleteSection';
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
  const { account, signOut } = useAccount();
  const workspace = useWorkspace();
  const planSummary = usePlanSummary();
  const confirm = useConfirm();

  const leave = useAction(async () => {
    const n = [...exportsOf(workspace).burns.get().items.values()].filter(isUnderWay).length;
    const text = [t('account.signOut.text'), ...(n ? [t('exports.signOut', { n })] : [])].join(' ');
    const question = { title: t('account.signOut.title'), text };
    if (await confirm({ ...question, confirmLabel: t('account.signOut.action') })) await signOut();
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
          icon="pulse"
          label={t('deviceCheck.title')}
          description={t('deviceCheck.summary')}
          onPress={() => navigation.navigate('DeviceCheck')}
        />
      </Section>
      <Section>
        <ListRow
          icon="log-out"
          tone="neutral"
          label={t('account.signOut.action')}
          description={t('account.signOut.summary')}
          onPress={leave.run}
        />
      </Section>
      <DeleteSection />
    </Screen>
  );
}
