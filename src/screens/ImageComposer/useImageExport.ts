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
type ExportProblem = 'denied' | 'storageFull' | 'failed';

export interface ImageExport {
  exportImage: (destination: ExportDestination) => void;
  retryExport: () => void;
  pendingDestination: ExportDestination | null;
  problem: ExportProblem | null;
  dismissProblem: () => void;
}

function classifyError(error: Error): ExportProblem {
  return isStorageFullError(error) ? 'storageFull' : 'failed';
}

export function useImageExport(previewRef: RefObject<ImagePreviewHandle | null>): ImageExport {
  const { t } = useTranslation();
  const { services, exportCounter } = useAppStores();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const showErrorIfUnfocused = useUnfocusedErrorToast();

  async function runExport(destination: ExportDestination): Promise<'done' | 'denied' | 'left'> {
    const target = await previewRef.current?.waitForCaptureTarget();
    if (!target) {
      return 'left';
    }
    const uri = await services.viewCapture.capturePng(target.view, target.widthPx, target.heightPx);
    if (destination === 'photos') {
      return (await services.photoLibrary.saveImage(uri)) === 'saved' ? 'done' : 'denied';
    }
    if (!navigation.isFocused()) {
      return 'left';
    }
    await services.shareSheet.shareImage(uri);
    return 'done';
  }

  function reportProblem(problem: ExportProblem): void {
    showErrorIfUnfocused(t(`composer.problem.${problem}.title`));
  }

  const mutation = useMutation({
    mutationFn: runExport,
    onSuccess(outcome, destination) {
      if (outcome === 'denied') {
        reportProblem(outcome);
      } else if (outcome === 'done') {
        if (destination === 'photos') {
          showToast({ tone: 'success', title: t('composer.saved') });
        }
        void exportCounter.recordExport();
      }
    },
    onError: (error) => reportProblem(classifyError(error)),
  });

  function exportImage(destination: ExportDestination): void {
    Keyboard.dismiss();
    mutation.mutate(destination);
  }

  const deniedProblem = mutation.data === 'denied' ? 'denied' : null;
  const problem = mutation.error ? classifyError(mutation.error) : deniedProblem;
  const dismissProblem = mutation.reset;

  // Outside the app the user can grant access or free space, which makes the problem obsolete.
  useEffect(() => {
    if (problem === null) {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        dismissProblem();
      }
    });
    return () => subscription.remove();
  }, [problem, dismissProblem]);

  return {
    exportImage,
    retryExport: () => exportImage(mutation.variables ?? 'photos'),
    pendingDestination: mutation.isPending ? mutation.variables : null,
    problem,
    dismissProblem,
  };
}
