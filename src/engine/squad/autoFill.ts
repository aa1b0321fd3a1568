import { POSITIONS } from '../../types/player';
import type { Team, TeamRoster } from '../../types/snapshot';
import type { Lineup, SourceTeam, Squad, SquadMember } from '../../types/squad';
import { getTemplate } from '../formation/getTemplate';
import { createSourceClub, setSourceTeam } from '../quota/defaultRule';
import { createSlots } from './createSlots';
import { fillEmptySlots } from './fillEmptySlots';
import { findFreeKitNumber } from './kitNumbers';
import { addMemberToBench, createMember, setMemberKitNumber } from './memberEdits';
import { getMemberCount, getMembers } from './selectors';
import { applyTeamDesign } from './teamBadge';

export function hasTeamLineup(team: Team): team is Team & { formationId: string } {
  return team.formationId !== null && team.lastLineup.length > 0;
}

/** Ordered by position. A national team has its own numbers, and ignores league registration. */
function createRosterMembers({ team, competition, players }: TeamRoster): SquadMember[] {
  const sortedPlayers = POSITIONS.flatMap((position) =>
    players.filter((player) => player.position === position),
  );
  return sortedPlayers.map((player) =>
    competition
      ? { ...createMember(player), status: player.isUnregistered ? 'outOfSquad' : 'none' }
      : {
          ...createMember(player),
          kitNumber: team.members.find(({ playerId }) => playerId === player.id)?.kitNumber ?? null,
        },
  );
}

function createRosterLineup(roster: TeamRoster, fallbackFormationId: string): Lineup {
  const { team } = roster;
  const formation = getTemplate(team.formationId ?? fallbackFormationId);
  const members = createRosterMembers(roster);
  const membersById = Object.fromEntries(members.map((member) => [member.player.id, member]));
  const slots = createSlots(formation).map((slot) => {
    const entry = team.lastLineup.find(
      ({ slotRole, playerId }) => slotRole === slot.role && playerId in membersById,
    );
    return { ...slot, playerId: entry?.playerId ?? null };
  });
  const benchPlayerIds = members
    .map(({ player }) => player.id)
    .filter((playerId) => !slots.some((slot) => slot.playerId === playerId));
  return { formationId: formation.id, slots, benchPlayerIds, membersById, captainId: null };
}

/** A member without a number gets the free one nearest to the player's own, starters first. */
function assignMissingKitNumbers(squad: Squad): Squad {
  return getMembers(squad)
    .filter(({ kitNumber }) => kitNumber === null)
    .reduce(
      (updatedSquad, { player }) =>
        setMemberKitNumber(updatedSquad, player.id, findFreeKitNumber(updatedSquad, player)),
      squad,
    );
}

/** Sets the source team with its rule, and its kit unless the user has edited the badge. */
export function applyTeamIdentity(squad: Squad, { team, competition }: TeamRoster): Squad {
  const sourceTeam: SourceTeam = competition
    ? createSourceClub(team, competition)
    : { kind: 'nationalTeam', id: team.id, nationCode: team.countryCode };
  return {
    ...setSourceTeam(squad, sourceTeam),
    badge: squad.badge.isUserEdited ? squad.badge : applyTeamDesign(squad.badge, team),
  };
}

/**
 * Replaces every member with the team's line-up and a bench ordered by position. A team without a
 * line-up gets a suggested one in the squad's formation. Also applies the league's rule, unless the
 * user has set one: see hasRuleConflict.
 */
export function autoFill(squad: Squad, roster: TeamRoster): Squad {
  const rosterSquad = assignMissingKitNumbers({
    ...applyTeamIdentity(squad, roster),
    ...createRosterLineup(roster, squad.formationId),
  });
  const filledSquad = hasTeamLineup(roster.team) ? rosterSquad : fillEmptySlots(rosterSquad);
  // A repeated auto-fill must not add an undo step.
  return JSON.stringify(filledSquad) === JSON.stringify(squad) ? squad : filledSquad;
}

/** Keeps the current members. Calls applyTeamIdentity only for an empty squad. */
export function addRosterToBench(squad: Squad, roster: TeamRoster): Squad {
  return createRosterMembers(roster).reduce(
    addMemberToBench,
    getMemberCount(squad) === 0 ? applyTeamIdentity(squad, roster) : squad,
  );
}
