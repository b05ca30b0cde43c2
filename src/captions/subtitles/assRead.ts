import { clamp } from '@/utils/numbers';
import type { Look, Size } from '../model';
import { BUNDLED_FONTS } from '../styles/fonts';
import type { CaptionStyle } from '../styles/schema';
import { splitWords } from '../units';
import { typedWords } from '../words';
import { assSizeOf, fromAssColour, pixelsPerPoint } from './assFormat';
import type { Cue, FoundCues } from './cues';
import { withoutJoiners } from './markup';
import { spanBetween } from './timingLine';

type Fields = Map<string, string>;

const EVENT_COLUMNS = 'layer start end style name marginl marginr marginv effect text'.split(' ');
const DEFAULT_FRAME = { width: 384, height: 288 };
const MAX_EVENT_CHARACTERS = 100_000;
const SIZE_PT = { least: 32, most: 140 };

/** The last column keeps its commas. */
function fieldsOf(columns: readonly string[], line: string): Fields {
  const values = line.split(',');
  values.push(values.splice(columns.length - 1).join(','));
  return new Map(columns.map((column, index) => [column, values[index]?.trim() ?? '']));
}

/** An escape, an override block, or a run of text. */
const TOKEN = /\\\{(?:\{\})?|\\[Nnh}]|\{[^{}]*\}|[^\\{]+|[^]/g;
const ESCAPES: Record<string, string> = { N: '\n', n: ' ', h: ' ', '{': '{', '}': '}' };

function cueOf(event: Fields, frame: Size): Cue | null {
  const span = spanBetween(event.get('start') ?? '', event.get('end') ?? '');
  const source = event.get('text') ?? '';
  if (!span || source.length > MAX_EVENT_CHARACTERS) return null;
  const wordStartsMs: number[] = [];
  const syllable = { startMs: span.startMs, endMs: span.startMs };
  let text = '';
  let inWord = false;
  let drawing = false;

  for (const token of source.match(TOKEN) ?? []) {
    if (token.length > 1 && token.startsWith('{')) {
      for (const [, tag, value] of token.matchAll(/\\(k[fo]?|K|p)(\d{1,6})/g)) {
        if (tag === 'p') drawing = Number(value) > 0;
        else Object.assign(syllable, { startMs: syllable.endMs, endMs: syllable.endMs + Number(value) * 10 });
      }
    } else if (!drawing) {
      const piece = token.length > 1 && token.startsWith('\\') ? ESCAPES[token[1]!]! : withoutJoiners(token);
      const begun = splitWords(piece).length - (inWord && /^\S/.test(piece) ? 1 : 0);
      for (let count = 0; count < begun; count++) wordStartsMs.push(syllable.startMs);
      if (piece) inWord = /\S/.test(piece.at(-1)!);
      text += piece;
    }
  }

  const cue: Cue = { ...span, words: typedWords(text) };
  const everyWordTimed = new Set(wordStartsMs).size === cue.words.length && syllable.endMs > span.startMs;
  if (everyWordTimed && wordStartsMs.length === cue.words.length) cue.wordStartsMs = wordStartsMs;
  const [, x, y] = /\\pos\(\s*(\d{1,5}(?:\.\d+)?)\s*,\s*(\d{1,5}(?:\.\d+)?)\s*\)/.exec(source) ?? [];
  if (x && y) cue.position = { x: Math.min(1, +x / frame.width), y: Math.min(1, +y / frame.height) };
  return cue;
}

/** Colours, outline, box and size, and the font if it is one of ours. */
function styleOf(fields: Fields, frame: Size, base: CaptionStyle, karaoke: boolean): CaptionStyle {
  const primary = fromAssColour(fields.get('primarycolour')) ?? base.color;
  const unspoken = karaoke ? fromAssColour(fields.get('secondarycolour')) : null;
  const highlighted = unspoken !== null && unspoken.slice(0, 7) !== primary.slice(0, 7);
  const kind = fields.get('borderstyle');
  const border = fromAssColour(fields.get(kind === '4' ? 'backcolour' : 'outlinecolour'));
  const boxed = kind === '3' || kind === '4';
  const font = BUNDLED_FONTS.find(({ family }) => family === fields.get('fontname'));
  const emPx = Number(fields.get('fontsize')) / assSizeOf(font?.id);
  const widthEm = Math.min(0.2, Number(fields.get('outline')) / emPx);
  return {
    ...base,
    ...(font && { [font.script === 'sinhala' ? 'sinhalaFontId' : 'englishFontId']: font.id }),
    sizePt:
      emPx > 0 ? clamp(Math.round(emPx / pixelsPerPoint(frame)), SIZE_PT.least, SIZE_PT.most) : base.sizePt,
    color: highlighted ? unspoken : primary,
    highlight: highlighted ? primary : null,
    outline: border && !boxed && widthEm > 0 ? { color: border, widthEm } : null,
    background: boxed ? border : null,
  };
}

function commonest<T>(values: readonly T[], keyOf: (value: T) => string): T | undefined {
  const counts = new Map<string, number>();
  let best: { value: T; count: number } | undefined;
  for (const value of values) {
    const count = (counts.get(keyOf(value)) ?? 0) + 1;
    counts.set(keyOf(value), count);
    if (count > (best?.count ?? 0)) best = { value, count };
  }
  return best?.value;
}

/** Reads ASS and its forerunner SSA. The look is that of the style and position that most cues use. */
export function readAss(lines: readonly string[], base: Look): { cues: FoundCues; look: Look } {
  const frame = { ...DEFAULT_FRAME };
  const styles = new Map<string | undefined, Fields>();
  const events: Fields[] = [];
  let columns = EVENT_COLUMNS;
  for (const line of lines) {
    const colon = line.indexOf(':');
    const key = line.slice(0, Math.max(0, colon)).trim().toLowerCase();
    const value = line.slice(colon + 1);
    if (line.trim().startsWith('[')) columns = EVENT_COLUMNS;
    else if (key === 'format') columns = value.split(',', 40).map((column) => column.trim().toLowerCase());
    else if (key === 'dialogue') events.push(fieldsOf(columns, value));
    else if (key === 'playresx' && Number(value) >= 1) frame.width = Number(value);
    else if (key === 'playresy' && Number(value) >= 1) frame.height = Number(value);
    else if (key === 'style') {
      const style = fieldsOf(columns, value);
      styles.set(style.get('name'), style);
    }
  }

  const cues = events.map((event) => cueOf(event, frame));
  const usualStyle = styles.get(commonest(events, (event) => event.get('style') ?? '')?.get('style'));
  const karaoke = cues.some((cue) => cue?.wordStartsMs);
  const style = usualStyle ? styleOf(usualStyle, frame, base.style, karaoke) : base.style;
  const position = commonest(cues, (cue) => JSON.stringify(cue?.position ?? null))?.position ?? base.position;
  return { cues, look: { ...base, style, position } };
}
