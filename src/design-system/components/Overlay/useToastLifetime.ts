import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { BannerTone, LabelledAction } from '../Banner';

export const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 7000;

export interface ToastMessage {
  tone: BannerTone;
  title: string;
  action?: LabelledAction;
  /** For a title that can become stale. isValid is called each time subscribe reports a change. */
  validity?: { subscribe: (listener: () => void) => () => void; isValid: () => boolean };
}

/** Announces toast, and calls hideToast once its duration has passed or it has become invalid. */
export function useToastLifetime(
  toast: ToastMessage | null,
  hideToast: (toast: ToastMessage) => void,
): void {
  useEffect(() => {
    if (!toast) {
      return;
    }
    const { tone, title, action, validity } = toast;
    if (validity && !validity.isValid()) {
      hideToast(toast);
      return;
    }
    AccessibilityInfo.announceForAccessibility(title);
    const isLong = tone === 'error' || action !== undefined;
    const durationMs = isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => hideToast(toast), durationMs);
    const unsubscribe = validity?.subscribe(() => {
      if (!validity.isValid()) {
        hideToast(toast);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [toast, hideToast]);
}
