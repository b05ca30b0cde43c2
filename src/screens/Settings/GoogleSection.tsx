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
import { aiKeyOf, settingsOf } from '@/services/settings';
import { Section } from './Section';

export function GoogleSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const settings = settingsOf(workspace);
  const { consentAt } = useStore(settings);
  const hasKey = useHasKey();
  const keyPlace = useStore(aiKeyOf(workspace).endsWithTab) ? 'keyForTab' : 'keySaved';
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
        description={t(`account.settings.${hasKey ? keyPlace : 'keyMissing'}`)}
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
