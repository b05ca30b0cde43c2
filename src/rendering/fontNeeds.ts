import { titleCaptions } from '@/captions/branding/titles';
import type { Layers } from '@/captions/layers';
import { lookOf, type Segment, type Word } from '@/captions/model';
import { shownText } from '@/captions/styles/emphasis';
import { FALLBACK_FONT_IDS } from '@/captions/styles/fonts';
import { splitUnits } from '@/captions/units';
import { candidatesFor } from './runs';

/** Anything but ASCII and Sinhala. Few words have any, and this is far quicker than looking for emoji. */
const UNUSUAL = /[^ -~\u0D80-\u0DFF\u200D]/;

export const isUnusual = (word: Word): boolean => UNUSUAL.test(shownText(word));

const samples = new WeakMap<readonly Word[], string[]>();

/** One unit for each set of fonts that the words' unusual characters call for. */
function unusualUnitsOf({ words }: Segment): string[] {
  let units = samples.get(words);
  if (!units) {
    const all = words.filter(isUnusual).flatMap((word) => splitUnits(shownText(word)));
    const anyFonts = { sinhalaFontId: '', englishFontId: '' };
    units = [...new Map(all.map((unit) => [candidatesFor(unit, anyFonts).join(), unit])).values()];
    samples.set(words, units);
  }
  return units;
}

type SomeLayers = Pick<Layers, 'look' | 'segments'> & Partial<Layers>;

/** Every caption, second line and title. */
export const textsIn = ({ look, segments, second = [], titles = [] }: SomeLayers): Segment[] => [
  ...segments,
  ...second,
  ...titleCaptions(titles, look.style),
];

/** The fonts that drawing these layers takes, sorted. An edit costs only a look at the segments it changed. */
export function fontsNeededBy(...all: SomeLayers[]): string[] {
  const ids = new Set<string>(Object.values(FALLBACK_FONT_IDS));
  for (const layers of all) {
    ids.add(layers.look.style.sinhalaFontId).add(layers.look.style.englishFontId);
    for (const segment of textsIn(layers)) {
      const { style } = lookOf(layers, segment);
      if (style !== layers.look.style) ids.add(style.sinhalaFontId).add(style.englishFontId);
      for (const unit of unusualUnitsOf(segment)) for (const id of candidatesFor(unit, style)) ids.add(id);
    }
  }
  return [...ids].sort();
}
