import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { useEditor } from '../../editor';
import { STYLE_SECTIONS, type StyleSection } from '../../tools';
import { Strip } from '../controls';
import { ColourSection } from './ColourSection';
import { EmphasisSection } from './EmphasisSection';
import { AnimationSection, FontSection, PresetSection, SmartSection } from './pickerSections';
import { SavedSection } from './SavedSection';
import { SizeSection } from './SizeSection';

const SECTIONS: Record<StyleSection, ComponentType> = {
  presets: PresetSection,
  smart: SmartSection,
  saved: SavedSection,
  animation: AnimationSection,
  colours: ColourSection,
  size: SizeSection,
  fonts: FontSection,
  emphasis: EmphasisSection,
};

export function StyleTabs() {
  const { t } = useTranslation();
  const { styleSection, trial } = useEditor();
  const wide = useWide();
  const open = useStore(styleSection);
  function show(name: StyleSection) {
    // The other sections change the project's own style, so that is the one to see.
    if (name !== 'smart' && name !== 'animation') trial.set(null);
    styleSection.set(name);
  }
  return (
    <View style={styles.tabs}>
      <Strip
        gap={0}
        label={t('editor.style.sections')}
        showShare={STYLE_SECTIONS.indexOf(open) / (STYLE_SECTIONS.length - 1)}
      >
        {STYLE_SECTIONS.map((name) => (
          <Tappable
            key={name}
            role="radio"
            aria-checked={name === open}
            label={t(`editor.style.${name}`)}
            onPress={() => show(name)}
            style={[styles.tab, wide && styles.quarter, name === open && styles.openTab]}
          >
            <AppText
              variant="smallStrong"
              color={name === open ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {t(`editor.style.${name}`)}
            </AppText>
          </Tappable>
        ))}
      </Strip>
    </View>
  );
}

export function StylePanel() {
  const Section = SECTIONS[useStore(useEditor().styleSection)];
  return <Section />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.md, borderBottomWidth: 1, borderColor: colors.cardBorder },
  tab: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  quarter: { width: '25%', paddingHorizontal: 0 },
  openTab: { borderColor: colors.accent },
});
