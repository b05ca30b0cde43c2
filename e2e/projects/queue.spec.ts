import { button, expect, startAsNewUser, test, transcribeVideos } from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';
import { buyPro, saveKey } from '../support/signIn';
import { standInFor } from '../support/standIn';

async function queue(page, names, rules, { pro = false } = {}) {
  const google = await startAsNewUser(page, { key: true });
  if (pro) await buyPro(page);
  const { paths } = await spokenVideos(google, names, 3);
  await google.fail(...rules);
  await transcribeVideos(page, paths);
  return google;
}

const uploads = async (google) => (await google.generations()).filter(({ audio }) => audio);
const order = (page) => page.getByTestId('job').getByText(/^(ant|bee|cat|dog)$/);

test('jobs are reordered by dragging and by button, cancelled and retried', async ({ page }) => {
  const google = await queue(page, ['ant', 'bee', 'cat', 'dog'], [{ fault: 'hold' }], { pro: true });
  await expect(jobCard(page, 'ant')).toContainText('Transcribing');
  await button(page, 'Move dog up').click();
  await expect(order(page)).toHaveText(['ant', 'bee', 'dog', 'cat']);

  const handle = jobCard(page, 'bee').getByTestId('drag-handle');
  const [from, to] = [
    await handle.boundingBox(),
    await jobCard(page, 'dog').getByTestId('drag-handle').boundingBox(),
  ];
  await handle.hover();
  await page.mouse.down();
  await expect(jobCard(page, 'bee').getByTestId('lifted')).toBeVisible();
  await page.mouse.move(from.x + 20, to.y + 40, { steps: 20 });
  await page.mouse.up();
  await expect(order(page)).toHaveText(['ant', 'dog', 'bee', 'cat']);

  await button(page, 'Cancel ant').click();
  await expect(jobCard(page, 'ant')).toContainText('Cancelled');
  await expect(jobCard(page, 'dog')).toContainText('Transcribing');
  await google.fail();
  await page.reload();
  await jobCard(page, 'ant').getByRole('button', { name: 'Retry' }).click();
  await expect(jobCard(page, 'ant')).toContainText('Ready');
  await expect(order(page)).toHaveText(['ant', 'cat', 'bee', 'dog']);

  await button(page, 'Clear').click();
  await expect(page.getByText('The queue is empty')).toBeVisible();
});

test("Google's rate limit counts down inside the card, and the job goes on by itself", async ({ page }) => {
  await page.clock.install();
  await queue(page, ['ant'], [{ fault: 'perMinute', times: 1 }]);
  await expect(jobCard(page, 'ant')).toContainText(/Paused by Google\s*0:[3-5]\d/);
  await page.clock.fastForward(60_000);
  await expect(jobCard(page, 'ant')).toContainText('Ready');
});

test('a key that is rejected later marks the job, which resumes with a new key', async ({ page }) => {
  await queue(page, ['ant'], [{ fault: 'keyExpired' }]);
  await expect(jobCard(page, 'ant')).toContainText('Key invalid');
  await button(page, 'Change key').click();
  await saveKey(page, (await standInFor(page)).key);
  await expect(jobCard(page, 'ant')).toContainText('Ready');
});

async function secondTab(page) {
  const [tab] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => void window.open('/queue')),
  ]);
  await expect(jobCard(tab, 'ant')).toContainText('Transcribing');
  return tab;
}

test('two tabs show one queue and run each job once', async ({ page }) => {
  const google = await queue(page, ['ant', 'bee'], [{ fault: 'hold', times: 1 }]);
  await google.received(2);
  const tab = await secondTab(page);
  await google.release();
  for (const each of [page, tab]) await expect(jobCard(each, 'bee')).toContainText('Ready');
  expect(await uploads(google)).toHaveLength(2);
});

test('a job goes on in the other tab when its own is closed', async ({ page }) => {
  const google = await queue(page, ['ant'], [{ fault: 'hold', times: 1 }]);
  await google.received(2);
  const tab = await secondTab(page);
  await page.close();
  await expect(jobCard(tab, 'ant')).toContainText('Ready');
});

test('no video is lost while the page opens other windows', async ({ page }) => {
  await queue(page, ['ant', 'bee', 'cat', 'dog'], [], { pro: true });
  for (let i = 0; i < 20; i++) await page.evaluate(() => window.open('/settings.json').close());
  await expect(page.getByTestId('job').filter({ hasText: 'Ready' })).toHaveCount(4);
});
