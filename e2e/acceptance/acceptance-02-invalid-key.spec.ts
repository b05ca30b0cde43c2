import { button, expect, openTab, test } from '../support/app';
import { keyField, newEmail, saveKey, signIn, skipKey, storedSecrets } from '../support/signIn';
import { standInFor } from '../support/standIn';

test('an invalid key shows "Key rejected by Google" and is not saved', async ({ page }) => {
  await page.goto('/');
  await signIn(page, newEmail());
  const google = await standInFor(page, `AQ.invalid-${crypto.randomUUID()}`);

  await expect(keyField(page)).toHaveAttribute('type', 'password');
  await keyField(page).fill(google.key);
  await page.getByRole('switch', { name: 'Remember on this computer' }).click();
  await button(page, 'Test').click();

  await expect(page.getByRole('alert')).toHaveText('Key rejected by Google');
  expect(await google.requests()).not.toEqual([]);
  expect(await storedSecrets(page)).not.toContain(google.key);
  await skipKey(page);
  await page.reload();
  await expect(page.getByText('AI features are off')).toBeVisible();
});

test('an invalid key does not replace a good one', async ({ page }) => {
  await page.goto('/');
  await signIn(page, newEmail());
  const { key } = await standInFor(page);
  await saveKey(page, key);

  await openTab(page, 'Settings');
  await button(page, 'AI key').click();
  await keyField(page).fill('AQ.invalid');
  await button(page, 'Test').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Key rejected by Google' })).toBeVisible();
  expect(await storedSecrets(page)).toContain(key);
});
