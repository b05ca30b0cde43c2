import type { SkCanvas, SkPaint, SkPicture } from '@shopify/react-native-skia';
import type { Ink } from '@/captions/styles/inks';
import { centred, grown } from './geometry';
import { recordPicture } from './record';
import { release } from './release';
import type { FontChoice } from './runs';
import { EM, type Shaper } from './shaper';
import { CLAMP, NORMAL_BLUR } from './skiaEnums';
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
  gradient?: string;
  spreadEm?: number;
  blurEm?: number;
}

/** Where a gradient runs, as shares of the text size above the baseline. */
const GRADIENT = { from: 0.62, to: -0.04 };

function withPaint(Skia: SkiaApi, { color, gradient, blurEm }: Brush, draw: (paint: SkPaint) => void) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  const ends = [
    { x: 0, y: -GRADIENT.from * EM },
    { x: 0, y: -GRADIENT.to * EM },
  ] as const;
  const fade =
    gradient &&
    Skia.Shader.MakeLinearGradient(...ends, [Skia.Color(color), Skia.Color(gradient)], null, CLAMP);
  if (fade) paint.setShader(fade);
  const blur = blurEm ? Skia.MaskFilter.MakeBlur(NORMAL_BLUR, blurEm * EM, true) : null;
  if (blur) paint.setMaskFilter(blur);
  draw(paint);
  if (blur) release(blur);
  if (fade) fade.dispose();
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

  const rounded = (canvas: SkCanvas, rect: Rect, radius: number, color: string) =>
    withPaint(Skia, { color }, (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint));
  function letters(canvas: SkCanvas, brush: Brush, { xEm = 0, yEm = 0, emoji = false } = {}) {
    canvas.save();
    canvas.translate(shown.x + xEm * EM, (baseline + yEm) * EM);
    withPaint(Skia, brush, (paint) =>
      shaper.paint(canvas, text, fonts, { paint, emoji, spreadEm: brush.spreadEm }),
    );
    canvas.restore();
  }
  function cast(canvas: SkCanvas, shadow: NonNullable<Ink['shadow']>) {
    const spreadEm = shadowSpread(ink);
    letters(canvas, { ...shadow, spreadEm }, shadow);
    // Letters with no outline need a firmer edge than a blur gives.
    if (shadow.blurEm > 0 && !ink.outline)
      letters(canvas, { ...shadow, spreadEm: spreadEm / 2, blurEm: shadow.blurEm / 3 });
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
  const side = (key: string, draw: (canvas: SkCanvas) => void) =>
    once(shape + key, () => recordPicture(Skia, limit, draw));
  return {
    back: side(backInk, (canvas) => {
      const { pill, shadow, outline } = ink;
      if (pill) rounded(canvas, grown(shown, PILL.paddingX * EM, 0), PILL.radius * EM, pill);
      if (shadow) cast(canvas, shadow);
      const edge = Math.min(outlineEm, 0.06) * EM;
      for (const { rect, color } of bars) {
        if (outline) rounded(canvas, grown(rect, edge, edge), 0.05 * EM + edge, outline.color);
        rounded(canvas, rect, 0.05 * EM, color);
      }
      if (outline) letters(canvas, { color: outline.color, spreadEm: outlineEm });
    }),
    front: side(`${ink.color}${ink.gradient}`, (canvas) =>
      letters(canvas, { color: ink.color, gradient: ink.gradient }, { emoji: true }),
    ),
  };
}
