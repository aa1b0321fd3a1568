import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import { INK, PAPER, useSvgId } from '../../design-system';
import { getRelativeLuminance } from '../../graphics/color/contrast';
import { getGoalkeeperKit } from '../../graphics/color/goalkeeperKit';
import { getKitNumberColors, hasPlainBody } from '../../graphics/color/kitNumberColors';
import { fitShirtText, SHIRT_FONT_RATIOS } from '../../graphics/pitch/fitShirtText';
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

/** In the shirt's 100 × 100 box. */
const NUMBER_PANEL = {
  centerY: 58.5,
  height: 37,
  singleDigitWidth: 34,
  doubleDigitWidth: 44,
  maxWidth: 50,
};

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
  const numberText = String(kitNumber);
  const fontSize =
    kitNumber === null
      ? null
      : fitShirtText(numberText, panelColor === null ? 'number' : 'numberOnPanel', size);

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
        {!hasPlainBody(kitPattern) && (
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
        {fontSize !== null && panelColor !== null && (
          <NumberPanel
            digitCount={numberText.length}
            scale={Math.max(1, fontSize / (size * SHIRT_FONT_RATIOS.numberOnPanel))}
            color={panelColor}
          />
        )}
        <Path d={OUTLINE_PATH} fill="none" stroke={INK} strokeWidth={3.6} strokeLinejoin="round" />
      </Svg>
      {fontSize !== null && (
        <ShirtText size={size} text={numberText} color={textColor} fontSize={fontSize} />
      )}
    </Graphic>
  );
});

interface NumberPanelProps {
  digitCount: number;
  /** Above 1 on a small shirt, whose number does not shrink with it. */
  scale: number;
  color: string;
}

function NumberPanel({ digitCount, scale, color }: NumberPanelProps): ReactElement {
  const { centerY, singleDigitWidth, doubleDigitWidth, maxWidth } = NUMBER_PANEL;
  const width = Math.min(maxWidth, (digitCount > 1 ? doubleDigitWidth : singleDigitWidth) * scale);
  const height = NUMBER_PANEL.height * scale;
  return (
    <Rect
      x={50 - width / 2}
      y={centerY - height / 2}
      width={width}
      height={height}
      rx={5}
      fill={color}
    />
  );
}

interface EmptyShirtProps {
  size: number;
  color: string;
  label?: string;
  /** Defaults to MIN_FONT_SIZE. An exported image passes 0, so that label is never omitted. */
  minFontSize?: number;
}

export const EmptyShirt = memo(function EmptyShirt({
  size,
  color,
  label,
  minFontSize,
}: EmptyShirtProps): ReactElement {
  const fontSize = label === undefined ? null : fitShirtText(label, 'role', size, minFontSize);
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
      {label !== undefined && fontSize !== null && (
        <ShirtText size={size} text={label} color={color} fontSize={fontSize} />
      )}
    </Graphic>
  );
});

interface ShirtTextProps {
  size: number;
  text: string;
  color: string;
  fontSize: number;
}

function ShirtText({ size, text, color, fontSize }: ShirtTextProps): ReactElement {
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
