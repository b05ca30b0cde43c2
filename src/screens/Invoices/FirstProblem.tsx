import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components';
import { describeError, i18n } from '@/i18n/i18n';
import { type Checked, type Draft, type DraftField, itemField } from '@/services/invoices';
import { PAUSE_MS } from './InvoiceField';

const ITEM_LABELS = [
  ['desc', 'description'],
  ['qty', 'quantity'],
  ['unitPrice', 'unitPrice'],
] as const;

function fieldIn(draft: Draft, field: string): { label: string; typed: string } {
  const { t } = i18n;
  for (const [index, item] of draft.items.entries()) {
    const [name, label] = ITEM_LABELS.find(([each]) => itemField(item, each) === field) ?? [];
    if (name)
      return {
        label: `${t('invoices.item', { n: index + 1 })}, ${t(`invoices.${label}`)}`,
        typed: item[name],
      };
  }
  return { label: t(`invoices.${field as DraftField}`), typed: draft[field as DraftField] };
}

interface FirstProblemProps {
  draft: Draft;
  problems: Checked['problems'];
  /** A preview has been asked for, so empty fields count too. */
  refused: boolean;
}

/** Repeats the first refusal above the main button, since the field's own message may be out of view. */
export function FirstProblem({ draft, problems, refused }: FirstProblemProps) {
  useTranslation();
  const first = [...problems].find(([field]) => refused || fieldIn(draft, field).typed);
  const text = first && `${fieldIn(draft, first[0]).label}: ${describeError(first[1])}`;
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  if (!text || (!refused && text !== settled)) return null;
  return (
    <AppText testID="first-problem" variant="small" color="dangerText" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}
