import { titleCaptions } from '@/captions/branding/titles';
import type { Layers } from '@/captions/layers';
import type { Word } from '@/captions/model';
import type { Shown } from '@/captions/shown';
import { shownText } from '@/captions/styles/emphasis';
import { FALLBACK_FONT_IDS, SPARE_FONTS, tamilFontBeside } from '@/captions/styles/fonts';
import { splitUnits } from '@/captions/units';
import { candidatesFor } from './runs';

/** Anything but ASCII and Sinhala. Few words have any, and this is far quicker than looking for emoji. */
const UNUSUAL = /[^ -~\u0D80-\u0DFF\u200D]/;

export const isUnusual = (word: Word): boolean => UNUSUAL.test(shownText(word));

const NO_CHOICE = { sinhalaFontId: FALLBACK_FONT_IDS.sinhala, englishFontId: FALLBACK_FONT_IDS.latin };
const spares = new WeakMap<readonly Word[], string[]>();

/** The fonts that the words' unusual characters call for in the plainest style. */
function sparesOf(words: readonly Word[]): string[] {
  let ids = spares.get(words);
  if (!ids) {
    const units = words.filter(isUnusual).flatMap((word) => splitUnits(shownText(word)));
    ids = [...new Set(units.flatMap((unit) => candidatesFor(unit, NO_CHOICE)))];
    spares.set(words, ids);
  }
  return ids;
}

type SomeLayers = Pick<Layers, 'look' | 'segments'> & Partial<Layers>;

/** Every caption, second line and title. */
export const textsIn = ({ look, segments, second = [], titles = [] }: SomeLayers): Shown[] => [
  ...segments,
  ...second,
  ...titleCaptions(titles, look.style),
];

const needs = new WeakMap<SomeLayers, string[]>();

function fontsOf(layers: SomeLayers): string[] {
  const base = layers.look.style;
  const ids = new Set([...Object.values(FALLBACK_FONT_IDS), base.sinhalaFontId, base.englishFontId]);
  let seen: readonly Word[] | undefined;
  for (const { look, words, whole } of textsIn(layers)) {
    // The pages of a caption are looked at together.
    if (whole && whole.words === seen) continue;
    seen = whole?.words ?? words;
    const style = look?.style ?? base;
    if (style !== base) ids.add(style.sinhalaFontId).add(style.englishFontId);
    for (const id of sparesOf(seen))
      ids.add(id === SPARE_FONTS.tamil.id ? tamilFontBeside(style.englishFontId) : id);
  }
  return [...ids];
}

/** The fonts that drawing these layers takes, sorted. An edit costs only a look at the segments it changed. */
export function fontsNeededBy(...all: SomeLayers[]): string[] {
  for (const layers of all) if (!needs.has(layers)) needs.set(layers, fontsOf(layers));
  return [...new Set(all.flatMap((layers) => needs.get(layers)!))].sort();
}
