import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  Notice,
  Pending,
  Row,
  Screen,
  screenContent,
} from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { formatDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { formatMoney, invoicesOf, type InvoiceSummary } from '@/services/invoices';
import { noonOf } from '@/utils/days';
import { logFailure } from '@/utils/log';

function InvoiceCard({ invoice, onPress }: { invoice: InvoiceSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const number = invoice.number.trim() || t('invoices.paper.title');
  const client = invoice.client.trim() || t('invoices.noClient');
  const date = noonOf(invoice.date);
  const total = invoice.totalCents === null ? null : formatMoney(invoice.totalCents, invoice.currency);
  return (
    <Card
      label={`${number}, ${client}, ${total ?? t('invoices.draft')}`}
      onPress={onPress}
      style={styles.card}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {client}
      </AppText>
      <Row wrap style={styles.facts}>
        <AppText variant="small" color="textMuted">
          {date ? `${number} · ${formatDate(date)}` : number}
        </AppText>
        {total ? (
          <AppText variant="smallStrong" color="accentBright">
            {total}
          </AppText>
        ) : (
          <Badge tone="neutral" label={t('invoices.draft')} />
        )}
      </Row>
    </Card>
  );
}

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>) {
  const { t } = useTranslation();
  const invoices = invoicesOf(useWorkspace());
  const { loaded, items, damaged } = useStore(invoices.summaries);
  const newestFirst = useMemo(() => [...items.values()].sort((a, b) => b.sequence - a.sequence), [items]);
  useEffect(() => {
    if (damaged.length) invoices.relist().catch((error) => logFailure('relist invoices', error));
  }, [invoices, damaged.length]);
  const open = (invoiceId: string) => navigation.navigate('InvoiceEditor', { invoiceId });
  // A second tap can land while the editor is still sliding in.
  const create = useAction(async () => navigation.isFocused() && open(await invoices.create()));

  return (
    <Screen
      title={t('invoices.title')}
      layout="fill"
      footer={<Button icon="add" label={t('invoices.new')} busy={create.busy} onPress={create.run} />}
    >
      <FlatList
        data={newestFirst}
        keyExtractor={(invoice) => invoice.id}
        renderItem={({ item }) => <InvoiceCard invoice={item} onPress={() => open(item.id)} />}
        ListHeaderComponent={
          damaged.length ? (
            <Notice tone="warning" text={t('invoices.damaged', { n: damaged.length })} />
          ) : null
        }
        ListEmptyComponent={
          loaded ? (
            <EmptyState icon="receipt" title={t('invoices.emptyTitle')} text={t('invoices.emptyText')} />
          ) : (
            <Pending />
          )
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...screenContent, gap: space.md },
  card: { gap: space.xs },
  facts: { justifyContent: 'space-between' },
});
