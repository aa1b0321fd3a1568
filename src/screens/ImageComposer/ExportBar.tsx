import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  SPACING,
  useContentColumn,
  useErrorToast,
  useTheme,
} from '../../design-system';
import { useServices } from '../../store/StoreProvider';
import type { ImageExport } from './useImageExport';

/** Below this window width at normal text size, an icon would wrap the label beside it. */
const MIN_WIDTH_FOR_ICONS = 360;

export function ExportBar({
  exportImage,
  retryExport,
  pendingDestination,
  failure,
  dismissFailure,
}: ImageExport): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { width } = useContentColumn();
  const { openAppSettings } = useServices();
  const { showError, hideError } = useErrorToast();
  const settingsMutation = useMutation({
    mutationFn: () => openAppSettings(),
    onMutate: hideError,
    onError: () => showError(t('composer.settingsFailed')),
  });
  const hasIcons = width / textScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <>
      {failure !== null && (
        <Banner
          tone="error"
          title={t(`composer.problem.${failure}.title`)}
          message={t(`composer.problem.${failure}.message`)}
          secondaryAction={{ label: t('common.dismiss'), onPress: dismissFailure }}
          action={
            failure === 'denied'
              ? { label: t('composer.openSettings'), onPress: () => settingsMutation.mutate() }
              : { label: t('common.retry'), onPress: retryExport }
          }
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('composer.saveToPhotos')}
          variant="secondary"
          icon={hasIcons ? 'save' : undefined}
          isBusy={pendingDestination === 'photos'}
          isDisabled={pendingDestination === 'share'}
          onPress={() => exportImage('photos')}
          style={styles.saveButton}
        />
        <Button
          label={t('common.share')}
          icon={hasIcons ? 'share' : undefined}
          isBusy={pendingDestination === 'share'}
          isDisabled={pendingDestination === 'photos'}
          onPress={() => exportImage('share')}
          style={styles.shareButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flex: 1 },
  shareButton: { minWidth: '37%', maxWidth: '55%' },
});
