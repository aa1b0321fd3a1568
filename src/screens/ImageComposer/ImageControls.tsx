import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IMAGE_THEMES, SQUAD_THEME_ID } from '../../data/imageThemes';
import {
  ColorPicker,
  SelectableChip,
  SPACING,
  TextButton,
  TextField,
  useTheme,
  type Swatch,
} from '../../design-system';
import { truncateCodePoints } from '../../engine/formatting/text';
import { IMAGE_TEXT_MAX_LENGTHS } from '../../engine/squad/imagePrefs';
import { getThemeSource } from '../../graphics/image/imageTheme';
import type { Kit } from '../../types/badge';
import type { ImagePrefsControls } from './useImagePrefs';

const TEXT_FIELDS = [
  { name: 'title', toggle: 'showTitle' },
  { name: 'subtitle', toggle: 'showSubtitle' },
] as const;
const TOGGLES = [
  'showTitle',
  'showSubtitle',
  'showAges',
  'showPositions',
  'showFlags',
  'showSubs',
] as const;
const THEME_IDS = [SQUAD_THEME_ID, ...IMAGE_THEMES.map(({ id }) => id)];
const MIN_FIELD_WIDTH = 135;

interface ImageControlsProps extends ImagePrefsControls {
  /** The edited texts, or their defaults. */
  texts: { title: string; subtitle: string };
  kit: Kit;
}

export function ImageControls({
  prefs,
  savePrefs,
  updatePrefsDraft,
  texts,
  kit,
}: ImageControlsProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const swatches: Swatch[] = [
    { color: kit.primary, accentColor: kit.secondary, label: t('composer.squadColors') },
    ...IMAGE_THEMES.map(({ id, primary, secondary }) => ({
      color: primary,
      accentColor: secondary,
      label: t(`images.color.${id}`),
    })),
  ];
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
      <View role="group" aria-label={t('composer.toggles')} style={styles.toggles}>
        {TOGGLES.map((toggle) => (
          <SelectableChip
            key={toggle}
            label={t(`composer.toggle.${toggle}`)}
            isSelected={prefs[toggle]}
            onPress={() => savePrefs({ [toggle]: !prefs[toggle] })}
          />
        ))}
      </View>
      <ColorPicker
        label={t('composer.theme')}
        swatches={swatches}
        value={getThemeSource(prefs.themeId, kit).primary}
        selectedIndex={THEME_IDS.indexOf(prefs.themeId)}
        onChange={(color, swatchIndex) =>
          swatchIndex === undefined
            ? updatePrefsDraft({ themeId: color })
            : savePrefs({ themeId: THEME_IDS[swatchIndex] ?? SQUAD_THEME_ID })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexShrink: 1 },
  resetRow: { alignItems: 'flex-start', marginVertical: -SPACING.sm },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
});
