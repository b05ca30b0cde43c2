import { button, choice, expect, openSample, startAsNewUser, storedCaptions, test } from '../support/app';
import { drag, expectSaved, openTool } from '../support/editor';

let id;
test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  id = await openSample(page);
});

const reasons = ({ cuts = [] }) => cuts.map(({ reason }) => reason);

test('the ends are trimmed by their handles, a word is cut, and each is restored on its own', async ({
  page,
}) => {
  const [word] = (await storedCaptions(page, id)).segments[0].words;
  await openTool(page, 'Cut');
  await button(page, 'Cut word from video').click();
  await expect(button(page, 'Restore word')).toBeVisible();
  await drag(page, page.getByTestId('trim-end-handle'), -60);
  await expectSaved(page, id, reasons).toEqual(['words', 'trimEnd']);
  await expect(page.getByTestId('cut-marks')).toBeVisible();
  const { cuts, segments } = await storedCaptions(page, id);
  expect(cuts[0].startMs).toBeLessThanOrEqual(word.startMs + 40);
  expect(segments[0].words[0]).toEqual(word);

  const { x, width } = await page.getByTestId('cut-marks').boundingBox();
  const { y } = await page.getByTestId('timeline').boundingBox();
  await page.mouse.click(x + width - 10, y + 25);
  await button(page, 'Restore this cut').click();
  await expectSaved(page, id, reasons).toEqual(['words']);
  await openTool(page, 'Sound');
  await page.getByRole('switch', { name: 'Even out the sound' }).click();
  await expectSaved(page, id, ({ sound }) => sound).toEqual({ level: true });
});

test('a crop is dragged for all captions or one, and shows the same on Export', async ({ page }) => {
  const preview = page.getByTestId('video-preview').filter({ visible: true });
  /** How far down the source the frame begins, as a share of its height. */
  async function cropTop() {
    const [frame, video] = [await preview.boundingBox(), await preview.locator('video').boundingBox()];
    return Number(((frame.y - video.y) / video.height).toFixed(2)) + 0;
  }
  await openTool(page, 'Shape');
  await choice(page, '1:1').click();
  await expect.poll(cropTop).toBe(0.22);
  await drag(page, preview, 0, 200);
  await expect.poll(cropTop).toBe(0);

  await button(page, 'Next caption').click();
  await choice(page, 'This caption').click();
  await drag(page, preview, 0, -200);
  await expect.poll(cropTop).toBeGreaterThan(0.25);
  await button(page, 'Next caption').click();
  await expect.poll(cropTop).toBe(0);

  await button(page, 'Export').click();
  await expect(button(page, 'Burn in captions')).toBeVisible();
  await expect(preview).toHaveCount(1);
  const { width, height } = await preview.boundingBox();
  expect([width / height, await cropTop()]).toEqual([1, 0]);
});
