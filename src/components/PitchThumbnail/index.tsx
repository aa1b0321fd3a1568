import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getPitchStyle } from '../../data/pitchStyles';
import { INK, PAPER } from '../../design-system';
import { pickReadableColor } from '../../graphics/color/contrast';
import { createProjection } from '../../graphics/pitch/projection';
import type { FormationSlot } from '../../types/formation';
import { Graphic } from '../Graphic';
import { PitchLayers, type PitchProps } from '../Pitch/PitchLayers';

interface PitchThumbnailProps extends PitchProps {
  slots?: readonly FormationSlot[];
}

/**
 * A small pitch with one dot for each slot. All dots share one path, to limit the view count of
 * long grids.
 */
export const PitchThumbnail = memo(function PitchThumbnail({
  slots = [],
  ...pitchProps
}: PitchThumbnailProps): ReactElement {
  const { pitchStyleId, width, height, kit } = pitchProps;
  const { projectPoint } = createProjection(getPitchStyle(pitchStyleId), width, height);
  const radius = Math.min(width, height) * 0.046;
  const dotColor = kit?.primary ?? PAPER;
  const dotsPath = slots
    .map((slot) => {
      const { x, y } = projectPoint(slot.x, slot.y);
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
    })
    .join('');

  return (
    <Graphic width={width} height={height}>
      <Svg width={width} height={height}>
        <PitchLayers {...pitchProps} />
        {slots.length > 0 && (
          <Path
            d={dotsPath}
            fill={dotColor}
            stroke={pickReadableColor(dotColor, [PAPER, INK])}
            strokeWidth={radius * 0.3}
          />
        )}
      </Svg>
    </Graphic>
  );
});
