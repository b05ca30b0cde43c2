import type { SkCanvas, SkPaint, SkPicture } from '@shopify/react-native-skia';
import type { Ink } from '@/captions/styles/inks';
import { centred, grown } from './geometry';
import { release } from './release';
import { EM, type FontChoice, type Shaper } from './shaper';
import { INTERSECT, NORMAL_BLUR, ROUND_JOIN, STROKE } from './skiaEnums';
import { CARET, PILL, shadowSpread, UNDERLINE } from './spacing';
import type { Face, PlacedWord, Rect, SkiaApi } from './types';

export interface Pen {
  Skia: SkiaApi;
  shaper: Shaper;
  fonts: FontChoice;
  /** How far the baseline lies under a word's centre, as a share of the text size. */
  baseline: number;
  /** Gives the picture with this key, recording it only if there is none yet. */
  once: (key: string, record: () => SkPicture) => SkPicture;
}

interface Brush {
  color: string;
  spreadEm?: number;
  blurEm?: number;
}

function withPaint(Skia: SkiaApi, { color, spreadEm, blurEm }: Brush, draw: (paint: SkPaint) => void) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (spreadEm) {
    paint.setStyle(STROKE);
    paint.setStrokeJoin(ROUND_JOIN);
    paint.setStrokeWidth(2 * spreadEm * EM);
  }
  const blur = blurEm ? Skia.MaskFilter.MakeBlur(NORMAL_BLUR, blurEm * EM, true) : null;
  if (blur) paint.setMaskFilter(blur);
  draw(paint);
  if (blur) release(blur);
  paint.dispose();
}

/**
 * Records a word around its own centre, `EM` units to the text size. With `typed`, only that beginning of
 * the word is drawn, in its final place and followed by a caret.
 */
export function recordFace(
  { Skia, shaper, fonts, baseline, once }: Pen,
  word: PlacedWord,
  ink: Ink,
  typed?: string,
): Face {
  const unit = EM / word.em;
  const { ink: bounds } = word;
  const limit = {
    x: bounds.x * unit,
    y: bounds.y * unit,
    width: bounds.width * unit,
    height: bounds.height * unit,
  };
  const text = typed ?? word.text;
  const fullWidth = shaper.measure(word.text, fonts).width * EM;
  const height = word.height * unit;
  const shown = { x: -fullWidth / 2, y: -height / 2, width: shaper.measure(text, fonts).width * EM, height };
  const outlineEm = ink.outline?.widthEm ?? 0;

  const bars: { rect: Rect; color: string }[] = [];
  if (ink.underline) {
    const thickness = UNDERLINE.thickness * EM;
    bars.push({ rect: { ...shown, y: height / 2 - thickness, height: thickness }, color: ink.underline });
  }
  if (typed !== undefined) {
    const x = shown.x + shown.width + (CARET.gap + CARET.width / 2) * EM;
    bars.push({ rect: centred({ width: CARET.width * EM, height: CARET.height * EM }, x), color: ink.color });
  }

  function record(draw: (canvas: SkCanvas) => void): SkPicture {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(limit);
    // A tower of stacked accents must not leave the area that an export repaints.
    canvas.clipRect(limit, INTERSECT, false);
    draw(canvas);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }
  const rounded = (canvas: SkCanvas, rect: Rect, radius: number, color: string) =>
    withPaint(Skia, { color }, (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint));
  function letters(canvas: SkCanvas, brush: Brush, { xEm = 0, yEm = 0, emoji = false } = {}) {
    canvas.save();
    canvas.translate(shown.x + xEm * EM, (baseline + yEm) * EM);
    withPaint(Skia, brush, (paint) => shaper.paint(canvas, text, fonts, { paint, emoji }));
    canvas.restore();
  }

  const shape = JSON.stringify([
    word.text,
    typed,
    fonts.sinhalaFontId,
    fonts.englishFontId,
    baseline,
    limit,
    height,
  ]);
  const backInk = JSON.stringify([ink.pill, ink.shadow, ink.outline, shadowSpread(ink), bars]);
  const side = (key: string, draw: (canvas: SkCanvas) => void) => once(shape + key, () => record(draw));
  return {
    back: side(backInk, (canvas) => {
      const { pill, shadow, outline } = ink;
      if (pill) rounded(canvas, grown(shown, PILL.paddingX * EM, 0), PILL.radius * EM, pill);
      if (shadow) letters(canvas, { ...shadow, spreadEm: shadowSpread(ink) }, shadow);
      const edge = Math.min(outlineEm, 0.06) * EM;
      for (const { rect, color } of bars) {
        if (outline) rounded(canvas, grown(rect, edge, edge), 0.05 * EM + edge, outline.color);
        rounded(canvas, rect, 0.05 * EM, color);
      }
      if (outline) letters(canvas, { color: outline.color, spreadEm: outlineEm });
    }),
    front: side(ink.color, (canvas) => letters(canvas, { color: ink.color }, { emoji: true })),
  };
}
