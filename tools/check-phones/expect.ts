import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { EXPO_CLI, EXPO_ENV, filesUnder } from '../build/webBuild';

export const SCRATCH = resolve('.cache/phones');

/** Runs Expo with the settings of a release. */
export const expo = (args: string[], cwd = '.') =>
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: {
      ...EXPO_ENV,
      CI: '1',
      APP_ID: 'example.studio',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1.apps.example',
    },
    stdio: ['ignore', 2, 2],
  });

export const textUnder = (folder: string, name: RegExp) =>
  filesUnder(join(SCRATCH, folder))
    .filter((file) => name.test(file))
    .map((file) => readFileSync(file, 'latin1'))
    .join('\n');

export function expectIn(what: string, text: string, wanted: (string | RegExp)[], unwanted: string[] = []) {
  for (const part of wanted) {
    assert(typeof part === 'string' ? text.includes(part) : part.test(text), `${what} lacks ${part}`);
  }
  for (const part of unwanted) assert(!text.includes(part), `${what} holds ${part}`);
  console.log(`ok: ${what}`);
}
