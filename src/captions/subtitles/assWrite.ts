import { clockFields } from '../clock';
import { wrapLines } from '../lines';
import { type Captions, type Look, lookOf, type Segment, type Size, type Word } from '../model';
import type { CaptionStyle } from '../styles/schema';
import { scriptOf } from '../units';
import { assSizeOf, isBold, pixelsPerPoint, toAssColour } from './assFormat';
import { guardBackslashes } from './markup';

export interface AssOptions {
  /** The video's displayed size. */
  frame: Size;
  /** The name that a player finds the font by. */
  fontFamily: (fontId: string) => string;
}

const FIT_WIDTH = 0.9;
const BOX_PADDING_EM = 0.15;
const NO_COLOUR = '#00000000';

const centis = (timeMs: number) => Math.round(timeMs / 10);
const tenths = (value: number) => Math.round(value * 10) / 10;

function timestamp(timeCs: number): string {
  const { hours, minutes, seconds, millis } = clockFields(timeCs * 10);
  return `${hours}:${minutes}:${seconds}.${millis.slice(0, 2)}`;
}

/** libass draws `\{` as a brace. Other renderers open a comment there, which the empty block closes. */
const escapeText = (text: string) => guardBackslashes(text).replaceAll('{', '\\{{}');

/** A font's name comes from a file, and must not end its field or tag. */
const safeName = (name: string) => name.replace(/[\s,{}()\\]+/g, ' ').trim();

interface Font {
  name: string;
  size: number;
  bold: boolean;
}

function fontOf(style: CaptionStyle, script: Word['script'], { frame, fontFamily }: AssOptions): Font {
  const id = script === 'sinhala' ? style.sinhalaFontId : style.englishFontId;
  return {
    name: safeName(fontFamily(id)),
    size: tenths(style.sizePt * pixelsPerPoint(frame) * assSizeOf(id)),
    bold: isBold(id),
  };
}

function borderOf({ background, outline, shadow }: CaptionStyle) {
  if (!background)
    return { kind: 1, outlineEm: outline?.widthEm ?? 0, shadowEm: Math.max(0, shadow?.yEm ?? 0) };
  // The standard box is drawn word by word, so a see-through one has dark seams. libass has a whole one,
  // padded by the shadow's depth.
  return toAssColour(background).startsWith('&H00')
    ? { kind: 3, outlineEm: BOX_PADDING_EM, shadowEm: 0 }
    : { kind: 4, outlineEm: 0, shadowEm: BOX_PADDING_EM };
}

function styleFields(style: CaptionStyle, font: Font, frame: Size) {
  const emPx = style.sizePt * pixelsPerPoint(frame);
  // Karaoke turns a word from the secondary colour to the primary as it is spoken.
  const unspoken = style.animation && !style.highlight ? `${style.color.slice(0, 7)}66` : style.color;
  const border = borderOf(style);
  return {
    Fontname: font.name,
    Fontsize: font.size,
    PrimaryColour: toAssColour(style.highlight ?? style.color),
    SecondaryColour: toAssColour(unspoken),
    OutlineColour: toAssColour(style.background ?? style.outline?.color ?? NO_COLOUR),
    BackColour: toAssColour(style.background ?? style.shadow?.color ?? NO_COLOUR),
    Bold: font.bold ? -1 : 0,
    Italic: 0,
    Underline: 0,
    StrikeOut: 0,
    ScaleX: 100,
    ScaleY: 100,
    // Any letter spacing turns off shaping, and Sinhala falls apart.
    Spacing: 0,
    Angle: 0,
    BorderStyle: border.kind,
    Outline: tenths(emPx * border.outlineEm),
    Shadow: tenths(emPx * border.shadowEm),
    Alignment: 5,
    MarginL: 0,
    MarginR: 0,
    MarginV: 0,
    Encoding: 1,
  };
}

const SCRIPT_RUNS = /[\u0D80-\u0DFF][^a-z]*|[^\u0D80-\u0DFF]+/gi;

/** Each word lasts until the next begins. Rounding the times, not the lengths, keeps errors from adding up. */
function karaokeText(segment: Segment, style: CaptionStyle, styleFont: Font, options: AssOptions): string {
  const lineEnds = new Set(wrapLines(segment.words).map((line) => line.at(-1)));
  const leadCs = centis(segment.words[0]!.startMs) - centis(segment.startMs);
  let font = styleFont;
  const words = segment.words.map((word, index) => {
    const next = segment.words[index + 1];
    const runs = (style.uppercase ? word.text.toUpperCase() : word.text).match(SCRIPT_RUNS)!.map((run) => {
      const before = font;
      if (/[a-z\u0D80-\u0DFF]/i.test(run)) font = fontOf(style, scriptOf(run), options);
      return (
        (font.name === before.name ? '' : `{\\fn${font.name}\\fs${font.size}\\b${Number(font.bold)}}`) +
        escapeText(run)
      );
    });
    const after = !next ? '' : lineEnds.has(word) ? '\\N' : ' ';
    return `{\\k${centis(next?.startMs ?? word.endMs) - centis(word.startMs)}}${runs.join('')}${after}`;
  });
  return (leadCs > 0 ? `{\\k${leadCs}}` : '') + words.join('');
}

const marginOf = ({ box }: Look, frame: Size) =>
  Math.round((frame.width * (1 - (box.mode === 'fixed' ? box.width : FIT_WIDTH))) / 2);

export function writeAss(captions: Captions, options: AssOptions): string {
  const { frame } = options;
  const sinhala = captions.segments.some(({ words }) => words.some((word) => word.script === 'sinhala'));
  const mainFont = (style: CaptionStyle) => fontOf(style, sinhala ? 'sinhala' : 'latin', options);
  const fieldsOf = (style: CaptionStyle) => styleFields(style, mainFont(style), frame);

  const names = new Map<string, string>();
  const nameOf = (style: CaptionStyle) => {
    const fields = Object.values(fieldsOf(style)).join(',');
    if (!names.has(fields)) names.set(fields, names.size === 0 ? 'Default' : `Style${names.size + 1}`);
    return names.get(fields)!;
  };
  const defaultName = nameOf(captions.look.style);

  const events = captions.segments.map((segment) => {
    const look = lookOf(captions, segment);
    const startCs = centis(segment.startMs);
    const times = `${timestamp(startCs)},${timestamp(Math.max(startCs + 1, centis(segment.endMs)))}`;
    const name = segment.look?.style ? nameOf(look.style) : defaultName;
    const margin = marginOf(look, frame);
    const position = `${Math.round(look.position.x * frame.width)},${Math.round(look.position.y * frame.height)}`;
    const text = karaokeText(segment, look.style, mainFont(look.style), options);
    return `Dialogue: 0,${times},${name},,${margin},${margin},0,,{\\pos(${position})}${text}`;
  });

  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    `PlayResX: ${frame.width}`,
    `PlayResY: ${frame.height}`,
    // Our breaks are explicit. The player adds one only where a line would leave the frame.
    'WrapStyle: 0',
    'ScaledBorderAndShadow: yes',
    'Kerning: yes',
    'YCbCr Matrix: None',
    '',
    '[V4+ Styles]',
    `Format: Name, ${Object.keys(fieldsOf(captions.look.style)).join(', ')}`,
    ...[...names].map(([fields, name]) => `Style: ${name},${fields}`),
    '',
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    ...events,
    '',
  ].join('\n');
}
