import { getRoleLabel, getRolePosition } from '../src/data/roles';
import { ROLE_LABELS } from '../src/types/formation';
import type { Club, Competition, Snapshot, SnapshotPlayer } from '../src/types/snapshot';

const PLAYERS_PER_CLUB = 25;
const CLUBS_PER_COMPETITION = 20;
const SEASON = '2025-26';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const GIVEN_NAMES = splitWords(`
  Aaron Abdullah Adrián Ahmed Alessandro Álvaro André Antoine Arda Barış Ben Bruno Çağlar Carlos
  Christian Daniel David Declan Diego Dušan Eduardo Emre Enzo Erik Fabián Federico Florian Gabriel
  Giorgos Hakan Harry Hugo Ibrahima İlkay Ivan Jack Jakub James João Jonas José Jürgen Kai Kerem
  Kevin Kwame Leon Lorenzo Lucas Łukasz Marco Marcus Martin Mateo Mohamed Moussa Nicolás N'Golo
  Oliver Omar Ömer Pablo Pedro Pierre Rafael Raúl Rúben Ryan Salem Samuel Sergio Søren Takumi Théo
  Thomas Uğur Victor William Xavier Yusuf Zoran`);

const FAMILY_NAME_STEMS = splitWords(`
  Ander Álvar Bal Bar Bel Bern Carv Cost Çel Dem Dia Domín Ed Erd Fern Fof Gar Gonz Gün Ham Hend
  Hoff Ib Iv Jans Jim Kan Kov Kow Lar Lew Lóp Mal Mar Mend Mor Mül Nav Niel Ok Øde Öz Pap Per Petr
  Quin Rash Rod Ross Sal Sán Schm Silv Şah Tor Tra Ul Val Vid Wal Wil Yam Yıl Zan Zieliń`);

const FAMILY_NAME_ENDINGS = splitWords(`
  son sen ez es ini elli ić ović ski ov er mann ford ton ley eira inho ado oğlu maz kaya oré ana
  opoulos gaard berg ard ier amoto ani`);

const CLUB_NAME_SUFFIXES = splitWords('United City Athletic Rovers Sporting Wanderers Dynamo FC');
const CITY_NAME_ENDINGS = splitWords('burg chester ville ona pool ham stad grad spor field');

const SYNTHETIC_NATION_CODES = splitWords(`
  ARG AUT BEL BRA CHE CIV CMR COL CZE DEU DNK DZA EGY ENG ESP FRA GHA GRC HRV IRL ITA JPN KOR MAR
  MEX MLI NGA NLD NOR POL PRT SAU SCO SEN SRB SWE TUR UKR URY USA WAL`);

/** The first eleven players of each club form its 4-3-3 line-up. */
const LINEUP_ROLES = [
  'GK',
  'LB',
  'LCB',
  'RCB',
  'RB',
  'DM',
  'LCM',
  'RCM',
  'LW',
  'ST',
  'RW',
] as const;

interface Random {
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The Park-Miller generator. `seed` is a non-negative integer. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;

  function getInteger(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + (state % (max - min + 1));
  }

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}

function createPlayer(index: number, playerCount: number, random: Random): SnapshotPlayer {
  const familyName = random.pickItem(FAMILY_NAME_STEMS) + random.pickItem(FAMILY_NAME_ENDINGS);
  const birthDate = new Date(Date.UTC(1988, 0, random.getInteger(1, 20 * 365)));
  const indexInClub = index % PLAYERS_PER_CLUB;
  const role = LINEUP_ROLES[indexInClub] ?? random.pickItem(ROLE_LABELS);
  return {
    id: `player-${index + 1}`,
    name: `${random.pickItem(GIVEN_NAMES)} ${familyName}`,
    shortName: familyName,
    localNames: {},
    localShortNames: {},
    searchAliases: [],
    secondNationalityCode: null,
    domesticNationCodes: [],
    isUnregistered: false,
    roles: [getRoleLabel(role)],
    birthDate: birthDate.toISOString().slice(0, 10),
    nationalityCode: random.pickItem(SYNTHETIC_NATION_CODES),
    position: getRolePosition(role),
    heightCm: random.getInteger(165, 200),
    marketValue: Math.ceil((15_000 * (playerCount - index)) / playerCount) * 1_000_000,
    clubId: `club-${Math.floor(index / PLAYERS_PER_CLUB) + 1}`,
    kitNumber: indexInClub + 1,
  };
}

function createClub(index: number, playerCount: number, random: Random): Club {
  const cityName = random.pickItem(FAMILY_NAME_STEMS) + random.pickItem(CITY_NAME_ENDINGS);
  const firstPlayerIndex = index * PLAYERS_PER_CLUB;
  const hasLineup = firstPlayerIndex + LINEUP_ROLES.length <= playerCount;
  return {
    id: `club-${index + 1}`,
    name: `${cityName} ${random.pickItem(CLUB_NAME_SUFFIXES)}`,
    localNames: {},
    competitionId: `competition-${Math.floor(index / CLUBS_PER_COMPETITION) + 1}`,
    countryCode: 'ENG',
    formationId: hasLineup ? '4-3-3' : null,
    lastLineup: (hasLineup ? LINEUP_ROLES : []).map((slotRole, slotIndex) => ({
      slotRole,
      playerId: `player-${firstPlayerIndex + slotIndex + 1}`,
    })),
    initials: cityName.slice(0, 3).toUpperCase(),
    primaryColor: random.pickItem(['#A90432', '#0057B8', '#00753A', '#111111']),
    secondaryColor: '#FFFFFF',
    kitPattern: random.pickItem(['solid', 'stripes', 'hoops'] as const),
    searchAliases: [],
  };
}

function createCompetition(index: number): Competition {
  const id = `competition-${index + 1}`;
  return { id, name: `Division ${index + 1}`, localNames: {}, countryCode: 'ENG', season: SEASON };
}

/** A valid snapshot of invented players, with ids from player-1 and 25 players in each club. */
export function createSyntheticSnapshot(playerCount: number, seed: number): Snapshot {
  const random = createRandom(seed);
  const clubCount = Math.ceil(playerCount / PLAYERS_PER_CLUB);
  const competitionCount = Math.ceil(clubCount / CLUBS_PER_COMPETITION);
  return {
    schemaVersion: 1,
    dbMeta: { version: `synthetic-${playerCount}-${seed}`, season: SEASON },
    competitions: Array.from({ length: competitionCount }, (_, index) => createCompetition(index)),
    clubs: Array.from({ length: clubCount }, (_, index) => createClub(index, playerCount, random)),
    nationalTeams: [],
    players: Array.from({ length: playerCount }, (_, index) =>
      createPlayer(index, playerCount, random),
    ),
    rates: [
      { currencyCode: 'GBP', unitsPerEuro: 0.87 },
      { currencyCode: 'TRY', unitsPerEuro: 48.5 },
      { currencyCode: 'USD', unitsPerEuro: 1.17 },
    ],
  };
}
