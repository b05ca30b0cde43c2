export { checkDraft, type Checked, type DraftField, itemField, type ItemField } from './check';
export { type InvoiceSession, invoicesOf } from './invoices';
export {
  CURRENCIES,
  type Draft,
  type DraftItem,
  type Invoice,
  INVOICE_LIMITS,
  type InvoiceSummary,
} from './model';
export { formatMoney } from './money';
export { isSameNumber } from './numbers';
export { PAGE } from './paper/page';
export { FILE_TYPES, type FileKind, type Paper } from './paper/press';
export { paperOf } from './paperOf';
