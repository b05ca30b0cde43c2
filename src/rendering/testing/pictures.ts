import { DEFAULT_LOOK, STYLE_PRESETS } from '@/captions/styles/presets';
import { sampleSegment } from '@/captions/styles/samples';
import { disposeLayout, drawCaption } from '../draw';

export const PORTRAIT = { width: 540, height: 960 };

export const lookWith = (id, style = {}, look = {}) => ({
  ...DEFAULT_LOOK,
  style: { ...STYLE_PRESETS.find((preset) => preset.id === id), ...style },
  ...look,
});

/** A caption that the line rules wrap, its third word spoken from 660 to 1360 ms. */
export function caption(text, startMs = 0) {
  const later = (span) => ({ ...span, startMs: span.startMs + startMs, endMs: span.endMs + startMs });
  const segment = sampleSegment(text);
  return { ...later(segment), words: segment.words.map((word) => ({ ...later(word), breakAfter: false })) };
}

export function paint({ createRaster }, size, draw) {
  const raster = createRaster(size);
  raster.repaint({ x: 0, y: 0, ...size }, draw);
  raster.dispose();
  return { ...size, pixels: raster.pixels };
}

/** The preview's picture, of the whole frame or of `rect`. */
export function preview(
  renderer,
  segment,
  look,
  timeMs,
  { frame = PORTRAIT, rect = { x: 0, y: 0, ...frame } } = {},
) {
  const layout = renderer.layout(segment, look, frame);
  const picture = paint(renderer, { width: rect.width, height: rect.height }, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    drawCaption(renderer.Skia, canvas, layout, timeMs);
  });
  disposeLayout(layout);
  return picture;
}

/** The edges and number of the pixels that pass `test`: by default, those that show at all. */
export function inkOf({ pixels, width, height }, test = (_r, _g, _b, alpha) => alpha > 8) {
  const ink = { count: 0, left: width, top: height, right: 0, bottom: 0 };
  for (let at = 0; at < pixels.length; at += 4) {
    if (pixels[at + 3] === 0 || !test(pixels[at], pixels[at + 1], pixels[at + 2], pixels[at + 3])) continue;
    const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
    ink.count++;
    ink.left = Math.min(ink.left, x);
    ink.top = Math.min(ink.top, y);
    ink.right = Math.max(ink.right, x + 1);
    ink.bottom = Math.max(ink.bottom, y + 1);
  }
  return ink;
}

/** How many pixels would look different over footage, by more than `tolerance` of 255. */
export function differing({ pixels: a }, { pixels: b }, tolerance = 0) {
  let count = 0;
  for (let at = 0; at < a.length; at += 4) {
    let most = Math.abs(a[at + 3] - b[at + 3]);
    for (let c = 0; c < 3; c++)
      most = Math.max(most, Math.abs(a[at + c] * a[at + 3] - b[at + c] * b[at + 3]) / 255);
    if (most > tolerance) count++;
  }
  return count;
}
