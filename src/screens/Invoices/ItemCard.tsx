import equal from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, Row } from '@/components';
import { space } from '@/constants/theme';
import { type DraftItem, type InvoiceSession, type ItemField, itemField } from '@/services/invoices';
import { type FieldState, InvoiceField } from './InvoiceField';

interface ItemCardProps {
  session: InvoiceSession;
  item: DraftItem;
  position: number;
  removable: boolean;
  states: Record<ItemField, FieldState>;
}

function ItemFields({ session, item, position, removable, states }: ItemCardProps) {
  const { t } = useTranslation();
  const editItems = (change: (items: DraftItem[]) => DraftItem[], group?: string) =>
    session.edit((draft) => ({ ...draft, items: change(draft.items) }), { group });
  const remove = () =>
    editItems((items) => (items.length > 1 ? items.filter(({ id }) => id !== item.id) : items));
  const bind = (field: ItemField) => ({
    ...states[field],
    value: item[field],
    onChangeText: (text: string) =>
      editItems(
        (items) => items.map((each) => (each.id === item.id ? { ...each, [field]: text } : each)),
        itemField(item, field),
      ),
  });

  return (
    <Card testID="invoice-item">
      <Row style={styles.heading}>
        <AppText variant="smallStrong">{t('invoices.item', { n: position })}</AppText>
        {removable && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('invoices.removeItem', { n: position })}
            onPress={remove}
          />
        )}
      </Row>
      <InvoiceField kind="text" label={t('invoices.description')} {...bind('desc')} />
      <Row gap={space.md} style={styles.figures}>
        <InvoiceField
          kind="figure"
          label={t('invoices.quantity')}
          containerStyle={styles.quantity}
          selectTextOnFocus
          {...bind('qty')}
        />
        <InvoiceField
          kind="figure"
          label={t('invoices.unitPrice')}
          containerStyle={styles.price}
          placeholder="0.00"
          {...bind('unitPrice')}
        />
      </Row>
    </Card>
  );
}

/** Typing in one item leaves the others alone. */
export const ItemCard = memo(ItemFields, equal);

const styles = StyleSheet.create({
  heading: { height: space.xl, justifyContent: 'space-between', marginRight: -space.md },
  figures: { alignItems: 'flex-start' },
  quantity: { flex: 2 },
  price: { flex: 3 },
});
