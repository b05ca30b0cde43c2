import { addVideo, button, download, expect, storeCaptions } from './app';

/** From Home: makes a project with these captions, and ends on its Export screen. */
export async function openExport(page, video, captions) {
  const projectId = await addVideo(page, video);
  await storeCaptions(page, projectId, captions);
  await page.goto(`/projects/${projectId}/export`);
  await expect(page.getByRole('radiogroup', { name: 'Format' })).toBeVisible();
  return projectId;
}

export async function burnAndSave(page) {
  await button(page, 'Burn in captions').click();
  await expect(page.getByText('Your video is ready')).toBeVisible({ timeout: 150_000 });
  return download(page, button(page, 'Save'));
}

/** Stalls the browser's encoders part-way, until the function that it gives is called. */
export async function holdEncoders(page) {
  await page.evaluate(() => {
    const { copyTo } = VideoFrame.prototype;
    const released = new Promise((resolve) => (window.releaseEncoders = resolve));
    let frames = 0;
    VideoFrame.prototype.copyTo = async function (...args) {
      if (++frames > 10) await released;
      return copyTo.apply(this, args);
    };
  });
  return () => page.evaluate('releaseEncoders()');
}
