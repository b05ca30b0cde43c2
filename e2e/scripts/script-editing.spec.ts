import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { button, choice, download, expect, test } from '../support/app';
import {
  chooseAction,
  field,
  meter,
  openBrief,
  rewrite,
  sent,
  spoken,
  spokenTexts,
  TOPIC,
  typeScript,
  writeScript,
} from '../support/scripts';

const MINE = 'මේක මගේම වචන ටිකක්.';

test('beats are edited, added, moved and deleted, with undo and autosave', async ({ page }) => {
  await openBrief(page);
  await writeScript(page, 'Light', ['30 s']);
  const [hook, first, second, ...rest] = await spokenTexts(page);
  const beat = async (n, action) => {
    await button(page, `Beat ${n}: options`).click();
    await button(page, action).click();
  };

  await beat(1, 'Add a beat below');
  await spoken(page, 'Beat 2').fill(`${MINE} `.repeat(6));
  await expect(meter(page)).toContainText(/\d+ s over/);
  await spoken(page, 'Beat 2').fill(MINE);
  await beat(2, 'Move up');
  await beat(3, 'Delete beat');
  await expect.poll(() => spokenTexts(page)).toEqual([hook, MINE, first, ...rest]);
  await button(page, 'Undo').first().click();
  await expect.poll(() => spokenTexts(page)).toEqual([hook, MINE, first, second, ...rest]);

  await field(page, 'Title').fill('Saved by itself');
  await button(page, 'Back').click();
  await expect(button(page, 'Saved by itself')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Saved by itself')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Saved by itself').click();
  await expect.poll(() => spokenTexts(page)).toEqual([hook, MINE, first, second, ...rest]);
});

test('a Sinhala keyboard’s composition survives an autosave and another beat’s rewrite', async ({ page }) => {
  const google = await openBrief(page);
  await writeScript(page);
  await google.fail({ fault: 'hold' });
  await rewrite(page, 'Beat 2', 'Simpler');
  await expect.poll(() => sent(google)).toHaveLength(2);

  const input = spoken(page, 'Beat 1');
  await input.fill('මම ');
  await input.evaluate((element) => {
    element.ends = 0;
    element.addEventListener('compositionend', () => element.ends++);
  });
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('ශ');
  await compose('ශ්');
  await google.release();
  await expect(page.getByText('Rewritten')).toBeVisible();
  await compose('ශ්‍ර');
  expect(await input.evaluate((element) => element.ends)).toBe(0);
  await keyboard.send('Input.insertText', { text: 'ශ්‍රී' });
  await expect(input).toHaveValue('මම ශ්‍රී');
  await expect(input).toBeFocused();
});

test('a rewrite keeps the user’s edit as a version, and a late one replaces nothing', async ({ page }) => {
  const google = await openBrief(page);
  await writeScript(page);
  await spoken(page, 'Beat 1').fill(MINE);
  await rewrite(page, null, 'English');
  await expect(spoken(page, 'Hook')).toHaveValue('Why do your videos look so dark?');

  await chooseAction(page, 'Versions');
  await page
    .getByTestId('script-version')
    .filter({ hasText: 'Before a rewrite' })
    .getByRole('button', { name: 'Restore' })
    .click();
  await expect(spoken(page, 'Beat 1')).toHaveValue(MINE);

  await google.fail({ fault: 'hold' });
  await rewrite(page, 'Beat 1', 'Funnier');
  await expect.poll(() => sent(google)).toHaveLength(3);
  await spoken(page, 'Beat 1').fill('අලුත්ම වචන.');
  await google.release();
  await expect(page.getByText('You edited that text meanwhile')).toBeVisible();
  await expect(spoken(page, 'Beat 1')).toHaveValue('අලුත්ම වචන.');
});

test('the voice and choices are remembered, and the library is searched, saved from and deleted', async ({
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const google = await openBrief(page);
  await button(page, 'More options').click();
  await choice(page, 'Review').click();
  await field(page, 'Facts that must appear').fill('Open on Poya days');
  await button(page, 'Your voice').click();
  await field(page, 'Catchphrases').fill('එහෙනම් යමු!');
  await button(page, 'Done').click();
  await writeScript(page, 'Kottu in Kandy', ['English']);
  expect((await sent(google))[0].prompt).toMatch(/a review:.*Open on Poya days.*එහෙනම් යමු!/s);

  await button(page, 'Back').click();
  await button(page, 'New script').click();
  await expect(field(page, TOPIC)).toBeEmpty();
  await expect(choice(page, 'English')).toBeChecked();
  await expect(button(page, 'More options')).toHaveText(/TikTok · Review\W*$/);
  await writeScript(page, 'ශ්‍රී පාදය', ['Spoken Sinhala']);
  const script = await spokenTexts(page);
  await chooseAction(page, 'Copy spoken words');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(script.join('\n\n'));
  await button(page, 'More actions').click();
  const file = await download(page, button(page, 'Save as text'));
  expect(readFileSync(file.path, 'utf8')).toContain(`ශ්‍රී පාදය\n\nHook (0:00–0:03)\n${script[0]}\nShot: `);

  await button(page, 'Back').click();
  await page.getByLabel('Search scripts').fill('FORGIVE');
  await expect(button(page, 'ශ්‍රී පාදය')).toBeHidden();
  await button(page, 'Kottu in Kandy').click();
  await chooseAction(page, 'Delete script');
  await button(page, 'Delete').click();
  await expect(page.getByText('No script has those words')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(button(page, 'ශ්‍රී පාදය')).toBeVisible();
});

test('the screens pass an accessibility scan on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const faults = async () => {
    await page.reload();
    await page.getByRole('main').getByRole('button').nth(1).waitFor();
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  };
  await openBrief(page);
  expect(await faults()).toEqual([]);
  await writeScript(page);
  expect(await faults()).toEqual([]);
  await button(page, 'Teleprompter').click();
  expect(await faults()).toEqual([]);
});

test('a deleted beat comes back after other typing, and blanks are asked about before a voiceover', async ({
  page,
}) => {
  await openBrief(page, { key: false });
  await typeScript(page, 'It costs [price] today.');
  await button(page, 'Beat 1: options').click();
  await button(page, 'Delete beat').click();
  await spoken(page, 'Ending').fill('Goodbye.');
  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => spokenTexts(page)).toEqual(['', 'It costs [price] today.', 'Goodbye.']);

  await chooseAction(page, 'Make a voiceover');
  await button(page, 'Leave them out').click();
  await expect(page.getByRole('textbox').last()).toHaveValue('It costs today.\n\nGoodbye.');
});
