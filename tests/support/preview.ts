import { layersOf } from '@/captions/layers';
import { ANIMATION_IDS } from '@/captions/animations';
import { firstEndingAfter, lookOf } from '@/captions/model';
import { DEFAULT_LOOK, STYLE_PRESETS } from '@/captions/styles/presets';
import { captionsOf } from '@/captions/testing/captions';
import { disposeLayout, drawCaption } from '@/rendering/draw';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';

const LOOK_MS = 800;

/** One caption for each style, animation, box mode and corner, one after another, with gaps between. */
export function everyLook() {
  const animated = (animation) => ({ style: { ...DEFAULT_LOOK.style, animation } });
  const looks = [
    ...STYLE_PRESETS.map((style) => ({ style })),
    ...ANIMATION_IDS.map(animated),
    {
      style: STYLE_PRESETS.find((style) => style.background),
      box: { mode: 'fixed', width: 0.6, height: 0.3 },
    },
    { position: { x: 0, y: 0 } },
    { position: { x: 1, y: 1 } },
  ];
  const words = (index) =>
    ['ශ්‍රී', '2,500', 'phone?'].map((text, n) => [
      text,
      index * LOOK_MS + 50 + n * 230,
      index * LOOK_MS + 270 + n * 230,
    ]);
  const captions = captionsOf(...looks.map((_, index) => words(index)));
  captions.segments.forEach((segment, index) => (segment.look = looks[index]));
  return { captions, seconds: (looks.length * LOOK_MS) / 1000 };
}

/** Gives a function that draws the captions over a frame, by the calls that the editor's preview makes. */
export async function previewOf(captions) {
  const renderer = await loadNodeRenderer(captions);
  return ({ width, height, rgba }, timeMs) => {
    const frame = { width, height, timeMs, rgba: Uint8Array.from(rgba) };
    const { segments } = layersOf(captions);
    const segment = segments[firstEndingAfter(segments, timeMs)];
    if (!segment || segment.startMs > timeMs) return frame;
    const layout = renderer.layout(segment, lookOf(captions, segment), { width, height });
    const raster = renderer.createRaster({ width, height });
    raster.repaint({ x: 0, y: 0, width, height }, (canvas) =>
      drawCaption(renderer.Skia, canvas, layout, timeMs),
    );
    const { pixels } = raster;
    for (let at = 0; at < pixels.length; at += 4) {
      const alpha = pixels[at + 3] / 255;
      for (let i = at; alpha && i < at + 3; i++)
        frame.rgba[i] = Math.round(rgba[i] + (pixels[i] - rgba[i]) * alpha);
    }
    raster.dispose();
    disposeLayout(layout);
    return frame;
  };
}

/** How far two frames lie apart in Y, Cb or Cr, from 0 to 255, over squares that average out compression. */
export function frameDifference(a, b, side = 8) {
  const across = Math.floor(Math.min(a.width, b.width) / side);
  const down = Math.floor(Math.min(a.height, b.height) / side);
  const sums = new Int32Array(across * down * 3);
  for (let y = 0; y < down * side; y++) {
    for (let x = 0; x < across * side; x++) {
      const square = (((y / side) | 0) * across + ((x / side) | 0)) * 3;
      const inA = (y * a.width + x) * 4;
      const inB = (y * b.width + x) * 4;
      for (let i = 0; i < 3; i++) sums[square + i] += a.rgba[inA + i] - b.rgba[inB + i];
    }
  }
  const gaps = new Float32Array(sums.length);
  for (let at = 0; at < sums.length; at += 3) {
    const [red, green, blue] = [sums[at], sums[at + 1], sums[at + 2]];
    const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    gaps.set(
      [luma, (blue - luma) / 1.8556, (red - luma) / 1.5748].map((gap) => Math.abs(gap) / side ** 2),
      at,
    );
  }
  return {
    worst: gaps.reduce((most, gap) => Math.max(most, gap)),
    mean: gaps.reduce((total, gap) => total + gap) / gaps.length,
  };
}
