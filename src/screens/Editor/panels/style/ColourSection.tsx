import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaptionStyle } from '@/captions/styles/schema';
import { Chip, ChipGroup } from '@/components';
import { useEditor, useLook } from '../../editor';
import { LookSlider, Strip } from '../controls';
import { Swatches } from '../Swatches';
import { COLOUR_PARTS, opacityOf, type PartName, partsOf, withOpacity } from './colourParts';
import { useStyling } from './useStyling';

function ShadowOptions({ shadow }: { shadow: NonNullable<CaptionStyle['shadow']> }) {
  const { t } = useTranslation();
  const { patch } = useStyling();
  const change = (fields: Partial<typeof shadow>, group: string) =>
    patch({ shadow: { ...shadow, ...fields } }, group);
  return (
    <>
      <LookSlider
        label={t('branding.shadow.blur')}
        min={0}
        max={50}
        value={Math.round(shadow.blurEm * 100)}
        onChange={(hundredths, group) => change({ blurEm: hundredths / 100 }, group)}
      />
      <LookSlider
        label={t('branding.shadow.distance')}
        min={0}
        max={20}
        value={Math.round(shadow.yEm * 100)}
        // A shadow that falls to the side keeps its direction.
        onChange={(hundredths, group) =>
          change(
            { yEm: hundredths / 100, xEm: shadow.yEm ? (shadow.xEm / shadow.yEm) * (hundredths / 100) : 0 },
            group,
          )
        }
      />
      <LookSlider
        label={t('editor.colours.opacity')}
        unit="%"
        min={10}
        max={100}
        step={5}
        value={Math.round(opacityOf(shadow.color) * 100)}
        onChange={(percent, group) => change({ color: withOpacity(shadow.color, percent / 100) }, group)}
      />
    </>
  );
}

function PartOptions({ part }: { part: PartName }) {
  const { t } = useTranslation();
  const { style, patch } = useStyling();
  const { outline, background, highlight } = style;
  if (part === 'shadow' && style.shadow) return <ShadowOptions shadow={style.shadow} />;
  if (part === 'outline' && outline) {
    return (
      <LookSlider
        label={t('editor.colours.thickness')}
        min={1}
        max={20}
        value={Math.round(outline.widthEm * 100)}
        onChange={(hundredths, group) => patch({ outline: { ...outline, widthEm: hundredths / 100 } }, group)}
      />
    );
  }
  if (part === 'background' && background) {
    return (
      <>
        <LookSlider
          label={t('editor.colours.opacity')}
          unit="%"
          min={10}
          max={100}
          step={5}
          value={Math.round(opacityOf(background) * 100)}
          onChange={(percent, group) => patch({ background: withOpacity(background, percent / 100) }, group)}
        />
        <ChipGroup
          label={t('editor.colours.shape')}
          options={(['lines', 'block'] as const).map((value) => ({
            value,
            label: t(`editor.colours.shapes.${value}`),
          }))}
          value={style.backgroundShape ?? 'lines'}
          onChange={(backgroundShape) => patch({ backgroundShape })}
        />
      </>
    );
  }
  if (part !== 'highlight' || !highlight) return null;
  return (
    <ChipGroup
      label={t('editor.colours.shape')}
      options={(['letters', 'pill', 'underline'] as const).map((value) => ({
        value,
        label: t(`editor.colours.shapes.${value}`),
      }))}
      value={style.highlightShape ?? 'letters'}
      onChange={(highlightShape) => patch({ highlightShape })}
    />
  );
}

function PartColour({ part }: { part: PartName }) {
  const { t } = useTranslation();
  const { changeLook } = useEditor();
  const { read, write, optional } = COLOUR_PARTS[part];
  const choose = useCallback(
    (color: string | null, group?: string) =>
      changeLook('style', (style) => ({ ...style, ...write(color, style) }), group),
    [changeLook, write],
  );
  return (
    <Swatches
      value={read(useLook('style'))}
      none={optional ? t('editor.style.none') : undefined}
      onChange={choose}
    />
  );
}

/** It takes the parts' names as one text, so that a change of colour does not render it. */
const PartChips = memo(function PartChips({
  names,
  part,
  onChange,
}: {
  names: string;
  part: PartName;
  onChange: (part: PartName) => void;
}) {
  const { t } = useTranslation();
  return (
    <Strip label={t('editor.colours.part')}>
      {(names.split(' ') as PartName[]).map((name) => (
        <Chip
          key={name}
          label={t(`editor.colours.parts.${name}`)}
          selected={name === part}
          onPress={() => onChange(name)}
        />
      ))}
    </Strip>
  );
});

export function ColourSection() {
  const [chosen, setPart] = useState<PartName>('text');
  const parts = partsOf(useLook('style'));
  const part = parts.includes(chosen) ? chosen : 'text';
  return (
    <>
      <PartChips names={parts.join(' ')} part={part} onChange={setPart} />
      <PartColour part={part} />
      <PartOptions part={part} />
    </>
  );
}
