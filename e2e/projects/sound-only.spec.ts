import { makeSpeech } from '../../tests/support/speech';
import { makeFile } from '../../tests/support/videos';
import { button, expect, openTab, pickFiles, startAsNewUser, test } from '../support/app';

test('a WhatsApp voice note is transcribed like a video, and has its post text written once the user agrees', async ({
  page,
}) => {
  const { wavPath, words } = makeSpeech({ seconds: 5 });
  const google = await startAsNewUser(page, { key: true });
  await google.addClip(wavPath, words);
  const note = makeFile('PTT-20270106-WA0001.opus', ['-i', wavPath, '-c:a', 'libopus']);
  await pickFiles(page, button(page, 'Start from a sound file'), note);
  await expect(page.getByText(/Sound only/)).toBeVisible();
  await button(page, 'Transcribe').click();
  await button(page, 'Agree and continue').click();
  await expect(page.getByTestId('job')).toContainText('Ready');

  await openTab(page, 'Home');
  await button(page, 'PTT-20270106-WA0001, Ready').click();
  await page.waitForURL(/projects/);
  await page.goto(page.url().replace(/\/\w+$/, '/export'));
  await button(page, /^Post text/).click();
  const requests = async () => (await google.generations()).length;
  const before = await requests();
  await button(page, 'Write it for me').click();
  await button(page, 'Cancel').click();
  expect(await requests()).toBe(before);
  await button(page, 'Write it for me').click();
  await button(page, 'Agree and send').click();
  await expect(page.getByRole('dialog')).toContainText(words[0].text);
  await expect(button(page, 'Copy: Hashtags')).toBeVisible();
});
