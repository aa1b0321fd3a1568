import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, SPACING, useTheme } from '../../design-system';
import { useAppNavigation } from '../Routing/useAppNavigation';

/** Below this width, the main button moves to a line of its own. */
const MIN_MAIN_BUTTON_WIDTH = 170;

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
  const { textScale } = useTheme();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.row, style]}>
      <Button
        variant="secondary"
        label={t('paste.title')}
        onPress={() => navigation.navigate('Paste', { squadId })}
        style={styles.pasteButton}
      />
      <View style={[styles.mainButton, { flexBasis: MIN_MAIN_BUTTON_WIDTH * textScale }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  pasteButton: { flexGrow: 1, flexShrink: 1 },
  mainButton: { flexGrow: 100, flexShrink: 1 },
});
