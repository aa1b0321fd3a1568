import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Graphic } from '../Graphic';
import { PitchLayers, type PitchProps } from './PitchLayers';

/** An empty pitch that fills width × height. The parent draws any border or rounded corners. */
export const Pitch = memo(function Pitch(props: PitchProps): ReactElement {
  const { width, height } = props;
  return (
    <Graphic width={width} height={height}>
      <Svg width={width} height={height}>
        <PitchLayers {...props} />
      </Svg>
    </Graphic>
  );
});
