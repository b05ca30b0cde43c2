import { execFileSync } from 'node:child_process';
import {
  button,
  choice,
  expect,
  openSample,
  pickFiles,
  startAsNewUser,
  storedCaptions,
  test,
} from '../support/app';
import { previewPixels } from '../support/captions';
import { drag, expectSaved, openTool } from '../support/editor';
import { field } from '../support/transcript';

const BLUE = [0x2e, 0x90, 0xff];
const LIME = [0, 255, 0];

let id;
test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  id = await openSample(page);
});

test('a word is coloured, enlarged and given an emoji, and keeps them when its caption is retyped', async ({
  page,
}) => {
  await choice(page, 'Emphasis').click();
  await choice(page, 'අපි').click();
  await choice(page, 'Blue').click();
  await page.getByRole('switch', { name: 'Larger' }).click();
  await choice(page, '🔥').click();
  await expect.poll(async () => (await previewPixels(page, BLUE)).count).toBeGreaterThan(10);

  await choice(page, 'Text').click();
  await field(page, 'Caption text').fill('හෙට නම් අපි, බලමු');
  await expectSaved(page, id, ({ segments }) =>
    segments[0].words.filter((word) => word.emphasis),
  ).toMatchObject([{ text: 'අපි,', emphasis: { color: '#2e90ff', large: true, emoji: '🔥' } }]);
});

test('a title is typed, dragged, sized and timed, and a tap on it opens it again', async ({ page }) => {
  const title = ({ titles }) => titles?.[0];
  const frame = page.getByTestId('title-frame');
  await openTool(page, 'Titles');
  await button(page, 'Headline').click();
  await field(page, 'Title text').fill('අලුත් <b>phone</b>');
  await expectSaved(page, id, title).toMatchObject({ text: 'අලුත් <b>phone</b>', startMs: 0, endMs: 3000 });
  const { position } = title(await storedCaptions(page, id));

  await drag(page, frame, 0, 40);
  await expectSaved(page, id, (captions) => title(captions).position.y).toBeGreaterThan(position.y + 0.05);
  await drag(page, page.getByTestId('title-size-handle'), 12, 8);
  await expectSaved(page, id, (captions) => title(captions).scale).toBeGreaterThan(1.1);
  await drag(page, page.getByTestId('title-end-handle'), 40);
  await expectSaved(page, id, (captions) => title(captions).endMs).toBeGreaterThan(4500);

  const { x, y, width, height } = await frame.boundingBox();
  await choice(page, 'Style').click();
  await page.mouse.click(x + width / 2, y + height / 2);
  await button(page, 'Delete title').click();
  await expectSaved(page, id, title).toBeUndefined();
});

test('a damaged logo is refused with its cause, and a whole one shows in its corner', async ({ page }) => {
  const buffer = execFileSync(
    'ffmpeg',
    '-v error -f lavfi -i color=0x00ff00:s=64x64,format=rgb24 -frames:v 1 -f image2 -c:v png -'.split(' '),
  );
  const png = { name: 'logo.png', mimeType: 'image/png', buffer };
  await openTool(page, 'Logo');
  await pickFiles(page, button(page, 'Add logo'), { ...png, buffer: buffer.subarray(0, 60) });
  await expect(page.getByRole('alert')).toContainText(/damaged|cut short/);
  await pickFiles(page, button(page, 'Add logo'), png);
  await choice(page, 'Bottom left').click();
  await expect
    .poll(async () => {
      const { count, left, top } = await previewPixels(page, LIME);
      return count > 100 && left < 0.1 && top > 0.7;
    })
    .toBe(true);
});
