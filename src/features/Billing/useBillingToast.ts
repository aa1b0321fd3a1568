import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../design-system';
import { useAppStores } from '../../store/StoreProvider';
import type { RootStackParamList } from '../../types/navigation';
import { hasNotice, NOTICE_STYLES } from './BillingNotice';

const ROUTES_WITH_NOTICE: readonly unknown[] = ['Paywall', 'Settings'];

/** Shows an outcome that arrives while the current screen has no BillingNotice. */
export function useBillingToast(navigationRef: NavigationContainerRef<RootStackParamList>): void {
  const { t } = useTranslation();
  const { proStore } = useAppStores();
  const showToast = useShowToast();

  useEffect(
    () =>
      proStore.subscribe(({ outcome }, previousState) => {
        if (
          outcome !== previousState.outcome &&
          hasNotice(outcome) &&
          !ROUTES_WITH_NOTICE.includes(navigationRef.getCurrentRoute()?.name)
        ) {
          showToast({
            tone: NOTICE_STYLES[outcome].tone,
            title: t(`pro.notice.${outcome}.title`),
            validity: {
              subscribe: proStore.subscribe,
              isValid: () => proStore.getState().outcome === outcome,
            },
          });
        }
      }),
    [navigationRef, proStore, showToast, t],
  );
}
