import { hourOfCaptions } from '../../src/captions/testing/captions';
import { button, choice, expect, test } from '../support/app';
import { asSpoken, field, openTranscript, row, rows } from '../support/transcript';

const FIRST = 'අද අපි බලන්නේ අලුත් phone එක.';
const SECOND = 'මේකේ camera quality නම් සුපිරි.';

test('a correction keeps the other words’ times, aligns a new word, and is one undo step', async ({
  page,
}) => {
  const { words, savedWords, savedTexts } = await openTranscript(page, {
    captions: (said) =>
      asSpoken(
        said
          .filter((word) => word.text !== 'නම්')
          .map((word) => (word.text === 'quality' ? { ...word, endMs: word.endMs + 5 } : word)),
      ),
  });
  const before = await savedWords();
  const text = field(page, 'Caption text');
  await row(page, 'camera').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();

  await text.fill('');
  await text.pressSequentially(SECOND);
  await text.blur();
  await expect.poll(savedTexts).toContain(SECOND);
  const said = words.find((word) => word.text === 'නම්');
  const added = async () => (await savedWords()).find((word) => word.text === 'නම්');
  await expect.poll(async () => (await added()).loudnessDb).toBeDefined();
  expect(Math.abs((await added()).startMs - said.startMs)).toBeLessThan(100);
  expect((await savedWords()).filter((word) => word.text !== 'නම්')).toEqual(before);

  await button(page, 'Undo').click();
  await expect(text).toHaveValue('මේකේ camera quality සුපිරි.');
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();
  await button(page, 'Continue to editor').click();
  await expect(page).toHaveURL(/\/editor$/);
});

test('a keyboard’s composition runs on through autosaves, and its joiner survives', async ({ page }) => {
  const { savedTexts } = await openTranscript(page, { captions: asSpoken });
  await row(page, FIRST).click();
  const text = field(page, 'Caption text');
  await text.focus();
  await text.press('Control+End');
  await text.press('Space');
  await text.evaluate((input) => {
    window.compositions = 0;
    input.addEventListener('compositionstart', () => window.compositions++);
  });

  const keyboard = await page.context().newCDPSession(page);
  for (const part of ['ශ', 'ශ්', 'ශ්\u200D', 'ශ්‍ර', 'ශ්‍රී']) {
    await keyboard.send('Input.imeSetComposition', {
      text: part,
      selectionStart: part.length,
      selectionEnd: part.length,
    });
    await expect.poll(savedTexts).toContain(`${FIRST} ${part}`);
  }
  await keyboard.send('Input.insertText', { text: 'ශ්‍රී' });
  await expect(text).toHaveValue(`${FIRST} ශ්‍රී`);
  expect(await page.evaluate(() => window.compositions)).toBe(1);
});

test('phonetic typing offers Sinhala, and typing goes on where it was', async ({ page }) => {
  await openTranscript(page, { captions: asSpoken });
  await row(page, FIRST).click();
  await page.getByRole('switch', { name: 'Type Sinhala in English letters' }).click();
  const text = field(page, 'Caption text');
  await text.fill('ඔයාට  අද');
  for (let n = 0; n < 3; n++) await text.press('ArrowLeft');
  await page.keyboard.type('kohomada');
  await button(page, 'කොහොමද').click();
  await expect(text).toBeFocused();
  await page.keyboard.type('ok ');
  await expect(text).toHaveValue('ඔයාට කොහොමද ok අද');
});

test('times that break the rules are explained and not saved', async ({ page }) => {
  const { saved } = await openTranscript(page, { captions: asSpoken });
  const before = await saved();
  await row(page, FIRST).click();
  const end = field(page, 'End time');
  for (const [typed, cause] of [
    ['soon', 'Write a time like'],
    ['0.1', 'must come after the start'],
    ['11', 'runs over the next caption'],
  ]) {
    await end.fill(typed);
    await end.press('Enter');
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
  }
  await expect(button(page, 'Undo')).toBeDisabled();

  const endMs = before[1].startMs + 100;
  await end.fill(String(endMs / 1000));
  await end.press('Enter');
  await expect.poll(async () => (await saved())[1].words[0].startMs).toBe(endMs);
  expect((await saved())[1].words.slice(1)).toEqual(before[1].words.slice(1));
});

