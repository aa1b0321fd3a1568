import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { NationField } from '../../components/NationField';
import { shallow } from 'zustand/shallow';

import {
  Button,
  FormScrollView,
  Screen,
  SectionHeader,
  SPACING,
  TextField,
  useErrorToast,
  useTheme,
} from '../../design-system';
import { isStorageFullError } from '../../services/fileStorage';
import { useAppStores } from '../../store/StoreProvider';
import { DiscardGuard } from '../../features/Routing/DiscardGuard';
import { useGoBack, type ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import { useSquad } from '../../store/useSquad';
import {
  convertDraftToBadge,
  createDraft,
  hasInitialsError,
  hasKitNumberError,
  type BadgeDraft,
} from './badgeDraft';
import { BadgePreview } from './BadgePreview';
import { PhotoField } from './PhotoField';
import { StyleControls } from './StyleControls';

const MIN_FIELD_WIDTH = 120;

export function BadgeEditorScreen({ route }: ScreenProps<'BadgeEditor'>): ReactElement {
  const { squadId } = route.params;
  const { t } = useTranslation();
  const { badgeActions } = useAppStores();
  const goBack = useGoBack();
  const { showError, hideError } = useErrorToast();
  const savedDraft = createDraft(useSquad(squadId).badge);
  const [draft, setDraft] = useState(savedDraft);
  const initialsInputRef = useRef<TextInput>(null);
  const kitNumberInputRef = useRef<TextInput>(null);
  const badge = convertDraftToBadge(draft);
  const storedPhotoUri = useBadgePhotoUri(badge);
  const photoUri = draft.pickedPhotoUri ?? storedPhotoUri;
  const hasChanges = !shallow(draft, savedDraft);
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useTheme().textScale };
  const saveMutation = useMutation({
    mutationFn: () => badgeActions.saveBadge(squadId, badge, draft.pickedPhotoUri),
    onMutate: hideError,
    onError: (error) =>
      showError(isStorageFullError(error) ? t('badge.storageFull') : t('badge.saveFailed')),
  });

  // An effect, because DiscardGuard must have rendered without changes before the screen closes.
  useEffect(() => {
    if (saveMutation.isSuccess) {
      goBack();
    }
  }, [saveMutation.isSuccess, goBack]);

  // The temporary file is obsolete once the photo is replaced or removed, or the screen is left.
  useEffect(() => {
    const uri = draft.pickedPhotoUri;
    return uri === null ? undefined : () => void badgeActions.deletePickedPhoto(uri);
  }, [draft.pickedPhotoUri, badgeActions]);

  function updateDraft(changes: Partial<BadgeDraft>): void {
    setDraft((latestDraft) => ({ ...latestDraft, ...changes }));
  }

  function submitDraft(): void {
    if (hasInitialsError(draft)) {
      initialsInputRef.current?.focus();
    } else if (hasKitNumberError(draft)) {
      kitNumberInputRef.current?.focus();
    } else if (hasChanges) {
      saveMutation.mutate();
    } else {
      // A save would set isUserEdited, which stops auto-fill from applying a club's colors.
      goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('badge.title')} exit="close" />}
      footer={
        <Button
          label={t('badge.save')}
          isBusy={saveMutation.isPending || saveMutation.isSuccess}
          onPress={submitDraft}
        />
      }
    >
      <BadgePreview badge={badge} photoUri={photoUri} />
      <FormScrollView>
        <StyleControls
          badge={badge}
          savedKit={savedDraft}
          photoUri={photoUri}
          onChange={updateDraft}
        />
        <SectionHeader title={t('badge.details')} />
        <View style={styles.row}>
          <TextField
            ref={initialsInputRef}
            label={t('badge.initials')}
            value={draft.initialsText}
            error={hasInitialsError(draft) ? t('badge.initialsError') : undefined}
            autoCapitalize="characters"
            returnKeyType="done"
            onChangeText={(initialsText) => updateDraft({ initialsText })}
            style={fieldStyle}
          />
          <TextField
            ref={kitNumberInputRef}
            label={t('badge.number')}
            value={draft.kitNumberText}
            error={hasKitNumberError(draft) ? t('badge.numberError') : undefined}
            inputMode="numeric"
            returnKeyType="done"
            onChangeText={(kitNumberText) => updateDraft({ kitNumberText })}
            style={fieldStyle}
          />
        </View>
        <NationField
          label={t('badge.flag')}
          value={draft.flagCode}
          onChange={(flagCode) => updateDraft({ flagCode })}
          removal={{ label: t('badge.removeFlag'), onPress: () => updateDraft({ flagCode: null }) }}
        />
        <PhotoField
          photoUri={photoUri}
          onPick={(pickedPhotoUri) => updateDraft({ pickedPhotoUri })}
          onRemove={() => updateDraft({ pickedPhotoUri: null, photoFileName: null })}
        />
      </FormScrollView>
      <DiscardGuard hasChanges={hasChanges && !saveMutation.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
