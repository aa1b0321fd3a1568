import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, SPACING } from '../../design-system';
import { useAppNavigation } from '../Routing/useAppNavigation';

interface PasteButtonRowProps {
  squadId: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts the Paste button beside a screen's main button, which is the child. */
export function PasteButtonRow({
  squadId,
  style,
  children,
}: PropsWithChildren<PasteButtonRowProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.row, style]}>
      <Button
        variant="secondary"
        label={t('paste.title')}
        onPress={() => navigation.navigate('Paste', { squadId })}
        style={styles.pasteButton}
      />
      <View style={styles.mainButton}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  pasteButton: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 3, maxWidth: '100%' },
});
