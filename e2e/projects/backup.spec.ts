import { readFileSync } from 'node:fs';
import { newLogo, newTitle } from '../../src/captions/branding';
import { captionsOf } from '../../src/captions/testing/captions';
import { englishFont } from '../../src/services/fonts/testing/fontFiles';
import { ffmpeg, makeFile, makeVideo } from '../../tests/support/videos';
import {
  addVideo,
  button,
  download,
  expect,
  inStorage,
  openTab,
  pickFiles,
  startAsNewUser,
  storeCaptions,
  storedCaptions,
  test,
} from '../support/app';
import { burnAndSave } from '../support/exportScreen';
import { rows } from '../support/transcript';

const framesOf = (path) => ffmpeg(['-i', path, '-map', '0:v', '-f', 'framemd5', '-']).toString();
const storedId = async (page, kind) =>
  (await inStorage(page, 'records', 'getAllKeys'))
    .find((key) => key.startsWith(`${kind}/`))
    .slice(kind.length + 1);

/** A project with the user's own font and logo, a cut, a title and a second line. */
async function richProject(page, video) {
  const id = await addVideo(page, video);
  await page.goto('/fonts');
  await pickFiles(page, button(page, 'Add English font'), {
    name: 'own.ttf',
    mimeType: 'font/ttf',
    buffer: englishFont(),
  });
  await expect(page.getByText('Courier Prime Italic').first()).toBeVisible();
  await page.goto('/kits');
  await button(page, 'New kit').click();
  await page.getByLabel('Name', { exact: true }).fill('Client');
  await button(page, 'Save').click();
  const logo = makeFile('logo.png', ['-f', 'lavfi', '-i', 'color=red:s=64x64', '-frames:v', '1']);
  await pickFiles(page, button(page, 'Add logo'), logo);
  await expect(button(page, 'Change logo')).toBeVisible();

  const plain = captionsOf(
    [
      ['ශ්‍රී', 0, 400],
      ['phone', 400, 900],
    ],
    [['ලංකාව', 2000, 2900]],
  );
  await storeCaptions(page, id, {
    ...plain,
    look: { ...plain.look, style: { ...plain.look.style, englishFontId: await storedId(page, 'fonts') } },
    cuts: [{ id: 'cut', startMs: 1000, endMs: 1800, reason: 'pause' }],
    titles: [newTitle({ text: 'Sale' }, 3000)],
    logo: newLogo({ imageId: await storedId(page, 'pictures'), aspect: 1 }),
    show: { main: 'spoken', second: 'singlish' },
  });
  return id;
}

test('a project made in one browser profile opens in another, and exports the same frames', async ({
  page,
  browser,
}) => {
  const video = makeVideo({ width: 180, height: 320, frameRate: 5, seconds: 3, name: 'Galle.mp4' });
  await startAsNewUser(page);
  const id = await richProject(page, video);
  await page.goto(`/projects/${id}/export`);
  const here = await burnAndSave(page);
  await page.goto('/');
  await button(page, 'Options for Galle').click();
  await button(page, 'Save project file').click();
  await page.getByRole('switch', { name: 'Include the video' }).click();
  const small = await download(page, button(page, 'Save'));
  expect(small.name).toBe('Galle project.zip');

  const other = await (await browser.newContext()).newPage();
  await startAsNewUser(other);
  const open = (file) => pickFiles(other, button(other, 'Open a project file or backup'), file);
  await open({
    name: 'half.zip',
    mimeType: 'application/zip',
    buffer: readFileSync(small.path).subarray(0, 5000),
  });
  await expect(other.getByText(/^This file is cut short/)).toBeVisible();
  await open(small.path);
  await pickFiles(other, button(other, 'Pick the video again'), video);
  await expect(rows(other)).toHaveCount(2);
  await other.goto(`/projects/${id}/export`);
  expect(framesOf((await burnAndSave(other)).path)).toBe(framesOf(here.path));
  await other.context().close();
});

test('a backup brings everything to another profile, and Home stops reminding', async ({ page, browser }) => {
  const google = await startAsNewUser(page, { key: true });
  const id = await richProject(
    page,
    makeVideo({ width: 180, height: 320, frameRate: 5, seconds: 3, name: 'Galle.mp4' }),
  );
  await page.goto('/');
  await button(page, 'Options for Galle').click();
  await button(page, 'Duplicate').click();
  await expect(page.getByTestId('project-card')).toHaveCount(2);
  await button(page, 'Back up now').click();
  const backup = await download(page, button(page, 'Save'));
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
  expect(readFileSync(backup.path).includes(google.key)).toBe(false);
  await button(page, 'Back').click();
  await expect(button(page, 'Open a project file or backup')).toBeVisible();
  await expect(button(page, 'Back up now')).toHaveCount(0);

  const other = await (await browser.newContext()).newPage();
  await startAsNewUser(other);
  await openTab(other, 'Settings');
  await button(other, 'Backup and restore').click();
  await pickFiles(other, button(other, 'Choose a file'), backup.path);
  await expect(other.getByText('Added projects (2), kits (1), fonts (1).')).toBeVisible();
  expect(await storedCaptions(other, id)).toEqual(await storedCaptions(page, id));
  await other.goto('/');
  await button(other, /^Galle copy, /).click();
  await expect(rows(other)).toHaveCount(2);
  await other.context().close();
});
