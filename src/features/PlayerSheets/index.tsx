import type { ReactElement } from 'react';

import type { Squad } from '../../types/squad';
import { findMemberOrCopy } from '../../engine/squad/findMemberOrCopy';
import { TransferSheet, type TransferTarget } from '../Transfers/TransferSheet';
import { BackupSheet } from './BackupSheet';
import { DetailsSheet } from './DetailsSheet';
import { MoveSheet } from './MoveSheet';
import type { PlayerSheetProps } from './sheetProps';
import { ShirtSheet } from './ShirtSheet';
import { StartOrBackupSheet } from './StartOrBackupSheet';
import type { OpenSheet, PlayerSheetsController } from './usePlayerSheets';

interface PlayerSheetsProps {
  squad: Squad;
  controller: PlayerSheetsController;
}

function findTransferTarget(openSheet: OpenSheet | null): TransferTarget | null {
  switch (openSheet?.type) {
    case 'signing':
      return { playerId: openSheet.playerId, direction: 'in' };
    case 'departure':
      return { playerId: openSheet.playerId, direction: 'out' };
    case 'loan':
      return { playerId: openSheet.playerId, direction: 'out', initialKind: 'loan' };
    default:
      return null;
  }
}

export function PlayerSheets({ squad, controller }: PlayerSheetsProps): ReactElement {
  const { openSheet } = controller;

  function getSheetProps(type: OpenSheet['type']): PlayerSheetProps {
    const member =
      openSheet?.type === type ? findMemberOrCopy(squad, openSheet.playerId) : undefined;
    return { squad, member, controller };
  }

  return (
    <>
      <DetailsSheet {...getSheetProps('details')} />
      <ShirtSheet {...getSheetProps('kitNumber')} focusedField="kitNumber" />
      <ShirtSheet {...getSheetProps('shirtName')} focusedField="shirtName" />
      <MoveSheet {...getSheetProps('move')} />
      <BackupSheet {...getSheetProps('backup')} />
      <TransferSheet
        squad={squad}
        target={findTransferTarget(openSheet)}
        onClose={controller.closeSheet}
      />
      <StartOrBackupSheet
        {...getSheetProps('prompt')}
        slotIndex={openSheet?.type === 'prompt' ? openSheet.slotIndex : 0}
      />
    </>
  );
}
