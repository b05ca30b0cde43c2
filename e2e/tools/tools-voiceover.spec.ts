import { inspect } from '../../tests/support/frames';
import { button, choice, expect, startAsNewUser, test } from '../support/app';
import { chooseAction, openBrief, typeScript } from '../support/scripts';
import { openTool, saveResult, watchTraffic } from '../support/tools';

const TEXT = 'ආයුබෝවන්, අද අපි අලුත් phone එකක් ගැන කතා කරමු.';
const field = (page) => page.getByLabel('Text to read');

test('reads text into a file that plays, saves, lasts and deletes', async ({ page }) => {
  const google = await openTool(page, 'Voiceover');
  const sent = watchTraffic(page);
  await field(page).fill(TEXT);
  await choice(page, 'Mixed').click();
  await choice(page, 'Male, upbeat').click();
  await button(page, 'Make voiceover').dblclick();

  const { path, name } = await saveResult(page);
  const { audio, format } = inspect(path);
  expect(name).toMatch(/^ආයුබෝවන්.*\.wav$/);
  expect(audio).toMatchObject({ codec_name: 'pcm_s16le', channels: 1, sample_rate: '24000' });
  expect(Number(format.duration)).toBeGreaterThan(2);
  expect(await google.calls()).toMatchObject([
    {
      prompt: TEXT,
      config: { speechConfig: { voiceConfig: { prebuiltVoiceConfig: { voiceName: 'Puck' } } } },
    },
  ]);
  await expect
    .poll(() => sent.usage)
    .toMatchObject([{ kind: 'voiceover', seconds: Math.round(format.duration) }]);

  for (let time = 0; time < 2; time++) {
    await button(page, 'Play').click();
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(button(page, 'Play')).toBeVisible();
  }
  await expect(page.getByText('Voice: Male, upbeat')).toBeVisible();
  const { width } = await page.getByTestId('scrubber').boundingBox();
  for (const [share, shown] of [
    [0.02, /^0:00 \//],
    [1.5 / format.duration - 0.02, /^0:01 \//],
  ]) {
    await page.getByTestId('scrubber').click({ position: { x: share * width, y: 22 } });
    await expect(page.getByText(shown)).toBeVisible();
  }

  await page.reload();
  await expect(field(page)).toHaveValue(TEXT);
  await page.getByTestId('asset').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete this?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('asset')).toHaveCount(0);
});

test('keeps the text through a refusal, a failure and a cancel', async ({ page }) => {
  const google = await openTool(page, 'Voiceover');
  await button(page, 'Make voiceover').click();
  await expect(page.getByText('Type some words first.')).toBeVisible();
  await field(page).fill('word '.repeat(4001));
  await expect(page.getByText('The limit is 20000 characters. Remove 5.')).toBeVisible();

  await field(page).fill(TEXT);
  await google.fail({ fault: 'overloaded' });
  await button(page, 'Make voiceover').click();
  await expect(page.getByText('Google is too busy right now.')).toBeVisible();

  await google.fail({ fault: 'hold' });
  await button(page, 'Make voiceover').click();
  await expect.poll(async () => (await google.calls()).at(-1).fault).toBe('hold');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Make voiceover')).toBeEnabled();
  await expect(page.getByRole('main').getByRole('alert')).toHaveCount(0);
  await expect(page.getByTestId('asset')).toHaveCount(0);
  await expect(field(page)).toHaveValue(TEXT);
});

test('without a key or Pro, no address opens a working tool', async ({ page }) => {
  await startAsNewUser(page);
  await page.goto('/voiceover');
  await expect(button(page, 'Add key').last()).toBeVisible();
  await expect(button(page, 'Make voiceover')).toBeDisabled();
  for (const address of ['/images', '/3d-clip']) {
    await page.goto(address);
    await expect(button(page, /^Make/)).toHaveCount(0);
    await button(page, 'See Pro').click();
    await expect(page.getByTestId('paywall')).toBeVisible();
  }
});

test('takes a script from the script writer, and asks before it replaces typed text', async ({ page }) => {
  await openBrief(page);
  await typeScript(page, TEXT);
  await chooseAction(page, 'Make a voiceover');
  await expect(field(page)).toHaveValue(TEXT);
  await expect(choice(page, 'Mixed')).toBeChecked();
  await field(page).fill('My own words');

  for (const [answer, kept] of [
    ['Keep my text', 'My own words'],
    ['Use the script', TEXT],
  ]) {
    await page.goBack();
    await chooseAction(page, 'Make a voiceover');
    await button(page, answer).click();
    await expect(field(page)).toHaveValue(kept);
  }
});
