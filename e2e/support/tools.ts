import { button, download, expect, openTab, startAsNewUser } from './app';
import { buyPro } from './signIn';

/** A new account with a key, on one tool's screen. Gives the stand-in's controls. */
export async function openTool(page, name, { pro = false } = {}) {
  const google = await startAsNewUser(page, { key: true });
  if (pro) await buyPro(page);
  await openTab(page, 'Tools');
  await button(page, name).click();
  const keyTests = (await google.generations()).length;
  return { ...google, calls: async () => (await google.generations()).slice(keyTests) };
}

/** Waits for the result to open, and saves it. */
export async function saveResult(page) {
  await expect(button(page, 'Save')).toBeVisible({ timeout: 150_000 });
  return download(page, button(page, 'Save'));
}

/** The usage events and the files that the page sends from now on. */
export function watchTraffic(page) {
  const sent = { usage: [], files: [] };
  page.on('request', (request) => {
    if (request.method() !== 'POST') return;
    if (request.url().endsWith('/usage')) sent.usage.push(request.postDataJSON());
    if (!request.url().endsWith(':generateContent')) return;
    for (const { inlineData } of request.postDataJSON().contents[0].parts) {
      if (inlineData) sent.files.push(Buffer.from(inlineData.data, 'base64'));
    }
  });
  return sent;
}
