import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getImageFormats } from '../../data/imageFormats';
import { IMAGE_THEMES, SQUAD_THEME_ID } from '../../data/imageThemes';
import {
  Button,
  ColorPicker,
  ScrollRow,
  SegmentedControl,
  SelectableChip,
  SPACING,
  useIsKeyboardVisible,
  type Swatch,
} from '../../design-system';
import { getThemeSource } from '../../graphics/image/imageTheme';
import type { Kit } from '../../types/badge';
import type { ImageKind } from '../../types/image';
import type { ImagePrefsControls } from './useImagePrefs';

const SHARED_TOGGLES = [
  'showAges',
  'showPositions',
  'showFlags',
  'showTitle',
  'showSubtitle',
] as const;
const THEME_IDS = [SQUAD_THEME_ID, ...IMAGE_THEMES.map(({ id }) => id)];
const KINDS_WITH_PITCH: readonly ImageKind[] = ['squad', 'depthChart'];

interface ImageControlsProps extends ImagePrefsControls {
  kind: ImageKind;
  kit: Kit;
  /** Ignores a change of format, which would replace the view that is being captured. */
  isExporting: boolean;
  onOpenPitchStyles: () => void;
}

/** One line each for the format, the theme and the toggles, so that all of them fit on screen. */
export function ImageControls({
  prefs,
  savePrefs,
  updatePrefsDraft,
  kind,
  kit,
  isExporting,
  onOpenPitchStyles,
}: ImageControlsProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const toggles = [kind === 'transfers' ? 'showFees' : 'showSubs', ...SHARED_TOGGLES] as const;
  const squadColors = getThemeSource(SQUAD_THEME_ID, kit);
  const swatches: Swatch[] = [
    {
      color: squadColors.primary,
      accentColor: squadColors.secondary,
      label: t('composer.squadColors'),
    },
    ...IMAGE_THEMES.map(({ id, primary, secondary }) => ({
      color: primary,
      accentColor: secondary,
      label: t(`images.color.${id}`),
    })),
  ];
  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.formatRow}>
          <View style={styles.formatRowItem}>
            <SegmentedControl
              label={t('composer.formatLabel')}
              options={getImageFormats(kind).map((value) => ({
                value,
                label: t(`composer.format.${value}`),
              }))}
              value={prefs.format}
              onChange={(format) => {
                if (!isExporting) {
                  savePrefs({ format });
                }
              }}
            />
          </View>
          {KINDS_WITH_PITCH.includes(kind) && (
            <Button
              label={t('editor.toolbar.pitchStyle')}
              variant="secondary"
              icon="pitchStyle"
              onPress={onOpenPitchStyles}
              style={styles.formatRowItem}
            />
          )}
        </View>
      )}
      <ColorPicker
        isCompact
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
      {!isKeyboardVisible && (
        <View role="group" aria-label={t('composer.toggles')}>
          <ScrollRow gap={SPACING.tight}>
            {toggles.map((toggle) => (
              <SelectableChip
                key={toggle}
                label={t(`composer.toggle.${toggle}`)}
                isSelected={prefs[toggle]}
                onPress={() => savePrefs({ [toggle]: !prefs[toggle] })}
              />
            ))}
          </ScrollRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  formatRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  formatRowItem: { flexGrow: 1, maxWidth: '100%' },
});
