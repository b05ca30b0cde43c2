import type { SkImage } from '@shopify/react-native-skia';
import { sourceTime } from '@/captions/cuts';
import { type Slide, slideAreaAt } from '@/captions/framing';
import { firstEndingAfter, type Size } from '@/captions/model';
import { LINEAR_MIPMAP, NO_MIPMAP, OPAQUE, RGBA_8888, SMOOTH, STRAIGHT_ALPHA } from '@/rendering/skiaEnums';
import type { CaptionRenderer } from '@/rendering/types';
import type { ExportPlan, Ground } from '../plan';
import type { Drawings } from './types';

const whole = ({ width, height }: Size) => ({ x: 0, y: 0, width, height });

function imageFrom({ Skia }: CaptionRenderer, pixels: Uint8Array, { width, height }: Size, opaque = false) {
  const data = Skia.Data.fromBytes(pixels);
  const format = { width, height, colorType: RGBA_8888, alphaType: opaque ? OPAQUE : STRAIGHT_ALPHA };
  const image = Skia.Image.MakeImage(format, data, width * 4);
  data.dispose();
  return image;
}

/** A copy of a photo that is no larger than it ever shows, so that each frame needs only the cheapest sampling. */
function photoFor(renderer: CaptionRenderer, slide: Slide, frame: Size): SkImage | null {
  const photo = renderer.imageOf(slide.imageId);
  if (!photo) return null;
  const full = { width: photo.width(), height: photo.height() };
  const shownWidth = Math.max(
    ...[slide.startMs, slide.endMs].map((ms) => slideAreaAt(slide, frame, ms).width),
  );
  const scale = Math.min(1, shownWidth / full.width);
  const size = { width: Math.ceil(full.width * scale), height: Math.ceil(full.height * scale) };
  const raster = renderer.createRaster(size);
  raster.repaint(whole(size), (canvas) =>
    canvas.drawImageRectOptions(photo, whole(full), whole(size), SMOOTH, LINEAR_MIPMAP),
  );
  raster.dispose();
  return imageFrom(renderer, raster.pixels, size, true);
}

/**
 * Photos with the drawings over them, as one sprite that fills the frame. Skia moves a photo by fractions of a
 * pixel, where a video filter would make it judder, and both engines then show the same.
 */
export function slideshow(
  renderer: CaptionRenderer,
  { output, ranges }: ExportPlan,
  { color, slides }: Extract<Ground, { kind: 'colour' }>,
  { stills, sprites }: Drawings,
): Drawings['sprites'] & { dispose(): void } {
  const rect = whole(output);
  const raster = renderer.createRaster(rect);
  const stillImages = stills.map((still) => ({
    ...still,
    image: imageFrom(renderer, still.pixels, still.rect),
  }));
  let photo: { slide: Slide; image: SkImage | null } | undefined;
  let caption: { key: string | null; image: SkImage | null } | undefined;

  function render(timeMs: number) {
    const sourceMs = sourceTime(ranges, timeMs);
    const slide = slides[Math.min(slides.length - 1, firstEndingAfter(slides, sourceMs))]!;
    if (photo?.slide !== slide) {
      photo?.image?.dispose();
      photo = { slide, image: photoFor(renderer, slide, output.picture) };
    }
    const key = sprites.keyAt(timeMs);
    if (caption?.key !== key) {
      caption?.image?.dispose();
      caption = {
        key,
        image: key === null ? null : imageFrom(renderer, sprites.render(timeMs), sprites.rect),
      };
    }
    const { image } = photo;
    const shown = stillImages.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    const overlays = [...shown, { image: caption.image, rect: sprites.rect }];
    raster.repaint(rect, (canvas) => {
      canvas.drawColor(renderer.Skia.Color(color));
      if (image) {
        const size = { width: image.width(), height: image.height() };
        canvas.drawImageRectOptions(
          image,
          whole(size),
          slideAreaAt(slide, output.picture, sourceMs),
          SMOOTH,
          NO_MIPMAP,
        );
      }
      for (const overlay of overlays)
        if (overlay.image) canvas.drawImage(overlay.image, overlay.rect.x, overlay.rect.y);
    });
    return raster.pixels;
  }

  return {
    rect,
    keyAt: String,
    nextChangeMs: (timeMs) => timeMs + 1,
    render,
    changed: () => [rect],
    dispose() {
      for (const held of [photo, caption, ...stillImages]) held?.image?.dispose();
      raster.dispose();
    },
  };
}
