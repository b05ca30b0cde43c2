import fc from 'fast-check';
import { cropAt, frameSize, groundCrop, pictureArea, RATIOS, slideAreaAt, slidesOf } from '.';

const HD = { width: 1920, height: 1080 };
const shape = (ratio, more = {}) => ({ ratio, fill: 'crop', centre: { x: 0.5, y: 0.5 }, ...more });

it.each([
  [1920, 1080, '9:16', 1080, 1920],
  [1920, 1080, '4:5', 1080, 1350],
  [1920, 1080, '16:9', 1920, 1080],
  [1280, 720, '1:1', 720, 720],
  [1080, 1920, '16:9', 1920, 1080],
  [3840, 2160, '9:16', 1216, 2160],
  [3840, 2160, '16:9', 3840, 2160],
])('makes %d×%d into %s at %d×%d', (sourceWidth, sourceHeight, ratio, width, height) => {
  expect(frameSize({ width: sourceWidth, height: sourceHeight }, shape(ratio))).toEqual({ width, height });
});

it('crops about the centre, and about a stretch’s own centre while that lasts', () => {
  const reframed = shape('9:16', { reframes: [{ startMs: 1000, endMs: 2000, centre: { x: 1, y: 0 } }] });
  expect(cropAt(HD, reframed, 999)).toEqual({ x: 656, y: 0, width: 608, height: 1080 });
  expect([1000, 1999, 2000].map((ms) => cropAt(HD, reframed, ms).x)).toEqual([1312, 1312, 656]);
});

it('shows the whole picture on a ground, unless it fills the frame already', () => {
  const blurred = shape('9:16', { fill: 'blur' });
  expect(cropAt(HD, blurred, 0)).toEqual({ x: 0, y: 0, ...HD });
  expect(pictureArea(HD, blurred, frameSize(HD, blurred))).toEqual({
    x: 0,
    y: 656,
    width: 1080,
    height: 608,
  });
  expect(groundCrop(HD, blurred)).toEqual({ x: 656, y: 0, width: 608, height: 1080 });
  expect(groundCrop(HD, shape('16:9', { fill: 'blur' }))).toBeUndefined();
});

const side = fc.integer({ min: 64, max: 4096 });
const size = fc.record({ width: side, height: side });
const share = fc.double({ min: 0, max: 1, noNaN: true });

it('keeps every crop inside its source, in the proportions of the frame', () => {
  fc.assert(
    fc.property(size, fc.constantFrom(...RATIOS), share, share, (source, ratio, x, y) => {
      const chosen = shape(ratio, { centre: { x, y } });
      const crop = cropAt(source, chosen, 0);
      const frame = frameSize(source, chosen);
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(source.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(source.height);
      expect(Math.abs((crop.width / crop.height) * (frame.height / frame.width) - 1)).toBeLessThan(0.06);
    }),
  );
});

it('covers the frame with every photo throughout its move', () => {
  fc.assert(
    fc.property(size, fc.double({ min: 0.2, max: 5, noNaN: true }), share, (frame, aspect, progress) => {
      const photos = [0, 1, 2, 3].map((index) => ({ imageId: 'a', aspect, startMs: 500 + index * 6000 }));
      const slides = slidesOf({ color: '#000000', photos }, 24_000);
      expect([slides[0].startMs, slides[3].endMs]).toEqual([0, 24_000]);
      for (const slide of slides) {
        const area = slideAreaAt(slide, frame, slide.startMs + progress * (slide.endMs - slide.startMs));
        const margins = [
          area.x,
          area.y,
          frame.width - area.x - area.width,
          frame.height - area.y - area.height,
        ];
        expect(Math.max(...margins)).toBeLessThan(1e-6);
        expect(slideAreaAt(slide, frame, slide.endMs)).not.toEqual(slideAreaAt(slide, frame, slide.startMs));
      }
    }),
  );
});
