import {
  englishFont,
  iconFont,
  misspellingFont,
  sinhalaFont,
} from '../../src/services/fonts/testing/fontFiles';
import {
  button,
  choice,
  expect,
  openSample,
  pickFiles,
  startAsNewUser,
  storeCaptions,
  storedCaptions,
  test,
} from '../support/app';
import { previewPixels } from '../support/captions';

test.use({ deviceScaleFactor: 2 });

const FONT = 'Courier Prime Italic';
const fontFile = (buffer, name = 'my font.ttf') => ({ name, mimeType: 'font/ttf', buffer });
const addFont = (page, file) => pickFiles(page, button(page, 'Add English font'), file);

async function openFontList(page) {
  await choice(page, 'Style').click();
  await choice(page, 'Fonts').click();
}

/** The sample project with one caption, whose narrow letters are far wider in a typewriter font. */
async function openEditor(page) {
  const id = await openSample(page);
  const { look } = await storedCaptions(page, id);
  const words = [{ id: 'word', text: 'illillilli', script: 'latin', startMs: 0, endMs: 3000 }];
  await storeCaptions(page, id, {
    look: { ...look, style: { ...look.style, englishFontId: 'inter', sizePt: 120, highlight: '#C83296' } },
    wordsPerCaption: null,
    segments: [{ id: 'caption', startMs: 0, endMs: 3000, words }],
  });
  await page.reload();
  return id;
}

/** The width of the letters, as a share of the picture. It is zero if the preview changes their colour. */
const captionWidth = async (page) => (await previewPixels(page, [0xc8, 0x32, 0x96])).width;

test('an added English font is listed, drawn in the preview, kept, and visibly replaced until it is added again', async ({
  page,
}) => {
  await startAsNewUser(page);
  const id = await openEditor(page);
  const editor = page.url();
  await openFontList(page);
  await expect.poll(() => captionWidth(page)).toBeGreaterThan(0.1);
  const inInter = await captionWidth(page);

  await addFont(page, fontFile(englishFont()));
  await expect(choice(page, FONT)).toBeChecked();
  await expect.poll(() => captionWidth(page)).toBeGreaterThan(1.8 * inInter);
  await expect.poll(async () => (await storedCaptions(page, id)).look.style.englishFontId).not.toBe('inter');

  await page.reload();
  await openFontList(page);
  await expect(choice(page, FONT)).toBeChecked();
  await expect.poll(() => captionWidth(page)).toBeGreaterThan(1.8 * inInter);

  await page.goto('/fonts');
  await button(page, `Remove ${FONT}`).click();
  await button(page, 'Remove').click();
  await expect(page.getByText(FONT)).toBeHidden();
  await page.goto(editor);
  await expect(page.getByText('was removed, so Inter is drawn in its place')).toBeVisible();
  await expect.poll(() => captionWidth(page)).toBeCloseTo(inInter, 1);

  await page.goto('/fonts');
  await addFont(page, fontFile(englishFont()));
  await expect(button(page, `Remove ${FONT}`)).toBeVisible();
  await page.goto(editor);
  await expect.poll(() => captionWidth(page)).toBeGreaterThan(1.8 * inInter);
});

test('the Fonts screen refuses bad files with the cause, and shows licences', async ({ page }) => {
  await startAsNewUser(page);
  await page.goto('/fonts');
  for (const [file, cause] of [
    [fontFile(Buffer.from('Not a font')), 'That file is not a font'],
    [fontFile(englishFont().subarray(0, 9000)), 'damaged or incomplete'],
    [fontFile(sinhalaFont()), 'Abhaya Libre is a Sinhala font'],
    [fontFile(iconFont()), 'does not have the English letters'],
    [fontFile(Buffer.alloc(21 * 2 ** 20)), '20 MB'],
    [fontFile(englishFont(), 'font.zip'), '.ttf, .otf'],
  ]) {
    await addFont(page, file);
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await expect(button(page, /^Remove/)).toHaveCount(0);

  await addFont(page, fontFile(englishFont()));
  await expect(button(page, `Remove ${FONT}`)).toBeVisible();
  await button(page, 'Licence of Yaldevi').click();
  await expect(page.getByText(/Copyright .*Yaldevi[^]*SIL OPEN FONT LICENSE/)).toBeVisible();
});

test('a Sinhala font is added only if it spells every syllable apart', async ({ page }) => {
  await startAsNewUser(page);
  await page.goto('/fonts');
  await pickFiles(page, button(page, 'Add Sinhala font'), fontFile(await misspellingFont()));
  await expect(page.getByRole('alert')).toContainText('draws කො and කෝ alike');
  await pickFiles(page, button(page, 'Add Sinhala font'), fontFile(sinhalaFont()));
  await expect(button(page, 'Remove Abhaya Libre')).toBeVisible();
});
