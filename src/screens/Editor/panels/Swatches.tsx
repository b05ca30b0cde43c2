import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { Button, Chip, Dialog, Field, Tappable } from '@/components';
import { colors, sizes } from '@/constants/theme';
import { Strip } from './controls';

/** Colours for captions, not for the interface. */
const PALETTE = {
  white: '#ffffff',
  black: '#0a0a0f',
  yellow: '#ffe11a',
  orange: '#ff8a00',
  red: '#e5153b',
  pink: '#ff4fa3',
  purple: '#7c3aed',
  blue: '#2e90ff',
  teal: '#14e0c8',
  green: '#3dff6e',
} as const;

function CustomColourModal({
  initial,
  onChoose,
  onClose,
}: {
  initial: string;
  onChoose: (color: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const color = tinycolor(text);
  const choose = () => {
    if (!color.isValid()) return;
    onChoose(color.toHexString());
    onClose();
  };
  return (
    <Dialog
      title={t('editor.colours.custom')}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!color.isValid()} onPress={choose} />}
    >
      <Field
        label={t('editor.colours.code')}
        defaultValue={initial}
        onChangeText={setText}
        onSubmitEditing={choose}
        error={color.isValid() ? undefined : t('editor.colours.badCode')}
        trailing={<View style={[styles.dot, { backgroundColor: color.toHexString() }]} />}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}

interface SwatchesProps {
  value: string | null;
  /** Offers "None". */
  optional: boolean;
  onChange: (color: string | null) => void;
}

const Swatch = memo(function Swatch({
  name,
  chosen,
  onChange,
}: Pick<SwatchesProps, 'onChange'> & { name: keyof typeof PALETTE; chosen: boolean }) {
  const { t } = useTranslation();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={t(`editor.colours.names.${name}`)}
      onPress={() => onChange(PALETTE[name])}
      style={[styles.swatch, chosen && styles.chosen]}
    >
      <View style={[styles.dot, { backgroundColor: PALETTE[name] }]} />
    </Tappable>
  );
});

export function Swatches({ value, optional, onChange }: SwatchesProps) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const opaque = value && tinycolor(value).toHexString();
  const custom = opaque !== null && !Object.values<string>(PALETTE).includes(opaque);
  return (
    <>
      <Strip label={t('editor.style.colours')}>
        {optional && (
          <Chip label={t('editor.style.none')} selected={value === null} onPress={() => onChange(null)} />
        )}
        {(Object.keys(PALETTE) as (keyof typeof PALETTE)[]).map((name) => (
          <Swatch key={name} name={name} chosen={PALETTE[name] === opaque} onChange={onChange} />
        ))}
        <Chip
          icon="color-fill"
          label={custom ? opaque : t('editor.colours.custom')}
          selected={custom}
          onPress={() => setTyping(true)}
        />
      </Strip>
      {typing && (
        <CustomColourModal
          initial={opaque ?? PALETTE.white}
          onChoose={onChange}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderColor: colors.accentBright },
  dot: { width: 32, height: 32, borderRadius: 16, borderWidth: 1, borderColor: colors.textMuted },
});
