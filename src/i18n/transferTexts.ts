import type { TFunction } from 'i18next';

import { joinSpokenDetails } from '../engine/formatting/details';
import { CENTS_PER_UNIT } from '../engine/formatting/money';
import type { MoneyInputError } from '../engine/formatting/moneyInput';
import { formatList } from '../engine/formatting/list';
import { isOverBudget, type PlanEntry, type TransferPlan } from '../engine/transfer/transferPlan';
import type { Formatters } from './createFormatters';

const EXAMPLE_AMOUNT = 12_500_000;

/** A signing's own club is named in the app's language, and a typed club as it was typed. */
export function getTransferClubName(
  { member: { player }, transfer }: PlanEntry,
  { getClubName }: Formatters,
): string | null {
  return transfer.clubName === player.clubName ? getClubName(player) : transfer.clubName;
}

/** Returns "from Arsenal" or "to Arsenal", or null when the other club is unknown. */
export function describeOtherClub(
  entry: PlanEntry,
  t: TFunction,
  formatters: Formatters,
): string | null {
  const club = getTransferClubName(entry, formatters);
  if (club === null) {
    return null;
  }
  return entry.transfer.direction === 'in'
    ? t('transfers.fromClub', { club })
    : t('transfers.toClub', { club });
}

/** Returns the kind and the fee, such as "€24M", "Loan, €2M" or "Fee unknown". */
export function describeFee(
  { transfer: { kind }, fee }: PlanEntry,
  t: TFunction,
  { formatExactMoney, language }: Formatters,
): string {
  const parts = [
    ...(kind === 'permanent' ? [] : [t(`transfers.kind.${kind}`)]),
    ...(fee === null ? [] : [formatExactMoney(fee)]),
  ];
  return parts.length === 0 ? t('transfers.unknownFee') : formatList(parts, language);
}

/** Returns what is left of the budget or by how much it is exceeded, or null without a budget. */
export function describeBudget(
  plan: TransferPlan,
  t: TFunction,
  { formatExactMoney }: Formatters,
): string | null {
  const { budget, remainingBudget } = plan;
  if (budget === null || remainingBudget === null) {
    return null;
  }
  const values = {
    amount: formatExactMoney({ ...remainingBudget, cents: Math.abs(remainingBudget.cents) }),
    budget: formatExactMoney(budget),
  };
  if (isOverBudget(plan)) {
    return t('transfers.budget.over', values);
  }
  // A profit leaves more than the budget, which "left of" cannot express.
  return remainingBudget.cents > budget.cents
    ? t('transfers.budget.available', values)
    : t('transfers.budget.left', values);
}

/** The accessibility label of the plan's chip. */
export function describePlan(plan: TransferPlan, t: TFunction, formatters: Formatters): string {
  const { ins, outs, netSpend, unknownFeeCount, isNetSpendKnown } = plan;
  if (ins.length + outs.length === 0) {
    return t('transfers.title');
  }
  return joinSpokenDetails([
    t('transfers.title'),
    `${t('transfers.in')} ${ins.length}`,
    `${t('transfers.out')} ${outs.length}`,
    isNetSpendKnown && `${t('transfers.netSpend')} ${formatters.formatExactMoney(netSpend)}`,
    unknownFeeCount > 0 && t('transfers.unknownFees', { count: unknownFeeCount }),
    describeBudget(plan, t, formatters),
  ]);
}

/** An amount in the language's own notation, which a money field accepts. */
export function getMoneyExample({ formatMoneyInput, displayCurrency }: Formatters): string {
  const { currencyCode } = displayCurrency;
  return formatMoneyInput({ cents: EXAMPLE_AMOUNT * CENTS_PER_UNIT, currencyCode });
}

export function describeMoneyError(
  error: MoneyInputError,
  t: TFunction,
  formatters: Formatters,
): string {
  const values = { example: getMoneyExample(formatters), digits: String(EXAMPLE_AMOUNT) };
  return t(`transfers.money.${error}`, values);
}
