import type { TFunction } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isSmallSided } from '../../data/formations';
import {
  Button,
  EmptyState,
  Screen,
  SegmentedControl,
  SPACING,
  useIsKeyboardVisible,
  useTheme,
} from '../../design-system';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { IMAGE_KINDS, type ImageKind } from '../../types/image';
import type { Squad } from '../../types/squad';
import { ForeignRuleSheet } from '../../features/ForeignRuleSheet';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useSquad } from '../../store/useSquad';
import { ComposedImage } from './ComposedImage';
import { ExportBar } from './ExportBar';
import { ImageControls } from './ImageControls';
import { ImagePreview, type ImagePreviewHandle } from './ImagePreview';
import { useImageExport } from './useImageExport';
import { useImagePrefs } from './useImagePrefs';

function getDefaultTexts(
  kind: ImageKind,
  squad: Squad,
  baseSquad: Squad,
  t: TFunction,
): { title: string; subtitle: string } {
  switch (kind) {
    case 'squad':
      return {
        title: squad.name,
        subtitle: isSmallSided(squad)
          ? t('images.squad.smallSidedSubtitle', { size: squad.slots.length })
          : t('images.squad.subtitle'),
      };
    case 'foreign':
      return { title: t('images.foreign.title'), subtitle: squad.name };
    case 'comparison':
      return {
        title: t('images.comparison.title'),
        subtitle: t('images.comparison.subtitle', { before: baseSquad.name, after: squad.name }),
      };
  }
}

export function ImageComposerScreen({ route }: ScreenProps<'ImageComposer'>): ReactElement {
  const { squadId, baseSquadId } = route.params;
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const squad = useSquad(squadId);
  const baseSquad = useSquad(baseSquadId ?? squadId);
  const [kind, setKind] = useState(route.params.kind);
  const [isRuleSheetVisible, setIsRuleSheetVisible] = useState(false);
  const previewRef = useRef<ImagePreviewHandle>(null);
  const imageExport = useImageExport(previewRef);
  const prefsControls = useImagePrefs(squad, kind);
  const isKeyboardVisible = useIsKeyboardVisible();

  const { prefs } = prefsControls;
  const defaultTexts = getDefaultTexts(kind, squad, baseSquad, t);
  const texts = {
    title: prefs.title ?? defaultTexts.title,
    subtitle: prefs.subtitle ?? defaultTexts.subtitle,
  };
  const isRuleMissing = kind === 'foreign' && getActiveRule(squad) === null;
  const kindOptions = IMAGE_KINDS.filter(
    (value) => value !== 'comparison' || baseSquadId !== undefined,
  ).map((value) => ({ value, label: t(`composer.kind.${value}`) }));
  // The preview's flex is lower while the keyboard is visible and at a large text scale.
  const previewFlex = isKeyboardVisible ? 0.9 : 1.55 / textScale;

  function changeKind(nextKind: ImageKind): void {
    if (imageExport.pendingDestination === null) {
      setKind(nextKind);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('composer.heading')} />}
      footer={!isRuleMissing && !isKeyboardVisible && <ExportBar {...imageExport} />}
    >
      <View style={{ flex: isRuleMissing ? 1 : previewFlex, backgroundColor: colors.panelMuted }}>
        {isRuleMissing ? (
          <EmptyState
            icon="quota"
            title={t('composer.ruleOff.title')}
            message={t('composer.ruleOff.message')}
          >
            <Button
              label={t('composer.ruleOff.action')}
              icon="rule"
              onPress={() => setIsRuleSheetVisible(true)}
            />
          </EmptyState>
        ) : (
          <ImagePreview
            key={kind}
            ref={previewRef}
            label={t('composer.preview', { title: texts.title })}
            hasPhoto={squad.badge.photoFileName !== null}
            renderImage={(onPhotoSettled) => (
              <ComposedImage
                kind={kind}
                squad={squad}
                baseSquad={baseSquad}
                prefs={prefs}
                texts={texts}
                onPhotoSettled={onPhotoSettled}
              />
            )}
          />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isRuleMissing ? styles.compactScrollView : styles.scrollView}
        contentContainerStyle={styles.controls}
      >
        {!isKeyboardVisible && (
          <SegmentedControl
            label={t('composer.kindLabel')}
            options={kindOptions}
            value={kind}
            onChange={changeKind}
          />
        )}
        {!isRuleMissing && <ImageControls {...prefsControls} texts={texts} kit={squad.badge} />}
      </ScrollView>
      <ForeignRuleSheet
        squadId={squadId}
        isVisible={isRuleSheetVisible}
        onClose={() => setIsRuleSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  compactScrollView: { flexGrow: 0 },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
