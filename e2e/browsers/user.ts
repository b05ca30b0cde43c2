import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test } from '@playwright/test';
import { newEmail } from '../support/signIn';

const PATIENT = { timeout: 120_000 };

/** Runs in the page: marks the first control in view whose label is `name`, or that matches it as a selector. */
function mark(name) {
  document.querySelector('[data-marked]')?.removeAttribute('data-marked');
  const isUppermost = (element) => {
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  const found = [...document.querySelectorAll(name.startsWith('[') ? name : `[aria-label="${name}"]`)].find(
    (element) => !element.matches('[aria-disabled=true], :disabled') && isUppermost(element),
  );
  found?.setAttribute('data-marked', '');
  return Boolean(found);
}

/** What a user does, in a browser that can only go to an address, click and run a script. */
export function userOf(tab) {
  const find = (name) =>
    expect.poll(() => tab.run(mark, name), { ...PATIENT, message: `Finding ${name}` }).toBe(true);
  const user = {
    async tap(name) {
      await find(name);
      await tab.click('[data-marked]');
    },

    /** Types over a field's text, or over its first word. */
    async type(name, text, { firstWord = false } = {}) {
      await find(name);
      await tab.run(
        (text, firstWord) => {
          const field = document.querySelector('[data-marked]');
          field.focus();
          if (firstWord) field.setSelectionRange(0, field.value.search(/\s/));
          else field.select();
          document.execCommand('insertText', false, text);
        },
        text,
        firstWord,
      );
    },

    sees: (text) => expect.poll(() => tab.run(() => document.body.innerText), PATIENT).toMatch(text),

    warnings: () => tab.run(() => window.warnings),

    async signIn(baseURL) {
      await tab.goto(baseURL);
      await user.tap('[data-testid=sign-in] [role=button]');
      await tab.inPopup(async (popup) => {
        await userOf(popup).type('[type=email]', newEmail());
        await popup.run(() => void setTimeout(() => document.forms[0].requestSubmit()));
      });
    },

    /** Drops a file on the page. */
    drop: (path) =>
      tab.run(
        (base64, name) => {
          const dataTransfer = new DataTransfer();
          dataTransfer.items.add(
            new File([Uint8Array.from(atob(base64), (each) => each.charCodeAt(0))], name),
          );
          dispatchEvent(Object.assign(new Event('drop'), { dataTransfer }));
        },
        readFileSync(path, 'base64'),
        basename(path),
      ),

    /** Taps a control that saves a file, and gives the file's path. */
    async download(name) {
      await tab.run(() => {
        window.saved = null;
        HTMLAnchorElement.prototype.click = async function () {
          const reader = Object.assign(new FileReader(), {
            onload: () => (window.saved = [this.download, reader.result]),
          });
          reader.readAsDataURL(await (await fetch(this.href)).blob());
        };
      });
      await user.tap(name);
      await expect.poll(() => tab.run(() => Boolean(window.saved)), PATIENT).toBe(true);
      const [fileName, data] = await tab.run(() => window.saved);
      const path = test.info().outputPath(fileName);
      writeFileSync(path, data.split(',').at(-1), 'base64');
      return path;
    },

    seesCaption: () =>
      expect
        .poll(
          () =>
            tab.run(() =>
              [...document.querySelectorAll('[data-testid=caption-overlay] canvas')].some(
                (canvas) =>
                  canvas.width &&
                  canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean),
              ),
            ),
          PATIENT,
        )
        .toBe(true),
  };
  return user;
}

/** Playwright's `test` with a `tab` in another browser, and its `user`. A failure comes with what the page logged. */
export const testIn = (open) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern
    async tab({}, use, info) {
      const tab = await open();
      await use(tab);
      if (info.status !== info.expectedStatus) {
        await tab
          .screenshot()
          .then((png) => writeFileSync(info.outputPath('failed.png'), png), console.error);
        await userOf(tab).warnings().then(console.error, console.error);
      }
      await tab.close();
    },
    async user({ tab, baseURL }, use) {
      const user = userOf(tab);
      await user.signIn(baseURL);
      await tab.run(() => {
        window.warnings = [];
        console.warn = (text) => window.warnings.push(String(text));
        addEventListener('error', ({ message }) => window.warnings.push(message));
      });
      await use(user);
    },
  });
