import { type ComponentProps, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ANIMATION_IDS } from '@/captions/animations';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { FontPickers } from '@/components/captions/FontPickers';
import { StylePicker } from '@/components/captions/StylePicker';
import { useEditor } from '../../editor';
import { useStyling } from './useStyling';

/** Previews are in the project's language, whatever the interface's. */
const SAMPLES = { si: 'අද හරිම ලස්සනයි', en: 'What a view', mixed: 'අලුත් phone එක' };

export function ProjectPicker(props: Omit<ComponentProps<typeof StylePicker>, 'sample'>) {
  return <StylePicker {...props} sample={SAMPLES[useEditor().project.languageMode]} />;
}

function Presets({ smart }: { smart: boolean }) {
  const { t } = useTranslation();
  const { style, isPro, adopt } = useStyling();
  const options = useMemo(
    () =>
      STYLE_PRESETS.filter((preset) => (preset.smart !== null) === smart).map((preset) => ({
        id: preset.id,
        label: t(`styles.presets.${preset.id}`),
        style: preset,
        locked: smart && !isPro,
      })),
    [smart, isPro, t],
  );
  return (
    <ProjectPicker
      options={options}
      selectedId={style.id}
      onSelect={(option) => adopt(option.label, option.style)}
    />
  );
}

export const PresetSection = () => <Presets smart={false} />;
export const SmartSection = () => <Presets smart />;

const STILL = 'none';

export function AnimationSection() {
  const { t } = useTranslation();
  const { style, isPro, animate } = useStyling();
  const options = useMemo(
    () => [
      { id: STILL, label: t('editor.style.none'), style: { ...style, animation: null }, locked: false },
      ...ANIMATION_IDS.map((id) => ({
        id,
        label: t(`styles.animations.${id}`),
        style: { ...style, animation: id },
        locked: !isPro,
      })),
    ],
    [style, isPro, t],
  );
  return (
    <ProjectPicker
      options={options}
      selectedId={style.animation ?? STILL}
      onSelect={(option) => animate(option.label, option.style.animation)}
    />
  );
}

export function FontSection() {
  const { style, patch } = useStyling();
  return <FontPickers style={style} onChange={patch} />;
}
