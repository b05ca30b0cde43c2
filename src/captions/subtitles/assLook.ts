import { clamp } from '@/utils/numbers';
import { type Look, lookSchema, type Size } from '../model';
import { ROWS } from '../placement';
import { BUNDLED_FONTS } from '../styles/fonts';
import type { CaptionStyle } from '../styles/schema';
import { fromAssColour, PROJECT_STYLE, readNote } from './assFormat';

/** A style or an event, by the lower-case names of its columns. */
export type Fields = Map<string, string>;

const SIZE_PT = { least: 32, most: 140 };
/** ASS sizes a font by the height of its lines, where we size it by its em. */
const USUAL_LINE_HEIGHT_EM = 1.25;

/** Another program's colours, outline, box and size, and its font if we have that one. */
export function styleOf(fields: Fields, frame: Size, base: CaptionStyle, karaoke: boolean): CaptionStyle {
  const primary = fromAssColour(fields.get('primarycolour')) ?? base.color;
  const unspoken = karaoke ? fromAssColour(fields.get('secondarycolour')) : null;
  const highlighted = unspoken !== null && unspoken.slice(0, 7) !== primary.slice(0, 7);
  const kind = fields.get('borderstyle');
  const border = fromAssColour(fields.get(kind === '4' ? 'backcolour' : 'outlinecolour'));
  const boxed = kind === '3' || kind === '4';
  const font = BUNDLED_FONTS.find(({ family }) => family === fields.get('fontname'));
  const emPx = Number(fields.get('fontsize')) / USUAL_LINE_HEIGHT_EM;
  const sizePt = Math.round((emPx * 1080) / Math.min(frame.width, frame.height));
  const widthEm = Math.min(0.2, Number(fields.get('outline')) / emPx);
  return {
    ...base,
    ...(font && { [font.script === 'sinhala' ? 'sinhalaFontId' : 'englishFontId']: font.id }),
    sizePt: emPx > 0 ? clamp(sizePt, SIZE_PT.least, SIZE_PT.most) : base.sizePt,
    color: highlighted ? unspoken : primary,
    highlight: highlighted ? primary : null,
    outline: border && !boxed && widthEm > 0 ? { color: border, widthEm } : null,
    background: boxed ? border : null,
  };
}

type Row = keyof typeof ROWS;

/** ASS numbers its alignments as a keypad does. SSA adds 4 for the top and 8 for the middle. */
const keypadRow = (code: number): Row => (code >= 7 ? 'top' : code >= 4 ? 'middle' : 'bottom');
const ssaRow = (code: number): Row => (code >= 9 ? 'middle' : code >= 5 ? 'top' : 'bottom');

/** The row that a cue's own tag asks for. SRT files borrow these tags. */
export function taggedRow(text: string): Row | undefined {
  const [, keypad, code] = /\{[^{}]{0,500}?\\a(n?)(\d\d?)/.exec(text) ?? [];
  return code === undefined ? undefined : (keypad ? keypadRow : ssaRow)(Number(code));
}

/** The bottom is where every file puts its cues unasked, so there they take the project's place. */
export const positionInRow = (row: Row = 'bottom'): Look['position'] | undefined =>
  row === 'bottom' ? undefined : { x: 0.5, y: ROWS[row] };

const POSITION = /\\pos\(\s*(\d{1,5}(?:\.\d+)?)\s*,\s*(\d{1,5}(?:\.\d+)?)\s*\)/;

export function positionOf(event: Fields, style: Fields | undefined, frame: Size, isSsa: boolean) {
  const text = event.get('text') ?? '';
  const row = taggedRow(text) ?? (isSsa ? ssaRow : keypadRow)(Number(style?.get('alignment')));
  const [, x, y] = POSITION.exec(text) ?? [];
  if (!x || !y) return positionInRow(row);
  // The point is the text's top or bottom edge, where ours is its centre.
  const half = (Number(style?.get('fontsize')) || 0) / 2;
  const centreY = Number(y) + { top: half, middle: 0, bottom: -half }[row];
  return { x: Math.min(1, Number(x) / frame.width), y: clamp(centreY / frame.height, 0, 1) };
}

/** The looks that this app noted in a file of its own, by style. A colour changed since then is kept. */
export function ownLooksOf(notes: ReadonlyMap<string, string>, styles: ReadonlyMap<string, Fields>) {
  const noted = lookSchema.safeParse(readNote(notes.get(PROJECT_STYLE) ?? '')).data;
  if (!noted) return null;
  const color = fromAssColour(styles.get(PROJECT_STYLE)?.get('secondarycolour')) ?? noted.style.color;
  const recoloured = color.slice(0, 7) !== noted.style.color.slice(0, 7).toUpperCase();
  const overrides = new Map<string, Partial<Look> | undefined>();
  for (const [name, note] of notes) {
    if (name !== PROJECT_STYLE) overrides.set(name, lookSchema.partial().safeParse(readNote(note)).data);
  }
  return { look: recoloured ? { ...noted, style: { ...noted.style, color } } : noted, overrides };
}
