import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { TextDirection } from '../../engine/formatting/bidi';

interface DirectionViewProps extends ViewProps {
  dir: TextDirection;
}

/** Sets the layout direction of its subtree without the restart that I18nManager needs. */
export function DirectionView({ style, ...viewProps }: DirectionViewProps): ReactElement {
  return <View {...viewProps} style={[{ direction: viewProps.dir }, style]} />;
}
