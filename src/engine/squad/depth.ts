import type { Lineup, Squad, SquadMember } from '../../types/squad';
import { getRoleFitCost, MAX_NATURAL_FIT_COST } from '../formation/roleFit';
import { linkBackup } from './backupEdits';
import {
  getBackupMembers,
  getBackupSlotIndexes,
  getBenchMembers,
  getSlot,
  getSlotRole,
  isAvailableMember,
} from './selectors';

/** Added for each slot that a substitute already backs up, so that slots seldom share one. */
const SHARED_BACKUP_COST = 0.6;
/** Added for each backup that a slot already has, which spreads them over equal slots. */
const SLOT_DEPTH_COST = 0.1;
/** The highest cost of an adjacent role, such as AM or ST for LW, CB or DM for LB, or RB for LWB. */
const MAX_ADJACENT_FIT_COST = 1.8;

interface BackupCandidate {
  playerId: string;
  slotIndex: number;
  fitCost: number;
}

/** True when a backup of the slot has the status 'none'. */
export function hasCover(lineup: Lineup, slotIndex: number): boolean {
  return getBackupMembers(lineup, slotIndex).some(isAvailableMember);
}

export function getUncoveredSlotCount(lineup: Lineup): number {
  return lineup.slots.filter((_, slotIndex) => !hasCover(lineup, slotIndex)).length;
}

export function getBackupLinkCount(lineup: Lineup): number {
  return lineup.slots.flatMap((slot) => slot.backupPlayerIds).length;
}

/** Returns the bench ordered by fit for the slot, then by value. */
export function rankSubstitutes(lineup: Lineup, slotIndex: number): SquadMember[] {
  const role = getSlotRole(lineup, slotIndex);
  return getBenchMembers(lineup).sort((first, second) => {
    const firstCost = getRoleFitCost(first.player, role);
    const secondCost = getRoleFitCost(second.player, role);
    return firstCost === secondCost ? compareMarketValues(first, second) : firstCost - secondCost;
  });
}

function compareMarketValues(first: SquadMember, second: SquadMember): number {
  return (second.player.marketValue ?? 0) - (first.player.marketValue ?? 0);
}

/** Returns the first candidate with the lowest cost. Returns undefined when no cost is finite. */
function findBestCandidate(
  candidates: readonly BackupCandidate[],
  getCost: (candidate: BackupCandidate) => number,
): BackupCandidate | undefined {
  const costs = candidates.map(getCost);
  const minCost = costs.reduce((min, cost) => Math.min(min, cost), Infinity);
  return minCost === Infinity ? undefined : candidates[costs.indexOf(minCost)];
}

function listCandidates(lineup: Lineup, { player }: SquadMember): BackupCandidate[] {
  return lineup.slots.map(({ role }, slotIndex) => ({
    playerId: player.id,
    slotIndex,
    fitCost: getRoleFitCost(player, role),
  }));
}

/** Links the candidate with the lowest cost, and repeats for the slots that still have no cover. */
function coverSlots(squad: Squad, candidates: readonly BackupCandidate[]): Squad {
  const bestCandidate = findBestCandidate(
    candidates.filter(({ slotIndex }) => !hasCover(squad, slotIndex)),
    ({ playerId, fitCost }) =>
      fitCost + SHARED_BACKUP_COST * getBackupSlotIndexes(squad, playerId).length,
  );
  return bestCandidate
    ? coverSlots(linkBackup(squad, bestCandidate.playerId, bestCandidate.slotIndex), candidates)
    : squad;
}

function linkToBestSlot(squad: Squad, member: SquadMember): Squad {
  const bestCandidate = findBestCandidate(
    listCandidates(squad, member),
    ({ slotIndex, fitCost }) =>
      fitCost + SLOT_DEPTH_COST * getSlot(squad, slotIndex).backupPlayerIds.length,
  );
  return bestCandidate ? linkBackup(squad, bestCandidate.playerId, bestCandidate.slotIndex) : squad;
}

/**
 * Gives each slot without cover an available substitute who fits its role, then appends every
 * other available substitute to the slot that fits them best. A slot that still has no cover gets
 * a substitute of an adjacent role. Value decides between equal fits, and existing links stay.
 */
export function suggestBackups(squad: Squad): Squad {
  const substitutes = getBenchMembers(squad).filter(isAvailableMember).sort(compareMarketValues);
  const candidates = substitutes.flatMap((member) => listCandidates(squad, member));
  const naturalCandidates = candidates.filter(({ fitCost }) => fitCost <= MAX_NATURAL_FIT_COST);
  const adjacentCandidates = candidates.filter(({ fitCost }) => fitCost <= MAX_ADJACENT_FIT_COST);
  const coveredSquad = coverSlots(squad, naturalCandidates);
  const linkedSquad = substitutes
    .filter(({ player }) => getBackupSlotIndexes(coveredSquad, player.id).length === 0)
    .reduce(linkToBestSlot, coveredSquad);
  return coverSlots(linkedSquad, adjacentCandidates);
}
