import { animationOf } from '@/captions/animations';
import type { Size, Span } from '@/captions/model';
import type { Shown, ShownLook } from '@/captions/shown';
import { emphasesOf } from '@/captions/styles/emphasis';
import { FALLBACK_FONT_IDS, SPARE_FONTS } from '@/captions/styles/fonts';
import { type Ink, paletteOf, restingInk, spokenInk } from '@/captions/styles/inks';
import { centis, EFFECTS, escapeText, tenths, writeNote } from '@/captions/subtitles/assFormat';
import { lineMetricsOf } from '@/rendering/arrange';
import { centred, centreOf, grown, moved, union } from '@/rendering/geometry';
import { BACKGROUND, PILL, stickerPadding, UNDERLINE } from '@/rendering/spacing';
import type { CaptionRenderer, PlacedWord, Rect } from '@/rendering/types';
import { roundedRect } from './shapes';
import { type AssFont, type AssStyle, fontTags } from './styles';
import { colourTags, edgeTags, fillOf, type Tags, tagWriter, writeTags } from './tags';

export interface AssEvent extends Span {
  effect: string;
  text: string;
}

export interface Setting {
  renderer: Pick<CaptionRenderer, 'arrange' | 'runsOf'>;
  fonts: ReadonlyMap<string, AssFont>;
  frame: Size;
}

/** A word that is yet to be spoken shows this faintly, where an animation would bring it in. */
const UNSPOKEN_ALPHA = '&H99&';

/**
 * A caption as the renderer sets it. Players space lines by their fonts' own heights, up to 1.8 times the text
 * size, so each line is an event with a place of its own. Plates, pills and underlines are drawings under them.
 */
