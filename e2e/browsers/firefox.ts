import puppeteer from 'puppeteer-core';
import { findFirefox } from '../../tools/setup/programs.mjs';

const tabOf = (page) => ({
  goto: (url) => page.goto(url),
  run: (script, ...args) => page.evaluate(script, ...args),
  click: (selector) => page.click(selector),
});

/** The system's Firefox, over WebDriver BiDi. Playwright drives only its own build, which lacks H.264. */
export async function openFirefox() {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    defaultViewport: { width: 500, height: 844 },
    timeout: 120_000,
  });
  const [page] = await browser.pages();
  return {
    ...tabOf(page),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
    async inPopup(work) {
      const popup = await browser.waitForTarget((target) => target.url().includes('/authorize'));
      await work(tabOf(await popup.page()));
    },
  };
}
