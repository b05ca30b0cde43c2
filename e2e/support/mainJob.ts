import { readFileSync } from 'node:fs';
import { parseSync } from 'subtitle';
import { button, choice, download, expect, transcribeVideos } from './app';

/** From Home: transcribes a video, changes its first word, and downloads the MP4 and the SRT. */
export async function captionVideo(page, video, { language = 'Mixed', fixedWord }) {
  await transcribeVideos(page, video, { language });
  await button(page.getByTestId('job'), 'Open').click({ timeout: 120_000 });

  await page.getByTestId('caption-row').first().click();
  const field = page.getByLabel('Caption text', { exact: true });
  await field.fill((await field.inputValue()).replace(/^\S+/, fixedWord));
  await button(page, 'Continue to editor').click();
  await button(page, 'Export').click();

  await button(page, 'Burn in captions').click();
  await expect(page.getByText('Your video is ready')).toBeVisible({ timeout: 150_000 });
  const mp4 = await download(page, button(page, 'Save'));
  await choice(page, 'SRT').click();
  const srt = await download(page, button(page, 'Save'));
  return { mp4: mp4.path, cues: parseSync(readFileSync(srt.path, 'utf8')).map((node) => node.data) };
}
