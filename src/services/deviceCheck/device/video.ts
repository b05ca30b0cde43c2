import type { SkImage } from '@shopify/react-native-skia';
import { createCaptions } from '@/captions/create';
import { type Captions, firstEndingAfter, type Size, type TimedWord } from '@/captions/model';
import { disposeLayout, drawCaption } from '@/rendering/draw';
import { decodeImage } from '@/rendering/images';
import { sum } from '@/utils/numbers';
import { sizeOf } from '../../images/photo';
import { thumbnailTimeMs } from '../../media/outputPlan';
import { type DeviceCheck, verdict } from './types';

const MOST_LENGTH_ERROR_MS = 100;
/** Of 255. Compression and scaling stay well below these, and a missing or misplaced caption goes far above. */
const MOST_CAPTION_ERROR = 22;
const MOST_PICTURE_ERROR = 8;

export const sampleCaptions = (words: readonly TimedWord[]): Captions => createCaptions(words, {});

export const burnIn: DeviceCheck = {
  id: 'burnIn',
  async run({ media, sample, burned }) {
    const source = await media.probe(sample.file);
    const startedMs = Date.now();
    const { file, lastResortEncoder } = await burned();
    const speed = source.durationMs / (Date.now() - startedMs);
    const { width, height, durationMs } = await media.probe(file);
    const isSame =
      width === source.width &&
      height === source.height &&
      Math.abs(durationMs - source.durationMs) <= MOST_LENGTH_ERROR_MS;
    const pace = `${speed.toFixed(1)} times as fast as it plays`;
    return [
      verdict(
        isSame,
        `${width}×${height} and ${durationMs} ms, from ${source.width}×${source.height} and ${source.durationMs} ms`,
      ),
      verdict(
        !lastResortEncoder,
        `${lastResortEncoder ? 'No H.264 encoder worked, so this is MPEG-4' : 'H.264'}, ${pace}`,
      ),
    ];
  },
};

/** Pictures are compared in squares of this side, which average out how each one smooths its edges. */
const SQUARE = 4;

/** The mean difference of two RGBA pictures, in the squares that a mask touches and in the rest. */
function differences({ width, height }: Size, a: Uint8Array, b: Uint8Array, mask: Uint8Array) {
  const gaps = { caption: [] as number[], picture: [] as number[] };
  for (let top = 0; top + SQUARE <= height; top += SQUARE) {
    for (let left = 0; left + SQUARE <= width; left += SQUARE) {
      let [red, green, blue, ink] = [0, 0, 0, 0];
      for (let i = 0; i < SQUARE ** 2; i++) {
        const at = 4 * ((top + Math.floor(i / SQUARE)) * width + left + (i % SQUARE));
        red += a[at]! - b[at]!;
        green += a[at + 1]! - b[at + 1]!;
        blue += a[at + 2]! - b[at + 2]!;
        ink += mask[at + 3]!;
      }
      gaps[ink ? 'caption' : 'picture'].push(
        (Math.abs(red) + Math.abs(green) + Math.abs(blue)) / (3 * SQUARE ** 2),
      );
    }
  }
  return {
    caption: sum(gaps.caption) / gaps.caption.length,
    picture: sum(gaps.picture) / gaps.picture.length,
  };
}

export const picture: DeviceCheck = {
  id: 'picture',
  async run({ media, sample, ...tools }) {
    const renderer = await tools.renderer();
    const { Skia } = renderer;
    const video = await media.probe(sample.file);
    const files = [await media.thumbnail(sample.file), await media.thumbnail((await tools.burned()).file)];
    const [source, exported] = files.map((bytes) => decodeImage(Skia, bytes)!) as [SkImage, SkImage];
    const timeMs = thumbnailTimeMs(video);
    const { segments, look } = sampleCaptions(sample.words);
    const layout = renderer.layout(segments[firstEndingAfter(segments, timeMs)]!, look, video);
    const size = sizeOf(source);
    const raster = renderer.createRaster(size);

    function pixelsOf(image: SkImage | null, captioned: boolean) {
      raster.repaint({ x: 0, y: 0, ...size }, (canvas) => {
        if (image) canvas.drawImage(image, 0, 0);
        canvas.save();
        canvas.scale(size.width / video.width, size.height / video.height);
        if (captioned) drawCaption(Skia, canvas, layout, timeMs);
        canvas.restore();
      });
      return raster.pixels.slice();
    }

    try {
      const off = differences(size, pixelsOf(exported, false), pixelsOf(source, true), pixelsOf(null, true));
      const line = `Of 255, the caption is ${off.caption.toFixed(1)} from the preview, and the picture ${off.picture.toFixed(1)}`;
      return [verdict(off.caption <= MOST_CAPTION_ERROR && off.picture <= MOST_PICTURE_ERROR, line)];
    } finally {
      for (const each of [source, exported, raster]) each.dispose();
      disposeLayout(layout);
    }
  },
};
