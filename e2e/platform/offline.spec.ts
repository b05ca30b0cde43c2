import { readFileSync } from 'node:fs';
import { inspect } from '../../tests/support/frames';
import { makeVideo } from '../../tests/support/videos';
import { addVideo, button, choice, expect, startAsNewUser, storeCaptions, test } from '../support/app';
import { burnAndSave } from '../support/exportScreen';
import { A_CAPTION } from '../support/media';

test.use({ serviceWorkers: 'allow' });

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('offline, an open tab and a reloaded one both export, with a font and an encoder not used before', async ({
  page,
  context,
}) => {
  await startAsNewUser(page);
  await installed(page);
  // The browser's own cache would hide what the service worker lacks.
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  const id = await addVideo(
    page,
    makeVideo({ width: 160, height: 160, seconds: 1, args: ['-c:a', 'libopus'] }),
  );
  const style = { ...A_CAPTION.look.style, englishFontId: 'dm-serif-display', sinhalaFontId: 'abhaya-libre' };
  await storeCaptions(page, id, { ...A_CAPTION, look: { ...A_CAPTION.look, style } });
  await page.goto(`/projects/${id}/export`);
  const { path } = await burnAndSave(page);
  expect(inspect(path)).toMatchObject({ video: { nb_frames: '30' }, audio: { codec_name: 'aac' } });
  await expect(page.getByText(/could not be loaded/)).toHaveCount(0);
});

test('it can be installed, and a video shared with it opens New project without reaching the server', async ({
  page,
  context,
}) => {
  await startAsNewUser(page);
  await installed(page);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  // Android posts the form that the manifest describes.
  const { action, method, enctype, params } = JSON.parse(
    readFileSync('public/manifest.json', 'utf8'),
  ).share_target;
  const sharer = await context.newPage();
  await sharer.setContent(
    `<form action="${new URL(action, page.url())}" method="${method}" enctype="${enctype}">
      <input type="file" name="${params.files[0].name}"><button>Share</button></form>`,
  );
  await sharer
    .locator('input')
    .setInputFiles(makeVideo({ width: 160, height: 160, seconds: 1, name: 'Kandy, day 1.mp4' }));
  await context.setOffline(true);
  await button(sharer, 'Share').click();
  await expect(sharer.getByText('Kandy, day 1')).toBeVisible();
  await expect(choice(sharer, 'Mixed')).toBeVisible();
  await sharer.reload();
  await expect(button(sharer, 'New project')).toBeVisible();
  await expect(choice(sharer, 'Mixed')).toBeHidden();
});
