import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createWebServer } from '../../server/web/webServer';
import { scratchFolder } from '../../tests/support/videos';
import { WEB_BUILD } from '../../tools/build/webBuild';
import { button, expect, openSample, startAsNewUser, test as base } from '../support/app';

/** A deployment of its own, which a test can release again. */
const test = base.extend({
  async site({ playwright }, use, { project }) {
    const shared = await playwright.request.newContext({ baseURL: project.use.baseURL });
    const settings = await (await shared.get('/settings.json')).json();
    const folder = scratchFolder();
    cpSync(WEB_BUILD, folder, { recursive: true });
    let server = await createWebServer(folder, settings);
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    const rewrite = (name, change) =>
      writeFileSync(join(folder, name), change(readFileSync(join(folder, name), 'utf8')));
    await use({
      url,
      release() {
        rewrite('index.html', (html) => html.replace('<body>', '<body data-release="next">'));
        rewrite('service-worker.js', (code) => code.replaceAll('revision:"', 'revision:"next'));
      },
      async restartWith(changes) {
        await server.close();
        server = await createWebServer(folder, { ...settings, ...changes });
        await server.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
      },
    });
    await server.close();
  },
  baseURL: ({ site }, use) => use(site.url),
});

test.use({ serviceWorkers: 'allow' });

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const releaseOf = (page) => page.locator('body').getAttribute('data-release');

test('a new version waits for other tabs and for the user, and takes over without losing an edit', async ({
  page,
  context,
  site,
}) => {
  // The backend allows only the shared site's pages.
  await context.route(/\/(auth|entitlement|usage)\b/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      headers: { ...response.headers(), 'access-control-allow-origin': site.url },
    });
  });
  await startAsNewUser(page);
  await installed(page);
  await page.goto(`/projects/${await openSample(page)}/transcript`);
  await page.getByTestId('caption-row').first().click();
  const other = await context.newPage();
  await other.goto('/manifest.json');

  site.release();
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await comeBack();
  await button(page, 'Update').click();
  await expect(page.getByText("Close the app's other tabs")).toBeVisible();
  await other.close();
  expect(await releaseOf(page)).toBeNull();

  await page.getByLabel('Caption text', { exact: true }).fill('ක්‍රීඩා last words');
  await comeBack();
  await button(page, 'Update').click();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(page.getByTestId('caption-row').first()).toContainText('last words');
});

test('a kept page follows new addresses at once, and takes a new version by itself while it is untouched', async ({
  page,
  site,
}) => {
  await page.goto('/');
  await installed(page);
  await site.restartWith({ apiUrl: 'http://127.0.0.1:1' });
  const response = await page.reload();
  expect(response.fromServiceWorker()).toBe(true);
  expect(response.headers()['content-security-policy']).toContain('http://127.0.0.1:1 ');
  expect(await page.evaluate(async () => (await (await fetch('/settings.json')).json()).apiUrl)).toBe(
    'http://127.0.0.1:1',
  );

  // Playwright's own scripts count as the user's touch.
  await page.addInitScript(() =>
    Object.defineProperty(UserActivation.prototype, 'hasBeenActive', { value: false }),
  );
  site.release();
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
});
