import AxeBuilder from '@axe-core/playwright';
import common from '../../src/locales/si/common.json';
import si from '../../src/locales/si/invoices.json';
import { pageDifference, pdfPages, pdfPicture, pngSize } from '../../tests/support/documents';
import { button, choice, expect, openTab, storedFile, test } from '../support/app';
import { field, fillItem, item, savedFile, startInvoice } from '../support/invoices';

const draftPath = (page) => `invoices/${page.url().split('/').at(-1)}/draft.json`;

test('bad input is named beside its field, blocks saving, and survives a reload', async ({ page }) => {
  await startInvoice(page);
  await expect(choice(page, 'LKR')).toBeChecked();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await fillItem(page, 1, 'Editing', '0', '-5');
  await button(page, 'Add item').click();
  await fillItem(page, 2, 'Captions', '1.5', '1.500');
  await expect(item(page, 1).getByRole('alert')).toHaveText(['Must be more than 0.', "Can't be negative."]);
  await expect(item(page, 2).getByRole('alert')).toContainText('can be read in two ways');

  await button(page, 'Preview and save').click();
  await expect(page.getByTestId('first-problem')).toHaveText("Client: Enter the client's name.");
  await expect(page.getByTestId('first-problem')).toBeInViewport();
  await expect(field(page, 'Client')).toBeFocused();
  await expect(button(page, 'Save as PDF')).toHaveCount(0);

  await expect.poll(() => storedFile(page, draftPath(page))).toContain('1.500');
  await page.reload();
  await expect(field(item(page, 1), 'Unit price')).toHaveValue('-5');
  await expect(item(page, 2).getByRole('alert')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await fillItem(page, 1, 'Editing', '1', 'රු. 1500/=');
  await field(item(page, 2), 'Unit price').fill('Rs. 1,500.01');
  await expect(page.getByTestId('invoice-total')).toHaveText('3750.02 LKR');
  await button(page, 'Remove item 1').click();
  await expect(page.getByTestId('invoice-total')).toHaveText('2250.02 LKR');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('invoice-total')).toHaveText('3750.02 LKR');
});

test('the list follows edits, the sender is remembered, and a deleted number stays used', async ({
  page,
}) => {
  const client = '<img src=x onerror=alert(1)> & Co';
  await startInvoice(page);
  await field(page, 'Your name or business').fill('Example Studio');
  await field(page, 'Client').fill(client);
  await field(page, 'Date').fill('2026-12-31');
  await expect(field(page, 'Date')).toHaveAttribute('type', 'date');
  await choice(page, 'USD').click();
  await fillItem(page, 1, 'Reel', '3', '$19.99');
  await button(page, 'Preview and save').click();
  const [text] = pdfPages((await savedFile(page, 'Save as PDF')).bytes);
  for (const part of [client, 'Example Studio', '31 Dec 2026', 'Total 59.97 USD'])
    expect(text).toContain(part);

  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, `INV-0001, ${client}, 59.97 USD`).click();
  await button(page, 'Delete invoice').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No invoices yet')).toBeVisible();

  await button(page, 'New invoice').dblclick();
  await expect(page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();
  await expect(field(page, 'Your name or business')).toHaveValue('Example Studio');
  await button(page, 'Back').click();
  await expect(button(page, /^INV-/)).toHaveCount(1);
});

test('an invoice takes its own number, a discount, an advance and bank details', async ({ page }) => {
  await startInvoice(page);
  const typed = {
    Client: 'Example Café',
    'Invoice number': '2027/014',
    Discount: '10%',
    'Advance paid': '50,000',
    'Bank details': 'BOC Galle 0012345',
  };
  await fillItem(page, 1, 'Campaign', '2', '1,25,000');
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await expect(page.getByTestId('invoice-total')).toHaveText('175000.00 LKR');
  await button(page, 'Preview and save').click();
  const { name, bytes } = await savedFile(page, 'Save as PDF');
  expect(name).toBe('2027 014.pdf');
  const [text] = pdfPages(bytes);
  for (const part of [
    '125,000.00 250,000.00',
    'Discount (10%) -25000.00 LKR',
    'Total 225000.00 LKR',
    'Advance paid -50000.00 LKR',
    'Balance due 175000.00 LKR',
    'BOC Galle 0012345',
  ])
    expect(text).toContain(part);

  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'New invoice').click();
  await expect(field(page, 'Invoice number')).toHaveValue('2027/015');
  await expect(field(page, 'Bank details')).toHaveValue('BOC Galle 0012345');
  await field(page, 'Invoice number').fill('2027/014');
  await expect(page.getByText('Another invoice has this number too.')).toBeVisible();
});

test('a long Sinhala invoice runs over pages, alike in the PDF and the PNG, and can be shared', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      void (window.shared = [file.name, file.type, await file.slice(0, 5).text()]);
  });
  await startInvoice(page);
  await field(page, 'Client').fill('ශ්‍රී ලංකා චිත්‍රාගාරය');
  const path = draftPath(page);
  await expect.poll(() => storedFile(page, path)).toContain('ලංකා');
  const stored = JSON.parse(await storedFile(page, path));
  stored.data.items = Array.from({ length: 30 }, (_, n) => ({
    id: `${n}`,
    desc: `වීඩියෝ සංස්කරණය ${n + 1}`,
    qty: '1',
    unitPrice: '100',
  }));
  await storedFile(page, path, JSON.stringify(stored));
  const editor = page.url();
  await page.goto('/');
  await openTab(page, 'Settings');
  await choice(page, 'සිංහල').first().click();
  await expect(page.getByRole('heading', { name: common.tabs.settings })).toBeVisible();
  await page.goto(editor);

  await button(page, si.preview).click();
  await button(page, si.nextPage).click();
  await expect(page.getByRole('img', { name: 'පිටුව 2 / 2' }).first()).toBeVisible();
  const pdf = await savedFile(page, si.saveAs.replace('{{format}}', 'PDF'));
  const png = await savedFile(page, si.saveAs.replace('{{format}}', 'PNG'));
  const pages = pdfPages(pdf.bytes);
  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain('ශ්‍රී ලංකා චිත්‍රාගාරය');
  expect(pages[1]).toContain('වීඩියෝ සංස්කරණය 30');
  expect(pages[1]).toContain('මුළු එකතුව 3000.00 LKR');
  expect([png.name, ...pngSize(png.bytes)]).toEqual(['INV-0001.png', 1785, 2 * 2526]);
  expect(pageDifference(pdfPicture(pdf.bytes, 432), png.bytes)).toBeLessThan(40);

  await button(page, si.shareAs.replace('{{format}}', 'PDF')).click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(['INV-0001.pdf', 'application/pdf', '%PDF-']);
});