export function eventsOf(shown: Shown, given: ShownLook, assStyle: AssStyle, setting: Setting): AssEvent[] {
  const { renderer, fonts, frame } = setting;
  const animation = animationOf(given.style.animation);
  const look = animation?.solo ? { ...given, style: { ...given.style, animation: null } } : given;
  const { style } = look;
  const arrangement = renderer.arrange(shown, look, frame);
  const centre = centreOf(arrangement);
  const palette = paletteOf(style);
  const emphases = emphasesOf(shown, style);
  const sweeps = style.animation === 'karaoke';
  const { startMs, endMs } = shown;
  const sinceStart = (timeMs: number) => centis(timeMs) - centis(startMs);

  const emphasisOf = ({ index }: PlacedWord) => emphases[index] ?? {};
  const litUntilMs = ({ index }: PlacedWord) => (sweeps ? endMs : (shown.words[index + 1]?.startMs ?? endMs));
  const boxOf = (word: PlacedWord) => centred(word, word.x, word.y);
  const lettersOf = (word: PlacedWord) => grown(boxOf(word), -stickerPadding(emphasisOf(word)) * word.em, 0);
  const runsOf = (word: PlacedWord) =>
    renderer.runsOf(word.text, style).map(({ fontId, text }) => ({
      text,
      // Players draw no colour fonts, and find a plain emoji font by themselves.
      font: fonts.get(fontId === SPARE_FONTS.emoji.id ? FALLBACK_FONT_IDS.latin : fontId)!,
    }));

  function shape(rects: Rect[], radius: number, colour: string, span: Span = shown): AssEvent {
    const tags = writeTags({ an: 7, pos: '(0,0)', bord: 0, shad: 0, ...colourTags(1, colour), p: 1 });
    const drawing = rects.map((rect) => roundedRect(moved(rect, centre), radius)).join(' ');
    return { startMs: span.startMs, endMs: span.endMs, effect: EFFECTS.shape, text: `{${tags}}${drawing}` };
  }

  function shapesUnder(word: PlacedWord): AssEvent[] {
    const [resting, spoken] = [restingInk(palette, emphasisOf(word)), spokenInk(palette, emphasisOf(word))];
    const lit = {
      startMs: word.index === 0 ? startMs : shown.words[word.index]!.startMs,
      endMs: litUntilMs(word),
    };
    const letters = lettersOf(word);
    const pill = (colour: string, span?: Span) =>
      shape([grown(letters, PILL.paddingX * word.em, 0)], PILL.radius * word.em, colour, span);
    const thickness = UNDERLINE.thickness * word.em;
    const bar = { ...letters, y: letters.y + letters.height - thickness, height: thickness };
    const litPill = palette.highlightShape === 'travellingPill' ? palette.highlight : spoken?.pill;
    return [
      ...(resting.pill ? [pill(resting.pill)] : []),
      ...(litPill ? [pill(litPill, lit)] : []),
      ...(spoken?.underline ? [shape([bar], thickness / 2, spoken.underline, lit)] : []),
    ];
  }

  /** `\k` turns a word from its second colour to its first as it is spoken, and `\t` turns it back after. */
  function wordText(word: PlacedWord, change: (tags: Tags) => string): string {
    const spoken = shown.words[word.index]!;
    const resting = restingInk(palette, emphasisOf(word));
    const lit = spokenInk(palette, emphasisOf(word));
    const ink = {
      ...colourTags(1, fillOf(lit ?? resting)),
      ...colourTags(2, fillOf(resting)),
      ...(animation && !lit && { '2a': UNSPOKEN_ALPHA }),
      ...edgeTags(resting, word.em),
    };
    const runs = runsOf(word);
    const isAsTyped = runs.map(({ text }) => text).join('') === spoken.text;
    let opening = `\\k${sweeps ? 'f' : ''}${centis(spoken.endMs) - centis(spoken.startMs)}`;
    opening += change({ ...ink, i: Number(word.lean > 0), fsp: 0 });
    const changeAt = (timeMs: number, tags: Tags) => {
      const [atMs, changed] = [Math.max(1, sinceStart(timeMs) * 10), change(tags)];
      return changed && `\\t(${atMs},${atMs},${changed})`;
    };
    const outlineOf = ({ outline }: Ink) => (outline && resting.outline ? colourTags(3, outline.color) : {});
    if (lit) opening += changeAt(spoken.startMs, outlineOf(lit));
    if (lit && litUntilMs(word) < endMs)
      opening += changeAt(litUntilMs(word), { ...colourTags(1, fillOf(resting)), ...outlineOf(resting) });
    if (!isAsTyped) opening += `\\zt(${writeNote(spoken.text)})`;
    if (spoken.emphasis) opening += `\\ze(${writeNote(spoken.emphasis)})`;
    return runs
      .map(({ font, text }, at) => {
        const tags = (at === 0 ? opening : '') + change(fontTags(font, word.em));
        return (tags && `{${tags}}`) + escapeText(text);
      })
      .join('');
  }

  function lineEvent(line: PlacedWord[], above?: PlacedWord): AssEvent {
    const change = tagWriter(assStyle.tags);
    let reachedMs = startMs;
    const parts = line.map((word, at) => {
      const spoken = shown.words[word.index]!;
      const pauseCs = centis(spoken.startMs) - centis(reachedMs);
      reachedMs = spoken.endMs;
      const pause = pauseCs > 0 ? `\\k${pauseCs}` : '';
      const before = line[at - 1] && lettersOf(line[at - 1]!);
      // A space of next to no size, widened to our gap, is the same in every font.
      const space = before && change({ fs: 1, fsp: tenths(lettersOf(word).x - before.x - before.width) });
      return (before ? `{${pause}${space}} ` : pause && `{${pause}}`) + wordText(word, change);
    });

    const reach = (side: 'ascent' | 'descent') =>
      Math.max(...line.flatMap((word) => runsOf(word).map(({ font }) => font[side] * word.em)));
    const first = line[0]!;
    const baseline = first.y + lineMetricsOf(shown, look).baseline * first.em;
    const span = union(lettersOf(first), lettersOf(line.at(-1)!));
    const [x, y] = [
      centre.x + span.x + span.width / 2,
      centre.y + baseline - (reach('ascent') - reach('descent')) / 2,
    ];
    const join =
      above?.index === first.index
        ? EFFECTS.cutWord
        : shown.words[first.index - 1]?.breakAfter
          ? EFFECTS.broken
          : EFFECTS.wrapped;
    return {
      startMs,
      endMs,
      effect: above ? join : '',
      text: `{\\pos(${tenths(x)},${tenths(y)})}${parts.join('')}`,
    };
  }

  const lines: PlacedWord[][] = [];
  for (const word of arrangement.words) (lines[word.line] ??= []).push(word);
  const { background } = arrangement;
  const plates =
    background?.shape === 'lines'
      ? lines.map((line) => grown(line.map(boxOf).reduce(union), background.padding.x, background.padding.y))
      : [centred(arrangement.box)];
  return [
    ...(style.background ? [shape(plates, BACKGROUND.radius * arrangement.em, style.background)] : []),
    ...arrangement.words.flatMap(shapesUnder),
    ...lines.map((line, row) => lineEvent(line, lines[row - 1]?.at(-1))),
  ];
}
