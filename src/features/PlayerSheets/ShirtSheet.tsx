import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, BottomSheet, Button, SPACING, TextField } from '../../design-system';
import { validateShortName } from '../../engine/player/customPlayer';
import { parseKitNumber, validateKitNumber } from '../../engine/player/kitNumber';
import { SHORT_NAME_MAX_LENGTH } from '../../engine/player/shortName';
import { findKitNumberSwap } from '../../engine/squad/kitNumbers';
import { setMemberKitNumber, setMemberShirtName } from '../../engine/squad/memberEdits';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import { MemberShirt } from './MemberShirt';
import type { MemberProps, PlayerSheetProps } from './sheetProps';

interface FocusProps {
  focusedField: 'shirtName' | 'kitNumber';
}

const SHIRT_SIZE = 54;

/** Edits a member's shirtName and kitNumber. */
export function ShirtSheet({ member, ...props }: PlayerSheetProps & FocusProps): ReactElement {
  const { getName } = useFormatters();
  return (
    <BottomSheet
      title={member ? getName(member.player) : ''}
      keepsTitleCase
      isVisible={member !== undefined}
      onClose={props.controller.closeSheet}
    >
      {member && <ShirtForm {...props} member={member} />}
    </BottomSheet>
  );
}

function ShirtForm({
  squad,
  member,
  controller,
  focusedField,
}: MemberProps & FocusProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName } = useFormatters();
  const editSquad = useEditSquad(squad.id);
  const [nameText, setNameText] = useState(member.shirtName ?? '');
  const [numberText, setNumberText] = useState(String(member.kitNumber ?? ''));
  const isNameValid = validateShortName(nameText) === null;
  const isNumberValid = validateKitNumber(numberText) === null;
  const isValid = isNameValid && isNumberValid;
  const kitNumber = parseKitNumber(numberText);
  const swap = findKitNumberSwap(squad, member, kitNumber);

  function saveShirt(): void {
    const playerId = member.player.id;
    editSquad((latestSquad) =>
      setMemberKitNumber(setMemberShirtName(latestSquad, playerId, nameText), playerId, kitNumber),
    );
    controller.closeSheet();
  }

  // A swap changes another member, so the keyboard's submit key does not confirm it.
  const handleSubmit = isValid && !swap ? saveShirt : undefined;

  return (
    <>
      <View style={styles.row}>
        <MemberShirt squad={squad} member={{ ...member, kitNumber }} size={SHIRT_SIZE} />
        <TextField
          label={t('editor.member.kitNumber')}
          value={numberText}
          error={isNumberValid ? undefined : t('editor.member.kitNumberInvalid')}
          autoFocus={focusedField === 'kitNumber'}
          selectTextOnFocus
          inputMode="numeric"
          onChangeText={setNumberText}
          onSubmitEditing={handleSubmit}
          style={styles.field}
        />
      </View>
      {swap && (
        <Banner
          tone="notice"
          icon="replace"
          title={t('editor.shirt.numberTaken', {
            name: getShortName(swap.holder.player),
            number: kitNumber,
          })}
          message={
            swap.newKitNumber === null
              ? t('editor.shirt.swapWithoutNumber', { name: getShortName(swap.holder.player) })
              : t('editor.shirt.swapResult', {
                  name: getShortName(swap.holder.player),
                  number: swap.newKitNumber,
                })
          }
        />
      )}
      <TextField
        label={t('editor.shirt.name')}
        value={nameText}
        placeholder={getShortName(member.player)}
        error={
          isNameValid ? undefined : t('editor.shirt.nameTooLong', { max: SHORT_NAME_MAX_LENGTH })
        }
        autoFocus={focusedField === 'shirtName'}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setNameText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={swap ? t('editor.shirt.swap') : t('common.save')}
        isDisabled={!isValid}
        onPress={saveShirt}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  field: { flex: 1 },
});
