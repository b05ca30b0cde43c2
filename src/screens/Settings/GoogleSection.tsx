import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useEnsureConsent } from '@/hooks/useEnsureConsent';
import { useHasKey } from '@/hooks/useHasKey';
import { useStore } from '@/hooks/useStore';
import { formatDate } from '@/i18n/dates';
import { settingsOf } from '@/services/settings/settings';
import { Section } from './Section';

export function GoogleSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = settingsOf(useWorkspace());
  const { consentAt } = useStore(settings);
  const hasKey = useHasKey();
  const confirm = useConfirm();

  const agree = useAction(useEnsureConsent());
  const revoke = useAction(async () => {
    const question = { title: t('account.consent.revokeTitle'), text: t('account.consent.revokeText') };
    if (await confirm({ ...question, confirmLabel: t('account.consent.revoke'), destructive: true })) {
      await settings.update((was) => ({ ...was, consentAt: null }));
    }
  });

  return (
    <Section title={t('account.settings.google')}>
      <ListRow
        icon="key"
        tone="ai"
        label={t('account.settings.key')}
        description={t(hasKey ? 'account.settings.keySaved' : 'account.settings.keyMissing')}
        onPress={() => navigation.navigate('KeySetup')}
      />
      <ListRow
        icon="shield-checkmark"
        tone="ai"
        label={t('account.consent.title')}
        description={
          consentAt
            ? t('account.consent.given', { date: formatDate(consentAt) })
            : t('account.consent.notGiven')
        }
        onPress={consentAt ? revoke.run : agree.run}
      />
    </Section>
  );
}
