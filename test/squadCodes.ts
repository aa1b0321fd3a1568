import { createReceivedSquad } from '../src/engine/share/createReceivedSquad';
import { matchSentPlayers } from '../src/engine/share/matchSentPlayers';
import { parseSquadCode } from '../src/engine/share/squadCode';
import { replacePlayers } from '../src/engine/squad/replacePlayers';
import { getMembers, getPersonId } from '../src/engine/squad/selectors';
import type { Player } from '../src/types/player';
import type { Squad } from '../src/types/squad';
import { buildSquad } from './builders';

/** Decodes text into the squad that an installation with no stored players would create. */
export function receiveCode(text: string): Squad {
  const squadDocument = parseSquadCode(text);
  const { players } = matchSentPlayers(squadDocument.players, []);
  return createReceivedSquad(squadDocument, players, buildSquad());
}

function normalizePlayer(player: Player): Player {
  const isUserCreated = player.source === 'custom' && player.originalPlayerId === null;
  return {
    ...player,
    id: isUserCreated ? player.name : getPersonId(player),
    source: isUserCreated ? 'custom' : 'db',
    originalPlayerId: null,
    clubId: null,
    clubLocalNames: {},
    searchAliases: [],
  };
}

/** Keeps every field except those that are specific to an installation. */
export function normalizeSquad(squad: Squad) {
  const players = new Map(
    getMembers(squad).map(({ player }) => [player.id, normalizePlayer(player)]),
  );
  return {
    ...replacePlayers(squad, players),
    id: null,
    createdAt: null,
    updatedAt: null,
    badge: { ...squad.badge, id: null, photoFileName: null },
    foreignRule: squad.foreignRule && { ...squad.foreignRule, id: null },
  };
}
