import { readFileSync, rmSync } from 'node:fs';
import { makeVideo } from '../../tests/support/videos';
import {
  addVideo,
  button,
  expect,
  inStorage,
  openSample,
  pickFiles,
  startAsNewUser,
  storedFile,
  test,
} from '../support/app';

test.beforeEach(({ page }) => startAsNewUser(page));

test('New project names each shape, refuses what is no video, and offers typed captions without audio', async ({
  page,
}) => {
  const file = (name, options) => ({ name, mimeType: 'video/mp4', buffer: readFileSync(makeVideo(options)) });
  await pickFiles(page, button(page, 'New project'), [
    file('tall.mp4', { width: 356, height: 400 }),
    file('square.mp4', { width: 440, height: 400 }),
    file('silent.mp4', { width: 444, height: 400, audio: false }),
    { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video') },
  ]);
  for (const text of [
    'Portrait · 356×400',
    'Square · 440×400',
    'Landscape · 444×400',
    'This video has no audio',
    'Unsupported video',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(button(page, 'Transcribe')).toBeDisabled();
  await button(page, 'Add captions myself').dblclick();
  await expect(page.getByTestId('project-card')).toHaveCount(3);
  await page.reload();
  await expect(page.getByTestId('project-card')).toHaveCount(3);
});

test('a project keeps its video when the picked file is gone', async ({ page }) => {
  const video = makeVideo();
  const id = await addVideo(page, video);
  rmSync(video);
  expect(await storedFile(page, `projects/${id}/video.mp4`)).toContain('ftyp');
});

test('a video dropped on any screen starts a new project', async ({ page }) => {
  await openSample(page);
  await page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'from WhatsApp.mp4'));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [...readFileSync(makeVideo())],
  );
  await expect(page.getByRole('dialog').getByText('from WhatsApp.mp4')).toBeVisible();
});

test('a project can be renamed, and deleting it frees all it held', async ({ page }) => {
  await openSample(page);
  await button(page, 'Back').click();
  await button(page, 'Options for Sample').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('ගාල්ල <b>trip</b>');
  await button(page, 'Save').click();
  await button(page, 'Options for ගාල්ල <b>trip</b>').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No projects yet — pick a video')).toBeVisible();
  await expect.poll(() => inStorage(page, 'files', 'getAllKeys')).toEqual([]);
});

test('a damaged record takes nothing with it, and can be recovered', async ({ page }) => {
  const id = await openSample(page);
  await storedFile(page, 'projects/half-imported/video.mp4', 'left by a kill');
  await inStorage(page, 'records', 'put', '{"version":1,"da', `projects/${id}`);
  await page.goto('/');
  await button(page, 'Recover').click();
  await button(page, 'Recovered project, Ready').click();
  await expect(page.getByTestId('caption-row').first()).toContainText('phone');
  expect(await storedFile(page, 'projects/half-imported/video.mp4')).toBeUndefined();
});

test('the page may not connect to any other server', async ({ page, baseURL }) => {
  const elsewhere = baseURL.replace('127.0.0.1', 'localhost');
  const blocked = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url, { mode: 'no-cors' }).then(
          () => resolve('allowed'),
          () => undefined,
        );
      }),
    elsewhere,
  );
  expect(blocked).toBe('connect-src');
});
