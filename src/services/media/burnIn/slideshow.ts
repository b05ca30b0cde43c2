import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { sourceTime } from '@/captions/cuts';
import { type Slide, slideAreaAt } from '@/captions/framing';
import { firstEndingAfter, type Size } from '@/captions/model';
import { LINEAR_MIPMAP, OPAQUE, RGBA_8888, SMOOTH, STRAIGHT_ALPHA } from '@/rendering/skiaEnums';
import type { CaptionRenderer, Rect } from '@/rendering/types';
import { openWarp } from '../../parallax/warp';
import type { ExportPlan, Ground } from '../plan';
import type { Drawings } from './types';

/** Plain sampling of a photo that shows any smaller than this would shimmer as it moves. */
const LEAST_SCALE = 0.6;
const TWO_TRIANGLES = [0, 1, 2, 1, 3, 2];

const whole = ({ width, height }: Size) => ({ x: 0, y: 0, width, height });
const cornersOf = ({ x, y, width, height }: Rect) =>
  [y, y + height].flatMap((top) => [x, x + width].map((left) => ({ x: left, y: top })));

function imageFrom({ Skia }: CaptionRenderer, pixels: Uint8Array, { width, height }: Size, opaque = false) {
  // A phone reads the whole underlying buffer, whatever part of it the array covers.
  const data = Skia.Data.fromBytes(pixels.length === pixels.buffer.byteLength ? pixels : pixels.slice());
  const format = { width, height, colorType: RGBA_8888, alphaType: opaque ? OPAQUE : STRAIGHT_ALPHA };
  const image = Skia.Image.MakeImage(format, data, width * 4);
  data.dispose();
  if (!image) throw new Error(`No memory for a ${width}×${height} picture`);
  return image;
}

function painted(renderer: CaptionRenderer, size: Size, paint: (canvas: SkCanvas) => void): SkImage {
  const raster = renderer.createRaster(size);
  raster.repaint(whole(size), paint);
  raster.dispose();
  return imageFrom(renderer, raster.pixels, size, true);
}

/** Draws one slide at any place. A photo that the device has lost gives way to the colour. */
function openSlide(
  renderer: CaptionRenderer,
  slide: Slide,
  color: string,
  { picture, width, height }: ExportPlan['output'],
) {
  const photo = renderer.imageOf(slide.imageId);
  const shown = slideAreaAt(slide, picture, slide.startMs);
  const size = { width: Math.ceil(shown.width), height: Math.ceil(shown.height) };
  const image =
    photo && size.width >= LEAST_SCALE * photo.width()
      ? photo
      : painted(renderer, size, (canvas) => {
          if (!photo) return canvas.drawColor(renderer.Skia.Color(color));
          const full = whole({ width: photo.width(), height: photo.height() });
          canvas.drawImageRectOptions(photo, full, whole(size), SMOOTH, LINEAR_MIPMAP);
        });
  const corners = cornersOf(whole({ width: image.width(), height: image.height() }));
  const warp = openWarp(renderer, { image, corners, triangles: TWO_TRIANGLES }, { width, height });
  if (image !== photo) image.dispose();
  return warp;
}

/** Lays a picture over the rows of a frame that it covers, which spares Skia all the others. */
function openBand(renderer: CaptionRenderer, frame: Size, rect: Rect) {
  const size = { width: frame.width, height: rect.height };
  const raster = renderer.createRaster(size);
  return {
    draw(pixels: Uint8Array, image: SkImage) {
      const rows = pixels.subarray(rect.y * frame.width * 4, (rect.y + rect.height) * frame.width * 4);
      const under = imageFrom(renderer, rows, size, true);
      raster.repaint(whole(size), (canvas) => {
        canvas.drawImage(under, 0, 0);
        canvas.drawImage(image, rect.x, 0);
      });
      under.dispose();
      rows.set(raster.pixels);
    },
    dispose: () => raster.dispose(),
  };
}

/**
 * Photos with the drawings over them, as one sprite that fills the frame. A photo moves by fractions of a pixel
 * here, where a video filter would make it judder, and both engines then show the same.
 */
export function slideshow(
  renderer: CaptionRenderer,
  { output, ranges }: ExportPlan,
  { color, slides }: Extract<Ground, { kind: 'colour' }>,
  { stills, sprites }: Drawings,
): Drawings['sprites'] & { dispose(): void } {
  const fixed = stills.map((still) => ({
    ...still,
    image: imageFrom(renderer, still.pixels, still.rect),
    band: openBand(renderer, output, still.rect),
  }));
  let photo: { slide: Slide; warp: ReturnType<typeof openWarp> } | undefined;
  let caption: { key: string; image: SkImage } | undefined;
  let captionBand: ReturnType<typeof openBand> | undefined;

  function render(timeMs: number) {
    const sourceMs = sourceTime(ranges, timeMs);
    const slide = slides[Math.min(slides.length - 1, firstEndingAfter(slides, sourceMs))]!;
    if (photo?.slide !== slide) {
      const warp = openSlide(renderer, slide, color, output);
      photo?.warp.dispose();
      photo = { slide, warp };
    }
    const pixels = photo.warp.draw(cornersOf(slideAreaAt(slide, output.picture, sourceMs)));
    for (const { startMs, endMs, band, image } of fixed) {
      if (startMs <= timeMs && timeMs < endMs) band.draw(pixels, image);
    }
    const key = sprites.keyAt(timeMs);
    if (key === null) return pixels;
    if (caption?.key !== key) {
      const image = imageFrom(renderer, sprites.render(timeMs), sprites.rect);
      caption?.image.dispose();
      caption = { key, image };
    }
    (captionBand ??= openBand(renderer, output, sprites.rect)).draw(pixels, caption.image);
    return pixels;
  }

  return {
    rect: whole(output),
    keyAt: String,
    nextChangeMs: (timeMs) => timeMs + 1,
    render,
    dispose() {
      const held = [
        photo?.warp,
        caption?.image,
        captionBand,
        ...fixed.flatMap(({ image, band }) => [image, band]),
      ];
      for (const each of held) each?.dispose();
    },
  };
}
