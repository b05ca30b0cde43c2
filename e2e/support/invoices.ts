import { readFileSync } from 'node:fs';
import { button, download, openTab, startAsNewUser } from './app';

export const field = (within, label) => within.getByLabel(label, { exact: true });
export const item = (page, n) => page.getByTestId('invoice-item').nth(n - 1);

/** A new account, in the editor of its first invoice. */
export async function startInvoice(page) {
  await startAsNewUser(page);
  await openTab(page, 'Tools');
  await button(page, /Invoice maker/).click();
  await button(page, 'New invoice').click();
}

export async function fillItem(page, n, description, quantity, price) {
  await field(item(page, n), 'Description').fill(description);
  await field(item(page, n), 'Quantity').fill(quantity);
  await field(item(page, n), 'Unit price').fill(price);
}

/** From the preview. */
export async function savedFile(page, label) {
  const { path, name } = await download(page, button(page, label));
  return { name, bytes: readFileSync(path) };
}
