import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '../../components/Wordmark';
import { IconButton, OUTLINE_WIDTH, SPACING, useTheme } from '../../design-system';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';

export function SquadsHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, { borderColor: colors.outline }]}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <IconButton
        icon="paste"
        label={t('paste.open')}
        onPress={() => navigation.navigate('Paste', {})}
      />
      <IconButton
        icon="settings"
        label={t('squads.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderBottomWidth: OUTLINE_WIDTH,
  },
  wordmark: { flex: 1, alignItems: 'flex-start' },
});
