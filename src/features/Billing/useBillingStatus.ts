import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { selectBillingOutcome, type BillingOutcome } from '../../store/proStore';
import { useProStore } from '../../store/StoreProvider';

interface BillingStatus {
  isBusy: boolean;
  outcome: BillingOutcome | null;
}

/** For a screen that shows the outcome. Leaving that screen clears the outcome. */
export function useBillingStatus(): BillingStatus {
  const isFocused = useIsFocused();
  const isBusy = useProStore((state) => state.isBusy);
  const outcome = useProStore(selectBillingOutcome);
  const clearOutcome = useProStore((state) => state.clearOutcome);

  useFocusEffect(
    useCallback(() => {
      return () => clearOutcome();
    }, [clearOutcome]),
  );

  return { isBusy, outcome: isFocused ? outcome : null };
}
