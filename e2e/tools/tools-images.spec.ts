import { decodeFrames, inspect, pixelAt } from '../../tests/support/frames';
import { PRIVATE_NOTE, sidewaysPhoto } from '../../tests/support/photos';
import { button, choice, expect, pickFiles, test } from '../support/app';
import { openTool, saveResult, watchTraffic } from '../support/tools';

const sizeOf = (path) => (({ width, height }) => [width, height])(inspect(path).video);
const jpeg = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });

test('makes an image, and edits a photo that leaves upright, smaller and without its EXIF', async ({
  page,
}) => {
  await openTool(page, 'Image tools', { pro: true });
  const sent = watchTraffic(page);
  await page.getByLabel('Describe the image').fill('A cup of tea');
  await choice(page, '16:9').click();
  await button(page, 'Make image').click();
  const made = await saveResult(page);
  expect([made.name, ...sizeOf(made.path)]).toEqual(['A cup of tea.png', 640, 360]);

  await button(page, 'Edit this image').click();
  await expect(choice(page, 'Edit a photo')).toBeChecked();
  await expect(page.getByLabel('Describe the change')).toHaveValue('');
  await expect(button(page, 'Edit photo')).toBeEnabled();
  await pickFiles(page, button(page, 'Choose another photo'), jpeg('notes.jpg', Buffer.from('no photo')));
  await expect(page.getByText("That file can't be read as a photo.")).toBeVisible();
  await pickFiles(page, button(page, 'Choose another photo'), jpeg('me.jpg', sidewaysPhoto()));
  await page.getByLabel('Describe the change').fill('Other colours');
  await button(page, 'Edit photo').click();
  expect(sizeOf((await saveResult(page)).path)).toEqual([1152, 1536]);
  expect(sent.files.map((file) => file.includes('Exif') || file.includes(PRIVATE_NOTE))).toEqual([false]);
  await expect.poll(() => sent.usage).toMatchObject([{ kind: 'image' }, { kind: 'image' }]);
  await expect(page.getByTestId('asset')).toHaveCount(2);
});

test('a key without billing is told so after one request, and gets an illustration', async ({ page }) => {
  const google = await openTool(page, 'Image tools', { pro: true });
  await google.fail({ fault: 'zeroQuota', model: 'gemini-nano-banana-2.1' });
  await page.getByLabel('Describe the image').fill('A sunset at sea');
  await choice(page, '9:16').click();
  await button(page, 'Make image').click();
  await expect(page.getByText('It needs billing turned on')).toBeVisible();
  expect(await google.calls()).toHaveLength(1);

  await button(page, 'Draw an illustration').click();
  const [picture] = decodeFrames((await saveResult(page)).path);
  expect([picture.width, picture.height]).toEqual([1080, 1920]);
  expect(pixelAt(picture, 540, 900)).toEqual([0xfd, 0xe0, 0x47]);
  expect(pixelAt(picture, 540, 1800)).toEqual([0x0e, 0x74, 0x90]);
  await expect(page.getByText(/^A vector illustration, drawn/)).toBeVisible();
  await expect(page.getByTestId('asset')).toContainText('Vector illustration');
});
