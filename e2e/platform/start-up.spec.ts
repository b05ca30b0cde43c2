import { brotliCompressSync, constants } from 'node:zlib';
import { test as lenientTest } from '@playwright/test';
import { button, expect, openSample, test } from '../support/app';
import { newEmail, signIn, skipKey } from '../support/signIn';

/** At 1.6 Mbit/s, this much takes three of the four seconds in which sign-in must show. */
const MOST_BYTES = 600_000;

test('sign-in shows from one small script, while Skia, the fonts and the other screens are still to come', async ({
  page,
}) => {
  const html = await (await page.request.get('/')).text();
  const scripts = [...html.matchAll(/<script src="(.*?)"/g)].map(([, path]) => path);
  await page.route(
    /\.(js|wasm|ttf)$/,
    (route) => scripts.includes(new URL(route.request().url()).pathname) && route.continue(),
  );
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByTestId('sign-in')).toBeVisible();

  const code = Buffer.concat(
    await Promise.all(scripts.map(async (path) => (await page.request.get(path)).body())),
  );
  expect(brotliCompressSync(code, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }).length).toBeLessThan(
    MOST_BYTES,
  );
});

// CanvasKit also reports a failed download as an uncaught error.
lenientTest('whichever download fails, the page says so and Retry goes on', async ({ page }) => {
  const told = page.getByText('The app could not be downloaded').filter({ visible: true });
  const fail = (file) => page.route(file, (route) => route.abort());
  for (const file of [/index-\w+\.js$/, /settings\.json$/]) {
    await fail(file);
    await page.goto('/');
    await expect(told).toBeVisible();
    await page.unroute(file);
    await page.getByRole('link', { name: 'Retry' }).click();
    await expect(page.getByTestId('sign-in')).toBeVisible();
  }

  const later = [/\.wasm$/, /__common-\w+\.js$/, /RootNavigator-\w+\.js$/];
  for (const file of later) await fail(file);
  await page.reload();
  await signIn(page, newEmail());
  for (const file of later) {
    await expect(told).toBeVisible();
    await page.unroute(file);
    await button(page, 'Retry').click();
  }
  await skipKey(page);
  await openSample(page);
});
