import { useRef } from 'react';

import { useOverlayStore, useShowToast } from './overlayStore';
import type { ToastMessage } from './useToastLifetime';

interface ErrorToast {
  showError: (title: string) => void;
  /** Call it when the action is retried, since a success would make the title untrue. */
  hideError: () => void;
}

/** Reports the failure of one action. */
export function useErrorToast(): ErrorToast {
  const showToast = useShowToast();
  const hideToast = useOverlayStore((state) => state.hideToast);
  const toastRef = useRef<ToastMessage>(null);
  return {
    showError(title) {
      toastRef.current = { tone: 'error', title };
      showToast(toastRef.current);
    },
    hideError() {
      if (toastRef.current) {
        hideToast(toastRef.current);
      }
    },
  };
}