test('captions are split, merged, deleted and added', async ({ page }) => {
  const { savedTexts } = await openTranscript(page, { captions: asSpoken });
  const firstTwo = async () => (await savedTexts()).slice(0, 2);
  await row(page, FIRST).click();
  await button(page, 'Split caption').click();
  await button(page, 'අලුත්').click();
  await expect.poll(firstTwo).toEqual(['අද අපි බලන්නේ', 'අලුත් phone එක.']);
  await button(page, 'Merge with next').click();
  await expect.poll(firstTwo).toEqual([FIRST, SECOND]);

  await row(page, SECOND).click();
  await button(page, 'Delete caption').click();
  await row(page, FIRST).click();
  await button(page, 'Add caption after').click();
  await field(page, "New caption's text").fill('අලුත් එකක්');
  await button(page, 'Add caption').click();
  await expect.poll(firstTwo).toEqual([FIRST, 'අලුත් එකක්']);

  await field(page, 'Caption text').fill('');
  await field(page, 'Caption text').blur();
  await expect.poll(savedTexts).not.toContain('අලුත් එකක්');
});

test('replace all corrects every place and offers the glossary, which Google then gets', async ({ page }) => {
  const { google, savedTexts } = await openTranscript(page, {
    key: true,
    captions: (said) =>
      asSpoken(said.map((word) => ({ ...word, text: word.text.replace(/camera|battery/, 'kamra') }))),
  });
  await button(page, 'Find and replace').click();
  await field(page, 'Find').fill('Kamra');
  await expect(page.getByText('Found: 2')).toBeVisible();
  await field(page, 'Replace with').fill('Zeiss');
  await button(page, 'Replace all').click();
  await button(page, 'Add to glossary').click();
  await expect(page.getByText('“Zeiss” is in your glossary.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(row(page, 'Zeiss')).toHaveCount(2);

  await row(page, 'quality').click();
  await button(page, 'Transcribe again').click();
  await button(page, 'Transcribe this passage').click();
  expect(await google.generations().then((calls) => calls.filter((call) => call.audio))).toEqual([]);
  await button(page, 'Agree and continue').click();
  await expect
    .poll(async () => (await savedTexts()).slice(0, 3))
    .toEqual([FIRST, SECOND, expect.stringMatching(/^Zeiss/)]);
  const sent = (await google.generations()).filter((call) => call.audio);
  expect(sent).toHaveLength(1);
  expect(sent[0].audio.words.join(' ')).toBe(SECOND);
  expect(sent[0].prompt).toContain('Zeiss');
});

test('in an hour of captions few rows are mounted, and the next unsure word is one tap away', async ({
  page,
}) => {
  await openTranscript(page, {
    seconds: 3590,
    audio: false,
    captions() {
      const hour = hourOfCaptions();
      Object.assign(hour.segments[900].words[0], { text: 'far', script: 'latin', unsure: true });
      Object.assign(hour.segments[400].words[0], { text: 'near', script: 'latin', unsure: true });
      return hour;
    },
  });
  const text = field(page, 'Caption text');
  await button(page, 'Next unsure (2)').click();
  await expect(text).toHaveValue(/^near /);
  await expect(text).toBeInViewport({ ratio: 1 });
  await button(page, 'Sounds right').click();
  await button(page, 'Next unsure (1)').click();
  await expect(text).toHaveValue(/^far /);
  await expect(text).toBeInViewport({ ratio: 1 });
  expect(await rows(page).count()).toBeLessThan(40);

  await button(page, 'Continue to editor').click();
  await choice(page, 'Timing').click();
  await expect(page.getByTestId('selected-word')).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(text).toBeInViewport({ ratio: 1 });
});

test('the field stays in view when a keyboard takes the lower part of the window', async ({ page }) => {
  await openTranscript(page, { captions: asSpoken });
  await row(page, 'battery').click();
  const text = field(page, 'Caption text');
  await text.focus();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(text).toBeInViewport({ ratio: 1 });
  await expect(text).toBeFocused();
});

test('review shows what was changed in the editor that covered it', async ({ page }) => {
  await openTranscript(page, { captions: asSpoken });
  await button(page, 'Continue to editor').click();
  await choice(page, 'Text').click();
  await field(page, 'Caption text').fill('හෙට අපි බලමු');
  await button(page, 'Back').click();
  await expect(rows(page).first()).toContainText('හෙට අපි බලමු');
  await button(page, 'Undo').click();
  await expect(rows(page).first()).toContainText(FIRST);
});
