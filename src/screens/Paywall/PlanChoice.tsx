import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type PaidPlan, PLAN_MONTHS } from '@contract/plans';
import { AppText, Badge, Row, Segmented } from '@/components';
import { space } from '@/constants/theme';
import type { Product } from '@/services/billing';

interface PlanChoiceProps {
  products: Product[];
  chosen: Product;
  onChoose: (plan: PaidPlan) => void;
}

const centsPerMonth = ({ plan, priceCents }: Product) => priceCents / PLAN_MONTHS[plan];

export function PlanChoice({ products, chosen, onChoose }: PlanChoiceProps) {
  const { t } = useTranslation();
  const dearest = Math.max(...products.map(centsPerMonth));
  const saving = Math.floor(100 * (1 - centsPerMonth(chosen) / dearest));
  return (
    <View style={styles.choice}>
      <Segmented
        quiet
        label={t('account.paywall.period')}
        options={products.map(({ plan }) => ({ value: plan, label: t(`account.plans.${plan}`) }))}
        value={chosen.plan}
        onChange={onChoose}
      />
      <Row wrap style={styles.price}>
        <AppText variant="display" color="gold">
          {`${chosen.currency} ${(chosen.priceCents / 100).toLocaleString('en')}`}
        </AppText>
        <AppText variant="small" color="textSoft">
          {t(`account.paywall.per.${chosen.plan}`)}
        </AppText>
        {saving > 0 && <Badge tone="success" label={t('account.paywall.saving', { percent: saving })} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.md }, price: { justifyContent: 'center' } });
