import { inspect } from '../../tests/support/frames';
import { makeVideo } from '../../tests/support/videos';
import { addVideo, button, choice, download, expect, startAsNewUser, test } from '../support/app';
import { burnAndSave, holdEncoders, openExport } from '../support/exportScreen';
import { A_CAPTION } from '../support/media';

const clip = (name) => makeVideo({ width: 180, height: 320, seconds: 2, name });

test.beforeEach(({ page }) => startAsNewUser(page));

test('a smaller export with an awkward name and PCM sound is saved, counted, kept and deleted', async ({
  page,
}) => {
  const name = `-ශ්‍රී "it's": 100%.mov`;
  const source = makeVideo({
    width: 810,
    height: 1440,
    seconds: 1,
    frameRate: 15,
    name,
    args: ['-c:a', 'pcm_s16le'],
  });
  await openExport(page, source, A_CAPTION);
  await choice(page, /^WhatsApp, 720 × 1280, about \d+ KB/).click();
  const usage = page.waitForRequest(
    (request) => request.url().endsWith('/usage') && request.method() === 'POST',
  );
  const saved = await burnAndSave(page);
  expect(saved.name).toBe("-ශ්රී it's 100 captioned.mp4");
  expect(inspect(saved.path)).toMatchObject({
    video: { width: 720, height: 1280 },
    audio: { codec_name: 'aac' },
  });
  expect((await usage).postDataJSON()).toMatchObject({ kind: 'export', seconds: 1 });

  await page.reload();
  const again = await download(page, button(page, 'Save MP4 · 720 × 1280'));
  expect(inspect(again.path).format.size).toBe(inspect(saved.path).format.size);
  await button(page, 'Delete MP4 · 720 × 1280').click();
  await button(page, 'Delete').click();
  await expect(page.getByTestId('export-history')).toBeHidden();
});

test('an export can be cancelled, and the next carries on when the screen is left', async ({ page }) => {
  await openExport(page, clip('Holiday.mp4'), A_CAPTION);
  const release = await holdEncoders(page);
  await button(page, 'Burn in captions').click();
  await expect(page.getByRole('progressbar', { name: 'Burning in captions' })).toBeVisible();
  await button(page, 'Cancel export').click();
  await button(page, 'Burn in captions').click();
  await expect(button(page, 'Cancel export')).toBeVisible();
  await expect(page.getByTestId('export-history')).toBeHidden();

  await button(page, 'Back').click();
  await release();
  await expect(page.getByText('Holiday is exported')).toBeVisible();
  await button(page, 'Open').click();
  await expect(page.getByText('Your video is ready')).toBeVisible();
});

test('too little space is refused first, with the amounts', async ({ page }) => {
  await openExport(page, clip(), A_CAPTION);
  await page.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 3 * 2 ** 20, usage: 0 })));
  await button(page, 'Burn in captions').click();
  await expect(page.getByRole('alert')).toContainText(/needs about \d+ MB, and only 3 MB is free/);
});

test('a Pro animation without Pro asks to switch or upgrade', async ({ page }) => {
  const { look } = A_CAPTION;
  await openExport(page, clip(), {
    ...A_CAPTION,
    look: { ...look, style: { ...look.style, animation: 'pop' } },
  });
  await button(page, 'Burn in captions').click();
  await button(page, 'Upgrade to Pro').click();
  await expect(page.getByTestId('paywall')).toContainText('These captions use Pro');
  await page.goBack();
  await button(page, 'Burn in captions').click();
  await button(page, 'Switch to a free style').click();
  expect(inspect((await burnAndSave(page)).path).video.width).toBe(180);
});

test('several projects burn in a row', async ({ page }) => {
  for (const name of ['One.mp4', 'Two.mp4', 'Three.mp4']) {
    await addVideo(page, clip(name));
    await button(page, 'Type captions').click();
    await page.getByLabel("New caption's text").fill('ආයුබෝවන්');
    await button(page, 'Add caption').click();
    await button(page, name === 'Three.mp4' ? 'Continue to editor' : 'Back').click();
  }
  await button(page, 'Export').click();
  await button(page, 'Export several').click();
  const release = await holdEncoders(page);
  await button(page, 'Select all').click();
  await button(page, 'Burn in (3)').click();
  await expect(page.getByText('Waiting for its turn')).toHaveCount(2);
  await button(page, 'Cancel the export of Two').click();
  await release();
  await expect(page.getByText(/^Done · /)).toHaveCount(2);
  const saved = [];
  page.on('download', (file) => saved.push(file.suggestedFilename()));
  await button(page, 'Save all (2)').click();
  await expect.poll(() => saved.sort()).toEqual(['One captioned.mp4', 'Three captioned.mp4']);

  await button(page, 'Open the export of One').click();
  await button(page, /^Delete MP4/).click();
  await button(page, 'Delete').click();
  await button(page, 'Export several').click();
  await expect(page.getByText(/^Done · /)).toHaveCount(1);
});

test('an export shows on Home, goes on after a reload, plays, and is marked once it is out of date', async ({
  page,
}) => {
  await openExport(page, clip('Holiday.mp4'), A_CAPTION);
  const exportScreen = page.url();
  await holdEncoders(page);
  await button(page, 'Burn in captions').click();
  await expect(button(page, 'Cancel export')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('project-card')).toContainText(/Exporting \d+%/);

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(exportScreen);
  await expect(page.getByText('Your video is ready')).toBeVisible();
  const history = page.getByTestId('export-history');
  await expect(history).toContainText(A_CAPTION.look.style.name);
  await button(page, /^Play MP4/).click();
  await button(page.getByRole('dialog'), 'Play').click();
  await expect
    .poll(() =>
      page
        .getByRole('dialog')
        .locator('video')
        .evaluate((video) => video.currentTime),
    )
    .toBeGreaterThan(0.2);

  await page.goto(exportScreen.replace('export', 'transcript'));
  await page.getByTestId('caption-row').first().click();
  await page.getByLabel('Caption text', { exact: true }).fill('Changed');
  await button(page, 'Continue to editor').click();
  await button(page, 'Export').click();
  await expect(history).toContainText('Out of date');
  await expect(button(page, 'Burn in captions')).toBeVisible();
});
