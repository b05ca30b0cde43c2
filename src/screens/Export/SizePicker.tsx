import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/components';
import { colors, radii, space } from '@/constants/theme';
import type { PresetId } from '@/services/exports';
import { formatBytes } from '@/utils/format';

interface SizePickerProps {
  /** A batch's videos differ in shape, so it gives no width and height. */
  presets: { id: PresetId; bytes: number; width?: number; height?: number }[];
  value: PresetId;
  onChange: (id: PresetId) => void;
  disabled?: boolean;
}

export function SizePicker({ presets, value, onChange, disabled }: SizePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('exports.sizes.label')} style={styles.row}>
      {presets.map(({ id, bytes, width, height }) => {
        const name = t(`exports.sizes.${id}`);
        const details = [
          ...(width ? [`${width} × ${height}`] : []),
          ...(bytes ? [t('exports.sizes.about', { size: formatBytes(bytes) })] : []),
        ];
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === value}
            label={[name, ...details].join(', ')}
            disabled={disabled}
            onPress={() => onChange(id)}
            style={[styles.option, id === value && styles.selected]}
          >
            <AppText variant="smallStrong" center maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
            {details.map((detail) => (
              <AppText key={detail} variant="caption" color="textSoft" center maxFontSizeMultiplier={1.2}>
                {detail}
              </AppText>
            ))}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  option: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
});
