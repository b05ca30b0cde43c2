import { spawn } from 'node:child_process';
import { expect } from '@playwright/test';
import { freePort } from '../../tools/start/backend';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

/** WebKitGTK's own small browser on a virtual screen, over classic WebDriver. Its windows are private ones. */
export async function openWebKit() {
  const port = await freePort(0);
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  const stop = () => process.kill(-driver.pid);
  let address = `http://127.0.0.1:${port}`;

  async function call(path, body?, method = body ? 'POST' : 'GET') {
    const response = await fetch(address + path, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  try {
    await expect(() => call('/status')).toPass({ timeout: 60_000 });
    const { sessionId } = await call('/session', {
      capabilities: { alwaysMatch: { timeouts: { script: 120_000 } } },
    });
    address += `/session/${sessionId}`;
    await call('/window/rect', { width: 500, height: 950 });
  } catch (error) {
    stop();
    throw error;
  }

  const tab = {
    goto: (url) => call('/url', { url }),
    run: (script, ...args) => call('/execute/sync', { script: `return (${script})(...arguments)`, args }),
    async click(selector) {
      const element = await call('/element', { using: 'css selector', value: selector });
      await call(`/element/${element[ELEMENT]}/click`, {});
    },
  };
  return {
    ...tab,
    screenshot: async () => Buffer.from(await call('/screenshot'), 'base64'),
    close: () => call('', undefined, 'DELETE').finally(stop),
    async inPopup(work) {
      const opener = await call('/window');
      await expect.poll(() => call('/window/handles')).toHaveLength(2);
      await call('/window', { handle: (await call('/window/handles')).find((each) => each !== opener) });
      await work(tab).finally(() => call('/window', { handle: opener }));
    },
  };
}
