import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import { INK, PAPER, useSvgId } from '../../design-system';
import { getRelativeLuminance } from '../../graphics/color/contrast';
import { getGoalkeeperKit } from '../../graphics/color/goalkeeperKit';
import { getKitNumberColors } from '../../graphics/color/kitNumberColors';
import { fitFontSize } from '../../graphics/text/fitText';
import type { Kit } from '../../types/badge';
import { Graphic } from '../Graphic';
import { GraphicText } from '../Graphic/GraphicText';
import { PATTERN_PATHS } from '../Graphic/patternPaths';

const OUTLINE_PATH =
  'M36 6Q50 18 64 6L84 14 96.5 39 81 47 75 38 76 92Q50 98 24 92L25 38 19 47 3.5 39 16 14Z';
const BODY_PATH = 'M36 6Q50 18 64 6L70 8.4 75 38 76 92Q50 98 24 92L25 38 30 8.4Z';
const SLEEVES_PATH = 'M30 8.4 25 38 19 47 3 39 16 14ZM70 8.4 75 38 81 47 97 39 84 14Z';
const CUFFS_PATH = 'M3 39 19 47 22.5 41.5 6 33.3ZM97 39 81 47 77.5 41.5 94 33.3Z';
const COLLAR_PATH = 'M36 6Q50 18 64 6L69 8Q50 28 31 8Z';

/**
 * A darker shirt gets a light keyline, since its INK outline has no contrast with a dark
 * background.
 */
const MAX_DARK_LUMINANCE = 0.05;

interface ShirtProps {
  kit: Kit;
  size: number;
  kitNumber?: number | null;
  isGoalkeeper?: boolean;
}

export const Shirt = memo(function Shirt({
  kit: outfieldKit,
  size,
  kitNumber = null,
  isGoalkeeper = false,
}: ShirtProps): ReactElement {
  const clipId = useSvgId();
  const kit = isGoalkeeper ? getGoalkeeperKit(outfieldKit) : outfieldKit;
  const { primary, secondary, kitPattern } = kit;
  const { textColor, panelColor } = getKitNumberColors(kit);
  const hasPlainBody = kitPattern === 'solid' || kitPattern === 'sleeves';
  const panelWidth = String(kitNumber).length > 1 ? 44 : 34;

  return (
    <Graphic width={size} height={size}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={OUTLINE_PATH} fill={INK} opacity={0.3} transform="translate(3 4)" />
        {getRelativeLuminance(primary) <= MAX_DARK_LUMINANCE && (
          <Path
            d={OUTLINE_PATH}
            fill="none"
            stroke={PAPER}
            strokeOpacity={0.6}
            strokeWidth={7}
            strokeLinejoin="round"
          />
        )}
        <Path d={OUTLINE_PATH} fill={primary} />
        {!hasPlainBody && (
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Path d={BODY_PATH} />
              </ClipPath>
            </Defs>
            <Path d={PATTERN_PATHS[kitPattern]} fill={secondary} clipPath={`url(#${clipId})`} />
          </>
        )}
        <Path
          d={(kitPattern === 'sleeves' ? SLEEVES_PATH : CUFFS_PATH) + COLLAR_PATH}
          fill={secondary}
        />
        {kitNumber !== null && panelColor !== null && (
          <Rect
            x={50 - panelWidth / 2}
            y={40}
            width={panelWidth}
            height={37}
            rx={5}
            fill={panelColor}
          />
        )}
        <Path d={OUTLINE_PATH} fill="none" stroke={INK} strokeWidth={3.6} strokeLinejoin="round" />
      </Svg>
      {kitNumber !== null && (
        <ShirtText
          size={size}
          text={String(kitNumber)}
          color={textColor}
          maxFontSize={size * (panelColor === null ? 0.41 : 0.37)}
        />
      )}
    </Graphic>
  );
});

interface EmptyShirtProps {
  size: number;
  color: string;
  label?: string;
}

export const EmptyShirt = memo(function EmptyShirt({
  size,
  color,
  label,
}: EmptyShirtProps): ReactElement {
  return (
    <Graphic width={size} height={size}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={OUTLINE_PATH}
          fill={INK}
          fillOpacity={color === INK ? 0.06 : 0.3}
          stroke={color}
          strokeWidth={3.4}
          strokeDasharray="8 6"
          strokeLinejoin="round"
        />
      </Svg>
      {label !== undefined && (
        <ShirtText size={size} text={label} color={color} maxFontSize={size * 0.32} />
      )}
    </Graphic>
  );
});

interface ShirtTextProps {
  size: number;
  text: string;
  color: string;
  maxFontSize: number;
}

function ShirtText({ size, text, color, maxFontSize }: ShirtTextProps): ReactElement {
  const fontSize = fitFontSize({ text, font: 'display', maxWidth: size * 0.46, maxFontSize });
  return (
    <View style={[styles.textArea, { paddingTop: size * 0.13 }]}>
      <GraphicText font="display" fontSize={fontSize} color={color}>
        {text}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  textArea: { position: 'absolute', width: '100%', height: '100%', justifyContent: 'center' },
});
