import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { ICON_SIZES } from '../tokens/dimensions';
import { DIRECTIONAL_ICON_NAMES, ICONS, type IconName } from './iconRegistry';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A literal color for artwork that does not follow the theme. Overrides color. */
  tint?: string;
  strokeWidth?: number;
}

export function Icon({
  name,
  size = ICON_SIZES.standard,
  color = 'text',
  tint,
  strokeWidth = 2.2,
}: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  const Glyph = ICONS[name];
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_NAMES.includes(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={tint ?? colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
