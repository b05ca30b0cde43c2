import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { Notice } from '../display/Notice';

/** Shows only once the server has ended this device's session. */
export function SessionBanner() {
  const { t } = useTranslation();
  const { sessionExpired, signIn } = useAccount();
  const { run } = useAction(signIn);
  if (!sessionExpired) return null;
  return (
    <Notice
      tone="warning"
      text={t('account.session.ended')}
      action={{ label: t('account.session.signIn'), onPress: run }}
    />
  );
}
