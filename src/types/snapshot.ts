import type { HexColor, KitPattern } from './badge';
import type { SlotRole } from './formation';
import type { NationCode, Player } from './player';
import type { LocalNames } from './settings';

export interface Competition {
  id: string;
  name: string;
  localNames: LocalNames;
  countryCode: NationCode;
  season: string;
}

interface LineupEntry {
  slotRole: SlotRole;
  playerId: string;
}

/** The fields common to Club and NationalTeam. */
export interface Team {
  id: string;
  countryCode: NationCode;
  /** Null when lastLineup is empty. */
  formationId: string | null;
  /** One entry for each slot whose starter is installed, or none when the line-up is unknown. */
  lastLineup: readonly LineupEntry[];
  initials: string;
  primaryColor: HexColor;
  secondaryColor: HexColor;
  kitPattern: KitPattern;
  searchAliases: readonly string[];
}

export interface Club extends Team {
  name: string;
  localNames: LocalNames;
  competitionId: string;
}

/** Its name is that of countryCode in the app's language. */
export interface NationalTeam extends Team {
  members: readonly { playerId: string; kitNumber: number | null }[];
}

export interface TeamKey {
  kind: 'club' | 'nationalTeam';
  id: string;
}

export type TeamRoster =
  | { team: Club; competition: Competition; players: readonly Player[] }
  | { team: NationalTeam; competition: null; players: readonly Player[] };

export interface ExchangeRate {
  currencyCode: string;
  unitsPerEuro: number;
}

export type SnapshotPlayer = Omit<
  Player,
  'source' | 'clubName' | 'clubLocalNames' | 'originalPlayerId'
> & { nationalityCode: NationCode };

/** The body of GET /db/snapshot. */
export interface Snapshot {
  schemaVersion: number;
  dbMeta: { version: string; season: string };
  competitions: readonly Competition[];
  clubs: readonly Club[];
  nationalTeams: readonly NationalTeam[];
  /** In search rank order: highest market value first. */
  players: readonly SnapshotPlayer[];
  rates: readonly ExchangeRate[];
}

/** The body of GET /db/version. */
export interface SnapshotVersion {
  version: string;
  /** Uncompressed size of the snapshot. */
  sizeBytes: number;
}

/** Describes the snapshot installed on the device. */
export interface DbMeta extends SnapshotVersion {
  season: string;
  /** ISO 8601 instant. */
  downloadedAt: string;
  playerCount: number;
}
