import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import fc from 'fast-check';
import { i18n } from '@/i18n/i18n';
import { pageDifference, pdfPages, pdfPicture, pngSize } from '../../../../tests/support/documents';
import { loadNodeSkia } from '../../../../tools/skia/nodeRenderer';
import { invoiceOf, itemsOf } from '../testing/drafts';
import { FONT_PATHS, loadNodePress, loadNodeTypesetter, readFont } from '../testing/nodePress';
import { layOut } from './layout';
import { PAGE } from './page';
import { createPress } from './press';
import { PLAIN_CODES } from './typesetter';

const HARD_WORDS = ['ශ්‍රී', 'ආචාර්‍ය', 'ක්‍ෂේත්‍රය', 'ද්‍රෝහී', 'කෞශල්‍යා'];

let press;
let setter;
beforeAll(async () => ([press, setter] = await Promise.all([loadNodePress(), loadNodeTypesetter()])));
afterEach(() => i18n.changeLanguage('en'));

const fileOf = async (kind, changes) => (await press(invoiceOf(changes))).file(kind);

it('keeps markup, PDF syntax and every plain character as text', async () => {
  const client = '<b>A&B</b> ) Tj (x\\) {{n}} $t(a)';
  const letters = [...PLAIN_CODES.keys()].filter((character) => character.trim());
  const [page] = pdfPages(await fileOf('pdf', { client, notes: letters.join('') }));
  expect(page).toContain(client);
  expect(page).toContain('Total 3300.00 LKR');
  expect(page.replace(/\s/g, '')).toContain(letters.join(''));
  expect(letters.filter((letter) => !setter.plainWidths.regular.get(letter))).toEqual([]);
});

it('shapes Sinhala to the widths that HarfBuzz gives', () => {
  const script = join(__dirname, '../../../rendering/testing/harfbuzz.mjs');
  // The place of a last, extra letter is the width of the word before it.
  const output = execFileSync(process.execPath, [
    script,
    FONT_PATHS['sinhala-regular'],
    ...HARD_WORDS.map((word) => `${word}අ`),
  ]);
  const { unitsPerEm, words } = JSON.parse(output.toString());
  HARD_WORDS.forEach((word, index) => {
    const [run, ...others] = setter.runsOf(word, { size: 1, weight: 'regular', color: '#000000' });
    expect(others).toEqual([]);
    expect(run.width).toBeCloseTo(words[index].at(-1).x / unitsPerEm, 1);
  });
});

it('draws the same Sinhala page in both formats, and keeps its text in the PDF', async () => {
  await i18n.changeLanguage('si');
  const changes = { client: HARD_WORDS.join(' '), notes: 'videoඑක Āā 🎬' };
  const [pdf, png] = [await fileOf('pdf', changes), await fileOf('png', changes)];
  expect(pdfPages(pdf)[0]).toContain(changes.client);
  expect(pdfPages(pdf)[0]).toContain('මුළු එකතුව 3300.00 LKR');
  expect(pageDifference(pdfPicture(pdf, 432), png)).toBeLessThan(40);
  expect(pageDifference(await fileOf('png', { ...changes, notes: 'video Āā 🎬' }), png)).toBeGreaterThan(40);
});

it('runs a long invoice over pages, each with the headings, and loses no item', async () => {
  const paper = await press(invoiceOf({ items: itemsOf(50, (n) => `Clip ${n}.`) }));
  const pages = pdfPages(await paper.file('pdf'));
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page).toContain('Description Qty Unit price Amount');
    expect(page).toContain(`Page ${index + 1} of 3`);
  });
  expect(pages.join('').match(/Clip \d+\./g)).toEqual(
    itemsOf(50, (n) => `Clip ${n}.`).map(({ desc }) => desc),
  );
  expect(pages[2]).toContain('Total 82500.00 LKR');
  expect(pngSize(await paper.file('png'))).toEqual([1785, 3 * 2526]);
});

it('refuses a picture of too many pages, which still makes a PDF', async () => {
  const paper = await press(invoiceOf({ items: itemsOf(30, () => 'line\n'.repeat(20)) }));
  await expect(paper.file('png')).rejects.toMatchObject({ code: 'invoices.errors.pictureTooLong' });
  expect(pdfPages(await paper.file('pdf'))).toHaveLength(paper.pageCount);
});

it('keeps any text inside the margins, with nothing lost or overprinted', () => {
  const text = (most) =>
    fc
      .string({
        unit: fc.constantFrom('W', 'WWWWWWWWWW', 'ශ්‍රී', ' ', '\n', '\t', 'W\nW\nW\n'),
        maxLength: most / 10,
        size: 'max',
      })
      .map((typed) => `W${typed}`.slice(0, most));
  const draft = fc.record({
    sender: text(190),
    senderDetails: text(490),
    client: text(190),
    clientDetails: text(490),
    notes: text(1990),
    items: fc.array(
      fc.record({
        id: fc.uuid(),
        desc: text(490),
        qty: fc.constant('999999.999'),
        unitPrice: fc.constant('9999.99'),
      }),
      { minLength: 1 },
    ),
  });
  const count = (texts) => texts.replace(/[^W]/g, '').length;
  fc.assert(
    fc.property(draft, (changes) => {
      const pages = layOut(setter, invoiceOf(changes)).map(({ runs }) => runs);
      expect(
        count(
          pages
            .flat()
            .map((run) => run.text)
            .join(''),
        ),
      ).toBe(count(JSON.stringify(changes)));
      const outside = ({ x, y, width }) =>
        x < 47.9 || x + width > PAGE.width - 47.9 || y < 48 || y > PAGE.height - 36;
      const overlap = (a, b) =>
        a !== b && Math.abs(a.y - b.y) < 8 && a.x < b.x + b.width - 0.01 && b.x < a.x + a.width - 0.01;
      expect(
        pages.flatMap((runs) =>
          runs.filter((run) => outside(run) || runs.some((other) => overlap(run, other))),
        ),
      ).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

it('names the characters that it has no font for', async () => {
  expect((await press(invoiceOf({ client: 'ශ්‍රී கொழும்பு 字 ❤️' }))).lacking).toEqual(['字']);
});

it('tries the fonts again after they failed to load', async () => {
  const bytes = jest.fn(readFont).mockRejectedValueOnce(new Error('offline'));
  const flaky = createPress(await loadNodeSkia(), bytes);
  await expect(flaky(invoiceOf())).rejects.toMatchObject({ code: 'invoices.errors.fonts' });
  expect((await flaky(invoiceOf())).pageCount).toBe(1);
});
