import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import { useTheme } from '../../themes/ThemeProvider';
import { ICON_SIZES, OUTLINE_WIDTH, RADII } from '../../tokens/dimensions';

/** The indicator only. The row around it is the control, and has the role and the state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isChecked ? colors.primary : colors.panel;
  return (
    <View style={[styles.box, { backgroundColor, borderColor: colors.outline }]}>
      {isChecked && <Icon name="check" size={ICON_SIZES.sm} color="onPrimary" strokeWidth={3.5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
});
