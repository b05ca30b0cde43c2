import { button, choice, expect, openSample, startAsNewUser, storedCaptions, test } from '../support/app';
import { drag, expectSaved } from '../support/editor';
import { field } from '../support/transcript';

let id;
test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  id = await openSample(page);
});

const texts = ({ segments }) => segments.map(({ words }) => words.map(({ text }) => text).join(' '));

test('a tap on the caption edits it, and the tools follow what is on show', async ({ page }) => {
  const before = texts(await storedCaptions(page, id));
  const text = field(page, 'Caption text');
  await choice(page, 'Position').click();
  await expect(page.getByTestId('caption-frame')).toHaveCSS('opacity', '1');
  await page.getByTestId('caption-frame').click();
  await expect(text).toBeFocused();

  await page.getByTestId('word-chip').filter({ hasText: 'බලන්නේ' }).click();
  await button(page, 'Split here').click();
  await expect(text).toHaveValue('බලන්නේ අලුත් phone එක.');
  // A double click merges once.
  await button(page, 'Previous caption').click();
  await button(page, 'Merge with next').dblclick();
  await expect(text).toHaveValue(before[0]);

  await button(page, 'Play').click();
  await expect(text).not.toHaveValue(before[0]);
  await expect(text).toBeVisible();
  await button(page, 'Next caption').click();
  const shown = await text.inputValue();
  await text.press('Control+End');
  await button(page, 'Play').dispatchEvent('click');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.keyboard.type('!');
  await expect(button(page, 'Play')).toBeVisible();
  await expectSaved(page, id, texts).toEqual(before.map((each) => (each === shown ? `${each}!` : each)));
});

test('Undo inside an emptied field brings its text back', async ({ page }) => {
  const before = texts(await storedCaptions(page, id));
  const text = field(page, 'Caption text');
  await choice(page, 'Text').click();
  await text.fill('හෙට');
  await button(page, 'Next caption').click();
  await text.fill('');
  // A finger, unlike a mouse, leaves the focus in the field.
  await button(page, 'Undo').dispatchEvent('click');
  await expect(text).toHaveValue(before[1]);
  await choice(page, 'Style').click();
  await expectSaved(page, id, texts).toEqual(['හෙට', ...before.slice(1)]);
});

test('on a small phone the choice of captions stays in view, and the video fills the screen on request', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 660 });
  await expect(choice(page, 'Neon')).toBeInViewport();
  for (const name of ['Size', 'Fonts', 'Colours', 'Position', 'Box']) {
    await choice(page, name).click();
    await expect(choice(page, 'This caption')).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'Playback speed, 1×').click();
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 1.5);
  await button(page, 'Full screen').click();
  await expect
    .poll(async () => (await page.getByTestId('video-preview').boundingBox()).height)
    .toBeGreaterThan(560);
  await page.keyboard.press('Escape');
  await expect(choice(page, 'Box')).toBeChecked();
});

test('a wide window has the transcript beside the video, over a timeline that a click moves in', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const lines = page.getByTestId('transcript-line');
  await lines.nth(4).click();
  await expect(page.getByTestId('selected-word')).toHaveText('ශ්‍රී');
  await expect(page.getByTestId('selected-word')).toBeInViewport();
  await lines.nth(4).click();
  await expect(field(page, 'Caption text')).toBeFocused();

  for (let n = 0; n < 2; n++) await button(page, 'Zoom out').click();
  const { x, width } = await page.getByTestId('caption-chip').nth(1).boundingBox();
  const { y } = await page.getByTestId('timeline').boundingBox();
  await page.mouse.click(x + width / 2, y + 20);
  await expect(lines.nth(1)).toHaveAttribute('aria-current', 'true');
  await drag(page, page.getByTestId('timeline'), 40);
  await expect(lines.nth(1)).not.toHaveAttribute('aria-current', 'true');
});

test('a toast covers neither the header nor Play, and goes with its screen', async ({ page }) => {
  await choice(page, 'Text').click();
  await button(page, 'Whole transcript').click();
  await page.getByTestId('caption-row').first().click();
  await page.clock.install();
  await button(page, 'Delete caption').click();
  const toast = page.getByRole('alert').filter({ hasText: 'deleted' });
  const { y } = await toast.boundingBox();
  const scrubber = await page.getByTestId('scrubber').filter({ visible: true }).boundingBox();
  expect(y).toBeGreaterThan(scrubber.y + scrubber.height);
  await button(page, 'Continue to editor').click();
  await expect(button(page, 'Export')).toBeVisible();
  expect(await toast.count()).toBe(0);
});

test.describe('under a finger', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a tap on the caption leaves its field ready for typing', async ({ page }) => {
    await choice(page, 'Position').tap();
    await expect(page.getByTestId('caption-frame')).toHaveCSS('opacity', '1');
    await page.getByTestId('caption-frame').tap();
    await expect(field(page, 'Caption text')).toBeVisible();
    await page.keyboard.type('!');
    await expect(field(page, 'Caption text')).toHaveValue(/!/);
  });
});
