import { makeVideo } from '../../tests/support/videos';
import {
  button,
  choice,
  expect,
  inStorage,
  openSample,
  openTab,
  pickFiles,
  startAsNewUser,
  storedCaptions,
  storedFile,
  test,
  transcribeVideos,
} from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';
import { saveKey } from '../support/signIn';
import { standInFor } from '../support/standIn';

/** Two clicks on one spot, with time between them for the screen to change. */
async function doubleTap(page, control, hasChanged) {
  await control.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    if (clickCount === 1) await hasChanged();
  }
}

test('the second half of a double tap never answers a question that the first half opened', async ({
  page,
}) => {
  const google = await startAsNewUser(page, { key: true });
  const { paths } = await spokenVideos(google, ['clip']);
  await pickFiles(page, button(page, 'New project'), paths);
  const agree = button(page, 'Agree and continue');
  await doubleTap(page, button(page, 'Transcribe'), () => agree.click({ trial: true }));
  await button(page, 'Decline').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await inStorage(page, 'records', 'get', 'settings')).toContain('"consentAt":null');
});

test('a failed project says why, and can be sent again in another language', async ({ page }) => {
  const google = await startAsNewUser(page, { key: true });
  await google.fail({
    fault: 'say',
    text: JSON.stringify([{ text: 'வணக்கம் நண்பர்களே', start: '00:00.4', end: '00:05.0' }]),
  });
  await transcribeVideos(page, (await spokenVideos(google, ['clip'])).paths, { language: 'English' });
  await expect(jobCard(page, 'clip')).toContainText('Failed');
  await button(jobCard(page, 'clip'), 'Open').click();
  await expect(
    page.getByRole('main').getByText('Google kept answering in another language').last(),
  ).toBeVisible();
  await google.fail();
  await choice(page, 'Mixed').click();
  await expect(choice(page, 'Mixed')).toBeChecked();
  await button(page, 'Transcribe with Google').click();
  await expect(jobCard(page, 'clip')).toContainText('Ready');
});

test('a project survives damaged captions and a lost video', async ({ page }) => {
  await startAsNewUser(page);
  const id = await openSample(page);
  const captions = await storedCaptions(page, id);
  await storedFile(page, `projects/${id}/captions.json`, '{"version":1,"data":{"segm');
  await inStorage(page, 'files', 'delete', `projects/${id}/video.mp4`);
  await page.goto(`/projects/${id}/transcript`);

  const pickAgain = button(page, 'Pick the video again');
  const lasting = (seconds) => makeVideo({ width: 90, height: 160, frameRate: 1, seconds });
  await pickFiles(page, pickAgain, lasting(2));
  await expect(page.getByText('That video lasts 0:02, but the captions run to')).toBeVisible();
  await pickFiles(page, pickAgain, lasting(60));
  await expect(page.getByTestId('caption-row').first()).toContainText('phone');
  await expect(page.getByText('The saved file was damaged')).toBeVisible();
  expect(await storedCaptions(page, id)).toEqual(captions);
});

test("one tab's revoking, key removal, deleting and signing out reach the other", async ({
  page,
  context,
}) => {
  await startAsNewUser(page);
  const google = await standInFor(page);
  const id = await openSample(page);
  const other = await context.newPage();
  await other.goto('/key');
  await other.getByRole('switch', { name: 'Remember on this computer' }).click();
  await saveKey(other, google.key);

  await choice(page, 'Impact').click();
  await button(other, 'Options for Sample').click();
  await button(other, 'Delete').click();
  await button(other.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
  await expect(page.getByText('This project has been deleted.')).toBeVisible();
  await button(page, 'Back').click();
  expect(await storedCaptions(page, id)).toBeUndefined();

  await google.fail({ fault: 'hold' });
  await pickFiles(page, button(page, 'New project'), (await spokenVideos(google, ['clip'])).paths);
  await button(page, 'Transcribe').click();
  await button(page, 'Agree and continue').click();
  await google.received(2);
  await openTab(other, 'Settings');
  await button(other, 'Consent to send audio').click();
  await button(other.getByRole('dialog'), /^Revoke/).click();
  await expect.poll(async () => (await google.generations())[1].abandoned).toBe(true);
  await expect(jobCard(page, 'clip')).toContainText('Waiting for');

  await openTab(page, 'Settings');
  await button(other, 'AI key').click();
  await button(other, 'Remove key').click();
  await button(other.getByRole('dialog'), 'Remove key').click();
  await expect(button(page, 'AI key')).toContainText('Not set');

  await button(page, 'Delete account').click();
  await button(other, 'Back').click();
  await button(other, 'Sign out').click();
  await button(other.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
