import { button, choice, expect, openTab, startAsNewUser, test } from '../support/app';
import { buyPro, keyField, saveKey } from '../support/signIn';
import { standInFor } from '../support/standIn';

test('the key lasts for the tab unless it is remembered', async ({ page, context }) => {
  const { key } = await startAsNewUser(page, { key: true });
  const newTab = await context.newPage();
  await newTab.goto('/');
  await button(newTab, 'Add key').click();
  await newTab.getByRole('switch', { name: 'Remember on this computer' }).click();
  await saveKey(newTab, ` ${key} `);

  const thirdTab = await context.newPage();
  await thirdTab.goto('/settings');
  await expect(button(thirdTab, 'AI key')).toContainText('Saved on this device');
  await button(thirdTab, 'AI key').click();
  await button(thirdTab, 'Remove key').click();
  await button(thirdTab.getByRole('dialog'), 'Remove key').click();
  await button(thirdTab, 'Back').click();
  await expect(button(thirdTab, 'AI key')).toContainText('Not set');
});

test('only Google rejects a key: a region has its own words, and a spent quota is a good key', async ({
  page,
}) => {
  await startAsNewUser(page);
  const google = await standInFor(page);
  await button(page, 'Add key').click();
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toHaveText('Paste your key first.');

  await google.fail({ fault: 'region' });
  await keyField(page).fill(google.key);
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toContainText('not offered where you are');

  await google.fail({ fault: 'perMinute' });
  await saveKey(page, google.key);
  await expect(page.getByText('AI features are off')).toBeHidden();
});

test('consent, language and glossary are kept', async ({ page }) => {
  await startAsNewUser(page);
  await openTab(page, 'Settings');
  const consent = button(page, 'Consent to send audio');
  await consent.click();
  await button(page, 'Agree and continue').click();
  await choice(page, 'Sinhala').click();
  await button(page, 'Glossary').click();
  await page.getByRole('textbox', { name: 'Name or brand' }).fill('Kandy, ශ්‍රී ලංකා, <b>Galle</b>');
  await button(page, 'Add').click();
  await button(page, 'Remove Kandy').click();
  await page.getByRole('textbox', { name: 'Name or brand' }).fill('Typed and left');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Glossary')).toContainText('Names and brands: 3');

  await page.reload();
  await expect(choice(page, 'Sinhala')).toBeChecked();
  await expect(consent).toContainText('Given on');
  await consent.click();
  await button(page, 'Revoke').click();
  await expect(consent).toContainText('Not given');
  await button(page, 'Glossary').click();
  await expect(page.getByText('<b>Galle</b>')).toBeVisible();
});

test('a refused purchase leaves the user on Free with a message', async ({ page }) => {
  await startAsNewUser(page);
  await page.goto('/pro');
  await button(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('no active purchase');

  await page.route('**/entitlement/verify', (route) => route.continue({ postData: { receipt: 'torn' } }));
  await button(page, 'Get Pro for a year').click();
  await expect(page.getByRole('alert')).toContainText('The purchase was refused');
  await page.goto('/settings');
  await expect(button(page, 'Subscription')).toContainText('Free · 3 of 3');
});

test('the Paywall says so where the server takes no receipts', async ({ page }) => {
  await page.route('**/entitlement', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), canPurchase: false } });
  });
  await startAsNewUser(page);
  await page.goto('/pro');
  await expect(page.getByText("Purchases aren't available")).toBeVisible();
  await expect(button(page, /^Get Pro/)).toHaveCount(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('cached Pro ends when it expires', async ({ page }) => {
  await startAsNewUser(page);
  await buyPro(page, 'Monthly');
  await page.route('**/entitlement', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 32 * 86_400_000);
  await page.goto('/settings');
  await expect(button(page, 'Subscription')).toContainText('Pro ended on');
});
