import AxeBuilder from '@axe-core/playwright';
import { button, choice, expect, openSample, openTab, test } from '../support/app';
import {
  answerIssuer,
  apiUrlOf,
  asDevice,
  buyPro,
  keyField,
  newEmail,
  sessionToken,
  saveKey,
  signIn,
  skipKey,
  storedSecrets,
} from '../support/signIn';
import { standInFor } from '../support/standIn';

const LOCAL_SIGN_IN = 'Sign in with a local test account';

/** The account's records and files in this browser, by key. */
const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const store = /^studio-(records|files)-(?!device)/.exec(name)?.[1];
      if (store)
        keys.push(
          ...(await done(
            (await done(indexedDB.open(name))).transaction(store).objectStore(store).getAllKeys(),
          )),
        );
    }
    return keys;
  });

async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

test('a closed popup is no error; a slow server shows a spinner, and a failure a retry', async ({ page }) => {
  await page.goto('/');
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, LOCAL_SIGN_IN).click()]);
  await popup.getByLabel('E-mail address').waitFor();
  expect((await new AxeBuilder({ page: popup }).analyze()).violations).toEqual([]);
  await popup.close();
  await expect(button(page, LOCAL_SIGN_IN)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const held = [];
  await page.route('**/auth/google', (route) => held.push(route), { times: 1 });
  await answerIssuer(page, button(page, LOCAL_SIGN_IN), newEmail());
  await expect(button(page, 'Signing in…')).toBeDisabled();
  await expect.poll(() => held.length).toBe(1);
  await held[0].abort();
  await expect(page.getByRole('alert')).toContainText("Can't reach our server");

  await answerIssuer(page, button(page, 'Retry'), newEmail());
  await expect(keyField(page)).toBeVisible();
});

test('the interface language is chosen before signing in, and kept', async ({ page }) => {
  await page.goto('/');
  await choice(page, 'සිංහල').click();
  await signIn(page, newEmail());
  await expect(page.getByRole('heading', { name: 'AI key එක දාන්න' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'AI key එක දාන්න' })).toBeVisible();
});

test('projects and the key wait for their account, and no other sees them', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await signIn(page, email);
  await saveKey(page, (await standInFor(page)).key);
  const project = await openSample(page);
  await page.goto('/');
  const token = await sessionToken(page);
  await signOut(page);
  await expect.poll(async () => (await asDevice(page, 'GET', '/entitlement', token)).status()).toBe(401);

  await signIn(page, newEmail());
  await skipKey(page);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByText('AI features are off')).toBeVisible();
  await signOut(page);

  await signIn(page, email);
  await openTab(page, 'Settings');
  await expect(button(page, 'AI key')).toContainText('Kept until you close this tab');
  await page.goto(`/projects/${project}/editor`);
  await expect(choice(page, 'Style')).toBeVisible();
});

test('a signed-in user carries on with the server down, and through an ended session', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await signIn(page, email);
  await skipKey(page);
  await buyPro(page);

  const everyCall = `${await apiUrlOf(page)}/**`;
  await page.route(everyCall, (route) => route.abort());
  await page.goto('/settings');
  await expect(button(page, 'Subscription')).toContainText('Pro · Yearly');
  await openTab(page, 'Home');
  await openSample(page);
  await page.unroute(everyCall);

  await asDevice(page, 'POST', '/auth/sign-out', await sessionToken(page));
  await page.goto('/');
  await expect(page.getByText('signed out of our server')).toBeVisible();
  await answerIssuer(page, button(page, 'Sign in again'), email);
  await expect(page.getByText('signed out of our server')).toBeHidden();
  await expect(page.getByText('No projects yet')).toBeHidden();
});

test('a device whose account was deleted elsewhere loses Pro and can erase its data', async ({ page }) => {
  await page.goto('/');
  await signIn(page, newEmail());
  await skipKey(page);
  await buyPro(page);
  await page.goto('/settings');
  await expect(button(page, 'Subscription')).toContainText('Pro · Yearly');

  await asDevice(page, 'DELETE', '/account', await sessionToken(page));
  await page.reload();
  await expect(button(page, 'Subscription')).toContainText('Free');
  await button(page, "Erase this device's data").click();
  await button(page.getByRole('dialog'), 'Erase').click();
  await expect(button(page, LOCAL_SIGN_IN)).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('deleting the account wipes the server and the device, in every tab', async ({ page, context }) => {
  await page.goto('/');
  await signIn(page, newEmail());
  const { key } = await standInFor(page);
  await saveKey(page, key);
  await openSample(page);
  const token = await sessionToken(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  expect(await storedKeys(page)).not.toEqual([]);

  await button(otherTab, 'Delete account').click();
  await button(otherTab, 'Delete everything').click();
  await expect(otherTab.getByText('Your account has been deleted.')).toBeVisible();
  await expect(button(page, LOCAL_SIGN_IN)).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await expect.poll(() => storedSecrets(page)).not.toContain(key);
  expect(await storedSecrets(page)).not.toContain(token);
  expect((await asDevice(page, 'GET', '/entitlement', token)).status()).toBe(401);
});
