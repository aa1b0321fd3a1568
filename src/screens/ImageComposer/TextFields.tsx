import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TextButton, TextField, useTheme } from '../../design-system';
import { truncateCodePoints } from '../../engine/formatting/text';
import { IMAGE_TEXT_MAX_LENGTHS } from '../../engine/squad/imagePrefs';
import type { ImageTexts } from '../../types/image';
import type { ImagePrefsControls } from './useImagePrefs';

const TEXT_FIELDS = [
  { name: 'title', toggle: 'showTitle' },
  { name: 'subtitle', toggle: 'showSubtitle' },
] as const;
const MIN_FIELD_WIDTH = 135;

interface TextFieldsProps extends ImagePrefsControls {
  /** The edited texts, or their defaults. */
  texts: ImageTexts;
}

export function TextFields({
  prefs,
  savePrefs,
  updatePrefsDraft,
  texts,
}: TextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  return (
    <>
      <View style={styles.fields}>
        {TEXT_FIELDS.map(({ name, toggle }) => (
          <TextField
            key={name}
            label={t(`composer.${name}`)}
            value={texts[name]}
            onChangeText={(text) =>
              updatePrefsDraft({
                [name]: truncateCodePoints(text, IMAGE_TEXT_MAX_LENGTHS[name]),
                [toggle]: true,
              })
            }
            returnKeyType="done"
            style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * textScale }]}
          />
        ))}
      </View>
      {(prefs.title !== null || prefs.subtitle !== null) && (
        <View style={styles.resetRow}>
          <TextButton
            label={t('composer.resetText')}
            onPress={() => savePrefs({ title: null, subtitle: null })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexShrink: 1 },
  resetRow: { alignItems: 'flex-start' },
});
