import { expect } from '@playwright/test';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const newEmail = () => `${crypto.randomUUID()}@example.com`;
export const keyField = (page) => page.getByLabel('Google AI key', { exact: true });
export const apiUrlOf = async (page) => (await (await page.request.get('/settings.json')).json()).apiUrl;

/** Everything in the two places where a browser keeps secrets, as text. */
export const storedSecrets = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

export const sessionToken = (page) =>
  page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith('/session'))[1]);

/** Calls the backend as a device that holds this session token. */
export const asDevice = async (page, method, path, token) =>
  page.request.fetch((await apiUrlOf(page)) + path, {
    method,
    headers: { authorization: `Bearer ${token}` },
  });

/** Presses a button that opens the local issuer, and answers its page. */
export async function answerIssuer(page, button, email) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  await popup.getByLabel('E-mail address').fill(email);
  const closed = popup.waitForEvent('close');
  // The app closes the popup as soon as it lands, which can be before the click has returned.
  await popup
    .getByRole('button', { name: 'Sign in' })
    .click()
    .catch((error) => {
      if (!popup.isClosed()) throw error;
    });
  await closed;
}

/** From the Sign-in screen. It ends on AI Key setup the first time on a device, and on Home after that. */
export async function signIn(page, email) {
  await answerIssuer(page, page.getByTestId('sign-in'), email);
  await expect(page.getByTestId('sign-in')).toBeHidden();
}

/** From AI Key setup. */
export async function saveKey(page, key) {
  await keyField(page).fill(key);
  await page.getByRole('button', { name: 'Test', exact: true }).click();
  await expect(keyField(page)).toBeHidden();
}

/** From AI Key setup. */
export async function skipKey(page) {
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await expect(keyField(page)).toBeHidden();
}

/** From the Paywall, where it ends on the screen beneath; or from any tab, where it ends on Home. */
export async function buyPro(page, plan = 'Yearly') {
  const paywall = page.getByTestId('paywall');
  await expect(paywall.or(page.getByRole('tab', { name: 'Settings' })).first()).toBeVisible();
  const fromTabs = !(await paywall.isVisible());
  if (fromTabs) {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /^Subscription/ }).click();
  }
  await paywall.getByText(plan, { exact: true }).click();
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(paywall).toBeHidden();
  if (fromTabs) await openTab(page, 'Home');
}
