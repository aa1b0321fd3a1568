import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { OUTLINE_WIDTH, RADII, SPACING } from '../tokens/dimensions';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  fill?: ColorToken;
  /** Shows the start of the fill even when fraction is 0. */
  isRunning?: boolean;
}

export function ProgressBar({
  fraction,
  label,
  fill = 'primary',
  isRunning = false,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { borderColor: colors.outline, backgroundColor: colors.panel }]}
    >
      {(isRunning || fraction > 0) && (
        <View
          style={{ width: `${percent}%`, minWidth: SPACING.sm, backgroundColor: colors[fill] }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 14,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.sm,
    overflow: 'hidden',
  },
});
