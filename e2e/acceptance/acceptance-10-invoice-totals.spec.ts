import { pdfPages } from '../../tests/support/documents';
import { button, expect, test } from '../support/app';
import { field, fillItem, savedFile, startInvoice } from '../support/invoices';

test('2 × 1500.00 with 10% tax, saved as a PDF, totals 3300.00 LKR', async ({ page }) => {
  await startInvoice(page);
  await field(page, 'Client').fill('Example Client');
  await fillItem(page, 1, 'Captioned video', '2', '1500.00');
  await field(page, 'Tax %').fill('10');
  await expect(page.getByTestId('invoice-total')).toHaveText('3300.00 LKR');

  await button(page, 'Preview and save').click();
  const { name, bytes } = await savedFile(page, 'Save as PDF');
  expect(name).toBe('INV-0001.pdf');
  const pages = pdfPages(bytes);
  expect(pages).toHaveLength(1);
  for (const line of [
    'Captioned video 2 1,500.00 3,000.00',
    'Subtotal 3000.00 LKR',
    'Tax (10%) 300.00 LKR',
    'Total 3300.00 LKR',
  ]) {
    expect(pages[0]).toContain(line);
  }
});
