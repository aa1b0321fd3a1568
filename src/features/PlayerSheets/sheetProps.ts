import type { Squad, SquadMember } from '../../types/squad';
import type { PlayerSheetsController } from './usePlayerSheets';

export interface PlayerSheetProps {
  squad: Squad;
  /** Undefined while the sheet is closed. */
  member: SquadMember | undefined;
  controller: PlayerSheetsController;
}

/** The props of a sheet's content, which renders only for an open sheet. */
export interface MemberProps extends PlayerSheetProps {
  member: SquadMember;
}
