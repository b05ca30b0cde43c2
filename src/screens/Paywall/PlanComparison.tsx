import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAN_LIMITS } from '@contract/plans';
import { AppText, Card, Icon, Row } from '@/components';
import { type ColorName, colors, space } from '@/constants/theme';

type Allowance = string | boolean;

function Cell({ value, color }: { value: Allowance; color: ColorName }) {
  return (
    <View style={styles.cell}>
      {typeof value === 'string' ? (
        <AppText variant="label" color={color} center maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      ) : (
        <Icon name={value ? 'checkmark-circle' : 'remove'} size={20} color={value ? color : 'textMuted'} />
      )}
    </View>
  );
}

export function PlanComparison() {
  const { t } = useTranslation();
  const { free, pro } = PLAN_LIMITS;
  const minutes = (ms: number) => t('account.paywall.minutes', { n: ms / 60_000 });
  const spoken = (value: Allowance) =>
    typeof value === 'string' ? value : t(value ? 'account.paywall.included' : 'account.paywall.notIncluded');

  const rows = [
    ['transcriptions', String(free.transcriptionsPerDay), t('account.paywall.noCap')],
    ['length', minutes(free.clipMs), minutes(pro.clipMs)],
    ['queue', String(free.queueSize), String(pro.queueSize)],
    ['basics', true, true],
    ['styles', false, true],
    ['animations', false, true],
    ['pictures', false, true],
  ] as const;

  return (
    <Card style={styles.card}>
      <Row aria-hidden style={styles.heading}>
        <View style={styles.feature} />
        <Cell value={t('common.free')} color="textSoft" />
        <Cell value={t('common.pro')} color="gold" />
      </Row>
      {rows.map(([name, onFree, onPro]) => {
        const feature = t(`account.paywall.features.${name}`);
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={t('account.paywall.row', { feature, free: spoken(onFree), pro: spoken(onPro) })}
            style={styles.row}
          >
            <AppText variant="small" style={styles.feature}>
              {feature}
            </AppText>
            <Cell value={onFree} color="textSoft" />
            <Cell value={onPro} color="gold" />
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  heading: { paddingBottom: space.sm },
  row: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  feature: { flex: 1 },
  cell: { width: '20%', alignItems: 'center' },
});
