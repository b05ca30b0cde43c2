import { colourDistance, frameAt, pixelAt } from '../../tests/support/frames';
import { ffmpeg, makeVideo } from '../../tests/support/videos';
import { expect, startAsNewUser, test } from '../support/app';
import { burnAndSave, openExport } from '../support/exportScreen';
import { A_CAPTION } from '../support/media';

test("a true estimate of free space can refuse an export, and Chromium's constant one is not believed", async ({
  page,
}) => {
  await startAsNewUser(page);
  await openExport(page, makeVideo({ width: 160, height: 160, seconds: 1 }), A_CAPTION);
  const estimate = (free) =>
    page.evaluate(
      (free) => (navigator.storage.estimate = async () => ({ usage: 12_345, quota: 12_345 + free })),
      free,
    );
  await estimate(1_000_000);
  await page.getByRole('button', { name: 'Burn in captions' }).click();
  await expect(page.getByText(/is free/).first()).toBeVisible();

  await estimate(10 * 2 ** 30);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(/^\d+ KB/).first()).toBeVisible();
  await expect(page.getByText(/GB free/)).toBeHidden();
});

test('HDR10 is previewed in the colours of its export', async ({ page }, info) => {
  const hdr = '-c:v vp9 -deadline realtime -color_trc smpte2084 -color_primaries bt2020 -colorspace bt2020nc';
  const video = makeVideo({
    ...{ width: 128, height: 128, seconds: 1, audio: false, background: '0xc85028', args: hdr.split(' ') },
    filters:
      'zscale=tin=bt709:pin=bt709:min=bt709:t=smpte2084:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le',
  });
  await startAsNewUser(page);
  await openExport(page, video, A_CAPTION);
  const shown = async () => {
    const { x, y, width } = await page.getByTestId('video-preview').boundingBox();
    const path = info.outputPath('preview.png');
    await page.screenshot({ path, clip: { x: x + width / 2, y: y + 20, width: 4, height: 4 } });
    return [...ffmpeg(['-i', path, '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-']).subarray(0, 3)];
  };
  const url = page.url();
  const exported = pixelAt(frameAt((await burnAndSave(page)).path, 0), 64, 8);
  await page.goto(url.replace(/export$/, 'editor'));
  await expect.poll(async () => colourDistance(await shown(), exported)).toBeLessThan(6);
});
