import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Button, IconButton, Pending, Row, Screen } from '@/components';
import { SaveNotice, UndoButtons } from '@/components/projects/SessionControls';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { haptic } from '@/services/haptics';
import {
  checkDraft,
  formatMoney,
  type Invoice,
  type InvoiceSession,
  invoicesOf,
  isSameNumber,
} from '@/services/invoices';
import { AppError } from '@/utils/errors';
import { FirstProblem } from './FirstProblem';
import { InvoiceForm, type Refusal } from './InvoiceForm';
import { PreviewSheet } from './PreviewSheet';

interface EditorProps {
  invoiceId: string;
  session: InvoiceSession;
  deleteButton: ReactNode;
}

function Editor({ invoiceId, session, deleteButton }: EditorProps) {
  const { t } = useTranslation();
  const draft = useStore(session, (state) => state.draft);
  const { problems, totals, invoice } = useMemo(() => checkDraft(draft), [draft]);
  const listed = useStore(invoicesOf(useWorkspace()).summaries, ({ items }) => items);
  const numberUsed = [...listed.values()].some(
    ({ id, number }) => id !== invoiceId && number && isSameNumber(number, draft.number),
  );
  const [refusal, setRefusal] = useState<Refusal>({ count: 0 });
  const [previewed, setPreviewed] = useState<Invoice>();
  useEffect(() => () => void session.flush(), [session]);

  function preview() {
    if (invoice) {
      Keyboard.dismiss();
      return setPreviewed(invoice);
    }
    setRefusal({ count: refusal.count + 1, field: [...problems.keys()][0] });
    haptic('error');
  }

  return (
    <Screen
      title={draft.number.trim() || t('invoices.paper.title')}
      actions={
        <>
          <UndoButtons session={session} />
          {deleteButton}
        </>
      }
      footer={
        <>
          <SaveNotice session={session} />
          <FirstProblem draft={draft} problems={problems} refused={refusal.count > 0} />
          <Row wrap style={styles.total}>
            <AppText color="textSoft">
              {t(totals?.dueCents === totals?.totalCents ? 'invoices.total' : 'invoices.due')}
            </AppText>
            <AppText variant="subheading" testID="invoice-total">
              {totals ? formatMoney(totals.dueCents, draft.currency) : '—'}
            </AppText>
          </Row>
          <Button icon="document-text" label={t('invoices.preview')} onPress={preview} />
        </>
      }
    >
      <InvoiceForm
        session={session}
        draft={draft}
        problems={problems}
        refusal={refusal}
        numberUsed={numberUsed}
      />
      {previewed && <PreviewSheet invoice={previewed} onClose={() => setPreviewed(undefined)} />}
    </Screen>
  );
}

export function InvoiceEditorScreen({ navigation, route }: ScreenProps<'InvoiceEditor'>) {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const invoices = invoicesOf(useWorkspace());
  const gone = useStore(invoices.summaries, ({ loaded, items }) => loaded && !items.has(invoiceId));
  const { value: session, error } = useLoaded(
    useCallback(async () => {
      if (gone) throw new AppError('invoices.errors.missing');
      return invoices.sessions.open(invoiceId);
    }, [invoices, invoiceId, gone]),
  );

  const remove = useAction(async () => {
    const question = {
      title: t('invoices.deleteTitle'),
      text: t('invoices.deleteText'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await invoices.remove(invoiceId);
    navigation.popTo('Invoices');
  });
  const deleteButton = <IconButton icon="trash-outline" label={t('invoices.delete')} onPress={remove.run} />;

  if (session) return <Editor invoiceId={invoiceId} session={session} deleteButton={deleteButton} />;
  return (
    <Screen title={t('invoices.paper.title')} actions={error && !gone ? deleteButton : undefined}>
      <Pending error={remove.busy && gone ? undefined : error} />
    </Screen>
  );
}

const styles = StyleSheet.create({ total: { justifyContent: 'space-between' } });
