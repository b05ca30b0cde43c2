import type { SkPicture, SkTypeface } from '@shopify/react-native-skia';
import { animationOf } from '@/captions/animations';
import { timelineOf, typingSteps } from '@/captions/animations/timeline';
import type { Size } from '@/captions/model';
import type { Shown, ShownLook } from '@/captions/shown';
import { emphasesOf } from '@/captions/styles/emphasis';
import { paletteOf, restingInk, spokenInk } from '@/captions/styles/inks';
import { splitUnits } from '@/captions/units';
import { arrange, lineMetricsOf } from './arrange';
import { recordFace } from './faces';
import { createImageCache } from './images';
import { layOutLogo } from './logo';
import { createShaper } from './shaper';
import type { CaptionLayout, CaptionRenderer, Graphics, SkiaApi } from './types';

/** Null when the bytes are no font that Skia can use. */
export function openTypeface(Skia: SkiaApi, bytes: Uint8Array): SkTypeface | null {
  // A phone reads the whole underlying buffer, whatever part of it the array covers.
  const data = Skia.Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  return typeface;
}

/** The word as it stands after each step of typing. A unit is never split. */
function typedTexts(text: string): string[] {
  const units = splitUnits(text);
  const steps = typingSteps(text);
  return Array.from({ length: steps }, (_, step) =>
    units.slice(0, Math.ceil(((step + 1) * units.length) / steps)).join(''),
  );
}

interface Extras {
  /** Image files by id. */
  images?: ReadonlyMap<string, Uint8Array>;
  /** By font id, the share of the text size by which its strokes grow on each side. */
  thickening?: ReadonlyMap<string, number>;
}

/** `typefaces` holds the fonts by id, and stays the caller's. A style whose font is not there falls back. */
export function createCaptionRenderer(
  graphics: Graphics,
  typefaces: ReadonlyMap<string, SkTypeface>,
  extras: Extras = {},
): CaptionRenderer {
  const shaper = createShaper(graphics.Skia, typefaces, extras.thickening);
  const images = createImageCache(graphics.Skia, extras.images);

  function layout(
    segment: Shown,
    look: ShownLook,
    frame: Size,
    recorded?: ReadonlyMap<string, SkPicture>,
  ): CaptionLayout {
    const pictures = new Map<string, SkPicture>();
    const { style } = look;
    const arrangement = arrange(shaper, segment, look, frame);
    const palette = paletteOf(style);
    const emphases = emphasesOf(segment, style);
    const pen = {
      Skia: graphics.Skia,
      shaper,
      fonts: style,
      baseline: lineMetricsOf(segment, look).baseline,
      once(key: string, record: () => SkPicture) {
        if (!pictures.has(key)) pictures.set(key, recorded?.get(key) ?? record());
        return pictures.get(key)!;
      },
    };
    const faces = arrangement.words.map((word) => {
      const emphasis = emphases[word.index] ?? {};
      const resting = restingInk(palette, emphasis);
      const spoken = spokenInk(palette, emphasis);
      const lit = animationOf(style.animation)?.typed
        ? typedTexts(word.text).map((typed) => recordFace(pen, word, spoken ?? resting, typed))
        : spoken && [recordFace(pen, word, spoken)];
      return { resting: recordFace(pen, word, resting), lit: lit ?? [] };
    });
    return {
      ...arrangement,
      id: segment.id,
      faces,
      pictures: [...pictures],
      timeline: timelineOf(segment, style),
      animation: style.animation,
      backgroundColor: style.background,
      travellingPillColor: palette.highlightShape === 'travellingPill' ? palette.highlight : null,
    };
  }

  return {
    ...graphics,
    arrange: (segment, look, frame) => arrange(shaper, segment, look, frame),
    layout,
    layoutLogo: (logo, frame, recorded) =>
      layOutLogo(graphics.Skia, logo, frame, images.imageOf(logo.imageId), recorded),
    imageOf: images.imageOf,
    runsOf: (text, fonts) => shaper.runsOf(text, fonts),
    missingFrom: (text, fonts) => shaper.runsOf(text, fonts).flatMap((run) => (run.missing ? run.text : [])),
    dispose() {
      shaper.dispose();
      images.dispose();
    },
  };
}
