import type { Badge } from './badge';
import type { FormationSlot } from './formation';
import type { ImageKind, ImagePrefs } from './image';
import type { NationCode, Player } from './player';
import { QUOTA_CATEGORIES, type ForeignRule } from './quota';
import type { Money, Transfer } from './transfer';

export const MEMBER_STATUSES = ['none', 'injured', 'outgoing', 'outOfSquad'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const COUNT_AS_VALUES = ['auto', ...QUOTA_CATEGORIES] as const;
export type CountAs = (typeof COUNT_AS_VALUES)[number];

export interface SquadMember {
  player: Player;
  status: MemberStatus;
  countAs: CountAs;
  kitNumber: number | null;
  /** Replaces the player's short name in this squad. */
  shirtName: string | null;
  /** A departure exactly when status is 'outgoing'. */
  transfer: Transfer | null;
}

export interface SquadSlot extends FormationSlot {
  /** Unique within the squad, and kept through a formation change. */
  id: number;
  playerId: string | null;
  backupPlayerIds: readonly string[];
}

/** Each member is in one slot or on the bench. */
export interface Lineup {
  /** The template that the slots came from. A newer app may have stored an unknown id. */
  formationId: string;
  /** Five to eleven slots. Index 0 is the goalkeeper. */
  slots: readonly SquadSlot[];
  benchPlayerIds: readonly string[];
  membersById: Readonly<Record<string, SquadMember>>;
  captainId: string | null;
}

/** The real team that a squad was filled from, as the database described it then. */
export type SourceTeam =
  | { kind: 'club'; id: string; nationCode: NationCode; competitionId: string; season: string }
  | { kind: 'nationalTeam'; id: string; nationCode: NationCode };

export interface SquadSummary {
  id: string;
  name: string;
}

/** Immutable. An edit returns a new squad that shares every unchanged part with the old one. */
export interface Squad extends SquadSummary, Lineup {
  /** False while the name is one that the app proposed. */
  isNameUserEdited: boolean;
  sourceTeam: SourceTeam | null;
  budget: Money | null;
  pitchStyleId: string;
  badge: Badge;
  foreignRule: ForeignRule | null;
  /** Holds only the kinds that the user has changed; getImagePrefs supplies the defaults. */
  imagePrefs: Readonly<Partial<Record<ImageKind, ImagePrefs>>>;
  /** ISO 8601 instant. */
  createdAt: string;
  /** ISO 8601 instant. */
  updatedAt: string;
}
