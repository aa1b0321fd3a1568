import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DirectionView, IconButton, INK, ModalLayer, PAPER, SPACING } from '../../design-system';
import type { Size } from '../../graphics/image/imageElements';
import { getCanvas } from '../../graphics/image/imageMetrics';
import type { ImageFormat } from '../../types/image';
import { getFitScale, ScaledView } from './ScaledView';

/** The canvas scale at which the smallest name is as large as body text. */
const ZOOM_SCALE = 1.4;

interface ViewerProps {
  label: string;
  format: ImageFormat;
  onClose: () => void;
}

function Viewer({
  label,
  format,
  onClose,
  children,
}: PropsWithChildren<ViewerProps>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const canvas = getCanvas(format);
  const zoomAction = isZoomed ? 'zoomOut' : 'zoomIn';
  return (
    <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.buttons}>
        <IconButton icon="close" label={t('common.close')} tint={PAPER} onPress={onClose} />
        <IconButton
          icon={zoomAction}
          label={t(`composer.${zoomAction}`)}
          tint={PAPER}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={label}
        style={styles.fill}
        onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      >
        {containerSize && (
          <ScrollView contentContainerStyle={styles.grow}>
            <ScrollView horizontal contentContainerStyle={[styles.grow, styles.centered]}>
              <ScaledView
                contentSize={canvas}
                scale={isZoomed ? ZOOM_SCALE : getFitScale(canvas, containerSize)}
              >
                {children}
              </ScaledView>
            </ScrollView>
          </ScrollView>
        )}
      </DirectionView>
    </View>
  );
}

/** Covers the screen with children, an image at the size of its canvas. */
export function FullScreenPreview({
  isVisible,
  ...viewerProps
}: PropsWithChildren<ViewerProps & { isVisible: boolean }>): ReactElement {
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <ModalLayer isVisible={isVisible} onClose={viewerProps.onClose} progress={progress}>
      <Animated.View role="dialog" aria-modal style={[styles.fill, styles.backdrop, fadeStyle]}>
        <Viewer {...viewerProps} />
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: INK },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.xs },
  grow: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
