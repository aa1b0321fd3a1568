import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet } from 'react-native';

import { RADII } from '../../design-system';
import { useServices } from '../../store/StoreProvider';
import { RemovableField } from '../../components/RemovableField';

interface PhotoFieldProps {
  photoUri: string | null;
  onPick: (pickedPhotoUri: string) => void;
  onRemove: () => void;
}

export function PhotoField({ photoUri, onPick, onRemove }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const pickMutation = useMutation({
    mutationFn: () => photoLibrary.pickPhoto(),
    onSuccess(pickedPhotoUri) {
      if (pickedPhotoUri !== null) {
        onPick(pickedPhotoUri);
      }
    },
  });

  function openPhotoPicker(): void {
    if (!pickMutation.isPending) {
      Keyboard.dismiss();
      pickMutation.mutate();
    }
  }

  return (
    <RemovableField
      label={t('badge.photo')}
      value={photoUri === null ? t('badge.addPhoto') : t('badge.changePhoto')}
      leading={photoUri !== null && <Image source={{ uri: photoUri }} style={styles.thumbnail} />}
      icon="photo"
      error={pickMutation.isError ? t('badge.photoFailed') : undefined}
      removal={photoUri === null ? undefined : { label: t('badge.removePhoto'), onPress: onRemove }}
      onPress={openPhotoPicker}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 27, height: 22, borderRadius: RADII.sm },
});
