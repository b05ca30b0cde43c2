import { titleCaptions } from '@/captions/branding/titles';
import type { Layers } from '@/captions/layers';
import { lookOf, type Size, type Span } from '@/captions/model';
import { disposeLayout, drawCaption } from './draw';
import { centreOf, moved, snapped } from './geometry';
import type { CaptionLayout, CaptionRenderer, Rect } from './types';

/** A title or the logo: one small picture that lies over every frame of its span. The logo's never ends. */
export interface Still extends Span {
  /** In frame pixels, with even edges. */
  rect: Rect;
  /** Straight-alpha RGBA of `rect`'s size, the caller's to keep. */
  pixels: Uint8Array;
}

function stillOf(renderer: CaptionRenderer, layout: CaptionLayout): Still {
  const { startMs, endMs } = layout.timeline;
  const rect = snapped(moved(layout.reach, centreOf(layout)), layout.frame, 2);
  const raster = renderer.createRaster(rect);
  raster.repaint({ ...rect, x: 0, y: 0 }, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    drawCaption(renderer.Skia, canvas, layout, startMs);
  });
  raster.dispose();
  disposeLayout(layout);
  return { startMs, endMs, rect, pixels: raster.pixels };
}

/** The logo and the titles, from the back to the front. The captions' sprite goes over them all. */
export function drawStills(renderer: CaptionRenderer, layers: Layers, frame: Size): Still[] {
  const logo = layers.logo ? [stillOf(renderer, renderer.layoutLogo(layers.logo, frame))] : [];
  const titles = titleCaptions(layers.titles, layers.look.style);
  return [
    ...logo,
    ...titles.map((title) => stillOf(renderer, renderer.layout(title, lookOf(layers, title), frame))),
  ];
}
