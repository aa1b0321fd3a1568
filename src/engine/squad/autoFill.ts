import { getFormation } from '../../data/formations';
import type { Badge } from '../../types/badge';
import { POSITIONS, type Player } from '../../types/player';
import type { Club } from '../../types/snapshot';
import type { Lineup, Squad } from '../../types/squad';
import { createSlots } from './createSlots';
import { createMember } from './memberEdits';

export function hasClubLineup(club: Club): club is Club & { formationId: string } {
  return club.formationId !== null && club.lastLineup.length > 0;
}

function createClubLineup(
  club: Club & { formationId: string },
  clubPlayers: readonly Player[],
): Lineup {
  const membersById = Object.fromEntries(
    clubPlayers.map((player) => [player.id, createMember(player)]),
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
  const benchPlayerIds = POSITIONS.flatMap((position) =>
    substitutes.filter((player) => player.position === position).map((player) => player.id),
  );
  return { formationId: club.formationId, slots, benchPlayerIds, membersById, captainId: null };
}

function applyClubKit(badge: Badge, club: Club): Badge {
  const { primaryColor: primary, secondaryColor: secondary, kitPattern, initials } = club;
  return { ...badge, primary, secondary, kitPattern, initials };
}

/** Replaces every member with the club's eleven and a bench ordered by position. */
export function autoFill(squad: Squad, club: Club, clubPlayers: readonly Player[]): Squad {
  if (!hasClubLineup(club)) {
    return squad;
  }
  const filledSquad: Squad = {
    ...squad,
    ...createClubLineup(club, clubPlayers),
    badge: squad.badge.isUserEdited ? squad.badge : applyClubKit(squad.badge, club),
  };
  // A repeated auto-fill must not add an undo step.
  return JSON.stringify(filledSquad) === JSON.stringify(squad) ? squad : filledSquad;
}
