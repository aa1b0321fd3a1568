import type { NationCode } from '../../types/player';
import type { MemberStatus } from '../../types/squad';

/** A player as an image shows them. What a toggle hides is null. */
export interface ImageEntry {
  id: string;
  name: string;
  kitNumber: number | null;
  isGoalkeeper: boolean;
  status: MemberStatus;
  flagCode: NationCode | null;
  detail: string | null;
}
