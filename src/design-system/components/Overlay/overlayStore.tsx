import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useToastLifetime, type ToastMessage } from './useToastLifetime';

/** Longer than the platforms' double-tap intervals: 300 ms on Android and 350 ms on iOS. */
export const TAP_BLOCK_DURATION_MS = 400;

interface OverlayState {
  toast: ToastMessage | null;
  /** iOS presents one modal at a time, so only the first in this queue is presented. */
  modalIds: readonly string[];
  isTapBlocked: boolean;
  /** Sets isTapBlocked until TAP_BLOCK_DURATION_MS after the latest call. */
  blockTaps: () => void;
  showToast: (toast: ToastMessage) => void;
  /** Has no effect once another toast has replaced toast. */
  hideToast: (toast: ToastMessage) => void;
  enqueueModal: (modalId: string) => void;
  dequeueModal: (modalId: string) => void;
}

function createOverlayStore(): StoreApi<OverlayState> {
  let unblockTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<OverlayState>((set) => ({
    toast: null,
    modalIds: [],
    isTapBlocked: false,
    blockTaps() {
      clearTimeout(unblockTimer);
      unblockTimer = setTimeout(() => set({ isTapBlocked: false }), TAP_BLOCK_DURATION_MS);
      set({ isTapBlocked: true });
    },
    showToast: (toast) => set({ toast }),
    hideToast: (toast) => set((state) => (state.toast === toast ? { toast: null } : state)),
    enqueueModal: (modalId) => set(({ modalIds }) => ({ modalIds: [...modalIds, modalId] })),
    dequeueModal: (modalId) =>
      set(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) })),
  }));
}

const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);
const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createOverlayStore);
  const windowInsets = useSafeAreaInsets();
  const toast = useStore(store, (state) => state.toast);
  // Not in ToastHost, where the timer would restart each time the toast moves to another layer.
  useToastLifetime(toast, store.getState().hideToast);
  return (
    <OverlayContext value={store}>
      <WindowInsetsContext value={windowInsets}>{children}</WindowInsetsContext>
    </OverlayContext>
  );
}

/** A modal covers the whole window, even when a banner has set the screens' top inset to 0. */
export function useWindowInsets(): EdgeInsets {
  return useContext(WindowInsetsContext);
}

export function useOverlayStore<Slice>(selector: (state: OverlayState) => Slice): Slice {
  const store = useContext(OverlayContext);
  if (!store) {
    throw new Error('useOverlayStore must be called inside OverlayProvider');
  }
  return useStore(store, selector);
}

export function useBlockTaps(): () => void {
  return useOverlayStore((state) => state.blockTaps);
}

export function useShowToast(): (toast: ToastMessage) => void {
  return useOverlayStore((state) => state.showToast);
}
