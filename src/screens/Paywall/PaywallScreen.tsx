import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaidPlan } from '@contract/plans';
import { AppText, Button, Notice, Screen } from '@/components';
import { SessionBanner } from '@/components/account/SessionBanner';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { usePlan } from '@/hooks/usePlan';
import { useToast } from '@/hooks/useToast';
import { formatDate } from '@/i18n/dates';
import { describeError, messageFor } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { billingOf } from '@/services/billing';
import { AppError } from '@/utils/errors';
import { PlanChoice } from './PlanChoice';
import { PlanComparison } from './PlanComparison';
import { useProducts } from './useProducts';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const billing = billingOf(useWorkspace());
  const { isPro, expiresAt } = usePlan();
  const toast = useToast();
  const shop = useProducts();
  const [period, setPeriod] = useState<PaidPlan>('yearly');
  const [buying, setBuying] = useState(false);
  const chosen = shop.products?.find(({ plan }) => plan === period);
  const reason = route.params?.reason;

  /** Buys a plan, or with none restores one. */
  const unlock = useAttempt(async (plan?: PaidPlan) => {
    setBuying(plan !== undefined);
    const status = await (plan ? billing.purchase(plan) : billing.restore());
    if (!status.isPro) throw new AppError('account.paywall.nothingToRestore');
    toast.success(t('account.paywall.unlocked'));
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = (
    <>
      {unlock.error ? <Notice tone="danger" text={describeError(unlock.error)} /> : null}
      {chosen && !isPro && (
        <Button
          variant="pro"
          icon="star"
          label={t(`account.paywall.buy.${chosen.plan}`)}
          busy={unlock.busy && buying}
          onPress={() => unlock.run(chosen.plan)}
        />
      )}
      <Button
        compact
        variant="plain"
        label={t('account.paywall.restore')}
        busy={unlock.busy && !buying}
        onPress={() => unlock.run()}
      />
    </>
  );

  return (
    <Screen title={t('account.paywall.title')} footer={footer}>
      <View testID="paywall" style={styles.content}>
        <SessionBanner />
        {isPro && expiresAt ? (
          <Notice
            tone="pro"
            icon="star"
            text={t('account.paywall.active', { date: formatDate(expiresAt) })}
          />
        ) : (
          <>
            {reason && <Notice tone="pro" icon="lock-closed" text={messageFor(reason)} />}
            {shop.products && chosen && (
              <PlanChoice products={shop.products} chosen={chosen} onChoose={setPeriod} />
            )}
            {shop.products?.length === 0 && <Notice text={t('account.errors.purchasesUnavailable')} />}
            {shop.error ? (
              <Notice
                tone="danger"
                text={describeError(shop.error)}
                action={{ label: t('common.retry'), onPress: shop.retry }}
              />
            ) : null}
          </>
        )}
        <PlanComparison />
        <AppText variant="caption" color="textMuted">
          {t('account.paywall.googleQuota')}
        </AppText>
        {chosen && !isPro && (
          <AppText variant="caption" color="textMuted">
            {t('account.paywall.localStore')}
          </AppText>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg } });
