import { expect, startAsNewUser, test, transcribeVideos } from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';

/** A headless browser neither hides a page nor shows a notification, so the test plays both parts. */
const playTheSystem = (page, permission) =>
  page.addInitScript((permission) => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (Notification.permission = permission);
      constructor(title) {
        window.shown.push(Object.assign(this, { title }));
      }
      close() {}
    };
    window.setHidden = (hidden) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      Object.defineProperty(document, 'visibilityState', {
        value: hidden ? 'hidden' : 'visible',
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    };
  }, permission);

const shownTitles = (page) => page.evaluate(() => window.shown.map(({ title }) => title));

async function queueTwoAndLeave(page) {
  const google = await startAsNewUser(page, { key: true });
  const { paths } = await spokenVideos(google, ['first', 'second']);
  await google.fail({ fault: 'hold', times: 1 });
  await transcribeVideos(page, paths);
  await expect(jobCard(page, 'first')).toContainText('Transcribing');
  await page.evaluate(() => window.setHidden(true));
  await google.fail();
  await google.release();
}

test('two videos finish in the background, and each notification opens its project', async ({ page }) => {
  await playTheSystem(page, 'granted');
  await queueTwoAndLeave(page);
  await expect.poll(() => shownTitles(page)).toEqual(['Captions ready: first', 'Captions ready: second']);

  await page.evaluate(() => (window.setHidden(false), window.shown[1].onclick()));
  await expect(page).toHaveURL(/\/transcript$/);
  await expect(page.getByTestId('caption-row').first()).toContainText('phone');
});

test('with notifications denied the queue still runs, and shows its results in the app', async ({ page }) => {
  await playTheSystem(page, 'denied');
  await queueTwoAndLeave(page);
  await expect(page.getByText('Captions ready: second')).toBeVisible();
  await expect(jobCard(page, 'first')).toContainText('Ready');
  expect(await shownTitles(page)).toEqual([]);
});
