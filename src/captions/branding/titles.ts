import type { Word } from '../model';
import type { Shown } from '../shown';
import { inkOn } from '../styles/colours';
import type { CaptionStyle } from '../styles/schema';
import type { Emphasis } from '../styles/smart';
import { scriptOf } from '../units';
import { typedWords } from '../words';
import type { Title } from './schema';

interface TitlePreset {
  /** The colour that a title or a kit may replace. */
  color: string;
  position: Title['position'];
  style(color: string): Partial<CaptionStyle> & Pick<CaptionStyle, 'sizePt'>;
  /** How the words of each typed line are set. */
  line?(row: number, color: string): Emphasis;
  /** Each typed line is one sticker. */
  unbroken?: boolean;
}

const onPlate = (color: string) => ({ background: color, color: inkOn(color) });

/** Their places keep clear of each other, of the logo, of the captions and of the short-video apps' own buttons. */
export const TITLE_PRESETS: Record<Title['preset'], TitlePreset> = {
  headline: {
    color: '#FFFFFF',
    position: { x: 0.5, y: 0.24 },
    style: (color) => ({ ...onPlate(color), sizePt: 66 }),
  },
  name: {
    color: '#0F766E',
    position: { x: 0.3, y: 0.57 },
    style: (color) => ({ ...onPlate(color), sizePt: 54, backgroundShape: 'block' }),
    line: (row) => (row === 0 ? {} : { scale: 0.68 }),
  },
  price: {
    color: '#FFE11A',
    position: { x: 0.64, y: 0.38 },
    style: () => ({ sizePt: 104 }),
    line: (row, badge) => ({ badge, turn: -5, scale: row === 0 ? 1 : 0.5 }),
    unbroken: true,
  },
  action: {
    color: '#E5153B',
    position: { x: 0.5, y: 0.48 },
    style: (color) => ({ ...onPlate(color), sizePt: 66, backgroundShape: 'block', uppercase: true }),
  },
};

/** As a share of the frame's width. */
const WIDEST = 0.88;
/** A sticker longer than this is several, so that it can wrap. */
const LONGEST_STICKER = 18;

function linesOf({ text, preset }: Title): string[][] {
  const lines: string[][] = [[]];
  for (const word of typedWords(text)) {
    lines.at(-1)!.push(word.text);
    if (word.breakAfter) lines.push([]);
  }
  return lines.map((line) => {
    const joined = line.join('\u00A0');
    return TITLE_PRESETS[preset].unbroken && joined && joined.length <= LONGEST_STICKER ? [joined] : line;
  });
}

function titleCaption(title: Title, { sinhalaFontId, englishFontId }: CaptionStyle): Shown {
  const { id, startMs, endMs, position } = title;
  const preset = TITLE_PRESETS[title.preset];
  const color = title.color ?? preset.color;
  const words: Word[] = [];
  const emphases: Emphasis[] = [];
  linesOf(title).forEach((line, row) =>
    line.forEach((text, column) => {
      words.push({
        id,
        text,
        startMs,
        endMs,
        script: scriptOf(text),
        breakAfter: column === line.length - 1,
      });
      emphases.push(preset.line?.(row, color) ?? {});
    }),
  );
  const own = preset.style(color);
  const style: CaptionStyle = {
    id: title.preset,
    name: title.preset,
    sinhalaFontId,
    englishFontId,
    color: '#FFFFFF',
    outline: null,
    background: null,
    highlight: null,
    smart: null,
    animation: null,
    ...own,
    sizePt: own.sizePt * title.scale,
  };
  return {
    id,
    startMs,
    endMs,
    words,
    emphases,
    look: { style, position, box: { mode: 'fit', maxWidth: WIDEST }, side: undefined },
  };
}

/** Titles as the renderer takes them: still captions in the project's fonts. Those with no text are left out. */
export const titleCaptions = (titles: readonly Title[], base: CaptionStyle): Shown[] =>
  titles.map((title) => titleCaption(title, base)).filter(({ words }) => words.length > 0);
