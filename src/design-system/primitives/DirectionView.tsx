import { useContext, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { TextDirection } from '../../engine/formatting/bidi';
import { HostComponentsContext } from './hostComponents';

interface DirectionViewProps extends ViewProps {
  direction: TextDirection;
}

/** Sets the layout direction of its subtree without the restart that I18nManager needs. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  const { View } = useContext(HostComponentsContext);
  return <View {...viewProps} style={[{ direction }, style]} />;
}
