import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { Chip, Icon, Tappable } from '@/components';
import { colors, sizes } from '@/constants/theme';
import { useProjectKit } from '@/hooks/useKits';
import { useEditor } from '../editor';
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

interface SwatchesProps {
  value: string | null;
  /** The name of having no colour, where that is a choice. */
  none?: string;
  onChange: (color: string | null, group?: string) => void;
}

const Swatch = memo(function Swatch({
  label,
  colour,
  chosen,
  onChange,
}: Pick<SwatchesProps, 'onChange'> & { label: string; colour: string; chosen: boolean }) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={label}
      onPress={() => onChange(colour)}
      style={[styles.swatch, chosen && styles.chosen]}
    >
      <View style={[styles.dot, { backgroundColor: colour }]} />
    </Tappable>
  );
});

export function Swatches({ value, none, onChange }: SwatchesProps) {
  const { t } = useTranslation();
  const { colourChoice, project } = useEditor();
  const kitColours = useProjectKit(project.id)?.colours;
  const offered = useMemo(() => {
    const own = (Object.keys(PALETTE) as (keyof typeof PALETTE)[]).map(
      (name): { colour: string; label: string } => ({
        colour: PALETTE[name],
        label: t(`editor.colours.names.${name}`),
      }),
    );
    const brand = (kitColours ?? []).map(
      (colour) =>
        own.find((each) => each.colour === colour) ?? { colour, label: t('kits.colour', { colour }) },
    );
    return [...new Set([...brand, ...own])];
  }, [kitColours, t]);
  const opaque = value && tinycolor(value).toHexString();
  const custom = opaque !== null && !offered.some(({ colour }) => colour === opaque);
  return (
    <Strip gap={2} label={t('editor.style.colours')}>
      {none && <Chip label={none} selected={value === null} onPress={() => onChange(null)} />}
      <Tappable
        role="radio"
        aria-checked={custom}
        label={t('editor.colours.custom')}
        onPress={() => colourChoice.set({ value: opaque ?? PALETTE.yellow, onChange })}
        style={[styles.swatch, custom && styles.chosen]}
      >
        <View style={[styles.dot, custom && { backgroundColor: opaque }]}>
          <Icon name="eyedrop" size={16} color={custom && tinycolor(opaque).isLight() ? 'ground' : 'text'} />
        </View>
      </Tappable>
      {offered.map((swatch) => (
        <Swatch key={swatch.colour} {...swatch} chosen={swatch.colour === opaque} onChange={onChange} />
      ))}
    </Strip>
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
  dot: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
