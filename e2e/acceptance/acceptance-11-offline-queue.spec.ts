import { expect, startAsNewUser, test, transcribeVideos } from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';

test('a job queued offline waits for the network, and starts when it returns', async ({ page, context }) => {
  const google = await startAsNewUser(page, { key: true });
  const { paths } = await spokenVideos(google, ['clip']);
  const before = await google.requests();

  await context.setOffline(true);
  await transcribeVideos(page, paths);
  await expect(jobCard(page, 'clip')).toContainText('Waiting for network');
  expect(await google.requests()).toHaveLength(before.length);

  await context.setOffline(false);
  await expect(jobCard(page, 'clip')).toContainText('Ready');
});
