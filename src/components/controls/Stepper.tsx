import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../display/AppText';
import { IconButton } from './IconButton';
import { Row } from '../layout/Row';

interface StepperProps {
  label: string;
  /** The value as it is shown. */
  text: string;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({ label, text, onStep }: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <AppText variant="smallStrong" color="textSoft" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        filled
        repeats
        icon="remove"
        label={t('common.decrease', { name: label })}
        onPress={() => onStep(-1)}
      />
      <AppText variant="smallStrong" center aria-live="polite" style={styles.value}>
        {text}
      </AppText>
      <IconButton
        filled
        repeats
        icon="add"
        label={t('common.increase', { name: label })}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: 72, fontVariant: ['tabular-nums'] },
});
