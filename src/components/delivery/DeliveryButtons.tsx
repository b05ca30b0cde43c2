import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canShare } from '@/services/sharing';
import { Button } from '../controls/Button';
import { Row } from '../layout/Row';

export function DeliveryButtons(props: { onSave: () => void; onShare: () => void; busy: boolean }) {
  const { t } = useTranslation();
  const shared = { disabled: props.busy, style: styles.button };
  return (
    <Row>
      <Button {...shared} icon="download-outline" label={t('common.save')} onPress={props.onSave} />
      {canShare && (
        <Button
          {...shared}
          variant="secondary"
          icon="share-social"
          label={t('common.share')}
          onPress={props.onShare}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch' } });
