import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';
import { openTab, saveKey, signIn, skipKey } from './signIn';
import { standInFor } from './standIn';

/** Playwright's `test`, failing on any error that the page leaves uncaught. */
export const test = base.extend({
  async page({ page }, use) {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await use(page);
    expect(uncaught).toEqual([]);
  },
});
export { expect };

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const choice = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });
export { openTab };

/** A new account on Home. With `key` it has a working one, and the stand-in's controls are given back. */
export async function startAsNewUser(page, { key = false } = {}) {
  await page.goto('/');
  await signIn(page, `${randomUUID()}@example.com`);
  if (!key) return skipKey(page);
  const google = await standInFor(page);
  await saveKey(page, google.key);
  return google;
}

/** Taps a control that opens the system's picker, and answers it. */
export async function pickFiles(page, control, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

/** Taps a control that saves a file, and gives the file's path and name. */
export async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 150_000 }), control.click()]);
  const path = base.info().outputPath(`${Date.now()}-${file.suggestedFilename()}`);
  await file.saveAs(path);
  return { path, name: file.suggestedFilename() };
}

/** From Home: picks videos and asks for their transcription, agreeing to the consent sheet on a first upload. */
export async function transcribeVideos(page, videos, { language = 'Mixed', consent = true } = {}) {
  await pickFiles(page, button(page, 'New project'), videos);
  await choice(page, language).click();
  await button(page, 'Transcribe').click();
  if (consent) await button(page, 'Agree and continue').click();
}

/** From Home: makes a project without Google. It ends on the empty Transcript review, and gives the project's id. */
export async function addVideo(page, video) {
  await pickFiles(page, button(page, 'New project'), video);
  await button(page, 'Add captions myself').click();
  return openProjectId(page, 'transcript');
}

/** From Home: opens the sample project in the editor, and gives its id. */
export async function openSample(page) {
  await button(page, 'Try the sample').click();
  return openProjectId(page, 'editor');
}

async function openProjectId(page, screen) {
  const address = new RegExp(`/projects/([^/]+)/${screen}`);
  await page.waitForURL(address);
  return address.exec(page.url())[1];
}

/** Calls a method on the `records` or `files` of the only account that the browser holds. Files pass as text. */
export const inStorage = (page, store, method, ...args) =>
  page.evaluate(
    async ([store, method, args]) => {
      const done = (request) =>
        new Promise((resolve, reject) =>
          Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
        );
      const { name } = (await indexedDB.databases()).find(({ name }) =>
        name.match(`^studio-${store}-(?!device)`),
      );
      const db = await done(indexedDB.open(name));
      if (store === 'files' && method === 'put') args[0] = new Blob([args[0]]);
      const objects = db.transaction(store, 'readwrite').objectStore(store);
      const result = await done(objects[method](...args));
      db.close();
      return result instanceof Blob ? result.text() : result;
    },
    [store, method, args],
  );

/** Reads one of the account's files, or writes it when `text` is given. */
export const storedFile = (page, path, text?) =>
  text === undefined ? inStorage(page, 'files', 'get', path) : inStorage(page, 'files', 'put', text, path);

export async function storedCaptions(page, projectId) {
  const text = await storedFile(page, `projects/${projectId}/captions.json`);
  return text && JSON.parse(text).data;
}

/** Puts captions into a project's storage. Load a screen afresh, with `page.goto`, to see them. */
export async function storeCaptions(page, projectId, data) {
  await storedFile(page, `projects/${projectId}/captions.json`, JSON.stringify({ version: 2, data }));
  const record = JSON.parse(await inStorage(page, 'records', 'get', `projects/${projectId}`));
  record.data.captioned = data.segments.length > 0;
  await inStorage(page, 'records', 'put', JSON.stringify(record), `projects/${projectId}`);
}
