import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, SPACING } from '../../design-system';

interface SelectionButtonsProps {
  isDisabled: boolean;
  onRemovePress: () => void;
  onStatusPress: () => void;
}

export function SelectionButtons({
  isDisabled,
  onRemovePress,
  onStatusPress,
}: SelectionButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        label={t('editor.member.remove')}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={onRemovePress}
        style={styles.button}
      />
      <Button
        label={t('editor.member.setStatus')}
        isDisabled={isDisabled}
        onPress={onStatusPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
