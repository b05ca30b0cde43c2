import { makeVideo } from '../../tests/support/videos';
import { button, expect, openTab, startAsNewUser, test, transcribeVideos } from '../support/app';

test('declining consent sends nothing to Google and returns to Home', async ({ page }) => {
  const google = await startAsNewUser(page, { key: true });
  const callsForTheKey = (await google.requests()).length;

  await transcribeVideos(page, makeVideo(), { consent: false });
  await expect(page.getByText('Audio will be sent to Google for transcription')).toBeVisible();
  await button(page, 'Decline').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No projects yet — pick a video')).toBeVisible();
  await openTab(page, 'Queue');
  await expect(page.getByText('The queue is empty')).toBeVisible();
  expect(await google.requests()).toHaveLength(callsForTheKey);
});
