import type { Look, Segment } from '../model';
import { inkOn } from '../styles/colours';
import type { CaptionStyle } from '../styles/schema';
import { scriptOf } from '../units';
import { typedWords } from '../words';
import type { Title } from './schema';

interface TitlePreset {
  /** The colour that a title or a kit may replace. */
  color: string;
  position: Title['position'];
  style(color: string): Partial<CaptionStyle> & Pick<CaptionStyle, 'sizePt'>;
}

const onPlate = (color: string) => ({ background: color, color: inkOn(color) });

/** Their places keep clear of each other, of the captions, and of the short-video apps' own buttons. */
export const TITLE_PRESETS: Record<Title['preset'], TitlePreset> = {
  headline: { color: '#FFFFFF', position: { x: 0.5, y: 0.2 }, style: (c) => ({ ...onPlate(c), sizePt: 70 }) },
  name: { color: '#0F766E', position: { x: 0.5, y: 0.58 }, style: (c) => ({ ...onPlate(c), sizePt: 46 }) },
  price: { color: '#FFE11A', position: { x: 0.68, y: 0.36 }, style: (c) => ({ ...onPlate(c), sizePt: 96 }) },
  action: { color: '#E5153B', position: { x: 0.5, y: 0.5 }, style: (c) => ({ ...onPlate(c), sizePt: 60 }) },
};

/** A title as the renderer takes it: a still caption in the project's fonts. Null if it has no text. */
export function titleCaption(title: Title, base: CaptionStyle): { segment: Segment; look: Look } | null {
  const { id, startMs, endMs, position } = title;
  const words = typedWords(title.text).map((word) => ({
    ...word,
    id,
    startMs,
    endMs,
    script: scriptOf(word.text),
  }));
  if (words.length === 0) return null;
  const preset = TITLE_PRESETS[title.preset];
  const own = preset.style(title.color ?? preset.color);
  const style: CaptionStyle = {
    id: title.preset,
    name: title.preset,
    sinhalaFontId: base.sinhalaFontId,
    englishFontId: base.englishFontId,
    color: '#FFFFFF',
    outline: null,
    background: null,
    highlight: null,
    smart: null,
    animation: null,
    ...own,
    sizePt: own.sizePt * title.scale,
  };
  return { segment: { id, startMs, endMs, words }, look: { style, position, box: { mode: 'fit' } } };
}
