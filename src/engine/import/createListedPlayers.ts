import type { CalendarDate, NationCode, Player, Position } from '../../types/player';
import type { TeamListEntry } from '../../types/teamList';
import { createCustomPlayer, validateBirthDate } from '../player/customPlayer';
import type { ListedPlayer } from './applyTeamList';
import { isNumberedInSequence } from './isNumberedInSequence';
import type { ReviewRow } from './reviewRows';

const DEFAULT_POSITION: Position = 'MF';

export interface NewPlayerOptions {
  createId: () => string;
  today: CalendarDate;
  findNationality: (entry: TeamListEntry) => NationCode | null;
}

function createNewPlayer(
  name: string,
  entry: TeamListEntry,
  { createId, today, findNationality }: NewPlayerOptions,
): Player {
  return createCustomPlayer(`custom:${createId()}`, {
    name,
    shortName: '',
    birthDate: validateBirthDate(entry.birthDate, today) === null ? entry.birthDate : null,
    nationalityCode: findNationality(entry),
    secondNationalityCode: null,
    domesticNationCodes: [],
    position: entry.position ?? DEFAULT_POSITION,
    roles: entry.role === null ? [] : [entry.role],
    marketValue: null,
    kitNumber: String(entry.kitNumber ?? ''),
  });
}

/** Omits the rows that are skipped, unparsed, duplicate or still ambiguous. */
export function createListedPlayers(
  rows: readonly ReviewRow[],
  options: NewPlayerOptions,
): ListedPlayer[] {
  const isInSequence = isNumberedInSequence(rows.map(({ entry }) => entry));
  return rows.flatMap(({ entry, outcome, isDuplicate }) => {
    if (isDuplicate || (outcome.kind !== 'found' && outcome.kind !== 'new')) {
      return [];
    }
    const isNew = outcome.kind === 'new';
    const player = isNew ? createNewPlayer(outcome.name, entry, options) : outcome.player;
    const listedNumber = isInSequence && player.source === 'db' ? null : entry.kitNumber;
    return {
      player,
      isNew,
      hasPosition: !isNew || entry.position !== null,
      kitNumber: listedNumber,
      isCaptain: entry.isCaptain,
      isSubstitute: entry.isSubstitute,
    };
  });
}
