import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaChip, useQuotaChipLabel } from '../../components/QuotaChip';
import {
  Card,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  Pressable,
  ProgressBar,
  SPACING,
  Text,
} from '../../design-system';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import {
  getUsedBudgetFraction,
  isOverBudget,
  type TransferPlan,
} from '../../engine/transfer/transferPlan';
import { describeBudget } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';

interface PlanCardProps {
  squad: Squad;
  plan: TransferPlan;
  onBudgetPress: () => void;
  onQuotaPress: () => void;
}

/** Net spend, money spent and received, the budget and the quota. */
export function PlanCard({
  squad,
  plan,
  onBudgetPress,
  onQuotaPress,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getQuotaChipLabel = useQuotaChipLabel();
  const quotaSummary = getQuotaSummary(squad);
  const budgetText = describeBudget(plan, t, formatters);
  const budgetColor = isOverBudget(plan) ? 'onErrorTint' : 'onPrimaryTint';

  return (
    <Card contentStyle={styles.card}>
      <View accessible style={styles.totals}>
        <View style={styles.netSpend}>
          <Text variant="caption" color="textSubtle">
            {t('transfers.netSpend')}
          </Text>
          <Text testID="net-spend" variant={plan.isNetSpendKnown ? 'numeralLarge' : 'title'}>
            {plan.isNetSpendKnown
              ? formatters.formatExactMoney(plan.netSpend)
              : t('editor.member.unknown')}
          </Text>
        </View>
        {plan.isNetSpendKnown && (
          <View style={styles.subtotals}>
            {(['spent', 'received'] as const).map((name) => (
              <View key={name} style={styles.subtotal}>
                <Text variant="caption" color="textSubtle">
                  {t(`transfers.${name}`)}
                </Text>
                <Text variant="chip">{formatters.formatExactMoney(plan[name])}</Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {plan.unknownFeeCount > 0 && (
        <Text variant="caption" color="textSubtle">
          {t('transfers.unknownFees', { count: plan.unknownFeeCount })}
        </Text>
      )}
      {plan.budget !== null && (
        <ProgressBar
          label={t('transfers.budget.title')}
          fraction={getUsedBudgetFraction(plan)}
          fill={isOverBudget(plan) ? 'error' : 'primary'}
        />
      )}
      <View style={styles.controls}>
        <Pressable
          label={budgetText ?? t('transfers.budget.set')}
          accessibilityHint={budgetText === null ? undefined : t('transfers.budget.set')}
          testID="budget-button"
          onPress={onBudgetPress}
          style={styles.control}
        >
          <Icon
            name={isOverBudget(plan) ? 'warning' : 'edit'}
            size={ICON_SIZES.sm}
            color={budgetColor}
          />
          <Text variant="label" color={budgetColor} style={styles.shrink}>
            {budgetText ?? t('transfers.budget.set')}
          </Text>
        </Pressable>
        {quotaSummary && (
          <Pressable
            label={getQuotaChipLabel(quotaSummary)}
            onPress={onQuotaPress}
            style={styles.control}
          >
            <QuotaChip summary={quotaSummary} isCompact />
          </Pressable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.md,
  },
  netSpend: { flexGrow: 1, flexShrink: 1 },
  subtotals: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    maxWidth: '100%',
    paddingBottom: SPACING.xs,
  },
  subtotal: { flexGrow: 1, maxWidth: '100%' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
  shrink: { flexShrink: 1 },
});
