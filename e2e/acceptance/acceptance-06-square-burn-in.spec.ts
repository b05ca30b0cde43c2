import { captionsOf } from '@/captions/testing/captions';
import { decodeFrames, frameAt, inkOf } from '../../tests/support/frames';
import { frameDifference } from '../../tests/support/preview';
import { ffmpeg, makeVideo } from '../../tests/support/videos';
import { expect, startAsNewUser, test } from '../support/app';
import { burnAndSave, openExport } from '../support/exportScreen';
import { expectSoundExport } from '../support/media';

test('a 1080×1080 video keeps its size, with captions at the set position, as previewed', async ({
  page,
}) => {
  const captions = captionsOf([
    ['ශ්‍රී', 300, 600],
    ['Lanka', 600, 1400],
  ]);
  captions.look = { ...captions.look, position: { x: 0.35, y: 0.25 } };
  const source = makeVideo({ width: 1080, height: 1080, seconds: 2, frameRate: 10 });
  await startAsNewUser(page);
  await openExport(page, source, captions);
  const { path } = await burnAndSave(page);

  expectSoundExport(path, source, [1080, 1080]);
  const { left, right, top, bottom, count } = inkOf(frameAt(path, 1200));
  expect(count).toBeGreaterThan(2000);
  expect(Math.abs((left + right) / 2 - 0.35 * 1080)).toBeLessThan(20);
  expect(Math.abs((top + bottom) / 2 - 0.25 * 1080)).toBeLessThan(20);
  expect([200, 1400].map((timeMs) => inkOf(frameAt(path, timeMs)).count)).toEqual([0, 0]);

  // The preview rests at 1.2 s. Its rounded corners are left out.
  const size = { width: 120, height: 120 };
  const inner = ({ rgba }) => ({ width: 120, height: 96, rgba: rgba.subarray(12 * 120 * 4) });
  const screenshot = await page.getByTestId('video-preview').screenshot();
  const rgba = ffmpeg('-i - -vf scale=120:120:flags=area -pix_fmt rgba -f rawvideo -'.split(' '), screenshot);
  const [exported, bare] = decodeFrames(path, { indexes: [12, 19], size }).map(inner);
  const [same, different] = [exported, bare].map((frame) => frameDifference(frame, inner({ rgba })).worst);
  expect(same).toBeLessThan(different / 3);
});
