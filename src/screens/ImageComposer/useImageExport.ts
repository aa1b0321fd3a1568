import { useMutation } from '@tanstack/react-query';
import { useEffect, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { useShowToast } from '../../design-system';
import { isStorageFullError } from '../../services/fileStorage';
import { useAppStores } from '../../store/StoreProvider';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useUnfocusedErrorToast } from '../../features/Routing/useUnfocusedErrorToast';
import type { ImagePreviewHandle } from './ImagePreview';

type ExportDestination = 'photos' | 'share';
type ExportFailure = 'denied' | 'storageFull' | 'failed';

export interface ImageExport {
  exportImage: (destination: ExportDestination) => void;
  retryExport: () => void;
  pendingDestination: ExportDestination | null;
  failure: ExportFailure | null;
  dismissFailure: () => void;
}

function classifyError(error: Error): ExportFailure {
  return isStorageFullError(error) ? 'storageFull' : 'failed';
}

export function useImageExport(previewRef: RefObject<ImagePreviewHandle | null>): ImageExport {
  const { t } = useTranslation();
  const { services, exportCounter } = useAppStores();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const showErrorIfUnfocused = useUnfocusedErrorToast();

  async function runExport(
    destination: ExportDestination,
  ): Promise<'completed' | 'denied' | 'cancelled'> {
    const target = await previewRef.current?.waitForCaptureTarget();
    if (!target) {
      return 'cancelled';
    }
    const uri = await services.viewCapture.capturePng(target.view, target.widthPx, target.heightPx);
    if (destination === 'photos') {
      return (await services.photoLibrary.saveImage(uri)) === 'saved' ? 'completed' : 'denied';
    }
    if (!navigation.isFocused()) {
      return 'cancelled';
    }
    await services.shareSheet.shareImage(uri);
    return 'completed';
  }

  function reportFailure(failure: ExportFailure): void {
    showErrorIfUnfocused(t(`composer.problem.${failure}.title`));
  }

  const mutation = useMutation({
    mutationFn: runExport,
    onSuccess(outcome, destination) {
      if (outcome === 'denied') {
        reportFailure(outcome);
      } else if (outcome === 'completed') {
        if (destination === 'photos') {
          showToast({ tone: 'success', title: t('composer.saved') });
        }
        void exportCounter.recordExport();
      }
    },
    onError: (error) => reportFailure(classifyError(error)),
  });

  function exportImage(destination: ExportDestination): void {
    Keyboard.dismiss();
    mutation.mutate(destination);
  }

  const permissionFailure = mutation.data === 'denied' ? 'denied' : null;
  const failure = mutation.error ? classifyError(mutation.error) : permissionFailure;
  const dismissFailure = mutation.reset;

  // In the background the user can grant access or free storage, which makes failure stale.
  useEffect(() => {
    if (failure === null) {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        dismissFailure();
      }
    });
    return () => subscription.remove();
  }, [failure, dismissFailure]);

  return {
    exportImage,
    retryExport: () => exportImage(mutation.variables ?? 'photos'),
    pendingDestination: mutation.isPending ? mutation.variables : null,
    failure,
    dismissFailure,
  };
}
