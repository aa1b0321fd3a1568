import type { Badge } from './badge';
import type { ImageKind, ImagePrefs } from './image';
import type { Player } from './player';
import { QUOTA_CATEGORIES, type ForeignRule } from './quota';

export const MEMBER_STATUSES = ['none', 'injured', 'outgoing', 'outOfSquad'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const COUNT_AS_VALUES = ['auto', ...QUOTA_CATEGORIES] as const;
export type CountAs = (typeof COUNT_AS_VALUES)[number];

export interface SquadMember {
  player: Player;
  status: MemberStatus;
  countAs: CountAs;
  kitNumber: number | null;
}

export interface SquadSlot {
  playerId: string | null;
  backupPlayerIds: readonly string[];
}

/** The part of a squad that undo and redo cover. Each member is in one slot or on the bench. */
export interface Lineup {
  formationId: string;
  /** Eleven slots, in the order of the formation's slots. */
  slots: readonly SquadSlot[];
  benchPlayerIds: readonly string[];
  membersById: Readonly<Record<string, SquadMember>>;
}

export interface SquadSummary {
  id: string;
  name: string;
}

/** Immutable. An edit returns a new squad that shares every unchanged part with the old one. */
export interface Squad extends SquadSummary, Lineup {
  pitchStyleId: string;
  badge: Badge;
  foreignRule: ForeignRule | null;
  imagePrefs: Readonly<Record<ImageKind, ImagePrefs>>;
  /** ISO 8601 instant. */
  createdAt: string;
  /** ISO 8601 instant. */
  updatedAt: string;
}
