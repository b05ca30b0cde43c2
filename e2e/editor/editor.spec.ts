import { button, choice, expect, openSample, startAsNewUser, storedCaptions, test } from '../support/app';
import { drag, expectSaved } from '../support/editor';
import { buyPro } from '../support/signIn';

let id;
test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  id = await openSample(page);
});

const style = (captions) => captions.look.style;

test('a style, its colours and its size survive a reload, and can be saved for other projects', async ({
  page,
}) => {
  await choice(page, 'Impact').click();
  await choice(page, 'Colours').click();
  await choice(page, 'Pink').click();
  await choice(page, 'Background').click();
  await choice(page, 'Custom colour').click();
  await page.getByTestId('colour-picker').click({ position: { x: 200, y: 40 } });
  await expectSaved(page, id, (captions) => style(captions).background).toMatch(/^#(?!ffe11a)/);
  await page.getByLabel('Colour code').fill('not a colour');
  await expect(button(page, 'Done')).toBeDisabled();
  await page.getByLabel('Colour code').fill('123456');
  await button(page, 'Done').click();
  await choice(page, 'Size').click();
  await button(page, 'Increase Text size').click();
  await choice(page, 'Kits').click();
  await button(page, 'Save as kit').click();
  await page.getByLabel('Name', { exact: true }).fill('මගේ brand');
  await button(page, 'Save').click();
  await expectSaved(page, id, style).toMatchObject({
    name: 'මගේ brand',
    englishFontId: 'anton',
    color: '#ff4fa3',
    background: '#123456ff',
  });

  await page.reload();
  await choice(page, 'Kits').click();
  await expect(choice(page, 'මගේ brand')).toBeChecked();
});

test('a Pro style shows on the video before the Paywall, and is kept once Pro is bought', async ({
  page,
}) => {
  await choice(page, 'Animation').click();
  await choice(page, 'Pop, needs Pro').click();
  await expect(page.getByText('Previewing Pop')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Unlock with Pro').click();
  await buyPro(page);
  await expectSaved(page, id, style).toMatchObject({ animation: 'pop' });
  await choice(page, 'Smart').click();
  await choice(page, 'Numbers').click();
  await expectSaved(page, id, style).toMatchObject({ smart: 'numbers', animation: 'pop' });
});

test('a drag on the video moves all captions or one, and snaps to the middle', async ({ page }) => {
  await choice(page, 'Position').click();
  await choice(page, 'TikTok').click();
  await expect(page.getByTestId('safe-zone')).toBeVisible();
  await expect(page.getByTestId('caption-frame')).toHaveCSS('opacity', '1');
  await drag(page, page.getByTestId('video-preview'), 2, -150);
  await expectSaved(page, id, ({ look }) => look.position.y).toBeLessThan(0.45);
  const { position } = (await storedCaptions(page, id)).look;
  expect(position.x).toBe(0.5);

  await button(page, 'Next caption').click();
  await choice(page, 'This caption').click();
  await choice(page, 'Top').click();
  await expectSaved(page, id, ({ segments }) =>
    segments.slice(0, 3).map(({ look }) => look?.position.y),
  ).toEqual([undefined, 0.18, undefined]);
  expect((await storedCaptions(page, id)).look.position).toEqual(position);

  await button(page, 'Make this caption look like the rest').click();
  await expectSaved(page, id, ({ segments }) => segments[1].look).toBeUndefined();
});

test('a fixed box takes its size from the sliders, one undo step a drag', async ({ page }) => {
  await choice(page, 'Box').click();
  await choice(page, 'Fixed size').click();
  await drag(page, page.getByTestId('slider').first(), -30);
  await expectSaved(page, id, ({ look }) => look.box.width).toBeLessThan(0.6);
  await button(page, 'Undo').click();
  await expectSaved(page, id, ({ look }) => look.box).toEqual({ mode: 'fixed', width: 0.68, height: 0.16 });
});

test('text, words per caption and shifting keep the other words as they were', async ({ page }) => {
  const words = (captions) => captions.segments.flatMap((segment) => segment.words);
  const starts = (captions) => words(captions).map((word) => word.startMs);
  const before = await storedCaptions(page, id);

  await choice(page, 'Text').click();
  const field = page.getByLabel('Caption text', { exact: true });
  await field.fill((await field.inputValue()).replace('phone', 'iPhone'));
  await choice(page, 'Style').click();
  await choice(page, 'Size').click();
  await choice(page, '2').click();
  await expectSaved(page, id, ({ segments, wordsPerCaption }) => [wordsPerCaption, segments.length]).toEqual([
    2,
    before.segments.length,
  ]);
  await choice(page, 'Timing').click();
  await button(page, 'Increase Shift all captions').click();

  await expect(page.getByText('+0.1 s')).toBeVisible();

  const edited = words(before).findIndex((word) => word.text === 'phone');
  const others = (list) => list.filter((_, index) => index !== edited);
  await expectSaved(page, id, (captions) => others(starts(captions))).toEqual(
    others(starts(before)).map((ms) => ms + 100),
  );
  expect(words(await storedCaptions(page, id))[edited].text).toBe('iPhone');
});

test('the timeline follows playback, scrubs and zooms, and keys work', async ({ page }) => {
  await choice(page, 'Timing').click();
  const selected = page.getByTestId('selected-word');
  await expect(page.getByTestId('waveform').first()).toBeVisible();
  await expect(selected).toHaveText('අද');

  await page.keyboard.press('ArrowRight');
  await expect(selected).toHaveText('අපි');
  await page.getByTestId('word-chip').filter({ hasText: 'බලන්නේ' }).click();
  await expect(selected).toHaveText('බලන්නේ');
  const { width } = await selected.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await selected.boundingBox()).width).toBeCloseTo(width * 1.5, 0);

  await page.keyboard.press('s');
  await expectSaved(page, id, ({ segments }) => segments[1].words[0].text).toBe('බලන්නේ');
  await page.keyboard.press('Control+z');
  await expectSaved(page, id, ({ segments }) => segments[0].words[2]?.text).toBe('බලන්නේ');

  const { x, y } = await page.getByTestId('timeline').boundingBox();
  await page.mouse.move(x + 220, y + 25);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 25, { steps: 10 });
  await page.mouse.up();
  await expect(selected).toHaveText('අලුත්');

  await page.keyboard.press(' ');
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(page.getByTestId('word-chip').filter({ hasText: 'battery' })).toBeInViewport();
  await page.keyboard.press(' ');
  await expect(button(page, 'Play')).toBeVisible();
});

test('a full disk keeps the last good version, says so, and saves once there is room', async ({ page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await choice(page, 'Impact').click();
  await expect(page.getByText('This device is out of space')).toBeVisible();
  expect(style(await storedCaptions(page, id)).id).toBe('classic');
  await page.evaluate(() => window.makeRoom());
  await expectSaved(page, id, (captions) => style(captions).id).toBe('impact');
  await expect(page.getByText('This device is out of space')).toBeHidden();
});

test('two tabs on one project keep both their edits', async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto(page.url());
  await choice(other, 'Impact').click();
  await expect(choice(page, 'Impact')).toBeChecked();
  await choice(page, 'Position').click();
  await choice(page, 'Top').click();
  await expectSaved(page, id, ({ look }) => [look.style.id, look.position.y]).toEqual(['impact', 0.18]);
});
