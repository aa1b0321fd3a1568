import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { DirectionView, INK, SPACING, THIN_OUTLINE_WIDTH, useTheme } from '../../design-system';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../graphics/image/imageMetrics';
import { IMAGE_HEIGHT_PX, IMAGE_WIDTH_PX } from '../../types/image';
import { createSignal } from './createSignal';

/** The view has its size from its first commit, so a missed layout event only delays the capture. */
const LAYOUT_TIMEOUT_MS = 200;
const PHOTO_TIMEOUT_MS = 5000;

export interface ImagePreviewHandle {
  /** Resolves to null when the preview has been unmounted. Rejects when the photo times out. */
  waitForCaptureTarget: () => Promise<View | null>;
}

interface ImagePreviewProps {
  ref: Ref<ImagePreviewHandle>;
  label: string;
  hasPhoto: boolean;
  renderImage: (onPhotoSettled: () => void) => ReactNode;
}

/** Shows the image as large as its parent allows. The export is a capture of the same views. */
export function ImagePreview({
  ref,
  label,
  hasPhoto,
  renderImage,
}: ImagePreviewProps): ReactElement {
  const { colors } = useTheme();
  const targetRef = useRef<View>(null);
  const [layoutSignal] = useState(createSignal);
  const [photoSignal] = useState(createSignal);
  const [previewWidth, setPreviewWidth] = useState(0);

  useImperativeHandle(ref, () => ({
    async waitForCaptureTarget() {
      await layoutSignal.wait(LAYOUT_TIMEOUT_MS);
      if (hasPhoto && !(await photoSignal.wait(PHOTO_TIMEOUT_MS))) {
        throw new Error(`The badge photo did not load within ${PHOTO_TIMEOUT_MS} ms`);
      }
      return targetRef.current;
    },
  }));

  // Android captures at the view's own pixel size, so the target has exactly the export's pixels.
  const targetSize = {
    width: IMAGE_WIDTH_PX / PixelRatio.get(),
    height: IMAGE_HEIGHT_PX / PixelRatio.get(),
  };
  const previewSize = {
    width: previewWidth,
    height: (previewWidth * CANVAS_HEIGHT) / CANVAS_WIDTH,
  };
  const previewScale = previewWidth > 0 ? previewWidth / targetSize.width : 1;
  return (
    <DirectionView
      direction="ltr"
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setPreviewWidth(Math.min(layout.width, (layout.height * CANVAS_WIDTH) / CANVAS_HEIGHT))
      }
    >
      <View style={[styles.outline, { borderColor: colors.outline }]}>
        <View accessible role="img" aria-label={label} style={[styles.viewport, previewSize]}>
          <View style={[styles.scaled, targetSize, { transform: [{ scale: previewScale }] }]}>
            <View
              ref={targetRef}
              testID="capture-target"
              collapsable={false}
              onLayout={layoutSignal.emit}
              style={[styles.target, targetSize]}
            >
              <View
                style={[
                  styles.scaled,
                  styles.canvas,
                  { transform: [{ scale: targetSize.width / CANVAS_WIDTH }] },
                ]}
              >
                {renderImage(photoSignal.emit)}
              </View>
            </View>
          </View>
        </View>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.md },
  outline: { position: 'absolute', borderWidth: THIN_OUTLINE_WIDTH },
  viewport: { overflow: 'hidden' },
  scaled: { position: 'absolute', top: 0, start: 0, transformOrigin: 'top left' },
  target: { backgroundColor: INK },
  canvas: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
});
