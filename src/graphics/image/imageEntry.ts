import type { NationCode } from '../../types/player';
import type { MemberStatus } from '../../types/squad';

/** A player as an image shows them. A field that a toggle hides is null or omitted. */
export interface ImageEntry {
  id: string;
  name: string;
  kitNumber: number | null;
  isGoalkeeper: boolean;
  isCaptain: boolean;
  status: MemberStatus;
  flagCode: NationCode | null;
  /** Such as the position and the age. */
  details: readonly string[];
  /** The text of a signing's mark, or null for another player. */
  signingLabel: string | null;
}

export interface EntrySection {
  heading: string;
  entries: readonly ImageEntry[];
}
