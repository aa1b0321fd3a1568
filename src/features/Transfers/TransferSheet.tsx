import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, SectionHeader, SPACING, TextButton } from '../../design-system';
import { findMemberOrCopy } from '../../engine/squad/findMemberOrCopy';
import { removeMember } from '../../engine/squad/memberEdits';
import { findSlotIndex } from '../../engine/squad/selectors';
import { findTransfer } from '../../engine/transfer/selectors';
import {
  addDeparture,
  cancelDeparture,
  getDefaultDepartureTerms,
  setTransferTerms,
  unmarkSigning,
} from '../../engine/transfer/transferEdits';
import { useFormatters } from '../../i18n/useFormatters';
import type { SquadEdit } from '../../store/squadsStore';
import { useEditSquad } from '../../store/useSquad';
import type { Squad, SquadMember } from '../../types/squad';
import type { DepartureKind, TransferDirection, TransferTerms } from '../../types/transfer';
import { useAppNavigation } from '../Routing/useAppNavigation';
import { DatabaseMatchOffer } from './DatabaseMatchOffer';
import { TransferForm } from './TransferForm';
import { useSheetDiscardGuard } from './useSheetDiscardGuard';

export interface TransferTarget {
  playerId: string;
  direction: TransferDirection;
  /** The kind of a departure that does not exist yet. Defaults to 'permanent'. */
  initialKind?: DepartureKind;
}

interface TransferSheetProps {
  squad: Squad;
  /** Null closes the sheet. */
  target: TransferTarget | null;
  onClose: () => void;
}

/** Adds a departure, or changes or cancels a transfer. */
export function TransferSheet({ squad, target, onClose }: TransferSheetProps): ReactElement {
  const { getName } = useFormatters();
  const { setIsDirty, requestClose, closeSheet, discardBanner } = useSheetDiscardGuard(onClose);
  // Maps a replaced custom player's id to the new id, so that the form keeps its unsaved values.
  const [replacementIds, setReplacementIds] = useState<Record<string, string>>({});
  const member = target
    ? (findMemberOrCopy(squad, target.playerId) ??
      findMemberOrCopy(squad, replacementIds[target.playerId] ?? null))
    : undefined;

  return (
    <BottomSheet
      title={member ? getName(member.player) : ''}
      keepsTitleCase
      isVisible={member !== undefined}
      footer={discardBanner}
      onClose={requestClose}
    >
      {member && target && (
        <TransferEditor
          squad={squad}
          member={member}
          target={target}
          onDirtyChange={setIsDirty}
          onReplace={(playerId) => setReplacementIds({ [target.playerId]: playerId })}
          onClose={closeSheet}
        />
      )}
    </BottomSheet>
  );
}

interface TransferEditorProps extends TransferSheetProps {
  member: SquadMember;
  target: TransferTarget;
  onDirtyChange: (isDirty: boolean) => void;
  onReplace: (databasePlayerId: string) => void;
}

function TransferEditor({
  squad,
  member,
  target: { direction, initialKind = 'permanent' },
  onDirtyChange,
  onReplace,
  onClose,
}: TransferEditorProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency } = useFormatters();
  const navigation = useAppNavigation();
  const editSquad = useEditSquad(squad.id);
  const playerId = member.player.id;
  const transfer = findTransfer(member, direction);
  const vacatedSlotIndex = direction === 'out' ? findSlotIndex(squad, playerId) : null;

  function applyEdit(edit: SquadEdit): void {
    editSquad(edit);
    onClose();
  }

  function saveTerms(terms: TransferTerms): void {
    applyEdit((latestSquad) =>
      direction === 'in'
        ? setTransferTerms(latestSquad, playerId, 'in', terms)
        : addDeparture(latestSquad, playerId, terms),
    );
  }

  function saveAndReplace(terms: TransferTerms, slotIndex: number): void {
    saveTerms(terms);
    navigation.navigate('PlayerPicker', {
      squadId: squad.id,
      destination: { kind: 'slot', slotIndex },
    });
  }

  return (
    <>
      <DatabaseMatchOffer squad={squad} player={member.player} onReplace={onReplace} />
      <SectionHeader
        title={t(direction === 'in' ? 'transfers.newSigning' : 'transfers.departure')}
      />
      <TransferForm
        direction={direction}
        initialTerms={transfer ?? getDefaultDepartureTerms(member, initialKind, displayCurrency)}
        onDirtyChange={onDirtyChange}
        onSave={saveTerms}
        onSaveAndReplace={
          vacatedSlotIndex === null ? undefined : (terms) => saveAndReplace(terms, vacatedSlotIndex)
        }
      />
      {transfer?.direction === 'in' && (
        <View style={styles.actions}>
          <TextButton
            label={t('transfers.alreadyAtClub')}
            onPress={() => applyEdit((latestSquad) => unmarkSigning(latestSquad, playerId))}
          />
          <TextButton
            label={t('transfers.cancelSigning')}
            color="onErrorTint"
            onPress={() => applyEdit((latestSquad) => removeMember(latestSquad, playerId))}
          />
        </View>
      )}
      {transfer?.direction === 'out' && (
        <TextButton
          label={t('transfers.cancelDeparture')}
          onPress={() => applyEdit((latestSquad) => cancelDeparture(latestSquad, playerId))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
  },
});
