import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { settingsOf } from '@/services/settings';
import { useConfirm } from './useConfirm';

/** Asks for consent to send audio to Google, unless it stands. Gives whether it does. */
export function useEnsureConsent(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const settings = settingsOf(useWorkspace());
  return async () => {
    if (settings.get().consentAt) return true;
    const agreed = await confirm({
      sheet: true,
      title: t('home.consent.title'),
      points: (['direct', 'training', 'kept', 'age'] as const).map((point) => t(`home.consent.${point}`)),
      confirmLabel: t('home.consent.agree'),
      cancelLabel: t('home.consent.decline'),
    });
    if (agreed) await settings.update((value) => ({ ...value, consentAt: new Date().toISOString() }));
    return agreed;
  };
}
