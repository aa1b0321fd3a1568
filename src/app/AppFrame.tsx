import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, ScreenKeyboardAvoidingView, SPACING, useContentColumn } from '../design-system';
import { useAppStores, useSquadsStore } from '../store/StoreProvider';

/**
 * Keeps the screens in the content column, above the keyboard, and below a banner while a squad is
 * unsaved or stale.
 */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { playerActions } = useAppStores();
  const hasFailedSave = useSquadsStore((state) => state.unsavedSquadIds.length > 0);
  const hasFailure = useSquadsStore((state) => state.hasStalePlayers) || hasFailedSave;
  const failureKey = hasFailedSave ? 'saveFailed' : 'loadFailed';
  const insets = useSafeAreaInsets();
  const { margin } = useContentColumn();
  const screenInsets = useMemo(
    () => (hasFailure ? { ...insets, top: 0 } : insets),
    [hasFailure, insets],
  );
  const title = t(`app.${failureKey}.title`);

  useEffect(() => {
    if (hasFailure) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [hasFailure, title]);

  return (
    <ScreenKeyboardAvoidingView style={[styles.fill, { marginHorizontal: margin }]}>
      {hasFailure && (
        <View style={{ paddingHorizontal: SPACING.lg, paddingTop: insets.top + SPACING.sm }}>
          <Banner
            tone="error"
            title={title}
            message={t(`app.${failureKey}.message`)}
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
    </ScreenKeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
