import type { Squad, SquadMember } from '../../types/squad';
import type { Money, Transfer, TransferDirection } from '../../types/transfer';
import { clampNumber, sumNumbers } from '../math/arithmetic';
import { getMembers } from '../squad/selectors';
import { convertMoney, type DisplayCurrency } from './convertMoney';
import { findTransfer } from './selectors';

export interface PlanEntry {
  member: SquadMember;
  transfer: Transfer;
  /** The fee to show: in the display currency, or as entered when its currency has no rate. */
  fee: Money | null;
}

/** Totals are sums of the entries' fees, so they add up when shown with formatExactMoney. */
export interface TransferPlan {
  /** Highest fee first. */
  ins: PlanEntry[];
  /** Highest fee first. */
  outs: PlanEntry[];
  spent: Money;
  received: Money;
  /** spent minus received. Negative for a profit. */
  netSpend: Money;
  /** Null when there is none, or when its currency has no rate. */
  budget: Money | null;
  /** budget minus netSpend. Negative when the plan is over budget. */
  remainingBudget: Money | null;
  /** The fees that the totals omit, because they are unknown or have no rate. */
  unknownFeeCount: number;
  /**
   * False when the totals omit fees and include none, so that a total of 0 is not a known value.
   */
  isNetSpendKnown: boolean;
}

export function findPlanEntry(
  member: SquadMember,
  direction: TransferDirection,
  currency: DisplayCurrency,
): PlanEntry | null {
  const transfer = findTransfer(member, direction);
  if (!transfer) {
    return null;
  }
  const fee = transfer.fee && (convertMoney(transfer.fee, currency) ?? transfer.fee);
  return { member, transfer, fee };
}

function getEntries(
  squad: Squad,
  direction: TransferDirection,
  currency: DisplayCurrency,
): PlanEntry[] {
  return getMembers(squad)
    .flatMap((member) => findPlanEntry(member, direction, currency) ?? [])
    .sort((first, second) => (second.fee?.cents ?? -1) - (first.fee?.cents ?? -1));
}

export function getTransferPlan(squad: Squad, currency: DisplayCurrency): TransferPlan {
  const { currencyCode } = currency;
  const isSummed = ({ fee }: PlanEntry): boolean => fee?.currencyCode === currencyCode;
  const isUnknown = (entry: PlanEntry): boolean =>
    entry.fee === null ? entry.transfer.kind === 'permanent' : !isSummed(entry);
  const sumCents = (entries: PlanEntry[]): number =>
    sumNumbers(entries.filter(isSummed).map(({ fee }) => fee?.cents ?? 0));

  const ins = getEntries(squad, 'in', currency);
  const outs = getEntries(squad, 'out', currency);
  const netCents = sumCents(ins) - sumCents(outs);
  const budget = squad.budget && convertMoney(squad.budget, currency);
  const unknownFeeCount = [...ins, ...outs].filter(isUnknown).length;
  return {
    ins,
    outs,
    spent: { cents: sumCents(ins), currencyCode },
    received: { cents: sumCents(outs), currencyCode },
    netSpend: { cents: netCents, currencyCode },
    budget,
    remainingBudget: budget && { cents: budget.cents - netCents, currencyCode },
    unknownFeeCount,
    isNetSpendKnown: unknownFeeCount === 0 || [...ins, ...outs].some(isSummed),
  };
}

export function isOverBudget({ remainingBudget }: TransferPlan): boolean {
  return remainingBudget !== null && remainingBudget.cents < 0;
}

/** From 0, for a profit or without a budget, to 1 when the budget is used up or exceeded. */
export function getUsedBudgetFraction({ budget, netSpend }: TransferPlan): number {
  return budget === null || netSpend.cents <= 0
    ? 0
    : clampNumber(netSpend.cents / budget.cents, 0, 1);
}
