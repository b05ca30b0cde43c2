import { expect, openTab, startAsNewUser, test, transcribeVideos } from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';

test("a Free user's fourth transcription of the day opens the Paywall", async ({ page }) => {
  const google = await startAsNewUser(page, { key: true });
  const names = ['one', 'two', 'three', 'four'];
  const { paths } = await spokenVideos(google, names, 3);
  for (const [i, name] of names.slice(0, 3).entries()) {
    await transcribeVideos(page, paths[i], { consent: i === 0 });
    await expect(jobCard(page, name)).toContainText('Ready');
    await openTab(page, 'Home');
  }
  await page.reload();
  const before = await google.generations();

  await transcribeVideos(page, paths[3], { consent: false });
  await expect(page.getByTestId('paywall')).toContainText('Free includes 3 transcriptions a day');
  expect(await google.generations()).toHaveLength(before.length);
});
