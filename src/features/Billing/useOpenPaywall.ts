import { useCallback, useEffect, useRef } from 'react';

import { selectIsPro } from '../../store/proStore';
import { useAppStores } from '../../store/StoreProvider';
import type { PaywallReason } from '../../types/navigation';
import { useAppNavigation } from '../Routing/useAppNavigation';

/** onUnlocked runs when the user returns from the Paywall to this screen with Pro. */
export function useOpenPaywall(): (reason: PaywallReason, onUnlocked?: () => void) => void {
  const navigation = useAppNavigation();
  const { proStore } = useAppStores();
  const onUnlockedRef = useRef<(() => void) | undefined>(undefined);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const onUnlocked = onUnlockedRef.current;
        onUnlockedRef.current = undefined;
        if (selectIsPro(proStore.getState())) {
          onUnlocked?.();
        }
      }),
    [navigation, proStore],
  );

  return useCallback(
    (reason, onUnlocked) => {
      onUnlockedRef.current = onUnlocked;
      navigation.navigate('Paywall', { reason });
    },
    [navigation],
  );
}
