import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTextDirection } from '../../engine/formatting/bidi';
import type { ImageElement, Rect, Size } from '../../graphics/image/imageElements';
import { getCanvas } from '../../graphics/image/imageMetrics';
import { STRIPE_OPACITY, type ImageTheme } from '../../graphics/image/imageTheme';
import { layoutContent, type ImageContent } from '../../graphics/image/layoutContent';
import { layoutFrame } from '../../graphics/image/layoutFrame';
import { mirrorElements } from '../../graphics/image/mirrorElements';
import { useFormatters } from '../../i18n/useFormatters';
import type { ImageFormat, ImageKind, ImageTexts } from '../../types/image';
import type { GradientBackgroundProps } from '../../types/injectedComponents';
import { Graphic } from '../Graphic';
import type { ContentContext } from './content/contentContext';
import { describeImage } from './content/describeImage';
import { createPalette, type DrawingContext } from './drawingContext';
import { ElementList } from './ElementList';

interface SquadImageProps
  extends
    Omit<ContentContext, 't' | 'formatters'>,
    Pick<DrawingContext, 'photoUri' | 'onPhotoSettled'> {
  kind: ImageKind;
  format: ImageFormat;
  /** A hidden text is empty. */
  texts: ImageTexts;
  theme: ImageTheme;
  GradientBackground: ComponentType<GradientBackgroundProps>;
}

/** The x of each stripe's top, relative to the canvas's right edge. */
const STRIPE_OFFSETS = [-70, -10, 50, 110, 170];
const STRIPE = { width: 30, slope: 1 / 3 };

function drawStripes({ width, height }: Size): string {
  return STRIPE_OFFSETS.map(
    (offset) =>
      `M${width + offset} 0h${STRIPE.width}l${-height * STRIPE.slope} ${height}h${-STRIPE.width}z`,
  ).join('');
}

function renderElements(
  elements: readonly ImageElement[],
  canvas: Size,
  context: DrawingContext,
): ReactElement {
  return (
    <ElementList
      elements={context.isMirrored ? mirrorElements(elements, canvas.width) : elements}
      context={context}
    />
  );
}

interface ContentLayerProps extends Rect {
  content: ImageContent;
  format: ImageFormat;
  context: DrawingContext;
}

/** Takes its area as numbers, so that a typed title redraws it only when the header's height changes. */
const ContentLayer = memo(function ContentLayer({
  content,
  format,
  context,
  ...area
}: ContentLayerProps): ReactElement {
  const canvas = getCanvas(format);
  return renderElements(layoutContent(content, area, canvas.aside), canvas, context);
});

/** An image of any kind, at the size of its format's canvas. */
export function SquadImage({
  kind,
  format,
  texts: { title, subtitle },
  theme,
  squad,
  baseSquad,
  options,
  today,
  photoUri,
  onPhotoSettled,
  GradientBackground,
}: SquadImageProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isMirrored = getTextDirection(formatters.language) === 'rtl';
  const {
    content,
    tag = null,
    verdict = null,
  } = useMemo(
    () => describeImage(kind, { squad, baseSquad, options, today, t, formatters }),
    [kind, squad, baseSquad, options, today, t, formatters],
  );
  const context = useMemo(
    () => ({ palette: createPalette(theme), isMirrored, photoUri, onPhotoSettled }),
    [theme, isMirrored, photoUri, onPhotoSettled],
  );
  const canvas = getCanvas(format);
  const { width, height } = canvas;
  const frame = layoutFrame(
    {
      badge: squad.badge,
      title: formatters.mustKeepCase(title) ? title : formatters.toUpperCase(title),
      subtitle,
      tag,
      verdict,
      wordmark: t('images.wordmark'),
    },
    canvas,
  );
  return (
    <Graphic width={width} height={height} style={{ backgroundColor: theme.gradientColors[0] }}>
      <GradientBackground colors={theme.gradientColors} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={drawStripes(canvas)} fill={theme.stripeColor} opacity={STRIPE_OPACITY} />
        </Svg>
      </View>
      {renderElements(frame.elements, canvas, context)}
      <ContentLayer {...frame.contentArea} content={content} format={format} context={context} />
    </Graphic>
  );
}
