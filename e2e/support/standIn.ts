import type { Page } from '@playwright/test';
import { controlStandIn } from '../../tools/google-stand-in/control';

/** Steers the stand-in that the app under test calls. Give its `key` to the app: faults and the log go by key. */
export async function standInFor(page: Page, key?: string) {
  const { geminiUrl } = await (await page.request.get('/settings.json')).json();
  return controlStandIn(geminiUrl, key);
}
