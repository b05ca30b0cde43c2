import { readFileSync } from 'node:fs';
import { button, download, expect, openTab, startAsNewUser, test } from '../support/app';

test("the device check passes here, names Google's faults, and reports without the key", async ({ page }) => {
  const google = await startAsNewUser(page, { key: true });
  await google.fail(
    { fault: 'modelGone', model: 'gemini-3.8-flash-tts' },
    { fault: 'modelGone', model: 'gemini-3.8-flash-lite-tts' },
  );
  await openTab(page, 'Settings');
  await button(page, 'Check this device').click();
  await page.getByRole('switch', { name: "Also try Google's models" }).click();
  await button(page, 'Start the check').click();
  await button(page, 'Agree and continue').click();
  await expect(button(page, 'Check again')).toBeVisible({ timeout: 150_000 });

  const report = readFileSync((await download(page, button(page, 'Save'))).path, 'utf8');
  expect(report.match(/^FAIL.*/gm), report).toEqual(['FAIL Sinhala voiceover']);
  expect(report.match(/^ok/gm)).toHaveLength(14);
  expect(report).not.toContain(google.key);
  expect(report).not.toContain('@example.com');
  await expect(page.getByText('Checks that failed: 1.')).toBeVisible();
});
