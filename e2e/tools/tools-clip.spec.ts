import { colourDistance, decodeFrames, inspect, pixelAt } from '../../tests/support/frames';
import { markIn, sidewaysPhoto } from '../../tests/support/photos';
import { button, expect, pickFiles, test } from '../support/app';
import { openTool, saveResult, watchTraffic } from '../support/tools';

test('turns a photo into six seconds in which near moves more than far', async ({ page }) => {
  test.slow();
  await openTool(page, '3D clip', { pro: true });
  const sent = watchTraffic(page);
  const photo = { name: 'me.jpg', mimeType: 'image/jpeg', buffer: sidewaysPhoto() };
  await pickFiles(page, button(page, 'Choose a photo'), photo);

  await button(page, 'Make 3D clip').click();
  await expect(page.getByRole('progressbar', { name: 'Making your clip…' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Make 3D clip')).toBeEnabled();
  await expect(page.getByTestId('asset')).toHaveCount(0);

  await button(page, 'Make 3D clip').click();
  const { path, name } = await saveResult(page);
  const { video, format } = inspect(path);
  expect(name).toBe('me 3D.mp4');
  expect(video).toMatchObject({ codec_name: 'h264', width: 832, height: 1108, nb_frames: '144' });
  expect(Number(format.duration)).toBeCloseTo(6, 2);

  const [first, last] = decodeFrames(path, { indexes: [0, 143] });
  const travel = (colour) => Math.abs(markIn(last, colour).x - markIn(first, colour).x);
  expect(travel('red')).toBeGreaterThan(0.03);
  expect(travel('red')).toBeGreaterThan(3 * travel('blue'));
  expect(markIn(first, 'blue').y).toBeLessThan(0.1);
  for (const frame of [first, last]) {
    for (const [x, y] of [
      [0, 0],
      [831, 0],
      [0, 1107],
      [831, 1107],
    ]) {
      expect(colourDistance(pixelAt(frame, x, y), [0xb0, 0xb0, 0xb0])).toBeLessThan(10);
    }
  }
  await expect.poll(() => sent.usage).toMatchObject([{ kind: 'parallax', seconds: 6 }]);

  await button(page, 'Play').click();
  await expect
    .poll(() => page.locator('video').evaluate((player) => player.currentTime))
    .toBeGreaterThan(0.2);
});
