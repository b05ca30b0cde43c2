import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useEarlierCaptions } from '@/hooks/useEarlierCaptions';
import type { Review } from './review';

/** Leads to the project's earlier captions, once there are any. */
export function EarlierRow({ review: { session, open } }: { review: Review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useEarlierCaptions(session).value?.length) return null;
  const show = () => {
    open(null);
    navigation.navigate('Earlier', { projectId: session.id });
  };
  return <ListRow icon="time" label={t('earlier.title')} onPress={show} />;
}
