import { button, choice, expect, test } from '../support/app';
import { buyPro } from '../support/signIn';
import { asSpoken, openTranscript, row, rows } from '../support/transcript';

const word = (page, name) => page.getByRole('checkbox', { name, exact: true });
const openCuts = (page) => button(page, 'Cut the video').click();

/** Plays from the start, and gives every moment of the source that the player passed through. */
async function momentsPlayed(page, untilMs) {
  await page.evaluate(() => {
    const video = [...document.querySelectorAll('video')].at(-1);
    window.played = () =>
      Array.from({ length: video.played.length }, (_, at) => [
        video.played.start(at) * 1000,
        video.played.end(at) * 1000,
      ]);
  });
  await button(page, 'Play').click();
  await page.waitForFunction((ms) => window.played().at(-1)?.[1] > ms, untilMs);
  return page.evaluate('played()');
}

test('chosen words are cut, skipped in the preview, struck through in review, and restored after a reload', async ({
  page,
}) => {
  const { words } = await openTranscript(page, { captions: asSpoken });
  await openCuts(page);
  await word(page, 'බලන්නේ').click();
  await word(page, 'camera').click();
  await button(page, 'Cut from video').click();
  await expect(page.getByRole('checkbox', { name: /, cut$/ })).toHaveCount(6);

  await word(page, 'අද').click();
  await button(page, 'Clear the choice').click();
  const played = await momentsPlayed(page, words[8].endMs);
  const middle = words[4];
  expect(played.filter(([from, to]) => from < middle.endMs && to > middle.startMs)).toEqual([]);

  await button(page, 'Back').click();
  await expect(rows(page).getByText('phone', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await openCuts(page);
  await page.reload();
  await word(page, 'phone, cut').click();
  await button(page, 'Restore').click();
  await expect(word(page, 'phone')).toBeVisible();
  await button(page, /See and restore cuts/).click();
  await button(page, 'Restore all').click();
  await expect(page.getByText('Nothing is cut.')).toBeVisible();
});

test('cutting a caption differs from deleting it, and cutting everything is refused', async ({ page }) => {
  const { savedTexts } = await openTranscript(page, { captions: asSpoken });
  const texts = await savedTexts();
  await row(page, 'camera').click();
  await button(page, 'Cut from video').click();
  await expect(button(page, 'Restore to video')).toBeVisible();
  expect(await savedTexts()).toEqual(texts);

  await openCuts(page);
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await button(page, 'Cut from video').click();
  await expect(page.getByText('That would cut the whole video.')).toBeVisible();
});

test('fillers are offered as a list, and only the ticked ones go', async ({ page }) => {
  const renamed = { 1: 'අහ්,', 2: 'ඉතින්,', 8: 'um' };
  await openTranscript(page, {
    captions: (words) => asSpoken(words.map((each, at) => ({ ...each, text: renamed[at] ?? each.text }))),
  });
  await openCuts(page);
  await button(page, 'Remove fillers').click();
  const offers = page.getByRole('dialog').getByRole('checkbox');
  await expect(offers).toHaveCount(3);
  await expect(offers.nth(1)).not.toBeChecked();
  await offers.nth(2).click();
  await button(page, 'Cut from video (1)').click();
  await expect(page.getByRole('checkbox', { name: /, cut$/ })).toHaveText(['අහ්,']);
  await button(page, 'Undo').click();
  await expect(page.getByText('Nothing is cut.')).toBeVisible();
});

test('a suggested clip is a project that outlives the one it came from', async ({ page }) => {
  const { google } = await openTranscript(page, { captions: asSpoken, key: true });
  const review = page.url();
  await page.goto('/');
  await buyPro(page);
  await page.goto(review);
  await openCuts(page);
  await button(page, 'Suggest clips').click();
  await button(page, 'Find clips').click();
  expect(JSON.stringify(await google.generations())).not.toContain('camera');
  await button(page, 'Agree and send').click();
  await button(page.getByTestId('suggested-clip').first(), 'Make clip').click();
  await expect(button(page, 'Made')).toBeVisible();

  await page.goto('/');
  await button(page, 'Options for video').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog').last(), 'Delete').click();
  await expect(button(page, 'Options for video')).toHaveCount(0);
  await page.reload();
  await button(page, /^අද අපි බලන්නේ අලුත්/).click();
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Continue to editor').click();
  await button(page, 'Export').click();
  await expect(choice(page, 'SRT')).toBeVisible();
  await expect
    .poll(() =>
      page
        .locator('video')
        .last()
        .evaluate((video) => video.duration),
    )
    .toBeCloseTo(12, 0);
});
