import type { Lineup, Squad, SquadMember } from '../../types/squad';
import { getRoleFitCost, MAX_NATURAL_FIT_COST } from '../formation/roleFit';
import { linkBackup } from './backupEdits';
import {
  getBackupMembers,
  getBackupSlotIndexes,
  getBenchMembers,
  getSlot,
  getSlotRole,
} from './selectors';

/** Added for each slot that a substitute already backs up, so that slots seldom share one. */
const SHARED_BACKUP_COST = 0.6;
/** Added for each backup that a slot already has, which spreads them over equal slots. */
const SLOT_DEPTH_COST = 0.1;

interface BackupCandidate {
  playerId: string;
  slotIndex: number;
  fitCost: number;
}

function isAvailable(member: SquadMember): boolean {
  return member.status === 'none';
}

/** An injured, outgoing or out-of-squad backup is no cover. */
export function hasCover(lineup: Lineup, slotIndex: number): boolean {
  return getBackupMembers(lineup, slotIndex).some(isAvailable);
}

export function getUncoveredSlotCount(lineup: Lineup): number {
  return lineup.slots.filter((_, slotIndex) => !hasCover(lineup, slotIndex)).length;
}

export function getBackupLinkCount(lineup: Lineup): number {
  return lineup.slots.flatMap((slot) => slot.backupPlayerIds).length;
}

/** Returns the bench with available players first, then by fit for the slot, then by value. */
export function rankSubstitutes(lineup: Lineup, slotIndex: number): SquadMember[] {
  const role = getSlotRole(lineup, slotIndex);
  // Two infinite costs give NaN, which falls through to the next comparison.
  return getBenchMembers(lineup).sort(
    (first, second) =>
      Number(isAvailable(second)) - Number(isAvailable(first)) ||
      getRoleFitCost(first.player, role) - getRoleFitCost(second.player, role) ||
      compareValues(first, second),
  );
}

function compareValues(first: SquadMember, second: SquadMember): number {
  return (second.player.marketValue ?? 0) - (first.player.marketValue ?? 0);
}

/** The most valuable players come first, so they win between equal costs. */
function listCandidates(lineup: Lineup): BackupCandidate[] {
  return getBenchMembers(lineup)
    .filter(isAvailable)
    .sort(compareValues)
    .flatMap(({ player }) =>
      lineup.slots.map(({ role }, slotIndex) => ({
        playerId: player.id,
        slotIndex,
        fitCost: getRoleFitCost(player, role),
      })),
    );
}

/** Links the candidate of the lowest cost, and repeats until every cost is infinite. */
function linkCandidates(
  squad: Squad,
  candidates: readonly BackupCandidate[],
  getCost: (lineup: Lineup, candidate: BackupCandidate) => number,
): Squad {
  const costs = candidates.map((candidate) => getCost(squad, candidate));
  const minCost = Math.min(...costs);
  const bestCandidate = candidates[costs.indexOf(minCost)];
  if (!bestCandidate || minCost === Infinity) {
    return squad;
  }
  const updatedSquad = linkBackup(squad, bestCandidate.playerId, bestCandidate.slotIndex);
  return linkCandidates(updatedSquad, candidates, getCost);
}

function getCoverCost(lineup: Lineup, { playerId, slotIndex, fitCost }: BackupCandidate): number {
  return fitCost > MAX_NATURAL_FIT_COST || hasCover(lineup, slotIndex)
    ? Infinity
    : fitCost + SHARED_BACKUP_COST * getBackupSlotIndexes(lineup, playerId).length;
}

function getReserveCost(lineup: Lineup, { playerId, slotIndex, fitCost }: BackupCandidate): number {
  return getBackupSlotIndexes(lineup, playerId).length > 0
    ? Infinity
    : fitCost + SLOT_DEPTH_COST * getSlot(lineup, slotIndex).backupPlayerIds.length;
}

/**
 * Gives each slot without cover an available substitute who fits its role, then appends every
 * other available substitute to the slot that fits them best. Existing links stay.
 */
export function suggestBackups(squad: Squad): Squad {
  const candidates = listCandidates(squad);
  const coveredSquad = linkCandidates(squad, candidates, getCoverCost);
  return linkCandidates(coveredSquad, candidates, getReserveCost);
}
