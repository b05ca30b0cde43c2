import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, sizes } from '@/constants/theme';
import { clamp } from '@/utils/numbers';
import { createStore } from '@/utils/store';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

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

function settle({ value, min, max, step = 1, onChange }: SliderProps, wanted: number) {
  const next = clamp(Math.round(wanted / step) * step, min, max);
  if (next !== value) onChange(next);
}

/** Dragged for large changes. Its two buttons make exact ones, and serve keyboards and screen readers. */
export function Slider(props: SliderProps) {
  const { label, value, min, max, step = 1, unit = '' } = props;
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [latest] = useState(() => createStore(props));
  useLayoutEffect(() => latest.set(props));

  const gesture = useMemo(() => {
    const start = () => latest.get().onStart?.();
    const move = ({ x }: { x: number }) => settle(latest.get(), min + (x / width) * (max - min));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onStart(start)
      .onUpdate(move);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(4).onStart(start).onEnd(move);
    return Gesture.Race(drag, tap);
  }, [latest, width, min, max]);

  const nudge = (direction: number) => () => {
    props.onStart?.();
    settle(props, value + direction * step);
  };
  const filled = clamp((value - min) / (max - min), 0, 1) * width;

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
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          aria-hidden
          testID="slider"
          style={styles.track}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <View style={styles.rail}>
            <View style={[styles.fill, { width: filled }]} />
          </View>
          <View style={[styles.thumb, { left: filled - 11 }]} />
        </View>
      </GestureDetector>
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

const styles = StyleSheet.create({
  words: { width: 84 },
  track: { flex: 1, height: sizes.touch, marginHorizontal: 8, justifyContent: 'center' },
  rail: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.cardBorder },
  fill: { height: 6, backgroundColor: colors.accent },
  thumb: { position: 'absolute', width: 22, height: 22, borderRadius: 11, backgroundColor: colors.text },
});
