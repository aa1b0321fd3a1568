import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, SPACING } from '../../design-system';
import { useAppStores, useSquadsStore } from '../../store/StoreProvider';

/** Keeps the screens above the keyboard, and below a banner while an edit exists only in memory. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { playerActions } = useAppStores();
  const hasFailedSave = useSquadsStore((state) => state.unsavedSquadIds.length > 0);
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (hasFailedSave ? { ...insets, top: 0 } : insets),
    [hasFailedSave, insets],
  );
  const title = t('app.saveFailed.title');

  useEffect(() => {
    if (hasFailedSave) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [hasFailedSave, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      {hasFailedSave && (
        <View style={{ paddingHorizontal: SPACING.sm, paddingTop: insets.top + SPACING.xs }}>
          <Banner
            tone="error"
            title={title}
            message={t('app.saveFailed.message')}
            action={{
              label: t('common.retry'),
              onPress: () => void playerActions.retryFailedSaves(),
            }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
