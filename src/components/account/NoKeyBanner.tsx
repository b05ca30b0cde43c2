import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasKey } from '@/hooks/useHasKey';
import { Notice } from '../display/Notice';

/** Shows only while there is no Google key. */
export function NoKeyBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useHasKey()) return null;
  const action = { label: t('common.noKey.action'), onPress: () => navigation.navigate('KeySetup') };
  return <Notice tone="ai" icon="key" text={t('common.noKey.text')} action={action} />;
}
