import { button, choice, expect, openSample, openTab, startAsNewUser, test } from './support/app';
import { drag } from './support/editor';
import { axeFaults, layoutFaults, switchLanguage } from './support/inspect';
import { TOURS } from './support/tour';

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [name, walk] of Object.entries(TOURS)) {
  test(`${name}: every screen fits a small phone and is accessible, in both languages`, async ({ page }) => {
    await walk(page, async (screen) => {
      for (const language of ['si', 'en']) {
        await switchLanguage(page, language);
        expect.soft(await layoutFaults(page), `${screen} in ${language}`).toEqual([]);
        expect.soft(await axeFaults(page), `${screen} in ${language}`).toEqual([]);
      }
    });
  });
}

test('a sheet closes when it is pulled down, and stays after a nudge', async ({ page }) => {
  await startAsNewUser(page);
  await openTab(page, 'Settings');
  await button(page, 'Glossary').click();
  const title = page.getByRole('heading', { name: 'Glossary' });
  await drag(page, title, 0, 12);
  await expect(title).toBeVisible();
  await drag(page, title, 0, 150);
  await expect(title).toBeHidden();
});

test('style previews move only while the system allows motion', async ({ page }) => {
  /** How many different pictures the previews show in 30 frames, once they have been painted. */
  const pictures = () =>
    page
      .getByRole('radiogroup')
      .locator('canvas')
      .evaluate(async (canvas) => {
        const blank = canvas.cloneNode().toDataURL();
        const seen = new Set();
        for (let frame = 0; frame < 30;) {
          await new Promise(requestAnimationFrame);
          const picture = canvas.toDataURL();
          if (picture !== blank && ++frame) seen.add(picture);
        }
        return seen.size;
      });
  await startAsNewUser(page);
  await openSample(page);
  await choice(page, 'Style').click();
  expect(await pictures()).toBe(1);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await choice(page, 'Style').click();
  await expect.poll(pictures).toBeGreaterThan(1);
});
