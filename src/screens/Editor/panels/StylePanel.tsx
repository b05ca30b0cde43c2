import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Tappable } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { ColourSection } from './ColourSection';
import { ScopeSwitch, Strip } from './controls';
import { AnimationSection, FontSection, PresetSection, SmartSection } from './pickerSections';
import { SavedSection } from './SavedSection';
import { SizeSection } from './SizeSection';

const SECTIONS = {
  presets: PresetSection,
  smart: SmartSection,
  animation: AnimationSection,
  fonts: FontSection,
  size: SizeSection,
  colours: ColourSection,
  saved: SavedSection,
};
type SectionName = keyof typeof SECTIONS;

export function StylePanel() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<SectionName>('presets');
  const Section = SECTIONS[open];
  return (
    <>
      <Strip gap={0} label={t('editor.style.sections')}>
        {(Object.keys(SECTIONS) as SectionName[]).map((name) => (
          <Tappable
            key={name}
            role="radio"
            aria-checked={name === open}
            label={t(`editor.style.${name}`)}
            onPress={() => setOpen(name)}
            style={[styles.tab, name === open && styles.openTab]}
          >
            <AppText variant="smallStrong" color={name === open ? 'text' : 'textMuted'}>
              {t(`editor.style.${name}`)}
            </AppText>
          </Tappable>
        ))}
      </Strip>
      <Section />
      <ScopeSwitch />
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  openTab: { borderColor: colors.accent },
});
