import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { IMAGE_FORMAT_SIZES } from '../../data/imageFormats';
import {
  DirectionView,
  INK,
  Pressable,
  SPACING,
  THIN_OUTLINE_WIDTH,
  useTheme,
} from '../../design-system';
import type { Size } from '../../graphics/image/imageElements';
import { getCanvas } from '../../graphics/image/imageMetrics';
import type { ImageFormat } from '../../types/image';
import { createSignal } from './createSignal';
import { getFitScale, ScaledView } from './ScaledView';

/** The view has its size from its first commit, so a missed layout event only delays the capture. */
const LAYOUT_TIMEOUT_MS = 200;
const PHOTO_TIMEOUT_MS = 5000;

interface CaptureTarget {
  view: View;
  widthPx: number;
  heightPx: number;
}

export interface ImagePreviewHandle {
  /** Resolves to null when the preview has been unmounted. Rejects when the photo times out. */
  waitForCaptureTarget: () => Promise<CaptureTarget | null>;
}

interface ImagePreviewProps {
  ref: Ref<ImagePreviewHandle>;
  label: string;
  /** Must not change while the preview is mounted. */
  format: ImageFormat;
  hasPhoto: boolean;
  renderImage: (onPhotoSettled: () => void) => ReactNode;
  onPress: () => void;
}

/** Shows the image as large as its parent allows. The export is a capture of the same views. */
export function ImagePreview({
  ref,
  label,
  format,
  hasPhoto,
  renderImage,
  onPress,
}: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const targetRef = useRef<View>(null);
  const [layoutSignal] = useState(createSignal);
  const [photoSignal] = useState(createSignal);
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const { widthPx, heightPx } = IMAGE_FORMAT_SIZES[format];

  useImperativeHandle(ref, () => ({
    async waitForCaptureTarget() {
      await layoutSignal.wait(LAYOUT_TIMEOUT_MS);
      if (hasPhoto && !(await photoSignal.wait(PHOTO_TIMEOUT_MS))) {
        throw new Error(`The badge photo did not load within ${PHOTO_TIMEOUT_MS} ms`);
      }
      return targetRef.current && { view: targetRef.current, widthPx, heightPx };
    },
  }));

  // Android captures at the view's own pixel size, so the target has exactly the export's pixels.
  const targetSize = { width: widthPx / PixelRatio.get(), height: heightPx / PixelRatio.get() };
  const canvas = getCanvas(format);
  return (
    <DirectionView
      direction="ltr"
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <Pressable
        label={label}
        accessibilityHint={t('composer.fullScreen')}
        onPress={onPress}
        style={[
          styles.outline,
          { borderColor: colors.outline },
          !containerSize && styles.unmeasured,
        ]}
      >
        <ScaledView
          contentSize={targetSize}
          scale={containerSize ? getFitScale(targetSize, containerSize) : 1}
        >
          <View
            ref={targetRef}
            testID="capture-target"
            collapsable={false}
            onLayout={layoutSignal.emit}
            style={[styles.target, targetSize]}
          >
            <ScaledView contentSize={canvas} scale={targetSize.width / canvas.width}>
              {renderImage(photoSignal.emit)}
            </ScaledView>
          </View>
        </ScaledView>
      </Pressable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.sm },
  outline: { position: 'absolute', borderWidth: THIN_OUTLINE_WIDTH, backgroundColor: INK },
  unmeasured: { opacity: 0 },
  target: { backgroundColor: INK },
});
