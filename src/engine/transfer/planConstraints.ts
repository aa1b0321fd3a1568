import type { PlayerDestination } from '../../types/navigation';
import type { Player } from '../../types/player';
import { QUOTA_CATEGORIES, type QuotaCategory } from '../../types/quota';
import type { Squad } from '../../types/squad';
import { UNKNOWN_PLAYER_DETAILS } from '../player/unknownPlayerDetails';
import { findExceededLimit, getActiveRule } from '../quota/quotaSummary';
import { setMemberCountAs } from '../squad/memberEdits';
import { addPlayerToDestination } from '../squad/playerDestination';
import { toEuroCents, type DisplayCurrency } from './convertMoney';
import { getTransferPlan } from './transferPlan';

/** What the picker's "Within budget" and "Fits the quota" keep. */
export interface PlanConstraints {
  /** Euro cents left of the budget, at least 0. Null without a budget. */
  maxValue: number | null;
  /** The categories in which one more player exceeds no limit. Null while the rule is off. */
  categories: readonly QuotaCategory[] | null;
}

export const NO_PLAN_CONSTRAINTS: PlanConstraints = { maxValue: null, categories: null };

/** Added with a "Count as" override, so none of these details is read. */
const PROBE_PLAYER: Player = {
  ...UNKNOWN_PLAYER_DETAILS,
  id: 'custom:probe',
  source: 'custom',
  name: '',
  shortName: '',
  birthDate: null,
  nationalityCode: '',
  position: 'MF',
  kitNumber: null,
};

function listFittingCategories(squad: Squad, destination: PlayerDestination): QuotaCategory[] {
  const enlargedSquad = addPlayerToDestination(squad, PROBE_PLAYER, destination);
  return QUOTA_CATEGORIES.filter(
    (category) =>
      !findExceededLimit(squad, setMemberCountAs(enlargedSquad, PROBE_PLAYER.id, category)),
  );
}

export function getPlanConstraints(
  squad: Squad,
  destination: PlayerDestination,
  currency: DisplayCurrency,
): PlanConstraints {
  const { remainingBudget } = getTransferPlan(squad, currency);
  const remainingCents = remainingBudget && toEuroCents(remainingBudget, currency.rates);
  return {
    maxValue: remainingCents === null ? null : Math.max(remainingCents, 0),
    categories: getActiveRule(squad) && listFittingCategories(squad, destination),
  };
}
