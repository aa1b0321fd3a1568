import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../primitives/Icon';
import { Pressable } from '../../primitives/Pressable';
import { useTheme } from '../../themes/ThemeProvider';
import { ICON_SIZES, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

/** Receives the check mark of the selected tile, so that a scroll view can measure its position. */
export const SelectionRefContext = createContext<Ref<View>>(null);

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A radio option that shows a thumbnail, such as a formation or a kit pattern. */
export function OptionTile({
  label,
  isSelected,
  onPress,
  style,
  children,
}: PropsWithChildren<OptionTileProps>): ReactElement {
  const { colors } = useTheme();
  const selectionRef = useContext(SelectionRefContext);
  const stateColors = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.outline }
    : { backgroundColor: colors.panel, borderColor: colors.outlineMuted };
  return (
    <Pressable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, stateColors, style]}
    >
      {children}
      {isSelected && (
        <View
          ref={selectionRef}
          style={[styles.mark, { backgroundColor: colors.primary, borderColor: colors.outline }]}
        >
          <Icon name="check" size={ICON_SIZES.xxs} color="onPrimary" strokeWidth={4} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
  mark: {
    position: 'absolute',
    top: -6,
    end: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
  },
});
