import fc from 'fast-check';
import { estimateBytes, planOutput, thumbnailSize } from './outputPlan';

const side = fc.integer({ min: 2, max: 8192 });
const anyVideo = fc.record({ width: side, height: side, frameRate: fc.integer({ min: 1, max: 960 }) });
const PORTRAIT = { width: 1080, height: 1920, frameRate: 30, durationMs: 60_000, hasAudio: true };

test("an export has the source's size, with an odd side padded by one pixel", () => {
  fc.assert(
    fc.property(anyVideo, (video) => {
      const plan = planOutput(video);
      expect(plan.picture).toEqual({ width: video.width, height: video.height });
      expect([plan.width - video.width, plan.height - video.height]).toEqual([
        video.width % 2,
        video.height % 2,
      ]);
    }),
  );
});

test('a smaller export is never larger, in size or in bit rate', () => {
  fc.assert(
    fc.property(anyVideo, fc.constantFrom(480, 720), (video, shortSide) => {
      const [full, small] = [planOutput(video), planOutput(video, { shortSide, bitsPerSecond: 2e6 })];
      expect(Math.min(small.width, small.height)).toBe(Math.min(shortSide, full.width, full.height));
      expect(small.bitsPerSecond).toBeLessThanOrEqual(Math.min(2e6, full.bitsPerSecond));
    }),
  );
});

test('a minute is estimated from its bit rates', () => {
  expect(estimateBytes(PORTRAIT)).toBe(75_960_000);
  expect(estimateBytes({ ...PORTRAIT, hasAudio: false }, { shortSide: 720, bitsPerSecond: 2e6 })).toBe(
    15_000_000,
  );
});

test('a thumbnail keeps the shape', () => {
  expect(thumbnailSize(PORTRAIT)).toEqual({ width: 270, height: 480 });
});
