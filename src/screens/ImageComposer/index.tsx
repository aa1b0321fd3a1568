import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getDefaultTexts } from '../../components/images/content/getDefaultTexts';
import {
  Button,
  EmptyState,
  IconButton,
  OUTLINE_WIDTH,
  Screen,
  SPACING,
  useIsKeyboardVisible,
  useTheme,
} from '../../design-system';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { ForeignRuleSheet } from '../../features/ForeignRuleSheet';
import { PitchStyleSheet } from '../../features/PitchStyleSheet';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { SendSheet } from '../../features/SendSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useSquad } from '../../store/useSquad';
import { ComposedImage } from './ComposedImage';
import { ExportBar } from './ExportBar';
import { FullScreenPreview } from './FullScreenPreview';
import { ImageControls } from './ImageControls';
import { ImagePreview, type ImagePreviewHandle } from './ImagePreview';
import { KindPicker } from './KindPicker';
import { TextFields } from './TextFields';
import { useImageExport } from './useImageExport';
import { useImagePrefs } from './useImagePrefs';

type ModalName = 'rule' | 'pitchStyle' | 'fullScreen' | 'send';

/** Relative to the controls. It is lower while the keyboard is visible and at a large text scale. */
const PREVIEW_FLEX = { regular: 1.9, withKeyboard: 0.9 };

export function ImageComposerScreen({ route }: ScreenProps<'ImageComposer'>): ReactElement {
  const { squadId, baseSquadId, kind: initialKind } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { colors, textScale } = useTheme();
  const squad = useSquad(squadId);
  const baseSquad = useSquad(baseSquadId ?? squadId);
  const [kind, setKind] = useState(initialKind);
  const [modalName, setModalName] = useState<ModalName | null>(null);
  const previewRef = useRef<ImagePreviewHandle>(null);
  const imageExport = useImageExport(previewRef);
  const prefsControls = useImagePrefs(squad, kind);
  const isKeyboardVisible = useIsKeyboardVisible();

  const { prefs } = prefsControls;
  const defaultTexts = getDefaultTexts(kind, squad, baseSquad, t, formatters);
  const texts = {
    title: prefs.title ?? defaultTexts.title,
    subtitle: prefs.subtitle ?? defaultTexts.subtitle,
  };
  const imageProps = { kind, squad, baseSquad, prefs, texts };
  const previewLabel = t('composer.preview', { title: texts.title });
  const isRuleMissing = kind === 'foreign' && getActiveRule(squad) === null;
  const isExporting = imageExport.pendingDestination !== null;
  const previewFlex = isKeyboardVisible
    ? PREVIEW_FLEX.withKeyboard
    : PREVIEW_FLEX.regular / textScale;
  const openFullScreen = (): void => setModalName('fullScreen');
  const closeModal = (): void => setModalName(null);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('composer.heading')}
          trailing={
            <>
              <IconButton
                icon="send"
                label={t('send.title')}
                isDisabled={isExporting}
                onPress={() => setModalName('send')}
              />
              <IconButton
                icon="fullScreen"
                label={t('composer.fullScreen')}
                isDisabled={isRuleMissing}
                onPress={openFullScreen}
              />
            </>
          }
        />
      }
      footer={!isRuleMissing && !isKeyboardVisible && <ExportBar {...imageExport} />}
    >
      <View
        style={[
          styles.preview,
          {
            flex: isRuleMissing ? 1 : previewFlex,
            backgroundColor: colors.panelMuted,
            borderColor: colors.outline,
          },
        ]}
      >
        {isRuleMissing ? (
          <EmptyState
            icon="quota"
            title={t('composer.ruleOff.title')}
            message={t('composer.ruleOff.message')}
          >
            <Button
              label={t('composer.ruleOff.action')}
              icon="rule"
              onPress={() => setModalName('rule')}
            />
          </EmptyState>
        ) : (
          <ImagePreview
            key={`${kind}-${prefs.format}`}
            ref={previewRef}
            label={previewLabel}
            format={prefs.format}
            hasPhoto={squad.badge.photoFileName !== null}
            renderImage={(onPhotoSettled) => (
              <ComposedImage {...imageProps} onPhotoSettled={onPhotoSettled} />
            )}
            onPress={openFullScreen}
          />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isRuleMissing ? styles.compactScrollView : styles.scrollView}
        contentContainerStyle={styles.controls}
      >
        {!isKeyboardVisible && (
          <KindPicker
            squad={squad}
            initialKind={initialKind}
            value={kind}
            onChange={(nextKind) => {
              if (!isExporting) {
                setKind(nextKind);
              }
            }}
          />
        )}
        {!isRuleMissing && (
          <>
            <ImageControls
              {...prefsControls}
              kind={kind}
              kit={squad.badge}
              isExporting={isExporting}
              onOpenPitchStyles={() => setModalName('pitchStyle')}
            />
            <TextFields {...prefsControls} texts={texts} />
          </>
        )}
      </ScrollView>
      <ForeignRuleSheet squadId={squadId} isVisible={modalName === 'rule'} onClose={closeModal} />
      <PitchStyleSheet squad={squad} isVisible={modalName === 'pitchStyle'} onClose={closeModal} />
      <SendSheet squadId={modalName === 'send' ? squadId : null} onClose={closeModal} />
      <FullScreenPreview
        isVisible={modalName === 'fullScreen'}
        label={previewLabel}
        format={prefs.format}
        onClose={closeModal}
      >
        <ComposedImage {...imageProps} />
      </FullScreenPreview>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { borderBottomWidth: OUTLINE_WIDTH },
  scrollView: { flex: 1 },
  compactScrollView: { flexGrow: 0 },
  controls: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
