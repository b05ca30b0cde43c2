import { formatDate } from '@/i18n/dates';
import { i18n } from '@/i18n/i18n';
import { noonOf } from '@/utils/days';
import type { Invoice } from '../model';
import { formatCents, formatMoney, lineCents, totalsOf, withSeparators } from '../money';
import { type Column, createFlow, heightOf, MARGIN, placeLine } from './flow';
import { INK, PAGE, type Page, type Style } from './page';
import type { Typesetter } from './typesetter';
import { fit, LINE_EM, wrap } from './wrap';

const STYLES = {
  title: { size: 26, weight: 'strong', color: INK.accent },
  sender: { size: 15, weight: 'strong', color: INK.text },
  strong: { size: 12, weight: 'strong', color: INK.text },
  body: { size: 10, weight: 'regular', color: INK.text },
  soft: { size: 10, weight: 'regular', color: INK.soft },
  label: { size: 9, weight: 'strong', color: INK.accent },
  footer: { size: 8, weight: 'regular', color: INK.soft },
} satisfies Record<string, Style>;
type StyleName = keyof typeof STYLES;

const RIGHT = PAGE.width - MARGIN;
const PADDING = 8;
const RULE = 0.5;
const SECTION_GAP = 24;
const PARTY_WIDTH = 290;
const TOTALS_LEFT = 310;
const SUM_HEIGHT = 22;
const DESCRIPTION = { left: MARGIN + PADDING, width: 245 };
const FIGURES = [
  { right: 357, width: 48 },
  { right: 447, width: 82 },
  { right: RIGHT - PADDING, width: 84 },
];
/** A row up to this tall moves whole to the next page. */
const TALLEST_UNBROKEN = 240;

/** The rows under the table. The last is what the client has to pay. */
function sumsOf(invoice: Invoice): { name: string; amount: string }[] {
  const { t } = i18n;
  const { discount, advanceCents, currency } = invoice;
  const { subtotalCents, discountCents, taxCents, totalCents, dueCents } = totalsOf(invoice);
  const row = (name: string, cents: number, sign = '') => ({
    name,
    amount: sign + formatMoney(cents, currency),
  });
  const discountName = 'pct' in discount ? t('invoices.discountAt', discount) : t('invoices.discount');
  return [
    row(t('invoices.subtotal'), subtotalCents),
    ...(discountCents ? [row(discountName, discountCents, '-')] : []),
    row(t('invoices.taxAt', { pct: invoice.taxPct }), taxCents),
    row(t('invoices.total'), totalCents),
    ...(advanceCents
      ? [row(t('invoices.advance'), advanceCents, '-'), row(t('invoices.due'), dueCents)]
      : []),
  ];
}

/** The invoice as A4 pages, labelled in the interface language. Every format draws these same pages. */
export function layOut(setter: Typesetter, invoice: Invoice): Page[] {
  const { t } = i18n;
  const flow = createFlow();
  const sums = sumsOf(invoice);
  const totalsHeight = sums.length * SUM_HEIGHT + 4 * PADDING;
  const text = (value: string, style: StyleName, width = PARTY_WIDTH) =>
    wrap(setter, value, STYLES[style], width);
  const figure = (value: string, style: StyleName, width = 150) => fit(setter, value, STYLES[style], width);

  function padded(columns: Column[], fill?: { left: number }) {
    const height = Math.max(...columns.map(({ lines }) => heightOf(lines))) + 2 * PADDING;
    flow.reserve(Math.min(height, TALLEST_UNBROKEN));
    if (fill) flow.box(fill.left, height, INK.wash);
    flow.skip(PADDING);
    flow.columns(...columns);
    flow.skip(PADDING);
  }

  const tableRow = (style: StyleName, description: string, figures: string[]): Column[] => [
    { left: DESCRIPTION.left, lines: text(description, style, DESCRIPTION.width) },
    ...FIGURES.map(({ right, width }, index) => ({ right, lines: [figure(figures[index]!, style, width)] })),
  ];

  function parties() {
    flow.columns(
      { left: MARGIN, lines: [...text(invoice.sender, 'sender'), ...text(invoice.senderDetails, 'soft')] },
      {
        right: RIGHT,
        lines: [figure(t('invoices.paper.title'), 'title', 190), figure(invoice.number, 'strong')],
      },
    );
    flow.skip(SECTION_GAP);
    flow.columns(
      {
        left: MARGIN,
        lines: [
          ...text(t('invoices.paper.billTo'), 'label'),
          ...text(invoice.client, 'strong'),
          ...text(invoice.clientDetails, 'soft'),
        ],
      },
      {
        right: RIGHT,
        lines: [figure(t('invoices.date'), 'label'), figure(formatDate(noonOf(invoice.date)!), 'body')],
      },
    );
    flow.skip(SECTION_GAP);
  }

  function table() {
    const names = [t('invoices.paper.qty'), t('invoices.unitPrice'), t('invoices.paper.amount')];
    const heading = () => padded(tableRow('label', t('invoices.description'), names), { left: MARGIN });
    flow.reserve(TALLEST_UNBROKEN);
    heading();
    flow.onNewPage = heading;
    invoice.items.forEach((item, index) => {
      const figures = [String(item.qty), ...[item.unitPriceCents, lineCents(item)].map(formatCents)];
      const row = tableRow('body', item.desc, figures.map(withSeparators));
      // The totals never stand on a page without an item.
      if (index === invoice.items.length - 1) {
        flow.reserve(Math.min(heightOf(row[0]!.lines), TALLEST_UNBROKEN) + 2 * PADDING + RULE + totalsHeight);
      }
      padded(row);
      flow.box(MARGIN, RULE, INK.rule);
    });
    flow.onNewPage = undefined;
  }

  function totals() {
    const columns = ({ name, amount }: (typeof sums)[number], style: StyleName): Column[] => [
      { left: TOTALS_LEFT + PADDING, lines: [figure(name, style, 90)] },
      { right: RIGHT - PADDING, lines: [figure(amount, style, 124)] },
    ];
    flow.reserve(totalsHeight);
    flow.skip(PADDING);
    for (const sum of sums.slice(0, -1)) {
      flow.skip(PADDING / 2);
      flow.columns(...columns(sum, 'body'));
    }
    flow.skip(PADDING);
    padded(columns(sums.at(-1)!, 'strong'), { left: TOTALS_LEFT });
  }

  function section(name: string, content: string) {
    const lines = text(content, 'body', RIGHT - MARGIN);
    if (!lines.length) return;
    flow.skip(SECTION_GAP);
    flow.reserve(3 * STYLES.body.size * LINE_EM);
    flow.columns({ left: MARGIN, lines: [...text(name, 'label'), ...lines] });
  }

  parties();
  table();
  totals();
  section(t('invoices.bankDetails'), invoice.bankDetails);
  section(t('invoices.notes'), invoice.notes);
  flow.pages.forEach((page, index, { length }) => {
    page.boxes.push({ x: 0, y: 0, width: PAGE.width, height: 8, color: INK.accent });
    const place = figure(t('invoices.page', { n: index + 1, of: length }), 'footer');
    placeLine(page, figure(invoice.number, 'footer'), { left: MARGIN }, PAGE.height - MARGIN);
    placeLine(page, place, { right: RIGHT }, PAGE.height - MARGIN);
  });
  return flow.pages;
}
