import { getFormation } from '../../data/formations';
import type { Badge } from '../../types/badge';
import { POSITIONS, type Player } from '../../types/player';
import type { Club, ClubRoster } from '../../types/snapshot';
import type { Lineup, Squad, SquadMember } from '../../types/squad';
import { createSourceClub, setSourceTeam } from '../quota/defaultRule';
import { createSlots } from './createSlots';
import { addMemberToBench, createMember } from './memberEdits';
import { getMemberCount } from './selectors';

export function hasClubLineup(club: Club): club is Club & { formationId: string } {
  return club.formationId !== null && club.lastLineup.length > 0;
}

function createClubMember(player: Player): SquadMember {
  return { ...createMember(player), status: player.isUnregistered ? 'outOfSquad' : 'none' };
}

function sortByPosition(players: readonly Player[]): Player[] {
  return POSITIONS.flatMap((position) => players.filter((player) => player.position === position));
}

function createClubLineup(
  club: Club & { formationId: string },
  clubPlayers: readonly Player[],
): Lineup {
  const membersById = Object.fromEntries(
    clubPlayers.map((player) => [player.id, createClubMember(player)]),
  );
  const slots = createSlots(getFormation(club.formationId)).map((slot) => {
    const entry = club.lastLineup.find(
      ({ slotRole, playerId }) => slotRole === slot.role && playerId in membersById,
    );
    return { ...slot, playerId: entry?.playerId ?? null };
  });
  const substitutes = clubPlayers.filter(
    (player) => !slots.some((slot) => slot.playerId === player.id),
  );
  const benchPlayerIds = sortByPosition(substitutes).map((player) => player.id);
  return { formationId: club.formationId, slots, benchPlayerIds, membersById, captainId: null };
}

function applyClubKit(badge: Badge, club: Club): Badge {
  const { primaryColor: primary, secondaryColor: secondary, kitPattern, initials } = club;
  return { ...badge, primary, secondary, kitPattern, initials };
}

/**
 * Replaces every member with the club's eleven and a bench ordered by position. The league's rule
 * comes too, unless the user has set one: see hasRuleConflict.
 */
export function autoFill(squad: Squad, { club, competition, clubPlayers }: ClubRoster): Squad {
  if (!hasClubLineup(club)) {
    return squad;
  }
  const filledSquad: Squad = {
    ...setSourceTeam(squad, createSourceClub(club, competition)),
    ...createClubLineup(club, clubPlayers),
    badge: squad.badge.isUserEdited ? squad.badge : applyClubKit(squad.badge, club),
  };
  // A repeated auto-fill must not add an undo step.
  return JSON.stringify(filledSquad) === JSON.stringify(squad) ? squad : filledSquad;
}

/** For a club without a line-up. Only an empty squad takes the club as its source, with its rule. */
export function addClubToBench(
  squad: Squad,
  { club, competition, clubPlayers }: ClubRoster,
): Squad {
  const isEmpty = getMemberCount(squad) === 0;
  return sortByPosition(clubPlayers)
    .map(createClubMember)
    .reduce(
      addMemberToBench,
      isEmpty ? setSourceTeam(squad, createSourceClub(club, competition)) : squad,
    );
}
