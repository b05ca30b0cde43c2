import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const findOnPath = (...names) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The system's browser: Playwright's own builds lack H.264. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findOnPath('chromium', 'chromium-browser', 'google-chrome') ??
  [MAC_CHROME].find(existsSync);

export const findFirefox = () =>
  process.env.FIREFOX_PATH ??
  findOnPath('firefox-esr', 'firefox') ??
  ['/Applications/Firefox.app/Contents/MacOS/firefox'].find(existsSync);
