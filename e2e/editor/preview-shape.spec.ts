import { captionsOf } from '../../src/captions/testing/captions';
import { ffmpeg, makeFile } from '../../tests/support/videos';
import { expect, startAsNewUser, test } from '../support/app';
import { burnAndSave, openExport } from '../support/exportScreen';

/** A picture or a video's first frame, as a few dozen colours. */
const coarse = (input, bytes?) =>
  ffmpeg(
    [
      '-i',
      input,
      '-frames:v',
      '1',
      '-vf',
      'scale=9:16:flags=area',
      '-f',
      'rawvideo',
      '-pix_fmt',
      'rgb24',
      '-',
    ],
    bytes,
  );

for (const fill of ['crop', 'blur']) {
  test(`the preview of a new shape matches its export, by ${fill}`, async ({ page }) => {
    const tags = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'];
    const video = makeFile('bars.mp4', [
      '-f',
      'lavfi',
      '-i',
      'smptehdbars=size=640x360:rate=5:duration=1',
      '-pix_fmt',
      'yuv420p',
      ...tags,
    ]);
    const shape = { ratio: '9:16', fill, centre: { x: 0.3, y: 0.5 } };
    await startAsNewUser(page);
    await openExport(page, video, { ...captionsOf([['.', 0, 900]]), shape });
    const preview = page.getByTestId('video-preview');
    await expect(preview.locator('video')).toHaveJSProperty('readyState', 4);
    const shown = coarse('-', await preview.screenshot());
    const exported = coarse((await burnAndSave(page)).path);
    const meanError =
      shown.reduce((sum, value, at) => sum + Math.abs(value - exported[at]), 0) / shown.length;
    expect(meanError).toBeLessThan(5);
  });
}
