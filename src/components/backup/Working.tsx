import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/theme';
import type { Task } from '@/hooks/useTask';
import { AppText } from '../display/AppText';
import { Button } from '../controls/Button';
import { ProgressBar } from '../display/ProgressBar';
import { Row } from '../layout/Row';

export function Working({ label, task }: { label: string; task: Task }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <View style={styles.meter}>
        <AppText variant="caption" color="textSoft">
          {label}
        </AppText>
        <ProgressBar share={task.status?.share ?? 0} label={label} />
      </View>
      <Button compact variant="plain" label={t('common.cancel')} onPress={task.cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.control }, meter: { flex: 1, gap: space.xs } });
