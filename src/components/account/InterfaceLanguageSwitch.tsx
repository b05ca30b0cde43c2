import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import type { InterfaceLanguage } from '@/i18n/i18n';
import { setInterfaceLanguage } from '@/services/settings';
import type { Choice } from '../controls/Chip';
import { Segmented } from '../controls/Segmented';

/** Each language goes by its own name, so that its readers find it from the other. */
const LANGUAGES: Choice<InterfaceLanguage>[] = [
  { value: 'en', label: 'English' },
  { value: 'si', label: 'සිංහල' },
];

export function InterfaceLanguageSwitch() {
  const { t, i18n } = useTranslation();
  const { run } = useAction(setInterfaceLanguage);
  return (
    <Segmented
      label={t('account.settings.interfaceLanguage')}
      options={LANGUAGES}
      value={i18n.language as InterfaceLanguage}
      onChange={run}
    />
  );
}
