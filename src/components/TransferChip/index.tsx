import type { ReactElement } from 'react';

import { Chip, COMPACT_MAX_TEXT_SCALE, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { joinDetails } from '../../engine/formatting/details';
import { isOverBudget, type TransferPlan } from '../../engine/transfer/transferPlan';
import { useFormatters } from '../../i18n/useFormatters';

interface TransferChipProps {
  plan: TransferPlan;
  /** Omits the net spend. */
  isCompact?: boolean;
}

/** The counts of ins and outs and the net spend, such as "+3 −4 · €12.5M". */
export function TransferChip({ plan, isCompact = false }: TransferChipProps): ReactElement {
  const { direction } = useTheme();
  const { formatExactMoney } = useFormatters();
  const counts = isolateLeftToRight(`+${plan.ins.length} −${plan.outs.length}`, direction);
  // A total that omits a fee is shown only on the Transfers screen, which says so.
  const isNetSpendShown = !isCompact && plan.unknownFeeCount === 0;
  return (
    <Chip
      label={joinDetails([counts, isNetSpendShown && formatExactMoney(plan.netSpend)])}
      tone={isOverBudget(plan) ? 'error' : 'neutral'}
      icon={isOverBudget(plan) ? 'warning' : 'transfers'}
      maxScale={COMPACT_MAX_TEXT_SCALE}
    />
  );
}
