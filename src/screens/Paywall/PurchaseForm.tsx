import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LoadingState, SPACING, Text } from '../../design-system';
import { getAnnualSaving } from '../../engine/entitlement/annualSaving';
import { usePlans } from '../../store/queries/usePlans';
import type { BillingOutcome } from '../../store/proStore';
import type { PlanId } from '../../types/billing';
import { BillingNotice } from '../../features/Billing/BillingNotice';
import { PlanOption } from './PlanOption';

const PLAN_ORDER: readonly PlanId[] = ['annual', 'monthly'];

interface PurchaseFormProps {
  /** The result of the latest purchase or restore. */
  outcome: BillingOutcome | null;
  isBusy: boolean;
  onPurchase: (planId: PlanId) => void;
}

export function PurchaseForm({ outcome, isBusy, onPurchase }: PurchaseFormProps): ReactElement {
  const { t } = useTranslation();
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('annual');
  const plansQuery = usePlans();
  const plans = PLAN_ORDER.flatMap((planId) =>
    (plansQuery.data ?? []).filter(({ id }) => id === planId),
  );
  const selectedPlan = plans.find(({ id }) => id === preferredPlanId) ?? plans[0];

  if (!selectedPlan) {
    return plansQuery.isFetching || isBusy ? (
      <View style={styles.loading}>
        <LoadingState label={isBusy ? t('pro.waitingForStore') : t('pro.loadingPlans')} />
      </View>
    ) : (
      <>
        {outcome !== 'unreachable' && <BillingNotice outcome={outcome} />}
        <BillingNotice outcome="unreachable" />
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={() => void plansQuery.refetch()}
        />
      </>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('pro.plans')} style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savedFraction={plan.id === 'annual' ? getAnnualSaving(plans) : null}
            isSelected={plan === selectedPlan}
            isDisabled={isBusy}
            onPress={() => setPreferredPlanId(plan.id)}
          />
        ))}
      </View>
      <BillingNotice outcome={outcome} />
      <Button
        label={isBusy ? t('pro.waitingForStore') : t('pro.purchase')}
        isBusy={isBusy}
        onPress={() => onPurchase(selectedPlan.id)}
      />
      <Text variant="caption" color="textSubtle" align="center">
        {t(`pro.plan.${selectedPlan.id}.renewal`, { price: selectedPlan.displayPrice })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md },
  // The height of the loaded form, so that the layout does not shift when prices load.
  loading: { minHeight: 248 },
});
