import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components';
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
      <Strip label={t('editor.style.sections')}>
        {(Object.keys(SECTIONS) as SectionName[]).map((name) => (
          <Chip
            key={name}
            label={t(`editor.style.${name}`)}
            selected={name === open}
            onPress={() => setOpen(name)}
          />
        ))}
      </Strip>
      <Section />
      <ScopeSwitch />
    </>
  );
}
