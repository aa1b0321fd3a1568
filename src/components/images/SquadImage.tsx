import { useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '../../graphics/image/imageElements';
import { getCanvas } from '../../graphics/image/imageMetrics';
import { STRIPE_OPACITY, type ImageTheme } from '../../graphics/image/imageTheme';
import type { GradientBackgroundProps } from '../../types/injectedComponents';
import { Graphic } from '../Graphic';
import { createPalette, type DrawingContext } from './drawingContext';
import { ElementList } from './ElementList';
import { useImageElements, type ImageSource } from './useImageElements';

interface SquadImageProps extends ImageSource, Pick<DrawingContext, 'photoUri' | 'onPhotoSettled'> {
  theme: ImageTheme;
  GradientBackground: ComponentType<GradientBackgroundProps>;
}

/** From the canvas's right edge, at its top. */
const STRIPE_OFFSETS = [-70, -10, 50, 110, 170];
const STRIPE = { width: 30, slope: 1 / 3 };

function drawStripes({ width, height }: Size): string {
  return STRIPE_OFFSETS.map(
    (offset) =>
      `M${width + offset} 0h${STRIPE.width}l${-height * STRIPE.slope} ${height}h${-STRIPE.width}z`,
  ).join('');
}

/** An image of any kind, at the size of its format's canvas. */
export function SquadImage({
  theme,
  photoUri,
  onPhotoSettled,
  GradientBackground,
  ...source
}: SquadImageProps): ReactElement {
  const { width, height } = getCanvas(source.format);
  const { frameElements, contentElements, isMirrored } = useImageElements(source);
  const context = useMemo(
    () => ({ palette: createPalette(theme), isMirrored, photoUri, onPhotoSettled }),
    [theme, isMirrored, photoUri, onPhotoSettled],
  );
  return (
    <Graphic width={width} height={height} style={{ backgroundColor: theme.gradientColors[0] }}>
      <GradientBackground colors={theme.gradientColors} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path
            d={drawStripes({ width, height })}
            fill={theme.stripeColor}
            opacity={STRIPE_OPACITY}
          />
        </Svg>
      </View>
      <ElementList elements={frameElements} context={context} />
      <ElementList elements={contentElements} context={context} />
    </Graphic>
  );
}
