import type { NationCode } from '../../types/player';
import type { MemberStatus } from '../../types/squad';
import { joinDetails } from '../../engine/formatting/details';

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
}

export function formatMarkerDetail({ details }: ImageEntry): string | null {
  return joinDetails(details) || null;
}

export function formatListDetail({ details }: ImageEntry): string {
  return details.join(' ');
}
