import { button, expect, test } from '../support/app';
import {
  askForScript,
  field,
  meter,
  openBrief,
  sent,
  spoken,
  spokenTexts,
  TOPIC,
  writeScript,
} from '../support/scripts';

test('each failure is explained, and the brief is kept', async ({ page }) => {
  const google = await openBrief(page);
  const says = (text) => expect(page.getByText(text).last()).toBeVisible();

  await askForScript(page, '  ');
  await says('Write what the video is about.');
  await askForScript(page, 'a'.repeat(2001));
  await says('That is 2001 characters, and the limit is 2000.');
  expect(await sent(google)).toEqual([]);

  await page.context().setOffline(true);
  await askForScript(page, 'ශ්‍රී පාදය');
  await says("Google can't be reached");
  await page.context().setOffline(false);

  for (const [fault, message] of [
    ['safety', 'Google declined this content'],
    ['scriptProse', 'was not a usable script'],
    ['scriptCutInBeats', 'was cut off'],
    ['zeroQuota', 'needs billing'],
  ]) {
    await google.fail({ fault });
    await button(page, 'Write script').click();
    await says(message);
  }

  await google.fail({ fault: 'hold' });
  await button(page, 'Write script').dblclick();
  await says('Writing your script');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const [fault, message] of [
    ['perMinute', 'only a few requests a minute'],
    ['dailyQuota', "today's free requests"],
  ]) {
    await google.fail({ fault });
    await button(page, 'Write script').click();
    await says(message);
    await expect(page.getByRole('timer')).toBeVisible();
    await button(page, 'Done').click();
  }

  await page.reload();
  await expect(field(page, TOPIC)).toHaveValue('ශ්‍රී පාදය');
});

test('a draft that stays too long says by how much, and Fit to length mends it', async ({ page }) => {
  const google = await openBrief(page);
  await google.fail({ fault: 'scriptTooLong', times: 2 });
  await writeScript(page);
  await expect(page.getByText(/This runs 3\d s over your length/)).toBeVisible();
  await button(page, 'Fit to length').click();
  await expect(meter(page)).toContainText('Fits');
});

test('a draft that stays in the wrong language says so, and can be fixed', async ({ page }) => {
  const google = await openBrief(page);
  await google.fail({ fault: 'scriptWrongLanguage', times: 2 });
  await writeScript(page, 'Light', ['Spoken Sinhala']);
  await expect(page.getByText("This script doesn't read as Spoken Sinhala.")).toBeVisible();
  await button(page, 'Fix the language').click();
  await expect(spoken(page, 'Hook')).toHaveValue('ඔයාගේ වීඩියෝ ඇයි මෙච්චර කළුවර?');
});

test('stopping a repair keeps the first draft, whose invented price is a blank to fill', async ({ page }) => {
  const google = await openBrief(page);
  await google.fail({ fault: 'scriptInvents', times: 1 }, { fault: 'hold' });
  await askForScript(page, 'Light', ['English', '15 s']);
  await button(page, 'Keep the first draft').click();
  await button(page, '[price]').click();
  await field(page, 'price').fill('Rs. 750');
  await button(page, 'Done').click();
  await expect(spoken(page, 'Beat 2')).toHaveValue(/Rs\. 750\. \[phone number\]\.$/);
  expect((await spokenTexts(page)).join()).not.toMatch(/2,500|077|\[price\]/);
});

test('a failed rewrite keeps the text and the user’s instruction', async ({ page }) => {
  const google = await openBrief(page);
  await writeScript(page);
  const script = await spokenTexts(page);
  await google.fail({ fault: 'safety', times: 1 });
  await button(page, 'Hook: rewrite').click();
  await field(page, 'Or say how').fill('Make it rhyme');
  await button(page, 'Rewrite this way').click();
  await expect(page.getByText('Google declined this content')).toBeVisible();
  expect(await spokenTexts(page)).toEqual(script);

  await button(page, 'Hook: rewrite').click();
  await expect(field(page, 'Or say how')).toHaveValue('Make it rhyme');
  await button(page, 'Rewrite this way').click();
  await expect(spoken(page, 'Hook')).not.toHaveValue(script[0]);
  expect((await spokenTexts(page)).slice(1)).toEqual(script.slice(1));
});
