import Track from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, sizes } from '@/constants/theme';
import { clamp } from '@/utils/numbers';
import { AppText } from '../display/AppText';
import { IconButton } from './IconButton';
import { Row } from '../layout/Row';

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  /** A drag or a press begins. */
  onStart?: () => void;
  onChange: (value: number) => void;
}

/** Dragged for large changes. Its two buttons make exact ones, and serve keyboards and screen readers. */
export function Slider({ label, value, min, max, step = 1, unit = '', onStart, onChange }: SliderProps) {
  const { t } = useTranslation();

  function settle(wanted: number) {
    const next = clamp(Math.round(wanted / step) * step, min, max);
    if (next !== value) onChange(next);
  }
  const nudge = (direction: number) => () => {
    onStart?.();
    settle(value + direction * step);
  };

  return (
    <Row gap={0}>
      <View accessible aria-live="polite" style={styles.words}>
        <AppText variant="caption" color="textSoft" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <AppText variant="smallStrong">{`${value}${unit}`}</AppText>
      </View>
      <IconButton
        repeats
        icon="remove"
        color="textSoft"
        label={t('common.decrease', { name: label })}
        onPress={nudge(-1)}
      />
      <View aria-hidden testID="slider" style={[styles.track, UNSCROLLED]}>
        <Track
          tapToSeek
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onSlidingStart={onStart}
          onValueChange={settle}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.cardBorder}
          thumbTintColor={colors.text}
          style={styles.fill}
        />
      </View>
      <IconButton
        repeats
        icon="add"
        color="textSoft"
        label={t('common.increase', { name: label })}
        onPress={nudge(1)}
      />
    </Row>
  );
}

/** In a browser, a finger that scrolled the page from the track would also move it. */
const UNSCROLLED = Platform.OS === 'web' && ({ touchAction: 'none' } as ViewStyle);

const styles = StyleSheet.create({
  words: { width: 84 },
  track: { flex: 1, height: sizes.touch },
  fill: { flex: 1 },
});
