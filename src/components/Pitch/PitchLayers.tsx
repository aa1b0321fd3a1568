import { memo, type ReactElement } from 'react';
import { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { getPitchStyle } from '../../data/pitchStyles';
import { ARTWORK_COLORS, INK, useSvgId } from '../../design-system';
import { applyKitColors } from '../../graphics/pitch/applyKitColors';
import { drawMarkings, drawZones } from '../../graphics/pitch/markingPaths';
import { createProjection } from '../../graphics/pitch/projection';
import { drawTexture } from '../../graphics/pitch/texturePaths';
import type { Kit } from '../../types/badge';
import { Stadium } from './Stadium';

export interface PitchProps {
  pitchStyleId: string;
  width: number;
  height: number;
  /** Colors the club style, and the crowd and boards of the stadium styles. */
  kit?: Kit;
}

/** Dash and gap lengths in line widths, irregular to simulate a hand-drawn line. */
const CHALK_DASHES = [9, 1.4, 3, 1.2, 14, 1.6, 6, 1.3];

/** The contents of a pitch's SVG. */
export const PitchLayers = memo(function PitchLayers({
  pitchStyleId,
  width,
  height,
  kit,
}: PitchProps): ReactElement | null {
  const vignetteId = useSvgId();
  // A parent has no size until its first layout.
  if (width <= 0 || height <= 0) {
    return null;
  }
  const style = applyKitColors(getPitchStyle(pitchStyleId), kit);
  const projection = createProjection(style, width, height);
  const shortSide = Math.min(width, height);
  const lineWidth = Math.max(0.8, shortSide * 0.0052);
  const markingProps = { d: drawMarkings(projection), fill: 'none', stroke: style.lineColor };

  return (
    <G>
      <Rect width={width} height={height} fill={style.groundColor} />
      {drawTexture(projection, style.texture).map(({ path, strokeWidth, opacity }, index) =>
        strokeWidth === undefined ? (
          <Path
            key={index}
            d={path}
            fill={style.textureColor}
            fillRule="evenodd"
            fillOpacity={opacity}
          />
        ) : (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={style.textureColor}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeOpacity={opacity}
          />
        ),
      )}
      {style.zoneColor !== undefined && (
        <Path d={drawZones(projection)} fill={style.zoneColor} fillOpacity={0.85} />
      )}
      {style.lineEffect === 'glow' &&
        [6, 3].map((scale) => (
          <Path
            key={scale}
            {...markingProps}
            strokeWidth={lineWidth * scale}
            strokeOpacity={0.13}
            strokeLinejoin="round"
          />
        ))}
      <Path
        {...markingProps}
        strokeWidth={lineWidth}
        strokeOpacity={style.lineOpacity}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={
          style.lineEffect === 'chalk'
            ? CHALK_DASHES.map((length) => length * lineWidth)
            : undefined
        }
      />
      {style.hasVignette && (
        <>
          <Defs>
            <RadialGradient id={vignetteId} cx="50%" cy="50%" r="72%">
              <Stop offset={0.35} stopColor={ARTWORK_COLORS.vignette} stopOpacity={0} />
              <Stop offset={1} stopColor={ARTWORK_COLORS.vignette} stopOpacity={0.6} />
            </RadialGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${vignetteId})`} />
        </>
      )}
      {style.frameColor !== undefined && (
        <G>
          <Rect
            width={width}
            height={height}
            fill="none"
            stroke={INK}
            strokeOpacity={0.5}
            strokeWidth={shortSide * 0.042}
          />
          <Rect
            width={width}
            height={height}
            fill="none"
            stroke={style.frameColor}
            strokeWidth={shortSide * 0.036}
          />
        </G>
      )}
      {style.stadium && <Stadium projection={projection} stadium={style.stadium} kit={kit} />}
    </G>
  );
});
