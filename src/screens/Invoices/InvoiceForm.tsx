import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Notice, SectionTitle } from '@/components';
import { DateField } from '@/components/controls/DateField';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { describeError } from '@/i18n/i18n';
import {
  type Checked,
  CURRENCIES,
  type Draft,
  type DraftField,
  type DraftItem,
  INVOICE_LIMITS,
  type InvoiceSession,
  invoicesOf,
  type ItemField,
  itemField,
} from '@/services/invoices';
import { type FieldState, InvoiceField } from './InvoiceField';
import { ItemCard } from './ItemCard';

/** The last time that a preview was refused, and the field that it was refused for. */
export interface Refusal {
  count: number;
  field?: string;
}

interface InvoiceFormProps {
  session: InvoiceSession;
  draft: Draft;
  problems: Checked['problems'];
  refusal: Refusal;
  /** Another invoice has the same number. */
  numberUsed: boolean;
}

const CURRENCY_CHOICES = CURRENCIES.map((value) => ({ value, label: value }));

export function InvoiceForm({ session, draft, problems, refusal, numberUsed }: InvoiceFormProps) {
  const { t } = useTranslation();
  const { newItem } = invoicesOf(useWorkspace());
  const most = INVOICE_LIMITS.items;
  const set = (changes: Partial<Draft>, group?: string) =>
    session.edit((now) => ({ ...now, ...changes }), { group });
  const addItem = () =>
    session.edit((now) => (now.items.length < most ? { ...now, items: [...now.items, newItem()] } : now));

  /** A field that is merely still empty is pointed out only once a preview has been asked for. */
  function stateOf(field: string, typed: string): FieldState {
    const problem = (typed || refusal.count) && problems.get(field);
    return {
      error: problem ? describeError(problem) : undefined,
      focusCount: refusal.field === field ? refusal.count : 0,
    };
  }
  const itemState = (item: DraftItem, field: ItemField) => stateOf(itemField(item, field), item[field]);
  const bind = (field: DraftField) => ({
    ...stateOf(field, draft[field]),
    value: draft[field],
    onChangeText: (text: string) => set({ [field]: text }, field),
  });

  return (
    <>
      <SectionTitle>{t('invoices.from')}</SectionTitle>
      <InvoiceField kind="name" label={t('invoices.sender')} {...bind('sender')} />
      <InvoiceField
        kind="text"
        label={t('invoices.senderDetails')}
        hint={t('invoices.senderHint')}
        {...bind('senderDetails')}
      />

      <SectionTitle>{t('invoices.paper.billTo')}</SectionTitle>
      <InvoiceField kind="name" label={t('invoices.client')} {...bind('client')} />
      <InvoiceField kind="text" label={t('invoices.clientDetails')} {...bind('clientDetails')} />
      <InvoiceField
        kind="code"
        label={t('invoices.number')}
        hint={t('invoices.numberHint')}
        {...bind('number')}
      />
      {numberUsed && <Notice tone="warning" text={t('invoices.numberUsed')} />}
      <DateField
        label={t('invoices.date')}
        value={draft.date}
        error={stateOf('date', draft.date).error}
        onChange={(date) => set({ date }, 'date')}
      />
      <ChipGroup
        label={t('invoices.currency')}
        options={CURRENCY_CHOICES}
        value={draft.currency}
        onChange={(currency) => set({ currency })}
      />

      <SectionTitle>{t('invoices.items')}</SectionTitle>
      {draft.items.map((item, index) => (
        <ItemCard
          key={item.id}
          session={session}
          item={item}
          position={index + 1}
          removable={draft.items.length > 1}
          states={{
            desc: itemState(item, 'desc'),
            qty: itemState(item, 'qty'),
            unitPrice: itemState(item, 'unitPrice'),
          }}
        />
      ))}
      {draft.items.length < most ? (
        <Button compact variant="secondary" icon="add" label={t('invoices.addItem')} onPress={addItem} />
      ) : (
        <Notice text={t('invoices.mostItems', { most })} />
      )}

      <InvoiceField
        kind="figureOrShare"
        label={t('invoices.discount')}
        hint={t('invoices.discountHint')}
        placeholder="0"
        {...bind('discount')}
      />
      <InvoiceField kind="figure" label={t('invoices.taxPct')} placeholder="0" {...bind('taxPct')} />
      <InvoiceField kind="figure" label={t('invoices.advance')} placeholder="0.00" {...bind('advance')} />
      <InvoiceField
        kind="text"
        label={t('invoices.bankDetails')}
        hint={t('invoices.senderHint')}
        {...bind('bankDetails')}
      />
      <InvoiceField
        kind="text"
        label={t('invoices.notes')}
        hint={t('invoices.notesHint')}
        {...bind('notes')}
      />
    </>
  );
}
