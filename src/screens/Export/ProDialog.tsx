import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Dialog } from '@/components';

export function ProDialog({ onSwitch, onClose }: { onSwitch: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closing = (then: () => void) => () => {
    onClose();
    then();
  };
  return (
    <Dialog title={t('exports.pro.title')} onClose={onClose}>
      <AppText color="textSoft">{t('exports.pro.text')}</AppText>
      <Button
        variant="pro"
        icon="star"
        label={t('exports.pro.upgrade')}
        onPress={closing(() => navigation.navigate('Paywall', { reason: 'exports.pro.title' }))}
      />
      <Button variant="secondary" label={t('exports.pro.switch')} onPress={closing(onSwitch)} />
    </Dialog>
  );
}
