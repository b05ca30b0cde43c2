import { titleCaptions } from '@/captions/branding/titles';
import { clockFields } from '@/captions/clock';
import { layersOf } from '@/captions/layers';
import { type Captions, lookOf, type Size } from '@/captions/model';
import type { Shown } from '@/captions/shown';
import { FALLBACK_FONT_IDS } from '@/captions/styles/fonts';
import type { CaptionStyle } from '@/captions/styles/schema';
import { centis, EFFECTS, LOOK_KEY, PROJECT_STYLE, writeNote } from '@/captions/subtitles/assFormat';
import { showOf, spokenLanguageOf } from '@/captions/tracks';
import { createPacer } from '@/utils/pacer';
import { type AssEvent, eventsOf, type Setting } from './events';
import { assFontOf, type AssStyle, assStyleOf, STYLE_COLUMNS } from './styles';

/** The renderer for a document, and the files of the fonts that it draws with, by id. */
export interface Typesetting {
  renderer: Setting['renderer'];
  fontFiles: ReadonlyMap<string, Uint8Array>;
}

function timestamp(timeCs: number): string {
  const { hours, minutes, seconds, millis } = clockFields(timeCs * 10);
  return `${hours}:${minutes}:${seconds}.${millis.slice(0, 2)}`;
}

function dialogue({ startMs, endMs, effect, text }: AssEvent, style: string, lowestLayer: number): string {
  const times = [centis(startMs), Math.max(centis(startMs) + 1, centis(endMs))].map(timestamp).join();
  return `Dialogue: ${lowestLayer + Number(effect !== EFFECTS.shape)},${times},${style},,0,0,0,${effect},${text}`;
}

const TITLE_LAYER = 0;
const CAPTION_LAYER = 2;

/** Writes all that shows, as the renderer places and wraps it. The document is in the output's time. */
export async function writeAss(captions: Captions, frame: Size, { renderer, fontFiles }: Typesetting) {
  const layers = layersOf(captions);
  const fonts = new Map([...fontFiles].map(([id, bytes]) => [id, assFontOf(id, bytes)]));
  const script = spokenLanguageOf({ segments: [...layers.segments] }) === 'si' ? 'sinhala' : 'latin';
  const styles = new Map<string, AssStyle>();
  const notes: string[] = [];
  function styleFor(key: string, style: CaptionStyle, note?: unknown): AssStyle {
    if (!styles.has(key)) {
      const name = styles.size === 0 ? PROJECT_STYLE : `Style${styles.size + 1}`;
      const font = fonts.get(script === 'sinhala' ? style.sinhalaFontId : style.englishFontId);
      styles.set(key, assStyleOf(name, style, font ?? fonts.get(FALLBACK_FONT_IDS[script])!, frame));
      if (note) notes.push(`${LOOK_KEY}${name}: ${writeNote(note)}`);
    }
    return styles.get(key)!;
  }
  styleFor('', captions.look.style, captions.look);

  const pacer = createPacer();
  const events: string[] = [];
  /** `role` marks text that is not the caption, so that importing the file does not take it for speech. */
  async function add(all: readonly Shown[], layer: number, role?: string) {
    for (const shown of all) {
      await pacer.breathe();
      const look = lookOf(layers, shown);
      const style = role
        ? styleFor(role + JSON.stringify(look.style), look.style)
        : styleFor(JSON.stringify(shown.look) ?? '', look.style, shown.look);
      for (const event of eventsOf(shown, look, style, { renderer, fonts, frame })) {
        const effect = role && event.effect !== EFFECTS.shape ? role : event.effect;
        events.push(dialogue({ ...event, effect }, style.name, layer));
      }
    }
  }
  await add(layers.segments, CAPTION_LAYER);
  await add(
    layers.second,
    CAPTION_LAYER,
    showOf(captions).second === 'singlish' ? EFFECTS.singlish : EFFECTS.second,
  );
  await add(titleCaptions(layers.titles, layers.look.style), TITLE_LAYER, EFFECTS.title);

  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    `PlayResX: ${frame.width}`,
    `PlayResY: ${frame.height}`,
    // Every line is ours, so the player breaks none.
    'WrapStyle: 2',
    'ScaledBorderAndShadow: yes',
    'Kerning: yes',
    'YCbCr Matrix: None',
    ...notes,
    '',
    '[V4+ Styles]',
    `Format: ${STYLE_COLUMNS}`,
    ...[...styles.values()].map(({ line }) => line),
    '',
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    ...events,
    '',
  ].join('\n');
}
