import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { INK, PAPER, useSvgId } from '../../design-system';
import { getPlateColors } from '../../graphics/color/plateColors';
import type { Badge, KitPattern } from '../../types/badge';
import { Flag } from '../Flag';
import { Graphic } from '../Graphic';
import { GraphicText } from '../Graphic/GraphicText';
import { PATTERN_PATHS } from '../Graphic/patternPaths';
import { arrangeBadge, type BadgeElement, type BadgeTextElement } from './arrangeBadge';
import { BadgePhoto } from './BadgePhoto';
import { BADGE_SHAPES } from './badgeShapes';

/** The initials band would hide the shirt's version of these patterns. */
const BADGE_PATTERN_PATHS: Readonly<Record<KitPattern, string>> = {
  ...PATTERN_PATHS,
  sleeves: 'M0 0h29v100H0zM71 0h29v100H71z',
  chestBand: 'M0 26h100v45H0z',
  chevron: 'M0 -8 50 21 100 -8v14L50 35 0 6zM0 40 50 69 100 40v14L50 83 0 54z',
};

const DISC_RADIUS = 26;

interface TeamBadgeProps {
  badge: Badge;
  size: number;
  /** Defaults to MIN_FONT_SIZE. An exported image passes 0, so that no text is omitted. */
  minFontSize?: number;
  photoUri?: string | null;
  /** Called when the photo has loaded or has failed to. The pattern shows in place of a failed photo. */
  onPhotoSettled?: () => void;
}

export const TeamBadge = memo(function TeamBadge({
  badge,
  size,
  minFontSize,
  photoUri = null,
  onPhotoSettled,
}: TeamBadgeProps): ReactElement {
  const fieldClipId = useSvgId();
  const bandClipId = useSvgId();
  const pointsPerUnit = size / 100;
  const { outerPath, fieldPath, photoClips, plate } = BADGE_SHAPES[badge.layout];
  const { band, isBandDisc, flag, roundel } = arrangeBadge(badge, photoUri !== null, {
    size,
    minFontSize,
  });
  const { fillColor, textColor } =
    plate === 'inkBand' ? { fillColor: INK, textColor: PAPER } : getPlateColors(badge);

  return (
    <Graphic width={size} height={size} testID="team-badge">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <ClipPath id={fieldClipId}>
            <Path d={fieldPath} />
          </ClipPath>
        </Defs>
        <Path d={outerPath} fill={badge.primary} />
        <G clipPath={`url(#${fieldClipId})`}>
          {badge.kitPattern === 'solid' ? (
            <Path d={fieldPath} fill="none" stroke={badge.secondary} strokeWidth={9} />
          ) : (
            <Path d={BADGE_PATTERN_PATHS[badge.kitPattern]} fill={badge.secondary} />
          )}
        </G>
      </Svg>
      {photoUri !== null && (
        <BadgePhoto
          uri={photoUri}
          clips={photoClips}
          pointsPerUnit={pointsPerUnit}
          onSettled={onPhotoSettled}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <ClipPath id={bandClipId}>
              <Path d={fieldPath} />
            </ClipPath>
          </Defs>
          {band && isBandDisc && (
            <Circle cx={50} cy={50} r={DISC_RADIUS} fill={fillColor} stroke={INK} strokeWidth={2} />
          )}
          {band && !isBandDisc && (
            <Rect
              y={band.centerY - band.height / 2}
              width={100}
              height={band.height}
              fill={fillColor}
              stroke={plate === 'inkBand' ? PAPER : INK}
              strokeWidth={plate === 'inkBand' ? 1.2 : 2}
              clipPath={`url(#${bandClipId})`}
            />
          )}
          <Path d={outerPath + fieldPath} fill={PAPER} fillRule="evenodd" />
          <Path d={fieldPath} fill="none" stroke={INK} strokeWidth={1.2} strokeLinejoin="round" />
          <Path d={outerPath} fill="none" stroke={INK} strokeWidth={3.6} strokeLinejoin="round" />
          {roundel && (
            <Circle
              cx={50}
              cy={roundel.centerY}
              r={roundel.height / 2}
              fill={PAPER}
              stroke={INK}
              strokeWidth={roundel.height / 14}
            />
          )}
        </Svg>
      </View>
      {band && (
        <BadgeRow element={band} pointsPerUnit={pointsPerUnit}>
          <BadgeText element={band} color={textColor} />
        </BadgeRow>
      )}
      {roundel && (
        <BadgeRow element={roundel} pointsPerUnit={pointsPerUnit}>
          <BadgeText element={roundel} color={INK} />
        </BadgeRow>
      )}
      {flag && badge.flagCode !== null && (
        <BadgeRow element={flag} pointsPerUnit={pointsPerUnit}>
          <Flag
            ignoresTheme
            nationCode={badge.flagCode}
            width={flag.height * 1.5 * pointsPerUnit}
          />
        </BadgeRow>
      )}
    </Graphic>
  );
});

interface BadgeRowProps {
  element: BadgeElement;
  pointsPerUnit: number;
  children: ReactNode;
}

function BadgeRow({
  element: { centerY, height },
  pointsPerUnit,
  children,
}: BadgeRowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { top: (centerY - height / 2) * pointsPerUnit, height: height * pointsPerUnit },
      ]}
    >
      {children}
    </View>
  );
}

interface BadgeTextProps {
  element: BadgeTextElement;
  color: string;
}

function BadgeText({ element: { text, fontSize }, color }: BadgeTextProps): ReactElement {
  return (
    // Barlow's capitals are 0.05 em below the center of the line. The margin corrects half of that,
    // because rounding the baseline to a pixel can raise them by the rest.
    <View style={{ marginTop: -0.05 * fontSize }}>
      <GraphicText font="display" fontSize={fontSize} color={color}>
        {text}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});
