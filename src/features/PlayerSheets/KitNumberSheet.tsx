import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, SPACING, TextField } from '../../design-system';
import { parseKitNumber, validateKitNumber } from '../../engine/player/kitNumber';
import { setMemberKitNumber } from '../../engine/squad/memberEdits';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import { MemberShirt } from './MemberShirt';
import type { MemberProps, PlayerSheetProps } from './sheetProps';

const SHIRT_SIZE = 60;

export function KitNumberSheet({ squad, member, controller }: PlayerSheetProps): ReactElement {
  const { getName } = useFormatters();
  return (
    <BottomSheet
      title={member ? getName(member.player) : ''}
      keepsTitleCase
      isVisible={member !== undefined}
      onClose={controller.closeSheet}
    >
      {member && <KitNumberForm squad={squad} member={member} controller={controller} />}
    </BottomSheet>
  );
}

function KitNumberForm({ squad, member, controller }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const editSquad = useEditSquad(squad.id);
  const [text, setText] = useState(String(member.kitNumber ?? ''));
  const isValid = validateKitNumber(text) === null;
  const kitNumber = parseKitNumber(text);

  function saveKitNumber(): void {
    if (isValid) {
      editSquad((latest) => setMemberKitNumber(latest, member.player.id, kitNumber));
      controller.closeSheet();
    }
  }

  return (
    <>
      <View style={styles.row}>
        <MemberShirt squad={squad} member={{ ...member, kitNumber }} size={SHIRT_SIZE} />
        <TextField
          label={t('editor.member.kitNumber')}
          value={text}
          error={isValid ? undefined : t('editor.member.kitNumberInvalid')}
          autoFocus
          selectTextOnFocus
          inputMode="numeric"
          onChangeText={setText}
          onSubmitEditing={saveKitNumber}
          style={styles.field}
        />
      </View>
      <Button label={t('common.save')} isDisabled={!isValid} onPress={saveKitNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  field: { flex: 1 },
});
