import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import tinycolor from 'tinycolor2';
import { radii, space } from '@/constants/theme';
import { Button } from './Button';
import { Field } from './Field';
import { Row } from '../layout/Row';

const CODE = /^#?[0-9a-f]{6}$/i;

interface ColourMixerProps {
  value: string;
  /** Told of each colour as it is mixed. */
  onChange?: (hex: string) => void;
  onDone: (hex: string) => void;
}

/** A colour picker with a field for its code. It fills the height that it is given. */
export function ColourMixer({ value, onChange, onDone }: ColourMixerProps) {
  const { t } = useTranslation();
  const [color, setColor] = useState(value);
  /** The picker is told only of typed colours: a late echo of its own would pull it from under the finger. */
  const [typedColor, setTypedColor] = useState(value);
  const [text, setText] = useState(value);
  const [height, setHeight] = useState(0);
  const valid = tinycolor(text).isValid();

  function take(code: string) {
    const hex = tinycolor(code).toHexString();
    setColor(hex);
    onChange?.(hex);
    return hex;
  }
  function type(typed: string) {
    setText(typed);
    if (CODE.test(typed.trim())) setTypedColor(take(typed));
  }
  function finish() {
    if (!valid) return;
    onDone(tinycolor.equals(text, color) ? color : take(text));
  }

  return (
    <View style={styles.mixer}>
      <Row style={styles.head}>
        <Field
          compact
          hideLabel
          label={t('editor.colours.code')}
          value={text}
          onChangeText={type}
          onSubmitEditing={finish}
          error={valid ? undefined : t('editor.colours.badCode')}
          trailing={<View style={[styles.dot, { backgroundColor: color }]} />}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          containerStyle={styles.fill}
        />
        <Button compact variant="secondary" label={t('common.done')} disabled={!valid} onPress={finish} />
      </Row>
      <View
        testID="colour-picker"
        style={styles.room}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {height > 0 && (
          <ColorPicker
            value={typedColor}
            boundedThumb
            thumbSize={26}
            sliderThickness={44}
            enableColorAnnouncements={false}
            onChangeJS={({ hex }) => setText(take(hex))}
            style={styles.picker}
          >
            <Panel1
              accessibilityLabel={t('editor.colours.shade')}
              style={[styles.fill, styles.rounded, { height }]}
            />
            <HueSlider
              vertical
              accessibilityLabel={t('editor.colours.hue')}
              style={[styles.rounded, { height }]}
            />
          </ColorPicker>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mixer: { flex: 1, gap: space.sm, padding: space.md },
  head: { alignItems: 'flex-start' },
  dot: { width: 28, height: 28, borderRadius: 14 },
  room: { flex: 1, maxHeight: 280 },
  picker: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', gap: space.sm },
  rounded: { borderRadius: radii.control },
});
