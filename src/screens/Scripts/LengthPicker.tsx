import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, Stepper } from '@/components';
import { space } from '@/constants/theme';
import { lengthLabel, SCRIPT_SECONDS } from '@/services/scripts';
import { clamp } from '@/utils/numbers';

const USUAL_SECONDS = [15, 30, 60, 120, 180, 300, 600];

/** The next round length: in fives up to a minute, then quarter minutes, then half minutes. */
function stepped(seconds: number, direction: -1 | 1): number {
  const beyond = seconds + direction;
  const step = beyond <= 60 ? 5 : beyond <= 180 ? 15 : 30;
  const rounded = (direction > 0 ? Math.ceil : Math.floor)(beyond / step) * step;
  return clamp(rounded, SCRIPT_SECONDS.least, SCRIPT_SECONDS.most);
}

export function LengthPicker({
  seconds,
  onChange,
}: {
  seconds: number;
  onChange: (seconds: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <ChipGroup
        label={t('scripts.brief.length')}
        options={USUAL_SECONDS.map((value) => ({ value, label: lengthLabel(value) }))}
        value={seconds}
        onChange={onChange}
      />
      <Stepper
        label={t('scripts.brief.exactLength')}
        text={lengthLabel(seconds)}
        onStep={(direction) => onChange(stepped(seconds, direction))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
