import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FontScript } from '@/captions/styles/fonts';
import { FONT_SAMPLES } from '@/captions/styles/samples';
import type { CaptionStyle } from '@/captions/styles/schema';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { fontsOf } from '@/services/fonts';
import { AppText } from '../display/AppText';
import { AddFontButton } from './AddFontButton';
import { StylePicker } from './StylePicker';

interface FontPickersProps {
  style: CaptionStyle;
  onChange: (change: Partial<CaptionStyle>) => void;
}

const FIELDS = { sinhala: 'sinhalaFontId', latin: 'englishFontId' } as const;

function FontGrid({ script, style, onChange }: FontPickersProps & { script: FontScript }) {
  const { t } = useTranslation();
  const { fonts } = useStore(fontsOf(useWorkspace()));
  const field = FIELDS[script];
  const options = useMemo(() => {
    const still = { ...style, highlight: null, smart: null, animation: null };
    return fonts
      .filter((font) => font.script === script)
      .map(({ id, name }) => ({ id, label: name, style: { ...still, [field]: id } }));
  }, [fonts, script, style, field]);
  const title = t(`fonts.scripts.${script}`);
  return (
    <>
      <AppText variant="smallStrong" color="textSoft">
        {title}
      </AppText>
      <StylePicker
        label={title}
        options={options}
        selectedId={style[field]}
        sample={FONT_SAMPLES[script].short}
        onSelect={({ id }) => onChange({ [field]: id })}
      />
    </>
  );
}

/** A style's two fonts, each previewed in that style. A font that is added here is chosen at once. */
export function FontPickers(props: FontPickersProps) {
  return (
    <View style={styles.pickers}>
      <FontGrid script="sinhala" {...props} />
      <AddFontButton
        compact
        script="sinhala"
        variant="secondary"
        onAdded={(sinhalaFontId) => props.onChange({ sinhalaFontId })}
      />
      <FontGrid script="latin" {...props} />
      <AddFontButton
        compact
        variant="secondary"
        onAdded={(englishFontId) => props.onChange({ englishFontId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pickers: { gap: space.sm } });
