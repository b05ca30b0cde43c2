import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import tinycolor from 'tinycolor2';
import type { CaptionStyle } from '@/captions/styles/schema';
import { Chip, ChipGroup } from '@/components';
import { useEditor, useLook } from '../../editor';
import { LookSlider, Strip } from '../controls';
import { Swatches } from '../Swatches';
import { useStyling } from './useStyling';

const OUTLINE_EM = 0.08;

/** How each coloured part is read from a style and written to it. Null switches the part off. */
const PARTS = {
  text: { read: (style) => style.color, write: (color, style) => ({ color: color ?? style.color }) },
  highlight: { read: (style) => style.highlight, write: (highlight) => ({ highlight }) },
  outline: {
    read: (style) => style.outline?.color ?? null,
    write: (color, style) => ({
      outline: color === null ? null : { color, widthEm: style.outline?.widthEm ?? OUTLINE_EM },
    }),
  },
  background: {
    read: (style) => style.background,
    write: (color, style) => ({
      background: color && withOpacity(color, opacityOf(style.background ?? color)),
    }),
  },
} satisfies Record<
  string,
  {
    read: (style: CaptionStyle) => string | null;
    write: (color: string | null, style: CaptionStyle) => Partial<CaptionStyle>;
  }
>;
type PartName = keyof typeof PARTS;

const opacityOf = (color: string) => tinycolor(color).getAlpha();
const withOpacity = (color: string, opacity: number) => tinycolor(color).setAlpha(opacity).toHex8String();

function PartOptions({ part }: { part: PartName }) {
  const { t } = useTranslation();
  const { style, patch } = useStyling();
  const { outline, background, highlight } = style;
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
  const { read, write } = PARTS[part];
  const choose = useCallback(
    (color: string | null, group?: string) =>
      changeLook('style', (style) => ({ ...style, ...write(color, style) }), group),
    [changeLook, write],
  );
  return (
    <Swatches
      value={read(useLook('style'))}
      none={part === 'text' ? undefined : t('editor.style.none')}
      onChange={choose}
    />
  );
}

export function ColourSection() {
  const { t } = useTranslation();
  const [part, setPart] = useState<PartName>('text');
  return (
    <>
      <Strip label={t('editor.colours.part')}>
        {(Object.keys(PARTS) as PartName[]).map((name) => (
          <Chip
            key={name}
            label={t(`editor.colours.parts.${name}`)}
            selected={name === part}
            onPress={() => setPart(name)}
          />
        ))}
      </Strip>
      <PartColour part={part} />
      <PartOptions part={part} />
    </>
  );
}
